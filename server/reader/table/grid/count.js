import { isFigure, isTimesSign } from '../items/times.js';
import { signed } from '../page/numbers.js';
import { isClearestOf, isOneSlipFrom, withoutPenMinus } from '../slips.js';
import { readMeasure } from './measure.js';
import { countsIn, explainRow, impliedCount, numberWithRole, provenCount, slipIn } from './proof.js';
import { rivalCountOf } from './rivals.js';
import { countOfContents, scatteredCount } from './scattered.js';

const CLEAR_LEAD_IN_SCORE = 0.05;

/** The count that price and amount imply. Some fraction always fits, so one must also look like what was read. */
function likelyImplied(numbers, printed, layout) {
    const implied = (!printed || layout.isProven) && impliedCount(numbers, layout);
    const isLikely =
        implied && (!printed || Number.isInteger(implied.value) || isOneSlipFrom(printed, implied.value));
    return isLikely ? implied : undefined;
}

/** Whether OCR more likely slipped in the count than in the price or amount. */
function isCountAtFault(printed, implied, [price, amount]) {
    const lostItsMark =
        !printed.decimals &&
        price.decimals > 0 &&
        [10, 100, 1000].some((factor) => Math.abs(implied.value * factor - printed.value) < 1);
    const isClearer = ({ token }) => token.confidence > printed.token.confidence + CLEAR_LEAD_IN_SCORE;
    return lostItsMark || [price, amount].every(isClearer);
}

/** Decides between a count that OCR read and the one that the price and amount imply. */
function reconcile(numbers, printed, layout) {
    const implied = likelyImplied(numbers, printed, layout);
    const asImplied = implied && { count: { ...printed, ...implied }, evidence: 'implied' };
    if (!printed) return asImplied ?? { count: { value: 1 }, evidence: 'assumed' };

    const money = [layout.price, layout.amount];
    if (
        implied &&
        isCountAtFault(
            printed,
            implied,
            money.map((column) => numbers.get(column)),
        )
    ) {
        return asImplied;
    }
    const [price, amount] = money.map((column) => slipIn(column, numbers, printed, layout));
    if (!price && !amount) {
        return (!isClearestOf(printed, numbers) && asImplied) || { count: printed, evidence: 'contradicted' };
    }
    const isCertain = !implied || amount?.decimals > numbers.get(layout.amount).decimals;
    return { count: printed, evidence: isCertain ? 'proven' : 'contradicted', mendedAmount: amount?.value };
}

/** The count of a row whose quantity cell is empty, from another column. In a photo it may only have been missed. */
function standIn({ row, numbers }, other, { usual, quantity }) {
    const isOwed = numberWithRole(numbers, 'outstanding')?.value === other.value;
    if (row.isOcr && !isOwed && (usual.includes(quantity) || other.role === 'ordered')) {
        return { count: other.role === 'weight' ? { value: 1 } : other, evidence: 'assumed' };
    }
    return { count: other.role === 'ordered' ? { ...other, value: 0 } : other, evidence: 'printed' };
}

/** A pen tick after "10.00" reads as one more digit, too small for the arithmetic to notice. */
function withoutStrayDigit(count, numbers, layout) {
    const whole = Math.floor(count.value);
    return count.value - whole < 0.01 && explainRow(numbers, { ...count, value: whole }, layout)
        ? whole
        : count.value;
}

/** Whether a row prints the 100 or 1000 that its price is for. */
const statesBase = (numbers, { columns, quantity, price, amount }) =>
    columns.some((column) => column.isPerThousand) ||
    [...numbers].some(
        ([column, { token }]) => ![quantity, price, amount].includes(column) && /^1000?$/.test(token.text),
    );

function chooseCount(entry, layout) {
    const contents = countOfContents(entry, layout);
    if (contents) return contents;
    const { row, numbers } = entry;
    const amount = numbers.get(layout.amount);
    const proven = provenCount(numbers, layout);
    // A decimal mark that OCR lost looks just like a price per hundred.
    const isSlip =
        row.isOcr && proven?.form === 'based' && !layout.forms.has('based') && !statesBase(numbers, layout);
    if (proven && !isSlip) {
        const value = row.isOcr ? withoutStrayDigit(proven.count, numbers, layout) : proven.count.value;
        return {
            count: { ...proven.count, value },
            pack: proven.pack,
            form: proven.form,
            evidence: 'proven',
        };
    }
    const scattered = scatteredCount(entry, layout);
    if (scattered) return scattered;

    const isCharged = amount?.value > 0;
    const isChecked = isCharged && numbers.has(layout.price);
    const printed = countsIn(numbers, layout).find(({ value }) => value || !isCharged);
    const [sign, token] = layout.names.flatMap((column) => entry.cells.get(column)).slice(-2);
    if (!layout.quantity && isFigure(token) && (isTimesSign(sign) || token.number.timesBefore)) {
        return { count: { ...token.number, token, timesBefore: true }, evidence: 'printed' };
    }
    const isOwn = printed?.column === layout.quantity;
    if (!printed || (isChecked && row.isOcr)) return reconcile(numbers, isOwn ? printed : undefined, layout);
    if (!isOwn && !isCharged) return standIn(entry, printed, layout);
    return { count: printed, evidence: isChecked ? 'contradicted' : 'printed' };
}

/** How many come free on top of a count: the 2 of "10+2", or what a column of free goods says. */
function freeWith(count, { numbers }) {
    const listed = numberWithRole(numbers, 'free');
    const free = count.plus?.[0] ?? (listed?.percent ? 0 : listed?.value);
    return Number.isInteger(free) && !count.negative ? free : 0;
}

/**
 * How much an item row delivers. `evidence` says how that is known: `proven` by the arithmetic, `printed` with
 * nothing to check it against, `contradicted` by the arithmetic, `implied` by it alone, or `assumed`.
 */
export function readCount(entry, layout) {
    const choice = chooseCount(entry, layout);
    const { count, evidence, mendedAmount } = choice;
    const amount = entry.numbers.has(layout.amount)
        ? signed(withoutPenMinus(entry.numbers.get(layout.amount)))
        : undefined;
    // Brackets around a quantity, or in a photo a pen's dash beside it, make no return unless the amount agrees.
    const isStroke = entry.row.isOcr
        ? amount > 0 || (amount === undefined && /[-)]$/.test(count.token?.text))
        : amount > 0 && count.token?.text.endsWith(')');
    const measured = readMeasure(entry, choice, layout);
    // One pack that "holds 4.812 kg" was weighed.
    const content = numberWithRole(entry.numbers, 'pack')?.value;
    const weight = measured.measure === 'kg' && count.value === 1 && content % 1 ? content : 1;
    const billed = (isStroke ? count.value : signed(count)) * weight;
    const free = freeWith(count, entry);
    return {
        quantity: billed || free,
        free: billed && free,
        ordered: numberWithRole(entry.numbers, 'ordered', 'outstanding')?.value,
        amount,
        mendedAmount,
        lastAmount: [...entry.numbers.values()]
            .filter(({ role }) => role === 'amount')
            .map(signed)
            .at(-1),
        count,
        evidence,
        form: choice.form,
        rivalCount: rivalCountOf(entry, choice, layout),
        ...measured,
    };
}
