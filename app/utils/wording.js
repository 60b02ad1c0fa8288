export { countOf } from '@tallybay/rules';

/** "a", "a and b", "a, b and c" */
export const listOf = (parts) => [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');

export const supplierOf = (receipt) =>
    receipt.supplierName || (receipt.status === 'draft' ? 'New invoice' : 'No supplier');

/** "Olive Grove Foods · INV-204" */
export const receiptName = (receipt) =>
    [supplierOf(receipt), receipt.invoiceNumber].filter(Boolean).join(' · ');
