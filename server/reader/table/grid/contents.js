import { isGtin } from '@tallybay/rules';
import { FIGURE_ROLES, roleOf } from '../headings/roles.js';
import { looksLikeCode, withoutPunctuation } from '../items/codes.js';
import { isTimesSign } from '../items/times.js';
import { best, shareOf, sum, takeWhile } from '../lists.js';
import { asDigits, parseNumber } from '../page/numbers.js';
import { lettersIn, textOf } from '../page/tokens.js';

const LEAST_LETTERS_IN_A_NAME = 3;
const POSITION_STEPS = [1, 10, 100];

/** The token that holds a cell's number, or undefined if the cell holds none or is running text. */
export function figureIn(cell = [], isOcr = false) {
    const tokens = cell.filter((token) => token.kind !== 'mark');
    if (
        tokens.filter((token) => token.kind === 'word').length >
        (tokens[0]?.number && !tokens[0].tight ? 2 : 1)
    )
        return undefined;
    const figure = tokens.find((token) => token.kind === 'number');
    if (figure || !isOcr || !tokens.length) return figure;
    const number = parseNumber(
        asDigits(tokens[0].text)
            .replace(/^[^\d-]|[^\d]$/g, '')
            .replace(/[:;]/, '.'),
    );
    return number && (tokens[0].text.length === 1 || /\d/.test(tokens[0].text))
        ? { ...tokens[0], number, isRepaired: true }
        : undefined;
}

const filledCells = (column, seeds) =>
    seeds
        .map((cells) => cells.get(column).filter((token) => token.kind !== 'mark'))
        .filter((cell) => cell.length);

function countsUp(cells, { isHeaded }) {
    const values = cells.map(([token]) => (/^\d{1,6}\D?$/.test(token.text) ? parseInt(token.text, 10) : NaN));
    const rises = (step) =>
        shareOf(values.slice(1), (value, at) => [step, 2 * step].includes(value - values[at])) >= 0.7;
    if (values.length < 3) return isHeaded && values.every((value) => value < 100);
    return POSITION_STEPS.some((step) => rises(step) && values[0] < 100 * step && values[0] < 1000);
}

/** A column's role once its cells are seen: "Item" may head positions, codes or names, and "Units" counts. */
function settledRole(column, cells, isFirst) {
    const { role, holdsFigures, holdsWords, holdsUnits } = column;
    if (!cells.length) return role;
    if (
        !role &&
        cells.every((cell) => cell.length === 1 && (cell[0].text.endsWith(':') || isTimesSign(cell[0])))
    )
        return 'aside';
    if (
        role !== 'taxCode' &&
        shareOf(cells, ([{ text }]) => isGtin(text) && (text.length > 8 || cells.length > 2)) > 0.5 &&
        !holdsWords
    )
        return 'barcode';
    const mayBePosition = role
        ? column.meanings.every((meaning) => ['item', 'number'].includes(meaning))
        : isFirst;
    if (mayBePosition && !holdsWords && countsUp(cells, column)) return 'position';
    if (holdsUnits && !holdsFigures) return 'unit';
    if (role === 'unit' && holdsFigures)
        return cells.some(([{ number }]) => number?.money || (number?.decimals === 2 && number.value % 1))
            ? undefined
            : 'pieces';
    if (role === 'description' && holdsFigures && !cells.every(([token]) => looksLikeCode(token.text))) {
        return roleOf(column.meanings.filter((meaning) => !['description', 'item'].includes(meaning)));
    }
    return role;
}

export function settleRoles(columns, seeds) {
    columns.forEach((column, at) => {
        column.role = settledRole(column, filledCells(column, seeds), at === 0);
    });
}

// How readily a column of each role is taken for the supplier's codes.
const CODE_PREFERENCE = {
    supplierCode: 6,
    code: 5,
    item: 4,
    number: 3,
    description: 2,
    barcode: 1.5,
    undefined: 2,
    position: 1,
    buyerCode: 0.5,
};

function holdsCodes(column, cells, hasName) {
    const coded = shareOf(
        cells,
        (cell) =>
            cell.length <= 3 &&
            looksLikeCode(withoutPunctuation(cell[0].text)) &&
            !(column.role === 'barcode' && /^\d{8,}$/.test(cell[0].text)),
    );
    if (['supplierCode', 'code', 'buyerCode'].includes(column.role))
        return cells.length > 0 || column.isEmpty;
    if (['item', 'number'].includes(column.role))
        return (
            coded >= 0.5 ||
            (hasName &&
                (column.isEmpty ||
                    shareOf(
                        cells,
                        (cell) => cell.length === 1 || (cell.length <= 3 && /\d/.test(textOf(cell))),
                    ) > 0.7))
        );
    const isVaried = new Set(cells.map(textOf)).size > cells.length / 3;
    return coded >= 0.6 && isVaried && !countsUp(cells, column);
}

/** Picks the columns that name the goods, from those that the `figures` leave. */
export function chooseNameColumns(columns, seeds, figures) {
    const free = columns.filter((column) => !Object.values(figures).includes(column));
    const cellsIn = new Map(free.map((column) => [column, filledCells(column, seeds)]));
    const wordiness = (column) => sum(cellsIn.get(column), lettersIn) / seeds.length;
    const isWordy = (column) =>
        column.holdsWords && !column.holdsUnits && wordiness(column) >= LEAST_LETTERS_IN_A_NAME;
    const withRole = (...roles) => free.filter((column) => roles.includes(column.role));

    const name =
        best(
            withRole('description').filter((column) => !column.holdsFigures),
            wordiness,
        ) ??
        best(
            free.filter(
                (column) =>
                    isWordy(column) &&
                    !FIGURE_ROLES.includes(column.role) &&
                    !['unit', 'aside'].includes(column.role),
            ),
            wordiness,
        );
    const code = best(
        free
            .filter(
                (column) =>
                    column !== name &&
                    column.role in CODE_PREFERENCE &&
                    holdsCodes(column, cellsIn.get(column), Boolean(name)),
            )
            .filter(
                (column) => column.role || column.left < (figures.amount ?? figures.quantity ?? column).right,
            ),
        (column) => CODE_PREFERENCE[column.role] + (3.5 * cellsIn.get(column).length) / seeds.length,
    );
    const isPartOfName = (column) =>
        column !== code &&
        free.includes(column) &&
        (['item', 'description'].includes(column.role) ||
            (!column.isHeaded &&
                !column.role &&
                (column.left > name.left
                    ? column.isTight || isWordy(column) || cellsIn.get(column).length < seeds.length / 3
                    : name.isTight)));
    const at = columns.indexOf(name);
    const outwards = (others) =>
        takeWhile(
            others.filter((column) => column !== code),
            isPartOfName,
        );
    const names = name
        ? [...outwards(columns.slice(0, at).reverse()).reverse(), name, ...outwards(columns.slice(at + 1))]
        : [];
    return {
        names,
        code,
        barcode: withRole('barcode').find((column) => column !== code),
        position: withRole('position').find((column) => column !== code),
    };
}
