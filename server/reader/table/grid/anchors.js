import { isDate } from '../items/codes.js';
import { countOf, mostOf, shareOf } from '../lists.js';
import { LIKELY, sideChanceOf, UNLIKELY } from '../opinion/chances.js';
import { isNote, openingOf, speaksOfPayment } from '../page/openings.js';
import { hasText, isWord, lettersIn, phrasesOf, textOf } from '../page/tokens.js';
import { countsIn, provenCount } from './proof.js';

// The share of the usual columns that an item fills: with no quantity, as a rule, and after the table has ended.
const LEAST_FILL = { uncounted: 0.4, open: 0.55, closed: 0.85 };
const MOST_WORDS_IN_A_SUM_LABEL = 2;
const MOST_COLUMNS_OVERRUN = 2;

/** Whether a row has a code, barcode or position of its own. */
export function isIdentified({ cells }, { code, barcode, position }) {
    return [code, barcode, position].some((column) => {
        const cell = cells.get(column) ?? [];
        if (!cell.length || cell.length > 3 || cell.some(({ text }) => text.endsWith(':'))) return false;
        return (column.holdsWords || /\d/.test(textOf(cell))) && !openingOf(cell);
    });
}

/** Whether a row's text starts where that of items does. The parts of a bundle are set in from it. */
function isFlush({ row, cells }, { names: [name] }) {
    const first = cells.get(name)?.[0];
    const slack = row.characterWidth * (row.isOcr ? 2 : 0.5);
    return Boolean(first) && first.kind !== 'mark' && Math.abs(first.left - name.start) < slack;
}

/** Whether a row says "free": in a cell of its own, or at the end of a name that has no amount. */
function isFree({ row, cells, numbers }, { amount, names }) {
    const says = (tokens = []) => openingOf(tokens) === 'free';
    const name = numbers.has(amount) ? [] : names.flatMap((column) => cells.get(column));
    const places = [
        ...[...cells].flatMap(([column, cell]) => (names.includes(column) ? [] : [cell])),
        name.slice(-1),
        name.slice(-2),
    ];
    return places.some(says) && countOf(row.tokens, isWord) > 1 && !says(name);
}

function traitsOf(entry, layout) {
    const { cells, numbers } = entry;
    const fills = (column) =>
        column.holdsFigures && column !== layout.code ? numbers.has(column) : cells.get(column).length;
    const isCountAndUnit = (cell) => cell.length <= 2 && cell[0].number && !cell[0].tight;
    const isOverrun = (column) =>
        column.holdsFigures &&
        !column.holdsWords &&
        lettersIn(cells.get(column)) > 3 &&
        !isCountAndUnit(cells.get(column));
    // A name with a row to itself runs across the columns of figures, with its sizes and model numbers.
    const text = phrasesOf(entry.row.tokens).filter(hasText).flat();
    const holdsOwn = (column) =>
        numbers.has(column) &&
        (layout.isNamedInRow || column.isTight || !text.includes(numbers.get(column).token));
    return {
        fill: shareOf(layout.usual, fills),
        overrun: countOf(layout.usual, isOverrun),
        flush: isFlush(entry, layout),
        isCounted: countsIn(numbers, layout).length > 0,
        hasMoney: [layout.price, layout.amount].some(holdsOwn),
    };
}

function isUncountedItem({ row, numbers, isIdentified: identified }, { fill, flush, hasMoney }, layout) {
    if (!layout.quantity) return hasMoney && (identified || hasText(row.tokens));
    const isBilled = numbers.has(layout.price) && numbers.get(layout.amount)?.negative === false;
    // OCR may miss a lone digit.
    if (row.isOcr && !layout.isNamedInRow && !hasText(row.tokens) && isBilled) return layout.hasMoney;
    if (!layout.hasIdentifiers) {
        return (
            layout.hasMoney && hasText(row.tokens) && numbers.has(layout.price) && numbers.has(layout.amount)
        );
    }
    return (
        identified &&
        (row.isOcr || !layout.isNamedInRow || hasText(row.tokens)) &&
        (hasMoney ? fill >= LEAST_FILL.uncounted : row.isOcr && flush && fill >= LEAST_FILL.open)
    );
}

/** Whether a row that no arithmetic vouches for has the shape of the table's items. */
function hasItemShape(entry, layout, isOpen) {
    const { row, numbers, isIdentified: identified } = entry;
    const traits = traitsOf(entry, layout);
    const { fill, overrun, flush, isCounted, hasMoney } = traits;
    const isLikelyCounted = entry.countChance > LIKELY;
    const isComplete = identified && flush && isCounted && fill >= LEAST_FILL.closed;
    if (!isComplete && isUnlikely(entry)) return false;
    // An item's second row may have a rate or a discount under its price and amount.
    const amount = numbers.get(layout.amount);
    if (
        !isCounted &&
        !row.isOcr &&
        amount?.decimals === 0 &&
        mostOf(layout.amount.leaders ?? [], ({ number }) => number?.decimals === 2)
    ) {
        return false;
    }
    const isLot = !hasMoney && !row.tokens.some(isWord) && row.tokens.some(({ text }) => isDate(text));
    if (
        !identified &&
        (isLot ||
            row.sumKind ||
            (isNote(row.tokens) &&
                !(
                    isCounted &&
                    (hasMoney ? fill === 1 : isLikelyCounted && !layout.hasMoney && !layout.hasIdentifiers)
                )))
    ) {
        return false;
    }
    if (speaksOfPayment(row) && numbers.get(layout.quantity)?.token.tight !== false) return false;
    if (!isOpen || row.sumKind) {
        return (
            isCounted && fill >= LEAST_FILL.closed && !overrun && (layout.hasIdentifiers ? identified : flush)
        );
    }
    if (isCounted && isFree(entry, layout)) return true;
    const standsAlone = (column) => numbers.get(column)?.token.tight === false;
    const isBilled = flush && hasText(row.tokens) && standsAlone(layout.amount);
    if (isBilled && identified && standsAlone(layout.price)) return true;
    const hasAllFigures = layout.usual.every((column) => !column.holdsFigures || numbers.has(column));
    if (isLikelyCounted && !layout.hasMoney && hasAllFigures && fill >= LEAST_FILL.open) return true;
    if (
        !layout.isNamedInRow &&
        hasText(row.tokens) &&
        !isLikelyCounted &&
        !standsAlone(layout.amount) &&
        !(standsAlone(layout.quantity) && !layout.hasDecks)
    ) {
        return false;
    }
    // Other words too may stand in place of a price.
    const isLikely = identified
        ? hasMoney || flush
        : flush &&
          !layout.hasIdentifiers &&
          fill >= LEAST_FILL.open &&
          numbers.get(layout.quantity)?.token.tight !== true;
    if (overrun > (isCounted && isLikely ? MOST_COLUMNS_OVERRUN : 0)) return false;
    if (!isCounted) return isUncountedItem(entry, traits, layout);
    if (layout.hasMoney && !hasMoney) {
        if (hasText(row.tokens) && !layout.isNamedInRow) return false;
        return layout.position
            ? numbers.has(layout.position)
            : flush && (identified || !layout.hasIdentifiers);
    }
    const endsSentence = numbers.get(layout.quantity)?.token.tight && !layout.quantity.isTight && !flush;
    return (
        identified ||
        (!endsSentence &&
            fill >= LEAST_FILL.open &&
            (hasText(row.tokens) ||
                !layout.isNamedInRow ||
                (flush && !layout.hasMoney && !layout.hasIdentifiers)))
    );
}

/** Whether the network sees no count in a row, and takes its text for that of an item in another row. */
function isUnlikely({ row, countChance }) {
    const elsewhere = sideChanceOf(row, -1) + sideChanceOf(row, 1);
    return countChance < UNLIKELY && elsewhere > Math.max(2 * UNLIKELY, 4 * sideChanceOf(row, 0));
}

/** Whether a row is the main one of an item. It takes more evidence once a total or a page end has closed the table. */
export function isItem(entry, layout, isOpen) {
    const { row, numbers } = entry;
    if (row.isHeading || row.isFooter || (row.isBanner && !row.multiplies)) return false;
    const multipliesOut =
        [layout.price, layout.amount].every((column) => numbers.get(column)?.token.isFactor) &&
        hasText(row.tokens);
    if (!multipliesOut && !provenCount(numbers, layout)) return hasItemShape(entry, layout, isOpen);
    if (entry.isIdentified) return true;
    if (row.sumKind && countOf(row.tokens, isWord) <= MOST_WORDS_IN_A_SUM_LABEL) return false;
    return isOpen || hasText(row.tokens) || !(layout.isNamedInRow || layout.hasIdentifiers);
}
