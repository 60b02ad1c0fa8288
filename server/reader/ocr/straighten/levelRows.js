import { least } from 'd3-array';
import { gutterTies } from './gutterTies.js';
import { ruleTies } from './ruleTies.js';
import { ShiftField } from './shiftField.js';
import { piecesOf, textTies } from './textTies.js';

/** Fine across, to follow a fold. Paper bends much alike in neighbouring rows, so it is stiff downwards. */
const GRID = {
    columns: 29,
    rows: 16,
    stiffness: [
        { alongX: 2, alongY: 0, weight: 0.3 },
        { alongX: 2, alongY: 1, weight: 1 },
        { alongX: 1, alongY: 2, weight: 1 },
        { alongX: 1, alongY: 1, weight: 0.1 },
        { alongX: 1, alongY: 0, weight: 0.001 },
    ],
};
const DIRECTION_PATIENCE = [20, 8, 4];
const GUTTER_PATIENCE = 10;
const NEIGHBOUR_PATIENCE = [6, 4, 3];
/** In letter heights: how far off level two cells of one row may still be, and how level they should get. */
const SAME_ROW = 0.7;
const NEIGHBOUR_SLACK = { long: 0.06, short: 0.15 };
/** A tick or a typed rule beside so short a run moves its middle. */
const SHORT_RUN = 2.5;

/** Ties each run of text to the next one on its right that is nearly level with it. */
function neighbourTies(lines, field, letterHeight) {
    const starts = lines.map(([first]) => ({ ...first, level: field.levelOf(first) }));
    return lines.flatMap((pieces) => {
        const from = pieces.at(-1);
        const level = field.levelOf(from);
        const sameRow = starts.filter(
            (start) => start.x > from.x && Math.abs(start.level - level) < SAME_ROW * letterHeight,
        );
        const to = least(sameRow, ({ x }) => x);
        if (!to) return [];
        const isShort = Math.min(from.length, to.length) < SHORT_RUN * letterHeight;
        return [{ from, to, slack: NEIGHBOUR_SLACK[isShort ? 'short' : 'long'] * letterHeight }];
    });
}

/**
 * The shifts that make a page's rows level. The directions of text and rules bring a row's cells close; tying
 * neighbours together then takes out the drift that builds up over the gaps between columns.
 */
export function levelRows(page, cores, letterHeight) {
    const lines = cores.map((core) => piecesOf(core, letterHeight));
    const directions = [...textTies(page, lines.flat(), letterHeight), ...ruleTies(page, letterHeight)];
    const field = new ShiftField(page, GRID);
    for (const patience of DIRECTION_PATIENCE) field.refit(directions, patience);
    const gutters = gutterTies(lines.flat(), directions, field, letterHeight);
    if (gutters.length) field.refit([...directions, ...gutters], GUTTER_PATIENCE);
    for (const patience of NEIGHBOUR_PATIENCE) {
        field.refit([...directions, ...neighbourTies(lines, field, letterHeight)], patience);
    }
    return field;
}
