import { countOf, sum, takeWhile } from '../lists.js';
import { distanceBetween } from '../page/geometry.js';
import { phrasesOf, textOf } from '../page/tokens.js';

// Distances between rows, in text heights.
export const WIDEST_PITCH_IN_A_CELL = 1.8;
const WIDEST_PITCH = 2.3;
const WIDEST_PITCH_TO_A_NAME = 3;
const CLEARLY_WIDER = 0.15;

export const pitch = (a, b) => distanceBetween(a.row, b.row) / Math.max(a.row.height, b.row.height);

/** Those of `entries` that follow on from `start` with no break between them. */
export const chainFrom = (start, entries) =>
    takeWhile(
        entries,
        (entry, at) =>
            entry.row.page === start.row.page &&
            (!entry.row.endsItems || entry.isItemSum) &&
            !entry.isFoot &&
            pitch(entry, entries[at - 1] ?? start) <=
                (at || start.hasName ? WIDEST_PITCH : WIDEST_PITCH_TO_A_NAME),
    );

/** The rows between two items, with those that the upper could claim (`down`) and the lower (`up`). */
export function findGaps(entries) {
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
export const isAmbiguous = (gaps) =>
    gaps.length > 2 &&
    edgeRows(gaps).every((entry) => entry?.hasName) &&
    !gaps.some(({ lower }) => lower?.hasName);

/** The one of those two rows that is clearly less like the names between the items. */
export function oddEdgeRows(gaps) {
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
export function aboveBySpace({ upper, lower, between, up, isShared }) {
    if (!isShared) return up.length;
    const chain = [upper, ...between, lower];
    const pitches = chain
        .slice(1)
        .map((entry, at) => distanceBetween(entry.row, chain[at].row) / lower.row.height);
    const widest = pitches.indexOf(Math.max(...pitches));
    const margin = CLEARLY_WIDER * (lower.row.isOcr ? 2 : 1);
    return pitches.every((other, at) => at === widest || other < pitches[widest] - margin)
        ? between.length - widest
        : undefined;
}
