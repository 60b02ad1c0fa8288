import { max } from 'd3-array';
import { heightOf } from '../../table/page/geometry.js';
import { lengthOf } from '../cells/boxes.js';

/** In letter heights. The recogniser drops letters set tighter than this, and looser ones only cost time. */
const STROKE_PITCH = 0.385;
/** By a cell's length in letter heights. Short cells have few strokes to go by, and hold the figures that count. */
const LIMITS = [
    { upTo: 2.5, least: 1, most: 1 },
    { upTo: 12, least: 0.85, most: 1.4 },
    { upTo: Infinity, least: 0.76, most: 1.4 },
];
/** The rows along which strokes are counted, as shares of the cell's height. */
const COUNTING_ROWS = [0.35, 0.55, 0.75];
/** A stroke is darker than the ink on both sides of it by this much. */
const STROKE_DEPTH = 18;

function strokesAlong(ink, { left, right }, y) {
    let [strokes, isFalling, extreme] = [1, true, 255];
    for (const shade of ink.data.subarray(y * ink.width + left, y * ink.width + right)) {
        const rebound = isFalling ? shade - extreme : extreme - shade;
        if (rebound > STROKE_DEPTH) [strokes, isFalling] = [strokes + !isFalling, !isFalling];
        if (rebound > STROKE_DEPTH || rebound < 0) extreme = shade;
    }
    return strokes;
}

/** How much wider to draw a cell: more for condensed print, less for wide print. */
export function wideningOf(ink, cell) {
    const rows = COUNTING_ROWS.map((share) => Math.floor(cell.top + share * heightOf(cell)));
    const strokes = max(rows, (y) => strokesAlong(ink, cell, y));
    const { least, most } = LIMITS.find(({ upTo }) => lengthOf(cell) < upTo);
    return Math.min(most, Math.max(least, (strokes * STROKE_PITCH) / lengthOf(cell)));
}
