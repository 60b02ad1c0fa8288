import { COUNT_ROLES } from '../headings/roles.js';
import { isPackSize, packSizeIn } from '../items/packSize.js';
import { countMaking } from '../items/times.js';
import { best } from '../lists.js';
import { overlap } from '../page/geometry.js';
import { readingsOf } from '../page/numbers.js';
import { textOf } from '../page/tokens.js';
import { mendedNumbers } from '../slips.js';
import { likelyMeasureOf } from '../vocabulary/measures.js';
import { explainRow } from './figures.js';

const MEASURE_BY_ROLE = { cases: 'case', pieces: 'pcs', weight: 'kg' };
const DIRECT_FORMS = ['plain', 'adjusted'];

const FIRST_COUNT_BONUS = 0.12;

/** The numbers of a row that may be its quantity, the likeliest first. */
export function countsIn(numbers, { quantity, price, amount }) {
    const others = [...numbers.values()].filter(
        ({ column, role }) => COUNT_ROLES.includes(role) && ![quantity, price, amount].includes(column),
    );
    return [
        numbers.get(quantity) ?? [],
        others.sort((a, b) => COUNT_ROLES.indexOf(a.role) - COUNT_ROLES.indexOf(b.role)),
    ].flat();
}

/** The count that the row's price and amount bear out best, with how they do. */
export function provenCount(numbers, layout) {
    const counts = countsIn(numbers, layout);
    const isPerThousand =
        layout.price?.isPerThousand ||
        [...numbers.values()].some(
            ({ value, per, column }) => (value === 1000 || per === '/1000') && column !== layout.quantity,
        );
    const readings = counts.flatMap((count) => (isPerThousand ? count : readingsOf(count)));
    const options = readings
        .map((count) => ({ count, ...explainRow(numbers, count, layout) }))
        .filter(({ count, form }) =>
            count.column === counts[0].column ? form && form !== 'free' : DIRECT_FORMS.includes(form),
        );
    return best(options, ({ count, proof }) => proof + (count === counts[0] ? FIRST_COUNT_BONUS : 0));
}

/** Whether the printed count would be borne out, had OCR not slipped once in the price or in the amount. */
function fitsWithOneSlip(numbers, count, layout) {
    return [layout.price, layout.amount].some((column) =>
        [...readingsOf(numbers.get(column)), ...mendedNumbers(numbers.get(column))].some((mended) =>
            layout.forms.has(explainRow(new Map(numbers).set(column, mended), count, layout)?.form),
        ),
    );
}

/** The quantity that price and amount imply, if it is a round one. */
function impliedCount(numbers, layout, decimals) {
    const [price, amount] = [numbers.get(layout.price), numbers.get(layout.amount)];
    if (!price?.value || !amount?.value) return undefined;
    const discounts = [...numbers.values()].filter(({ role, value }) => role === 'discount' && value);
    const pack = layout.forms.has('packed')
        ? ([...numbers.values()].find(({ role }) => role === 'pack')?.value ?? 1)
        : 1;
    const fulls = [
        ...discounts.flatMap(({ value }) => [amount.value / (1 - value / 100), amount.value + value]),
        amount.value,
    ];
    return fulls
        .map((full) => ({
            value: Number((full / price.value / pack).toFixed(decimals)),
            column: layout.quantity,
            role: layout.quantity?.role,
        }))
        .find(
            (count) =>
                count.value > 0 &&
                [...DIRECT_FORMS, 'packed'].includes(explainRow(numbers, count, layout)?.form),
        );
}

/** The unit as printed: glued to the count, beside it, or in the nearest column of units. */
function printedUnit({ row, cells }, count, layout) {
    if (count.unit) return count.unit;
    const next = count.token && row.tokens.find((token) => token.left > count.token.left);
    if (
        next?.kind === 'unit' &&
        (next.tight || !layout.names.some((column) => cells.get(column).includes(next)))
    )
        return next.text;
    if (count.column !== layout.quantity || count.role === 'weight') return undefined;
    const column = best(
        layout.columns.filter((one) => one.role === 'unit'),
        (one) => overlap(one, count.column ?? one),
    );
    return cells.get(column)?.findLast((token) => token.kind === 'unit' || token.kind === 'word')?.text;
}

function measureAndPack(entry, { count, pack }, layout) {
    const unit = printedUnit(entry, count, layout);
    const measure =
        (unit && likelyMeasureOf(unit)) ??
        MEASURE_BY_ROLE[count.role] ??
        (count.column?.meanings.includes('weight') ? 'kg' : undefined);
    const valueOf = (...roles) =>
        [...entry.numbers.values()].find(
            ({ role, column }) => roles.includes(role) && column !== count.column,
        )?.value;
    if (pack && pack.role !== 'weight' && isPackSize(pack.value))
        return { unit, measure: 'case', packSize: pack.value };
    const ratio =
        measure === 'case' ? valueOf('pieces', 'quantity') / count.value : count.value / valueOf('cases');
    const packText = textOf(entry.cells.get(layout.columns.find(({ role }) => role === 'pack')) ?? []);
    return { unit, measure, packSize: [valueOf('pack'), packSizeIn(packText), ratio].find(isPackSize) };
}

function chooseCount({ row, numbers, times }, layout) {
    const proven = provenCount(numbers, layout);
    if (proven) return { ...proven, evidence: 'proven' };
    if (times)
        return {
            count: { ...countMaking(times, numbers.get(layout.amount)), unit: times.unit },
            evidence: 'proven',
        };
    const isCharged = numbers.get(layout.amount)?.value > 0;
    const printed = countsIn(numbers, layout).find(({ value }) => value || !isCharged);
    if (printed?.role === 'ordered' && printed.column !== layout.quantity && !isCharged) {
        // An empty "shipped" cell means none, but in a photo it may only have been missed.
        const isOwed = [...numbers.values()].some(
            ({ role, value }) => role === 'outstanding' && value === printed.value,
        );
        return row.isOcr && !isOwed
            ? { count: printed, evidence: 'assumed' }
            : { count: { ...printed, value: 0 }, evidence: 'printed' };
    }
    const isChecked = isCharged && numbers.has(layout.price);
    if (printed && !(row.isOcr && isChecked))
        return { count: printed, evidence: isChecked ? 'contradicted' : 'printed' };
    if (printed && !layout.isProven)
        return {
            count: printed,
            evidence: fitsWithOneSlip(numbers, printed, layout) ? 'proven' : 'contradicted',
        };
    const implied =
        impliedCount(numbers, layout, 0) ??
        (layout.isWeighed
            ? [1, 2, 3].map((decimals) => impliedCount(numbers, layout, decimals)).find(Boolean)
            : undefined);
    const isExcused = printed && fitsWithOneSlip(numbers, printed, layout);
    if (isExcused) return { count: printed, evidence: implied ? 'contradicted' : 'proven' };
    if (implied) return { count: { ...printed, ...implied }, evidence: 'implied' };
    return printed
        ? { count: printed, evidence: 'contradicted' }
        : { count: { value: 1 }, evidence: 'assumed' };
}

/**
 * How much an item row bills. `evidence` says how that is known: `proven` by the arithmetic, `printed` with
 * nothing to check it against, `contradicted` by the arithmetic, `implied` by it alone, or `assumed`.
 */
export function readCount(entry, layout) {
    const choice = chooseCount(entry, layout);
    const { count, evidence } = choice;
    const amount = entry.numbers.get(layout.amount);
    return {
        quantity: count.negative ? -count.value : count.value,
        ordered: [...entry.numbers.values()].find(
            ({ role, value }) => ['ordered', 'outstanding'].includes(role) && value,
        )?.value,
        amount: amount && (amount.negative ? -amount.value : amount.value),
        count,
        evidence,
        ...measureAndPack(entry, choice, layout),
    };
}
