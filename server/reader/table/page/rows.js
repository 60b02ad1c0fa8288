import { multiplies } from '../arithmetic.js';
import { median } from '../lists.js';
import { ROW_WORDS } from '../vocabulary/rowWords.js';
import { boxAround, heightOf, middleOf, overlap, widthOf } from './geometry.js';
import { decimalMarkOf, readOtherwise } from './numbers.js';
import { phrasesOf, textOf, tokenise } from './tokens.js';

const SAME_ROW_HEIGHTS = 0.45;
const MOST_WORDS_IN_A_ROW = 120;
const MOST_WORDS_IN_A_TERM = 3;
const LABELLED_REFERENCE = /^\S+( \S+)? ?: ?\p{Lu}{0,3}(\d{5}|\d\d[./-]\d\d[./-]\d\d)/u;

const standsOver = (a, b) =>
    overlap(a, b) > 0.5 * Math.min(widthOf(a), widthOf(b)) &&
    Math.abs(middleOf(a) - middleOf(b)) > 0.4 * Math.min(heightOf(a), heightOf(b));

function groupWords(words) {
    const groups = [];
    let middle;
    for (const word of words.toSorted((a, b) => middleOf(a) - middleOf(b))) {
        const group = groups.at(-1);
        const fits =
            group?.length < MOST_WORDS_IN_A_ROW &&
            middleOf(word) - middle <= SAME_ROW_HEIGHTS * Math.min(heightOf(word), heightOf(group[0])) &&
            !group.some((other) => standsOver(other, word));
        if (fits) group.push(word);
        else groups.push([word]);
        middle = fits ? middle + (middleOf(word) - middle) / group.length : middleOf(word);
    }
    return groups.map((group) => group.sort((a, b) => a.left - b.left));
}

/** What the first words of a phrase announce: one of the meanings of `ROW_WORDS`, or undefined. */
export function openingOf(tokens) {
    const spellings = tokens.filter((token) => token.kind !== 'mark').map((token) => token.spelling);
    for (let length = MOST_WORDS_IN_A_TERM; length > 0; length -= 1) {
        const meaning = ROW_WORDS.meaningOf(spellings.slice(0, length).join(''));
        if (meaning) return meaning;
    }
}

/** Whether a line says something about an item (its lot, a date, a reference) without being part of its name. */
export const isNote = (tokens) => openingOf(tokens) === 'note' || LABELLED_REFERENCE.test(textOf(tokens));

/** `total` or `carried` for a row with such a label, at the start of a phrase or just before a sum of money. */
function sumKindOf(tokens) {
    const beforeMoney = tokens
        .filter((token, at) => token.text.endsWith(':') && tokens[at + 1]?.number?.decimals >= 2)
        .map((token) => [token]);
    return [...phrasesOf(tokens), ...beforeMoney]
        .map(openingOf)
        .find((meaning) => meaning === 'total' || meaning === 'carried');
}

function toRow({ tokens, characterWidth }, page, isOcr) {
    return {
        ...boxAround(tokens),
        tokens,
        page,
        isOcr,
        characterWidth,
        middle: median(tokens.map(middleOf)),
        height: median(tokens.map(heightOf)),
        sumKind: sumKindOf(tokens),
    };
}

/** Reads numbers such as "3.180" by the decimal mark that the rest of the document uses. */
function settleNumbers(rows) {
    const tokens = rows.flatMap((row) => row.tokens).filter((token) => token.number);
    const mark = decimalMarkOf(tokens.map((token) => token.number));
    for (const token of tokens.filter(({ number }) => number.otherwise)) {
        if (token.number.mark !== mark) token.number = readOtherwise(token.number);
        token.number.guessed = !mark;
    }
}

/** The rows of print of a whole document, in reading order. */
export function readRows(pages) {
    const rows = pages.flatMap(({ words, origin }, page) =>
        groupWords(words)
            .map(tokenise)
            .filter(({ tokens }) => tokens.length)
            .map((row) => toRow(row, page, origin === 'ocr')),
    );
    settleNumbers(rows);
    return rows.map((row, index) => Object.assign(row, { index, multiplies: multiplies(row.tokens) }));
}
