import { isLoneCapitals } from '../items/codes.js';
import { holdsCode, isNaming, opensWithAside } from '../items/labelled.js';
import { chargeNamed } from '../items/notGoods.js';
import { isMoney } from '../items/times.js';
import { countOf, tally } from '../lists.js';
import { countChanceOf } from '../opinion/chances.js';
import { signed } from '../page/numbers.js';
import { isNote, reasonInHeading, reasonInTitle } from '../page/openings.js';
import { hasText, isWord, mayName, textOf } from '../page/tokens.js';
import { printsCents } from '../totals.js';
import { isIdentified, isItem } from './anchors.js';
import { cellsOf, numbersOf } from './cells.js';
import { countsIn } from './proof.js';
import { isRemark, nameIn } from './text.js';

const MOST_WORDS_IN_AN_INNER_TITLE = 2;
// In text heights: the empty space that ends a table.
const WIDEST_GAP = 8;

function toEntry(row, layout) {
    const cells = cellsOf(row, layout.columns);
    const numbers = numbersOf(cells, row.isOcr);
    return {
        row,
        cells,
        numbers,
        countChance: Math.max(0, ...countsIn(numbers, layout).map(({ token }) => countChanceOf(token))),
        isIdentified: isIdentified({ cells }, layout),
    };
}

/** Whether a row with no name holds the figures that the item above it lacks, as for goods that are weighed. */
const completes = (entry, above, { isNamedInRow, amount }) =>
    isNamedInRow &&
    !hasText(entry.row.tokens) &&
    !entry.isIdentified &&
    entry.numbers.has(amount) &&
    !above.numbers.has(amount);

const isInnerTitle = ({ row }, above) =>
    row.top - above.row.bottom > row.height &&
    (row.tokens.length <= MOST_WORDS_IN_AN_INNER_TITLE || row.tokens.at(-1).text.endsWith(':')) &&
    Boolean(reasonInTitle(row));

function markItems(entries, layout, startsOpen) {
    let isOpen = startsOpen;
    const soFar = { cents: 0, count: 0 };
    entries.forEach((entry, at) => {
        const { row, numbers } = entry;
        const above = entries[at - 1];
        if (above && (row.page !== above.row.page || row.top - above.row.bottom > WIDEST_GAP * row.height)) {
            isOpen = false;
        }
        entry.isTitle = Boolean(above) && isInnerTitle(entry, above);
        entry.reason = (entry.isTitle ? reasonInTitle(row) : reasonInHeading(row)) ?? above?.reason;
        entry.isItem = isItem(entry, layout, isOpen);
        if (entry.isItem && above && completes(entry, above, layout)) {
            Object.assign(above, { isItem: false, numbers: new Map() });
        }
        if (entry.isItem && numbers.get(layout.amount)?.value) {
            soFar.cents += Math.round(100 * signed(numbers.get(layout.amount)));
            soFar.count += 1;
        }
        entry.isFoot = !entry.isItem && soFar.count > 1 && printsCents(row, soFar.cents);
        isOpen = entry.isItem || (isOpen && !row.endsItems && !entry.isFoot);
        const isSum = numbers.has(layout.amount) && !numbers.get(layout.amount).unit;
        entry.isExtra = isOpen && !entry.isItem && isSum && hasText(row.tokens);
        entry.isCharge = entry.isExtra && Boolean(chargeNamed(textOf(row.tokens.filter(isWord))));
    });
}

/** A sum that recurs for each item, such as its net value after discounts, does not end the table. */
function markItemSums(entries) {
    const sums = entries.filter(({ row }) => row.sumKind === 'total');
    const labelOf = ({ row }) => textOf(row.tokens.filter(isWord));
    const uses = tally(sums.map(labelOf));
    const least = Math.max(2, countOf(entries, (entry) => entry.isItem) - 1);
    for (const entry of sums) entry.isItemSum = uses.get(labelOf(entry)) >= least;
}

function describeText(entry, layout) {
    const { row, numbers, isItem: isMain } = entry;
    const standsAlone = (column) => numbers.has(column) && !numbers.get(column).token.tight;
    if (!isMain && layout.hasDecks) {
        entry.cells = cellsOf(row, layout.columns, true);
        entry.isIdentified = isIdentified(entry, layout);
    }
    entry.name = nameIn(entry, layout);
    entry.isNote =
        !isMain &&
        (entry.isCharge ||
            entry.isItemSum ||
            entry.isTitle ||
            row.isBanner ||
            isNote(row.tokens) ||
            opensWithAside(row.tokens) ||
            isRemark(row, layout));
    entry.hasFigures =
        !isMain &&
        ([layout.quantity, layout.amount].some(standsAlone) ||
            (countOf(row.tokens, isMoney) > 1 && entry.name.some(isMoney)));
    const isCode = layout.hasCodesInNames && entry.name.length > 0 && isLoneCapitals(entry.name);
    const isName =
        isNaming(entry.name) ||
        (!hasText(entry.name) && layout.usual.includes(layout.code) && mayName(entry.name));
    entry.hasName = !entry.isNote && !isCode && isName && !(entry.hasFigures && layout.isNamedInRow);
    // Where codes stand in the main rows, more in their column is only the rest of one.
    const isInCodeColumn =
        layout.usual.includes(layout.code) && entry.cells.get(layout.code)[0] === row.tokens[0];
    entry.hasCode =
        !isMain &&
        (isCode ||
            (!isInCodeColumn && holdsCode(row.tokens)) ||
            (!layout.code && entry.name.length === 1 && holdsCode(entry.name)));
    entry.startsSmall = /^\p{Ll}/u.test(entry.name[0]?.text ?? '');
}

/**
 * Cuts rows into cells and says what each is: the main row of an item (`isItem`), a sum with no quantity such
 * as freight or a discount (`isExtra`), a note, or more of some item's name or codes.
 */
export function readEntries(rows, layout, followHeading) {
    const entries = rows.map((row) => toEntry(row, layout));
    markItems(entries, layout, followHeading);
    markItemSums(entries);
    entries.forEach((entry) => describeText(entry, layout));
    if (entries.length) entries[0].followsHeading = followHeading;
    return entries;
}
