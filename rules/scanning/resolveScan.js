import { allowsDecimals } from '../quantity.js';
import { barcodeKey } from './barcodeKey.js';
import { likeliestReading, readScan } from './readScan.js';
import { readScaleLabel, scaleItem } from './scaleLabel.js';
import { indexBoxLinks, indexLines, lookUp } from './scanIndex.js';
import { fillInOrder, inInvoiceOrder, withTwins } from './twins.js';

const measureIn = (unit, reading) => (allowsDecimals(unit) ? reading[unit] : undefined);

function linesWithBarcode(reading, lineIndex) {
    const printed = lookUp(lineIndex.printed, reading);
    const learned = lookUp(lineIndex.learned, reading).filter((line) => !printed.length || !line.barcode);
    return inInvoiceOrder(withTwins([...printed, ...learned], lineIndex), lineIndex);
}

function countUnits(lines, reading, { receivedOf }) {
    if (!lines.length) return null;
    const count = reading.copies ?? reading.pieces;
    // The pieces inside one case do not make it several cases.
    const quantityIn = (unit) => measureIn(unit, reading) ?? (unit === 'case' ? reading.copies : count) ?? 1;
    const { adds, unit } = fillInOrder(lines, quantityIn, receivedOf);
    const asksQuantity = !measureIn(unit, reading) && (allowsDecimals(unit) || Boolean(reading.countLost));
    return { outcome: count ? 'box' : 'unit', adds, asksQuantity };
}

const byUnitBarcode = (reading, receipt) =>
    countUnits(linesWithBarcode(reading, receipt.lineIndex), reading, receipt);

function linesInBox({ productId, unitBarcodes = [] }, lineIndex) {
    const sameBarcode = (barcode) => linesWithBarcode({ key: barcodeKey(barcode) }, lineIndex);
    return (
        lineIndex.products.get(productId) ??
        inInvoiceOrder(new Set(unitBarcodes.flatMap(sameBarcode)), lineIndex)
    );
}

/** A barcode printed beside "5 × 12" may be the case's or the piece's. Only a GTIN-14 says which by itself. */
function printedBox(reading, lineIndex) {
    const [line] = /^[1-8]/.test(reading.gtin) ? lookUp(lineIndex.printedCases, reading) : [];
    return line?.packSize && { productId: line.productId, piecesPerBox: line.packSize };
}

function byBoxLink(reading, { lineIndex, boxIndex, receivedOf }) {
    const boxLink = lookUp(boxIndex, reading).at(-1) ?? printedBox(reading, lineIndex);
    if (!boxLink) return null;
    const boxes = reading.copies ?? 1;
    const pieces = boxes * (reading.pieces ?? boxLink.piecesPerBox);
    const lines = linesInBox(boxLink, lineIndex);
    if (!lines.length) return { outcome: 'box-not-on-invoice', adds: [], boxLink, pieces };
    const quantityIn = (unit) => measureIn(unit, reading) ?? (unit === 'case' ? boxes : pieces);
    const { adds, unit } = fillInOrder(lines, quantityIn, receivedOf);
    return {
        outcome: 'box',
        adds,
        boxLink,
        asksQuantity: !measureIn(unit, reading) && Boolean(reading.countLost),
    };
}

const byProductCode = (reading, receipt) =>
    countUnits(withTwins(lookUp(receipt.lineIndex.codes, reading), receipt.lineIndex), reading, receipt);

function byScaleLabel({ gtin }, receipt) {
    const { lineIndex } = receipt;
    const fitting = (lineIndex.scaleItems.get(scaleItem(gtin)) ?? []).filter(({ taught }) =>
        readScaleLabel(gtin, taught),
    );
    if (!fitting.length) return null;
    const { weight } = readScaleLabel(gtin, fitting.at(-1).taught);
    const taughtLines = fitting.map(({ line }) => line);
    const lines = inInvoiceOrder(withTwins(taughtLines, lineIndex), lineIndex);
    return countUnits(lines, { kg: weight, l: weight }, receipt);
}

const MATCHERS = [byUnitBarcode, byBoxLink, byProductCode, byScaleLabel];

/**
 * Resolves a scan in a time that depends on neither the number of lines nor that of box links.
 * @param receipt `{lineIndex, boxIndex, receivedOf(line)}`, from `indexLines` and `indexBoxLinks`
 * @returns `outcome` and `adds` as `resolveScan` does, and `code`, the barcode to show and remember (null if
 *   the scan is unreadable); `asksQuantity`, if 1 was added for want of a weight or count; a box's `boxLink`;
 *   and the `pieces` of a box that is not on the invoice.
 */
export function matchScan(text, receipt) {
    const readings = readScan(text);
    for (const reading of readings) {
        for (const matcher of MATCHERS) {
            const match = matcher(reading, receipt);
            if (match) return { ...match, code: reading.code };
        }
    }
    return { outcome: 'unknown', adds: [], code: likeliestReading(readings)?.code ?? null };
}

/**
 * What one scan adds to a receipt's lines.
 * @returns {{outcome: 'unit' | 'box' | 'box-not-on-invoice' | 'unknown', adds: {lineId: string, qty: number}[]}}
 */
export function resolveScan(text, { lines, boxLinks } = {}) {
    const { outcome, adds } = matchScan(text, {
        lineIndex: indexLines(lines ?? []),
        boxIndex: indexBoxLinks(boxLinks ?? []),
        receivedOf: (line) => line.receivedQty ?? 0,
    });
    return { outcome, adds };
}
