import { learnFromEdit, lineEditProblem } from '@tallybay/rules';
import { findBoxLinks } from '../catalogue/boxLinks.js';
import { getProduct, saveProducts } from '../catalogue/products.js';
import { conflict, invalid, notFound } from '../http/errors.js';
import { appendLines, CURRENT_LINES } from './lineRecords.js';
import { presentLine } from './present.js';
import { lockReceipt, noteChangedLines, refuseIfClosed, refuseIfDraft } from './receiptRecords.js';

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

export async function editLine(call) {
    const {
        books,
        params,
        body: { sawOpen, ...fields },
    } = call;
    const receipt = await lockOpenReceipt(call);
    const line = await getLine(books, receipt.id, params.lineId);
    const isNewBarcode = fields.barcode && fields.barcode !== line.barcode;
    const isBoxCode = isNewBarcode && (await findBoxLinks(books, [fields.barcode])).length > 0;
    const problem = lineEditProblem(line, fields, { isBoxCode });
    if (problem) throw invalid(problem);

    await updateLine(books, receipt, line, fields);
    if (line.productId) {
        const product = await getProduct(books, line.productId);
        const learned = learnFromEdit(product, line, { ...line, ...fields });
        if (learned !== product) await saveProducts(books, [learned]);
    }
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
