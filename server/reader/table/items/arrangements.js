import { best, takeWhile } from '../lists.js';
import { aboveBySpace, pitch, WIDEST_PITCH_IN_A_CELL } from './gaps.js';

// In text heights.
const MOST_OFF_CENTRE = 0.45;
const USUAL_ROWS_ABOVE = 2;

const reach = (item, entry) => (entry ? Math.abs(entry.row.middle - item.row.middle) / item.row.height : 0);

/** For cells centred on their figures: each item reaches as far up as down, so the first settles all after it. */
function aboveWhenCentred(gaps) {
    let upward = 0;
    return gaps.map((gap) => {
        const { upper, lower, between, up } = gap;
        const isInCell = (entry, back) =>
            !entry.isNote && pitch(entry, up[up.length - back] ?? lower) < WIDEST_PITCH_IN_A_CELL;
        const isBeyondUpper = (entry) => entry.hasName && reach(upper, entry) > upward + MOST_OFF_CENTRE;
        const count = gap.isShared
            ? (aboveBySpace(gap) ??
              between.length - takeWhile(between, (entry) => !isBeyondUpper(entry)).length)
            : takeWhile(up.toReversed(), isInCell).length;
        upward = count && reach(lower, between.at(-count));
        return count;
    });
}

/** Every row above the figures, but for the first item no more than the others have: the rest is letterhead. */
function allAbove(gaps) {
    const [first, ...others] = gaps.map(({ up }) => up.length);
    const isHeaded = gaps[0].up[0]?.followsHeading;
    return [isHeaded ? first : Math.min(first, best(others, Number) || USUAL_ROWS_ABOVE), ...others];
}

const isLopsided = ({ item, above, below }) =>
    ![item, ...below].some(
        (entry, at) =>
            Math.abs(reach(item, above[0]) - reach(item, entry)) <= MOST_OFF_CENTRE && !below[at]?.hasName,
    );

// The ways in which an item's rows can stand around its figures. Each gives, gap by gap, the rows above.
export const ARRANGEMENTS = [
    { bias: 0.5, above: (gaps) => gaps.map(() => 0) },
    {
        bias: 0,
        above: allAbove,
        breaks: ({ above, below }) =>
            (above[0]?.isNote && above[0].hasCode) ||
            below.some((entry) => entry.hasName || (entry.hasCode && above.at(-1)?.hasCode)),
    },
    {
        bias: -0.1,
        above: (gaps) => gaps.map(({ up }) => Math.min(up.length, 1)),
        breaks: ({ above: [first], below }) =>
            !first || first.isNote || (first.hasName && below.some((entry) => entry.hasName)),
    },
    { bias: -0.2, above: aboveWhenCentred, breaks: isLopsided },
];
