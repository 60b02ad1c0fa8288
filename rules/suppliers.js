import { foldText } from './text.js';

const VAT_PREFIX =
    /^(AT|BE|BG|CHE?|CY|CZ|DE|DK|EE|EL|ES|FI|FR|GB|GR|HR|HU|IE|IT|LT|LU|LV|MT|NL|NO|PL|PT|RO|RS|SE|SI|SK|XI)(?=.{6})/;
const LEGAL_FORM =
    / (ltd|limited|plc|inc|llc|gmbh|ag|sa|sl|slu|sarl|sas|srl|spa|lda|ltda|bv|nv|sp z ?oo|αε|αεβε|αβεε|επε|ικε|οε|εε)$/;

const lettersAndDigits = (text) => text.replace(/[^\p{L}\p{N}]/gu, '');

/** A VAT number without its country prefix, spaces or punctuation. */
export const vatKey = (vatNumber) =>
    lettersAndDigits(vatNumber ?? '')
        .toUpperCase()
        .replace(VAT_PREFIX, '');

/** A company's name without case, accents, punctuation or legal form. */
export const companyKey = (name) =>
    lettersAndDigits(foldText(name).replace(/[.,]/g, '').replace(LEGAL_FORM, ''));

/** The supplier that an invoice names: by VAT number, then by name. */
export function matchSupplier(suppliers, { supplierName, supplierVat }) {
    const vat = vatKey(supplierVat);
    const name = companyKey(supplierName);
    return (
        (vat && suppliers.find((supplier) => vatKey(supplier.vatNumber) === vat)) ||
        (name && suppliers.find((supplier) => companyKey(supplier.name) === name)) ||
        null
    );
}

/** An invoice names both parties, so whatever is the buyer's own cannot be the supplier's. */
export const withoutBuyer = ({ supplierName, supplierVat }, business) => ({
    supplierName: companyKey(supplierName) === companyKey(business.name) ? '' : (supplierName ?? ''),
    supplierVat: vatKey(supplierVat) === vatKey(business.vatNumber) ? null : (supplierVat ?? null),
});

/** Equal for two receipts of one supplier, number and year; null while any of those is unknown. */
export function invoiceKey({ supplierId, invoiceNumber, invoiceDate, createdAt }) {
    const number = lettersAndDigits(foldText(invoiceNumber));
    const year = new Date(invoiceDate ?? createdAt).getUTCFullYear();
    return supplierId && number ? `${supplierId} ${year} ${number}` : null;
}
