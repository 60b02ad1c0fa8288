import { tallyLines } from '@tallybay/rules';
import { catalogueRecords } from '../catalogue/records.js';
import { conflict, notFound } from '../http/errors.js';
import { presentReport } from '../reports/present.js';
import { presentLine, presentReceipt } from './present.js';

/** What the counting rules need of a row of `receipt_lines`. */
export const COUNTED_COLUMNS = `unit, pack_size AS "packSize", is_extra AS "isExtra",
    expected_qty::float8 AS "expectedQty", received_qty::float8 AS "receivedQty"`;

export async function getReceipt(books, id, { evenDiscarded = false, lock } = {}) {
    const receipt = await books.table('Receipt').findOne({ id }, { lock });
    if (!receipt || (receipt.removed && !evenDiscarded)) throw notFound('receipt');
    return receipt;
}

/**
 * Whatever changes a receipt's lines holds this lock and updates the receipt. Its tally is then always
 * right, and an upload of scans knows from its revision to count again.
 */
export const lockReceipt = (books, id, options) =>
    getReceipt(books, id, { ...options, lock: 'NO KEY UPDATE' });

export async function updateReceipt(books, receipt, values, touched) {
    books.changes.receipt(receipt.id, touched);
    const [updated] = await books.table('Receipt').update(values, { id: receipt.id });
    return updated ?? receipt;
}

/** What follows for a receipt when work reaches it: a discarded one returns, and a closed one is marked. */
export const afterWork = (receipt) => ({
    removed: false,
    lateChanges: receipt.lateChanges + Number(receipt.status === 'closed'),
});

export async function noteChangedLines(books, receipt, lineIds, values) {
    const tally = tallyLines(
        await books.sql(
            `SELECT ${COUNTED_COLUMNS} FROM receipt_lines
            WHERE business_id = $businessId AND receipt_id = $id AND NOT removed AND left_out IS NULL`,
            { id: receipt.id },
        ),
    );
    return updateReceipt(books, receipt, { ...values, ...afterWork(receipt), tally }, { lines: lineIds });
}

/** A closed receipt is read-only, except for work that a phone did before it could know of the closing. */
export function refuseIfClosed(receipt, sawOpen) {
    if (receipt.status === 'closed' && !sawOpen) {
        throw conflict('receipt_closed', 'This receipt is closed. A manager can reopen it.');
    }
}

export function refuseIfDraft(receipt) {
    if (receipt.status === 'draft') throw conflict('receipt_is_draft', 'Start receiving first.');
}

export async function wholeReceipt(books, receipt) {
    const where = { receiptId: receipt.id };
    const lines = await books
        .table('ReceiptLine')
        .findAll({ ...where, removed: false }, { order: ['position'] });
    const reports = await books.table('ReportSend').findAll(where, { order: ['requestedAt'] });
    return {
        ...presentReceipt(receipt),
        lines: lines.filter((line) => !line.leftOut).map(presentLine),
        leftOut: lines.filter((line) => line.leftOut).map(presentLine),
        reports: reports.map(presentReport),
        products: await catalogueRecords(
            books,
            'products',
            lines.flatMap((line) => line.productId ?? []),
        ),
    };
}

export const showReceipt = async ({ books, params }) =>
    wholeReceipt(books, await getReceipt(books, params.id));
