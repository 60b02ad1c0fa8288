import sharp from 'sharp';
import { readHeader } from './header/index.js';
import { readDistinctPages } from './repeats/index.js';
import { findTaxCode } from './taxCode.js';

/** A picture as a page of words, with the tax code that it shows. OCR is loaded only when first needed. */
export async function recognise(bytes) {
    const { readPicture } = await import('./ocr/index.js');
    return { ...(await readPicture(bytes)), taxCode: await findTaxCode(sharp(bytes, { failOn: 'none' })) };
}

export const previewOfRecognised = ({ picture, width, height }) => ({ jpeg: picture, width, height });

/** The pages and table of an invoice's photos. */
export async function fromPhotos(files, { buyer, withPages, onPageRead }) {
    const pages = [];
    for (const file of files) onPageRead(pages.push(await recognise(file)));
    return {
        pages,
        table: readDistinctPages(pages),
        headers: { taxCode: pages.find((page) => page.taxCode)?.taxCode, printed: readHeader(pages, buyer) },
        previews: withPages ? pages.map(previewOfRecognised) : [],
    };
}
