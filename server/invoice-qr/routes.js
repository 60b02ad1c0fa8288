import { randomUUID } from 'node:crypto';
import { invoiceQrSchema } from '@tallybay/rules';
import { HOUR } from '../http/rateLimits.js';
import { applyReading } from '../receipts/reading.js';
import { lockReceipt } from '../receipts/receiptRecords.js';

const LOOKUPS_PER_BUSINESS = {
    name: 'invoice-lookups',
    points: 1000,
    seconds: HOUR,
    message: 'Your business has scanned a lot of invoice codes this hour. Try again {when}.',
};

async function lookUp({ services, member, body }) {
    await services.rateLimits.spend(LOOKUPS_PER_BUSINESS, member.businessId);
    return services.lookUpInvoice(body.text);
}

async function fillDraft(call) {
    const { books, body, prepared: invoice } = call;
    const receipt = body.receiptId && (await lockReceipt(books, body.receiptId));
    // Pages or lines that the draft was given meanwhile count for more than a late answer to its code.
    const isOpen =
        receipt?.status === 'draft' && !receipt.sourceFileRefs.length && receipt.extractionStatus !== 'done';
    if (isOpen) await applyReading(call, receipt, invoice, { id: randomUUID(), isLookup: true });
    return invoice;
}

export const invoiceQrRoutes = [
    {
        route: 'POST /invoice-qr',
        summary:
            'What a tax QR code stands for: `{isInvoice, invoiceNumber, supplierVat, supplierName, invoiceDate, ' +
            'isCreditNote, lines, leftOut, failure}`.',
        access: 'member',
        body: invoiceQrSchema,
        prepare: lookUp,
        handle: fillDraft,
    },
];
