export { DraftPage } from './DraftPage.js';
export { InvoiceDetailsSheet } from './InvoiceDetailsSheet.js';
