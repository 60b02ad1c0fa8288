import { multiplies } from '../arithmetic.js';
import { splitRuns, sum } from '../lists.js';
import { spell } from '../vocabulary/lexicon.js';
import { measureOf } from '../vocabulary/measures.js';
import { boxAround, widthOf } from './geometry.js';
import { isCurrency, parseNumber } from './numbers.js';

// Gaps are measured in the row's mean character width, which suits every font and every source of boxes.
const WIDEST_SPACE = { text: 1.35, ocr: 1.65, inNumber: 0.9 };
const LEAST_DIGITS_OF_A_CODE = 7;
const LONGEST_UNIT = 12;
const MOST_CUTS_TRIED = 4;
const PEN_TICK = /(?<=^[\d.,]{1,8})[✓✔√v/\\'’`]$|^[✓✔√'‘`](?=[\d.,]+$)/;
const RULE_OR_LEADER = /\.{4,}|_{3,}|-{4,}|={3,}|[¦│]/g;
const PIECE = /^[\d.,]+[x×X*@](?=\d+[.,]\d\d$)|\|+|[^\s|]+/g;

export const textOf = (tokens) => tokens.map((token) => token.text).join(' ');

/** The runs of tokens that only ordinary spaces separate. */
export const phrasesOf = (tokens) => splitRuns(tokens, (token) => !token.tight);

export const lettersIn = (tokens) =>
    sum(tokens, (token) => (token.kind === 'word' ? token.spelling.length : 0));

export const isWord = (token) => token.kind === 'word';
export const hasText = (tokens) => lettersIn(tokens) > 2;
export const withoutMarks = (tokens) => tokens.filter((token) => token.kind !== 'mark');

function kindOf(text, number) {
    if (number) return /^\d+$/.test(text) && text.length >= LEAST_DIGITS_OF_A_CODE ? 'code' : 'number';
    if (isCurrency(text) || !/[\p{L}\p{Nd}]/u.test(text)) return 'mark';
    if (text.length <= LONGEST_UNIT && measureOf(text)) return 'unit';
    const isWorded = /\p{Ll}{4}/u.test(text) || (/\p{L}{4}/u.test(text) && /[,;"+]/.test(text));
    return /\d/.test(text) && !isWorded ? 'code' : 'word';
}

function toToken({ text, left, top, right, bottom, confidence = 1 }, tight) {
    const parsed = parseNumber(text);
    // "1/3" and "12/500ml" are sizes; only a price has something to be "per".
    const number = parsed?.per && !parsed.decimals && !parsed.money ? null : parsed;
    return {
        text,
        left,
        top,
        right,
        bottom,
        confidence,
        tight,
        number,
        kind: kindOf(text, number),
        spelling: spell(text),
    };
}

function join(first, second, between) {
    const confidence = Math.min(first.confidence, second.confidence);
    return toToken(
        { ...boxAround([first, second]), text: first.text + between + second.text, confidence },
        first.tight,
    );
}

function joinWhere(tokens, belongTogether, between) {
    const joined = [];
    for (const token of tokens) {
        const both =
            token.tight && belongTogether(joined.at(-1), token) && join(joined.at(-1), token, between);
        if (both?.number) joined[joined.length - 1] = both;
        else joined.push(token);
    }
    return joined;
}

const splitAtThousands = (first, second) =>
    /^\D*[1-9]\d{0,2}( \d{3})*$/.test(first.text) && /^\d{3}(?![\d\p{L}])/u.test(second.text);
const splitAtPercent = (first, second) => first.number && second.text === '%';
const splitAtDecimals = (first, second) =>
    /^\D{0,2}\d[\d.,]*([.,] | [.,])\d{2,4}-?$/.test(`${first.text} ${second.text}`);

/**
 * "3 301,50" is one number, unless the row's arithmetic works only when it is two. At the start of a row it is
 * more likely a position and a code.
 */
function joinThousands(tokens, widestGap) {
    const mayJoin = (first, second) =>
        second.left - first.right <= widestGap && splitAtThousands(first, second);
    const joinIf = (isLikely) =>
        joinWhere(tokens, (first, second) => mayJoin(first, second) && isLikely(first, second), ' ');
    const joined = joinIf((first, second) => first !== tokens[0] || /^\d00(?![.,]\d{4})/.test(second.text));
    if (joined.length === tokens.length || multiplies(joined)) return joined;
    const cuts = tokens
        .filter((token, at) => at > 0 && !joined.includes(token) && /^[1-9]\d\d/.test(token.text))
        .slice(0, MOST_CUTS_TRIED);
    const options = cuts.map((cut) => ({ cut, apart: joinIf((_, second) => second !== cut) }));
    const isBorneOut = ({ cut, apart }) =>
        [cut, apart[apart.indexOf(cut) - 1]].every((token) =>
            multiplies(apart, { plainly: true })?.includes(token),
        );
    return options.find(isBorneOut)?.apart ?? joined;
}

/** Packing slips end a row with "2 of 3", of which only the first was sent. */
const withoutOrdered = (words) =>
    /^\d+ (of|von|sur|de|di|van|z|από) \d+$/.test(textOf(words.slice(-3))) ? words.slice(0, -2) : words;

/** Cuts a word at table rules and dot leaders, and around the "x" of "2x1.50". */
function cutWord(word) {
    if (/^[\p{L}\d]+$/u.test(word.text)) return word;
    const pieces = [...word.text.replace(RULE_OR_LEADER, (run) => '|'.repeat(run.length)).matchAll(PIECE)];
    const at = (index) => word.left + (widthOf(word) * index) / word.text.length;
    return pieces.map(({ 0: text, index }) => ({
        ...word,
        text,
        left: at(index),
        right: at(index + text.length),
    }));
}

/**
 * Turns a row's words, left to right, into tokens. Each has a `kind` (number, code, unit, word or mark), a
 * `number` if it reads as one, and is `tight` if no more than a space parts it from the token before.
 */
export function tokenise(rowWords, isOcr) {
    const words = withoutOrdered(rowWords)
        .flatMap(cutWord)
        .map((word) => (isOcr ? { ...word, text: word.text.replace(PEN_TICK, '') } : word));
    const characterWidth = sum(words, widthOf) / sum(words, (word) => word.text.length);
    const isRule = (word) => word.text.startsWith('|');
    const follows = (word, before) =>
        Boolean(before) &&
        !isRule(before) &&
        word.left - before.right < WIDEST_SPACE[isOcr ? 'ocr' : 'text'] * characterWidth;
    const tokens = words.flatMap((word, at) =>
        isRule(word) ? [] : toToken(word, follows(word, words[at - 1])),
    );
    const isSplit = (first, second) =>
        splitAtPercent(first, second) || (isOcr && first !== tokens[0] && splitAtDecimals(first, second));
    const isProportional =
        !isOcr &&
        words.some((word) => Math.abs(widthOf(word) / word.text.length / characterWidth - 1) > 0.05);
    const widestGap = isProportional ? WIDEST_SPACE.inNumber * characterWidth : Infinity;
    return { tokens: joinThousands(joinWhere(tokens, isSplit, ''), widestGap), characterWidth };
}
