import { least } from 'd3-array';
import { transpose } from '../image/raster.js';
import { ruleTies } from './ruleTies.js';
import { ShiftField } from './shiftField.js';

/** Everything here has x and y swapped. Few things show a column's direction, so the grid is coarse and stiff. */
const GRID = {
    columns: 9,
    rows: 5,
    stiffness: [
        { alongX: 2, alongY: 0, weight: 0.1 },
        { alongX: 2, alongY: 1, weight: 0.3 },
        { alongX: 1, alongY: 2, weight: 0.3 },
        { alongX: 1, alongY: 1, weight: 0.001 },
        { alongX: 1, alongY: 0, weight: 0.0003 },
    ],
};
/** Each round ties ends of text that lie further apart and are better aligned. Lengths in letter heights. */
const ROUNDS = [
    { nearest: 1, furthest: 5, offBy: 0.8, patience: 12 },
    { nearest: 2, furthest: 10, offBy: 0.6, patience: 5 },
    { nearest: 4, furthest: 25, offBy: 0.5, patience: 3 },
    { nearest: 6, furthest: 60, offBy: 0.5, patience: 2 },
];
const MARGIN_SLACK = 0.15;

function endOf(core, side) {
    const outermost = core.runs.filter((run) => run[side] === core[side]);
    return { x: outermost[outermost.length >> 1].y, y: core[side] };
}

/** Ties each end of a run of text to the next one further down the page that nearly lines up with it. */
function marginTies(ends, field, { nearest, furthest, offBy }, letterHeight) {
    const placed = ends.map((end) => ({ ...end, level: field.levelOf(end) }));
    return placed.flatMap((from) => {
        const linedUp = placed.filter(({ x, level }) => {
            const distance = (x - from.x) / letterHeight;
            return (
                distance > nearest &&
                distance < furthest &&
                Math.abs(level - from.level) < offBy * letterHeight
            );
        });
        const to = least(linedUp, ({ x }) => x);
        return to ? [{ from, to, slack: MARGIN_SLACK * letterHeight }] : [];
    });
}

/** The shifts, with x and y swapped, that stand a page's vertical rules and aligned margins upright. */
export function uprightColumns(page, cores, letterHeight) {
    const swapped = transpose(page);
    const rules = ruleTies(swapped, letterHeight);
    const sides = ['left', 'right'].map((side) => cores.map((core) => endOf(core, side)));
    const field = new ShiftField(swapped, GRID);
    for (const round of ROUNDS) {
        const margins = sides.flatMap((ends) => marginTies(ends, field, round, letterHeight));
        field.refit([...rules, ...margins], round.patience);
    }
    return field;
}
