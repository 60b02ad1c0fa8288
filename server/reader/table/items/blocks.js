import { best, countOf, sum, takeWhile } from '../lists.js';
import { phrasesOf, textOf } from '../page/tokens.js';

// Distances between rows, in text heights.
const WIDEST_PITCH = 2.3;
const WIDEST_PITCH_TO_A_NAME = 3;
const WIDEST_PITCH_IN_A_CELL = 1.8;
const CLEARLY_WIDER = 0.15;

const USUAL_ROWS_ABOVE = 2;
const MERIT = {
    named: 2,
    coded: 1,
    cutAtSpace: 1,
    strandedName: -1,
    strandedTitle: -0.4,
    startsMidSentence: -0.8,
    breaksPattern: -0.8,
};

export const entriesOf = ({ above, item, below }) => [...above, item, ...below];

const pitch = (a, b) => Math.abs(a.row.middle - b.row.middle) / Math.max(a.row.height, b.row.height);

/** Those of `entries` that follow on from `start` with no break between them. */
const chainFrom = (start, entries) =>
    takeWhile(
        entries,
        (entry, at) =>
            entry.row.page === start.row.page &&
            !entry.row.endsItems &&
            pitch(entry, entries[at - 1] ?? start) <=
                (at || start.hasName ? WIDEST_PITCH : WIDEST_PITCH_TO_A_NAME),
    );

/** The rows between two items, with those that the upper could claim (`down`) and the lower (`up`). */
function findGaps(entries) {
    const gaps = [{ between: [] }];
    for (const entry of entries) {
        if (entry.isItem) {
            gaps.at(-1).lower = entry;
            gaps.push({ upper: entry, between: [] });
        } else gaps.at(-1).between.push(entry);
    }
    return gaps.map(({ upper, lower, between }) => {
        const down = upper ? chainFrom(upper, between) : [];
        const up = lower ? chainFrom(lower, between.toReversed()).reverse() : [];
        return { upper, lower, between, down, up, isShared: down.length + up.length > between.length };
    });
}

const edgeRows = (gaps) => [gaps[0].up.at(-1), gaps.at(-1).down[0]];

/** Where names have rows of their own, text both above the first item and below the last hides whose is whose. */
const isAmbiguous = (gaps) =>
    gaps.length > 2 &&
    edgeRows(gaps).every((entry) => entry?.hasName) &&
    !gaps.some(({ lower }) => lower?.hasName);

/** The one of those two rows that is clearly less like the names between the items. */
function oddEdgeRows(gaps) {
    const inner = gaps.slice(1, -1).flatMap(({ between }) => between.filter((entry) => entry.hasName));
    if (!inner.length || !isAmbiguous(gaps) || inner.length >= 2 * (gaps.length - 2)) return [];
    const edges = edgeRows(gaps);
    const traitsOf = ({ row, name }) => [
        name[0].kind,
        /\p{Ll}/u.test(textOf(name)),
        textOf(row.tokens).includes(':'),
        phrasesOf(row.tokens).length,
    ];
    const likeness = (a, b) =>
        countOf(traitsOf(a), (trait, at) => trait === traitsOf(b)[at]) +
        Number(Math.abs(a.row.left - b.row.left) < a.row.characterWidth);
    const [first, last] = edges.map((edge) => sum(inner, (entry) => likeness(edge, entry)) / inner.length);
    return Math.abs(first - last) < 0.5 ? [] : [edges[first < last ? 0 : 1]];
}

/** How many rows of a gap the lower item has if the widest space parts the two; undefined if spaces are even. */
function aboveBySpace({ upper, lower, between, up, isShared }) {
    if (!isShared) return up.length;
    const chain = [upper, ...between, lower];
    const pitches = chain
        .slice(1)
        .map((entry, at) => (entry.row.middle - chain[at].row.middle) / lower.row.height);
    const widest = pitches.indexOf(Math.max(...pitches));
    const margin = CLEARLY_WIDER * (lower.row.isOcr ? 2 : 1);
    return pitches.every((other, at) => at === widest || other < pitches[widest] - margin)
        ? between.length - widest
        : undefined;
}

const reach = (item, entry) => (entry ? Math.abs(entry.row.middle - item.row.middle) / item.row.height : 0);

/** For cells centred on their figures: each item reaches as far up as down, so the last settles all before it. */
function aboveWhenCentred(gaps) {
    const counts = [];
    gaps.forEach((gap, at) => {
        const { upper, between, isShared, up } = gap;
        if (!isShared)
            return counts.push(
                takeWhile(
                    up.toReversed(),
                    (entry, back) =>
                        !entry.isNote &&
                        pitch(entry, up[up.length - back] ?? gap.lower) < WIDEST_PITCH_IN_A_CELL,
                ).length,
            );
        const upward = reach(upper, counts[at - 1] ? gaps[at - 1].between.at(-counts[at - 1]) : null);
        const rest = between.filter((entry) => reach(upper, entry) > upward + 0.4);
        return counts.push(
            aboveBySpace(gap) ??
                (rest.some((entry) => entry.hasName)
                    ? rest.length - rest.findIndex((entry) => entry.hasName)
                    : 0),
        );
    });
    return counts;
}

/** Every row above the figures, but for the first item no more than the others have: the rest is letterhead. */
function allAbove(gaps) {
    const [first, ...others] = gaps.map(({ up }) => up.length);
    const isHeaded = gaps[0].up[0]?.followsHeading;
    return [isHeaded ? first : Math.min(first, best(others, Number) || USUAL_ROWS_ABOVE), ...others];
}

const isLopsided = ({ item, above, below }) =>
    ![item, ...below].some(
        (entry, at) => Math.abs(reach(item, above[0]) - reach(item, entry)) <= 0.5 && !below[at]?.hasName,
    );

// The ways in which an item's rows can stand around its figures. Each gives, gap by gap, the rows above.
const ARRANGEMENTS = [
    { bias: 0.5, above: (gaps) => gaps.map(() => 0) },
    {
        bias: 0,
        above: allAbove,
        breaks: ({ below }) => below.some((entry) => entry.hasName),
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

/** The rest of an item that a page break cut off: what stands unclaimed under the next page's headings. */
function overleaf({ between, lower }, claimed) {
    const start = between.findLastIndex((entry) => entry.followsHeading);
    return start < 0 || !lower
        ? []
        : chainFrom(between[start], between.slice(start, between.length - claimed));
}

/** An arrangement is good if it cuts at wide spaces, strands no text, and gives each item a name and a code. */
function meritOf(gaps, { counts, bias, breaks = () => false }) {
    const blocks = toBlocks(gaps, counts);
    const items = blocks.map(entriesOf);
    const having = (trait) => countOf(items, (entries) => entries.some((entry) => entry[trait]));
    const isCutAtSpace = (gap, at) =>
        gap.isShared && !gap.between.at(-1).isNote && aboveBySpace(gap) === counts[at];
    const strandsName = ({ up, isShared }, at) => !isShared && up.at(-1 - counts[at])?.hasName;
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
        MERIT.breaksPattern * countOf(blocks, breaks)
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
    const { counts } = best(options, (option) => meritOf(gaps, option));
    const isNameless = (block) => !entriesOf(block).some((entry) => entry.hasName);
    // Whatever the table's habit, an item with no name takes the one just above it.
    toBlocks(gaps, counts).forEach((block, at) => {
        if (isNameless(block) && gaps[at].up.at(-1 - counts[at])?.hasName) counts[at] += 1;
    });
    const claimsBothEdges = counts[0] > 0 && toBlocks(gaps, counts).every(({ below }) => below.length);
    const isUnsure =
        isAmbiguous(gaps) &&
        !claimsBothEdges &&
        gaps.every((gap) => !gap.upper || !gap.lower || aboveBySpace(gap) === undefined);
    return toBlocks(gaps, counts).map((block, at) => ({
        ...block,
        isUnsure,
        below: [...block.below, ...overleaf(gaps[at + 1], counts[at + 1])],
    }));
}
