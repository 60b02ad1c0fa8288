import { greatest, median, min, pairs } from 'd3-array';
import { heightOf } from '../cells/boxes.js';
import { darkestByColumn, stretches } from '../image/profiles.js';

const INK_SHARE = 0.45;
const NARROW = /[1.,:;'!|ilI()[\]]/;

function blanksIn(ink, cell) {
    const columns = darkestByColumn(ink, cell);
    const limit = 255 - INK_SHARE * (255 - min(columns));
    return stretches(columns, (shade) => shade > limit).map(({ start, end }) => ({
        left: cell.left + start,
        right: cell.left + end,
    }));
}

/** Groups a cell's glyphs into words, `{ glyphs, left, right }`. */
export function splitIntoWords(ink, cell, glyphs) {
    const blanks = blanksIn(ink, cell);
    const height = heightOf(cell);
    const joints = pairs(glyphs, (before, after) => {
        const between = blanks.filter(
            ({ left, right }) => (left + right) / 2 > before.x && (left + right) / 2 <= after.x,
        );
        const middle = (before.x + after.x) / 2;
        const blank = greatest(between, ({ left, right }) => right - left) ?? { left: middle, right: middle };
        return { before, after, ...blank, gap: (blank.right - blank.left) / height };
    });
    const usualGap = Math.min(
        0.25,
        median(joints, ({ gap }) => gap),
    );
    const words = [{ glyphs: [glyphs[0]], left: cell.left, right: cell.right }];
    for (const { before, after, left, right, gap } of joints) {
        const allowance = 0.1 * (NARROW.test(before.sign) + NARROW.test(after.sign));
        if (gap - usualGap - allowance + 0.4 * Math.sqrt(after.spaceBefore) > 0.3) {
            words.at(-1).right = left;
            words.push({ glyphs: [], left: right, right: cell.right });
        }
        words.at(-1).glyphs.push(after);
    }
    return words;
}
