import {
    describeBarcode,
    formatQuantity,
    LINE_STATES,
    lineState,
    periodFileName,
    receiptFileName,
    subtractQuantities,
} from '@tallybay/rules';
import { ApiError } from '../http/errors.js';
import { Reply } from '../http/replies.js';
import { CLOSED_IN_PERIOD, resolvePeriod } from '../overview/period.js';
import { getReceipt, refuseIfDraft } from '../receipts/receiptRecords.js';
import { linesIn } from '../receipts/search.js';
import { asCode, asDate, spreadsheetRows } from './spreadsheet.js';

const MOST_ROWS = 200_000;
// Few enough that other requests are served between one slice and the next.
const ROWS_PER_SLICE = 100;

const COLUMNS = {
    Closed: (line) => asDate(line.closed),
    Supplier: (line) => line.supplierName,
    'Supplier VAT number': (line) => asCode(line.supplierVat),
    'Invoice number': (line) => asCode(line.invoiceNumber),
    'Invoice date': (line) => asDate(line.invoiceDate),
    Code: (line) => asCode(line.code),
    Barcode: (line) => asCode(describeBarcode(line.barcode)),
    Description: (line) => line.description,
    Unit: (line) => line.unit,
    Expected: (line) => line.expectedQty,
    Received: (line) => line.receivedQty,
    Difference: (line) => subtractQuantities(line.receivedQty, line.expectedQty),
    State: lineState,
    Note: (line) => line.note,
};

const linesOf = (receipts) => `
    SELECT to_char(closed_at AT TIME ZONE $timeZone, 'YYYY-MM-DD HH24:MI') AS closed,
        supplier_name AS "supplierName", supplier_vat AS "supplierVat", invoice_number AS "invoiceNumber",
        invoice_date::text AS "invoiceDate", code, description, unit, note, is_extra AS "isExtra",
        expected_qty::float8 AS "expectedQty", received_qty::float8 AS "receivedQty",
        coalesce(barcode, (SELECT barcodes[1] FROM products WHERE business_id = $businessId AND id = product_id)) AS barcode
    FROM (SELECT * FROM ${receipts}) AS receipt
    JOIN receipt_lines line ON line.business_id = $businessId AND receipt_id = receipt.id
    WHERE NOT line.removed AND left_out IS NULL AND (received_qty > 0 OR NOT is_extra)
    ORDER BY closed_at, receipt.id, position`;

async function exportLines({ books, sql, query: { decimalMark } }, { where, bind, fileName }) {
    const receipts = `receipts WHERE business_id = $businessId AND NOT removed AND ${where}`;
    const [{ count }] = await books.sql(
        `SELECT sum(${linesIn(...LINE_STATES)})::float8 AS count FROM ${receipts}`,
        bind,
    );
    if (count > MOST_ROWS) {
        const message = `An export holds at most ${formatQuantity(MOST_ROWS)} lines. Choose a shorter period.`;
        throw new ApiError(413, 'too_large', message);
    }

    const slices = [Buffer.from(spreadsheetRows([Object.keys(COLUMNS)], { decimalMark, isFirst: true }))];
    await books.sql(`DECLARE exported NO SCROLL CURSOR FOR ${linesOf(receipts)}`, bind);
    for (let lines; (lines = await sql(`FETCH ${ROWS_PER_SLICE} FROM exported`)).length;) {
        const rows = lines.map((line) => Object.values(COLUMNS).map((cellOf) => cellOf(line)));
        slices.push(Buffer.from(spreadsheetRows(rows, { decimalMark })));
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
