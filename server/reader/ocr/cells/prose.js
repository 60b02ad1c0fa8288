import { pairs, sort } from 'd3-array';
import { heightOf, overlap } from '../../table/page/geometry.js';
import { lengthOf, sharedRows } from './boxes.js';

/** In the line's own heights: about a hundred letters, with no blank wider than a space. */
const MIN_LENGTH = 70;
const MAX_GAP = 1;
/** The first lines may be a letterhead and the last a footer, and both name the supplier. */
const KEPT = { first: 2, last: 4 };

/**
 * Leaves out the body of long terms of sale, which can take three times as long to read as the invoice. Takes
 * and gives runs with their `cells`.
 */
export function withoutProse(runs) {
    const isProse = (run) =>
        lengthOf(run) > MIN_LENGTH &&
        pairs(run.cells, overlap).every((shared) => -shared < MAX_GAP * heightOf(run)) &&
        runs.every((other) => other === run || other.isStray || sharedRows(run, other) < heightOf(run) / 2);
    const skipped = new Set(sort(runs.filter(isProse), ({ top }) => top).slice(KEPT.first, -KEPT.last));
    return runs.filter((run) => !skipped.has(run));
}
