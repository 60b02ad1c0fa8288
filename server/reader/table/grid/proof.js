import { explainAmount } from '../arithmetic.js';
import { COUNT_ROLES } from '../headings/roles.js';
import { best } from '../lists.js';
import { readingsOf } from '../page/numbers.js';
import { mendedNumbers } from '../slips.js';

const ADJUSTER_ROLES = ['discount', 'tax', 'amount', 'price', undefined];
const PACK_ROLES = ['pack', 'pieces', 'cases', 'quantity', 'weight', undefined];
const DIRECT_FORMS = ['plain', 'adjusted'];
// Enough for the quantity column to beat another column in a like form, but not in a simpler one.
const FIRST_COUNT_BONUS = 0.12;

export const numberWithRole = (numbers, ...roles) =>
    [...numbers.values()].find(({ role, value }) => roles.includes(role) && value);

/** Explains a row's amount with `count` as its quantity; see `explainAmount`. */
export function explainRow(numbers, count, { price, amount }) {
    if (!numbers.has(price) || !numbers.has(amount)) return null;
    const others = [...numbers.values()].filter(
        ({ column }) => column !== count.column && column !== price && column !== amount,
    );
    return explainAmount(count.value, numbers.get(price), numbers.get(amount), {
        adjusters: others.filter(({ role }) => ADJUSTER_ROLES.includes(role)),
        packs: others.filter(
            ({ role, percent, value }) =>
                PACK_ROLES.includes(role) && !percent && (role || Number.isInteger(value)),
        ),
    });
}

/** The numbers of a row that may be its quantity, the likeliest first. */
export function countsIn(numbers, { quantity, price, amount }) {
    const rank = ({ column, role }) => (column === quantity ? -1 : COUNT_ROLES.indexOf(role));
    return [...numbers.values()]
        .filter(({ percent }) => !percent)
        .filter(
            ({ column, role }) =>
                column === quantity || (COUNT_ROLES.includes(role) && column !== price && column !== amount),
        )
        .sort((a, b) => rank(a) - rank(b));
}

/** The count that the row's price and amount bear out best, with how they do. */
export function provenCount(numbers, layout) {
    const counts = countsIn(numbers, layout);
    // At a price per thousand, "2.000" multiplies out as 2 just as well.
    const isPerThousand = layout.columns.some((column) => column.isPerThousand);
    const options = counts
        .flatMap((count) => (isPerThousand ? count : readingsOf(count)))
        .map((count) => ({ count, ...explainRow(numbers, count, layout) }))
        .filter(({ count, form }) =>
            count.column === counts[0].column ? form && form !== 'free' : DIRECT_FORMS.includes(form),
        );
    const found = best(options, ({ count, proof }) => proof + (count === counts[0] ? FIRST_COUNT_BONUS : 0));
    // Pieces that a number before them multiplies are the pieces of one pack.
    const { count, pack } = found ?? {};
    const isSwapped = count?.role === 'pieces' && pack && !pack.role && pack.token.left < count.token.left;
    return isSwapped ? { ...found, count: pack, pack: { ...count, role: 'pack' } } : found;
}

/** The number that `column` would hold if OCR had slipped once there and `count` were right. */
export const slipIn = (column, numbers, count, layout) =>
    [...readingsOf(numbers.get(column)), ...mendedNumbers(numbers.get(column))].find((mended) =>
        layout.forms.has(explainRow(new Map(numbers).set(column, mended), count, layout)?.form),
    );

/** The quantity that price and amount imply, if it is one that the table could have printed. */
export function impliedCount(numbers, layout) {
    const [price, amount] = [numbers.get(layout.price), numbers.get(layout.amount)];
    if (!price?.value || !amount?.value) return undefined;
    const discount = numberWithRole(numbers, 'discount')?.value ?? 0;
    const pack = (layout.forms.has('packed') && numberWithRole(numbers, 'pack')?.value) || 1;
    const exact = [amount.value / (1 - discount / 100), amount.value + discount, amount.value].map(
        (full) => full / price.value / pack,
    );
    return [0, layout.countDecimals]
        .flatMap((decimals) => exact.map((value) => Number(value.toFixed(decimals))))
        .map((value) => ({ value, column: layout.quantity, role: layout.quantity?.role }))
        .find(
            (count) =>
                count.value > 0 &&
                [...DIRECT_FORMS, 'packed'].includes(explainRow(numbers, count, layout)?.form),
        );
}
