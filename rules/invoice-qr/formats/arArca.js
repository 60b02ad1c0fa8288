import { base64Text } from '../base64.js';
import { eitherDate, jsonFields, nationalTaxNumber } from '../fields.js';

const PAGE = /^(www\.)?(afip|arca)\.gob\.ar\/fe\/qr$/;
const CREDIT_NOTE_TYPES = [3, 8, 13, 21, 53, 203, 208, 213];

const padded = (digits, length) => digits.replace(/^0+/, '').padStart(length, '0');

export const arArca = {
    id: 'ar-arca',
    country: 'Argentina',
    read({ link }) {
        if (!PAGE.test(link.page)) return null;
        const { cuit, ptoVta, nroCmp, fecha, tipoCmp } = jsonFields(base64Text(link.parameter('p')));
        const isNumbered = [ptoVta, nroCmp].every((part) => /^\d+$/.test(part));
        if (!cuit && !isNumbered) return null;
        return {
            invoiceNumber: isNumbered ? `${padded(ptoVta, 5)}-${padded(nroCmp, 8)}` : null,
            supplierVat: nationalTaxNumber(cuit, 'AR'),
            invoiceDate: eitherDate(fecha),
            isCreditNote: CREDIT_NOTE_TYPES.includes(Number(tipoCmp)),
        };
    },
};
