import { isCodeStated } from './items/identity.js';
import { headingCells } from './headings/cells.js';
import { gtinIn } from './items/codes.js';
import { takeWhile } from './lists.js';
import { mostOverlapping } from './page/geometry.js';
import { phrasesOf, textOf } from './page/tokens.js';

const positionOf = ({ tokens: [{ text, number }] }) => (/^\d{1,4}\.?$/.test(text) ? number.value : undefined);

/** What the rows under a heading say of each position, as pairs of it and `{role: text}`. */
function entriesUnder(heading, rows) {
    const cells = headingCells(heading, []);
    if (heading.opensItems || !heading.topics.has('name') || cells[0].role !== 'position') return [];
    const roleOf = (phrase) => mostOverlapping(phrase[0], cells)?.role;
    return takeWhile(rows.slice(heading.rows.at(-1).index + 1), positionOf).map((row) => [
        positionOf(row),
        Object.fromEntries(phrasesOf(row.tokens).map((phrase) => [roleOf(phrase), phrase])),
    ]);
}

/** Adds the codes and barcodes that a second table lists by the items' positions, as Polish e-invoices print them. */
export function withAnnex(tables, headings, rows) {
    const annex = new Map(headings.flatMap((heading) => entriesUnder(heading, rows)));
    const completed = (item) => {
        const { code, barcode } = annex.get(positionOf(item.row)) ?? {};
        return {
            ...item,
            ...(code &&
                !isCodeStated(item) && {
                    code: textOf(code),
                    codeSource: 'stated',
                    codeConfidence: code[0].confidence,
                }),
            barcode: item.barcode ?? gtinIn(textOf(barcode ?? [])),
        };
    };
    return annex.size ? tables.map((table) => ({ ...table, items: table.items.map(completed) })) : tables;
}
