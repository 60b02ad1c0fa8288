import { countAfresh, learnFromEdit, LIMITS, lineEditProblem, subtractQuantities } from '@tallybay/rules';
import { findBoxLinks } from '../catalogue/boxLinks.js';
import { changeProduct } from '../catalogue/products.js';
import { conflict, invalid, notFound } from '../http/errors.js';
import { balancing } from './countEvents.js';
import { appendLines, CURRENT_LINES } from './lineRecords.js';
import { presentLine } from './present.js';
import {
    lockReceipt,
    noteChangedLines,
    refuseIfClosed,
    refuseIfDraft,
    updateReceipt,
} from './receiptRecords.js';

async function lockOpenReceipt({ books, params, body }) {
    const sawOpen = body?.sawOpen;
    const receipt = await lockReceipt(books, params.id, { evenDiscarded: sawOpen });
    refuseIfDraft(receipt);
    refuseIfClosed(receipt, sawOpen);
    return receipt;
}

async function getLine(books, receiptId, lineId) {
    const [current] = await books.sql(CURRENT_LINES, { receiptId, lineIds: [lineId] });
    if (!current) throw notFound('line');
    return presentLine(await books.table('ReceiptLine').findOne({ receiptId, id: current.id }));
}

export async function addLine(call) {
    const { books, body } = call;
    const receipt = await lockOpenReceipt(call);
    const lineIds = await appendLines(books, receipt, [body.line]);
    if (lineIds.length) await noteChangedLines(books, receipt, lineIds);
    return getLine(books, receipt.id, body.line.id);
}

async function updateLine(books, receipt, line, values) {
    await books.table('ReceiptLine').update(values, { receiptId: receipt.id, id: line.id });
    await noteChangedLines(books, receipt, [line.id]);
}

async function countOnceEdited(books, line, edited) {
    if (line.unit === edited.unit && line.packSize === edited.packSize) return line.receivedQty;
    const where = { receiptId: line.receiptId, lineId: line.id };
    return countAfresh(await books.table('ScanEvent').findAll(where, { order: ['ordinal'] }), edited);
}

/** A statement of its own, since a line's revision stays as it is whenever its count changes. */
async function convertCount({ books, now }, receipt, line, receivedQty) {
    const balance = subtractQuantities(receivedQty, line.receivedQty);
    if (!balance) return;
    if (Math.abs(balance) > LIMITS.quantity) throw invalid('That would make the count too large');
    const [receiptId, ordinal] = [receipt.id, receipt.eventCount + 1];
    const event = balancing({ lineId: line.id, at: now }, balance, 1);
    await books.table('ScanEvent').create({ ...event, receiptId, ordinal });
    await books.table('ReceiptLine').update({ receivedQty }, { receiptId, id: line.id });
    await updateReceipt(books, receipt, { eventCount: ordinal }, { events: [ordinal, ordinal] });
}

export async function editLine(call) {
    const {
        books,
        params,
        body: { sawOpen, ...fields },
    } = call;
    const receipt = await lockOpenReceipt(call);
    const line = await getLine(books, receipt.id, params.lineId);
    const edited = { ...line, ...fields };
    const receivedQty = await countOnceEdited(books, line, edited);
    const isNewBarcode = fields.barcode && fields.barcode !== line.barcode;
    const isBoxCode = isNewBarcode && (await findBoxLinks(books, [fields.barcode])).length > 0;
    const problem = lineEditProblem({ ...line, receivedQty }, fields, { isBoxCode });
    if (problem) throw invalid(problem);

    const product =
        edited.productId &&
        (await changeProduct(books, edited.productId, (known) =>
            learnFromEdit(known, line, edited, receipt.supplierId),
        ));
    await convertCount(call, receipt, line, receivedQty);
    await updateLine(books, receipt, line, { ...fields, productId: product?.id });
    return getLine(books, receipt.id, line.id);
}

export async function removeLine(call) {
    const { books, params } = call;
    const receipt = await lockOpenReceipt(call);
    const line = await getLine(books, receipt.id, params.lineId);
    if (line.receivedQty > 0) {
        throw conflict('line_counted', 'Goods have been counted on this line, so it stays.');
    }
    await updateLine(books, receipt, line, { removed: true });
}
