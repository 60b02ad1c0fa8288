import { max, min } from 'd3-array';
import { heightOf, widthOf } from '../../table/page/geometry.js';
import { stretches, strokesByRow } from '../image/profiles.js';
import { clip } from '../image/raster.js';
import { grow, sharedRows } from './boxes.js';

/** Shares of the busiest row's strokes: above the first a row is within letters, above the second within their bodies. */
const LETTER_STROKES = 0.08;
const BODY_STROKES = 0.36;
/** In the page's usual letter heights. */
const MIN_HEIGHT = 0.3;
const MENDED_HEIGHT = 1.25;
const LINE_LENGTH = 12;
/** How far ink reaches past the ends of a core, in its own heights. */
const OVERHANG = 0.35;
/** How far tall letters rise above the bodies, in the bodies' height. */
const MAX_ASCENT = 0.45;
const MIN_SHARED_WITH_CORE = 0.4;

/** The strokes of each row around a core, as a share of those in its busiest row. */
function strokeShares(page, around, core) {
    const strokes = strokesByRow(page, around);
    // Vertical rules add the same to every row.
    const floor = min(strokes);
    const peak = max(strokes.subarray(core.top - around.top, core.bottom - around.top));
    return strokes.map((value) => (value - floor) / (peak - floor));
}

const belongTo = (core, rows) =>
    sharedRows(rows, core) >= MIN_SHARED_WITH_CORE * Math.min(heightOf(rows), heightOf(core));

/** The end of a line that curls away from its rows belongs to it all the same, unless the core holds other lines. */
function boxOf(core, rows, isOnlyLine) {
    const runs = core.runs.filter(({ y }) => isOnlyLine || (y >= rows.top && y < rows.bottom));
    const box = { ...rows, left: min(runs, (run) => run.left), right: max(runs, (run) => run.right) };
    return grow(box, OVERHANG * heightOf(rows), 0);
}

/** Rejoins bodies that a faint row has cut in two, as in a worn "7". */
function mend(bodies, tallest) {
    const mended = [];
    for (const body of bodies) {
        const last = mended.at(-1);
        if (last && body.end - last.start <= tallest) last.end = body.end;
        else mended.push(body);
    }
    return mended;
}

/**
 * The boxes, from the top of tall letters down to the baseline, of the text around a core. There are several
 * where the detector ran tight rows together, as it does with a column of single digits.
 */
export function letterBoxes(page, core, letterHeight) {
    const around = clip(page, grow(core, 0.2 * letterHeight, 0.8 * letterHeight));
    const strokes = strokeShares(page, around, core);
    const bands = stretches(strokes, (share) => share > BODY_STROKES);
    const holdsSeveralLines = heightOf(core) > letterHeight && widthOf(core) > LINE_LENGTH * letterHeight;
    const bodies = holdsSeveralLines ? bands : mend(bands, MENDED_HEIGHT * letterHeight);
    const isAscender = (row) => strokes[row] > LETTER_STROKES && strokes[row] <= BODY_STROKES;
    const rowsOf = ({ start, end }) => {
        let top = start;
        while (start - top < MAX_ASCENT * (end - start) && isAscender(top - 1)) top--;
        return { top: around.top + top, bottom: around.top + end };
    };
    const lines = bodies
        .map(rowsOf)
        .filter((rows) => heightOf(rows) >= MIN_HEIGHT * letterHeight && belongTo(core, rows));
    return lines.map((rows) => clip(page, boxOf(core, rows, lines.length === 1)));
}
