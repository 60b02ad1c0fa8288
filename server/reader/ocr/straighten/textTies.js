import { greatest, range } from 'd3-array';
import { barOf } from '../image/blobs.js';
import { clip } from '../image/raster.js';

/** Text is measured in pieces of about this length, so that a line may bend. In letter heights. */
const PIECE_LENGTH = 8;
const MIN_PIECE_LENGTH = 2.2;
const MAX_SLOPE = 0.24;
const COARSE_SLOPE_STEP = 0.03;
const FINE_SLOPE_STEP = 0.004;
/** Columns are summed in slices of this many pixels before they are slid against each other. */
const SLICE = 4;
const SLACK = 0.7;

/** Cuts a core into pieces, each with its middle and its length along x. */
export function piecesOf(core, letterHeight) {
    const count = Math.ceil((core.right - core.left) / (PIECE_LENGTH * letterHeight));
    const length = (core.right - core.left) / count;
    return range(count).map((index) => {
        const start = core.left + index * length;
        const runs = core.runs
            .map(({ y, left, right }) => ({
                y,
                left: Math.max(left, start),
                right: Math.min(right, start + length),
            }))
            .filter(({ left, right }) => right > left);
        const { x, y } = barOf({ runs });
        return { x, y, length };
    });
}

/** For each slice of a box, its offset from the middle and how its shade changes from row to row. */
function slicesOf({ width, data }, { left, top, right, bottom }) {
    return range(left, right - SLICE + 1, SLICE).map((start) => {
        const changes = new Array(Math.max(0, bottom - top - 2)).fill(0);
        for (let row = 0; row < changes.length; row++) {
            for (let at = (top + row) * width + start, end = at + SLICE; at < end; at++) {
                changes[row] += data[at + 2 * width] - data[at];
            }
        }
        return { offset: start + SLICE / 2 - (left + right) / 2, changes };
    });
}

/** Seen along the right slope, the tops and feet of all letters fall together into sharp edges. */
function sharpness(slices, slope) {
    const rows = slices[0].changes.length;
    const seen = new Array(rows).fill(0);
    for (const { offset, changes } of slices) {
        const whole = Math.round(offset * slope);
        const part = offset * slope - whole;
        // A quadratic spline blurs every shift alike; linear weights would favour a slope of exactly 0.
        const [before, here, after] = [(0.5 - part) ** 2 / 2, 0.75 - part * part, (0.5 + part) ** 2 / 2];
        for (let row = Math.max(0, 1 - whole), end = Math.min(rows, rows - 1 - whole); row < end; row++) {
            const at = row + whole;
            seen[row] += before * changes[at - 1] + here * changes[at] + after * changes[at + 1];
        }
    }
    return seen.reduce((total, change) => total + change * change, 0);
}

function slopeOf(page, { x, y, length }, letterHeight) {
    const [reachX, reachY] = [(length + letterHeight) / 2, 1.2 * letterHeight];
    const slices = slicesOf(
        page,
        clip(page, { left: x - reachX, right: x + reachX, top: y - reachY, bottom: y + reachY }),
    );
    const best = (middle, reach, step) =>
        greatest(range(middle - reach, middle + reach + step / 2, step), (slope) => sharpness(slices, slope));
    return best(best(0, MAX_SLOPE, COARSE_SLOPE_STEP), 5 * FINE_SLOPE_STEP, FINE_SLOPE_STEP);
}

/** Ties along the direction in which each piece of text runs. */
export function textTies(page, pieces, letterHeight) {
    return pieces
        .filter(({ length }) => length >= MIN_PIECE_LENGTH * letterHeight)
        .map((piece) => {
            const slope = slopeOf(page, piece, letterHeight);
            const end = (reach) => ({ x: piece.x + reach, y: piece.y + reach * slope });
            return { from: end(-piece.length / 2), to: end(piece.length / 2), slack: SLACK };
        });
}
