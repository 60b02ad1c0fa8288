import { FIGURE_ROLES } from '../headings/roles.js';
import { best, mostOf, sum, takeWhile } from '../lists.js';
import { meanChanceOf } from '../opinion/chances.js';
import { lettersIn, textOf } from '../page/tokens.js';
import { filledCells, isVaried } from './cells.js';
import { chooseCodeColumn } from './codeColumn.js';

// Letters a row: enough to be a name at all, and to be one even if every row says the same.
const LEAST_LETTERS = { varied: 3, repeated: 8 };
// The wordiest column is the name, as far as its heading allows.
const NAME_WEIGHT = { item: 2, description: 1, undefined: 1, code: 0.3, other: 0.3 };

const LEAST_CHANCE = 0.3;

const isBareCount = (cell) => /^\d{1,3}$/.test(textOf(cell));

const isWordy = (option) =>
    option.column.holdsWords &&
    option.letters >= (isVaried(option.cells) ? LEAST_LETTERS.varied : LEAST_LETTERS.repeated);

function chooseName(options) {
    const headed = options.filter(({ column }) => column.role === 'description' && !column.holdsFigures);
    // Long and varied text is a name whatever stands over it, unless names have a heading elsewhere.
    const isHeadedElsewhere = options.some(({ column }) => column.role === 'item' && column.isEmpty);
    const mayName = (option) =>
        option.column.role in NAME_WEIGHT ||
        option.column.meanings.includes('description') ||
        (!isHeadedElsewhere &&
            option.cells.length > 1 &&
            isVaried(option.cells) &&
            option.letters >= LEAST_LETTERS.repeated);
    const wordy = options.filter((option) => isWordy(option) && mayName(option));
    const unheaded = wordy.filter(
        ({ column }) => !column.isHeaded && headed.every((one) => one.column.isEmpty),
    );
    return best(
        headed.length ? [...headed, ...unheaded] : wordy,
        ({ column, letters, cells }) =>
            letters *
            (LEAST_CHANCE + meanChanceOf(cells.flat(), 'name')) *
            (column.role in NAME_WEIGHT ? NAME_WEIGHT[column.role] : NAME_WEIGHT.other),
    )?.column;
}

/** The name's column with those beside it that are only more of its words, lined up by chance. */
function widenName(name, columns, options) {
    const at = columns.indexOf(name);
    const isMore = (column) => {
        const option = options.find((one) => one.column === column);
        if (!option) return false;
        // Words cannot be figures: the name has run on under their heading.
        if (column.isTight && !column.holdsFigures && FIGURE_ROLES.includes(column.role)) {
            return column.left > name.left;
        }
        if (column.role === 'unit' && column.isTight && !column.isHeaded) return column.left > name.left;
        if (column.isHeaded || column.role) {
            const opensName = name.isTight && !name.isHeaded && column === columns[at - 1];
            return (
                column.role === 'description' || (column.role === 'item' && (column.holdsWords || opensName))
            );
        }
        return column.left < name.left
            ? columns[columns.indexOf(column) + 1].isTight && !option.areBareCounts
            : column.isTight || isWordy(option) || option.fill < 1 / 3;
    };
    const before = takeWhile(columns.slice(0, at).reverse(), isMore).reverse();
    const near = [...before, name, ...takeWhile(columns.slice(at + 1), isMore)];
    return columns.filter((column) => near.includes(column) || (column.role === 'item' && isMore(column)));
}

/** Picks the columns that say what the goods are, from those that the `figures` leave. */
export function chooseNameColumns(columns, seeds, figures) {
    const end = (figures.amount ?? figures.quantity)?.right;
    const isPastFigures = (column) =>
        !column.role && column.left > end && (figures.amount || !column.holdsWords);
    const repeatsQuantity = (column) =>
        !column.role &&
        column.holdsFigures &&
        mostOf(seeds, (cells) => textOf(cells.get(column)) === cells.get(figures.quantity)?.[0]?.text);
    const spare = columns
        .filter((column) => !Object.values(figures).includes(column) && !repeatsQuantity(column))
        .map((column) => {
            const cells = filledCells(column, seeds);
            return {
                column,
                cells,
                fill: cells.length / seeds.length,
                areBareCounts: seeds.length > 2 && seeds.every((row) => isBareCount(row.get(column))),
                letters: sum(cells, lettersIn) / seeds.length,
            };
        });
    const options = spare.filter(({ column }) => !isPastFigures(column));
    const name =
        chooseName(options) ??
        options.find(({ column, letters }) => column.role === 'item' && letters >= LEAST_LETTERS.varied)
            ?.column;
    const coding = chooseCodeColumn(columns.some((column) => column.isHeaded) ? options : spare, seeds, {
        name,
        isNameHeaded: columns.some(({ meanings }) => meanings.includes('description')),
        ...figures,
    });
    const others = columns.filter((column) => column !== coding.code);
    return {
        names: name ? widenName(name, others, options) : [],
        ...coding,
        hasCodesInNames:
            !coding.code &&
            ['code', 'number'].some((meaning) => name?.meanings.includes(meaning)) &&
            name.meanings.length > 1,
        barcode: others.find(({ role }) => role === 'barcode'),
        position: others.find((column) => column.role === 'position' && column !== figures.quantity),
    };
}
