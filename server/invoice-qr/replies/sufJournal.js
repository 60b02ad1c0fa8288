import { allowsDecimals, recogniseUnit } from '@tallybay/rules';
import { commaNumber, UNREADABLE } from './parsing.js';

const SLIP_WIDTH = 40;
// Price, quantity and total.
const FIGURES = /^-?[\d.]+,\d+ +(-?[\d.,]+) +-?[\d.]+,\d+$/;
const TAX_LABEL = /\(\p{L}(, ?\p{L}){0,5}\)$/u;
// The last word of a name, however the till sets it off: "KG", "/kom", "[KOM]", "/KOM/7011623".
const LAST_WORD = /(\d )?(?<![\p{L}\d])(\p{L}+)[.)\]]?(\/\d+)?$/u;

/** The slip has no column for the unit; most tills put it at the end of the name. */
function unitIn(name, quantity) {
    const [, afterNumber, word] = LAST_WORD.exec(name.slice(-SLIP_WIDTH)) ?? [];
    const unit = recogniseUnit(word);
    if (afterNumber && allowsDecimals(unit) && Number.isInteger(quantity)) {
        return {
            unit: 'pcs',
            doubt: `“${word}” in the name may be the pack’s size or the unit. Check the unit.`,
        };
    }
    return { unit };
}

/** The goods on a printed Serbian slip: each is a wrapped name that ends in a tax label, then its figures. */
export function readSufJournal(journal) {
    const printed = journal.split(/[\r\n]+/);
    const heading = printed.findIndex((row) => /^(Назив|Naziv)/.test(row));
    const end = printed.findIndex((row, index) => index > heading && /^-{10,}$/.test(row.trim()));
    if (heading < 0 || end < 0) return UNREADABLE;

    const rows = [];
    let nameRows = [];
    for (const row of printed.slice(heading + 1, end)) {
        const figures = FIGURES.exec(row.trim());
        // The label itself may be wrapped over two rows.
        const isNameComplete = TAX_LABEL.test(nameRows.slice(-2).join('').trim());
        if (Boolean(figures) !== isNameComplete) return UNREADABLE;
        if (!figures) {
            nameRows.push(row.padEnd(SLIP_WIDTH));
            continue;
        }
        const description = nameRows.join('').trim().replace(TAX_LABEL, '').trim();
        const quantity = commaNumber(figures[1]);
        rows.push({ description, quantity, ...unitIn(description, quantity) });
        nameRows = [];
    }
    return nameRows.join('').trim() ? UNREADABLE : { rows };
}
