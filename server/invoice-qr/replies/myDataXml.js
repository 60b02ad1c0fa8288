import { yearFirstDate } from '@tallybay/rules';
import { parseXml } from '../../xml.js';
import { MYDATA_UNITS, myDataHeader } from './myData.js';
import { pointNumber, UNREADABLE } from './parsing.js';

const CREDIT_NOTE_TYPES = ['5.1', '5.2', '11.4'];
// Gift vouchers and negative amounts. Every other `recType` is a fee or a tax.
const DISCOUNT_REC_TYPES = ['6', '7'];

function readRow(details) {
    const recType = details.text('recType');
    const description = details.text('itemDescr');
    const quantity = details.text('quantity') ?? (recType && '1');
    if (!description || !quantity) return [];
    const unit = details.text('measurementUnit');
    return {
        code: details.text('itemCode'),
        description,
        quantity: pointNumber(quantity),
        unit: unit && (MYDATA_UNITS.get(unit) ?? `of unit ${unit}`),
        reason: recType && (DISCOUNT_REC_TYPES.includes(recType) ? 'discount' : 'fee'),
    };
}

/** One invoice in AADE's XML, as a provider serves it. */
export function readMyDataXml(text) {
    const root = parseXml(text);
    const invoices = root ? [...root.all('invoice'), ...root.all('invoicesDoc/invoice')] : [];
    const [invoice] = invoices;
    if (invoices.length !== 1 || !invoice.first('invoiceHeader')) return UNREADABLE;
    return {
        ...myDataHeader({
            series: invoice.text('invoiceHeader/series'),
            aa: invoice.text('invoiceHeader/aa'),
            vatNumber: invoice.text('issuer/vatNumber'),
        }),
        supplierName: invoice.text('issuer/name'),
        invoiceDate: yearFirstDate(invoice.text('invoiceHeader/issueDate')),
        isCreditNote: CREDIT_NOTE_TYPES.includes(invoice.text('invoiceHeader/invoiceType')),
        rows: invoice.all('invoiceDetails').flatMap(readRow),
    };
}
