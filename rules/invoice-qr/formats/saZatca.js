import { base64Bytes, utf8Text } from '../base64.js';
import { nationalTaxNumber, yearFirstDate } from '../fields.js';

/** The values of tags 1 to 5: seller, VAT number, time, total and VAT. */
function openingValues(bytes) {
    const values = [];
    for (let tag = 1, start = 0; tag <= 5; tag++) {
        const end = start + 2 + bytes[start + 1];
        if (bytes[start] !== tag || !(end <= bytes.length)) return null;
        values.push(utf8Text(bytes.subarray(start + 2, end)));
        start = end;
    }
    return values;
}

/** Base64 of tag, length and value records. */
export const saZatca = {
    id: 'sa-zatca',
    country: 'Saudi Arabia',
    read({ text }) {
        const values = openingValues(base64Bytes(text));
        if (!values) return null;
        const [supplierName, vat, time] = values;
        return { supplierName, supplierVat: nationalTaxNumber(vat, 'SA'), invoiceDate: yearFirstDate(time) };
    },
};
