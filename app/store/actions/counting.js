import {
    addEvent,
    addQuantities,
    fitsUnit,
    hasBarcode,
    LIMITS,
    formatQuantity,
    matchScan,
    perCaseOf,
    scanField,
    shareAmongTwins,
    subtractQuantities,
} from '@tallybay/rules';
import { Refusal } from '../faults.js';
import { scanIdOf } from '../Ledger.js';

/** Changes that record events, as few as the size of an upload allows. */
export function scanChanges({ newId, deviceId }, receiptId, events) {
    const at = new Date().toISOString();
    const stamped = events.map((event) => ({ id: newId(), scannedCode: '', deviceId, at, ...event }));
    const changes = [];
    for (let from = 0; from < stamped.length; from += LIMITS.eventsPerUpload) {
        changes.push({
            type: 'scan',
            receiptId,
            body: { events: stamped.slice(from, from + LIMITS.eventsPerUpload) },
        });
    }
    return changes;
}

export function checkCount(count, unit) {
    if (!(count >= 0)) throw new Refusal('A count cannot go below 0');
    if (count > LIMITS.quantity) throw new Refusal(`The most is ${formatQuantity(LIMITS.quantity)}`);
    if (!fitsUnit(count, unit)) throw new Refusal('Only kilos and litres take decimals');
}

/** Stores a matched scan, after any changes that it depends on. Gives the match with its `scanId`. */
export async function recordMatch(context, { receipt, line }, match, ...earlier) {
    if (!match.adds.length) throw new Refusal('That would count nothing');
    // A larger count could not be typed back down, since no one event takes away that much.
    if (match.adds.some(({ lineId, qty }) => line(lineId).receivedQty + qty > LIMITS.quantity)) {
        throw new Refusal(`That would take the count over ${formatQuantity(LIMITS.quantity)}`);
    }
    const scanId = context.newId();
    const scannedCode = scanField.parse((match.code ?? '').slice(0, LIMITS.scanLength));
    const events = match.adds.map(({ lineId, qty }) => ({
        ...(match.adds.length > 1 ? { scanId } : { id: scanId }),
        lineId,
        scannedCode,
        qtyAdded: qty,
        perCase: perCaseOf(line(lineId)),
        kind: match.outcome,
    }));
    await context.commit(...earlier, ...scanChanges(context, receipt.id, events));
    return { ...match, scanId };
}

export const reversalOf = ({ id, lineId, qtyAdded, perCase, scannedCode }) => ({
    lineId,
    perCase,
    scannedCode,
    qtyAdded: subtractQuantities(0, qtyAdded),
    kind: 'undo',
    undoes: id,
});

export const addsOf = (events) => events.map(({ lineId, qtyAdded }) => ({ lineId, qty: qtyAdded }));

export const isUndoable = (event, userId) =>
    event.userId === userId && event.kind !== 'undo' && !event.isUndone;

const byHand = (line, qtyAdded) => ({ lineId: line.id, kind: 'manual', qtyAdded, perCase: perCaseOf(line) });

/** A total is stored as the difference, so other phones' scans still add. Two at once ask for a recount. */
export const typedTotal = (line, { ledger }, typedQty) => ({
    ...byHand(line, subtractQuantities(typedQty, line.receivedQty)),
    typedQty,
    seen: ledger.latestTypedIds(line.id),
});

async function countByHand(context, receiptId, lineId, eventFor) {
    const delivery = await context.openDelivery(receiptId);
    const line = context.lineOf(delivery, lineId);
    const event = { id: context.newId(), ...eventFor(line, delivery) };
    checkCount(addQuantities(line.receivedQty, event.qtyAdded), line.unit);
    await context.commit(...scanChanges(context, receiptId, [event]));
    return { scanId: event.id, adds: [{ lineId: line.id, qty: event.qtyAdded }] };
}

function reversalsOfScan({ userId, lineOf }, delivery, scanId) {
    const { ledger } = delivery;
    const events = ledger.eventsOf(scanId).map((event) => ({ ...event, isUndone: ledger.isUndone(event) }));
    if (!events.length || !events.every((event) => isUndoable(event, userId))) {
        throw new Refusal('There is no scan of yours to undo');
    }
    const reversals = events.map(reversalOf);
    for (const reversal of reversals) {
        const line = lineOf(delivery, reversal.lineId);
        if (addEvent(line.receivedQty, reversal, line) < 0) {
            throw new Refusal('The count was lowered since, so that scan cannot be undone');
        }
        if (!fitsUnit(reversal.qtyAdded, line.unit)) {
            throw new Refusal('That was counted in another unit. Type the right count instead');
        }
    }
    return reversals;
}

async function undoScan(context, receiptId, scanId) {
    const reversals = reversalsOfScan(context, await context.openDelivery(receiptId), scanId);
    await context.commit(...scanChanges(context, receiptId, reversals));
    return { adds: addsOf(reversals) };
}

/** The line of cases that a single piece's barcode matched. One piece must not count as a whole case. */
function caseLineOf({ adds: [add], code }, delivery) {
    const line = add && delivery.line(add.lineId);
    return line?.unit === 'case' && !line.isExtra && hasBarcode(line, code) ? line : null;
}

export const countingActions = {
    /** Gives what `matchScan` gives, with a `scanId` if the scan counted, or a `caseLine` whose size it needs. */
    async scan(context, receiptId, text) {
        const delivery = await context.openDelivery(receiptId);
        const match = matchScan(text, context.scanTables(delivery));
        const caseLine = caseLineOf(match, delivery);
        if (caseLine) return { ...match, adds: [], caseLine };
        return match.adds.length ? recordMatch(context, delivery, match) : match;
    },

    /** Replaces the 1 that a scan added for want of a weight or count with the real `quantity`. */
    async amendScan(context, receiptId, { scanId, outcome, code }, quantity) {
        const delivery = await context.openDelivery(receiptId);
        const reversals = reversalsOfScan(context, delivery, scanId);
        const { id, unit } = context.lineOf(delivery, reversals[0].lineId);
        checkCount(quantity, unit);
        const takenBack = (line) => reversals.find(({ lineId }) => lineId === line.id)?.qtyAdded ?? 0;
        const adds = shareAmongTwins(
            delivery.outline.find((line) => line.id === id),
            quantity,
            {
                lineIndex: delivery.lineIndex,
                receivedOf: (line) => addQuantities(delivery.ledger.count(line), takenBack(line)),
            },
        );
        return recordMatch(
            context,
            delivery,
            { outcome, code, adds },
            ...scanChanges(context, receiptId, reversals),
        );
    },

    /** The + and − buttons. */
    adjustCount: (context, receiptId, lineId, qtyAdded) =>
        countByHand(context, receiptId, lineId, (line) => byHand(line, qtyAdded)),

    /** A typed quantity, or "All arrived". */
    setCount: (context, receiptId, lineId, typedQty) =>
        countByHand(context, receiptId, lineId, (line, delivery) => typedTotal(line, delivery, typedQty)),

    undoScan,

    /** Undoes the user's own last scan on a line, with its parts on other lines. */
    async undoLast(context, receiptId, lineId) {
        const delivery = await context.openDelivery(receiptId);
        const history = delivery.ledger.history(context.lineOf(delivery, lineId).id);
        const last = history.find((event) => isUndoable(event, context.userId));
        return undoScan(context, receiptId, last && scanIdOf(last));
    },
};
