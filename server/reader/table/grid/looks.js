import { best, mean, shareOf } from '../lists.js';
import { countChanceOf } from '../opinion/chances.js';
import { measureOf } from '../vocabulary/measures.js';

const LEAST_COUNT_LIKENESS = 0.55;
const WEIGHT_OF_CHANCE = 3;
const LARGEST_USUAL_COUNT = 1000;

/** How much a column's cells look like counts and unlike money, to the eye and to the network. */
export function countLikeness(column, columns, rows) {
    const numbers = rows.flatMap((row) => row.get(column) ?? []);
    const at = columns.indexOf(column);
    const units = [columns[at + 1], columns[at - 1]].find((other) => other?.role === 'unit');
    const weighed = shareOf(units?.leaders ?? [], ({ text }) => ['kg', 'other'].includes(measureOf(text)));
    const fractionsTo = (places) =>
        shareOf(numbers, ({ value, decimals }) => decimals === places && (2 * value) % 1);
    return (
        (units ? (units.left > column.left ? 0.3 : 0.2) : 0) +
        WEIGHT_OF_CHANCE * mean(numbers, ({ token }) => countChanceOf(token)) +
        0.7 * shareOf(numbers, (number) => Number.isInteger(number.value)) +
        0.3 * shareOf(numbers, (number) => number.decimals !== 2) +
        0.9 * Math.min(weighed, fractionsTo(3)) -
        0.6 * Math.max(0, fractionsTo(2) - weighed) -
        2 * shareOf(numbers, (number) => number.money || number.percent)
    );
}

/** The unheaded column that looks most like counts, where neither headings nor arithmetic name one. */
export function byLooks(columns, rows) {
    const holdsCounts = (column) =>
        shareOf(
            rows,
            (numbers) => numbers.get(column)?.value > 0 && numbers.get(column).value < LARGEST_USUAL_COUNT,
        ) > 0.7;
    const spare = columns.filter((column) => !column.role && holdsCounts(column));
    const options = spare.filter((column) => countLikeness(column, columns, rows) >= LEAST_COUNT_LIKENESS);
    // What was delivered follows what was ordered, and pieces follow cases.
    return best(options.toReversed(), (column) => countLikeness(column, columns, rows));
}

/** A column with no telling heading that mostly repeats the quantity. */
export const twinOf = (quantity, columns, rows) =>
    columns.find(
        (column) =>
            column !== quantity &&
            [undefined, 'quantity'].includes(column.role) &&
            shareOf(
                rows,
                (numbers) =>
                    numbers.has(column) && numbers.get(column).value === numbers.get(quantity)?.value,
            ) >= 0.5,
    );
