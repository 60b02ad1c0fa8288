import { groups, sort } from 'd3-array';
import { sharesWidth } from '../../table/page/geometry.js';
import { lengthOf } from '../cells/boxes.js';
import { alphabetOf } from './accents.js';
import { settleByColumn } from './columnMates.js';
import { settleLookalikes } from './lookalikes.js';
import { firstLook, secondLook } from './looks.js';
import { withoutNoise } from './noise.js';
import { isBarcode } from './plausibility.js';
import { asWritten, isGreekPage, leansGreek } from './scripts.js';
import { confidenceOf, LEAST_RIVAL, pooled } from './verdict.js';
import { printedBox } from './wordBoxes.js';

/** Sums check prices, and a barcode checks itself, but nothing checks a code or a bare count. */
const SURE = { unchecked: 0.97, other: 0.75 };
const PRICE_OR_DATE = /\d[.,]\d\d\D*$|^\d\d?([./-])\d\d\1\d{2,4}$/;
/** In letter heights: how much of a page is read again at most. */
const SECOND_LOOK_LENGTH = 360;
const LONGEST_HEADING = 11;

const mayHoldDigit = ({ candidates }) =>
    candidates.some(({ text, chance }) => chance > LEAST_RIVAL && /\d/.test(text));

/** A slip in a long name is not worth the time, unlike one in a code, a number or a heading. */
const matters = (word) => lengthOf(word.cell) < LONGEST_HEADING || mayHoldDigit(word);

function isUnsure(word) {
    const [{ text }] = word.candidates;
    const isUnchecked = mayHoldDigit(word) && !PRICE_OR_DATE.test(text) && !isBarcode(text);
    return confidenceOf(word) < (isUnchecked ? SURE.unchecked : SURE.other);
}

function worthSecondLook(words) {
    let allowance = SECOND_LOOK_LENGTH;
    const doubtful = words.filter((word) => isUnsure(word) && matters(word));
    return sort(doubtful, confidenceOf).filter(({ room }) => (allowance -= lengthOf(room) + 1) >= 0);
}

const languageOf = (readings) => ({
    isGreek: isGreekPage(readings),
    alphabet: alphabetOf(readings.flatMap(({ glyphs }) => glyphs)),
});

function textsAround(word, words) {
    const textsOf = (isNear) => words.filter(isNear).map(({ candidates }) => candidates[0].text);
    return {
        cell: textsOf(({ cell }) => cell === word.cell),
        column: textsOf(({ box }) => sharesWidth(box, word.box)),
    };
}

function asPrinted(ink, word, words, { isGreek, alphabet }) {
    const [best] = word.candidates;
    return {
        text: asWritten(best, {
            alphabet,
            isGreek: isGreek && leansGreek(best.text, textsAround(word, words)),
        }),
        ...printedBox(ink, word.box, best),
        confidence: confidenceOf(word),
    };
}

/** Reads the cells of a page into words, `{ text, left, top, right, bottom, confidence }`. */
export async function readCells({ ink, cells }) {
    const found = await firstLook(ink, cells);
    const language = languageOf(found.map(({ looks }) => looks[0].own[0]));
    const once = found.map((word) => pooled(word, language));
    const again = await secondLook(ink, worthSecondLook(once));
    const twice = once.map((word) =>
        again.has(word) ? pooled({ ...word, looks: [...word.looks, again.get(word)] }, language) : word,
    );
    const settled = settleLookalikes(ink, settleByColumn(twice));
    return withoutNoise(
        groups(settled, ({ cell }) => cell).map(([cell, words]) => ({
            cell,
            words: words.map((word) => asPrinted(ink, word, settled, language)),
        })),
    );
}
