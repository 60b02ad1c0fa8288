import { Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { splitRuns } from '../table/lists.js';

// pdf.js writes a path as steps, each a code and then its points: move, line, two kinds of curve, close.
const POINTS_IN_STEP = [1, 1, 3, 2, 0];
const [MOVE, CLOSE] = [0, 4];
// In points.
const MOST_SLOPE = 0.5;
const THICKEST = 1.5;
const WIDEST_BREAK = 4;
const SHORTEST = 8;

/** The straight sides of a path that are level or upright on the page, as boxes with no thickness. */
export function sidesOf(steps, matrix) {
    const sides = [];
    let [start, from] = [];
    for (let at = 0; at < steps.length; at += 1 + 2 * POINTS_IN_STEP[steps[at]]) {
        const end = at + 2 * POINTS_IN_STEP[steps[at]];
        const to = steps[at] === CLOSE ? start : [steps[end - 1], steps[end]];
        if (steps[at] !== CLOSE) Util.applyTransform(to, matrix);
        if (steps[at] === MOVE) start = to;
        else if (from && to && POINTS_IN_STEP[steps[at]] < 2) {
            sides.push(Util.normalizeRect([...from, ...to]));
        }
        from = to;
    }
    return sides.filter(([left, top, right, bottom]) => Math.min(right - left, bottom - top) <= MOST_SLOPE);
}

/** Makes one rule of the sides that continue each other, as those of a row's cells or of a dashed line do. */
function joined(sides, [across, start, end]) {
    const lines = splitRuns(
        sides.filter((side) => side[end] - side[start] > MOST_SLOPE).sort((a, b) => a[across] - b[across]),
        (side, before) => side[across] - before[across] > THICKEST,
    );
    return lines.flatMap((line) => {
        const rules = [];
        for (const side of line.sort((a, b) => a[start] - b[start])) {
            const rule = rules.at(-1);
            if (side[start] - rule?.[end] <= WIDEST_BREAK) rule[end] = Math.max(rule[end], side[end]);
            else rules.push({ ...side });
        }
        return rules.filter((rule) => rule[end] - rule[start] >= SHORTEST);
    });
}

/** A page's `level` and `upright` rules, among which count the edges of its shading. */
export const rulesOf = (sides) => ({
    level: joined(sides, ['top', 'left', 'right']),
    upright: joined(sides, ['left', 'top', 'bottom']),
});
