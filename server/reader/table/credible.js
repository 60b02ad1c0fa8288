import { mostOf, takeWhile } from './lists.js';
import { CLEAR, itemChanceOf } from './opinion/chances.js';
import { widthOf } from './page/geometry.js';
import { namesPaper } from './page/openings.js';
import { phrasesOf, textOf } from './page/tokens.js';
import { checkTotal } from './totals.js';
import { OTHER_PAPERS } from './vocabulary/rowWords.js';

const LEAST_UNPROVEN_ITEMS = 3;
const LEAST_CHANCE_OF_GOODS = 0.3;
const MOST_ROWS_ABOVE_A_TITLE = 30;
const MOST_CHARACTERS_ACROSS_A_ROLL = 60;

export const isProven = (item) => item.evidence === 'proven';
export const isRead = (item) => isProven(item) || item.evidence === 'printed';
export const isNamed = (item) => /\p{L}{2}/u.test(item.description);

export const isNarrow = ({ row }) => widthOf(row) <= MOST_CHARACTERS_ACROSS_A_ROLL * row.characterWidth;

/** A till prints no count for a single piece, so on its roll a few sums that work out vouch for the rest. */
function multipliesOut({ items, isRoll }, rows) {
    const named = items.filter(isNamed);
    const proven = named.filter(isProven);
    const isTelling = proven.length > 1 || proven.some((item) => item.quantity !== 1);
    const isFromTill = isRoll && items.every(isNarrow) && rows.some((row) => row.sumKind);
    return isTelling && (proven.length >= named.length / 2 || isFromTill);
}

/** Goods show by a barcode, or by two of a code, a unit, a title such as "Invoice" and the network's word. */
function listsGoods({ items }, rows) {
    const isTitled = rows.slice(0, MOST_ROWS_ABOVE_A_TITLE).some(namesPaper);
    const isListed = (item) =>
        isNamed(item) &&
        isRead(item) &&
        (item.barcode ||
            [item.code, item.measure, isTitled, isTitled && itemChanceOf(item) > CLEAR].filter(Boolean)
                .length > 1);
    return items.filter(isNamed).length >= LEAST_UNPROVEN_ITEMS && mostOf(items, isListed);
}

/** Whether a paper calls itself a payslip, a price list or the like, and nowhere an invoice or delivery note. */
export function isOtherPaper(rows) {
    const isTitle = (phrase) =>
        OTHER_PAPERS.opening(phrase.map(({ spelling }) => spelling)) && !textOf(phrase).includes(':');
    const top = takeWhile(rows.slice(0, MOST_ROWS_ABOVE_A_TITLE), (row) => !row.multiplies);
    return top.some((row) => !row.isHeading && phrasesOf(row.tokens).some(isTitle)) && !rows.some(namesPaper);
}

/** A parcel's label or a card slip has figures in rows too, but no title, arithmetic or item that looks like one. */
export const showsNoGoods = (items, rows) =>
    items.every((item) => !isProven(item) && !item.barcode && itemChanceOf(item) < LEAST_CHANCE_OF_GOODS) &&
    !rows.some(namesPaper);

const addsUp = (table, rows) => mostOf(table.items, isNamed) && checkTotal([table], rows) === 'agrees';

/** Without a heading for its quantities, a reading must be borne out by arithmetic, by codes or by the total. */
export const isCredible = (table, rows) =>
    Boolean(table) &&
    (table.isCountHeaded || multipliesOut(table, rows) || listsGoods(table, rows) || addsUp(table, rows));
