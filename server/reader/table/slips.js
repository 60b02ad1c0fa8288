import { isGtin } from '@tallybay/rules';
import { best } from './lists.js';

// The digits that OCR takes each digit for, the likeliest first.
const MISTAKEN_FOR = ['869', '74', '7', '85', '1', '638', '850', '12', '6039', '80'];
const COMPANY_PREFIX_DIGITS = 7;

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

export const companyPrefix = (barcode) => barcode.slice(0, COMPANY_PREFIX_DIGITS);

/** The GTIN that misread digits were, if one slip is likelier than any other to explain the check digit. */
export function mendBarcode(digits, knownPrefixes) {
    const likelihood = ({ text, rarity }) => (knownPrefixes.has(companyPrefix(text)) ? 10 : 0) - rarity;
    const options = slipsOf(digits).filter(({ text }) => isGtin(text));
    const likeliest = best(options, likelihood);
    return options.some((other) => other !== likeliest && likelihood(other) === likelihood(likeliest))
        ? undefined
        : likeliest?.text;
}
