import { LIMITS } from '@tallybay/rules';
import { cause, failedReading } from './causes.js';
import { contentTypeOf, PDF } from './fileSet.js';
import { fromPhotos } from './fromPhotos.js';
import { headerOf } from './header/sources.js';
import { inspectFiles } from './inspect.js';

function faultOf({ pages, table }) {
    if (table.lines.length > LIMITS.linesPerReceipt) return 'too-many-lines';
    if (table.lines.length) return null;
    return pages.length && pages.every(({ words }) => !words.length) ? 'no-text' : 'no-lines';
}

/** Reads one PDF, or the photos of one invoice, in this process. The server goes through `createReader`. */
export async function readDocument(files, { buyer, withPages, onProgress } = {}) {
    const { fault, pageCount } = await inspectFiles(files);
    if (fault) return failedReading(cause(fault));

    const onPageRead = (pagesRead) => onProgress?.({ pagesRead, pageCount });
    onPageRead(0);
    // The PDF libraries are slow to load, and a photo need not wait for them.
    const from = contentTypeOf(files[0]) === PDF ? (await import('./fromPdf.js')).fromPdf : fromPhotos;
    const document = await from(files, { buyer, withPages, onPageRead }).catch((error) => {
        // This is how pdf.js reports damage inside a page.
        if (error.name !== 'UnknownErrorException') throw error;
    });
    if (!document) return failedReading(cause('damaged'));
    const header = headerOf(document);

    const failure = faultOf(document);
    // With no lines and no number, this is no invoice, and whatever looked like a supplier is not one.
    if (failure) {
        return {
            ...failedReading(cause(failure)),
            ...(header.invoiceNumber && header),
            pages: document.previews,
        };
    }
    const { mayMissLines, lines, leftOut } = document.table;
    return {
        status: 'done',
        failure: null,
        ...header,
        mayMissLines,
        lines,
        leftOut,
        pages: document.previews,
    };
}
