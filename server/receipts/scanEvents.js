import AsyncLock from 'async-lock';
import { Op } from 'sequelize';
import { checkRole } from '../http/access.js';
import { ApiError, notFound } from '../http/errors.js';
import { countEvents } from './countEvents.js';
import { readStanding, storeCounted } from './eventRecords.js';
import { presentEvent } from './present.js';
import { getReceipt, refuseIfDraft } from './receiptRecords.js';

const EVENTS_PER_PAGE = 2000;
const UNIQUE_VIOLATION = '23505';

// Uploads to one receipt would only make each other count again, so within a process they take turns.
const turns = new AsyncLock({ maxPending: Infinity });

/** Holds no lock while it counts. If anything else reached the receipt meanwhile, it counts again. */
async function countAndStore(books, batch, suspects = batch.events) {
    const { member, receipt, lines, related } = await readStanding(books, batch, suspects);
    checkRole(member, 'member');
    if (!receipt) throw notFound('receipt');
    refuseIfDraft(receipt);
    if (related.length && suspects.length < batch.events.length) return countAndStore(books, batch);

    const counted = countEvents(receipt, batch.events, { lines, related });
    const stored = counted.events.length;
    const isSettled = !stored || (await storeCounted(books, receipt, batch.userId, counted));
    return isSettled ? { stored } : countAndStore(books, batch);
}

/**
 * A phone resends from its oldest event, so only that one is looked up at first. A repeat further on is
 * caught by the table's key, and then, as before any refusal, every event is looked up.
 */
const storeOnce = (books, batch) =>
    countAndStore(books, batch, batch.events.slice(0, 1)).catch((error) => {
        if (error.code !== UNIQUE_VIOLATION && !(error instanceof ApiError)) throw error;
        return countAndStore(books, batch);
    });

/** Stores each event once, however often it is sent. The cost follows the batch, not the receipt. */
export function recordScanEvents({ books, params, body: { events }, user, fromPhoneClock }) {
    for (const event of events) {
        event.userId = user.id;
        event.at = fromPhoneClock(event.at).getTime();
    }
    const batch = { receiptId: params.id, userId: user.id, events };
    return turns.acquire(`${books.businessId} ${params.id}`, () => storeOnce(books, batch));
}

export async function listScanEvents({ books, params, query }) {
    const receipt = await getReceipt(books, params.id);
    const last = query.after + EVENTS_PER_PAGE;
    const where = { receiptId: receipt.id, ordinal: { [Op.between]: [query.after + 1, last] } };
    const events = await books.table('ScanEvent').findAll(where, { order: ['ordinal'] });
    return { events: events.map(presentEvent), more: last < receipt.eventCount };
}
