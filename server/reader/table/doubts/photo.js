import { median, shareOf } from '../lists.js';
import { middleOf } from '../page/geometry.js';
import { meanByLength } from '../page/tokens.js';

// OCR scores below which a field is doubted.
const LEAST_SCORE = { count: 0.97, code: 0.9, name: 0.65, word: 0.85 };
const MOST_SHARE_UNCLEAR = 0.25;
// In text heights, between a line's quantity and the start of its name.
const MOST_DRIFT = { one: 0.55, several: 0.4 };

const meanScore = (tokens) => meanByLength(tokens, ({ confidence }) => confidence);

const driftOf = ({ row, count: { token }, nameTokens: [name] }) =>
    row.isOcr && [token, name].every((one) => row.tokens.includes(one))
        ? (middleOf(token) - middleOf(name)) / row.height
        : 0;

/** What a table shows of its photo as a whole. Figures that slipped by a row leave the first or last without a name. */
export function photoTraitsOf(items) {
    const tokens = items.flatMap(({ row }) => row.tokens).filter(({ kind }) => kind !== 'mark');
    // Some forms print all their figures a little lower than their names.
    const usualDrift = median(items.map(driftOf));
    const driftingBy = (most) => items.filter((item) => Math.abs(driftOf(item) - usualDrift) > most);
    const hasNamelessEnd =
        items.length > 2 &&
        [items[0], items.at(-1)].some(
            (item) => item.row.isOcr && !item.description && !item.code && item.count.token,
        );
    return {
        isBlurred: shareOf(tokens, ({ confidence }) => confidence < LEAST_SCORE.word) > MOST_SHARE_UNCLEAR,
        hasMixedMarks: items.some(
            (item) => item.row.isOcr && item.evidence !== 'proven' && item.count.guessed,
        ),
        mayHaveSlipped: hasNamelessEnd || driftingBy(MOST_DRIFT.several).length > 1,
        drifting: new Set(driftingBy(MOST_DRIFT.one)),
    };
}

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
            item.row.isOcr &&
            (item.badBarcode || (!item.barcode && table.isMostlyBarcoded && item.measure !== 'kg')),
        confidence: 0.6,
        doubt: (item) =>
            item.badBarcode
                ? 'The barcode could not be read.'
                : 'No barcode was found, though other lines have one.',
    },
    {
        applies: ({ evidence, count }, table) =>
            table.hasMixedMarks && evidence === 'printed' && count.otherwise && !count.guessed,
        confidence: 0.6,
        doubt: ({ count }) => `The quantity could also mean ${count.otherwise.value}.`,
    },
    {
        applies: (item) => item.codeConfidence < LEAST_SCORE.code,
        confidence: 0.7,
        doubt: () => 'The code was hard to read.',
    },
    {
        applies: (_, table) => table.isBlurred,
        confidence: 0.75,
        doubt: () => 'Much of the table was hard to read.',
    },
    {
        applies: (item, table) => table.mayHaveSlipped || table.drifting.has(item),
        confidence: 0.7,
        doubt: () => 'The quantity may belong to the line above or below.',
    },
    {
        applies: (item) => item.description && meanScore(item.nameTokens) < LEAST_SCORE.name,
        confidence: 0.7,
        doubt: () => 'The description was hard to read.',
    },
];
