import { best, countOf } from '../lists.js';
import { centreOf, overlap, widthOf } from '../page/geometry.js';
import { asDigits, parseNumber } from '../page/numbers.js';
import { isWord, textOf, withoutMarks } from '../page/tokens.js';
import { measureOf } from '../vocabulary/measures.js';
import { numberIn } from './decimals.js';

function nearness(token, column, row) {
    const shared = overlap(column, token);
    if (column.isEmpty) return shared - row.characterWidth;
    // Before a short unit, a count stands where the longer units start.
    if (token.kind === 'number' && column.holdsUnits && column.isTight && !token.tight) return -Infinity;
    const suits = token.kind === 'number' && column.holdsFigures && column.fill > 0.5;
    return shared > 0 && suits ? shared + widthOf(token) : shared;
}

/** A row's tokens, by column. Text that overruns its column stays with it. */
export function cellsOf(row, columns, isOtherDeck) {
    const deck = columns.filter((column) => column.isOtherDeck === isOtherDeck);
    const cells = new Map(columns.map((column) => [column, []]));
    let previous;
    row.tokens.forEach((token, at) => {
        const nearest = best(deck, (column) => nearness(token, column, row));
        const next = row.tokens[at + 1];
        const isText = isWord(token) || (next?.tight && isWord(next) && centreOf(next) < nearest.right);
        const isOutside = nearest.isEmpty || overlap(nearest, token) < -row.characterWidth;
        const followsText = token.tight && previous.holdsWords && !previous.holdsFigures;
        if (!(followsText && (isOutside || (nearest.holdsFigures && isText)))) previous = nearest;
        cells.get(previous).push(token);
    });
    return cells;
}

/** What a column holds in those of the seed rows that fill it. */
export const filledCells = (column, seeds) =>
    seeds.map((cells) => withoutMarks(cells.get(column))).filter((cell) => cell.length);

export const isVaried = (cells) =>
    new Set(cells.map(textOf)).size > (cells.length > 1 ? Math.max(1, cells.length / 3) : 0);

/** A token of a column of figures that OCR gave as "l2", "1O", "3:50" or "kg6", read as a number. */
function repaired(token) {
    const mayBeNumber = token.text.length === 1 || (/\d/.test(token.text) && !/\d{7}/.test(token.text));
    const digits = asDigits(
        token.text.replace(/^\p{L}{2,3}\.?(?=\d)/u, (unit) => (measureOf(unit) ? '' : unit)),
    ).replace(/^[^\d-]|\D$/g, '');
    const number = mayBeNumber && parseNumber(digits.replace(/[:;]/, '.'));
    return number ? { ...token, number, isRepaired: true } : undefined;
}

/** The token that holds a cell's number, or undefined if the cell holds none or is running text. */
function figureIn(cell, mayRepair) {
    const [first] = withoutMarks(cell);
    const mostWords = first?.number && !first.tight ? 2 : 1;
    if (!first || countOf(cell, isWord) > mostWords) return undefined;
    return cell.find((token) => token.kind === 'number') ?? (mayRepair ? repaired(first) : undefined);
}

export const figuresIn = (column, seeds) =>
    filledCells(column, seeds).flatMap((cell) => figureIn(cell) ?? []);

/** The number in each of a row's cells that holds one, by column. */
export function numbersOf(cells, isOcr) {
    const numbers = new Map();
    for (const [column, cell] of cells) {
        const isRate = cell.length === 1 && cell[0].number?.percent;
        const token =
            (column.holdsFigures || column.isEmpty || isRate) && figureIn(cell, isOcr && column.holdsFigures);
        if (token) numbers.set(column, { token, column, role: column.role, ...numberIn(token, column) });
    }
    return numbers;
}
