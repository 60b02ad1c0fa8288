import { reasonToLeaveOut } from './items/notGoods.js';
import { sum } from './lists.js';
import { readingsOf } from './page/numbers.js';
import { openingOf } from './page/openings.js';

const MOST_PARTS_TRIED = 40;
const MOST_PARTS_IN_THREES = 20;
const MOST_SLIPS_TRIED = 5;
const MOST_TAX_RATE = 28;

const toCents = (value) => Math.round(Math.abs(value) * 100);

/** The figures that a document prints outside its items, among which its totals must be. */
function figuresOutside(items, rows) {
    const itemRows = new Set(items.map((item) => item.row));
    return rows
        .filter((row) => !itemRows.has(row) && (row.sumKind || row.index > items.at(-1).row.index))
        .flatMap((row) =>
            row.tokens.filter((token) => token.kind === 'number').map(({ number }) => ({ ...number, row })),
        );
}

/** In cents, what the items may add up to: with or without charges and returns, and with OCR's slips mended. */
function possibleSums(items, extras) {
    const goods = items.filter((item) => !item.reason && !reasonToLeaveOut(item));
    const named = extras.filter(reasonToLeaveOut);
    const charged = items.filter((item) => !item.reason && item.amount > 0);
    let sums = [items, [...items, ...extras], [...items, ...named], goods, charged].map((some) =>
        sum(some, (item) => item.amount),
    );
    sums.push(sum(items, (item) => item.lastAmount ?? item.amount));
    for (const { amount, mendedAmount } of items
        .filter((item) => item.mendedAmount)
        .slice(0, MOST_SLIPS_TRIED)) {
        sums = sums.flatMap((one) => [one, one + mendedAmount - amount]);
    }
    return [...new Set(sums.map(toCents))];
}

/** Whether two or three of the printed figures make the sum, as the net amounts of each tax rate do. */
function isSplitAmong(parts, cents) {
    const rests = parts.flatMap((a, at) => parts.slice(at + 1).map((b) => cents - a - b));
    return rests.some((rest) => rest === 0 || (parts.length <= MOST_PARTS_IN_THREES && parts.includes(rest)));
}

export const printsCents = ({ tokens }, cents) =>
    tokens.some(({ number }) => number?.decimals && toCents(number.value) === cents);

const isSurelyGoods = ({ evidence, quantity, code, barcode }) =>
    barcode || (evidence === 'proven' && (code || quantity !== 1));

/** A table without the rows at its foot that print its sum or follow it, whatever they are called. */
export function withoutFoot(table, rows) {
    const { items } = table;
    const last = items.findLastIndex(isSurelyGoods);
    if (last < 0) return table;
    const totalOf = (some) => sum(some, ({ amount }) => amount ?? 0);
    const itemIn = new Map(items.map((item) => [item.row, item]));
    const end = items.at(-1).row;
    const charges = totalOf(items.slice(0, last + 1).filter(reasonToLeaveOut));
    let soFar = totalOf(items.slice(0, last + 1));
    const foot = rows
        .filter(({ index }) => index > items[last].rows.at(-1).index && index <= end.index)
        .find((row) => {
            const mayBeSum = row.sumKind || (last > 0 && itemIn.get(row)?.evidence !== 'proven');
            const isSum =
                mayBeSum && [soFar, soFar - charges].some((total) => printsCents(row, toCents(total)));
            soFar += itemIn.get(row)?.amount ?? 0;
            return isSum && row.page === end.page;
        });
    if (!foot) return table;
    const kept = items.filter(({ row }) => row.index < foot.index);
    const cents = toCents(totalOf(items));
    const isSubtotal =
        cents !== toCents(totalOf(kept)) &&
        rows.some((row) => row.index > end.index && printsCents(row, cents));
    return isSubtotal ? table : { ...table, items: kept };
}

/**
 * Compares the amounts of tables with the document's totals. These may be net or gross, split by tax rate,
 * and with or without the `extras` (charges and discounts that have a row but no quantity).
 * @returns {'agrees' | 'differs' | 'unknown'}
 */
export function checkTotal(tables, rows) {
    const items = tables.flatMap((table) => table.items).sort((a, b) => a.row.index - b.row.index);
    const extras = tables.flatMap((table) => table.extras);
    const priced = items.filter((item) => item.amount);
    if (!priced.length) return 'unknown';
    const sums = possibleSums(priced, extras);
    const figures = figuresOutside(items, rows);
    const printed = figures.filter(
        (figure) =>
            figure.value && !figure.percent && (figure.decimals >= 2 || figure.money || figure.row.sumKind),
    );
    const totals = printed.flatMap(readingsOf).map(({ value }) => toCents(value));
    const slack = 1 + Math.sqrt(priced.length) / 2;
    const isSum = (cents) => sums.some((one) => Math.abs(one - cents) <= slack);
    if (totals.some(isSum)) return 'agrees';

    const parts = [...new Set(totals)].slice(-MOST_PARTS_TRIED);
    const rates = [
        ...new Set(figures.map(({ value }) => value).filter((value) => value && value <= MOST_TAX_RATE)),
    ].slice(-MOST_PARTS_TRIED);
    const discounts = printed
        .filter(({ row }) => openingOf(row.tokens) === 'note')
        .map(({ value }) => toCents(value))
        .slice(-MOST_PARTS_TRIED);
    const isNetOf = (total) =>
        discounts.some((discount) => sums.includes(total - discount)) ||
        rates.some((rate) => sums.includes(Math.round(total / (1 + rate / 100))));
    if (parts.some(isNetOf) || sums.some((cents) => isSplitAmong(parts, cents))) return 'agrees';
    return printed.some(({ row }) => row.sumKind) ? 'differs' : 'unknown';
}
