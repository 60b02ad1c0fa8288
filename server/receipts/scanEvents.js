import { Op } from 'sequelize';
import { countEvents } from './countEvents.js';
import { lockTally, relatedEvents, storeCounted } from './eventRecords.js';
import { currentLines } from './lineRecords.js';
import { presentEvent } from './present.js';
import { getReceipt, noteChangedLines, refuseIfDraft } from './receiptRecords.js';

const EVENTS_PER_PAGE = 2000;

/** Goods were counted on lines that someone else had removed meanwhile, so those lines return. */
async function restoreLines(books, receipt, lines) {
    const ids = lines.filter((line) => line.removed && line.receivedQty > 0).map(({ id }) => id);
    if (!ids.length) return;
    await books
        .table('ReceiptLine')
        .update({ removed: false, leftOut: null }, { receiptId: receipt.id, id: ids });
    await noteChangedLines(books, receipt, ids);
}

/** Stores each event once, however often it is sent. The cost follows the batch, not the receipt. */
export async function recordScanEvents({ books, params, body, user, fromPhoneClock }) {
    const receipt = await lockTally(books, params.id);
    refuseIfDraft(receipt);

    const lineIds = [...new Set(body.events.map((event) => event.lineId))].filter(Boolean);
    const counted = countEvents(receipt, body.events, {
        lines: await currentLines(books, receipt.id, lineIds),
        related: await relatedEvents(books, body.events),
        userId: user.id,
        fromPhoneClock,
    });
    const stored = counted.events.length;
    if (stored) {
        await storeCounted(books, receipt, user.id, counted);
        await restoreLines(books, receipt, counted.lines);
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
