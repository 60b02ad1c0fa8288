import { isGtin } from '@tallybay/rules';
import { COUNT_ROLES, MONEY_ROLES, roleOf } from '../headings/roles.js';
import { best, countOf, sample, sum, takeWhile } from '../lists.js';
import { overlap, widthOf } from '../page/geometry.js';
import { isNote } from '../page/openings.js';

const MOST_ROWS_COMPARED = 40;
const LEAST_LIKENESS = 0.6;
const WEIGHT = { arithmetic: 3, count: 2, money: 1 };

/** The numbers of a row that are not part of running text. */
const figuresOf = ({ tokens }) =>
    tokens.filter(
        (token, at) =>
            token.kind === 'number' &&
            !(
                token.tight &&
                tokens[at - 1].kind === 'word' &&
                tokens[at + 1]?.tight &&
                tokens[at + 1].kind === 'word'
            ),
    );

/** The stretch of page under each heading of these roles, as far as its neighbours on both sides. */
function territories(heading, roles) {
    return (heading?.lines ?? []).flatMap((phrases) =>
        phrases.flatMap((terms, at) =>
            terms.some((term) => roles.includes(roleOf(term.meanings)))
                ? {
                      left: Math.max(
                          phrases[at - 1]?.at(-1).right ?? -Infinity,
                          terms[0].left - 3 * heading.rows[0].height,
                      ),
                      right: phrases[at + 1]?.[0].left ?? Infinity,
                  }
                : [],
        ),
    );
}

/** A barcode, or a number with a unit that stands apart from the text, marks goods even with no heading. */
const looksCounted = ({ tokens }) =>
    tokens.length > 2 &&
    tokens.some(
        (token, at) =>
            (token.text.length > 8 && isGtin(token.text)) ||
            (token.kind === 'number' &&
                !token.tight &&
                [tokens[at - 1], tokens[at + 1]].some((other) => other?.kind === 'unit')),
    );

function likeness(a, b) {
    const reach = a.row.isOcr ? -a.row.characterWidth : 0;
    const isShared = (others) => (figure) => others.some((other) => overlap(figure, other) > reach);
    const shared = Math.min(countOf(a.figures, isShared(b.figures)), countOf(b.figures, isShared(a.figures)));
    const unshared = (one, other) =>
        sum(one.figures, (figure) => (isShared(other.figures)(figure) ? 0 : figure.tight ? 0.2 : 1));
    return (2 * shared) / (2 * shared + unshared(a, b) + unshared(b, a));
}

/**
 * Picks the rows that are surely items, to learn the columns from: the largest family of rows whose figures
 * line up, counting most those that multiply out or stand under the headings for quantity and money.
 */
export function findSeeds({ heading, stretches }) {
    const counts = territories(heading, [...COUNT_ROLES, 'unit']);
    const money = territories(heading, MONEY_ROLES);
    const candidates = stretches.flatMap((rows) => {
        const first = rows.findIndex((row) => figuresOf(row).length);
        const open = new Set(
            takeWhile(
                rows,
                (row, at) => row.page === rows[0].page && (at < first || row.multiplies || !row.endsItems),
            ),
        );
        return rows.flatMap((row) => {
            const figures = figuresOf(row);
            const fills = (areas) =>
                open.has(row) &&
                row.tokens.length > 1 &&
                !isNote(row.tokens) &&
                areas.some((area) => figures.some((figure) => overlap(area, figure) > widthOf(figure) / 2));
            const weight =
                (row.multiplies ? WEIGHT.arithmetic : 0) +
                (fills(counts) ? WEIGHT.count : 0) +
                (fills(money) || looksCounted(row) ? WEIGHT.money : 0);
            return weight && figures.length ? { row, figures, weight } : [];
        });
    });
    const compared = sample(candidates, MOST_ROWS_COMPARED);
    const isAlike = (a, b) => likeness(a, b) >= LEAST_LIKENESS;
    const model = best(
        compared,
        (one) =>
            one.weight *
            sum(compared, (other) => (isAlike(one, other) ? other.weight ** 2 * likeness(one, other) : 0)),
    );
    return candidates
        .filter((one) => isAlike(model, one) && (one.weight > WEIGHT.money || model.weight === WEIGHT.money))
        .map(({ row }) => row);
}
