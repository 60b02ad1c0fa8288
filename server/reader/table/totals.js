import { reasonToLeaveOut } from './items/notGoods.js';
import { sum, takeWhile } from './lists.js';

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
    const slips = priced
        .filter((item) => item.mendedAmount)
        .slice(0, MOST_SLIPS_TRIED)
        .map((item) => item.mendedAmount - item.amount);
    const amountOf = (some) => sum(some, (item) => item.amount ?? 0);
    const sums = [
        priced,
        [...priced, ...extras],
        priced.filter((item) => item.amount > 0 && !item.reason),
        priced.filter((item) => !reasonToLeaveOut(item)),
    ]
        .map(amountOf)
        .concat(sum(priced, (item) => item.lastAmount ?? item.amount))
        .flatMap((total) => slips.reduce((all, slip) => [...all, ...all.map((one) => one + slip)], [total]))
        .map(toCents);
    const figures = figuresOutside(items, rows);
    const printed = figures.filter(
        (figure) =>
            figure.value && !figure.percent && (figure.decimals >= 2 || figure.money || figure.row.sumKind),
    );
    const totals = printed.map(({ value }) => toCents(value));
    const slack = 1 + Math.sqrt(priced.length) / 2;
    const isSum = (cents) => sums.some((one) => Math.abs(one - cents) <= slack);
    if (totals.some(isSum)) return 'agrees';

    const parts = [...new Set(totals)].slice(-MOST_PARTS_TRIED);
    const rates = [
        ...new Set(figures.map(({ value }) => value).filter((value) => value && value <= MOST_TAX_RATE)),
    ].slice(-MOST_PARTS_TRIED);
    const isSplit = parts.some((a, at) =>
        parts
            .slice(at + 1)
            .some((b) =>
                sums.some(
                    (one) =>
                        one === a + b ||
                        (parts.length <= MOST_PARTS_IN_THREES && parts.includes(one - a - b)),
                ),
            ),
    );
    if (
        isSplit ||
        parts.some((total) => rates.some((rate) => sums.includes(Math.round(total / (1 + rate / 100)))))
    )
        return 'agrees';
    return printed.some(({ row }) => row.sumKind) ? 'differs' : 'unknown';
}

/** The items before a row that has no quantity and only sums them up, whatever it calls itself. */
export function beforeUnnamedTotal(items) {
    let cents = 0;
    return takeWhile(items, ({ evidence, amount = 0 }, at) => {
        const isTotal = at > 1 && evidence === 'assumed' && cents > 0 && toCents(amount) === cents;
        cents += Math.round(amount * 100);
        return !isTotal;
    });
}
