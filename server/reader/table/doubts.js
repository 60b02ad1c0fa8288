import { LIMITS } from '@tallybay/rules';
import { isProven } from './credible.js';
import { countOf, median, mostOf, sum } from './lists.js';
import { hasText, shapeOf } from './page/tokens.js';
import { spell } from './vocabulary/lexicon.js';

// OCR scores below which a field is doubted, where nothing else vouches for it.
const LEAST_SCORE = { code: 0.95, count: 0.97, name: 0.72 };
const LEAST_CODES_ALIKE = { count: 3, share: 0.7 };

const meanScore = (tokens) =>
    sum(tokens, (token) => token.confidence * token.text.length) / sum(tokens, (token) => token.text.length);

/** A till prints no count for one piece. In a photo, an item's second row may be a count that was misread. */
const isSinglePiece = ({ row, rows }, table) =>
    table.isRoll && table.addsUp && table.items.length > 1 && !(row.isOcr && rows.length > 1);

const textRowsOf = ({ rows }) => countOf(rows, ({ tokens }) => hasText(tokens));
const mayBePrice = ({ token }, table) => !table.isCountHeaded && /^\d+[.,]\d\d0?$/.test(token?.text);

// Each check has the confidence that is left when it applies, and what the receiver is told.
const CHECKS = [
    {
        applies: (item, table) => item.evidence === 'assumed' && !isSinglePiece(item, table),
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
        applies: (item) => item.rivalCount !== undefined,
        confidence: 0.7,
        doubt: (item) => `The quantity could also be ${item.rivalCount}.`,
    },
    {
        applies: (item, table) =>
            item.evidence === 'printed' && item.amount > 0 && table.isMostlyProven && !table.isRoll,
        confidence: 0.75,
        doubt: () => 'No price was found to check the quantity against.',
    },
    {
        applies: (item) => item.free,
        confidence: 0.75,
        doubt: (item) => `The quantity includes ${item.free} free.`,
    },
    {
        applies: (item) => item.measure === 'other' && !Number.isInteger(item.quantity),
        confidence: 0.75,
        doubt: (item) => `The invoice counts this in "${item.unit}". Check the unit.`,
    },
    {
        applies: (item, table) =>
            !Number.isInteger(item.quantity) &&
            !['kg', 'l', 'other'].includes(item.measure) &&
            (item.evidence !== 'proven' || mayBePrice(item.count, table)),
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
        applies: (item, table) => table.oddCodes.has(item.code),
        confidence: 0.75,
        doubt: () => 'The code does not look like the others.',
    },
    {
        applies: (item) => item.code && item.isCodeGuessed,
        confidence: 0.75,
        doubt: () => 'No heading shows that this is the code.',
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
        applies: (item, table) => table.total === 'differs' && textRowsOf(item) > table.usualTextRows,
        confidence: 0.75,
        doubt: () => 'This may be two lines read as one.',
    },
    {
        applies: (item, table) => table.sharedCodes.has(item.code),
        confidence: 0.75,
        doubt: () => 'Other goods have the same code.',
    },
    { applies: (item) => !item.description, confidence: 0.4, doubt: () => 'No description was found.' },
    {
        applies: (item) => item.description && !/(\p{L}\P{L}*){3}/u.test(item.description),
        confidence: 0.7,
        doubt: () => 'Part of the description may be missing.',
    },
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

/** The codes whose shape no other has, in a table where most have the same. */
function oddCodes(items) {
    const codes = items.flatMap(({ code }) => code || []);
    const counts = new Map();
    for (const shape of codes.map(shapeOf)) counts.set(shape, (counts.get(shape) ?? 0) + 1);
    const isUniform =
        Math.max(...counts.values()) >=
        Math.max(LEAST_CODES_ALIKE.count, LEAST_CODES_ALIKE.share * codes.length);
    return new Set(codes.filter((code) => isUniform && counts.get(shapeOf(code)) === 1));
}

/** Makes the function that says how far an item of this table can be trusted, with a sentence for each doubt. */
export function judgeFor(table, { total, isCredit }) {
    const { items } = table;
    const addsUp = total === 'agrees';
    const charged = items.filter((item) => item.amount);
    const context = {
        ...table,
        total,
        addsUp,
        usualTextRows: median(items.map(textRowsOf)),
        isCredit,
        sharedCodes: sharedCodes(items),
        oddCodes: oddCodes(items),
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
