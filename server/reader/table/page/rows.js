import { multiplies } from '../arithmetic.js';
import { median } from '../lists.js';
import { ROW_WORDS } from '../vocabulary/rowWords.js';
import { boxAround, heightOf, middleOf } from './geometry.js';
import { groupWords } from './grouping.js';
import { decimalMarkOf, readOtherwise } from './numbers.js';
import { phrasesOf, textOf, tokenise } from './tokens.js';

const MOST_WORDS_IN_A_TERM = 3;
const LABELLED_SUM = /: -?[\d.,]+[.,]\d\d( \p{Sc})?$/u;
const BANNER = /^[-*=#]{2}.*[-*=#]{2}$/;
const LABELLED_REFERENCE = /^\S+( \S+)? ?: ?\p{Lu}{0,3}(\d{5}|\d\d[./-]\d\d[./-]\d\d)/u;

/** What the first words of a phrase announce: one of the meanings of `ROW_WORDS`, or undefined. */
export function openingOf(tokens) {
    const spellings = tokens.filter((token) => token.kind !== 'mark').map((token) => token.spelling);
    for (let length = MOST_WORDS_IN_A_TERM; length > 0; length -= 1) {
        const meaning = ROW_WORDS.meaningOf(spellings.slice(0, length).join(''));
        if (meaning) return meaning;
    }
    return tokens[0]?.confidence < 1 ? ROW_WORDS.misread(spellings[0] ?? '') : undefined;
}

/** Whether a line says something about an item (its lot, a date, a reference) without being part of its name. */
export const isNote = (tokens) =>
    openingOf(tokens) === 'note' ||
    [LABELLED_REFERENCE, LABELLED_SUM, BANNER].some((pattern) => pattern.test(textOf(tokens)));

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
        if (mark && token.number.mark !== mark) token.number = readOtherwise(token.number);
        token.number.guessed = !mark;
    }
}

// In a photo, a letter on a row of its own is a speck.
const saysSomething = (token, origin) => token.number || token.spelling.length > (origin === 'ocr' ? 1 : 0);

/** Some forms print "1 2 3 4" under their headings. */
const numbersColumns = (tokens) =>
    tokens.length > 3 && tokens.every((token, at) => token.spelling === String(at + 1));

/** The rows of print of a whole document, in reading order. */
export function readRows(pages) {
    const rows = pages.flatMap((page, at) =>
        groupWords(page)
            .map((words) => tokenise(words, page.origin === 'ocr'))
            .filter(
                ({ tokens }) =>
                    tokens.some((token) => saysSomething(token, page.origin)) && !numbersColumns(tokens),
            )
            .map((row) => toRow(row, at, page.origin === 'ocr')),
    );
    settleNumbers(rows);
    return rows.map((row, index) => Object.assign(row, { index, multiplies: multiplies(row.tokens) }));
}
