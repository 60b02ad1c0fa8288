import { randomInt } from 'node:crypto';

export const CHANGE_CHANNEL = 'tallybay_changes';

const RECORDS_PER_PAGE = 1000;
const ENTRIES_PER_PAGE = 300;

/*
 * A position in the log is `{ seq, mark }`. The mark is random, so a position from before a restore
 * is told from the one that has since taken its number.
 */

export async function latestPosition(books) {
    const [row] = await books.sql(
        'SELECT seq::float8, mark FROM change_counters WHERE business_id = $businessId',
    );
    return row ?? { seq: 0, mark: 0 };
}

/** Numbers a transaction's changes. It is the last statement, so the counter is held only briefly. */
export async function publishChanges(books) {
    const entries = books.changes.entries();
    if (!entries.length) return;
    [books.changes.position] = await books.sql(
        `WITH counter AS (
            INSERT INTO change_counters AS old VALUES ($businessId::uuid, $count::int, $mark::int)
            ON CONFLICT (business_id) DO UPDATE SET seq = old.seq + excluded.seq, mark = excluded.mark
            RETURNING seq, mark
        ), logged AS (
            INSERT INTO changes (business_id, seq, mark, weight, touched)
            SELECT $businessId, seq - $count + place, mark, (entry->>'weight')::int, entry->'touched'
            FROM counter, jsonb_array_elements($entries::jsonb) WITH ORDINALITY AS listed (entry, place)
        )
        SELECT seq::float8, mark FROM counter, pg_notify('${CHANGE_CHANNEL}', $businessId::uuid::text)`,
        { count: entries.length, mark: randomInt(2 ** 31), entries: JSON.stringify(entries) },
    );
}

export async function holdsPositions(books, positions) {
    const wanted = positions.filter(({ seq }) => seq > 0);
    const rows = await books.sql(
        'SELECT seq::float8, mark FROM changes WHERE business_id = $businessId AND seq = ANY($seqs::bigint[])',
        { seqs: wanted.map(({ seq }) => seq) },
    );
    return wanted.every(({ seq, mark }) => rows.some((row) => row.seq === seq && row.mark === mark));
}

/** One page of the entries that follow a position. */
export const entriesAfter = (books, { seq }) =>
    books.sql(
        `SELECT seq::float8, mark, touched FROM (
            SELECT *, sum(weight) OVER (ORDER BY seq) - weight AS weight_before FROM changes
            WHERE business_id = $businessId AND seq > $seq ORDER BY seq LIMIT ${ENTRIES_PER_PAGE}
        ) AS page WHERE weight_before < ${RECORDS_PER_PAGE} ORDER BY page.seq`,
        { seq },
    );
