import { countMaking, findTimes, isFigure, isTimesSign } from '../items/times.js';
import { sum } from '../lists.js';
import { HEADING_WORDS } from '../vocabulary/headingWords.js';
import { explainRow, numberWithRole } from './proof.js';
import { casesWithLoose } from './strokes.js';

const LEAST_PROOF = 0.8;

const isDiscountRate = ({ number }, at, tokens) =>
    number?.percent &&
    [tokens[at - 1], tokens[at + 1]].some((word) => HEADING_WORDS.meaningOf(word?.spelling) === 'discount');

/** An item's main row, with any price, discount, tax or amount that is printed on another of its rows. */
export function withStrayFigures({ item, above, below }, { columns, quantity, price, amount }) {
    const numbers = new Map(item.numbers);
    const others = [...below, ...above].filter((entry) => !entry.isCharge);
    const adjusters = columns.filter(({ role }) => role === 'discount' || role === 'tax');
    for (const column of [price, amount, ...adjusters]) {
        const holder = [item, ...others].find((entry) => entry.numbers.has(column));
        if (holder) numbers.set(column, holder.numbers.get(column));
    }
    const token = others.flatMap(({ row }) => row.tokens).find(isDiscountRate);
    if (token && !numberWithRole(numbers, 'discount')) {
        const column = { role: 'discount' };
        numbers.set(column, { ...token.number, ...column, token, column });
    }
    return {
        row: item.row,
        cells: item.cells,
        numbers,
        countsBelow: below.flatMap((entry) => entry.numbers.get(quantity) ?? []),
        cellBelow: below[0]?.cells.get(quantity),
        otherRows: others.map((entry) => entry.row),
    };
}

const ifProven = (count, { numbers }, layout) =>
    explainRow(numbers, count, layout)?.proof > LEAST_PROOF && { count, evidence: 'proven' };

/** The count of a "2 x 1.50" that keeps to no column. A 1 makes any amount, so it overrules no printed quantity. */
function spelledOutCount({ row, numbers, otherRows = [] }, layout) {
    const amount = numbers.get(layout.amount);
    const isPriceFirst = ({ count }) =>
        count === numbers.get(layout.price)?.token && count.number.decimals > 1;
    const all = [row, ...otherRows]
        .flatMap(({ tokens }) => findTimes(tokens) ?? [])
        .map((one) => (isPriceFirst(one) && !one.unit ? { count: one.price, price: one.count } : one));
    const telling = all.filter(({ count }) => count.number.value !== 1 || !numbers.has(layout.quantity));
    const times = telling.find((one) => countMaking(one, amount));
    if (times) {
        return {
            count: { ...countMaking(times, amount), unit: times.unit, token: times.count },
            evidence: 'proven',
        };
    }
    const free = amount?.value === 0 && all.find(({ price }) => price.number.value === 0);
    return free && { count: { ...free.count.number, token: free.count }, evidence: 'printed' };
}

/** Under a count may stand what was shipped of it, or the counts of further lots at the same amount. */
function stackedCount(entry, layout) {
    const { numbers, countsBelow = [] } = entry;
    const first = numbers.get(layout.quantity);
    if (!first || !countsBelow.length) return undefined;
    const all = { ...first, value: sum([first, ...countsBelow], ({ value }) => value) };
    return ifProven(countsBelow[0], entry, layout) || ifProven(all, entry, layout);
}

/** Cases may be billed by a weight that stands on another of their rows. */
function weighedCount(entry, layout) {
    const { row, numbers, otherRows = [] } = entry;
    const count = numbers.get(layout.quantity);
    const isWeight = ({ number }) =>
        number?.value % 1 && explainRow(numbers, number, layout)?.form === 'plain';
    return (
        count?.value > 0 &&
        !row.isOcr &&
        otherRows.some(({ tokens }) => tokens.some(isWeight)) && { count, evidence: 'proven' }
    );
}

/** The count of an item whose quantity cell does not give it alone. */
export const scatteredCount = (entry, layout) =>
    spelledOutCount(entry, layout) ||
    casesWithLoose(entry, layout) ||
    stackedCount(entry, layout) ||
    weighedCount(entry, layout);

/** The 7.5 kg of "3 x 2.5 kg", if the price is for one kg. */
export function countOfContents(entry, layout) {
    const { row, numbers } = entry;
    const own = numbers.get(layout.quantity);
    const at = row.tokens.findIndex(
        (token, index, all) =>
            isTimesSign(token) && own && [all[index - 1], all[index + 1]].includes(own.token),
    );
    const [packs, , content, next] = at > 0 ? row.tokens.slice(at - 1) : [];
    if (!isFigure(packs) || !isFigure(content)) return undefined;
    const unit = content.number.unit ?? (next?.kind === 'unit' && next.text);
    const count = { ...own, value: packs.number.value * content.number.value, unit, role: 'quantity' };
    return unit && !explainRow(numbers, count, layout)?.pack && ifProven(count, entry, layout);
}
