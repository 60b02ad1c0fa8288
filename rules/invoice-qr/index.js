export { describeInvoiceQr, isTaxServiceHost, parseInvoiceQr } from './describe.js';
export { dayFirstDate, nationalTaxNumber, textWithin, yearFirstDate } from './fields.js';
