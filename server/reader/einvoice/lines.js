import { statedLine } from '../statedLine.js';
import { reasonToLeaveOut } from '../table/index.js';
import { chargeLike, isSurelyCharge } from './charges.js';
import { addUpTo } from './rows.js';

const DOUBTS = {
    noQuantity: 'The invoice states no quantity, so 1 is assumed.',
    charge: 'This may be a charge and not goods.',
    note: 'This has no price or code, so it may be only a note.',
};

const isCoded = ({ code, barcode }) => Boolean(code || barcode);

/** A row as a line, with a `reason` if it is nothing to receive. */
function lineOf(row, { quantitySign, amountSign, areGoodsCoded, areGoodsPriced }) {
    // A lump sum may be billed with a quantity of 0.
    const isAssumed = !row.quantity && Boolean(row.amount);
    const stated = (doubt) => ({
        ...statedLine({ ...row, quantity: row.quantity || 1, doubt }),
        region: null,
    });
    const line = stated(isAssumed && DOUBTS.noQuantity);
    const charge = chargeLike(line.description);
    const amount = row.amount * amountSign;
    const quantity = isAssumed ? 1 : row.quantity * quantitySign;
    const byFigures = reasonToLeaveOut({ description: '', quantity, amount });

    if (byFigures || (charge && isSurelyCharge(line, { amount, areGoodsCoded }))) {
        return { ...line, reason: charge ?? byFigures };
    }
    if (charge) return stated(DOUBTS.charge);
    return areGoodsPriced && !amount && quantity === 1 && !isCoded(row) ? stated(DOUBTS.note) : line;
}

/** An e-invoice's billed rows as `{lines, leftOut, mayMissLines}`, shaped like a table read from a page. */
export function tableOf(rows, linesTotal) {
    const named = rows.filter(({ description }) => !chargeLike(description));
    const goods = named.length ? named : rows;
    // Some programs write a credit note as an invoice with every sign turned. Their notes still count 1.
    const priced = goods.filter(({ amount }) => amount);
    const signOf = (field) => {
        const signs = (priced.length ? priced : goods).map((row) => Math.sign(row[field]));
        return signs.includes(-1) && !signs.includes(1) ? -1 : 1;
    };
    const habits = {
        quantitySign: signOf('quantity'),
        amountSign: signOf('amount'),
        areGoodsCoded: goods.every(isCoded),
        areGoodsPriced: priced.length > 0,
    };
    const all = rows.map((row) => lineOf(row, habits));
    return {
        lines: all.filter(({ reason }) => !reason),
        leftOut: all.filter(({ reason }) => reason),
        mayMissLines: habits.areGoodsPriced && Boolean(linesTotal) && !addUpTo(rows, linesTotal),
    };
}
