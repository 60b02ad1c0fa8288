import { EMPTY_TALLY, receiptSchema } from '@tallybay/rules';
import { linkToProducts } from '../catalogue/linking.js';
import { parse } from '../http/input.js';
import { invoiceDetails } from './invoiceDetails.js';
import { appendLines, linkSharedLines, replaceDraftLines } from './lineRecords.js';
import {
    lockReceipt,
    noteChangedLines,
    refuseIfClosed,
    updateReceipt,
    wholeReceipt,
} from './receiptRecords.js';

async function lockOrCreate({ books, body, user, fromPhoneClock }) {
    const { id, source, createdAt } = body;
    if (await books.table('Receipt').count({ id })) {
        return { receipt: await lockReceipt(books, id, { evenDiscarded: true }) };
    }
    books.changes.receipt(id, { created: true });
    const receipt = await books.table('Receipt').create({
        id,
        source,
        status: 'draft',
        extractionStatus: source === 'manual' ? 'skipped' : 'pending',
        tally: EMPTY_TALLY,
        createdBy: user.id,
        createdAt: fromPhoneClock(createdAt),
    });
    return { receipt, isNew: true };
}

async function fillDraft(call, receipt) {
    const { books, body } = call;
    const lineIds = await replaceDraftLines(books, receipt, body.lines ?? []);
    return noteChangedLines(
        books,
        receipt,
        lineIds,
        await invoiceDetails(call, receipt, body, { confirmed: false }),
    );
}

/** A draft's own lines, held to the same rules as posted ones. */
async function linesAsRead({ books, body }, draft) {
    const { lines } = await wholeReceipt(books, draft);
    return parse(receiptSchema, { ...body, lines }).lines;
}

async function confirmDraft(call, receipt) {
    const { books, body } = call;
    const lines = body.lines ?? (await linesAsRead(call, receipt));
    const details = await invoiceDetails(call, receipt, body, { confirmed: true });
    const lineIds = await replaceDraftLines(
        books,
        receipt,
        await linkToProducts(books, lines, details.supplierId),
    );
    const extractionStatus = receipt.extractionStatus === 'pending' ? 'skipped' : receipt.extractionStatus;
    return noteChangedLines(books, receipt, lineIds, { ...details, extractionStatus, status: 'receiving' });
}

/** A second phone confirmed the same draft. Its lines are kept too, since it may have counted on them. */
async function confirmAgain({ books, body: { lines = [] } }, receipt) {
    const lineIds = [
        ...(await appendLines(books, receipt, lines, { mergeInvoiceLines: true })),
        ...(await linkSharedLines(books, receipt, lines)),
    ];
    return lineIds.length ? noteChangedLines(books, receipt, lineIds) : receipt;
}

function nextStep({ receipt, isNew }, { status, sawOpen }) {
    if (status === 'draft') return isNew && fillDraft;
    return receipt.status === 'draft' ? confirmDraft : sawOpen && confirmAgain;
}

export async function saveReceipt(call) {
    const found = await lockOrCreate(call);
    const step = nextStep(found, call.body);
    return wholeReceipt(call.books, step ? await step(call, found.receipt) : found.receipt);
}

export async function editReceipt(call) {
    const { books, params, body } = call;
    const receipt = await lockReceipt(books, params.id);
    refuseIfClosed(receipt);
    // Another supplier's name leaves the old one's VAT number behind.
    const fields = { ...('supplierName' in body && { supplierVat: null }), ...body };
    const details = await invoiceDetails(call, receipt, fields, { confirmed: receipt.status !== 'draft' });
    return wholeReceipt(books, await updateReceipt(books, receipt, details));
}
