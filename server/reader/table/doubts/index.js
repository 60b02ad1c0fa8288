import { isProven } from '../credible.js';
import { isMoney } from '../items/times.js';
import { IDENTITY_CHECKS, namingHabitsOf } from './identity.js';
import { PHOTO_CHECKS, photoTraitsOf } from './photo.js';
import { QUANTITY_CHECKS } from './quantity.js';

// Each check has the confidence that is left when it applies, and what the receiver is told.
const CHECKS = [...QUANTITY_CHECKS, ...PHOTO_CHECKS, ...IDENTITY_CHECKS];

export const UNDOUBTED = { confidence: 0.85, doubts: [] };
const EARNED = { byArithmetic: 0.1, byTotal: 0.04 };

/** Small whole numbers multiply out by chance, and a rate does so like a count at a price per 100. */
const isTelling = (item, addsUp) =>
    isProven(item) && item.form !== 'based' && (addsUp || item.row.tokens.some(isMoney));

/** Makes the function that says how far an item of this table can be trusted, with a sentence for each doubt. */
export function judgeFor(table, { total, isCredit, isMostlyProven }) {
    const { items } = table;
    const addsUp = total === 'agrees';
    const context = {
        ...table,
        ...namingHabitsOf(items),
        ...photoTraitsOf(items),
        total,
        addsUp,
        isCredit,
        hasProof: items.some((item) => isTelling(item, addsUp)),
        isMostlyProven,
    };
    return (item) => {
        const failed = CHECKS.filter((check) => check.applies(item, context));
        const earned =
            UNDOUBTED.confidence + (isProven(item) ? EARNED.byArithmetic : 0) + (addsUp ? EARNED.byTotal : 0);
        return {
            confidence: Math.round(100 * Math.min(earned, ...failed.map((check) => check.confidence))) / 100,
            doubts: failed.map((check) => check.doubt(item)),
        };
    };
}
