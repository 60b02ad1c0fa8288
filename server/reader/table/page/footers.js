import { splitRuns, takeWhile, tally } from '../lists.js';
import { textOf } from './tokens.js';

const HIGHEST_FOOTER = 0.88;

const withoutPageNumber = ({ tokens }) => textOf(tokens).replace(/(?<!\d)\d\d?(?!\d)/g, '');

/** Marks the rows that stand word for word at the foot of several pages, such as the bank details. */
export function markFooters(rows, pages) {
    const keyOf = (row) => `${Math.round(row.top)} ${withoutPageNumber(row)}`;
    const uses = tally(rows.map(keyOf));
    for (const page of splitRuns(rows, (row, above) => row.page !== above.page)) {
        const repeated = takeWhile(page.toReversed(), (row) => uses.get(keyOf(row)) > 1 && !row.multiplies);
        // A second copy of a page repeats its items too.
        if (repeated.length > page.length / 2) continue;
        for (const row of repeated.filter(({ top, page: at }) => top > HIGHEST_FOOTER * pages[at].height)) {
            Object.assign(row, { isFooter: true, endsItems: true });
        }
    }
}
