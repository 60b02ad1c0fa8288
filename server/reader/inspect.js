import { LIMITS } from '@tallybay/rules';
import sharp from 'sharp';
import { contentTypeOf, PDF } from './fileSet.js';

const MOST_PIXELS = 65_000_000;
// 200 inches, the most that the PDF standard advises.
const LONGEST_PAGE_SIDE = 14_400;

/** A whole PDF ends with its index. pdf.js would mend one that does not, and quietly lose pages. */
const isCutShort = (bytes) =>
    Math.max(bytes.lastIndexOf('startxref'), bytes.lastIndexOf('%%EOF')) <= bytes.lastIndexOf(' 0 obj');

async function inspectPdf(bytes) {
    if (isCutShort(bytes)) return { fault: 'truncated' };
    const { loadDocument } = await import('./pdf/document.js');
    let document;
    try {
        document = await loadDocument(bytes);
        if (document.numPages > LIMITS.pdfPages) return { fault: 'too-many-pages' };
        for (let number = 1; number <= document.numPages; number += 1) {
            const { width, height } = (await document.getPage(number)).getViewport({ scale: 1 });
            if (Math.max(width, height) > LONGEST_PAGE_SIDE) return { fault: 'page-too-large' };
        }
        return document.numPages ? { pageCount: document.numPages } : { fault: 'empty-file' };
    } catch (error) {
        return { fault: error.name === 'PasswordException' ? 'password-protected' : 'damaged' };
    } finally {
        await document?.destroy();
    }
}

async function faultOfPicture(bytes) {
    try {
        const picture = sharp(bytes, { failOn: 'truncated', limitInputPixels: false });
        const { width, height } = await picture.metadata();
        if (width * height > MOST_PIXELS) return 'too-many-pixels';
        await picture.resize(32, 32, { fit: 'fill' }).raw().toBuffer();
        return null;
    } catch (error) {
        return /premature end|end of stream|read error/i.test(error.message) ? 'truncated' : 'damaged';
    }
}

/** Opens files that passed `faultOfSet` just far enough to give `{pageCount}` or `{fault}`. */
export async function inspectFiles(files) {
    if (contentTypeOf(files[0]) === PDF) return inspectPdf(files[0]);
    for (const file of files) {
        const fault = await faultOfPicture(file);
        if (fault) return { fault };
    }
    return { pageCount: files.length };
}
