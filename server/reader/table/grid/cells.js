import { MONEY_ROLES } from '../headings/roles.js';
import { best, countOf, shareOf } from '../lists.js';
import { centreOf, overlap, widthOf } from '../page/geometry.js';
import { asDigits, parseNumber, readingsOf, readOtherwise } from '../page/numbers.js';
import { isWord, textOf, withoutMarks } from '../page/tokens.js';
import { measureOf } from '../vocabulary/measures.js';

const ROUND_THOUSANDS = 1000;
const LEAST_SHARE_WITH_THREE_DECIMALS = 0.4;

const lacksMark = ({ text }, decimals) => /^\d+$/.test(text) && text.length > decimals;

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

/**
 * How many decimals a number such as "3.180" has in this column, where its other cells tell: quantities and
 * money are often written differently, and OCR confuses points with commas.
 */
export function decimalsOf(column, seeds, { isOcr, isPerThousand }) {
    const numbers = filledCells(column, seeds).flatMap((cell) => figureIn(cell)?.number ?? []);
    const unclear = numbers.filter((number) => number.otherwise);
    const clear = numbers.filter((number) => !number.otherwise);
    if (!unclear.length || (isPerThousand && !MONEY_ROLES.includes(column.role) && !clear.length)) {
        return undefined;
    }
    const hasThree = ({ decimals }) => decimals === 3;
    if (isOcr && (clear.some(hasThree) || shareOf(numbers, hasThree) > LEAST_SHARE_WITH_THREE_DECIMALS)) {
        return 3;
    }
    const marked = isOcr ? [] : clear.filter(({ mark }) => mark);
    if (marked.some(({ mark }) => mark === unclear[0].mark)) return 3;
    if (marked.length && unclear.every(({ mark }) => mark !== marked[0].mark)) return 0;
    // Where every cell reads like "12,000", few are thousands.
    const round = countOf(unclear, (number) =>
        readingsOf(number).every(({ value }) => Number.isInteger(value)),
    );
    if (!clear.length && unclear.length > 2 && round > 1 && !MONEY_ROLES.includes(column.role)) return 3;
    if (!clear.length || clear.some(({ decimals }) => decimals)) return undefined;
    // Among whole numbers it is a whole number too, unless it may be a weight.
    const isRound = ({ value, otherwise }) => Math.max(value, otherwise.value) % ROUND_THOUSANDS === 0;
    const isWeighed = seeds.some((cells) =>
        [...cells.values()].some(
            (cell) =>
                cell.length <= 2 && cell.some(({ text, number }) => measureOf(number?.unit ?? text) === 'kg'),
        ),
    );
    const areRound = isWeighed ? unclear.every(isRound) : unclear.some(isRound);
    return MONEY_ROLES.includes(column.role) || !unclear[0].decimals || areRound ? 0 : undefined;
}

/** How many decimals a column's numbers have, if all have as many but for a few that OCR gave with no mark. */
export function fixedDecimalsOf(column, seeds) {
    const tokens = filledCells(column, seeds).flatMap((cell) => figureIn(cell) ?? []);
    const marked = tokens.filter(({ number }) => number.decimals);
    const decimals = marked[0]?.number.decimals;
    const conforms = (token) => token.number.decimals === decimals || lacksMark(token, decimals);
    const isUsual = marked.length >= Math.max(2, tokens.length / 2);
    return decimals > 1 && isUsual && tokens.every(conforms) ? decimals : undefined;
}

function numberIn(token, { decimals, fixedDecimals }) {
    const { number } = token;
    if (lacksMark(token, fixedDecimals)) {
        const otherwise = { value: number.value / 10 ** fixedDecimals, decimals: fixedDecimals };
        return { ...readOtherwise({ ...number, otherwise }), guessed: true };
    }
    const reading = readingsOf(number).find((one) => one.decimals === decimals) ?? number;
    if (token.confidence < 1) return reading === number ? number : { ...reading, guessed: true };
    // A column settles what the document leaves open, but may be wrong to overrule its decimal mark.
    return reading.decimals === decimals
        ? { ...reading, guessed: reading !== number && !number.guessed && decimals > 0 }
        : reading;
}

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
