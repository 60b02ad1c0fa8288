import { sum } from '../lists.js';

// OCR scores below which a field is doubted.
const LEAST_SCORE = { count: 0.97, code: 0.95, name: 0.72 };

const meanScore = (tokens) =>
    sum(tokens, (token) => token.confidence * token.text.length) / sum(tokens, (token) => token.text.length);

/** The doubts that rest on what OCR saw. */
export const PHOTO_CHECKS = [
    {
        applies: ({ evidence, count }) =>
            evidence === 'printed' && (count.token.isRepaired || count.token.confidence < LEAST_SCORE.count),
        confidence: 0.6,
        doubt: () => 'The quantity was hard to read.',
    },
    {
        applies: (item, table) =>
            item.row.isOcr && (item.badBarcode || (!item.barcode && table.isMostlyBarcoded)),
        confidence: 0.6,
        doubt: (item) =>
            item.barcode ? 'One digit of the barcode was unclear.' : 'The barcode could not be read.',
    },
    {
        applies: (item) => item.codeConfidence < LEAST_SCORE.code,
        confidence: 0.7,
        doubt: () => 'The code was hard to read.',
    },
    {
        applies: (item) => item.description && meanScore(item.nameTokens) < LEAST_SCORE.name,
        confidence: 0.7,
        doubt: () => 'The description was hard to read.',
    },
];
