import { countOf, sample } from './lists.js';

// The digits that OCR takes each digit for, the likeliest first.
const MISTAKEN_FOR = ['869', '74', '7', '85', '1', '638', '850', '12', '6039', '80'];
const DIGIT_TWINS = { O: '0', o: '0', I: '1', l: '1' };
const LETTER_TWINS = { 0: 'O', 1: 'I' };
// What a table's rules and a pen leave at the ends of a code.
const EDGE_MARKS = /^[[{'‘`_]+|[\]}'’`✓]+$/g;
const SCORE = { unsure: 0.8, sure: 0.98 };
const MOST_CODES_COMPARED = 40;

/** Every text that one misread digit would have turned into this one, with how unusual that slip is. */
const slipsOf = (text) =>
    [...text].flatMap((digit, at) =>
        [...(MISTAKEN_FOR[digit] ?? '')].map((other, rarity) => ({
            text: text.slice(0, at) + other + text.slice(at + 1),
            rarity,
        })),
    );

/** What a price or amount may really have been, had OCR misread one digit or lost its decimal mark. */
export function mendedNumbers(number) {
    const values = slipsOf(number.value.toFixed(number.decimals)).map(({ text }) => ({
        value: Number(text),
    }));
    const marks = number.decimals
        ? []
        : [2, 3].map((decimals) => ({ value: number.value / 10 ** decimals, decimals }));
    return [...values, ...marks].map((mended) => ({ ...number, ...mended }));
}

/** Whether a number that was read is `value` with one digit wrong, or with its decimal mark lost. */
export function isOneSlipFrom(number, value) {
    const digitsOf = (text) => text.replace('.', '').replace(/^0+|0+$/g, '');
    const [read, meant] = [number.value, value].map((one) => one.toFixed(number.decimals));
    const isOneDigitOff =
        Number(meant) === value &&
        read.length === meant.length &&
        countOf([...read], (digit, at) => digit !== meant[at]) === 1;
    return isOneDigitOff || digitsOf(read) === digitsOf(String(value));
}

/** Whether OCR is sure of one number of a row and unsure of another, which is then the likelier to be wrong. */
export const isClearestOf = ({ token }, numbers) =>
    token.confidence > SCORE.sure &&
    [...numbers.values()].some((other) => other.token.confidence < SCORE.unsure);

/** An unclear dash after an amount is more likely a pen's tick than a minus, which would leave the goods out. */
export const withoutPenMinus = (number) =>
    number.token.text.endsWith('-') && number.token.confidence < SCORE.unsure
        ? { ...number, negative: false }
        : number;

/** Tells O from 0 and I from 1 by what the table's other codes of that length have in the same place. */
function mendCode(code, codes) {
    const alike = codes.filter((other) => other !== code && other.length === code.length);
    return code.replace(/[OoIl01]/g, (character, at) => {
        const countAs = (pattern) => countOf(alike, (other) => pattern.test(other[at]));
        if (character in LETTER_TWINS) {
            return countAs(/[A-Z]/) > 2 && !countAs(/\d/) ? LETTER_TWINS[character] : character;
        }
        const isAmongDigits = /^\d.\d$/.test(code.slice(at - 1, at + 2));
        return countAs(/\d/) + Number(isAmongDigits) > 2 * countAs(/[A-HJ-NP-Z]/)
            ? DIGIT_TWINS[character]
            : character;
    });
}

/** Mends the codes that OCR was unsure of, by comparing each with the others of its document. They stay unsure. */
export function mendIdentifiers(items) {
    const codes = sample(items, MOST_CODES_COMPARED).map(({ code }) => code);
    return items.map((item) => {
        if (!item.row.isOcr) return item;
        const read = item.code.replace(EDGE_MARKS, '');
        const code = item.codeConfidence > SCORE.sure ? read : mendCode(read, codes);
        return {
            ...item,
            code,
            codeConfidence: Math.min(item.codeConfidence, code === read ? 1 : SCORE.unsure),
        };
    });
}
