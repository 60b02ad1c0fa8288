import { base64Text } from '../base64.js';
import { dayFirstDate, jsonFields, nationalTaxNumber } from '../fields.js';

const JWT = /^[\w=-]+\.([\w=-]+)\.[\w=-]*$/;

/** A GST e-invoice: a signed token, whose signature is not checked. */
export const inIrn = {
    id: 'in-irn',
    country: 'India',
    read({ text }) {
        const claims = JWT.exec(text)?.[1];
        if (!claims) return null;
        const invoice = jsonFields(jsonFields(base64Text(claims)).data);
        if (!/^[\da-f]{64}$/i.test(invoice.Irn)) return null;
        return {
            invoiceNumber: invoice.DocNo,
            supplierVat: nationalTaxNumber(invoice.SellerGstin),
            invoiceDate: dayFirstDate(invoice.DocDt),
            isCreditNote: invoice.DocTyp === 'CRN',
        };
    },
};
