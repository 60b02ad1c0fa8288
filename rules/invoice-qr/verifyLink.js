import { nationalTaxNumber, yearFirstDate } from './fields.js';
import { parametersOf } from './link.js';

/**
 * Montenegro and Albania run the same system, at different addresses. `numberParts` gives the parts of an
 * invoice number in the country's order.
 */
export function verifyLinkFormat({ id, country, prefix, host, path, numberParts }) {
    function read({ link }) {
        const query = link.page === host + path && /^\/verify\/?\?(.*)/i.exec(link.fragment)?.[1];
        if (!query) return null;
        const parameter = parametersOf(query);
        const [iic, tin, crtd, ord, bu, cr] = ['iic', 'tin', 'crtd', 'ord', 'bu', 'cr'].map(parameter);
        const supplierVat = nationalTaxNumber(tin, prefix);
        if (!/^[\da-f]{32}$/i.test(iic) || !supplierVat || !/^\d{4}-\d\d-\d\d/.test(crtd)) return null;

        const parts =
            !ord || ord.includes('/') ? [ord] : numberParts({ ord, bu, cr, year: crtd.slice(0, 4) });
        // The plus of the time's offset arrives as a space.
        const createdAt = crtd.replace(/(:[\d.]+) (?=\d\d:?\d\d$)/, '$1+');
        return {
            invoiceNumber: parts.filter(Boolean).join('/'),
            supplierVat,
            invoiceDate: yearFirstDate(crtd),
            reference: { page: host + path, iic, createdAt },
        };
    }
    return { id, country, isServiceHost: (other) => other === host, read };
}
