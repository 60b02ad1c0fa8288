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

/** Whether a word reads like another row's `code` and the `next` word run together, and stands where they do. */
function isGluedLike(word, code, next) {
    const characterWidth = widthOf(word) / word.text.length;
    if (!next || Math.abs(code.left - word.left) > MOST_OFFSET.start * characterWidth) return false;
    const [start, rest] = [sliceWord(word, 0, code.text.length), sliceWord(word, code.text.length)];
    return (
        /\d{3}.?[\d\]]$/.test(code.text) &&
        shapeOf(start.text) === shapeOf(code.text) &&
        Math.abs(next.left - rest.left) < MOST_OFFSET.cut * characterWidth &&
        (startsName(next.text)
            ? startsName(rest.text)
            : rest.text.length > 3 && shapeOf(rest.text) === shapeOf(next.text))
    );
}

/** Parts a code that OCR ran into the next cell, where the rows around it show the cut. */
export function partGlued(rows) {
    return rows.map((words, at) => {
        const around = rows.slice(
            Math.max(0, at - ROWS_COMPARED_EITHER_SIDE),
            at + ROWS_COMPARED_EITHER_SIDE + 1,
        );
        return words.flatMap((word) => {
            if (!/\d{3}.{4}/.test(word.text)) return word;
            const examples = around.flatMap((others) =>
                others.filter((code, index) => isGluedLike(word, code, others[index + 1])),
            );
            const cut = examples[0]?.text.length;
            return examples.length < LEAST_EXAMPLES ? word : [sliceWord(word, 0, cut), sliceWord(word, cut)];
        });
    });
}
