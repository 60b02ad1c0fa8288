import { pick } from '../http/replies.js';

const names = (list) => list.trim().split(/\s+/);

const RECEIPT = names(`
    id businessId supplierId supplierName supplierVat invoiceNumber invoiceDate duplicateOf source
    sourceFileRefs extractionStatus reading status tally eventCount createdBy createdAt closedBy closedAt
    lateChanges removed revision`);

const LINE = names(`
    id receiptId position productId code barcode description expectedQty receivedQty unit packSize
    billedCases confidence doubts region leftOut isExtra note mergedInto removed revision`);

const EVENT = names('id ordinal lineId scannedCode qtyAdded kind userId at');

export const presentReceipt = (receipt) => ({
    ...pick(receipt, RECEIPT),
    changedAfterClosing: receipt.lateChanges > receipt.lateChangesSeen,
});

export const presentLine = (line) => pick(line, LINE);

/** Phones hold many of these, so fields that do not apply are left out. */
export function presentEvent(event) {
    const shown = pick(event, EVENT);
    for (const name of ['perCase', 'scanId', 'undoes', 'typedQty', 'seen']) {
        shown[name] = event[name] ?? undefined;
    }
    return event.isBalancing ? { ...shown, isBalancing: true } : shown;
}
