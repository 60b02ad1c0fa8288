import { areVariants, shareAWord } from '../goodsNames.js';
import { packingOf } from '../invoiceLines.js';
import { correctionOf, hasBarcode } from '../products.js';
import { foldText } from '../text.js';

// Doubts that the reader cannot have, since they come from what the business has learned.

export function boxDoubts({ unit, billedCases, expectedQty }, box) {
    const mayMeanBoxes = box && unit === 'pcs' && !billedCases && expectedQty % box.piecesPerBox !== 0;
    return mayMeanBoxes
        ? [
              `The invoice prints the label of a box of ${box.piecesPerBox}. Check whether it counts pieces or cases.`,
          ]
        : [];
}

/** A number that fills whole cases may be the pieces this time. */
export const packingDoubts = (origin, { billedCases, packSize }) =>
    packingOf(origin) === 1 && billedCases && billedCases % packSize === 0
        ? [`Last time this quantity meant cases of ${packSize}. Check whether it counts pieces or cases.`]
        : [];

/** A misread or reused code can be another product's, whose barcodes and cases the line must not take. */
export function strangerDoubts(line, product, { catalogue, supplierId }) {
    const { code, barcode, description } = line;
    const isVouchedFor = correctionOf(product, line) || (barcode && hasBarcode(product, barcode));
    if (isVouchedFor || !code || foldText(code) !== foldText(product.code)) return [];
    const names = [product, ...product.misreadings.map(({ as }) => as)].map((known) => known.description);
    if (!names.every((name) => areVariants(description, name))) return [];
    const namesake = catalogue.matchProduct({ code: '', description }, supplierId);
    if (namesake?.code && namesake.code !== product.code) return [`The code may be ${namesake.code}.`];
    return names.some((name) => shareAWord(description, name))
        ? []
        : [`This code stood for “${product.description}” before.`];
}
