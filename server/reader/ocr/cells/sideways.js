import { max, mean, min } from 'd3-array';
import { grow, heightOf, overlap, shareBaseline, widthOf } from './boxes.js';

/** In letter heights. */
const MIN_LENGTH = 4;
const MAX_WIDTH = 2;
const LEEWAY = 0.3;
const MIN_IN_ROWS = 0.6;

/**
 * The margins in which text runs up the page, as small legal print does. Cut into rows it would put a false digit
 * before every line. Its core is tall like that of a column of single digits, but those stand in the table's rows.
 */
export function findSidewaysText(cores, boxes, letterHeight) {
    const rows = boxes.filter((box) => widthOf(box) > 1.5 * MAX_WIDTH * letterHeight);
    const standsInRow = (box) =>
        rows.some((row) => shareBaseline(row, box) && Math.abs(row.top - box.top) < 0.35 * heightOf(row));
    const [left, right] = [min(rows, (row) => row.left), max(rows, (row) => row.right)];
    return cores
        .filter((core) => core.left < left || core.right > right)
        .filter(
            (core) => heightOf(core) > MIN_LENGTH * letterHeight && widthOf(core) < MAX_WIDTH * letterHeight,
        )
        .filter(
            (core) =>
                !(
                    mean(
                        boxes.filter((box) => overlap(box, core)),
                        standsInRow,
                    ) >= MIN_IN_ROWS
                ),
        )
        .map((core) => grow(core, LEEWAY * letterHeight, Infinity));
}
