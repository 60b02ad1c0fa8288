import { formatQuantity, LINE_STATES, periodFileName, receiptFileName } from '@tallybay/rules';
import { ApiError } from '../http/errors.js';
import { Reply } from '../http/replies.js';
import { CLOSED_IN_PERIOD, resolvePeriod } from '../overview/period.js';
import { getReceipt, refuseIfDraft } from '../receipts/receiptRecords.js';
import { linesIn } from '../receipts/search.js';
import { inSlices } from './inSlices.js';

const MOST_ROWS = 200_000;
const SPREADSHEET = new URL('./spreadsheet.js', import.meta.url);

const linesOf = (receipts) => `
    SELECT to_char(closed_at AT TIME ZONE $timeZone, 'YYYY-MM-DD HH24:MI') AS closed,
        supplier_name AS "supplierName", invoice_number AS "invoiceNumber",
        coalesce(supplier_vat, (SELECT vat_number FROM suppliers WHERE business_id = $businessId AND id = supplier_id)) AS "supplierVat",
        invoice_date::text AS "invoiceDate", code, description, unit, note, is_extra AS "isExtra",
        expected_qty::float8 AS "expectedQty", received_qty::float8 AS "receivedQty",
        coalesce(barcode, (SELECT barcodes[1] FROM products WHERE business_id = $businessId AND id = product_id)) AS barcode
    FROM (SELECT * FROM ${receipts}) AS receipt
    JOIN receipt_lines line ON line.business_id = $businessId AND receipt_id = receipt.id
    WHERE NOT line.removed AND left_out IS NULL AND (received_qty > 0 OR NOT is_extra)
    ORDER BY closed_at, receipt.id, position`;

async function exportLines(call, { where, bind, fileName }) {
    const { books, threads } = call;
    const { decimalMark } = call.query;
    const receipts = `receipts WHERE business_id = $businessId AND NOT removed AND ${where}`;
    const [{ count }] = await books.sql(
        `SELECT sum(${linesIn(...LINE_STATES)})::float8 AS count FROM ${receipts}`,
        bind,
    );
    if (count > MOST_ROWS) {
        const message = `An export holds at most ${formatQuantity(MOST_ROWS)} lines. Choose a shorter period.`;
        throw new ApiError(413, 'too_large', message);
    }

    const query = `SELECT to_json(line)::text AS json FROM (${linesOf(receipts)}) AS line`;
    const slices = [];
    for await (const lines of inSlices(call, query, bind)) {
        const text = await threads.run(SPREADSHEET, { lines, decimalMark, isFirst: !slices.length });
        slices.push(Buffer.from(text));
    }
    return new Reply({ type: 'text/csv; charset=utf-8', body: Buffer.concat(slices), fileName });
}

export async function exportReceipt(call) {
    const receipt = await getReceipt(call.books, call.params.id);
    refuseIfDraft(receipt);
    const { timeZone } = await call.books.business();
    return exportLines(call, {
        where: 'id = $id',
        bind: { id: receipt.id, timeZone },
        fileName: receiptFileName(receipt, 'csv'),
    });
}

export async function exportPeriod(call) {
    const period = await resolvePeriod(call, call.query.period);
    return exportLines(call, {
        where: CLOSED_IN_PERIOD,
        bind: period,
        fileName: periodFileName(period),
    });
}
