import { best, countOf, mostOf, takeWhile } from '../lists.js';
import { aboveBySpace, chainFrom, findGaps, isAmbiguous, oddEdgeRows, pitch } from './gaps.js';

// In text heights.
const WIDEST_PITCH_IN_A_CELL = 1.8;
const MOST_OFF_CENTRE = 0.45;

const USUAL_ROWS_ABOVE = 2;
const CLEAR_LEAD = 0.4;
const MERIT = {
    named: 2,
    coded: 1,
    cutAtSpace: 1,
    strandedName: -1,
    strandedTitle: -0.4,
    startsMidSentence: -0.8,
    breaksPattern: -0.8,
    shifted: -1,
};

export const entriesOf = ({ above, item, below }) => [...above, item, ...below];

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
const ARRANGEMENTS = [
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

function toBlocks(gaps, counts) {
    return gaps.slice(1).map(({ upper, between, down }, at) => ({
        item: upper,
        above: gaps[at].between.slice(gaps[at].between.length - counts[at]),
        below: down.slice(0, between.length - counts[at + 1]),
    }));
}

/** The rest of an item that a page break cut off: what stands unclaimed at the top of the next page's table. */
function overleaf({ upper, between, up }, claimed) {
    const afterHeading = between.findLastIndex((entry) => entry.followsHeading);
    const atPageTop = between.findIndex(({ row }) => row.page !== upper?.row.page);
    const start = afterHeading < 0 && between[atPageTop] === up[0] ? atPageTop : afterHeading;
    return !upper || start < 0
        ? []
        : chainFrom(between[start], between.slice(start, between.length - claimed));
}

/** The text just above an item that no item claims. */
function strandedIn(gap, claimed) {
    const above = gap.up.at(-1 - claimed);
    return !gap.isShared && above?.hasName && !overleaf(gap, claimed).includes(above) ? above : undefined;
}

/** If only the first item lacks a kind of row above it and only the last has one below, each took its neighbour's. */
const isShifted = (blocks) =>
    blocks.length > 2 &&
    ['hasName', 'hasCode', 'isIdentified'].some((trait) => {
        const has = (entries) => entries.some((entry) => entry[trait]);
        return blocks.every(
            (block) =>
                has(block.above) !== (block === blocks[0]) && has(block.below) === (block === blocks.at(-1)),
        );
    });

/** An arrangement is good if it cuts at wide spaces, strands no text, and gives each item a name and a code. */
function meritOf(gaps, { counts, bias, breaks = () => false }) {
    const blocks = toBlocks(gaps, counts);
    const items = blocks.map(entriesOf);
    const having = (trait) => countOf(items, (entries) => entries.some((entry) => entry[trait]));
    const isCutAtSpace = (gap, at) =>
        gap.isShared && !gap.between.at(-1).isNote && aboveBySpace(gap) === counts[at];
    const strandsName = (gap, at) => strandedIn(gap, counts[at]);
    // Text above an item that has a name of its own is as likely the title of a group.
    const stranding = blocks.every(({ item }) => item.hasName) ? MERIT.strandedTitle : MERIT.strandedName;
    return (
        bias +
        MERIT.named * having('hasName') +
        MERIT.coded * (having('isIdentified') + having('hasCode')) +
        MERIT.cutAtSpace * countOf(gaps, isCutAtSpace) +
        stranding * countOf(gaps, strandsName) +
        MERIT.startsMidSentence *
            countOf(items, (entries) => entries.find((entry) => entry.hasName)?.startsSmall) +
        MERIT.breaksPattern * countOf(blocks, breaks) +
        (isShifted(blocks) ? MERIT.shifted * blocks.length : 0)
    );
}

const firstName = (block) => entriesOf(block).find((entry) => entry.hasName);
const isUnlike = (block, rival) =>
    firstName(block) !== block.item && firstName(rival) && !entriesOf(block).includes(firstName(rival));

/** Whether the row above an item, which no item claims, stands and runs on as the start of its name would. */
function mayStartName(gap, claimed, block) {
    const [above, first] = [strandedIn(gap, claimed), firstName(block)];
    if (!above || !first || (!gap.upper && !gap.up[0].followsHeading)) return false;
    return (
        Math.abs(above.name[0].left - first.name[0].left) < above.row.characterWidth &&
        above.name.at(-1).right > first.name.at(-1).right &&
        pitch(above, first) < WIDEST_PITCH_IN_A_CELL
    );
}

/**
 * Gives each item the wrapped rows that belong to it, whether they stand below its figures, above or around.
 * @param {{row, isItem, hasName, startsSmall, isIdentified, isNote}[]} entries the rows of a table
 * @returns {{item: object, above: object[], below: object[]}[]}
 */
export function findBlocks(entries) {
    const gaps = findGaps(entries);
    for (const entry of oddEdgeRows(gaps)) Object.assign(entry, { hasName: false, isNote: true });
    const options = ARRANGEMENTS.map((option) => ({ ...option, counts: option.above(gaps) }));
    for (const option of options) option.merit = meritOf(gaps, option);
    const { counts, merit } = best(options, (option) => option.merit);
    const rivals = options
        .filter((option) => option.merit > merit - CLEAR_LEAD)
        .map((option) => toBlocks(gaps, option.counts));
    const isNameless = (block) => !entriesOf(block).some((entry) => entry.hasName);
    // Whatever the table's habit, an item with no name takes the one just above it.
    toBlocks(gaps, counts).forEach((block, at) => {
        if (isNameless(block) && gaps[at].up.at(-1 - counts[at])?.hasName) counts[at] += 1;
    });
    const claimsBothEdges = counts[0] > 0 && toBlocks(gaps, counts).every(({ below }) => below.length);
    // If names have rows of their own and one is left over at the top, each may have slipped by one item.
    const leavesFirstName =
        counts[0] === 0 && gaps[0].up.at(-1)?.hasName && !gaps.some(({ lower }) => lower?.hasName);
    const isUnsure =
        (isAmbiguous(gaps) || leavesFirstName) &&
        !claimsBothEdges &&
        !mostOf(gaps.slice(1, -1), (gap, at) => aboveBySpace(gap) === counts[at + 1]);
    return toBlocks(gaps, counts).map((block, at) => ({
        ...block,
        isUnsure: isUnsure || rivals.some((blocks) => isUnlike(block, blocks[at])),
        unclaimed: [gaps[at].up.at(-1 - counts[at])].find(
            (entry) => entry && !gaps[at].isShared && !entry.isNote && (at > 0 || entry.followsHeading),
        ),
        following: gaps[at + 1].between,
        mayLackStart: mayStartName(gaps[at], counts[at], block),
        below: [...block.below, ...overleaf(gaps[at + 1], counts[at + 1])],
    }));
}
