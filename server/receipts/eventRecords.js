import { forEachId } from '../database/forEachId.js';
import { notFound } from '../http/errors.js';
import { afterWork } from './receiptRecords.js';

/** Locks a receipt, even a discarded one, and gives just what counting needs of it. */
export async function lockTally(books, id) {
    const [receipt] = await books.sql(
        `SELECT id, status, tally, event_count AS "eventCount", late_changes AS "lateChanges" FROM receipts
        WHERE business_id = $businessId AND id = $id FOR NO KEY UPDATE`,
        { id },
    );
    if (!receipt) throw notFound('receipt');
    return receipt;
}

const eventsBy = (column, list) =>
    forEachId(
        list,
        `SELECT id, undoes, kind, line_id AS "lineId", user_id AS "userId", qty_added::float8 AS "qtyAdded"
        FROM scan_events WHERE business_id = $businessId AND ${column} = wanted.id`,
    );

/** The stored events that these repeat, undo, or compete with to undo. */
export function relatedEvents(books, events) {
    const targets = events.filter((event) => event.undoes).map((event) => event.undoes);
    const queries = [eventsBy('id', '$ids'), ...(targets.length ? [eventsBy('undoes', '$targets')] : [])];
    return books.sql(queries.join(' UNION ALL '), {
        ids: `{${events.map(({ id }) => id).concat(targets)}}`,
        targets,
    });
}

// Ids, numbers and kinds hold no comma, so each goes as one plain list, which is the cheapest to write and read.
const PLAIN_COLUMNS = [
    'id',
    'lineId',
    'qtyAdded',
    'kind',
    'scanId',
    'undoes',
    'typedQty',
    'isBalancing',
    'at',
];
const listOf = (name) => `string_to_array($${name}, ',', '')`;

const COUNTED_ROWS = forEachId(
    '$countedIds',
    'SELECT ctid FROM receipt_lines WHERE business_id = $businessId AND receipt_id = $receiptId AND id = wanted.id',
);

const STORE_COUNTED = `
    WITH stored AS (
        INSERT INTO scan_events (business_id, receipt_id, ordinal, id, line_id, qty_added, kind, scan_id, undoes,
            typed_qty, is_balancing, user_id, at, scanned_code, device_id, seen)
        SELECT $businessId::uuid, $receiptId::uuid, $countBefore::int + place, id::uuid, line_id::uuid,
            qty::numeric, kind, scan_id::uuid, undoes::uuid, typed_qty::numeric, balancing IS NOT NULL,
            CASE WHEN balancing IS NULL THEN $userId::uuid END, to_timestamp(at::float8 / 1000),
            coalesce(code, ''), device_id, seen::uuid[]
        FROM ROWS FROM (
            unnest(${PLAIN_COLUMNS.map(listOf).join(', ')}),
            json_array_elements_text($codes::json),
            json_array_elements_text($deviceIds::json),
            json_array_elements_text($seen::json)
        ) WITH ORDINALITY
            AS given (id, line_id, qty, kind, scan_id, undoes, typed_qty, balancing, at, code, device_id, seen, place)
    ), counted AS (
        UPDATE receipt_lines SET received_qty = ($counts::numeric[])[array_position($countedIds::uuid[], id)],
            removed = false, left_out = NULL
        WHERE ctid = ANY(ARRAY(${COUNTED_ROWS}))
    )
    UPDATE receipts SET tally = $tally::jsonb, event_count = $countAfter, late_changes = $lateChanges, removed = $removed
    WHERE business_id = $businessId AND id = $receiptId`;

/** Stores what `countEvents` worked out, in one statement: the events, the lines' counts and the tally. */
export function storeCounted(books, receipt, userId, { events, lines, tally }) {
    const column = (name) => events.map((event) => event[name]);
    return books.sql(STORE_COUNTED, {
        ...Object.fromEntries(PLAIN_COLUMNS.map((name) => [name, column(name).join()])),
        codes: JSON.stringify(column('scannedCode')),
        deviceIds: JSON.stringify(column('deviceId')),
        seen: JSON.stringify(events.map(({ seen }) => seen && `{${seen}}`)),
        userId,
        receiptId: receipt.id,
        countedIds: lines.map(({ id }) => id),
        counts: lines.map(({ receivedQty }) => receivedQty),
        tally: JSON.stringify(tally),
        countBefore: receipt.eventCount,
        countAfter: receipt.eventCount + events.length,
        ...afterWork(receipt),
    });
}
