import { eitherDate, nationalTaxNumber } from '../fields.js';

const PAGE = /^catalogo-vpfe(-hab)?\.dian\.gov\.co\/document\/searchqr$/;

// A value ends with its row, or at the next label where a scanner has turned line ends into spaces.
function valueOf(label, text) {
    const row = new RegExp(`(?:^|\\s)${label}:(.*)`, 'i').exec(text)?.[1];
    return row?.split(/\s[a-z]+:/i)[0].trim();
}

/** Labelled rows, or only the link to the authority's copy. */
export const coDian = {
    id: 'co-dian',
    country: 'Colombia',
    read({ text, link }) {
        const [number, nit, date] = ['NumFac', 'NitFac', 'FecFac'].map((label) => valueOf(label, text));
        if (number && nit) {
            return {
                invoiceNumber: number,
                supplierVat: nationalTaxNumber(nit, 'CO'),
                invoiceDate: eitherDate(date),
            };
        }
        return PAGE.test(link.page) && link.parameter('documentkey') ? {} : null;
    },
};
