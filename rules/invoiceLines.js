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

/** The number that the invoice bills, before any multiplying out. */
export const billedQtyOf = (line) => (isMultipliedOut(line) ? line.billedCases : line.expectedQty);

/** A line's packing is the pieces in each billed unit: 0 for cases of unknown size, and none for kg or l. */
export const packingOf = (line) => (isMultipliedOut(line) ? line.packSize : { case: 0, pcs: 1 }[line.unit]);

/** The fields that give a line another packing, or null if it cannot be counted that way. */
export function repacked(line, packing) {
    const cases = { unit: 'case', expectedQty: billedQtyOf(line), billedCases: null, packSize: null };
    return packing ? inPieces(cases, packing) : cases;
}

/** The packing that a correction replaced, if any. Turning "60" into "5 × 12" only says the same anew. */
export function replacedPacking(before, after) {
    const [from, to] = [before, after].map(packingOf);
    const isRestated = (from === 1 || to === 1) && billedQtyOf(before) !== billedQtyOf(after);
    return to === undefined || to === from || isRestated ? undefined : from;
}

/** The fields that say how much a line expects. They only make sense together, so they change together. */
export const AMOUNT_FIELDS = ['unit', 'expectedQty', 'billedCases', 'packSize'];

export const amountOf = (line) => Object.fromEntries(AMOUNT_FIELDS.map((name) => [name, line[name] ?? null]));

/**
 * What a line's count may be once a correction changes its packing: converted, then as it stands if that is
 * as likely. The list is empty if the correction has no bearing on the count.
 */
export function countsAfterEdit(line, edited) {
    const { receivedQty, expectedQty } = line;
    const [from, to] = [line, edited].map(packingOf);
    const isSpeltOut = from === 0 && to === 1;
    if (!receivedQty || line.isExtra || (!isSpeltOut && replacedPacking(line, edited) === undefined)) {
        return [];
    }
    const converted = isSpeltOut
        ? (receivedQty * edited.expectedQty) / expectedQty
        : (receivedQty * (to || 1)) / (from || 1);
    const isSure = !to || converted === receivedQty || (!from && to > 1 && receivedQty <= expectedQty);
    return isSure ? [converted] : [converted, receivedQty].filter(Number.isInteger);
}

/** "5 × 12 = 60" for a line that was billed in cases, or null. */
export const casesSum = (line) =>
    isMultipliedOut(line)
        ? `${formatQuantity(line.billedCases)} × ${line.packSize} = ${formatQuantity(line.expectedQty)}`
        : null;

/** A line's barcode if it stands for one piece. What an invoice prints beside cases may be the case's own. */
export const pieceBarcodeOf = ({ barcode, unit, billedCases }) =>
    unit === 'case' || billedCases ? null : (barcode ?? null);
