import { countOf, splitRuns, sum } from '../lists.js';
import { spell } from '../vocabulary/lexicon.js';
import { measureOf } from '../vocabulary/measures.js';
import { isCurrency, parseNumber } from './numbers.js';

const LEAST_DIGITS_OF_A_CODE = 7;
const LONGEST_UNIT = 12;
// Under "Cases/Units", "2/0" is two cases and "0/6" six pieces.
const asOneCount = (text) => text.replace(/^([1-9]\d{0,2})\/00?$/, '$1').replace(/^0\/([1-9]\d?)$/, '$1pcs');

function kindOf(text, number) {
    if (number) return /^\d+$/.test(text) && text.length >= LEAST_DIGITS_OF_A_CODE ? 'code' : 'number';
    if (isCurrency(text) || !/[\p{L}\p{Nd}]/u.test(text)) return 'mark';
    if (text.length <= LONGEST_UNIT && measureOf(text) && !/^item$/i.test(text)) return 'unit';
    const isWorded = /\p{Ll}{4}/u.test(text) || (/\p{L}{4}/u.test(text) && /[,;"+*]/.test(text));
    return /\d/.test(text) && !isWorded ? 'code' : 'word';
}

/**
 * A word with its `kind` (number, code, unit, word or mark) and its `number` if it reads as one. It is `tight`
 * if no more than a space parts it from the word before.
 */
export function toToken({ text, left, top, right, bottom, confidence, style, order }, tight) {
    const parsed = parseNumber(asOneCount(text));
    // "1/3" and "12/500ml" are sizes; only a price has something to be "per".
    const number = parsed?.per && !parsed.decimals && !parsed.money ? null : parsed;
    const kind = kindOf(text, number);
    return {
        text,
        left,
        top,
        right,
        bottom,
        confidence,
        style,
        order,
        tight,
        number,
        kind,
        spelling: spell(text),
    };
}

export const isWord = (token) => token.kind === 'word';
export const withoutMarks = (tokens) => tokens.filter((token) => token.kind !== 'mark');
export const textOf = (tokens) => tokens.map((token) => token.text).join(' ');
export const lettersIn = (tokens) => sum(tokens, (token) => (isWord(token) ? token.spelling.length : 0));
export const hasText = (tokens) => lettersIn(tokens) > 2;

/** The mean of a value of tokens, of which the longer count for more. */
export const meanByLength = (tokens, valueOf) =>
    sum(tokens, (token) => token.text.length * valueOf(token)) / sum(tokens, ({ text }) => text.length);

/** The unit that is glued to a count, or follows it among the tokens. */
export function unitOfCount(count, tokens) {
    const next = tokens[tokens.indexOf(count) + 1];
    return count.number.unit ?? (next?.kind === 'unit' ? next.text : undefined);
}

const LEAST_LETTERS_OF_A_TYPE = 12;

/** Whether tokens could name goods, if only by a type such as "H07RN-F 3G2,5 R100" or "NUT-HEX-DIN934-ZINC-M8". */
export function mayName(tokens) {
    if (hasText(tokens)) return true;
    const codes = tokens.filter(({ kind }) => kind === 'code');
    const letters = textOf(codes).replace(/\P{L}/gu, '').length;
    return letters >= LEAST_LETTERS_OF_A_TYPE || (letters > 3 && countOf(codes, ({ tight }) => tight) > 1);
}

/** "AB-123" has the shape "AA-999". */
export const shapeOf = (text) => text.replace(/\d/g, '9').replace(/\p{L}/gu, 'A');

/** The runs of tokens that only ordinary spaces separate. */
export const phrasesOf = (tokens) => splitRuns(tokens, (token) => !token.tight);
