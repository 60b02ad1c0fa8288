import { randomUUID } from 'node:crypto';
import { countEvent, fitsUnit, scanEventsSchema } from '@tallybay/rules';
import { confirmedReceiptOf, receiptOf, revise } from './receipts.js';
import { found, invalid } from './refusals.js';

export const shownEvent = ({ receiptId, deviceId, revision, ...event }) => event;

function takeEvents(call) {
    const { shop, body, userId } = call;
    const receipt = confirmedReceiptOf(call);
    const lineOf = ({ lineId }) =>
        lineId && found(shop.partsOf('lines', receipt).find(({ id }) => id === lineId));
    // Checked first, since a refused batch stores nothing.
    if (body.events.some((event) => event.lineId && !fitsUnit(event.qtyAdded, lineOf(event).unit))) {
        throw invalid('Only kilos and litres take decimals');
    }

    const before = receipt.eventCount;
    const append = (event) =>
        shop.add('events', {
            lineId: null,
            scannedCode: '',
            ...event,
            receiptId: receipt.id,
            ordinal: (receipt.eventCount += 1),
        });
    for (const event of body.events) {
        if (shop.events.some(({ id, undoes }) => id === event.id || (undoes && undoes === event.undoes))) {
            continue;
        }
        append({ ...event, userId });
        const line = lineOf(event);
        if (!line) continue;
        const { count, balance: qtyAdded } = countEvent(line.receivedQty, event);
        shop.change(line, { receivedQty: count });
        if (qtyAdded) {
            append({
                id: randomUUID(),
                lineId: line.id,
                kind: 'manual',
                qtyAdded,
                userId: null,
                at: event.at,
                isBalancing: true,
            });
        }
    }

    const stored = receipt.eventCount - before;
    const late = receipt.status === 'closed' && {
        lateChanges: receipt.lateChanges + 1,
        changedAfterClosing: true,
    };
    if (stored) revise(shop, receipt, late);
    return { stored };
}

const listEvents = (call) => ({
    events: call.shop.partsOf('events', receiptOf(call)).slice(call.query.after).map(shownEvent),
    more: false,
});

export const scanRoutes = {
    'POST /receipts/:id/scan-events': { body: scanEventsSchema, handle: takeEvents },
    'GET /receipts/:id/scan-events': { handle: listEvents },
};
