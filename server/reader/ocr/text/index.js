import { sort } from 'd3-array';
import { lengthOf } from '../cells/boxes.js';
import { settleLookalikes } from './lookalikes.js';
import { firstLook, secondLook } from './looks.js';
import { withoutNoise } from './noise.js';
import { isGreekPage, spell } from './scripts.js';
import { confidenceOf, pooled } from './verdict.js';
import { printedBox } from './wordBoxes.js';

/** Sums check prices and amounts, but nothing checks a code or a bare count. */
const SURE = { code: 0.99, other: 0.8 };
const MAY_BE_CODE = /^(?!.*\d[.,]\d\d\D*$).*\d/;
/** In letter heights: how much of a page is read again at most. */
const SECOND_LOOK_LENGTH = 300;
const LONGEST_HEADING = 11;

/** A slip in a long name is not worth the time, unlike one in a code, a number or a heading. */
const matters = ({ cell, candidates }) =>
    lengthOf(cell) < LONGEST_HEADING ||
    candidates.some(({ text, chance }) => chance > 0.1 && /\d/.test(text));

function worthSecondLook(words) {
    let allowance = SECOND_LOOK_LENGTH;
    const isUnsure = (word) =>
        confidenceOf(word) < (MAY_BE_CODE.test(word.candidates[0].text) ? SURE.code : SURE.other);
    const doubtful = words.filter((word) => isUnsure(word) && matters(word));
    return sort(doubtful, confidenceOf).filter(({ room }) => (allowance -= lengthOf(room) + 1) >= 0);
}

/** Reads the cells of a page into words, `{ text, left, top, right, bottom, confidence }`. */
export async function readCells({ ink, cells }) {
    const found = await firstLook(ink, cells);
    const isGreek = isGreekPage(found.map(({ looks }) => looks[0].own[0]));
    const once = found.map((word) => pooled(word, isGreek));
    const again = await secondLook(ink, worthSecondLook(once));
    const twice = once.map((word) =>
        again.has(word) ? pooled({ ...word, looks: [...word.looks, again.get(word)] }, isGreek) : word,
    );
    return withoutNoise(
        settleLookalikes(ink, twice).map((word) => ({
            cell: word.cell,
            text: spell(word.candidates[0], isGreek),
            ...printedBox(ink, word.box, word.candidates[0]),
            confidence: confidenceOf(word),
        })),
    );
}
