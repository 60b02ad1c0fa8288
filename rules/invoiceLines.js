import { LIMITS } from './limits.js';
import { addQuantities, formatQuantity, fromThousandths, toThousandths } from './quantity.js';

/**
 * The receiver counts pieces, so 5 cases of 12 become a line that expects 60. A `packSize` of 1 says that
 * what the invoice calls a case is one piece.
 * Gives the fields that change, or null if the line cannot be counted that way.
 */
export function inPieces({ unit, expectedQty }, packSize) {
    const pieces = fromThousandths(toThousandths(expectedQty) * packSize);
    if (unit !== 'case' || !packSize || !Number.isInteger(pieces) || pieces > LIMITS.quantity) return null;
    const cases =
        packSize === 1 ? { billedCases: null, packSize: null } : { billedCases: expectedQty, packSize };
    return { unit: 'pcs', expectedQty: pieces, ...cases };
}

/** A line as billed, from the reader or a tax service, turned into a line to count. */
export function lineToCount({ quantity, freeQuantity = 0, packSize = null, reason = null, ...billed }) {
    const line = {
        ...billed,
        expectedQty: Math.min(addQuantities(quantity, freeQuantity), LIMITS.quantity),
        packSize,
        leftOut: reason,
    };
    return { ...line, ...inPieces(line, packSize) };
}

/** Whether a line's pieces are still its billed cases multiplied out. */
export const isMultipliedOut = ({ unit, expectedQty, billedCases, packSize }) =>
    unit === 'pcs' &&
    inPieces({ unit: 'case', expectedQty: billedCases }, packSize)?.expectedQty === expectedQty &&
    expectedQty > 0;

/** A line's count once it is `edited`: cases that were counted become their pieces, and the other way round. */
export function countAfterEdit(line, edited) {
    if (line.unit === 'case' && isMultipliedOut(edited)) return line.receivedQty * edited.packSize;
    if (edited.unit === 'case' && isMultipliedOut(line)) return line.receivedQty / line.packSize;
    return line.receivedQty;
}

/** "5 × 12 = 60" for a line that was billed in cases, or null. */
export const casesSum = (line) =>
    isMultipliedOut(line)
        ? `${formatQuantity(line.billedCases)} × ${line.packSize} = ${formatQuantity(line.expectedQty)}`
        : null;

/** A line's barcode if it stands for one piece. What an invoice prints beside cases may be the case's own. */
export const pieceBarcodeOf = ({ barcode, unit, billedCases }) =>
    unit === 'case' || billedCases ? null : (barcode ?? null);

/** Whether a correction says that what was read as so many cases is just so many pieces. */
export const casesArePieces = (before, after) =>
    before.unit === 'case' &&
    after.unit === 'pcs' &&
    before.expectedQty === after.expectedQty &&
    !after.billedCases;
