import { randomUUID } from 'node:crypto';
import { countEvent, fitsUnit, retally } from '@tallybay/rules';
import { ApiError, invalid, notFound } from '../http/errors.js';

function checkUndo(undo, target) {
    if (!target) throw notFound('scan');
    if (target.userId !== undo.userId)
        throw new ApiError(403, 'not_your_scan', 'You can undo only your own scans.');
    if (target.kind === 'undo' || target.lineId !== undo.lineId || target.qtyAdded + undo.qtyAdded !== 0) {
        throw invalid('An undo must reverse exactly one scan');
    }
}

/**
 * Works out what a batch does to a receipt: the `events` to store, numbered and with any balancing
 * events among them, the `lines` whose count changed, and the new `tally`.
 */
export function countEvents(receipt, batch, { lines, related, userId, fromPhoneClock }) {
    const known = new Map(related.map((event) => [event.id, event]));
    const undone = new Set(related.map((event) => event.undoes));
    const counts = new Map();
    const events = [];
    function store(event) {
        event.ordinal = receipt.eventCount + events.push(event);
        known.set(event.id, event);
    }

    for (const sent of batch) {
        if (known.has(sent.id) || (sent.undoes && undone.has(sent.undoes))) continue;
        const line = lines.get(sent.lineId);
        if (sent.lineId && !line) throw notFound('line');
        const event = { ...sent, lineId: line?.id ?? null, userId, at: fromPhoneClock(sent.at).getTime() };
        if (event.undoes) {
            checkUndo(event, known.get(event.undoes));
            undone.add(event.undoes);
        }
        store(event);
        if (!line) continue;

        if (!fitsUnit(event.qtyAdded, line.unit)) throw invalid('Only kg and l take decimals');
        const { count, balance } = countEvent(counts.get(line) ?? line.receivedQty, event);
        counts.set(line, count);
        if (balance)
            store({
                id: randomUUID(),
                lineId: line.id,
                kind: 'manual',
                qtyAdded: balance,
                isBalancing: true,
                at: event.at,
            });
    }

    const changed = [...counts]
        .filter(([line, count]) => count !== line.receivedQty)
        .map(([before, receivedQty]) => [before, { ...before, receivedQty }]);
    return {
        events,
        lines: changed.map(([, after]) => after),
        tally: changed
            .filter(([before]) => !before.removed)
            .reduce((tally, pair) => retally(tally, ...pair), receipt.tally),
    };
}
