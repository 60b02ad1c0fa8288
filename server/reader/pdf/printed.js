import { foldText } from '@tallybay/rules';
import { greatest } from 'd3-array';
import sharp from 'sharp';
import { recognise } from '../fromPhotos.js';
import { mergeHeaders, namesSupplier, readHeader } from '../header/index.js';
import { isTrusted } from '../repeats/compareLines.js';
import { readDistinctPages, worthOf } from '../repeats/index.js';
import { crossChecked } from './crossCheck.js';
import { hasUnreadInk, isGarbled, isPartlyGarbled, isSparse } from './legibility.js';
import { withSeenWords } from './overlay.js';

// Pixels along a page's longer side: about 200 to the inch on A4.
const OCR_EDGE = 2400;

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

function showsMore(seen, text) {
    const known = foldText(text.words.map((word) => word.text).join(''));
    return (
        seen.words.filter((word) => !known.includes(foldText(word.text))).length > 0.15 * seen.words.length
    );
}

/** The first pages again by OCR, up to one whose text layer turns out to have told nearly everything. */
async function lookAgain(pdf, pages, { count, onPageRead }) {
    const again = [...pages];
    for (const [index, page] of pages.slice(0, count).entries()) {
        if (page.origin === 'ocr' || isSparse(page)) continue;
        again[index] = await recognise(await scanOf(pdf, index, page));
        onPageRead(index + 1);
        if (!page.isScan && !showsMore(again[index], page)) break;
    }
    return again;
}

// A text page's figures pass for exact, so the table gets only OCR's words.
const withoutSeenFigures = (page) => ({
    ...page,
    words: page.words.filter(({ isSeen, text }) => !isSeen || !/\d/.test(text)),
});

/** How many pages OCR may read better than their text layer did. It takes seconds, so there must be a cause. */
function pagesInDoubt({ pages, table: { lines }, header }, { buyer, isHeaderKnown }) {
    if (!lines.length || pages.some(({ isScan }) => isScan)) return pages.length;
    if (!pages[0].hasStationery && !isPartlyGarbled(pages[0])) return 0;
    if (lines.filter(isTrusted).length < lines.length / 2) return pages.length;
    return isHeaderKnown || (header.invoiceNumber && namesSupplier(pages, buyer)) ? 0 : 1;
}

/** The `{pages, table, header}` that a PDF shows, from its text layer where that is sound and by OCR where not. */
export async function readPrinted(pdf, { onPageRead, ...known }) {
    const readingOf = (pages) => ({
        pages,
        table: readDistinctPages(pages.map(withoutSeenFigures)),
        header: readHeader(pages, known.buyer),
    });
    const bestAmong = (readings) => greatest(readings, ({ table }) => worthOf(table));
    const pages = [];
    while (pages.length < pdf.pageCount) onPageRead(pages.push(await readPage(pdf, pages.length)));
    const text = readingOf(pages);
    const count = pagesInDoubt(text, known);
    if (!count) return text;

    const seen = readingOf(await lookAgain(pdf, pages, { count, onPageRead }));
    if (pages.some(({ isScan }) => isScan)) {
        const best = bestAmong([text, seen]);
        const other = best === text ? seen : text;
        return {
            ...best,
            table: crossChecked(best.table, other.table),
            header: mergeHeaders([seen.header, text.header]),
        };
    }
    const joined = readingOf(
        pages.map((page, at) => (page === seen.pages[at] ? page : withSeenWords(page, seen.pages[at]))),
    );
    const hasExactLines = text.table.lines.length && !pages.some(isPartlyGarbled);
    const best = bestAmong(hasExactLines ? [joined, text] : [joined, text, seen]);
    return { ...best, header: mergeHeaders([best === seen ? seen.header : null, joined.header]) };
}
