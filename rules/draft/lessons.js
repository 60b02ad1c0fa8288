import { wordingOf } from '../products.js';

const isUnnamed = ({ code, doubts }) => !code && doubts.some((doubt) => doubt.startsWith('No description'));

/** The readings that stand for more than one thing on this invoice, such as two flavours cut short alike. */
function ambiguousReadings(rows) {
    const meanings = new Map();
    const ambiguous = new Set();
    for (const row of rows) {
        const [read, meant] = [wordingOf(row.origin), wordingOf(row)];
        if ((meanings.get(read) ?? meant) !== meant) ambiguous.add(read);
        meanings.set(read, meant);
    }
    return ambiguous;
}

/**
 * A draft's rows as the lines that "Start receiving" takes, each with what its corrections teach. A reading
 * that could stand for another product next time teaches nothing.
 */
export function linesToConfirm(rows) {
    const ambiguous = ambiguousReadings(rows.filter(({ isTyped }) => !isTyped));
    return rows.map((row) => {
        const { id, code, description, expectedQty, unit, packSize, billedCases, packedAs, note, origin } =
            row;
        const teachesWording = row.isReworded && !isUnnamed(origin) && !ambiguous.has(wordingOf(origin));
        return {
            ...{ id, code, description, expectedQty, unit, packSize, billedCases, packedAs, note },
            barcode: row.barcode ?? row.boxBarcode,
            ...(teachesWording && { readAs: { code: origin.code, description: origin.description } }),
            ...(row.isCodeShared && { isCodeShared: true }),
            ...(row.struckOutBarcode && { struckOutBarcode: row.struckOutBarcode }),
        };
    });
}
