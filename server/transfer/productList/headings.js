import { foldText } from '@tallybay/rules';
import { HEADING_WORDS } from './headingWords.js';

const LONGEST_HEADING = 60;

const MEANINGS = new Map(
    Object.entries(HEADING_WORDS).flatMap(([meaning, languages]) =>
        foldText(Object.values(languages).join(' '))
            .split(' ')
            .map((word) => [word, meaning]),
    ),
);

/** The meanings of a heading's words, also where they run together; null if any word is unknown. */
function meaningsIn(heading) {
    const letters = foldText(heading).replace(/[^\p{L}\p{N}]/gu, '');
    const upTo = [[]];
    for (let end = 1; end <= letters.length; end += 1) {
        for (let start = 0; start < end && !upTo[end]; start += 1) {
            const meaning = upTo[start] && MEANINGS.get(letters.slice(start, end));
            if (meaning) upTo[end] = [...upTo[start], meaning];
        }
    }
    return upTo[letters.length];
}

/**
 * What a column holds, by the meanings that its heading must have and those that it may have besides.
 * Where two columns could hold one field, the earlier rule wins. A rule's fourth part names a field without
 * which it does not hold: in a list with no box barcodes, a bare "Quantity" is the stock.
 */
const RULES = [
    ['boxBarcode', 'box barcode', 'boxBarcode code number'],
    ['boxBarcode', 'boxBarcode', 'box barcode code'],
    ['boxBarcode', 'box code'],
    ['barcode', 'barcode', 'code number product'],
    ['pieces', 'box pieces', 'number size amount'],
    ['pieces', 'box amount', 'number size'],
    ['pieces', 'box size', 'number'],
    ['pieces', 'pieces', 'number size amount', 'boxBarcode'],
    ['pieces', 'box', '', 'boxBarcode'],
    ['pieces', 'amount', 'number', 'boxBarcode'],
    ['code', 'supplier productCode', 'product code number'],
    ['code', 'supplier product code'],
    ['code', 'supplier product number'],
    ['code', 'code', 'product productCode number'],
    ['code', 'productCode', 'product number'],
    ['code', 'product number'],
    ['code', 'supplier code'],
    ['supplier', 'supplier', 'name'],
    ['description', 'name', 'product description'],
    ['description', 'description', 'product'],
    ['description', 'product'],
    ['code', 'product'],
].map(([field, must, may = '', beside]) => ({
    field,
    beside,
    must: must.split(' '),
    may: `${must} ${may} filler`.split(' '),
}));

/** The place of each field in a row of headings, or null if the row is not one. */
export function columnsOf(cells) {
    const headings = cells.map(
        (cell) =>
            cell.length <= LONGEST_HEADING &&
            (meaningsIn(cell.replace('#', 'no')) ?? meaningsIn(cell.split('(')[0])),
    );
    const columns = {};
    for (const { field, must, may, beside } of RULES) {
        const place = headings.findIndex(
            (has) => has && must.every((one) => has.includes(one)) && has.every((one) => may.includes(one)),
        );
        if (place < 0 || field in columns || (beside && !(beside in columns))) continue;
        columns[field] = place;
        headings[place] = null;
    }
    return 'description' in columns && ('barcode' in columns || 'boxBarcode' in columns) ? columns : null;
}
