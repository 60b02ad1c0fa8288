import { yearFirstDate } from '../fields.js';

/** `key:value` fields joined by stars. H is the ATCUD, and D the kind of document. */
export const ptAt = {
    id: 'pt-at',
    country: 'Portugal',
    read({ text }) {
        const supplierVat = /^A:(\d{9})\*/.exec(text)?.[1];
        if (!supplierVat) return null;
        const fields = text.split('*');
        const field = (key) => fields.find((pair) => pair.startsWith(`${key}:`))?.slice(key.length + 1);
        if (!['F', 'G', 'H'].every(field)) return null;
        return {
            invoiceNumber: field('G'),
            supplierVat,
            invoiceDate: yearFirstDate(field('F')),
            isCreditNote: field('D') === 'NC',
        };
    },
};
