import { best, sum } from '../lists.js';
import { sideChanceOf } from '../opinion/chances.js';
import { isBareGtin } from './codes.js';
import { aboveBySpace, chainFrom } from './gaps.js';

const MERIT = {
    named: 2,
    coded: 1,
    cutAtSpace: 1.1,
    likelyAbove: 2.5,
    strandedName: -1,
    strandedTitle: -0.4,
    startsMidSentence: -0.8,
    breaksPattern: -0.8,
    exception: -1.05,
    shifted: -1,
};

export const entriesOf = ({ above, item, below }) => [...above, item, ...below];
export const firstName = (block) => entriesOf(block).find((entry) => entry.hasName);

const toBlock = ({ between, lower }, claimed, next, claimedByNext) => ({
    item: lower,
    above: between.slice(between.length - claimed),
    below: [...next.down.slice(0, next.between.length - claimedByNext), ...overleaf(next, claimedByNext)],
});

const toBlocks = (gaps, counts) =>
    gaps.slice(1).map((next, at) => toBlock(gaps[at], counts[at], next, counts[at + 1]));

/** The rest of an item that a page break cut off: what stands unclaimed at the top of the next page's table. */
function overleaf({ upper, between, up }, claimed) {
    const afterHeading = between.findLastIndex((entry) => entry.followsHeading);
    const atPageTop = between.findIndex(({ row }) => row.page !== upper?.row.page);
    const start = afterHeading < 0 && between[atPageTop] === up[0] ? atPageTop : afterHeading;
    if (!upper || start < 0) return [];
    const first = between[start].row.sumKind === 'carried' ? start + 1 : start;
    return chainFrom(between[first], between.slice(first, between.length - claimed));
}

/** The text just above an item that no item claims. */
export function strandedIn(gap, claimed) {
    const above = gap.up.at(-1 - claimed);
    return !gap.isShared && above?.hasName && !overleaf(gap, claimed).includes(above) ? above : undefined;
}

/** If only the first item lacks a kind of row above it and only the last has one below, each took its neighbour's. */
const isShifted = (blocks) =>
    blocks.length > 1 &&
    ['hasName', 'hasCode', 'isIdentified'].some((trait) => {
        const has = (entries) => entries.some((entry) => entry[trait]);
        return blocks.every(
            (block) =>
                has(block.above) !== (block === blocks[0]) && has(block.below) === (block === blocks.at(-1)),
        );
    });

/** An item's rows are good if they give it a name from its start, and a code. */
function meritOfBlock(block, { breaks }) {
    const entries = entriesOf(block);
    const has = (trait) => Number(entries.some((entry) => entry[trait]));
    return (
        MERIT.named * has('hasName') +
        MERIT.coded * (has('isIdentified') + has('hasCode')) +
        (firstName(block)?.startsSmall ? MERIT.startsMidSentence : 0) +
        (breaks?.(block) ? MERIT.breaksPattern : 0)
    );
}

/** A cut is good if it lies in a wide space and strands no text or barcode. */
function meritOfCut(gap, claimed, { stranding, leanWeight }) {
    const isAtSpace =
        gap.isShared &&
        !(claimed && gap.between.at(-1).isNote && !gap.between.at(-1).hasCode) &&
        aboveBySpace(gap) === claimed;
    const unclaimed = gap.upper ? [] : gap.up.slice(0, gap.up.length - claimed).slice(-2);
    const strandsBarcode = unclaimed.some(
        ({ row }) => row.tokens.length <= 3 && row.tokens.some(({ text }) => isBareGtin(text)),
    );
    const lean = sum(
        gap.between.slice(gap.between.length - claimed),
        ({ row }) => sideChanceOf(row, -1) - sideChanceOf(row, 1),
    );
    return (
        (gap.upper ? leanWeight * lean : 0) +
        (isAtSpace ? MERIT.cutAtSpace : 0) +
        (strandsBarcode ? MERIT.strandedName : 0) +
        (strandedIn(gap, claimed) ? stranding : 0)
    );
}

/** The best cuts that keep to an arrangement but for exceptions that pay (the Viterbi algorithm). */
export function cutBy(arrangement, gaps, bounds) {
    // Text above an item that has a name of its own is as likely the title of a group.
    const stranding = gaps.slice(1).every(({ upper }) => upper.hasName)
        ? MERIT.strandedTitle
        : MERIT.strandedName;
    // The network errs alike on all the rows of a table, so their number adds nothing to its word.
    const leanWeight = MERIT.likelyAbove / gaps.length;
    let paths = [{ merit: arrangement.bias }];
    const usuals = arrangement.above(gaps);
    usuals.forEach((usual, at) => {
        const [gap, { least, most }] = [gaps[at], bounds[at]];
        const tried = [usual, 0, usual + 1, gap.isShared ? (aboveBySpace(gap) ?? usual) : usual];
        paths = [...new Set(tried.map((count) => Math.max(least, Math.min(most, count))))].map((count) => {
            const own =
                meritOfCut(gap, count, { stranding, leanWeight }) + (count === usual ? 0 : MERIT.exception);
            const extended = paths.map((before) => ({
                before,
                count,
                merit:
                    before.merit +
                    own +
                    (at && meritOfBlock(toBlock(gaps[at - 1], before.count, gap, count), arrangement)),
            }));
            return best(extended, ({ merit }) => merit);
        });
    });
    const last = best(paths, ({ merit }) => merit);
    const counts = [];
    for (let path = last; path.before; path = path.before) counts.push(path.count);
    const blocks = toBlocks(gaps, counts.reverse());
    return {
        counts,
        blocks,
        merit:
            last.merit +
            ([blocks, toBlocks(gaps, usuals)].some(isShifted) ? MERIT.shifted * blocks.length : 0),
    };
}
