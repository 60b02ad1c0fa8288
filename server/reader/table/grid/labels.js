import { headingCells } from '../headings/cells.js';
import { COUNT_ROLES, FIGURE_ROLES, MONEY_ROLES } from '../headings/roles.js';
import { best, shareOf, splitRuns } from '../lists.js';
import { overlap, widthOf } from '../page/geometry.js';

// What speaks for and against a heading's belonging to a column.
const FIT = {
    paired: 0.6,
    filled: 0.4,
    overlapping: 1,
    suited: 0.6,
    unsuited: -1.5,
    typical: 0.4,
    perHeightApart: -0.08,
    shifted: -0.15,
};
// In text heights: all the headings may stand to one side of their cells.
const SHIFTS = [0, -1.5, 1.5];

const isCode = ({ kind, text }) => kind === 'code' || /^\d{5}/.test(text);

/** Whether a cell starts as one under this heading usually does. */
function isTypical(role, token) {
    const { number } = token;
    if (MONEY_ROLES.includes(role) || role === 'weight') return number?.decimals > 0 || number?.money;
    if ([...COUNT_ROLES, 'outstanding', 'free', 'pack'].includes(role)) {
        return Number.isInteger(number?.value) && !number.percent && !number.money && !isCode(token);
    }
    if (role === 'tax' || role === 'discount') return Boolean(number) && !isCode(token);
    return /code$/i.test(role) && isCode(token);
}

function suitability({ role }, column) {
    // A unit a space after its figure needs no heading of its own.
    if (column.holdsUnits && column.isTight && role && !['unit', 'pack'].includes(role)) {
        return 2 * FIT.unsuited;
    }
    // Tax is often given as a letter.
    if (role === 'tax') return column.holdsFigures ? FIT.suited : 0;
    if (FIGURE_ROLES.includes(role)) return column.holdsFigures ? FIT.suited : FIT.unsuited;
    if (role === 'description') return column.holdsWords ? 2 * FIT.suited : FIT.unsuited / 2;
    if (role === 'unit') return column.holdsUnits ? FIT.suited : 0;
    if (role === 'position' || role === 'number') return column.holdsWords ? FIT.unsuited : 0;
    return role ? 0 : -FIT.suited;
}

/** Figures keep to the right of their column and text to the left, so a heading may stand in the room they leave. */
const isBeside = (cell, { room }) => cell.left >= room.left && cell.right <= room.right;

function fit(cell, column, height, shift) {
    const shared = overlap({ left: cell.left + shift * height, right: cell.right + shift * height }, column);
    const place =
        shared > 0
            ? FIT.overlapping * Math.sqrt(shared / Math.min(widthOf(cell), widthOf(column)))
            : Math.max(
                  (FIT.perHeightApart * -shared) / height,
                  !shift && isBeside(cell, column) ? 0 : -Infinity,
              );
    const typical = FIT.typical * shareOf(column.leaders, (token) => isTypical(cell.role, token));
    return FIT.paired + FIT.filled * column.fill + place + suitability(cell, column) + typical;
}

/** The pairing of cells with columns that keeps both in order and fits best. */
function pairUp(cells, columns, height, shift) {
    const none = { score: shift ? FIT.shifted * cells.length : 0, pairs: [] };
    let above = columns.map(() => none);
    for (const cell of cells) {
        const current = [];
        columns.forEach((column, at) => {
            const { score, pairs } = above[at - 1] ?? none;
            const paired = {
                score: score + fit(cell, column, height, shift),
                pairs: [...pairs, [column, cell]],
            };
            current.push(best([above[at], current[at - 1] ?? none, paired], (option) => option.score));
        });
        above = current;
    }
    return above.at(-1);
}

const CODE_ROLES = ['code', 'supplierCode', 'barcode', 'taxCode'];
const isOpenToCodes = ({ isHeaded, role }) => !isHeaded || ['item', 'number', 'code'].includes(role);

/** A position or a count before a code is shorter than a group of digits in one. */
const opensCode = (column) =>
    CODE_ROLES.includes(column.role) ||
    (isOpenToCodes(column) &&
        column.leaders.every(({ text }) => /^([A-Z]{2,3}|\d{4,7})$/.test(text)) &&
        !column.holdsUnits);

/** Makes one column of a code such as "10 234 56", whose groups line up as columns of their own. */
function joinCodeGroups(columns) {
    return splitRuns(columns, (column) => !column.isTight).flatMap((run) => {
        const [first, ...others] = run;
        const headed = run.filter(({ role }) => CODE_ROLES.includes(role));
        const isOneCode =
            opensCode(first) &&
            headed.length <= 1 &&
            run.some(({ role }) => role) &&
            others.every(
                (column) =>
                    (column.holdsCodeGroups || column.leaders.every(({ text }) => text.startsWith('('))) &&
                    !column.holdsUnits &&
                    isOpenToCodes(column),
            );
        const { role, meanings } = headed[0] ?? run.findLast((column) => column.role) ?? first;
        return isOneCode ? { ...first, role, meanings, isHeaded: true, right: run.at(-1).right } : run;
    });
}

const toEmptyColumn = ({ left, right, role, meanings }) => ({
    left,
    right,
    start: left,
    role,
    meanings,
    isHeaded: true,
    isEmpty: true,
});

/** Gives each column the `role` and `meanings` of its heading. A heading over nothing becomes an empty column. */
export function labelColumns(columns, { figures: heading, names }) {
    const cells = heading ? headingCells(heading, columns) : [];
    const pairings = SHIFTS.map((shift) => pairUp(cells, columns, heading?.rows[0].height, shift));
    const cellOver = new Map(best(pairings, ({ score }) => score).pairs);
    const used = new Set(cellOver.values());
    const labelled = columns.map((column) => {
        const spare = cells.filter((cell) => !used.has(cell) && overlap(cell, column) > 0);
        const own = cellOver.get(column);
        return {
            ...column,
            role: own?.role,
            lowerRole: own?.lowerRole,
            isHeaded: Boolean(own),
            isTerse: own?.terms.length === 1 && own.terms[0].tokens[0].spelling.length <= 2,
            hasUnknownWord: own?.terms.some(
                ({ meanings, tokens }) => !meanings.length && tokens[0].spelling.length > 1,
            ),
            isPerThousand: own?.terms.some(({ tokens }) => /1[.,]?000|‰/.test(tokens[0].text)),
            meanings: [own ?? [], spare].flat().flatMap((cell) => cell.meanings),
        };
    });
    const empty = cells
        .filter((cell) => !used.has(cell) && !columns.some((column) => overlap(cell, column) > 0))
        .map(toEmptyColumn);
    const otherDeck = (names ? headingCells(names, []) : []).map((cell) => ({
        ...toEmptyColumn(cell),
        isOtherDeck: true,
    }));
    return [...joinCodeGroups(labelled), ...empty, ...otherDeck].sort((a, b) => a.left - b.left);
}
