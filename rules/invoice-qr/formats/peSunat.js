import { eitherDate } from '../fields.js';

// RUC, kind of document, series, number, tax, total and date.
const FIELDS = /^(\d{11})\|(\d\d)\|([A-Z\d]{4})\|(\d+)\|[^|]*\|[^|]*\|([^|]*)/i;
const CREDIT_NOTE = '07';

export const peSunat = {
    id: 'pe-sunat',
    country: 'Peru',
    read({ text }) {
        const unspaced = text
            .split('|', 7)
            .map((field) => field.trim())
            .join('|');
        const [, supplierVat, type, series, number, date] = FIELDS.exec(unspaced) ?? [];
        if (!supplierVat) return null;
        return {
            invoiceNumber: `${series}-${number}`,
            supplierVat,
            invoiceDate: eitherDate(date),
            isCreditNote: type === CREDIT_NOTE,
        };
    },
};
