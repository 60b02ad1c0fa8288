import { barcodeKey } from './barcodeKey.js';
import { isGtin } from './gtin.js';
import { scaleItem } from './scaleLabel.js';

/**
 * What related codes share: a case and its unit differ only in the first and last digit, an item's scale
 * labels only in the weight, and a code that went through a spreadsheet only in its leading zeros.
 */
function stemsOf(barcode) {
    const key = barcodeKey(barcode);
    const item = scaleItem(key);
    const stems = [key, isGtin(key) && key.slice(1, 13), item && `scale ${item}`];
    return stems.map((stem) => stem && stem.replace(/^0+/, '')).filter(Boolean);
}

/**
 * Lines in the order in which an unknown code is likely to belong to them: those with a related code
 * (`related`), open ones without a barcode, other open ones, the rest.
 * @returns {{line: object, related: boolean}[]}
 */
export function likelyLines(code, lines) {
    const stems = new Set(stemsOf(code));
    const isRelated = (other) => stemsOf(other).some((stem) => stems.has(stem));
    const ranks = [[], [], [], []];
    for (const line of lines) {
        const barcodes = [line.barcode, ...(line.barcodes ?? [])].filter(Boolean);
        const related = [...barcodes, line.code].some(isRelated);
        const isOpen = line.receivedQty < line.expectedQty;
        const rank = [related, isOpen && !barcodes.length, isOpen, true].indexOf(true);
        ranks[rank].push({ line, related });
    }
    return ranks.flat();
}
