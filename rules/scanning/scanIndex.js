import { tidyText } from '../text.js';
import { barcodeKey } from './barcodeKey.js';
import { isTaughtScaleLabel, scaleItem } from './scaleLabel.js';

function append(map, key, value) {
    if (map.has(key)) map.get(key).push(value);
    else if (key) map.set(key, [value]);
}

const file = (map, spelling, item) => spelling && append(map, barcodeKey(spelling), { spelling, item });

/** What is filed under a reading's key, in its very spelling if it has one. */
export const lookUp = (map, { key, spelling }) =>
    (map.get(key) ?? [])
        .filter((entry) => spelling === undefined || tidyText(entry.spelling) === spelling)
        .map(({ item }) => item);

/** Files a receipt's lines by all that a scan can name. Counts are no part of it, so scans never outdate it. */
export function indexLines(lines) {
    const index = {
        places: new Map(lines.map((line, place) => [line, place])),
        printed: new Map(),
        printedCases: new Map(),
        learned: new Map(),
        scaleItems: new Map(),
        codes: new Map(),
        products: new Map(),
    };
    const fileBarcode = (map, barcode, line) =>
        isTaughtScaleLabel(barcode)
            ? append(index.scaleItems, scaleItem(barcode), { taught: barcode, line })
            : file(map, barcode, line);
    for (const line of lines) {
        fileBarcode(line.billedCases ? index.printedCases : index.printed, line.barcode, line);
        for (const barcode of line.barcodes ?? []) fileBarcode(index.learned, barcode, line);
        if (line.code !== line.barcode) file(index.codes, line.code, line);
        append(index.products, line.productId, line);
    }
    return index;
}

/** Files a business's box links by barcode. */
export function indexBoxLinks(boxLinks) {
    const index = new Map();
    for (const link of boxLinks) file(index, link.boxBarcode, link);
    return index;
}
