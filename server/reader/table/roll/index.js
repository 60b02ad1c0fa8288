import { findBlocks } from '../items/blocks.js';
import { readIdentities } from '../items/identity.js';
import { countMaking } from '../items/times.js';
import { mostOf } from '../lists.js';
import { signed } from '../page/numbers.js';
import { measureOf } from '../vocabulary/measures.js';
import { isUnreadCount, readCount } from './count.js';
import { readEntries } from './entries.js';

/**
 * Reads rows as a till roll, which has no columns to speak of: each item ends in an amount, its count is one
 * unless a "2 x 1.50" nearby says otherwise, and the first total ends the list.
 */
export function readRoll(rows) {
    const entries = readEntries(rows);
    if (!entries.length) return null;
    const blocks = findBlocks(entries).map(({ above, item, below, joining }) => ({
        item,
        joining: { ...joining, mayLackStart: false },
        own: [...above, item, ...below].filter((entry) => !entry.isNote),
        notes: below.filter((entry) => entry.isNote).map(({ row }) => row.tokens),
    }));
    const identities = readIdentities(
        blocks.map(({ own, notes }) => {
            const nameLines = own.map((entry) => entry.name);
            return { nameLines, runs: [...nameLines, ...notes] };
        }),
    );
    const isExplained = ({ times, at }) =>
        [entries[at - 1], entries[at + 1]].some((other) => countMaking(times, other?.amount?.number));
    const items = blocks.map(({ item, own, joining }, at) => {
        const neighbours = [entries[item.at - 1], entries[item.at + 1]].filter(Boolean);
        const { count, unit, evidence } = readCount(item, {
            neighbours,
            own,
            unexplained: own.filter((entry) => !isExplained(entry)),
        });

        return {
            ...identities[at],
            quantity: signed(count),
            count,
            unit,
            measure: unit && measureOf(unit),
            evidence,
            amount: signed(item.amount.number),
            joining,
            mayHaveCount:
                neighbours.some(isUnreadCount) ||
                own.some(
                    ({ name, labelled }) =>
                        labelled ||
                        name.some(({ text, number }) => !number?.unit && /\d[.,]\d\d(?!\p{L})/u.test(text)),
                ) ||
                (item.row.isOcr && own.length > 1),
            row: item.row,
            rows: own.map((entry) => entry.row),
        };
    });
    return { items, extras: [], isRoll: true, isCountHeaded: mostOf(blocks, ({ item }) => item.labelled) };
}
