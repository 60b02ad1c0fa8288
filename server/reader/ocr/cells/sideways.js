import { max, mean, median, min, pairs } from 'd3-array';
import { heightOf, widthOf } from '../../table/page/geometry.js';
import { grow, intersect, standsIn } from './boxes.js';

/** In letter heights. */
const MIN_LENGTH = 4;
const MIN_ROW_LENGTH = 3;
const MAX_WIDTH = 2;
const ROW_SPACING = 0.4;
const LEEWAY = 0.3;
/** The share of a column's digits that line up with the text beside them. */
const MIN_IN_ROWS = 0.5;

/**
 * The areas in which text runs up the page, as small legal print does. Cut into rows it would put a false digit
 * before every line. Its core is tall like that of a column of single digits, but those stand apart, in rows.
 */
export function findSidewaysText(cores, boxes, letterHeight) {
    const rows = boxes.filter((box) => widthOf(box) > MIN_ROW_LENGTH * letterHeight);
    const [left, right] = [min(rows, (row) => row.left), max(rows, (row) => row.right)];
    const isTall = (core) =>
        heightOf(core) > MIN_LENGTH * letterHeight && widthOf(core) < MAX_WIDTH * letterHeight;
    const isColumn = (core) => {
        const own = boxes.filter((box) => intersect(box, core)).sort((a, b) => a.top - b.top);
        const spacing = median(pairs(own, (above, below) => below.top - above.bottom));
        return (
            spacing > ROW_SPACING * letterHeight ||
            mean(own, (box) => rows.some((row) => standsIn(row, box))) >= MIN_IN_ROWS
        );
    };
    // The detector often sees only part of such a line, so an outer margin that has one is cleared altogether.
    const reach = (core) => (core.left < left || core.right > right ? Infinity : LEEWAY * letterHeight);
    return cores
        .filter((core) => isTall(core) && !isColumn(core))
        .map((core) => grow(core, LEEWAY * letterHeight, reach(core)));
}
