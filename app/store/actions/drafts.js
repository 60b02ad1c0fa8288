import {
    hasBarcode,
    learnFromLine,
    markSharedCodes,
    matchProduct,
    newProduct,
    ProductIndex,
    receiptSchema,
    withoutBoxCode,
} from '@tallybay/rules';
import { checked, Refusal } from '../faults.js';

/** The id of the supplier that these fields name, a new one if need be. */
export const supplierIdFor = ({ catalogue, newId }, fields) =>
    catalogue.matchSupplier(fields)?.id ?? (fields.supplierName ? newId() : null);

/** Proposes each line's product. New ones are remembered as it goes, so that paid and free lines share one. */
function withProducts({ catalogue, newId }, lines, supplierId) {
    const fresh = new ProductIndex();
    const productsAt = (key) => [...catalogue.productsAt(key), ...fresh.at(key)];
    return markSharedCodes(lines).map((given) => {
        const line = withoutBoxCode(given, (barcode) => catalogue.boxLinkFor(barcode));
        const known = catalogue.product(line.productId) ?? matchProduct(line, supplierId, productsAt);
        const product = known ?? learnFromLine(newProduct(newId(), line, supplierId), line);
        if (!known) fresh.set(product);
        return { ...line, productId: product.id };
    });
}

/** A learned barcode that a person struck from a line would otherwise go on counting for it. */
function forgettingChanges({ catalogue }, givenLines, linkedLines) {
    return givenLines.flatMap(({ struckOutBarcode: barcode }, place) => {
        const product = barcode && catalogue.product(linkedLines[place].productId);
        return product && hasBarcode(product, barcode)
            ? { type: 'forgetBarcode', targetId: product.id, body: { barcode } }
            : [];
    });
}

/** A code that can give no lines is sent too, for the other phones, but its outcome is known already. */
function lookUpChange(receiptId, { text, mayGiveLines, isCreditNote }) {
    const foreseen = mayGiveLines
        ? { extractionStatus: 'pending', reading: { isLookup: true, isCreditNote, isUnsent: true } }
        : { extractionStatus: 'failed', reading: { isLookup: true, isCreditNote } };
    return { type: 'lookUpInvoice', receiptId, body: { text, receiptId }, foreseen };
}

async function uploadChange({ paperwork }, receiptId, files) {
    await paperwork.noteUploads(receiptId, files);
    return { type: 'uploadInvoice', receiptId, files };
}

export const draftActions = {
    /**
     * Creates a draft and gives its id. `files` are refs from the device's `files.keep`; `taxCode` is
     * what `readTaxCode` gave; the rest are the invoice's fields, where they are known.
     */
    async startDraft(context, { source, files = [], taxCode, ...fields }) {
        const receiptId = context.newId();
        const body = checked(receiptSchema, {
            ...fields,
            id: receiptId,
            source,
            status: 'draft',
            createdAt: new Date().toISOString(),
        });
        if (taxCode) await context.paperwork.saveTaxCode(receiptId, taxCode);
        const changes = [
            { type: 'saveReceipt', receiptId, creates: true, body },
            files.length > 0 && (await uploadChange(context, receiptId, files)),
            taxCode && lookUpChange(receiptId, taxCode),
        ];
        await context.commit(...changes.filter(Boolean));
        return receiptId;
    },

    /** Gives a draft other files to read. With none, the server reads those that it has again. */
    async readInvoice(context, receiptId, files = []) {
        await context.commit(
            files.length
                ? await uploadChange(context, receiptId, files)
                : { type: 'uploadInvoice', receiptId },
        );
    },

    lookUpInvoice: ({ commit }, receiptId, taxCode) => commit(lookUpChange(receiptId, taxCode)),

    /** Confirms a draft with the invoice's fields and its `lines`. A line without an id is given one. */
    async startReceiving(context, receiptId, { lines, ...fields }) {
        const draft = context.receipt(receiptId);
        if (!draft) throw new Refusal('This draft has been discarded');
        const body = checked(receiptSchema, {
            ...fields,
            id: receiptId,
            source: draft.source,
            status: 'receiving',
            sawOpen: true,
            lines: lines.map((line) => ({ ...line, id: line.id ?? context.newId() })),
        });
        body.supplierId = supplierIdFor(context, body);
        body.lines = withProducts(context, body.lines, body.supplierId);
        await context.commit(...forgettingChanges(context, lines, body.lines), {
            type: 'saveReceipt',
            receiptId,
            body,
        });
    },
};
