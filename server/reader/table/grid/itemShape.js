import { isDate } from '../items/codes.js';
import { countOf, mostOf, shareOf } from '../lists.js';
import { LIKELY, sideChanceOf, UNLIKELY } from '../opinion/chances.js';
import { isNote, openingOf, speaksOfPayment } from '../page/openings.js';
import { hasText, isWord, lettersIn, phrasesOf } from '../page/tokens.js';
import { countsIn } from './proof.js';

// The share of the usual columns that an item fills: with no quantity, as a rule, and after the table has ended.
const LEAST_FILL = { uncounted: 0.4, open: 0.55, closed: 0.85 };
const MOST_COLUMNS_OVERRUN = 2;

/** Whether a row's text starts where that of items does. The parts of a bundle are set in from it. */
function startsFlush({ row, cells }, { names: [name] }) {
    const first = cells.get(name)?.[0];
    const slack = row.characterWidth * (row.isOcr ? 2 : 0.5);
    return Boolean(first) && first.kind !== 'mark' && Math.abs(first.left - name.start) < slack;
}

function shapeOf(entry, layout) {
    const { row, cells, numbers } = entry;
    const fills = (column) =>
        column.holdsFigures && column !== layout.code ? numbers.has(column) : cells.get(column).length;
    const isCountAndUnit = (cell) => cell.length <= 2 && cell[0].number && !cell[0].tight;
    const isOverrun = (column) =>
        column.holdsFigures &&
        !column.holdsWords &&
        lettersIn(cells.get(column)) > 3 &&
        !isCountAndUnit(cells.get(column));
    // A name with a row to itself runs across the columns of figures, with its sizes and model numbers.
    const text = phrasesOf(row.tokens).filter(hasText).flat();
    const holdsOwn = (column) =>
        numbers.has(column) &&
        (layout.isNamedInRow || column.isTight || !text.includes(numbers.get(column).token));
    return {
        ...entry,
        fill: shareOf(layout.usual, fills),
        overrun: countOf(layout.usual, isOverrun),
        isFlush: startsFlush(entry, layout),
        isWorded: hasText(row.tokens),
        isCounted: countsIn(numbers, layout).length > 0,
        isLikelyCounted: entry.countChance > LIKELY,
        isCountInText: Boolean(numbers.get(layout.quantity)?.token.tight),
        hasMoney: [layout.price, layout.amount].some(holdsOwn),
        standsAlone: (column) => numbers.get(column)?.token.tight === false,
    };
}

function belongsToNeighbour({ row, countChance, isIdentified, isFlush, isCounted, fill }) {
    if (isIdentified && isFlush && isCounted && fill >= LEAST_FILL.closed) return false;
    const elsewhere = sideChanceOf(row, -1) + sideChanceOf(row, 1);
    return countChance < UNLIKELY && elsewhere > Math.max(2 * UNLIKELY, 4 * sideChanceOf(row, 0));
}

const hasRateUnderAmount = ({ row, numbers, isCounted }, { amount }) =>
    !isCounted &&
    !row.isOcr &&
    numbers.get(amount)?.decimals === 0 &&
    mostOf(amount.leaders ?? [], ({ number }) => number?.decimals === 2);

function isLotSumOrNote({ row, isIdentified, hasMoney, isCounted, isLikelyCounted, fill }, layout) {
    const isLot = !hasMoney && !row.tokens.some(isWord) && row.tokens.some(({ text }) => isDate(text));
    const hasFigures =
        isCounted && (hasMoney ? fill === 1 : isLikelyCounted && !layout.hasMoney && !layout.hasIdentifiers);
    return !isIdentified && (isLot || row.sumKind || (isNote(row.tokens) && !hasFigures));
}

const isTermOfPayment = ({ row, standsAlone }, { quantity }) =>
    speaksOfPayment(row) && !standsAlone(quantity);

const NEVER_ITEMS = [belongsToNeighbour, hasRateUnderAmount, isLotSumOrNote, isTermOfPayment];

/** "Free" stands in a cell of its own, or at the end of a name that has no amount. */
function isFreeGoods({ row, cells, numbers, isCounted }, { amount, names }) {
    const says = (tokens = []) => openingOf(tokens) === 'free';
    const name = numbers.has(amount) ? [] : names.flatMap((column) => cells.get(column));
    const places = [
        ...[...cells].flatMap(([column, cell]) => (names.includes(column) ? [] : [cell])),
        name.slice(-1),
        name.slice(-2),
    ];
    return isCounted && places.some(says) && countOf(row.tokens, isWord) > 1 && !says(name);
}

const isCodedAndBilled = (shape, { price, amount }) =>
    shape.isIdentified && shape.isFlush && shape.isWorded && [price, amount].every(shape.standsAlone);

const isCountedInDeliveryNote = ({ numbers, isLikelyCounted, fill }, { hasMoney, usual }) =>
    isLikelyCounted &&
    !hasMoney &&
    fill >= LEAST_FILL.open &&
    usual.every((column) => !column.holdsFigures || numbers.has(column));

const SURE_ITEMS = [isFreeGoods, isCodedAndBilled, isCountedInDeliveryNote];

const isNameAlone = (
    { isWorded, isLikelyCounted, standsAlone },
    { isNamedInRow, hasDecks, quantity, amount },
) =>
    !isNamedInRow &&
    isWorded &&
    !isLikelyCounted &&
    !standsAlone(amount) &&
    (hasDecks || !standsAlone(quantity));

/** Words may stand in place of a price, in a row that is like an item in all else. */
function isRunningText(shape, { hasIdentifiers }) {
    const isLikeItem = shape.isIdentified
        ? shape.hasMoney || shape.isFlush
        : shape.isFlush && !hasIdentifiers && shape.fill >= LEAST_FILL.open && !shape.isCountInText;
    return shape.overrun > (shape.isCounted && isLikeItem ? MOST_COLUMNS_OVERRUN : 0);
}

function isUncountedItem(shape, layout) {
    const { row, numbers, isIdentified, isWorded, hasMoney, fill } = shape;
    if (!layout.quantity) return hasMoney && (isIdentified || isWorded);
    const isBilled = layout.hasMoney && numbers.has(layout.price) && numbers.has(layout.amount);
    // OCR may miss a lone digit.
    if (row.isOcr && !layout.isNamedInRow && !isWorded && isBilled) {
        return !numbers.get(layout.amount).negative;
    }
    if (!layout.hasIdentifiers) return isBilled && isWorded;
    const isFilled = hasMoney
        ? fill >= LEAST_FILL.uncounted
        : row.isOcr && shape.isFlush && fill >= LEAST_FILL.open;
    return isIdentified && isFilled && (isWorded || row.isOcr || !layout.isNamedInRow);
}

function isUnpricedItem(shape, { isNamedInRow, position, hasIdentifiers }) {
    if (shape.isWorded && !isNamedInRow) return false;
    return position ? shape.numbers.has(position) : shape.isFlush && (shape.isIdentified || !hasIdentifiers);
}

function isUncodedItem(shape, { quantity, isNamedInRow, hasMoney, hasIdentifiers }) {
    const endsSentence = shape.isCountInText && !quantity.isTight && !shape.isFlush;
    const isNamed = shape.isWorded || !isNamedInRow || (shape.isFlush && !hasMoney && !hasIdentifiers);
    return isNamed && !endsSentence && shape.fill >= LEAST_FILL.open;
}

const reopensTable = (shape, { hasIdentifiers }) =>
    shape.isCounted &&
    shape.fill >= LEAST_FILL.closed &&
    !shape.overrun &&
    (hasIdentifiers ? shape.isIdentified : shape.isFlush);

/** Whether a row that no arithmetic vouches for has the shape of the table's items. */
export function hasItemShape(entry, layout, isOpen) {
    const shape = shapeOf(entry, layout);
    const fits = (rule) => rule(shape, layout);
    if (NEVER_ITEMS.some(fits)) return false;
    if (!isOpen || entry.row.sumKind) return fits(reopensTable);
    if (SURE_ITEMS.some(fits)) return true;
    if ([isNameAlone, isRunningText].some(fits)) return false;
    if (!shape.isCounted) return fits(isUncountedItem);
    if (layout.hasMoney && !shape.hasMoney) return fits(isUnpricedItem);
    return shape.isIdentified || fits(isUncodedItem);
}
