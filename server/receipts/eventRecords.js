import { forEachId } from '../database/forEachId.js';
import { ChangeSet } from '../sync/ChangeSet.js';
import { logValuesOf, PUBLISH } from '../sync/changeLog.js';
import { CURRENT_LINES } from './lineRecords.js';
import { afterWork } from './receiptRecords.js';

const MEMBER = 'FROM members WHERE business_id = $businessId AND user_id = $userId';

const eventsBy = (column, list) =>
    forEachId(
        list,
        `SELECT id, undoes, kind, line_id AS "lineId", user_id AS "userId", qty_added AS "qtyAdded"
        FROM scan_events WHERE business_id = $businessId AND ${column} = wanted.id`,
    );

const asList = (select) => `(SELECT coalesce(json_agg(listed), '[]') FROM (${select}) AS listed)`;

const READ_STANDING = `SELECT
    (SELECT json_build_object('role', role) ${MEMBER}) AS member,
    (SELECT to_json(receipt) FROM (
        SELECT id, revision, status, tally, event_count AS "eventCount", late_changes AS "lateChanges"
        FROM receipts WHERE business_id = $businessId AND id = $receiptId
    ) AS receipt) AS receipt,
    ${asList(CURRENT_LINES)} AS lines,
    ${asList(`${eventsBy('id', '$ids')} UNION ALL ${eventsBy('undoes', '$targets')}`)} AS related`;

/**
 * All that counting a batch rests on, as of one moment: the `member`, the `receipt` even if discarded,
 * the `lines` that it names, and the `related` events that it undoes or competes with to undo, or that its
 * `suspects` repeat.
 */
export async function readStanding(books, { receiptId, userId, events }, suspects) {
    const targets = events.filter((event) => event.undoes).map((event) => event.undoes);
    const [standing] = await books.sql(READ_STANDING, {
        receiptId,
        userId,
        lineIds: [...new Set(events.map((event) => event.lineId))].filter(Boolean),
        ids: `{${suspects.map(({ id }) => id).concat(targets)}}`,
        targets,
    });
    return standing;
}

// Ids, numbers and kinds hold no comma, so each goes as one plain list, which is the cheapest to write and read.
const PLAIN_COLUMNS = [
    'id',
    'lineId',
    'qtyAdded',
    'perCase',
    'kind',
    'scanId',
    'undoes',
    'typedQty',
    'isBalancing',
    'at',
];
const valuesOf = (name) => `unnest(string_to_array($${name}, ',', ''))`;

const COUNTED_ROWS = forEachId(
    '$countedIds',
    'SELECT ctid FROM receipt_lines WHERE business_id = $businessId AND receipt_id = $receiptId AND id = wanted.id',
);

const IS_CLAIMED = 'EXISTS (SELECT FROM claimed)';

// It holds its member, so that an erasure waits for it.
const STORE_COUNTED = `
    WITH claimed AS (
        UPDATE receipts SET tally = $tally::jsonb, event_count = $countAfter, late_changes = $lateChanges, removed = $removed
        WHERE business_id = $businessId AND id = $receiptId AND revision = $revision
            AND EXISTS (SELECT ${MEMBER} FOR KEY SHARE)
        RETURNING id
    ), stored AS (
        INSERT INTO scan_events (business_id, receipt_id, ordinal, id, line_id, qty_added, per_case, kind, scan_id,
            undoes, typed_qty, is_balancing, user_id, at, scanned_code, device_id, seen)
        SELECT $businessId::uuid, $receiptId::uuid, ordinal, id::uuid, line_id::uuid,
            qty::numeric, per_case::int, kind, scan_id::uuid, undoes::uuid, typed_qty::numeric, balancing IS NOT NULL,
            CASE WHEN balancing IS NULL THEN $userId::uuid END, to_timestamp(at::float8 / 1000),
            coalesce(code, ''), device_id, seen::uuid[]
        FROM (
            SELECT ${PLAIN_COLUMNS.map(valuesOf).join(', ')},
                json_array_elements_text($codes::json), json_array_elements_text($deviceIds::json),
                json_array_elements_text($seen::json), generate_series($firstOrdinal::int, $countAfter)
        ) AS given (id, line_id, qty, per_case, kind, scan_id, undoes, typed_qty, balancing, at,
            code, device_id, seen, ordinal)
        WHERE ${IS_CLAIMED}
    ), counted AS (
        UPDATE receipt_lines SET received_qty = ($counts::numeric[])[array_position($countedIds::uuid[], id)],
            removed = false, left_out = NULL
        WHERE ${IS_CLAIMED} AND ctid = ANY(ARRAY(${COUNTED_ROWS}))
    ), published AS (${PUBLISH} WHERE ${IS_CLAIMED})
    SELECT id FROM claimed`;

/**
 * Stores and publishes what `countEvents` worked out, in one statement: the events, the lines' counts and
 * the tally. False, with nothing stored, if the receipt has changed or the member has gone since the reading.
 */
export async function storeCounted(books, receipt, userId, { events, lines, tally }) {
    const column = (name) => events.map((event) => event[name]);
    const countedIds = lines.map(({ id }) => id);
    const firstOrdinal = receipt.eventCount + 1;
    const countAfter = receipt.eventCount + events.length;
    const changes = new ChangeSet();
    changes.receipt(receipt.id, { lines: countedIds, events: [firstOrdinal, countAfter] });

    const claimed = await books.sql(STORE_COUNTED, {
        ...Object.fromEntries(PLAIN_COLUMNS.map((name) => [name, column(name).join()])),
        codes: JSON.stringify(column('scannedCode')),
        deviceIds: JSON.stringify(column('deviceId')),
        seen: JSON.stringify(events.map(({ seen }) => seen && `{${seen}}`)),
        userId,
        receiptId: receipt.id,
        revision: receipt.revision,
        countedIds,
        counts: lines.map(({ receivedQty }) => receivedQty),
        tally: JSON.stringify(tally),
        firstOrdinal,
        countAfter,
        ...afterWork(receipt),
        ...logValuesOf(changes.entries()),
    });
    return claimed.length > 0;
}
