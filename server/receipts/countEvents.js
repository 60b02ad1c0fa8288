import { randomUUID } from 'node:crypto';
import { countEvent, fitsUnit, perCaseOf, retally } from '@tallybay/rules';
import { ApiError, invalid, notFound } from '../http/errors.js';

function checkUndo(undo, target) {
    if (!target) throw notFound('scan');
    if (target.userId !== undo.userId) {
        throw new ApiError(403, 'not_your_scan', 'You can undo only your own scans.');
    }
    if (target.kind === 'undo' || target.lineId !== undo.lineId || target.qtyAdded + undo.qtyAdded !== 0) {
        throw invalid('An undo must reverse exactly one scan');
    }
}

/** Keeps a count the plain sum of its events. One that makes up for a change of unit has a `perCase`. */
export const balancing = ({ lineId, at }, qtyAdded, perCase) => ({
    id: randomUUID(),
    lineId,
    kind: 'manual',
    qtyAdded,
    perCase,
    isBalancing: true,
    at,
});

/**
 * Works out what a batch does to a receipt: the `events` to store, completed in place and with any
 * balancing events among them, the `lines` whose count changed, and the new `tally`.
 */
export function countEvents(receipt, batch, { lines, related }) {
    // A merged line and the one that it went to are one object, so that they share a count.
    const byId = new Map(lines.map((line) => [line.id, line]));
    const byName = new Map(lines.map(({ namedAs, id }) => [namedAs, byId.get(id)]));
    const known = new Map(related.map((event) => [event.id, event]));
    const undone = new Set(related.map((event) => event.undoes));
    const counts = new Map();
    const events = [];

    for (const event of batch) {
        if (known.has(event.id) || (event.undoes && undone.has(event.undoes))) continue;
        const line = byName.get(event.lineId);
        if (event.lineId && !line) throw notFound('line');
        event.lineId = line?.id ?? null;
        if (event.undoes) {
            checkUndo(event, known.get(event.undoes));
            undone.add(event.undoes);
        }
        events.push(event);
        known.set(event.id, event);
        if (!line) continue;

        if (!fitsUnit(event.typedQty ?? event.qtyAdded, line.unit)) {
            throw invalid('Only kilos and litres take decimals');
        }
        const { count, balance } = countEvent(counts.get(line) ?? line.receivedQty, event, line);
        counts.set(line, count);
        if (balance) {
            events.push(balancing(event, balance, event.perCase === perCaseOf(line) ? null : event.perCase));
        }
    }

    const changed = [...counts]
        .filter(([line, count]) => count !== line.receivedQty)
        // A line that someone else removed meanwhile returns, since goods are counted on it.
        .map(([line, receivedQty]) => [line.removed ? null : line, { ...line, receivedQty }]);
    return {
        events,
        lines: changed.map(([, after]) => after),
        tally: changed.reduce((tally, pair) => retally(tally, ...pair), receipt.tally),
    };
}
