import { isGtin } from '@tallybay/rules';
import { COUNT_ROLES, MONEY_ROLES, roleOf } from '../headings/roles.js';
import { looksLikeCode } from '../items/codes.js';
import { best, countOf, sample, sum, takeWhile } from '../lists.js';
import { CLEAR, countChanceOf } from '../opinion/chances.js';
import { overlap, widthOf } from '../page/geometry.js';
import { isNote } from '../page/openings.js';
import { hasText, isWord, phrasesOf } from '../page/tokens.js';

const MOST_ROWS_COMPARED = 40;
const LEAST_LIKENESS = 0.6;
const WEIGHT = { arithmetic: 3, count: 2, hint: 1 };
// A number a space from the text before it is probably part of a name, so says little about a row's shape.
const WEIGHT_OF_A_TIGHT_FIGURE = 0.2;
const MOST_HEIGHTS_LEFT_OF_A_HEADING = 3;

/** The numbers of a row that are not in the middle of running text. */
function figuresOf({ tokens }) {
    const isAmidWords = (at) =>
        tokens[at].tight && tokens[at + 1]?.tight && isWord(tokens[at - 1]) && isWord(tokens[at + 1]);
    return tokens.filter((token, at) => token.kind === 'number' && !isAmidWords(at));
}

/** The stretch of page under each heading of these roles, as far as its neighbours on both sides. */
function territories(heading, roles) {
    return (heading?.lines ?? []).flatMap((phrases) =>
        phrases.flatMap((terms, at) => {
            const start = terms.findIndex((term) => roles.includes(roleOf(term.meanings)));
            if (start < 0) return [];
            const furthest = terms[0].left - MOST_HEIGHTS_LEFT_OF_A_HEADING * heading.rows[0].height;
            const next =
                terms.slice(start).find((term) => term.meanings.includes('description')) ??
                phrases[at + 1]?.[0];
            return {
                left: Math.max(phrases[at - 1]?.at(-1).right ?? furthest, furthest),
                right: next?.left ?? Infinity,
            };
        }),
    );
}

const hasBarcode = ({ tokens }) => tokens.some(({ text }) => text.length > 8 && isGtin(text));

/** A barcode, or a number with a unit that stands apart from the text, hints at goods even with no heading. */
function hintsAtGoods({ tokens }) {
    const isCount = (token, at) =>
        token.kind === 'number' &&
        !token.tight &&
        [tokens[at - 1], tokens[at + 1]].some((other) => other?.kind === 'unit');
    return tokens.length > 2 && (tokens.some(isCount) || hasBarcode({ tokens }));
}

/** A code, a name and a figure in cells of their own are all that shows a delivery note whose headings are lost. */
function isListing({ tokens }, figures) {
    const phrases = phrasesOf(tokens);
    const code = tokens.slice(0, 2).find(({ text }) => looksLikeCode(text));
    return (
        Boolean(code) &&
        !isWord(tokens[0]) &&
        phrases.slice(1).some(hasText) &&
        figures.some((figure) => figure !== code && !figure.tight) &&
        !tokens.some(({ text }) => text.endsWith(':'))
    );
}

function findCandidates({ heading, stretches }) {
    const counts = territories(heading, [...COUNT_ROLES, 'unit']);
    const money = territories(heading, MONEY_ROLES);
    return stretches.flatMap((rows) => {
        const first = rows.findIndex((row) => figuresOf(row).length && !row.endsItems);
        const open = takeWhile(
            rows,
            (row, at) => row.page === rows[0].page && (at < first || row.multiplies || !row.endsItems),
        );
        return rows.flatMap((row, at) => {
            const figures = figuresOf(row);
            const isUnderHeading =
                at < open.length &&
                (row.tokens.length > 1 || row.top < rows[at - 1]?.bottom) &&
                !row.endsItems &&
                !row.isBanner &&
                !isNote(row.tokens);
            const fills = (areas) =>
                isUnderHeading &&
                areas.some((area) => figures.some((one) => overlap(area, one) > widthOf(one) / 2));
            const weight =
                (countOf(figures, ({ isFactor }) => isFactor) > 2 ? WEIGHT.arithmetic : 0) +
                (fills(counts) ||
                (!heading &&
                    ((hasBarcode(row) && hasText(row.tokens)) ||
                        figures.some((one) => countChanceOf(one) > CLEAR)))
                    ? WEIGHT.count
                    : 0) +
                (fills(money) || hintsAtGoods(row) || (!heading && isListing(row, figures))
                    ? WEIGHT.hint
                    : 0);
            return weight && figures.length ? { row, figures, weight } : [];
        });
    });
}

const linesUpIn = ({ row, figures }, figure) =>
    figures.some((other) => overlap(figure, other) > (row.isOcr ? -row.characterWidth : 0));

/** How well the figures of two rows line up, from 0 to 1. */
function likeness(a, b) {
    const shared = (one, other) => countOf(one.figures, (figure) => linesUpIn(other, figure));
    const unshared = (one, other) =>
        sum(
            one.figures.filter((figure) => !linesUpIn(other, figure)),
            ({ tight }) => (tight ? WEIGHT_OF_A_TIGHT_FIGURE : 1),
        );
    const both = 2 * Math.min(shared(a, b), shared(b, a));
    return both / (both + unshared(a, b) + unshared(b, a));
}

/**
 * Picks the rows that are surely items, to learn the columns from: the largest family of rows whose figures
 * line up, counting most those that multiply out or stand under the heading for quantities.
 */
export function findSeeds(section) {
    const candidates = findCandidates(section);
    if (!candidates.length) return [];
    const compared = sample(candidates, MOST_ROWS_COMPARED);
    const support = (one, other) => {
        const alike = likeness(one, other);
        return alike >= LEAST_LIKENESS ? other.weight ** 2 * alike : 0;
    };
    const model = best(compared, (one) => one.weight * sum(compared, (other) => support(one, other)));
    const amount = model.figures.findLast((figure) => figure.isFactor);
    const isLikeAmount = ({ number }) => number.decimals === amount.number.decimals && !number.unit;
    const isSure = (one) =>
        one.weight >= Math.min(model.weight, WEIGHT.count) &&
        (!amount ||
            one.row.multiplies ||
            linesUpIn({ ...one, figures: one.figures.filter(isLikeAmount) }, amount));
    return candidates.filter((one) => support(model, one) && isSure(one)).map(({ row }) => row);
}
