import { withAnnex } from './annex.js';
import { chooseTables } from './choose.js';
import { isProven } from './credible.js';
import { judgeFor, UNDOUBTED } from './doubts/index.js';
import { markHeadings } from './headings/find.js';
import { reasonToLeaveOut } from './items/notGoods.js';
import { toLine } from './line.js';
import { mostOf } from './lists.js';
import { markChances } from './opinion/index.js';
import { reviewed } from './opinion/review.js';
import { readRows } from './page/rows.js';
import { mendIdentifiers } from './slips.js';
import { checkTotal } from './totals.js';

export { packSizeIn } from './items/packSize.js';
export { reasonToLeaveOut };

const reasonFor = (item) => item.reason ?? reasonToLeaveOut(item) ?? (item.measure === 'time' ? 'fee' : null);

/** A document's `rows`, its `headings` and its `tables` of items. */
export function findTables(pages) {
    const rows = readRows(pages);
    const headings = markHeadings(rows);
    markChances(rows, headings);
    const tables = withAnnex(chooseTables(rows, headings), headings, rows).map((table) => ({
        ...table,
        items: reviewed(table.items),
    }));
    return { rows, headings, tables };
}

/**
 * Reads the goods of an invoice, delivery note or till roll from its words and their places.
 * @param {{width, height, origin: 'text' | 'ocr', words: {text, left, top, right, bottom, confidence}[]}[]} pages
 * @returns {{lines: object[], leftOut: object[], mayMissLines: boolean}} see docs/reader.md
 */
export function readTable(pages) {
    const { rows, tables } = findTables(pages);
    const total = checkTotal(tables, rows);
    // A document of nothing but returns is a credit note, or counts goods out of the supplier's stock.
    const isCredit = tables.every((table) => table.items.every(reasonFor));
    const isMostlyProven = mostOf(
        tables.flatMap(({ items }) => items.filter((item) => item.amount)),
        isProven,
    );

    const found = tables.flatMap((table) => {
        const items = mendIdentifiers(table.items);
        const judge = judgeFor({ ...table, items }, { total, isCredit, isMostlyProven });
        return [
            ...items.map((item) => ({ item, verdict: judge(item) })),
            ...table.extras.filter(reasonFor).map((item) => ({ item, verdict: UNDOUBTED })),
        ];
    });
    const result = { lines: [], leftOut: [], mayMissLines: total === 'differs' };
    for (const { item, verdict } of found.sort((a, b) => a.item.row.index - b.item.row.index)) {
        const line = Object.assign(toLine(item, pages), verdict);
        const reason = reasonFor(item);
        if (!reason || (isCredit && reason === 'return')) result.lines.push(line);
        else result.leftOut.push({ ...line, reason });
    }
    return result;
}
