import { LIMITS } from '@tallybay/rules';

const MESSAGES = {
    'no-files': 'Add a PDF or photos of the invoice.',
    'too-large': `The file is over ${LIMITS.fileBytes / 1024 / 1024} MB. Send a smaller one, or photograph the pages.`,
    'too-many-pages': `The PDF has over ${LIMITS.pdfPages} pages. Send only the pages of this invoice.`,
    'too-many-photos': `An invoice takes at most ${LIMITS.photosPerInvoice} photos.`,
    'several-pdfs': 'Send one PDF at a time.',
    'mixed-files': 'Send either one PDF or photos, not both.',
    'empty-file': 'The file is empty.',
    'unsupported-type':
        'The file is not a PDF or a picture (JPEG, PNG or WebP). Photograph the invoice instead.',
    'password-protected':
        'The PDF is password-protected. Ask for a copy without a password, or photograph it.',
    truncated: 'The file is truncated: its end is missing. Download or save it again.',
    damaged: 'The file is damaged and cannot be opened. Download or save it again.',
    'too-many-pixels': 'The picture has too many pixels. Send a smaller one.',
    'page-too-large': 'A page of the PDF is far too large for an invoice. Photograph the invoice instead.',
    'no-text': 'No text was found. Photograph the whole page, flat and in good light.',
    'no-lines': 'No lines of goods were found. Check that it is the invoice, with its whole table.',
    'too-many-lines': `The invoice has over ${LIMITS.linesPerReceipt} lines. Send its pages in several parts.`,
    'timed-out': 'The file took too long to read. Try again, or send fewer pages.',
    'out-of-memory': 'The file needed too much memory to read. Photograph its pages instead.',
    crashed: 'The reader stopped unexpectedly on this file. Try again, or type the lines.',
};

/** Why files were refused or could not be read, with a sentence for the user. */
export const cause = (code) => ({ code, message: MESSAGES[code] });

/** A reading that gave nothing. */
export const failedReading = (failure) => ({
    status: 'failed',
    failure,
    supplierName: null,
    supplierVat: null,
    invoiceNumber: null,
    invoiceDate: null,
    isCreditNote: false,
    mayMissLines: false,
    lines: [],
    leftOut: [],
    pages: [],
});
