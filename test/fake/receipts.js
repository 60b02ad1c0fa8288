import { randomUUID } from 'node:crypto';
import { actSchema, receiptSchema, tallyLines } from '@tallybay/rules';
import { productIdOf, supplierIdOf } from './catalogue.js';
import { found, Refused } from './refusals.js';

const BLANK_RECEIPT = {
    supplierId: null,
    supplierName: '',
    supplierVat: null,
    invoiceNumber: '',
    invoiceDate: null,
    duplicateOf: null,
    sourceFileRefs: [],
    reading: {},
    status: 'draft',
    eventCount: 0,
    closedBy: null,
    closedAt: null,
    lateChanges: 0,
    changedAfterClosing: false,
    removed: false,
};

const BLANK_LINE = {
    productId: null,
    receivedQty: 0,
    billedCases: null,
    confidence: 1,
    doubts: [],
    region: null,
    leftOut: null,
    isExtra: false,
    note: null,
    mergedInto: null,
};

const linesOf = (shop, receipt) =>
    shop
        .partsOf('lines', receipt)
        .filter(({ removed }) => !removed)
        .sort((a, b) => a.position - b.position);

export const receiptOf = ({ shop, params }) => found(shop.find('receipts', params.id));

export function confirmedReceiptOf(call) {
    const receipt = receiptOf(call);
    if (receipt.status === 'draft') throw new Refused(409, 'receipt_is_draft', 'Start receiving first.');
    return receipt;
}

/** Follows any change to a receipt or its parts, so that the next pull brings it. */
export const revise = (shop, receipt, fields) =>
    shop.change(receipt, { ...fields, tally: tallyLines(linesOf(shop, receipt)) });

export function setLines(shop, receipt, lines) {
    for (const line of linesOf(shop, receipt)) shop.change(line, { removed: true });
    lines.forEach(({ id = randomUUID(), readAs, packedAs, isCodeShared, ...fields }, position) => {
        const line =
            shop.find('lines', id) ?? shop.add('lines', { ...BLANK_LINE, id, receiptId: receipt.id });
        shop.change(line, { ...fields, position, removed: false });
    });
}

function whole(shop, receipt) {
    const lines = linesOf(shop, receipt);
    const products = shop.products.filter(({ id }) => lines.some(({ productId }) => productId === id));
    return { ...receipt, lines, leftOut: [], products, reports: shop.partsOf('reports', receipt) };
}

function save({ shop, userId, now, body: { lines, status, sawOpen, ...fields } }) {
    let receipt = shop.find('receipts', fields.id);
    if (!receipt) {
        receipt = shop.add('receipts', {
            ...BLANK_RECEIPT,
            businessId: shop.business.id,
            extractionStatus: fields.source === 'manual' ? 'skipped' : 'pending',
            createdBy: userId,
            createdAt: now,
            ...fields,
        });
        setLines(shop, receipt, lines ?? []);
    }
    if (status === 'receiving' && receipt.status === 'draft') {
        const supplierId = supplierIdOf(shop, { ...receipt, ...fields });
        const extractionStatus = receipt.extractionStatus.replace('pending', 'skipped');
        setLines(
            shop,
            receipt,
            (lines ?? linesOf(shop, receipt)).map((line) => ({
                ...line,
                productId: productIdOf(shop, line, supplierId),
            })),
        );
        shop.change(receipt, { ...fields, status, supplierId, extractionStatus });
    }
    return whole(shop, revise(shop, receipt));
}

function close(call) {
    const receipt = confirmedReceiptOf(call);
    if (receipt.status === 'closed') return receipt;
    return revise(call.shop, receipt, { status: 'closed', closedBy: call.userId, closedAt: call.now });
}

function reopen(call) {
    const receipt = receiptOf(call);
    if (receipt.status !== 'closed') return receipt;
    return revise(call.shop, receipt, {
        status: 'receiving',
        closedBy: null,
        closedAt: null,
        changedAfterClosing: false,
    });
}

export const receiptRoutes = {
    'POST /receipts': { status: 201, body: receiptSchema, handle: save },
    'GET /receipts/:id': { handle: (call) => whole(call.shop, receiptOf(call)) },
    'POST /receipts/:id/close': { body: actSchema, isAct: true, handle: close },
    'POST /receipts/:id/reopen': { access: 'manager', body: actSchema, isAct: true, handle: reopen },
};
