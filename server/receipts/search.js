import { searchWords } from '@tallybay/rules';
import { presentReceipt } from './present.js';

const PAGE_SIZE = 100;

export const linesIn = (...states) => states.map((state) => `(tally->'${state}')::int`).join(' + ');

/** SQL over a row of `receipts` for each way in which a delivery can turn out. */
export const OUTCOME_SQL = {
    short: `${linesIn('missing', 'partial')} > 0`,
    discrepancies: `${linesIn('missing', 'partial', 'over', 'extra')} > 0`,
    complete: `${linesIn('missing', 'partial')} = 0`,
};

/** SQL over a row of `receipt_lines`. */
export const SHORT_LINE_SQL = 'received_qty < expected_qty AND NOT removed AND left_out IS NULL';

/** SQL over a row of `receipts` for each reason why a manager should look at it. */
export const ATTENTION_SQL = {
    unreported: `status = 'closed' AND ${OUTCOME_SQL.discrepancies} AND NOT EXISTS (SELECT FROM report_sends
        WHERE business_id = $businessId AND receipt_id = receipts.id AND status <> 'failed')`,
    // A later send settles an earlier one that failed.
    failedSend: `id IN (SELECT receipt_id FROM report_sends send
        WHERE business_id = $businessId AND status <> 'queued' AND error IS NOT NULL AND NOT EXISTS (
            SELECT FROM report_sends WHERE business_id = $businessId AND receipt_id = send.receipt_id
            AND requested_at > send.requested_at))`,
    changedAfterClosing: 'late_changes > late_changes_seen',
};

const FILTERS = {
    status: (status) => (status === 'open' ? `status <> 'closed'` : `status = 'closed'`),
    outcome: (outcome) => OUTCOME_SQL[outcome],
    attention: (reason) => ATTENTION_SQL[reason],
    search: () => 'search_text LIKE ALL($patterns::text[])',
    supplierId: (id) => (id === 'none' ? 'supplier_id IS NULL' : 'supplier_id = $supplierId'),
    closedFrom: () => 'closed_at >= $closedFrom',
    closedBefore: () => 'closed_at < $closedBefore',
    shortProductId: () => `id IN (SELECT receipt_id FROM receipt_lines WHERE business_id = $businessId
        AND product_id = $shortProductId AND ${SHORT_LINE_SQL})`,
    after: () => `(created_at, id) <
        ((SELECT created_at FROM receipts WHERE business_id = $businessId AND id = $after), $after::uuid)`,
};

/** One page of receipts without their lines, newest first. */
export async function searchReceipts(books, filters) {
    const conditions = Object.keys(FILTERS)
        .filter((name) => filters[name])
        .map((name) => `AND ${FILTERS[name](filters[name])}`);
    const patterns = searchWords(filters.search).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
    const found = await books.sql(
        `SELECT id FROM receipts WHERE business_id = $businessId AND NOT removed ${conditions.join(' ')}
        ORDER BY created_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`,
        { ...filters, patterns },
    );
    const ids = found.slice(0, PAGE_SIZE).map(({ id }) => id);
    const receipts = await books.table('Receipt').findAll({ id: ids }, { raw: true });
    const byId = new Map(receipts.map((receipt) => [receipt.id, receipt]));
    return { receipts: ids.map((id) => presentReceipt(byId.get(id))), more: found.length > PAGE_SIZE };
}
