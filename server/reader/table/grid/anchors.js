import { isDate } from '../items/codes.js';
import { chargeNamed } from '../items/notGoods.js';
import { countOf, shareOf } from '../lists.js';
import { openingOf } from '../page/rows.js';
import { lettersIn, textOf } from '../page/tokens.js';
import { reasonInTitle } from '../sections.js';
import { countsIn, provenCount } from './proof.js';

// The share of the usual columns that a row must fill: within the table, and after something has ended it.
const LEAST_FILL = 0.55;
const LEAST_FILL_TO_REOPEN = 0.85;
const MOST_WORDS_IN_A_SUM_LABEL = 2;

const wordsOf = (tokens) => tokens.filter((token) => token.kind === 'word');

const isProse = (cell) => lettersIn(cell) > 3 && !(cell[0].number && !cell[0].tight && cell.length <= 2);

/** Whether a row has a code, barcode or position of its own. */
export function isIdentified({ cells }, { code, barcode, position }) {
    const isIdentifier = (cell, column) =>
        cell?.length > 0 &&
        cell.length <= 3 &&
        (/\d/.test(textOf(cell)) || column.holdsWords) &&
        !openingOf(cell) &&
        !cell.some(({ text }) => text.endsWith(':'));
    return [code, barcode, position].some((column) => isIdentifier(cells.get(column), column));
}

/** Whether a row's text starts where that of items does. The parts of a bundle are set in from it. */
function isFlush({ row, cells }, { names }) {
    const first = cells.get(names[0])?.[0];
    return (
        Boolean(first) &&
        first.kind !== 'mark' &&
        Math.abs(first.left - names[0].start) < row.characterWidth * (row.isOcr ? 2 : 0.5)
    );
}

function isItem(entry, layout, isOpen) {
    const { row, cells, numbers } = entry;
    const { usual, price, amount } = layout;
    if (row.isHeading) return false;
    const identified = isIdentified(entry, layout);
    const isAside = !identified && (row.sumKind || openingOf(row.tokens) === 'note');
    const isLot =
        !identified &&
        !numbers.has(amount) &&
        !wordsOf(row.tokens).length &&
        row.tokens.some(({ text }) => isDate(text));
    const isNamed = identified || lettersIn(row.tokens) > 2;
    if (provenCount(numbers, layout)) {
        const isSum = row.sumKind && !identified && wordsOf(row.tokens).length <= MOST_WORDS_IN_A_SUM_LABEL;
        return !isSum && (isOpen || isNamed || !(layout.isNamedInRow || layout.hasIdentifiers));
    }
    if (isAside || isLot) return false;

    const fill = shareOf(usual, (column) =>
        column.holdsFigures && column !== layout.code ? numbers.has(column) : cells.get(column).length,
    );
    const strayWords = countOf(
        usual,
        (column) => column.holdsFigures && !column.holdsWords && isProse(cells.get(column)),
    );
    const isCounted = countsIn(numbers, layout).length > 0;
    const hasMoney = numbers.has(price) || numbers.has(amount);
    if (!isOpen || row.sumKind)
        return (
            isCounted &&
            fill >= LEAST_FILL_TO_REOPEN &&
            !strayWords &&
            (identified || (!layout.hasIdentifiers && isFlush(entry, layout)))
        );
    if (strayWords > (identified && isCounted && hasMoney ? 2 : 0)) return false;
    if (!isCounted) {
        if (!layout.quantity) return hasMoney && isNamed;
        return layout.hasIdentifiers
            ? identified &&
                  (hasMoney || (row.isOcr && fill >= LEAST_FILL && isFlush(entry, layout))) &&
                  fill >= 0.4
            : isNamed && numbers.has(price) && numbers.has(amount);
    }
    if (!hasMoney && (usual.includes(price) || usual.includes(amount))) {
        return (
            numbers.has(layout.position) ||
            (!layout.position && isFlush(entry, layout) && (identified || !layout.hasIdentifiers))
        );
    }
    return (fill >= LEAST_FILL || identified) && (isNamed || !layout.isNamedInRow);
}

/** Whether a row with no name holds the figures that the row above it lacks, as for goods that are weighed. */
const completes = (entry, above, layout) =>
    layout.isNamedInRow &&
    lettersIn(entry.row.tokens) <= 2 &&
    !isIdentified(entry, layout) &&
    entry.numbers.has(layout.amount) &&
    !above.numbers.has(layout.amount);

/**
 * Marks each entry that is the main row of an item (`isItem`), and each that only adds a sum to the invoice,
 * such as freight or a discount on the line above (`isExtra`).
 */
export function markItems(entries, layout, startsOpen) {
    let isOpen = startsOpen;
    let reason;
    entries.forEach((entry, at) => {
        const { row, numbers } = entry;
        if (at > 0 && row.page !== entries[at - 1].row.page) isOpen = false;
        const standsApart = at > 0 && row.top - entries[at - 1].row.bottom > row.height;
        entry.isTitle = standsApart && row.tokens.length <= 2 && Boolean(reasonInTitle(row));
        if (entry.isTitle) reason = reasonInTitle(row);
        entry.reason = reason;
        entry.isItem = isItem(entry, layout, isOpen);
        if (entry.isItem && at > 0 && completes(entry, entries[at - 1], layout))
            Object.assign(entries[at - 1], { isItem: false, numbers: new Map() });
        if (entry.isItem) isOpen = true;
        else if (row.endsItems) isOpen = false;
        entry.isExtra = isOpen && !entry.isItem && numbers.has(layout.amount) && lettersIn(row.tokens) > 2;
        entry.isCharge = entry.isExtra && Boolean(chargeNamed(textOf(wordsOf(row.tokens))));
    });
}
