import { randomUUID } from 'node:crypto';
import { describeInvoiceQr, invoiceQrSchema, lineToCount } from '@tallybay/rules';
import { ean } from '../fixtures/receipts.js';
import { receiptOf, revise, setLines } from './receipts.js';
import { found, invalid, Refused } from './refusals.js';

/** What the fake reads in any invoice. */
export const FIXED_READING = {
    supplierName: 'Fenwick Dairies Ltd',
    invoiceNumber: 'A-7731',
    invoiceDate: '2026-08-21',
    lines: [
        { code: 'TEA-210', barcode: ean(1), description: 'Green tea tin', quantity: 2 },
        { code: 'JAM-455', barcode: ean(2), description: 'Apricot jam jar', quantity: 6 },
        { code: 'RYE-873', barcode: null, description: 'Rye crackers', quantity: 24 },
    ].map((line) => ({ ...line, unit: 'pcs', packSize: null, confidence: 1, doubts: [], region: null })),
};

const READER_FAULT = { code: 'crashed', message: 'The reader stopped unexpectedly on this file.' };
const WRONG_TYPE = { code: 'unsupported-type', message: 'The file is not a PDF or a picture.' };

function fill(shop, receipt, { lines = [], failure = null, ...invoice }, reading) {
    if (receipt.status !== 'draft') return;
    setLines(shop, receipt, lines.map(lineToCount));
    for (const name of ['supplierName', 'supplierVat', 'invoiceNumber', 'invoiceDate']) {
        if (invoice[name]) receipt[name] ||= invoice[name];
    }
    revise(shop, receipt, {
        extractionStatus: lines.length ? 'done' : 'failed',
        reading: {
            id: randomUUID(),
            failure,
            guessed: [],
            mayMissLines: false,
            isCreditNote: false,
            ...reading,
        },
    });
}

const isReadable = ({ buffer }) => /^(%PDF|\xff\xd8|\x89PNG|RIFF)/.test(buffer.toString('latin1', 0, 4));

function extract(call) {
    const { shop, world, files } = call;
    const receipt = receiptOf(call);
    if (receipt.status === 'closed') throw new Refused(409, 'receipt_closed', 'This receipt is closed.');
    if (!files.every(isReadable)) {
        fill(shop, receipt, { failure: WRONG_TYPE }, { isRefused: true });
        throw new Refused(415, 'unsupported_type', WRONG_TYPE.message);
    }
    if (files.length) {
        receipt.sourceFileRefs = files.map((_, number) => `/receipts/${receipt.id}/files/${number}`);
    }
    if (!receipt.sourceFileRefs.length) throw invalid('Attach a PDF or photos of the invoice.');

    const reading = { id: randomUUID() };
    const result = world.failing.readings ? { failure: READER_FAULT } : FIXED_READING;
    setImmediate(() => fill(shop, receipt, result, { ...reading, pages: [] }));
    return revise(shop, receipt, {
        reading,
        ...(receipt.status === 'draft' && { extractionStatus: 'pending' }),
    });
}

function lookUp({ shop, body: { text, receiptId } }) {
    const { isInvoice, invoiceNumber, invoiceDate, supplierVat, supplierName, isCreditNote, canFetchLines } =
        describeInvoiceQr(text);
    const failure = isInvoice
        ? { code: 'header-only', message: 'This kind of code holds no lines.' }
        : { code: 'not-an-invoice', message: 'Not an invoice QR' };
    const invoice = {
        ...{ isInvoice, invoiceNumber, invoiceDate, supplierVat, supplierName, isCreditNote, leftOut: [] },
        ...(canFetchLines ? { ...FIXED_READING, failure: null } : { lines: [], failure }),
    };
    if (receiptId) fill(shop, found(shop.find('receipts', receiptId)), invoice, { isLookup: true });
    return invoice;
}

export const readingRoutes = {
    'POST /receipts/:id/extract': { status: 202, handle: extract },
    'POST /invoice-qr': { body: invoiceQrSchema, handle: lookUp },
};
