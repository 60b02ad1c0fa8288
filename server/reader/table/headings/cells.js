import { splitRuns } from '../lists.js';
import { boxAround, mostOverlapping, sharesWidth } from '../page/geometry.js';
import { HEADING_WORDS } from '../vocabulary/headingWords.js';
import { meaningsIn, roleOf } from './roles.js';

// Meanings that are never part of one heading, however close they stand.
const APART = [
    ['quantity', 'shipped', 'ordered', 'outstanding'],
    ['price', 'amount'],
    ['description'],
    ['position'],
    ['taxCode'],
];

// Under these headings, one of the listed roles is no continuation but heads the item's second row.
const UNDER_A_NAME = ['barcode', 'description', 'aside'];
const SECOND_ROW_ROLES = {
    code: UNDER_A_NAME,
    supplierCode: [...UNDER_A_NAME, 'buyerCode'],
    barcode: UNDER_A_NAME,
    description: UNDER_A_NAME,
    quantity: ['price', 'discount', 'tax', 'description', 'aside'],
};

const topicOf = ({ meanings }) => APART.find((topic) => topic.some((meaning) => meanings.includes(meaning)));
const linksOn = ({ meanings, tokens: [{ text }] }) =>
    /^[/&x]$/.test(text) || (meanings.includes('each') && text.length <= 3);

/** Cuts a phrase where a new heading starts, since tight headings are only a space apart. */
function splitPhrase(terms, columns) {
    const columnUnder = (term) => mostOverlapping(term, columns);
    const runs = [[terms[0]]];
    for (const term of terms.slice(1)) {
        const run = runs.at(-1);
        const differsIn = (trait) =>
            trait(term) && run.some(trait) && trait(term) !== trait(run.findLast(trait));
        const mayStart = roleOf(term.meanings) || (term.meanings.length && term !== terms.at(-1));
        // "Code CN" stands over the groups of "3402 50".
        const namesKindOfCode =
            meaningsIn([...run, term]).join() === 'code,taxCode' &&
            columnUnder(term)?.leaders.every(({ tight, text }) => tight && text.length < 4);
        if (mayStart && !linksOn(run.at(-1)) && !namesKindOfCode && [columnUnder, topicOf].some(differsIn)) {
            runs.push([term]);
        } else run.push(term);
    }
    return runs.map((run) => ({ ...boxAround(run), terms: run, topTerms: run }));
}

/** A quantity under "Description" heads the item's second row. */
const continues = (cell, upper) =>
    sharesWidth(cell, upper) &&
    !(roleOf(meaningsIn(upper.terms)) === 'description' && roleOf(meaningsIn(cell.terms)) === 'quantity');

/** Joins a row of cells to those above them. A heading that spans several cells joins each of them. */
function stack(above, cells) {
    const under = (upper) => cells.filter((cell) => continues(cell, upper));
    const joined = cells.flatMap((cell) => {
        const uppers = above.filter((upper) => continues(cell, upper));
        const spanOf = (upper) => (under(upper).length > 1 ? [cell] : [upper, cell]);
        const join = (upper) => ({
            ...upper,
            ...boxAround(uppers.length > 1 ? [upper] : spanOf(upper)),
            terms: [...upper.terms, ...cell.terms],
        });
        return uppers.length ? uppers.map(join) : cell;
    });
    return [...above.filter((upper) => !under(upper).length), ...joined];
}

function roleOfCell({ terms, topTerms }) {
    const [upper, lower] = [topTerms, terms.slice(topTerms.length)].map(meaningsIn);
    // "Item / Your number" and "Brand / Ref" head the supplier's code, whatever else.
    const own = splitRuns(topTerms, ({ tokens }) => tokens[0].text === '/')
        .map((part) => roleOf(meaningsIn(part)))
        .find(
            (role, at) =>
                ['code', 'supplierCode'].includes(role) ||
                (role === 'item' && (at === 0 || roleOf(upper) === 'aside')),
        );
    if (own && ['buyerCode', 'makerCode', 'taxCode', 'aside'].includes(roleOf(upper))) return own;
    const others = SECOND_ROW_ROLES[roleOf(upper)];
    const isWhole =
        others?.includes('barcode') && lower.filter((meaning) => meaning !== 'qualifier').length > 1;
    return roleOf(isWhole || others?.includes(roleOf(lower)) ? upper : [...upper, ...lower]);
}

/** "Back" over "order" is one term. */
function withWrappedTerm(cell) {
    const tokens = cell.terms.flatMap((term) => term.tokens);
    const meaning = HEADING_WORDS.meaningOf(tokens.map(({ spelling }) => spelling).join(''));
    const terms = [{ tokens, meanings: [meaning] }];
    return meaning && cell.terms.length > cell.topTerms.length ? { ...cell, terms, topTerms: terms } : cell;
}

/** A heading's cells from left to right, each with its `terms`, `meanings` and `role`. */
export const headingCells = (heading, columns) =>
    heading.lines
        .map((phrases) => phrases.flatMap((terms) => splitPhrase(terms, columns)))
        .reduce(stack)
        .sort((a, b) => a.left - b.left)
        .map(withWrappedTerm)
        .map((cell) => ({
            ...cell,
            meanings: meaningsIn(cell.terms),
            role: roleOfCell(cell),
            lowerRole: roleOf(meaningsIn(cell.terms.slice(cell.topTerms.length))),
        }));
