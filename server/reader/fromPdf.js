import { foldText } from '@tallybay/rules';
import sharp from 'sharp';
import { findEinvoice } from './einvoice/index.js';
import { lacksCodes, withPrintedCodes } from './einvoice/printedCodes.js';
import { previewOfRecognised, recognise } from './fromPhotos.js';
import { readHeader } from './header/index.js';
import { openPdf } from './pdf/index.js';
import { hasUnreadInk, isGarbled, isSparse } from './pdf/legibility.js';
import { isTrusted } from './repeats/compareLines.js';
import { readDistinctPages, worthOf } from './repeats/index.js';
import { findTaxCode } from './taxCode.js';

// Pixels along a page's longer side: about 200 and 135 to the inch on A4.
const OCR_EDGE = 2400;
const PREVIEW_EDGE = 1600;
const TAX_CODE_CAPTION =
    /^(QR|ATCUD|TBAI|VERI.?FACTU|KSeF|IRN|CUFE|CAE|CFDI|DANFE|myDATA|MARK|Μ\.?ΑΡ\.?Κ)(?!\p{L})/u;

async function scanOf(pdf, index, { turns }) {
    const picture = await pdf.pictureOf(index, { longEdge: OCR_EDGE, turns });
    return picture.png({ compressionLevel: 0 }).toBuffer();
}

async function readPage(pdf, index) {
    const page = await pdf.textOf(index);
    if (!isGarbled(page) && !isSparse(page)) return page;
    const scan = await scanOf(pdf, index, page);
    return isGarbled(page) || (await hasUnreadInk(sharp(scan), page)) ? recognise(scan) : page;
}

/** A text layer may hold only a stamp or a letterhead, or be a scanner's own invisible OCR. */
function isTextInDoubt(pages, table) {
    if (!table.lines.length) return true;
    return pages.some((page) => page.isInvisible) && (table.mayMissLines || !table.lines.every(isTrusted));
}

function showsMore(seen, text) {
    const known = foldText(text.words.map((word) => word.text).join(''));
    return (
        seen.words.filter((word) => !known.includes(foldText(word.text))).length > 0.25 * seen.words.length
    );
}

/** The pages again by OCR, up to the first whose text layer turns out to have told everything. */
async function lookAgain(pdf, pages, onPageRead) {
    const again = [...pages];
    for (const [index, page] of pages.entries()) {
        if (page.origin === 'ocr' || isSparse(page)) continue;
        const seen = await recognise(await scanOf(pdf, index, page));
        if (!page.isInvisible && !showsMore(seen, page)) break;
        again[index] = seen;
        onPageRead(index + 1);
    }
    return again;
}

async function readPrinted(pdf, onPageRead) {
    const pages = [];
    while (pages.length < pdf.pageCount) onPageRead(pages.push(await readPage(pdf, pages.length)));
    const table = readDistinctPages(pages);
    if (!isTextInDoubt(pages, table)) return { pages, table };

    const seenPages = await lookAgain(pdf, pages, onPageRead);
    const seenTable = readDistinctPages(seenPages);
    return worthOf(seenTable) > worthOf(table) ? { pages: seenPages, table: seenTable } : { pages, table };
}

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
        const { pages, table } = isItemised
            ? await readStated(pdf, einvoice.table, onPageRead)
            : await readPrinted(pdf, onPageRead);
        const printed = readHeader(pages, buyer);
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
