import { base64Text } from '../base64.js';
import { calendarDate } from '../fields.js';

// Number, date, random code, two amounts, buyer, seller and a signature: 77 characters.
const HEADER = /^([A-Z]{2}\d{8})(\d{3})(\d\d)(\d\d)[\d ]{4}[\da-f]{16}\d{8}(\d{8})[a-z\d+/=]{24}/i;
const FIRST_YEAR = 1911;
const ENCODING = { big5: '0', utf8: '1', base64: '2', foreignSeller: '3' };
const AMOUNT = /^\s*-?\d+(\.\d+)?\s*$/;

/** Name, quantity and price of each line in turn. */
function itemFields(encoding, fields) {
    switch (encoding) {
        case ENCODING.big5:
        case ENCODING.utf8:
            return fields;
        case ENCODING.foreignSeller:
            return fields.slice(2);
        case ENCODING.base64:
            // Base64 has no colon, so several fields mean that only the names are encoded.
            return fields.length < 3
                ? base64Text(fields[0] ?? '').split(':')
                : fields.map((field, index) => (index % 3 ? field : base64Text(field)));
        default:
            return [];
    }
}

/** The list may run on into the right-hand QR code, and part of a list would pass for all of it. */
function completeLines(fields, linesOnInvoice) {
    const lines = [];
    for (let start = 0; start + 3 <= fields.length; start += 3) {
        const [name, quantity, price] = fields.slice(start, start + 3);
        if (!name.trim() || !AMOUNT.test(quantity) || !AMOUNT.test(price)) break;
        const line = { description: name.trim(), quantity: Number(quantity) };
        lines.push(Number(price) < 0 ? { ...line, reason: 'discount' } : line);
    }
    return lines.length === Number(linesOnInvoice) ? lines : [];
}

/** The left-hand code of an e-invoice's pair. */
export const twEinvoice = {
    id: 'tw-einvoice',
    country: 'Taiwan',
    read({ text }) {
        const [, invoiceNumber, year, month, day, supplierVat] = HEADER.exec(text) ?? [];
        if (!invoiceNumber) return null;
        const [linesOnInvoice, encoding, ...fields] = text.split(':').slice(3);
        return {
            invoiceNumber,
            supplierVat,
            invoiceDate: calendarDate(FIRST_YEAR + Number(year), month, day),
            lines: completeLines(itemFields(encoding, fields), linesOnInvoice),
            hasBig5Names: encoding === ENCODING.big5,
        };
    },
};
