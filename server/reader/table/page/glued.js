import { widthOf } from './geometry.js';
import { shapeOf } from './tokens.js';

const ROWS_COMPARED_EITHER_SIDE = 8;
const LEAST_EXAMPLES = 2;
// In character widths.
const MOST_OFFSET = { start: 1.5, cut: 3 };

const startsName = (text) => /^\p{L}{3}/u.test(text);

/** The part of a word between two of its characters. */
export function sliceWord(word, from, to = word.text.length) {
    const at = (index) => word.left + (widthOf(word) * index) / word.text.length;
    return { ...word, text: word.text.slice(from, to), left: at(from), right: at(to) };
}

/** The words of a row that end as a code does, each with the word after it. */
const codesIn = (words) =>
    words
        .slice(0, -1)
        .flatMap((code, at) => (/\d{3}.?[\d\]]$/.test(code.text) ? { code, next: words[at + 1] } : []));

/** Whether a word reads like another row's `code` and the `next` word run together, and stands where they do. */
function isGluedLike(word, { code, next }) {
    const cut = code.text.length;
    const characterWidth = widthOf(word) / word.text.length;
    if (cut >= word.text.length || Math.abs(code.left - word.left) > MOST_OFFSET.start * characterWidth) {
        return false;
    }
    const rest = sliceWord(word, cut);
    const isLikeNext = startsName(next.text)
        ? startsName(rest.text)
        : rest.text.length > 3 && shapeOf(rest.text) === shapeOf(next.text);
    return (
        isLikeNext &&
        shapeOf(word.text).startsWith(shapeOf(code.text)) &&
        Math.abs(next.left - rest.left) < MOST_OFFSET.cut * characterWidth
    );
}

/** Parts a code that OCR ran into the next cell, where the rows around it show the cut. */
export function partGlued(rows) {
    const codes = rows.map(codesIn);
    return rows.map((words, at) => {
        const around = codes
            .slice(Math.max(0, at - ROWS_COMPARED_EITHER_SIDE), at + ROWS_COMPARED_EITHER_SIDE + 1)
            .flat();
        return words.flatMap((word) => {
            const examples = /\d{3}.{4}/.test(word.text)
                ? around.filter((one) => isGluedLike(word, one))
                : [];
            const cut = examples[0]?.code.text.length;
            return examples.length < LEAST_EXAMPLES ? word : [sliceWord(word, 0, cut), sliceWord(word, cut)];
        });
    });
}
