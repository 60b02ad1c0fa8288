import { LIMITS } from '@tallybay/rules';
import { isNarrow, isRead } from '../credible.js';
import { countChanceOf, UNLIKELY } from '../opinion/chances.js';
import { absenceIn, openingOf } from '../page/openings.js';
import { textOf } from '../page/tokens.js';

/** A till prints no count for one piece. */
const isSinglePiece = (item, table) =>
    table.isRoll && isNarrow(item) && table.addsUp && table.items.length > 1 && !item.mayHaveCount;

const saysFree = ({ rows }) =>
    rows.some(({ tokens }) => tokens.some((_, at) => openingOf(tokens.slice(at, at + 3)) === 'free'));

const mayBePrice = ({ token }, table) => !table.isCountHeaded && /^\d+[.,]\d\d0?$/.test(token?.text);

export const QUANTITY_CHECKS = [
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
        applies: (item) => item.evidence === 'contradicted',
        confidence: 0.55,
        doubt: () => 'Quantity times price does not give the amount.',
    },
    {
        applies: (item, table) =>
            item.evidence === 'printed' &&
            item.amount === undefined &&
            table.isMostlyProven &&
            !saysFree(item),
        confidence: 0.7,
        doubt: () => 'This line has no amount. It may be free, or part of another line.',
    },
    {
        applies: (item, table) =>
            isRead(item) &&
            !table.isCountHeaded &&
            !(table.isRoll && isNarrow(item)) &&
            !table.hasProof &&
            !item.count.timesBefore &&
            !item.count.token?.isMultiplier,
        confidence: 0.7,
        doubt: () => 'No heading or price shows that this is the quantity.',
    },
    {
        applies: (item, table) =>
            !table.isRoll &&
            item.evidence === 'printed' &&
            item.rivalCount === undefined &&
            countChanceOf(item.count.token) < UNLIKELY,
        confidence: 0.7,
        doubt: () => 'It is not clear that this is the quantity.',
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
        applies: ({ evidence, count }) => evidence !== 'proven' && count.loose,
        confidence: 0.6,
        doubt: ({ count }) => `There may be ${count.loose} loose pieces as well.`,
    },
    {
        applies: ({ evidence, count }) => evidence !== 'proven' && count.isSum,
        confidence: 0.7,
        doubt: () => 'The quantity adds up whole cases and loose pieces.',
    },
    {
        applies: (item, table) => !(table.addsUp && item.evidence === 'proven') && absenceIn(item.rows),
        confidence: 0.6,
        doubt: (item) => `The document says "${textOf(absenceIn(item.rows))}", so this may not have come.`,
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
            (item.evidence !== 'proven' ||
                mayBePrice(item.count, table) ||
                (item.row.isOcr && item.count.decimals === 1)),
        confidence: 0.7,
        doubt: () => 'The quantity is not a whole number, so it is taken as kg.',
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
];
