import { LIMITS } from '@tallybay/rules';
import { group } from 'd3-array';
import { linkToProducts } from '../catalogue/linking.js';
import { forEachId } from '../database/forEachId.js';
import { conflict } from '../http/errors.js';
import { COUNTED_COLUMNS } from './receiptRecords.js';

const SET_BY_A_PERSON = [
    ...['position', 'productId', 'code', 'barcode', 'description', 'expectedQty', 'unit', 'packSize'],
    ...['billedCases', 'leftOut', 'isExtra', 'note', 'removed'],
];

/** Puts `lines` in place of a draft's. A line that stays keeps the place on the page it was read from. */
export async function replaceDraftLines(books, receipt, lines) {
    const table = books.table('ReceiptLine');
    const replaced = await table.update({ removed: true }, { receiptId: receipt.id, removed: false });
    const stored = await table.bulkCreate(
        lines.map((line, position) => ({
            leftOut: null,
            productId: null,
            ...line,
            receiptId: receipt.id,
            position,
        })),
        { updateOnDuplicate: SET_BY_A_PERSON },
    );
    return [...replaced, ...stored].map(({ id }) => id);
}

/**
 * Adds those of `lines` that the receipt lacks. One that another phone has added already is stored as a
 * pointer to that line, so the counts of both end up on one.
 */
export async function appendLines(books, receipt, lines, { mergeInvoiceLines = false } = {}) {
    const table = books.table('ReceiptLine');
    const stored = await table.findAll({ receiptId: receipt.id }, { order: ['position'] });
    const storedIds = new Set(stored.map(({ id }) => id));
    const fresh = lines.filter(({ id }) => !storedIds.has(id));
    if (!fresh.length) return [];

    const givenIds = new Set(lines.map(({ id }) => id));
    const likeness = (line) => `${line.productId} ${line.expectedQty} ${line.unit}`;
    const live = stored.filter((line) => !line.removed);
    const mayBeTwin = (line) => line.isExtra || (mergeInvoiceLines && !givenIds.has(line.id));
    // A removed extra line returns rather than stand twice, since late scans could still bring it back.
    const removedExtras = stored.filter((line) => line.isExtra && line.removed && !line.mergedInto);
    const twins = group([...live.filter(mayBeTwin), ...removedExtras], likeness);

    const rows = (await linkToProducts(books, fresh, receipt.supplierId)).map((line, index) => {
        const mergedInto = twins.get(likeness(line))?.shift()?.id ?? null;
        return {
            ...line,
            receiptId: receipt.id,
            position: stored.length + index,
            mergedInto,
            removed: Boolean(mergedInto),
        };
    });
    if (live.length + rows.filter((row) => !row.removed).length > LIMITS.linesPerReceipt) {
        throw conflict('too_many_lines', `A receipt holds at most ${LIMITS.linesPerReceipt} lines.`);
    }
    await table.bulkCreate(rows);
    const returning = rows.filter(({ mergedInto }) => removedExtras.some(({ id }) => id === mergedInto));
    for (const { mergedInto: id, code, barcode, description, note } of returning) {
        await table.update(
            { code, barcode, description, note, removed: false },
            { receiptId: receipt.id, id },
        );
    }
    return [...rows.map(({ id }) => id), ...returning.map(({ mergedInto }) => mergedInto)];
}

/**
 * A second phone has its own product ids for lines that the receipt has, and goes on to teach with them.
 * Gives the ids of the lines that had no product, as the first phone had dropped them.
 */
export async function linkSharedLines(books, receipt, lines) {
    const table = books.table('ReceiptLine');
    const receiptId = receipt.id;
    const stored = await table.findAll({ receiptId }, { attributes: ['id', 'productId'], raw: true });
    const settled = new Map(stored.map(({ id, productId }) => [id, productId]));
    const shared = lines.filter(({ id, productId }) => settled.has(id) && settled.get(id) !== productId);
    const linked = await linkToProducts(books, shared, receipt.supplierId, settled);
    const dropped = linked.filter(({ id }) => !settled.get(id));
    await table.bulkCreate(
        dropped.map((line, place) => ({
            ...line,
            receiptId,
            position: stored.length + place,
            leftOut: null,
            removed: true,
        })),
        { updateOnDuplicate: SET_BY_A_PERSON },
    );
    return dropped.map(({ id }) => id);
}

const OF_RECEIPT = 'FROM receipt_lines WHERE business_id = $businessId AND receipt_id = $receiptId';

/** SQL for the line that each of `$lineIds` stands for, with merged ones followed to where they went. */
export const CURRENT_LINES = forEachId(
    '$lineIds',
    `SELECT wanted.id AS "namedAs", id, removed, ${COUNTED_COLUMNS}
    ${OF_RECEIPT} AND id = (SELECT coalesce(merged_into, id) ${OF_RECEIPT} AND id = wanted.id)`,
);
