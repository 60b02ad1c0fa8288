import { countOf, receiptName } from '../../utils/wording.js';

const KINDS = [
    ['barcode', 'scan', ['scan']],
    ['receipt', 'receipt update', ['saveReceipt', 'editReceipt', 'markSeen']],
    ['trash', 'discarded receipt', ['discardReceipt']],
    ['document-text', 'invoice', ['uploadInvoice', 'lookUpInvoice']],
    ['create', 'line change', ['addLine', 'editLine', 'removeLine']],
    ['lock-closed', 'closing', ['close']],
    ['lock-open', 'reopening', ['reopen']],
    ['mail', 'report', ['sendReport', 'retryReport']],
    ['pricetag', 'barcode change', ['teachBarcode', 'forgetBarcode']],
    ['cube', 'box link change', ['linkBox', 'editBoxLink', 'removeBoxLink', 'takeBackBoxLink']],
    ['business', 'supplier change', ['addSupplier', 'editSupplier', 'removeSupplier']],
];

/**
 * Outbox items, each `{ change, message }`, gathered into rows of one kind, receipt and reason:
 * `{ key, icon, label, receipt, message, ids }`.
 */
export function describeChanges(items, receiptOf) {
    const rows = new Map();
    for (const { change, message } of items) {
        const [icon, noun] = KINDS.find(([, , types]) => types.includes(change.type));
        const key = [noun, change.receiptId, message].join();
        if (!rows.has(key)) rows.set(key, { key, icon, noun, message, receiptId: change.receiptId, ids: [] });
        rows.get(key).ids.push(change.id);
    }
    return [...rows.values()].map(({ noun, receiptId, ...row }) => {
        const receipt = receiptOf(receiptId);
        return { ...row, label: countOf(row.ids.length, noun), receipt: receipt && receiptName(receipt) };
    });
}
