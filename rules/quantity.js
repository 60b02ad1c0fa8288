import { LIMITS } from './limits.js';

// Sums are made in whole thousandths, so 0.1 + 0.2 kg is exactly 0.3 kg.
export const toThousandths = (quantity) => Math.round(quantity * 1000);
export const fromThousandths = (thousandths) => thousandths / 1000 + 0;

export const addQuantities = (a, b) => fromThousandths(toThousandths(a) + toThousandths(b));
export const subtractQuantities = (a, b) => addQuantities(a, -b);

export const allowsDecimals = (unit) => unit === 'kg' || unit === 'l';

/** Whether a quantity can be counted in this unit: whole numbers, or thousandths of a kg or l. */
export const fitsUnit = (quantity, unit) => allowsDecimals(unit) || toThousandths(quantity) % 1000 === 0;

/** Thousands are set apart by a narrow space, which no country reads as a decimal mark. */
export function formatQuantity(quantity) {
    const [whole, decimals] = String(fromThousandths(toThousandths(quantity))).split('.');
    const grouped = Math.abs(quantity) < 10_000 ? whole : whole.replace(/\B(?=(\d{3})+$)/g, '\u202f');
    return decimals ? `${grouped}.${decimals}` : grouped;
}

/**
 * Reads a typed quantity, with a comma or a point as its decimal mark.
 * @returns {{quantity: number} | {error: string}}
 */
export function parseQuantity(text, unit) {
    const typed = String(text ?? '')
        .trim()
        .replace(/\s(?=\d{3}(\D|$))/g, '');
    if (!typed) return { error: 'Enter a quantity' };
    if (/^[-−]/.test(typed)) return { error: 'A quantity cannot be negative' };
    if (!/^(\d+([.,]\d*)?|[.,]\d+)$/.test(typed)) {
        return { error: `Enter a number such as ${allowsDecimals(unit) ? '12.5' : '12'}` };
    }
    const [whole, decimals = ''] = typed.split(/[.,]/);
    if (whole.length >= 8) return { error: 'That looks like a barcode, not a quantity' };
    const quantity = Number(`${whole}.${decimals}0`);
    if (quantity > LIMITS.quantity) return { error: `The most is ${formatQuantity(LIMITS.quantity)}` };
    // "1.000" pieces may be one or a thousand, so it is refused with the other decimals.
    if (!allowsDecimals(unit) && (decimals.length === 3 || !Number.isInteger(quantity))) {
        return { error: 'Enter a whole number with no comma or point; only kilos and litres take decimals' };
    }
    if (/[1-9]/.test(decimals.slice(3))) return { error: 'Use at most three decimals' };
    return { quantity };
}

const UNIT_WORDS = { pcs: ['pc', 'pcs'], case: ['case', 'cases'] };

/** "12 pcs", "1 case", "2.5 kg" */
export const formatAmount = (quantity, unit) =>
    `${formatQuantity(quantity)}\u00a0${UNIT_WORDS[unit]?.[quantity === 1 ? 0 : 1] ?? unit}`;

/** "12 pcs + 2.5 kg", from `totalsByUnit`. */
export const formatAmounts = (totals) =>
    totals.map(({ quantity, unit }) => formatAmount(quantity, unit)).join(' + ');
