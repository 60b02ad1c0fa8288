import { casesSum, formatQuantity, lineState, subtractQuantities } from '@tallybay/rules';
import { LINE_STATE_LOOK } from '../components/common/index.js';

const NOT_STARTED = { tone: 'neutral', label: 'To count', icon: 'ellipse-outline' };

/** A line's tone, word and icon while it is being received, when nothing is missing yet. */
export function lookOf(line) {
    const state = lineState(line);
    return state === 'missing' ? NOT_STARTED : { tone: state, ...LINE_STATE_LOOK[state] };
}

export const UNIT_LABELS = { pcs: 'Pieces', case: 'Cases', kg: 'Kilos', l: 'Litres' };

export const unitName = (unit, quantity) => (unit === 'case' && quantity !== 1 ? 'cases' : unit);

export const differenceOf = (line) => subtractQuantities(line.receivedQty, line.expectedQty);

/** "+12" or "−1" */
export const signed = (quantity) => `${quantity < 0 ? '−' : '+'}${formatQuantity(Math.abs(quantity))}`;

/** "24 / 36", or just "24" on an extra line. */
export const fraction = ({ receivedQty, expectedQty, isExtra }, between = '/') =>
    `${formatQuantity(receivedQty)}${isExtra ? '' : ` ${between} ${formatQuantity(expectedQty)}`}`;

/** "A-104 · 5 × 12 = 60" */
export const references = (line) => [line.code, casesSum(line)].filter(Boolean).join(' · ');

/** What a screen reader says of a line. */
export const spoken = (line) =>
    `${line.description}, ${fraction(line, 'of')} ${unitName(line.unit, line.expectedQty)}, ${lookOf(line).label}`;
