import { findEinvoice } from './einvoice/index.js';
import { lacksCodes, withPrintedCodes } from './einvoice/printedCodes.js';
import { previewOfRecognised } from './fromPhotos.js';
import { openPdf } from './pdf/index.js';
import { readPrinted } from './pdf/printed.js';
import { readDistinctPages } from './repeats/index.js';
import { findTaxCode } from './taxCode.js';

// Pixels along a page's longer side: about 135 to the inch on A4.
const PREVIEW_EDGE = 1600;
const TAX_CODE_CAPTION =
    /^(QR|ATCUD|TBAI|VERI.?FACTU|KSeF|IRN|CUFE|CAE|CFDI|DANFE|myDATA|MARK|Μ\.?ΑΡ\.?Κ)(?!\p{L})/u;

/** An e-invoice's own table. Its pages are read only for the codes that it lacks, and may be damaged. */
async function readStated(pdf, table, onPageRead) {
    const pages = lacksCodes(table) ? await pdf.textPages().catch(() => []) : [];
    onPageRead(pdf.pageCount);
    return { pages: [], table: withPrintedCodes(table, readDistinctPages(pages).lines) };
}

async function previewOf(pdf, index, page) {
    if (page?.origin === 'ocr') return previewOfRecognised(page);
    const picture = await pdf.pictureOf(index, { longEdge: PREVIEW_EDGE, turns: page?.turns });
    const { data, info } = await picture.jpeg().toBuffer({ resolveWithObject: true });
    return { jpeg: data, width: info.width, height: info.height };
}

/** A text layer is exact, and drawing a page takes longer than reading it, so that is done only to fill a gap. */
async function taxCodeOf(pdf, pages, { invoiceNumber, invoiceDate, supplierVat }) {
    let taxCode = pages.find((page) => page.taxCode)?.taxCode;
    for (const index of new Set([0, pages.length - 1])) {
        const { origin, words } = pages[index];
        const mayGiveVat = !supplierVat && words.some(({ text }) => TAX_CODE_CAPTION.test(text));
        if (origin === 'text' && (!invoiceNumber || !invoiceDate || mayGiveVat)) {
            taxCode ??= await findTaxCode(await pdf.pictureOf(index, { longEdge: PREVIEW_EDGE }));
        }
    }
    return taxCode;
}

/** The table of a PDF: from its embedded e-invoice, else from each page's text layer, else by OCR. */
export async function fromPdf([bytes], { buyer, withPages, onPageRead }) {
    const pdf = await openPdf(bytes);
    try {
        const einvoice = findEinvoice(await pdf.attachments());
        const isItemised = einvoice && einvoice.table.lines.length + einvoice.table.leftOut.length > 0;
        const {
            pages,
            table,
            header: printed,
        } = isItemised
            ? await readStated(pdf, einvoice.table, onPageRead)
            : await readPrinted(pdf, { buyer, onPageRead, isHeaderKnown: Boolean(einvoice) });
        const taxCode = einvoice ? null : await taxCodeOf(pdf, pages, printed);

        const previews = [];
        for (let index = 0; withPages && index < pdf.pageCount; index += 1) {
            previews.push(await previewOf(pdf, index, pages[index]));
        }
        return { pages, table, previews, headers: { embedded: einvoice?.header, taxCode, printed } };
    } finally {
        await pdf.close();
    }
}
