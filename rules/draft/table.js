import { markSharedCodes } from '../goodsNames.js';
import { draftRow } from './row.js';

/** A read row is known by what it says, so a correction outlives reading the same page again. */
function withKeys(rows) {
    const seen = new Map();
    return rows.map((row) => {
        const said = [row.code, row.barcode, row.description, row.expectedQty, row.unit].join('\t');
        seen.set(said, (seen.get(said) ?? 0) + 1);
        return { ...row, key: `${said}\t${seen.get(said)}` };
    });
}

/**
 * Gives `table(edits)`: a draft's `lines` and `leftOut` rows as they stand. A reading that came after lines
 * were typed is not in use but `offered`. A row is worked
 * out again only when it was edited.
 * @param reading `{ id, lines, leftOut }`
 * @param knowledge what `draftRow` takes
 */
export function createDraftTable(reading, knowledge) {
    const read = withKeys([...markSharedCodes(reading.lines), ...reading.leftOut]);
    const worked = new WeakMap();

    return function table(edits) {
        function rowOf(origin) {
            const change = edits.changed[origin.key];
            if (!worked.has(origin) || worked.get(origin).change !== change) {
                worked.set(origin, { change, row: draftRow(origin, change, knowledge) });
            }
            return worked.get(origin).row;
        }

        const isCounted = (row) => edits.counted[row.key] ?? !row.leftOut;
        const typed = edits.typed.filter(isCounted);
        const answer = edits.reading?.id === reading.id ? edits.reading : null;
        const shown = !typed.length || !reading.lines.length || answer?.isUsed ? read : [];
        return {
            lines: [...shown.filter(isCounted), ...typed].map(rowOf),
            leftOut: shown.filter((row) => row.leftOut && !isCounted(row)),
            readingId: reading.id,
            isReadingInUse: shown.length > 0,
            offered: shown.length || answer ? [] : reading.lines,
        };
    };
}
