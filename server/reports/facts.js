import { pick } from '../http/replies.js';

const LINES = `
    SELECT code, barcode, description, unit, note, is_extra AS "isExtra", pack_size AS "packSize",
        billed_cases::float8 AS "billedCases", expected_qty::float8 AS "expectedQty",
        received_qty::float8 AS "receivedQty"
    FROM receipt_lines
    WHERE business_id = $businessId AND receipt_id = $receiptId AND NOT removed AND left_out IS NULL
    ORDER BY position`;

const COUNTED_BY = `
    SELECT user_id AS "userId" FROM scan_events
    WHERE business_id = $businessId AND receipt_id = $receiptId AND NOT is_balancing
    GROUP BY user_id ORDER BY min(ordinal)`;

/** Those who counted, or whoever handled the receipt if nothing was counted. */
async function receiversOf(books, receipt) {
    const counted = await books.sql(COUNTED_BY, { receiptId: receipt.id });
    const ids = counted.length
        ? counted.map(({ userId }) => userId)
        : [receipt.closedBy ?? receipt.createdBy];
    const members = await books.table('Member').findAll({ userId: ids.filter(Boolean) });
    const nameOf = (id) => members.find(({ userId }) => userId === id)?.email ?? 'Former member';
    return [...new Set(ids.map(nameOf))];
}

/** All that a report states, as plain data that can be handed to another thread. */
export async function reportFacts({ books, now }, receipt) {
    const { supplierId } = receipt;
    const supplier = supplierId && (await books.table('Supplier').findOne({ id: supplierId }));
    return {
        business: pick(await books.business(), ['name', 'vatNumber', 'timeZone']),
        receipt: {
            ...pick(receipt, ['status', 'supplierName', 'invoiceNumber', 'invoiceDate', 'closedAt']),
            supplierVat: receipt.supplierVat ?? supplier?.vatNumber,
        },
        lines: await books.sql(LINES, { receiptId: receipt.id }),
        receivers: await receiversOf(books, receipt),
        madeAt: now,
    };
}
