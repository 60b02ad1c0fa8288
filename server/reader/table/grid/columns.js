import { isGtin } from '@tallybay/rules';
import { roleOf } from '../headings/roles.js';
import { best, countOf, median, shareOf, splitRuns } from '../lists.js';
import { boxAround, mostOverlapping, overlap, widthOf } from '../page/geometry.js';
import { lettersIn, phrasesOf, withoutMarks } from '../page/tokens.js';

// The share of rows that may run across a gutter, as an overlong name does.
const MOST_CROSSING_SHARE = 0.15;
export const LEAST_ROWS_TO_SHOW_A_COLUMN = 3;
const LEAST_LETTERS_OF_A_NAME = 6;
const UNIFORM_SHARE = 0.8;
const CODE_GROUP = /^(?=.*\d|..?$)[\dA-Z ]{1,7}$/;
// In character widths.
const EDGE_ERROR = { text: 0.05, ocr: 0.3 };
const WIDEST_STAGGER = 1.5;
const WIDE_GUTTER = 2;

/** The spans that more than `floor` of the boxes cover. */
function coveredSpans(boxes, floor) {
    const edges = boxes.flatMap(({ left, right }) => [
        { at: left, step: 1 },
        { at: right, step: -1 },
    ]);
    const spans = [];
    let depth = 0;
    for (const { at, step } of edges.sort((a, b) => a.at - b.at || b.step - a.step)) {
        depth += step;
        if (step > 0 && depth === floor + 1) spans.push({ left: at, right: at, boxes: [] });
        if (step < 0 && depth === floor) spans.at(-1).right = at;
    }
    return spans;
}

const isCount = ([count, unit, more]) => count.kind === 'number' && !unit?.number && !more;

/** Counts that are flush right together with their units start unevenly, so each takes up its whole cell. */
function cellsOfRaggedCounts(rows) {
    const counts = rows.flatMap(({ tokens }) => phrasesOf(tokens).filter(isCount));
    const characterWidth = rows[0]?.characterWidth;
    const united = counts.filter(([, unit]) => unit && unit.kind !== 'mark');
    const isRagged = ([count, unit]) =>
        counts.some(
            (other) =>
                Math.abs(other.at(-1).right - unit.right) < characterWidth / 2 &&
                overlap(other[0], count) < 0,
        );
    return new Map(united.filter(isRagged).flatMap((cell) => cell.map((token) => [token, boxAround(cell)])));
}

/** The stretch of page that each token of the rows takes up. */
function boxesOf(rows) {
    // In "2 Tea" over "12 Jam" the names start unevenly, so only the counts' first digits mark their column.
    const countsLead = rows.every(
        ({ tokens: [first, next], characterWidth }) =>
            /^\d{1,3}x?$/.test(first.text) &&
            next?.tight &&
            Math.abs(first.left - rows[0].left) < characterWidth / 2,
    );
    const ragged = cellsOfRaggedCounts(rows);
    return rows.flatMap((row) =>
        withoutMarks(row.tokens).map((token, at) => {
            if (ragged.has(token)) return { row, token, ...ragged.get(token) };
            const width = countsLead && at === 0 ? widthOf(token) / token.text.length : widthOf(token);
            const inset = Math.min(row.characterWidth * EDGE_ERROR[row.isOcr ? 'ocr' : 'text'], width / 4);
            return { row, token, left: token.left + inset, right: token.left + width - inset };
        }),
    );
}

/** What nearly no gutter runs through. In a short table one row may cross a gutter too, if it is a wide one. */
function busySpans(boxes, rows) {
    const [spans, fewer] = [Math.floor, Math.round].map((round) =>
        coveredSpans(boxes, round(rows.length * MOST_CROSSING_SHARE)),
    );
    return spans.flatMap((span) => {
        const parts = splitRuns(
            fewer.filter((part) => overlap(part, span) > 0),
            (part, before) => part.left - before.right > WIDE_GUTTER * rows[0].characterWidth,
        );
        if (parts.length < 2) return span;
        return parts.map((run, at) => ({
            left: at === 0 ? span.left : run[0].left,
            right: at === parts.length - 1 ? span.right : run.at(-1).right,
            boxes: [],
        }));
    });
}

/** Cuts the rows at every gutter that runs through nearly all of them, however narrow. */
function findStrips(rows) {
    const boxes = boxesOf(rows);
    const busy = busySpans(boxes, rows);
    const strays = boxes.filter((box) => !busy.some((span) => overlap(span, box) >= 0));
    const strips = [...busy, ...coveredSpans(strays, 0)].sort((a, b) => a.left - b.left);
    for (const box of boxes) best(strips, (strip) => overlap(strip, box)).boxes.push(box);
    return strips
        .filter((strip) => strip.boxes.length)
        .map(({ left, right, boxes: own }) => {
            const tokens = own.map((box) => box.token);
            const leaders = own.filter((box, at) => box.row !== own[at - 1]?.row).map((box) => box.token);
            const holds = (...kinds) =>
                leaders.length >= UNIFORM_SHARE * own.length &&
                shareOf(tokens, ({ kind }) => kinds.includes(kind)) >= UNIFORM_SHARE;
            return {
                left,
                right,
                boxes: own,
                tokens,
                leaders,
                isTight: shareOf(leaders, (token) => token.tight) >= 0.5,
                isNumeric: holds('number'),
                // One figure, code or unit a row, as against running text.
                isUniform: holds('number', 'code') || holds('unit'),
            };
        });
}

/** Whether two strips are one column of figures that line up badly, so that each row fills just one. */
const areStaggered = (before, strip, rows) =>
    before.isNumeric &&
    strip.isNumeric &&
    !strip.isTight &&
    !before.isTight &&
    strip.left - before.right < WIDEST_STAGGER * rows[0].characterWidth &&
    !before.boxes.some(({ row }) => strip.boxes.some((box) => box.row === row));

function standsOnItsOwn({ isUniform, tokens, leaders }, rows) {
    const isFull = leaders.length >= Math.max(LEAST_ROWS_TO_SHOW_A_COLUMN, UNIFORM_SHARE * rows.length);
    return (
        isUniform &&
        (isFull || countOf(tokens, (token) => token.isFactor || isGtin(token.text)) > rows.length / 2)
    );
}

function startsUnderOwnHeading(pair, rows, terms) {
    const [first, second] = pair.map((strip) => mostOverlapping(strip, terms));
    const startsUnderIt = ({ left }) => Math.abs(second.left - left) < rows[0].characterWidth / 2;
    return (
        second &&
        second !== first &&
        !second.tokens[0].tight &&
        shareOf(pair[1].leaders, startsUnderIt) >= 0.5
    );
}

/** "BRS 0986" under one heading for codes. */
function areOneCode([before, strip], terms) {
    const term = mostOverlapping(before, terms);
    return (
        term === mostOverlapping(strip, terms) &&
        roleOf(term?.meanings ?? []) === 'code' &&
        before.leaders.length === strip.leaders.length &&
        before.tokens.every(({ text }) => /^\p{Lu}{1,4}$/u.test(text))
    );
}

function haveOwnHeadings(pair, rows, terms) {
    const [first, second] = pair.map((strip) => mostOverlapping(strip, terms));
    if (!first || !second || second === first) return false;
    // "Item description" and "Code article" each head one column.
    const namesGoods = ({ meanings }) => ['description', 'item'].includes(roleOf(meanings));
    const leadsOn = namesGoods(first) || (roleOf(first.meanings) === 'code' && pair[1].isUniform);
    if (second.tokens[0].tight && leadsOn && namesGoods(second)) return false;
    return (
        pair.every((strip) => strip.isUniform) ||
        pair.some((strip) => strip.isUniform && strip.leaders.length > rows.length / 2)
    );
}

/** Whether the gutter between two strips parts columns, rather than words that happen to line up. */
function partsColumns(before, strip, rows, terms) {
    if (!strip.isTight) return !areStaggered(before, strip, rows);
    const pair = [before, strip];
    if (startsUnderOwnHeading(pair, rows, terms)) return true;
    if (areOneCode(pair, terms)) return false;
    const areFigures =
        pair.every((one) => one.isNumeric) && strip.tokens.every(({ number }) => number?.decimals >= 2);
    return areFigures || pair.some((one) => standsOnItsOwn(one, rows)) || haveOwnHeadings(pair, rows, terms);
}

/** In "Tomatoes 5 kg" the one word outweighs the rest. */
const opensAsName = ([first, more]) => more && lettersIn([first]) >= LEAST_LETTERS_OF_A_NAME;

function toColumn(strips, rows) {
    const boxes = strips.flatMap((strip) => strip.boxes).sort((a, b) => a.row.index - b.row.index);
    const cells = splitRuns(boxes, (box, before) => box.row !== before.row).map((cell) =>
        cell.map((box) => box.token),
    );
    const share = (...kinds) => shareOf(boxes, ({ token }) => kinds.includes(token.kind));
    const leadsWithFigures =
        shareOf(cells, ([first]) => first.kind === 'number') > UNIFORM_SHARE &&
        cells.every((cell) => cell.length <= 2 || lettersIn(cell) <= 3);
    return {
        left: strips[0].left,
        right: strips.at(-1).right,
        start: median(cells.map(([first]) => first.left)),
        fill: cells.length / rows.length,
        isTight: strips[0].isTight,
        holdsFigures: leadsWithFigures || share('number') > 2 * share('word', 'code'),
        holdsWords: share('word') > 1 / 3 || cells.every(opensAsName),
        holdsCodeGroups:
            shareOf(boxes, ({ token }) => CODE_GROUP.test(token.text) && !token.isFactor) >= UNIFORM_SHARE,
        holdsUnits: share('unit') > 1 / 2,
        leaders: cells.map(([first]) => first),
    };
}

/** The columns that the seed rows show, from left to right, with what each holds. */
export function findColumns(rows, heading) {
    const terms = (heading?.lines.flat(2) ?? []).filter((term) => roleOf(term.meanings));
    const runs = splitRuns(findStrips(rows), (strip, before) => partsColumns(before, strip, rows, terms));
    return runs
        .map((strips) => toColumn(strips, rows))
        .map((column, at, all) => ({
            ...column,
            room: column.holdsFigures
                ? { left: all[at - 1]?.right ?? column.left, right: column.right }
                : { left: column.left, right: all[at + 1]?.left ?? column.right },
        }));
}
