import { FIGURE_ROLES, meaningsIn, roleOf } from '../headings/roles.js';
import { best } from '../lists.js';
import { boxAround, mostOverlapping, overlap, widthOf } from '../page/geometry.js';

// What speaks for and against a heading's belonging to a column.
const FIT = { paired: 0.6, filled: 0.4, overlapping: 1, suited: 0.6, unsuited: -1.5, perHeightApart: -0.08 };

// Meanings that are never part of one heading, however close they stand.
const APART = [
    ['quantity', 'shipped', 'ordered', 'outstanding'],
    ['price', 'amount'],
    ['description'],
    ['position'],
];
const topicOf = ({ meanings }) => APART.find((topic) => topic.some((meaning) => meanings.includes(meaning)));
const linksOn = ({ meanings, tokens: [{ text }] }) =>
    /^[/&x]$/.test(text) || (meanings.includes('each') && text.length <= 3);

/** Cuts a phrase where a new heading starts, since tight headings are only a space apart. */
function splitPhrase(terms, columns) {
    const columnUnder = (term) => mostOverlapping(term, columns);
    const runs = [];
    for (const term of terms) {
        const run = runs.at(-1);
        const differsIn = (trait) =>
            trait(term) && run.some(trait) && trait(term) !== trait(run.findLast(trait));
        if (
            !run ||
            ((roleOf(term.meanings) || (term.meanings.length && term !== terms.at(-1))) &&
                !linksOn(run.at(-1)) &&
                (differsIn(columnUnder) || differsIn(topicOf)))
        )
            runs.push([term]);
        else run.push(term);
    }
    return runs.map((run) => ({ ...boxAround(run), terms: run }));
}

const isStacked = (a, b) => overlap(a, b) > Math.min(widthOf(a), widthOf(b)) / 2;

/** Joins what stands one above the other into cells. A heading that spans several cells joins each of them. */
function stackCells(heading, columns) {
    const stacked = heading.lines.reduce((above, phrases) => {
        const cells = phrases.flatMap((terms) => splitPhrase(terms, columns));
        const under = (upper) => cells.filter((cell) => isStacked(cell, upper));
        const joined = cells.flatMap((cell) => {
            const uppers = above.filter((upper) => isStacked(cell, upper));
            if (!uppers.length) return cell;
            return uppers.map((upper) => {
                const narrowest =
                    uppers.length > 1 ? [upper] : under(upper).length > 1 ? [cell] : [upper, cell];
                return {
                    ...boxAround(narrowest),
                    terms: [...upper.terms, ...cell.terms],
                    first: upper.first ?? upper.terms,
                };
            });
        });
        return [...above.filter((upper) => !under(upper).length), ...joined];
    }, []);
    return stacked
        .sort((a, b) => a.left - b.left)
        .map((cell) => ({ ...cell, meanings: meaningsIn(cell.terms), role: roleOfCell(cell) }));
}

// Headings that are whole in themselves; what stands under one heads the item's second row.
const WHOLE_ROLES = ['code', 'supplierCode', 'barcode', 'description'];

function roleOfCell({ terms, first = terms }) {
    const [upper, lower] = [first, terms.slice(first.length)].map((part) => meaningsIn(part));
    const standsAlone =
        lower.filter((meaning) => meaning !== 'qualifier').length > 1 ||
        ['barcode', 'description', 'aside'].includes(roleOf(lower));
    const isWhole = WHOLE_ROLES.includes(roleOf(upper))
        ? standsAlone
        : roleOf(upper) === 'quantity' &&
          ['price', 'aside', 'discount', 'tax', 'description'].includes(roleOf(lower));
    return roleOf(isWhole ? upper : [...upper, ...lower]);
}

function suitability({ role }, column) {
    if (FIGURE_ROLES.includes(role))
        return column.holdsFigures ? FIT.suited : role === 'tax' ? 0 : FIT.unsuited;
    if (role === 'description') return column.holdsWords ? 2 * FIT.suited : FIT.unsuited / 2;
    if (role === 'unit') return column.holdsUnits ? FIT.suited : 0;
    if (role === 'position' || role === 'number') return column.holdsWords ? FIT.unsuited : 0;
    return role ? 0 : -FIT.suited;
}

function fit(cell, column, height) {
    const shared = overlap(cell, column);
    const place =
        shared > 0
            ? FIT.overlapping * Math.sqrt(shared / Math.min(widthOf(cell), widthOf(column)))
            : (FIT.perHeightApart * -shared) / height;
    return FIT.paired + FIT.filled * column.fill + place + suitability(cell, column);
}

/** The pairing of cells with columns that keeps both in order and fits best. */
function pairUp(cells, columns, height) {
    const none = { score: 0, pairs: [] };
    let above = columns.map(() => none);
    for (const cell of cells) {
        const current = [];
        columns.forEach((column, at) => {
            const { score, pairs } = above[at - 1] ?? none;
            const paired = { score: score + fit(cell, column, height), pairs: [...pairs, [column, cell]] };
            current.push(best([above[at], current[at - 1] ?? none, paired], (option) => option.score));
        });
        above = current;
    }
    return new Map(above.at(-1).pairs);
}

/** Gives each column the `role` and `meanings` of its heading. A heading over nothing becomes an empty column. */
export function labelColumns(columns, heading) {
    const cells = heading ? stackCells(heading, columns) : [];
    const cellOver = pairUp(cells, columns, heading?.rows[0].height);
    const used = new Set(cellOver.values());
    const labelled = columns.map((column) => {
        const spare = cells.filter((cell) => !used.has(cell) && overlap(cell, column) > 0);
        const own = cellOver.get(column);
        return {
            ...column,
            role: own?.role,
            isHeaded: Boolean(own),
            isPerThousand: own?.terms.some(({ tokens }) => /1[.,]?000|‰/.test(tokens[0].text)),
            meanings: [own ?? [], spare].flat().flatMap((cell) => cell.meanings),
        };
    });
    const empty = cells
        .filter((cell) => !used.has(cell) && !columns.some((column) => overlap(cell, column) > 0))
        .map(({ left, right, role, meanings }) => ({
            left,
            right,
            start: left,
            role,
            meanings,
            isHeaded: true,
            isEmpty: true,
        }));
    return [...labelled, ...empty].sort((a, b) => a.left - b.left);
}
