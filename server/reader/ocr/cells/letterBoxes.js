import { max, min } from 'd3-array';
import { stretches, strokesByRow } from '../image/profiles.js';
import { clip } from '../image/raster.js';
import { grow, heightOf, sharedRows, widthOf } from './boxes.js';

/** Shares of the busiest row's strokes: above the first a row is within letters, above the second within their bodies. */
const LETTER_STROKES = 0.08;
const BODY_STROKES = 0.36;
/** In the page's usual letter heights. */
const MIN_HEIGHT = 0.3;
const MENDED_HEIGHT = 1.25;
const LINE_LENGTH = 12;
/** How far ink reaches past the ends of a core, in its own heights. */
const OVERHANG = 0.35;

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
    const strokes = strokesByRow(page, around);
    // Vertical rules add the same to every row.
    const floor = min(strokes);
    const peak = max(strokes.subarray(core.top - around.top, core.bottom - around.top)) - floor;
    const bands = stretches(strokes, (value) => value - floor > BODY_STROKES * peak);
    const holdsSeveralLines = heightOf(core) > letterHeight && widthOf(core) > LINE_LENGTH * letterHeight;
    const bodies = holdsSeveralLines ? bands : mend(bands, MENDED_HEIGHT * letterHeight);
    return bodies.flatMap(({ start, end }) => {
        let top = start;
        const isLetter = (row) =>
            strokes[row] - floor > LETTER_STROKES * peak && strokes[row] - floor <= BODY_STROKES * peak;
        while (start - top < 0.45 * (end - start) && isLetter(top - 1)) top--;
        const rows = { top: around.top + top, bottom: around.top + end };
        const height = heightOf(rows);
        if (
            height < MIN_HEIGHT * letterHeight ||
            sharedRows(rows, core) < 0.4 * Math.min(height, heightOf(core))
        )
            return [];
        const runs = core.runs.filter(({ y }) => y >= rows.top && y < rows.bottom);
        const box = { ...rows, left: min(runs, (run) => run.left), right: max(runs, (run) => run.right) };
        return [clip(page, grow(box, OVERHANG * height, 0))];
    });
}
