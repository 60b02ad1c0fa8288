import { Op } from 'sequelize';
import { countEvents } from './countEvents.js';
import { lockTally, relatedEvents, storeCounted } from './eventRecords.js';
import { currentLines } from './lineRecords.js';
import { presentEvent } from './present.js';
import { getReceipt, refuseIfDraft } from './receiptRecords.js';

const EVENTS_PER_PAGE = 2000;

/** Stores each event once, however often it is sent. The cost follows the batch, not the receipt. */
export async function recordScanEvents({ books, params, body, user, fromPhoneClock }) {
    const lineIds = [...new Set(body.events.map((event) => event.lineId))].filter(Boolean);
    // Sent together, they still run in this order, so the lock comes first.
    const [receipt, lines, related] = await Promise.all([
        lockTally(books, params.id),
        currentLines(books, params.id, lineIds),
        relatedEvents(books, body.events),
    ]);
    refuseIfDraft(receipt);

    const counted = countEvents(receipt, body.events, { lines, related, userId: user.id, fromPhoneClock });
    const stored = counted.events.length;
    if (stored) {
        await storeCounted(books, receipt, user.id, counted);
        books.changes.receipt(receipt.id, {
            lines: counted.lines.map(({ id }) => id),
            events: [receipt.eventCount + 1, receipt.eventCount + stored],
        });
    }
    return { stored };
}

export async function listScanEvents({ books, params, query }) {
    const receipt = await getReceipt(books, params.id);
    const last = query.after + EVENTS_PER_PAGE;
    const where = { receiptId: receipt.id, ordinal: { [Op.between]: [query.after + 1, last] } };
    const events = await books.table('ScanEvent').findAll(where, { order: ['ordinal'] });
    return { events: events.map(presentEvent), more: last < receipt.eventCount };
}
