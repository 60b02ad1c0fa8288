import { foldText, TRUSTED_CONFIDENCE } from '@tallybay/rules';
import { readTable } from './table/index.js';

const COPY_MARK =
    /^(origina|oryginal|origineel|cop(y|ia|ie)$|kopi[ae]$|(du|tri|quadru)pli[ck]|zweitschrift|durchschlag|exempla|ejemplar|via$|πρωτοτυπο|αντιγραφο)/;
const CLOCK_TIME = /^\d\d?:\d\d/;
const REPEAT_DOUBT = 'This line is also on another page, so it may be here twice.';

const keyOf = (text) => foldText(text).replace(/[^\p{L}\d]/gu, '');
const isTrusted = (line) => line.confidence >= TRUSTED_CONFIDENCE;

/** The words that one page has more often than the other. */
function differingWords(a, b) {
    const counts = new Map();
    for (const { text } of a.words) counts.set(text, (counts.get(text) ?? 0) + 1);
    for (const { text } of b.words) counts.set(text, (counts.get(text) ?? 0) - 1);
    return [...counts].filter(([, count]) => count).map(([text]) => text);
}

function letterPairs(text) {
    const key = keyOf(text);
    return new Set([...key].map((_, index) => key.slice(index, index + 2)));
}

const fingerprint = (line) => ({
    line,
    id: keyOf(line.barcode ?? line.code),
    digits: line.description.replace(/\D/g, ''),
    pairs: letterPairs(line.description),
});

/** Whether two readings are of one printed line. Where OCR is in doubt, a like description is enough. */
function areSameLine(a, b) {
    const likeness = () =>
        [...a.pairs].filter((pair) => b.pairs.has(pair)).length / Math.max(a.pairs.size, b.pairs.size);
    const hasSameId = a.id && a.id === b.id;
    const hasSameQuantity = a.line.quantity === b.line.quantity;
    if (!isTrusted(a.line) || !isTrusted(b.line))
        return hasSameId || (hasSameQuantity && likeness() > 0.6) || likeness() > 0.9;
    if (!hasSameQuantity) return false;
    return a.id && b.id ? hasSameId : a.digits === b.digits && likeness() > 0.8;
}

/** Pairs off the lines of two pages, and gives those of each that are left over. */
function unmatched(linesA, linesB) {
    const leftB = linesB.map(fingerprint);
    const leftA = linesA.map(fingerprint).filter((a) => {
        const at = leftB.findIndex((b) => areSameLine(a, b));
        return at < 0 || !leftB.splice(at, 1);
    });
    return [leftA, leftB].map((left) => left.map(({ line }) => line));
}

function isRepeat(kept, other) {
    if (kept.page.origin === 'text' && other.page.origin === 'text') {
        // Exact text may differ only by a time of printing, or by a mark such as "Copy" over the same lines.
        const differences = differingWords(kept.page, other.page).filter((text) => !CLOCK_TIME.test(text));
        if (!differences.length) return true;
        const isMarkedCopy =
            differences.length < 0.3 * other.page.words.length &&
            differences.some((text) => COPY_MARK.test(keyOf(text)));
        return isMarkedCopy && unmatched(kept.lines, other.lines).every((left) => !left.length);
    }
    const [, own] = unmatched(kept.lines, other.lines);
    return other.lines.length > 0 && !own.some(isTrusted) && own.length <= 0.4 * other.lines.length;
}

/** Photos that overlap in part share some lines. None is dropped on a guess; the later one is highlighted. */
function doubtOverlaps(sheets) {
    const repeated = new Set();
    const photos = sheets.filter(({ page }) => page.origin === 'ocr');
    photos.forEach(({ lines }, index) => {
        for (const earlier of photos.slice(0, index)) {
            const [, own] = unmatched(earlier.lines, lines);
            const shared = lines.filter((line) => !own.includes(line));
            const meetsAtEdge =
                shared[0] === lines[0] && unmatched(earlier.lines.slice(-1), shared)[0].length === 0;
            if (meetsAtEdge || shared.length >= lines.length / 2)
                shared.forEach((line) => repeated.add(line));
        }
    });
    return (line) =>
        repeated.has(line)
            ? { ...line, confidence: Math.min(line.confidence, 0.5), doubts: [...line.doubts, REPEAT_DOUBT] }
            : line;
}

function readSheets(pages) {
    const table = readTable(pages);
    const sheets = pages.map((page, index) => ({
        page,
        lines: table.lines.filter(({ region }) => region?.page === index),
    }));
    return { table, sheets };
}

/** Reads the table once from each page, however often the page was photographed or printed. */
export function readDistinctPages(pages) {
    const whole = readSheets(pages);
    const worth = ({ lines }) => lines.length + lines.filter(isTrusted).length;
    const kept = [];
    for (const sheet of whole.sheets.toSorted((a, b) => worth(b) - worth(a))) {
        if (!kept.some((better) => isRepeat(better, sheet))) kept.push(sheet);
    }
    const distinct = pages.filter((page) => kept.some((sheet) => sheet.page === page));
    const { table, sheets } = distinct.length === pages.length ? whole : readSheets(distinct);

    const onOwnPage = ({ region, ...row }) => ({
        ...row,
        region: region && { ...region, page: pages.indexOf(distinct[region.page]) },
    });
    return {
        ...table,
        lines: table.lines.map(doubtOverlaps(sheets)).map(onOwnPage),
        leftOut: table.leftOut.map(onOwnPage),
    };
}
