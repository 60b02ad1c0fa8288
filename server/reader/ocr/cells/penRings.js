import { group, mean, sum } from 'd3-array';
import { whiten } from '../image/raster.js';
import { grow, heightOf, overlap, widthOf } from './boxes.js';

/** In letter heights. */
const MIN_SIZE = 1.3;
const MAX_RING_WIDTH = 10;
const MIN_RINGED_HEIGHT = 0.6;
const MAX_STROKE = 0.45;
/** How much of its box a ring covers at most. */
const MAX_FILL = 0.4;
/** The share of a ring's rows in which it has two sides. */
const MIN_TWO_SIDED = 0.6;
/** A mark that is no taller than this against the text it stands in is one of its letters. */
const OWN_LETTER = 1.3;

const fillOf = (mark) => sum(mark.runs, widthOf) / (widthOf(mark) * heightOf(mark));

const rowsOf = (mark) => [...group(mark.runs, ({ y }) => y).values()];

const encloses = (outer, inner) =>
    inner.left > outer.left &&
    inner.right < outer.right &&
    inner.top > outer.top &&
    inner.bottom < outer.bottom;

function isRing(mark, marks, letterHeight) {
    return (
        widthOf(mark) < MAX_RING_WIDTH * letterHeight &&
        fillOf(mark) < MAX_FILL &&
        mean(rowsOf(mark), (runs) => runs.length > 1) > MIN_TWO_SIDED &&
        marks.some((other) => encloses(mark, other) && heightOf(other) > MIN_RINGED_HEIGHT * letterHeight)
    );
}

/** Only a ring's outermost strokes are taken, since digits that it touches are part of the same mark. */
function sidesOf(ring, letterHeight) {
    const stroke = MAX_STROKE * letterHeight;
    return rowsOf(ring).flatMap((runs) => {
        const [first, last] = [runs[0], runs.at(-1)];
        return [
            { ...first, right: Math.min(first.right, first.left + stroke) },
            { ...last, left: Math.max(last.left, last.right - stroke) },
        ];
    });
}

/**
 * Paints out the rings that people draw around quantities. A ringed 5 would be read as "(5)", which
 * means minus five. Tells whether there were any.
 */
export function erasePenRings(ink, { marks, boxes }, letterHeight) {
    const isLetter = (mark) =>
        boxes.some(
            (box) =>
                overlap(box, mark) &&
                widthOf(box) > 2 * widthOf(mark) &&
                heightOf(mark) < OWN_LETTER * heightOf(box),
        );
    const strokes = marks
        .filter((mark) => Math.min(heightOf(mark), widthOf(mark)) > MIN_SIZE * letterHeight)
        .filter((mark) => !isLetter(mark) && isRing(mark, marks, letterHeight))
        .flatMap((ring) => sidesOf(ring, letterHeight));
    for (const { y, left, right } of strokes) whiten(ink, grow({ left, right, top: y, bottom: y + 1 }, 1, 1));
    return strokes.length > 0;
}
