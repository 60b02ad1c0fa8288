import { describeInvoiceQr, LIMITS, textWithin } from '@tallybay/rules';
import { failureOf } from './failures.js';
import { linesFromRows } from './lines.js';
import { rowsInCode } from './rowsInCode.js';
import { withServiceClient } from './serviceClient.js';
import { SERVICES } from './services/index.js';

const differ = (a, b) => Boolean(a && b) && a.toUpperCase() !== b.toUpperCase();

/** A service may spell the number in its own way, so the authority's id decides where both sides have one. */
function isAnotherInvoice(code, reply) {
    if (differ(code.supplierVat, reply.supplierVat)) return true;
    const sharedIds = Object.entries(reply.ids ?? {}).filter(([name, id]) => id && code.reference[name]);
    return sharedIds.length
        ? sharedIds.some(([name, id]) => differ(id, code.reference[name]))
        : differ(code.invoiceNumber, reply.invoiceNumber);
}

/** What the code holds stands; the reply fills only its gaps. */
function combine(code, reply) {
    const isCreditNote = code.isCreditNote || Boolean(reply.isCreditNote);
    const {
        lines = [],
        leftOut = [],
        failure,
    } = reply.failure ? reply : linesFromRows(reply.rows, isCreditNote);
    return {
        isInvoice: code.isInvoice,
        invoiceNumber: code.invoiceNumber ?? textWithin(reply.invoiceNumber, LIMITS.invoiceNumberLength),
        supplierVat: code.supplierVat ?? reply.supplierVat ?? null,
        supplierName: code.supplierName ?? textWithin(reply.supplierName, LIMITS.nameLength),
        invoiceDate: code.invoiceDate ?? reply.invoiceDate ?? null,
        isCreditNote,
        lines,
        leftOut,
        failure: failure ? failureOf(failure) : null,
    };
}

/**
 * Makes `lookUp(text)`, which gives the header and the lines of the invoice that a scanned code names. It never
 * rejects: when there are no lines, `failure` says why.
 *
 * @param {object} options
 * @param {typeof fetch} options.fetch
 * @param {string[]} [options.extraHosts] further hosts of Greek e-invoicing providers
 */
export function createInvoiceLookup({ fetch, extraHosts = [] }) {
    async function replyFor(code) {
        if (!code.isInvoice) return { failure: 'not-an-invoice' };
        if (!code.canFetchLines) return rowsInCode(code);
        const reply = await withServiceClient({ fetch, extraHosts }, (ask) =>
            SERVICES[code.format](code, ask),
        );
        return isAnotherInvoice(code, reply) ? { failure: 'other-invoice' } : reply;
    }

    return async function lookUp(text) {
        const code = describeInvoiceQr(text, { extraHosts });
        return combine(code, await replyFor(code).catch(() => ({ failure: 'changed' })));
    };
}
