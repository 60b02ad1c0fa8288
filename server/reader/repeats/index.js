import { readTable } from '../table/index.js';
import { compareLines, isTrusted } from './compareLines.js';
import { isSamePage } from './samePage.js';

const DOUBTS = {
    overlap: 'This line is also on another page, so it may be here twice.',
    disagreement: 'Two photos of this page read this line differently.',
    seenOnce: 'This line was found on only one of two photos of its page.',
};

/** How good a reading is: a trusted line counts double. */
export const worthOf = ({ lines }) => lines.length + lines.filter(isTrusted).length;

/** The table of the chosen pages, and its lines page by page. Regions count among all the pages. */
function readSheets(chosen, pages) {
    const onOwnPage = (row) => ({
        ...row,
        region: row.region && { ...row.region, page: pages.indexOf(chosen[row.region.page]) },
    });
    const { lines, leftOut, mayMissLines } = readTable(chosen);
    const table = { lines: lines.map(onOwnPage), leftOut: leftOut.map(onOwnPage), mayMissLines };
    return {
        table,
        sheets: chosen.map((page) => ({
            page,
            lines: table.lines.filter(({ region }) => pages[region?.page] === page),
        })),
    };
}

/** Each sheet that repeats a better one, with the page of that `original`. */
function findRepeats(sheets) {
    const [kept, repeats] = [[], []];
    for (const sheet of sheets.toSorted((a, b) => worthOf(b) - worthOf(a))) {
        const original = kept.find((better) => isSamePage(better, sheet))?.page;
        if (original) repeats.push({ ...sheet, original });
        else kept.push(sheet);
    }
    return repeats;
}

/** The lines that a photo shares with an earlier one: most of its own, or those where two parts of a long roll meet. */
function overlappingLines(sheets) {
    const photos = sheets.filter(({ page }) => page.origin === 'ocr');
    const shared = (earlier, lines, areNeighbours) => {
        const { equal } = compareLines(earlier, lines);
        const meetAtEdge =
            areNeighbours &&
            equal.some(([line]) => earlier.slice(-2).includes(line)) &&
            equal.some(([, line]) => lines.slice(0, 2).includes(line));
        return meetAtEdge || equal.length >= lines.length / 2 ? equal.map(([, line]) => line) : [];
    };
    return photos.flatMap(({ lines }, at) =>
        photos.slice(0, at).flatMap((earlier, index) => shared(earlier.lines, lines, index === at - 1)),
    );
}

/** Reads the table once from each page, however often the page was photographed or printed. */
export function readDistinctPages(pages) {
    const whole = readSheets(pages, pages);
    const repeats = findRepeats(whole.sheets);
    const distinct = pages.filter((page) => !repeats.some((repeat) => repeat.page === page));
    const { table, sheets } = repeats.length ? readSheets(distinct, pages) : whole;

    // What a dropped photo saw differently is not lost: it is kept as a doubt.
    const doubts = new Map(overlappingLines(sheets).map((line) => [line, DOUBTS.overlap]));
    for (const { lines, original } of repeats) {
        const { alike, own } = compareLines(sheets.find(({ page }) => page === original).lines, lines);
        for (const [line, again] of alike) if (isTrusted(again)) doubts.set(line, DOUBTS.disagreement);
        for (const line of own.filter(isTrusted)) {
            table.lines.push(line);
            doubts.set(line, DOUBTS.seenOnce);
        }
    }
    const withDoubt = (line) => ({
        ...line,
        confidence: Math.min(line.confidence, 0.5),
        doubts: [...line.doubts, doubts.get(line)],
    });
    return { ...table, lines: table.lines.map((line) => (doubts.has(line) ? withDoubt(line) : line)) };
}
