export { describeInvoiceQr, isTaxServiceHost, parseInvoiceQr } from './describe.js';
export { dayFirstDate, nationalTaxNumber, yearFirstDate } from './fields.js';
