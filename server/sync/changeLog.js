import { randomInt } from 'node:crypto';

/** Where the database announces that a business has changes. */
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

/** SQL that adds entries to the log, given `logValuesOf` them. The database numbers and announces them at the commit. */
export const PUBLISH = `
    INSERT INTO changes (business_id, mark, weight, touched) SELECT $businessId::uuid, $mark::int, weight, touched
    FROM jsonb_to_recordset($entries::jsonb) AS entry (weight int, touched jsonb)`;

export const logValuesOf = (entries) => ({ mark: randomInt(2 ** 31), entries: JSON.stringify(entries) });

export async function publishChanges(books) {
    const entries = books.changes.entries();
    if (entries.length) await books.sql(PUBLISH, logValuesOf(entries));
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
