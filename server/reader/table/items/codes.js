import { isGtin } from '@tallybay/rules';
import { asDigits } from '../page/numbers.js';

const DATE =
    /^(\d{1,2}[./-]\d{1,2}[./-](\d\d|20\d\d)|20\d\d-\d\d-\d\d|(0\d|1[0-2])[/-](20)?[23]\d|[0-3]\d\/[01]\d)$/;
const SIZE =
    /^(\d+([.,]\d+)?[x×*/])*\d+([.,]\d+)?-?(%|[mck]?[glm]|gr|lt|oz|lbs?|pcs?|pk|pack|er|[gt]b|[wv]|x)$|^\d+([x×]\d+)+$|^(?!0\d\d)(\d+[.,]\d\d|\d{1,4}[.,]\d)$|^\d\/\d$|^\d{1,3}\/[a-z]{2,4}$/i;
const LOT = /^L\.\d{5}/;
const SIZE_AFTER_ITS_UNIT = /^(gr|kg|[mc]l|lt|[mc]m|mt|pz)\.\d{1,4}([,x]\d+)?$/i;

export const isSize = (text) => SIZE.test(text) || SIZE_AFTER_ITS_UNIT.test(text);
export const isYear = (text) => /^20[1-3]\d$/.test(text);
export const isDate = (text) => DATE.test(text) || text.split('-').every((end) => DATE.test(end));

/** Whether a word could be an article code, as against a word, a size, a price, a lot or a date. */
export const looksLikeCode = (text) =>
    text.length >= 3 &&
    /^[\p{L}\d][\p{L}\d._/+-]*$/u.test(text) &&
    (/\d/.test(text) || /^\p{Lu}+([_-]\p{Lu}+)+$/u.test(text)) &&
    !isDate(text) &&
    !LOT.test(text) &&
    !isSize(text);

/** Under a heading that promises codes, one word in capitals with a row to itself is one. */
export const isLoneCapitals = ([{ text }, more]) =>
    !more && /^[\p{Lu}\d][\p{Lu}\d._/-]+$/u.test(text) && !isSize(text);

export const withoutPunctuation = (text) => text.replace(/^[^\p{L}\d]+|[^\p{L}\d]+$/gu, '');

/** Eight digits may pass for a barcode by chance, so one with no heading or label needs more. */
export const LEAST_DIGITS_OF_A_BARE_GTIN = 12;
export const isBareGtin = (text) => text.length >= LEAST_DIGITS_OF_A_BARE_GTIN && isGtin(text);

/** The GTIN that a word spells, or null. Its check digit vouches for any letters read back as digits. */
export function gtinIn(text) {
    const digits = asDigits(withoutPunctuation(text)).replace(/[ -]/g, '');
    return isGtin(digits) && Number(digits) > 0 ? digits : null;
}
