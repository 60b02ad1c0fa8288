import { best, mostOf } from '../lists.js';
import { ARRANGEMENTS } from './arrangements.js';
import { boundsOf } from './bounds.js';
import { cutBy, entriesOf, firstName, strandedIn } from './cuts.js';
import { aboveBySpace, findGaps, isAmbiguous, oddEdgeRows, pitch, WIDEST_PITCH_IN_A_CELL } from './gaps.js';

const CLEAR_LEAD = 0.4;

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
 * @returns {{item: object, above: object[], below: object[], joining: object}[]}
 */
export function findBlocks(entries) {
    const gaps = findGaps(entries);
    for (const entry of oddEdgeRows(gaps)) Object.assign(entry, { hasName: false, isNote: true });
    const bounds = boundsOf(gaps);
    const options = ARRANGEMENTS.map((arrangement) => cutBy(arrangement, gaps, bounds));
    const { counts, blocks, merit } = best(options, (option) => option.merit);
    const rivals = options.filter((option) => option.merit > merit - CLEAR_LEAD);
    const claimsBothEdges = counts[0] > 0 && blocks.every(({ below }) => below.length);
    // If names have rows of their own and one is left over at the top, each may have slipped by one item.
    const leavesFirstName =
        counts[0] === 0 &&
        gaps[0].up.slice(gaps[0].up[0]?.followsHeading ? 0 : -1).some(({ hasName }) => hasName) &&
        !gaps.some(({ lower }) => lower?.hasName);
    const isClear = (gap, at) =>
        aboveBySpace(gap) === counts[at + 1] || bounds[at + 1].least === bounds[at + 1].most;
    const areCutsClear = mostOf(gaps.slice(1, -1), isClear);
    const isUnsure = (isAmbiguous(gaps) || leavesFirstName) && !claimsBothEdges && !areCutsClear;
    return blocks.map((block, at) => ({
        ...block,
        joining: {
            isClear: areCutsClear,
            isUnsure: isUnsure || rivals.some((rival) => isUnlike(block, rival.blocks[at])),
            mayLackStart: mayStartName(gaps[at], counts[at], block),
        },
        following: gaps[at + 1].between,
    }));
}
