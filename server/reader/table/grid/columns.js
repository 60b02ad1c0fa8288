import { isGtin } from '@tallybay/rules';
import { roleOf } from '../headings/roles.js';
import { best, countOf, median, shareOf, splitRuns } from '../lists.js';
import { overlap, widthOf } from '../page/geometry.js';
import { lettersIn } from '../page/tokens.js';

// The share of rows that may run across a gutter, as an overlong name does.
const MOST_CROSSING_SHARE = 0.15;
const LEAST_ROWS_TO_SHOW_A_COLUMN = 3;
const UNIFORM_SHARE = 0.8;
const OCR_EDGE_ERROR = 0.3;

/** The spans that more than `floor` of the boxes cover. */
function coveredSpans(boxes, floor) {
    const edges = boxes
        .flatMap(({ left, right }) => [
            [left, 1],
            [right, -1],
        ])
        .sort((a, b) => a[0] - b[0] || b[1] - a[1]);
    const spans = [];
    let depth = 0;
    for (const [at, step] of edges) {
        depth += step;
        if (step > 0 && depth === floor + 1) spans.push({ left: at, right: at, entries: [] });
        if (step < 0 && depth === floor) spans.at(-1).right = at;
    }
    return spans;
}

/** Cuts the rows at every gutter that runs through nearly all of them, however narrow. */
function findStrips(rows) {
    // In "2 Tea" over "12 Jam" the names start unevenly, so only the counts' first digits mark their column.
    const countsLead = rows.every(
        ({ tokens: [first, next], characterWidth }) =>
            /^\d{1,3}x?$/.test(first.text) &&
            next?.tight &&
            Math.abs(first.left - rows[0].left) < characterWidth / 2,
    );
    const entries = rows.flatMap((row) =>
        row.tokens
            .filter((token) => token.kind !== 'mark')
            .map((token) => {
                const inset = Math.min(
                    row.characterWidth * (row.isOcr ? OCR_EDGE_ERROR : 0.05),
                    widthOf(token) / 4,
                );
                const right =
                    countsLead && token === row.tokens[0] ? token.left + row.characterWidth : token.right;
                return { row, token, left: token.left + inset, right: Math.min(right, token.right) - inset };
            }),
    );
    const busy = coveredSpans(entries, Math.floor(rows.length * MOST_CROSSING_SHARE));
    const sparse = coveredSpans(
        entries.filter((entry) => !busy.some((span) => overlap(span, entry) >= 0)),
        0,
    );
    const strips = [...busy, ...sparse].sort((a, b) => a.left - b.left);
    for (const entry of entries) best(strips, (strip) => overlap(strip, entry))?.entries.push(entry);
    return strips.filter((strip) => strip.entries.length);
}

/** The first token that each row has in a strip. */
const leadersOf = ({ entries }) =>
    splitRuns(entries, (entry, before) => entry.row !== before.row).map(([{ token }]) => token);

const isTight = (strip) => shareOf(leadersOf(strip), (token) => token.tight) >= 0.5;

/** Whether a strip holds one figure, code or unit a row, as against running text. */
function isUniform(strip) {
    const isKind = (...kinds) =>
        shareOf(strip.entries, ({ token }) => kinds.includes(token.kind)) >= UNIFORM_SHARE;
    return (
        leadersOf(strip).length >= UNIFORM_SHARE * strip.entries.length &&
        (isKind('number', 'code') || isKind('unit'))
    );
}

/** Whether the gutter between two strips parts columns, rather than words that happen to line up. */
function partsColumns(strip, before, rows, terms) {
    if (!isTight(strip)) return true;
    const uniform = [before, strip].filter(isUniform);
    const isFull = (one) =>
        leadersOf(one).length >= Math.max(LEAST_ROWS_TO_SHOW_A_COLUMN, UNIFORM_SHARE * rows.length);
    const isProven = ({ entries }) =>
        shareOf(entries, ({ token }) => token.isFactor || isGtin(token.text)) > 0.5 &&
        entries.length > rows.length / 2;
    if (uniform.some((one) => isFull(one) || isProven(one))) return true;
    if (
        uniform.length === 2 &&
        uniform.every(({ entries }) => entries.every(({ token }) => token.number?.decimals >= 2))
    )
        return true;
    const [termBefore, term] = [before, strip].map((one) =>
        best(
            terms.filter((each) => overlap(each, one) > 0),
            (each) => overlap(each, one),
        ),
    );
    if (!term || term === termBefore) return false;
    const startsWithHeading =
        Math.abs(term.left - strip.left) < rows[0].characterWidth / 2 && !term.tokens[0].tight;
    return (
        startsWithHeading ||
        ((uniform.length === 2 || uniform.some((one) => one.entries.length > rows.length / 2)) &&
            Boolean(termBefore) &&
            !isNameTerm(term, termBefore))
    );
}

const isNameTerm = (...terms) =>
    terms.every((term) => ['description', 'item'].includes(roleOf(term.meanings))) &&
    terms[0].tokens[0].tight;

/** The columns that the seed rows show, left to right, each `{ left, right, holdsFigures }`. */
export function findColumns(rows, heading) {
    const terms = (heading?.lines.flat(2) ?? []).filter((term) => roleOf(term.meanings));
    return splitRuns(findStrips(rows), (strip, before) => partsColumns(strip, before, rows, terms)).map(
        (strips) => {
            const entries = strips
                .flatMap((strip) => strip.entries)
                .sort((a, b) => a.row.index - b.row.index);
            const cells = splitRuns(entries, (entry, before) => entry.row !== before.row).map((cell) =>
                cell.map((entry) => entry.token),
            );
            const tokens = cells.flat();
            const ofKind = (...kinds) => countOf(tokens, (token) => kinds.includes(token.kind));
            return {
                left: strips[0].left,
                right: strips.at(-1).right,
                start: median(leadersOf(strips[0]).map((token) => token.left)),
                holdsFigures:
                    ofKind('number') > 2 * ofKind('word', 'code') ||
                    (shareOf(cells, ([first]) => first.kind === 'number') > UNIFORM_SHARE &&
                        cells.every((cell) => cell.length <= 2 || lettersIn(cell) <= 3)),
                holdsWords: ofKind('word') > tokens.length / 3,
                holdsUnits: ofKind('unit') > tokens.length / 2,
                isTight: isTight(strips[0]),
            };
        },
    );
}
