import { addQuantities, allowsDecimals, toThousandths } from './quantity.js';

/** The five states, problems first. */
export const LINE_STATES = ['missing', 'partial', 'over', 'extra', 'correct'];

export function lineState({ expectedQty, receivedQty, isExtra }) {
    if (isExtra) return 'extra';
    const received = toThousandths(receivedQty);
    const expected = toThousandths(expectedQty);
    if (received === 0) return 'missing';
    if (received === expected) return 'correct';
    return received < expected ? 'partial' : 'over';
}

/** An extra line whose scans were all taken back is no part of the delivery. */
export const isPartOfDelivery = (line) => !line.isExtra || line.receivedQty > 0;

/** A delivery's lines under each of the five states. */
export function groupByState(lines) {
    const groups = Object.fromEntries(LINE_STATES.map((state) => [state, []]));
    for (const line of lines.filter(isPartOfDelivery)) groups[lineState(line)].push(line);
    return groups;
}

/**
 * A tally is a receipt in figures: its lines per state, how many of them are `measured` in kg or l,
 * and the units `expected` and `received`.
 */
export const EMPTY_TALLY = Object.freeze({
    ...Object.fromEntries(LINE_STATES.map((state) => [state, 0])),
    measured: 0,
    expected: 0,
    received: 0,
});

function countLine(tally, line, sign) {
    if (!line || !isPartOfDelivery(line)) return tally;
    tally[lineState(line)] += sign;
    if (allowsDecimals(line.unit)) tally.measured += sign;
    tally.expected = addQuantities(tally.expected, sign * line.expectedQty);
    // Capped, so that a surplus on one line never hides a shortage on another.
    tally.received = addQuantities(tally.received, sign * Math.min(line.receivedQty, line.expectedQty));
    return tally;
}

export const tallyLines = (lines) =>
    lines.reduce((tally, line) => countLine(tally, line, 1), { ...EMPTY_TALLY });

/** The tally after one line changed, without a look at the others. A line that joins has no `before`. */
export const retally = (tally, before, after) => countLine(countLine({ ...tally }, before, -1), after, 1);

export const countDiscrepancies = (tally) => tally.missing + tally.partial + tally.over + tally.extra;

export const countLines = (tally) => tally.correct + countDiscrepancies(tally);

export const hasGoods = (tally) => countLines(tally) > tally.missing;

/** Sums `quantityOf(line)` for each unit apart, since pieces and kilograms do not add up. */
export function totalsByUnit(lines, quantityOf) {
    const totals = new Map();
    for (const line of lines) {
        totals.set(line.unit, addQuantities(totals.get(line.unit) ?? 0, quantityOf(line)));
    }
    return [...totals].map(([unit, quantity]) => ({ unit, quantity }));
}
