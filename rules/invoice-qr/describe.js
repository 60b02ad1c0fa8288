import { LIMITS } from '../limits.js';
import { textWithin } from './fields.js';
import { FORMATS } from './formats/index.js';
import { readLink } from './link.js';

const NOT_AN_INVOICE = {
    isInvoice: false,
    format: 'none',
    country: null,
    invoiceNumber: null,
    supplierVat: null,
    supplierName: null,
    invoiceDate: null,
    isCreditNote: false,
    canFetchLines: false,
    reference: null,
};

/**
 * All that a scanned text says without a network.
 *
 * `canFetchLines` tells whether a service holds the lines, and `reference` is what the server asks it for.
 * `lines` are those written in the code itself, as `{ description, quantity, reason? }`.
 *
 * @param {unknown} scanned
 * @param {{ extraHosts?: string[] }} [options] further hosts of Greek e-invoicing providers
 */
export function describeInvoiceQr(scanned, { extraHosts = [] } = {}) {
    const text =
        typeof scanned === 'string' && scanned.length <= LIMITS.invoiceQrLength ? scanned.trim() : '';
    const scan = { text, link: readLink(text), extraHosts };
    for (const { id, country, read } of FORMATS) {
        const found = read(scan);
        if (!found) continue;
        return {
            ...NOT_AN_INVOICE,
            lines: [],
            ...found,
            isInvoice: true,
            format: id,
            country,
            invoiceNumber: textWithin(found.invoiceNumber, LIMITS.invoiceNumberLength),
            supplierName: textWithin(found.supplierName, LIMITS.nameLength),
            canFetchLines: Boolean(found.reference),
        };
    }
    return { ...NOT_AN_INVOICE, lines: [] };
}

/** Whether a scanned text is a tax authority's invoice code, and the header that it holds. */
export function parseInvoiceQr(text) {
    const { isInvoice, invoiceNumber, supplierVat, invoiceDate } = describeInvoiceQr(text);
    return { isInvoice, invoiceNumber, supplierVat, invoiceDate };
}

/** Whether the server may ask this host for an invoice. */
export const isTaxServiceHost = (host, { extraHosts = [] } = {}) =>
    FORMATS.some(({ isServiceHost }) => isServiceHost?.(host, extraHosts));
