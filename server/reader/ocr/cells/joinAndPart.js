import { greatest, max, min, pairs, sort } from 'd3-array';
import { centreOf, heightOf, middleOf, overlap, widthOf } from '../../table/page/geometry.js';
import { darkestByColumn, stretches } from '../image/profiles.js';
import { shadeQuantiles } from '../image/raster.js';
import { sharedRows } from './boxes.js';

/**
 * In the text's own heights: boxes nearer than `joining`, or than `marked` with a point or comma between them,
 * are one run, which a wide or a ruled blank ends.
 */
const GAP = { joining: 0.6, marked: 1.4, parting: 1.1, ruled: 0.3 };
/** In the text's own heights. The recogniser starts to drop letters from longer lines. */
const MAX_CELL_LENGTH = 32;
/** Two boxes are on one line when they share this much of the lower one's rows, and this much of the taller's. */
const SAME_LINE = { lower: 0.7, taller: 0.5 };
/** As a share of the run's darkest ink. */
const FAINTEST_MARK = 0.35;
const MIN_CONTRAST = 25;
const RULE_SHADE = 0.75;

const isDecimalMark = (mark, before, after) =>
    centreOf(mark) > before.right - heightOf(before) / 4 &&
    centreOf(mark) < after.left + heightOf(after) / 4 &&
    Math.abs(middleOf(mark) - before.bottom) < heightOf(before) / 4 &&
    heightOf(mark) > 1;

function areOneRun(before, after, marks) {
    const [lower, taller] = sort([heightOf(before), heightOf(after)]);
    const gap = -overlap(before, after) / lower;
    return (
        sharedRows(before, after) > Math.max(SAME_LINE.lower * lower, SAME_LINE.taller * taller) &&
        (gap < GAP.joining || (gap < GAP.marked && marks.some((mark) => isDecimalMark(mark, before, after))))
    );
}

/** Joins boxes that nearly touch, since the detector sometimes breaks a line in the middle of a number. */
export function joinIntoRuns(boxes, marks) {
    const runs = [];
    for (const box of sort(boxes, ({ left }) => left)) {
        const run = runs.findLast((other) => sharedRows(box, other) > 0 && areOneRun(other, box, marks));
        if (run) {
            const { top, bottom } = greatest([run, box], widthOf);
            Object.assign(run, {
                top,
                bottom,
                right: Math.max(run.right, box.right),
                isStray: run.isStray && box.isStray,
            });
        } else {
            runs.push({ ...box });
        }
    }
    return runs;
}

function endsCell(gap, page) {
    const width = widthOf(gap) / heightOf(gap);
    if (width <= GAP.ruled) return false;
    // Only the upper half is looked at, where a faint decimal point cannot pass for a rule.
    const shades = darkestByColumn(page, { ...gap, bottom: gap.top + heightOf(gap) / 2 });
    return width > GAP.parting || min(shades.subarray(1, -1)) < RULE_SHADE * max(shades);
}

function part(cell, gaps, page) {
    const inside = gaps.filter(({ left, right }) => left > cell.left && right < cell.right);
    const isTooLong = widthOf(cell) > MAX_CELL_LENGTH * heightOf(cell);
    const wideAndCentral = (gap) =>
        widthOf(gap) * Math.min(gap.left - cell.left, cell.right - gap.right) ** 0.25;
    const cut = inside.find((gap) => endsCell(gap, page)) ?? (isTooLong && greatest(inside, wideAndCentral));
    if (!cut) return [cell];
    return [
        { ...cell, right: cut.left },
        { ...cell, left: cut.right },
    ].flatMap((half) => part(half, inside, page));
}

/** Trims a run to its ink and parts it into cells. The `page` still shows the rules that the ink has lost. */
export function partIntoCells(run, ink, page) {
    const darkness = 255 - shadeQuantiles(ink, run, [0.02])[0];
    const blots = stretches(darkestByColumn(ink, run), (shade) => 255 - shade > FAINTEST_MARK * darkness);
    if (darkness < MIN_CONTRAST || !blots.length) return [];
    const between = (start, end) => ({ ...run, left: run.left + start, right: run.left + end });
    const gaps = pairs(blots, (before, after) => between(before.end, after.start));
    return part(between(blots[0].start, blots.at(-1).end), gaps, page);
}
