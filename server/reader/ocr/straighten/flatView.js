import { extent } from 'd3-array';
import { levelRows } from './levelRows.js';
import { uprightColumns } from './uprightColumns.js';

const INVERSION_ROUNDS = 4;
/** The paper kept around the text, in letter heights. */
const MARGIN = 6;
/** How far straightening may push text out of its frame, as a share of the frame. */
const MAX_GROWTH = 0.25;

function spanOf(positions, margin, frameSize) {
    const [first, last] = extent(positions, (at) =>
        Math.min((1 + MAX_GROWTH) * frameSize, Math.max(-MAX_GROWTH * frameSize, at)),
    );
    return [first - margin, Math.ceil(last - first + 2 * margin)];
}

/** The view of a page's text in which its rows are level and its columns upright. */
export function flatView(page, cores, letterHeight) {
    const rows = levelRows(page, cores, letterHeight);
    const columns = uprightColumns(page, cores, letterHeight);
    const corners = cores.flatMap(({ left, top, right, bottom }) => [
        { x: left, y: top },
        { x: right, y: bottom },
    ]);
    const flatXs = corners.map(({ x, y }) => x + columns.shiftAt(y, x));
    const flatYs = corners.map(({ x, y }) => y + rows.shiftAt(x, y));
    const [left, width] = spanOf(flatXs, MARGIN * letterHeight, page.width);
    const [top, height] = spanOf(flatYs, MARGIN * letterHeight, page.height);

    // The fields say where a point goes; drawing needs to know where it came from.
    function toSource(viewX, viewY) {
        let [x, y] = [left + viewX, top + viewY];
        for (let round = 0; round < INVERSION_ROUNDS; round++) {
            x = left + viewX - columns.shiftAt(y, x);
            y = top + viewY - rows.shiftAt(x, y);
        }
        return { x, y };
    }
    return { width, height, toSource };
}
