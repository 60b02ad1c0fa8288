import { nationalTaxNumber } from '@tallybay/rules';

/** AADE's units by their code. With 7, "pieces in other packaging", the quantity still counts the items. */
export const MYDATA_UNITS = new Map(
    ['pcs', 'kg', 'l', 'metres', 'square metres', 'cubic metres', 'pcs'].map((unit, index) => [
        String(index + 1),
        unit,
    ]),
);

/** A supplier that keeps no series reports it as 0. */
export const myDataHeader = ({ series, aa, vatNumber }) => ({
    invoiceNumber: aa && series && series !== '0' ? `${series}-${aa}` : aa,
    supplierVat: nationalTaxNumber(vatNumber, 'EL', 'GR'),
});
