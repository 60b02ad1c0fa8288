import { Op } from 'sequelize';
import { countEvents } from './countEvents.js';
import { currentLines } from './lineRecords.js';
import { presentEvent } from './present.js';
import { afterWork, getReceipt, lockReceipt, noteChangedLines, refuseIfDraft } from './receiptRecords.js';

const EVENTS_PER_PAGE = 2000;

/** The stored events that these repeat, undo, or compete with to undo. */
const relatedEvents = (books, events) =>
    books.sql(
        `SELECT id, undoes, kind, receipt_id AS "receiptId", line_id AS "lineId", user_id AS "userId",
            qty_added::float8 AS "qtyAdded"
        FROM (
            SELECT found.* FROM unnest($ids::uuid[] || $targets::uuid[]) AS wanted (id),
                LATERAL (SELECT * FROM scan_events WHERE business_id = $businessId AND id = wanted.id LIMIT 1) AS found
            UNION ALL SELECT * FROM scan_events
            WHERE business_id = $businessId AND undoes = ANY($targets::uuid[]) AND undoes IS NOT NULL
        ) AS related`,
        { ids: `{${events.map(({ id }) => id)}}`, targets: events.flatMap((event) => event.undoes ?? []) },
    );

const storeCounted = (books, receipt, { events, lines, tally }) =>
    books.sql(
        `WITH stored AS (
            INSERT INTO scan_events (business_id, receipt_id, id, ordinal, line_id, scanned_code, qty_added, kind,
                scan_id, undoes, typed_qty, seen, is_balancing, device_id, user_id, at)
            SELECT $businessId::uuid, $receiptId::uuid, id, ordinal, "lineId", coalesce("scannedCode", ''), "qtyAdded", kind,
                "scanId", undoes, "typedQty", seen, coalesce("isBalancing", false), "deviceId", "userId", to_timestamp(at / 1000)
            FROM json_to_recordset($events::json) AS given (id uuid, ordinal int, "lineId" uuid, "scannedCode" text,
                "qtyAdded" numeric, kind text, "scanId" uuid, undoes uuid, "typedQty" numeric, seen uuid[],
                "isBalancing" boolean, "deviceId" text, "userId" uuid, at float8)
        ), counted AS (
            UPDATE receipt_lines SET received_qty = ($counts::numeric[])[array_position($lineIds::uuid[], id)]
            WHERE business_id = $businessId AND receipt_id = $receiptId AND id = ANY($lineIds::uuid[])
        )
        UPDATE receipts SET tally = $tally::jsonb, event_count = $eventCount, late_changes = $lateChanges, removed = $removed
        WHERE business_id = $businessId AND id = $receiptId`,
        {
            ...afterWork(receipt),
            receiptId: receipt.id,
            events: JSON.stringify(events),
            lineIds: lines.map(({ id }) => id),
            counts: lines.map(({ receivedQty }) => receivedQty),
            tally: JSON.stringify(tally),
            eventCount: events.at(-1).ordinal,
        },
    );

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
    const receipt = await lockReceipt(books, params.id, {
        evenDiscarded: true,
        attributes: ['id', 'status', 'tally', 'eventCount', 'lateChanges'],
        raw: true,
    });
    refuseIfDraft(receipt);

    const lineIds = [...new Set(body.events.flatMap((event) => event.lineId ?? []))];
    const counted = countEvents(receipt, body.events, {
        lines: await currentLines(books, receipt.id, lineIds),
        related: await relatedEvents(books, body.events),
        userId: user.id,
        fromPhoneClock,
    });
    const stored = counted.events.length;
    if (stored) {
        await storeCounted(books, receipt, counted);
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
