import { greatest, sort } from 'd3-array';
import { darkestByColumn, stretches } from '../image/profiles.js';
import { clip, shadeQuantiles } from '../image/raster.js';
import { withoutBackground } from './background.js';
import { gapBetween, grow, heightOf, sharedRows, widthOf } from './boxes.js';
import { eraseDashedRules } from './dashedRules.js';
import { restoreHeading } from './headings.js';
import { letterBoxes } from './letterBoxes.js';
import { findMarks, findStrays } from './strays.js';

/** In the text's own heights: boxes nearer than this are one run of text, and a wider blank ends a cell. */
const JOINING_GAP = 0.6;
const PARTING_GAP = 1.1;
const RULED_GAP = 0.3;
/** Shares of a cell's darkest ink. */
const FAINTEST_MARK = 0.35;
const MIN_CONTRAST = 25;

function joinNeighbours(boxes) {
    const joined = [];
    for (const box of sort(boxes, ({ left }) => left)) {
        const before = joined.findLast((other) => {
            const [low, high] = sort([heightOf(box), heightOf(other)]);
            return (
                gapBetween(box, other) < JOINING_GAP * low &&
                sharedRows(box, other) > Math.max(0.7 * low, 0.5 * high)
            );
        });
        if (!before) joined.push({ ...box });
        else {
            const { top, bottom } = greatest([before, box], widthOf);
            Object.assign(before, {
                top,
                bottom,
                right: Math.max(before.right, box.right),
                isStray: before.isStray && box.isStray,
            });
        }
    }
    return joined;
}

function holdsRule(page, gap) {
    const shades = darkestByColumn(page, gap);
    return Math.min(...shades.subarray(1, -1)) < 0.75 * Math.max(...shades);
}

function partAtGaps(box, ink, page) {
    const height = heightOf(box);
    const [darkest] = shadeQuantiles(ink, box, [0.02]);
    if (255 - darkest < MIN_CONTRAST) return [];
    const columns = darkestByColumn(ink, grow(box, 0, 0.05 * height));
    const cells = [];
    for (const { start, end } of stretches(
        columns,
        (shade) => 255 - shade > FAINTEST_MARK * (255 - darkest),
    )) {
        const [left, right] = [box.left + start, box.left + end];
        const last = cells.at(-1);
        const gap = last ? (left - last.right) / height : Infinity;
        if (
            gap > PARTING_GAP ||
            (gap > RULED_GAP && holdsRule(page, { ...box, left: last.right, right: left }))
        ) {
            cells.push({ ...box, left, right });
        } else {
            last.right = right;
        }
    }
    return cells;
}

/**
 * Cuts a straightened page into cells: runs of text with no rule or wide blank inside, boxed from the top of
 * their tall letters to their baseline. Gives them with the page's bare ink, from which they are to be read.
 */
export function findCells({ page, cores, letterHeight }) {
    const ink = withoutBackground(page, letterHeight);
    const boxes = cores.flatMap(
        (core) => restoreHeading(ink, page, core, letterHeight) ?? letterBoxes(ink, core, letterHeight),
    );
    const marks = eraseDashedRules(ink, findMarks(ink, boxes), boxes, letterHeight);
    const runs = joinNeighbours([...boxes, ...findStrays(marks, boxes, letterHeight)]);
    return { ink, cells: runs.flatMap((run) => partAtGaps({ ...run, ...clip(ink, run) }, ink, page)) };
}
