import { LIMITS } from '@tallybay/rules';
import { mostOf, sum } from './lists.js';
import { spell } from './vocabulary/lexicon.js';

// OCR scores below which a field is doubted, where nothing else vouches for it.
const LEAST_SCORE = { code: 0.85, count: 0.9, name: 0.72 };

const meanScore = (tokens) =>
    sum(tokens, (token) => token.confidence * token.text.length) / sum(tokens, (token) => token.text.length);

// Each check has the confidence that is left when it applies, and what the receiver is told.
const CHECKS = [
    {
        applies: (item, table) =>
            item.evidence === 'assumed' && !(table.isRoll && table.addsUp && table.items.length > 1),
        confidence: 0.4,
        doubt: (item) => `No quantity was found, so ${item.quantity} is assumed.`,
    },
    {
        applies: (item, table) => item.evidence === 'implied' && (item.count.token || !table.addsUp),
        confidence: 0.65,
        doubt: () => 'The quantity was worked out from the price and the amount.',
    },
    {
        applies: (item, table) =>
            item.evidence === 'contradicted' &&
            (item.row.isOcr || !table.isCountHeaded || table.isMostlyProven),
        confidence: 0.55,
        doubt: () => 'Quantity times price does not give the amount.',
    },
    {
        applies: ({ evidence, count }) =>
            evidence === 'printed' && (count.token.isRepaired || count.token.confidence < LEAST_SCORE.count),
        confidence: 0.6,
        doubt: () => 'The quantity was hard to read.',
    },
    {
        applies: (item, table) =>
            item.evidence === 'printed' && item.amount === undefined && table.isMostlyProven,
        confidence: 0.7,
        doubt: () => 'This line has no amount. It may be free, or part of another line.',
    },
    {
        applies: (item, table) =>
            item.evidence === 'printed' &&
            !table.isCountHeaded &&
            !table.isRoll &&
            !table.hasProof &&
            !item.count.timesBefore,
        confidence: 0.7,
        doubt: () => 'No heading or price shows that this is the quantity.',
    },
    {
        applies: ({ evidence, count }) => evidence !== 'proven' && count.guessed,
        confidence: 0.6,
        doubt: ({ count }) => `The quantity could also mean ${count.otherwise.value}.`,
    },
    {
        applies: (item) => item.measure === 'other' && !Number.isInteger(item.quantity),
        confidence: 0.75,
        doubt: (item) => `The invoice counts this in "${item.unit}". Check the unit.`,
    },
    {
        applies: (item) =>
            !Number.isInteger(item.quantity) &&
            !['kg', 'l', 'other'].includes(item.measure) &&
            item.evidence !== 'proven',
        confidence: 0.7,
        doubt: () => 'The quantity is not a whole number, so it is taken as kg.',
    },
    {
        applies: (item, table) =>
            item.row.isOcr && (item.badBarcode || (!item.barcode && table.isMostlyBarcoded)),
        confidence: 0.6,
        doubt: (item) =>
            item.barcode ? 'One digit of the barcode was unclear.' : 'The barcode could not be read.',
    },
    {
        applies: ({ code, rivalCode }) => code && rivalCode && rivalCode !== code,
        confidence: 0.75,
        doubt: (item) => `The code could also be ${item.rivalCode}.`,
    },
    {
        applies: (item) => item.codeConfidence < LEAST_SCORE.code,
        confidence: 0.7,
        doubt: () => 'The code was hard to read.',
    },
    {
        applies: (item, table) => !item.code && (!item.barcode || item.row.isOcr) && table.isMostlyCoded,
        confidence: 0.7,
        doubt: () => 'No code was found, though other lines have one.',
    },
    {
        applies: (_, table) => table.isCredit,
        confidence: 0.5,
        doubt: () => 'The document shows this as returned or credited.',
    },
    {
        applies: (item) => Math.abs(item.quantity) > LIMITS.quantity,
        confidence: 0.3,
        doubt: () => 'The printed quantity is too large to count.',
    },
    {
        applies: (item) => item.isNameUnsure,
        confidence: 0.7,
        doubt: () => 'The description may belong to the line above or below.',
    },
    {
        applies: (item, table) => table.sharedCodes.has(item.code),
        confidence: 0.75,
        doubt: () => 'Other goods have the same code.',
    },
    { applies: (item) => !item.description, confidence: 0.4, doubt: () => 'No description was found.' },
    {
        applies: (item) => item.description && meanScore(item.nameTokens) < LEAST_SCORE.name,
        confidence: 0.7,
        doubt: () => 'The description was hard to read.',
    },
];

export const UNDOUBTED = { confidence: 0.85, doubts: [] };
const EARNED = { byArithmetic: 0.1, byTotal: 0.04 };

/** The codes that stand beside unlike names, as a lot or a tax class would. */
function sharedCodes(items) {
    const startOf = ({ description }) => spell(description).slice(0, 2);
    const starts = new Map(items.map((item) => [item.code, startOf(item)]));
    return new Set(
        items.filter((item) => item.code && starts.get(item.code) !== startOf(item)).map(({ code }) => code),
    );
}

/** Makes the function that says how far an item of this table can be trusted, with a sentence for each doubt. */
export function judgeFor(table, { addsUp, isCredit }) {
    const { items } = table;
    const isProven = (item) => item.evidence === 'proven';
    const charged = items.filter((item) => item.amount);
    const context = {
        ...table,
        addsUp,
        isCredit,
        sharedCodes: sharedCodes(items),
        hasProof: items.some(isProven),
        isMostlyProven: mostOf(charged, isProven),
        isMostlyCoded: mostOf(items, (item) => item.code),
        isMostlyBarcoded: mostOf(items, (item) => item.barcode),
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
