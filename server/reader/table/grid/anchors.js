import { countOf } from '../lists.js';
import { openingOf } from '../page/openings.js';
import { hasText, isWord, textOf } from '../page/tokens.js';
import { hasItemShape } from './itemShape.js';
import { provenCount } from './proof.js';

const MOST_WORDS_IN_A_SUM_LABEL = 2;

/** Whether a row has a code, barcode or position of its own. */
export function isIdentified({ cells }, { code, barcode, position }) {
    return [code, barcode, position].some((column) => {
        const cell = cells.get(column) ?? [];
        if (!cell.length || cell.length > 3 || cell.some(({ text }) => text.endsWith(':'))) return false;
        return (column.holdsWords || /\d/.test(textOf(cell))) && !openingOf(cell);
    });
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
