export { ExportRow, ReceiptExportRow } from './ExportRow.js';
export { MailPreview } from './MailPreview.js';
export { PdfSheet } from './PdfSheet.js';
export { RecipientChips } from './RecipientChips.js';
export { ReportSends } from './ReportSends.js';
