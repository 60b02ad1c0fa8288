import { measureOf } from '../vocabulary/measures.js';

const CURRENCY = String.raw`[A-Z]{0,2}\p{Sc}|EUR|Eur|USD|GBP|CHF|PLN|INR|CAD|AUD|BRL|MXN|TND|MAD|DT|DH|RM|Rs\.?|zł|kr|Fr\.|(?:R|S/)(?=[\d,]+\.\d\d$)`;
// Glued to digits, these would more likely start a code.
const SPACED_CURRENCY =
    'NZD|SGD|HKD|AED|SAR|ZAR|KES|K?Sh|MYR|CNY|JPY|SEK|NOK|DKK|CZK|Kč|HUF|COP|CLP|ARS|R|S/|Bs[.]?';
const CURRENCY_ALONE = new RegExp(`^(?:${CURRENCY}|${SPACED_CURRENCY})$`, 'u');
const PRINTED_NUMBER = new RegExp(
    String.raw`^(?:n\.(?=\d+$))?(?<times>[x×@*]|/(?=\d+\.\d\d$))?(?<sign>[-−–(])?(?<currency>(?!D[TH]\d+$)(?:${CURRENCY}))?(?<lateSign>[-−–])?\+?` +
        String.raw`(?<digits>[.,]?\d(?:[\d.,'’ ]*\d)?)(?<ending>.*)$`,
    'iu',
);
const ENDING = new RegExp(
    String.raw`^(?:[.,]-{1,2}|[.,:])?(?<percent>-?%)?(?<currency>${CURRENCY})?(?<sign>[-−)]|CR)?(?<per>/\S{1,7})?[*#=]*$`,
    'u',
);
const GROUPED = /^[1-9]\d{0,2}(?:([.,'’ ])(?:\d{2}\1)*\d{3}(?:\1\d{3})*)$/;
const ADDED = /^(\+\d{1,3}([.,]\d{1,3})?){1,3}$/;
const TAX_LETTERS = /^[A-Z]{1,2}$/;

function readDigits(digits) {
    if (/^\d+$/.test(digits)) return { value: Number(digits), decimals: 0 };
    const [, whole, mark, fraction] = /^(.*)([.,])(\d+)$/.exec(digits) ?? [];
    const asGrouped = GROUPED.test(digits) ? { value: Number(digits.replace(/\D/g, '')), decimals: 0 } : null;
    // OCR confuses the marks, so "1.199.03" has cents.
    if (
        !mark ||
        (whole.includes(mark) && fraction.length !== 2) ||
        !(/^\d*$/.test(whole) || GROUPED.test(whole))
    ) {
        return asGrouped;
    }
    const asDecimal = { value: Number(`${whole.replace(/\D/g, '')}.${fraction}`), decimals: fraction.length };
    return { ...asDecimal, mark, otherwise: asGrouped };
}

function readEnding(ending, { decimals }) {
    const marks = ENDING.exec(ending)?.groups;
    if (marks) return marks;
    if (/^[x×]$/i.test(ending)) return { times: ending };
    if (ADDED.test(ending)) return { plus: ending.slice(1).replaceAll(',', '.').split('+').map(Number) };
    if (decimals === 2 && TAX_LETTERS.test(ending) && ending !== 'KG') return {};
    return /^\p{L}+[.²³23]?$/u.test(ending) && measureOf(ending) ? { unit: ending } : null;
}

/**
 * Reads a word as a number, with whatever is glued to it: sign, currency, per cent, unit, "x", tax letter,
 * and the `plus` of "10+2". "3.180" can be read two ways; it comes back as a decimal, with the other reading in `otherwise`.
 */
export function parseNumber(text) {
    const start = PRINTED_NUMBER.exec(text)?.groups;
    const reading = start && readDigits(start.digits);
    const end = reading && readEnding(start.ending, reading);
    if (!end || (start.sign === '(') !== (end.sign === ')')) return null;
    return {
        value: reading.value,
        decimals: reading.decimals,
        mark: reading.mark,
        otherwise: reading.otherwise,
        negative: Boolean(start.sign ?? start.lateSign ?? end.sign),
        money: Boolean(start.currency ?? end.currency),
        percent: Boolean(end.percent),
        timesBefore: Boolean(start.times),
        timesAfter: Boolean(end.times),
        per: end.per,
        unit: end.unit,
        plus: end.plus,
    };
}

export const signed = ({ negative, value }) => (negative ? -value : value) + 0;

export const isCurrency = (text) => CURRENCY_ALONE.test(text);

/** The same number under its other reading. */
export const readOtherwise = (number) => ({
    ...number,
    ...number.otherwise,
    otherwise: { value: number.value, decimals: number.decimals },
});

export const readingsOf = (number) => (number.otherwise ? [number, readOtherwise(number)] : [number]);

const DIGIT_LOOKALIKES = {
    O: 0,
    o: 0,
    Ο: 0,
    ο: 0,
    D: 0,
    Q: 0,
    I: 1,
    Ι: 1,
    l: 1,
    i: 1,
    '|': 1,
    '!': 1,
    Z: 2,
    S: 5,
    s: 5,
    G: 6,
    B: 8,
    Β: 8,
};

/** Text with the letters that OCR mistakes for digits turned back. */
export const asDigits = (text) => [...text].map((letter) => DIGIT_LOOKALIKES[letter] ?? letter).join('');
