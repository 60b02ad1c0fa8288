import { FIGURE_ROLES } from '../headings/roles.js';
import { isYear, looksLikeCode, withoutPunctuation } from '../items/codes.js';
import { best, mostOf, shareOf, sum, takeWhile } from '../lists.js';
import { lettersIn, textOf } from '../page/tokens.js';
import { filledCells } from './cells.js';
import { countsUp } from './contents.js';

const MOST_WORDS_IN_A_CODE = 3;
// Letters a row: enough to be a name at all, and to be one even if every row says the same.
const LEAST_LETTERS = { varied: 3, repeated: 8 };
// The wordiest column is the name, as far as its heading allows.
const NAME_WEIGHT = { item: 2, description: 1, undefined: 1, code: 0.3, other: 0.3 };

// How readily a column of each role is taken for the supplier's codes, and what its fill and place add.
const CODE_PREFERENCE = {
    supplierCode: 6,
    code: 5,
    item: 4,
    number: 3,
    description: 2,
    undefined: 2,
    barcode: 1.5,
    makerCode: 1.5,
    position: 1,
    buyerCode: 0.5,
};
const PREFERENCE = { filled: 3.5, shared: -1.2, late: -2, unknownWord: -0.5, clearLead: 0.75 };

const isBareCount = (cell) => /^\d{1,3}$/.test(textOf(cell));

const isVaried = ({ cells }) =>
    new Set(cells.map(textOf)).size > (cells.length > 1 ? Math.max(1, cells.length / 3) : 0);

const isWordy = (option) =>
    option.column.holdsWords &&
    option.letters >= (isVaried(option) ? LEAST_LETTERS.varied : LEAST_LETTERS.repeated);

function chooseName(options) {
    const headed = options.filter(({ column }) => column.role === 'description' && !column.holdsFigures);
    // Long and varied text is a name whatever stands over it, unless names have a heading elsewhere.
    const isHeadedElsewhere = options.some(({ column }) => column.role === 'item' && column.isEmpty);
    const mayName = (option) =>
        option.column.role in NAME_WEIGHT ||
        option.column.meanings.includes('description') ||
        (!isHeadedElsewhere &&
            option.cells.length > 1 &&
            isVaried(option) &&
            option.letters >= LEAST_LETTERS.repeated);
    const wordy = options.filter((option) => isWordy(option) && mayName(option));
    const unheaded = wordy.filter(
        ({ column }) => !column.isHeaded && headed.every((one) => one.column.isEmpty),
    );
    return best(
        headed.length ? [...headed, ...unheaded] : wordy,
        ({ column, letters }) =>
            letters * (column.role in NAME_WEIGHT ? NAME_WEIGHT[column.role] : NAME_WEIGHT.other),
    )?.column;
}

function holdsCodes(option, name) {
    const { column, cells } = option;
    const isFlag = (cell) => textOf(cell).length <= 2 && (!isVaried(option) || !/\d/.test(textOf(cell)));
    const numbersRows = cells.length > 2 && cells.every((cell, at) => textOf(cell) === String(at + 1));
    if (['supplierCode', 'code'].includes(column.role)) return !numbersRows && !mostOf(cells, isFlag);
    if (column.role === 'buyerCode' && column.isEmpty) return true;
    const isShort = (cell) => cell.length <= MOST_WORDS_IN_A_CODE;
    const isBarcode = ([{ text }]) => column.role === 'barcode' && /^\d{8}/.test(text);
    const isCoded =
        shareOf(
            cells,
            (cell) =>
                (isShort(cell) &&
                    looksLikeCode(withoutPunctuation(cell[0].text)) &&
                    !/^\d+[.,]0+$/.test(cell[0].text) &&
                    !isBarcode(cell)) ||
                (column.isHeaded && /^(?=.{7})\d+( \d+)+$/.test(textOf(cell))),
        ) >= 0.5;
    if (!['item', 'number'].includes(column.role)) {
        return (
            isCoded &&
            (cells.length <= 2 || isVaried(option)) &&
            !countsUp(cells, column) &&
            !mostOf(cells, ([{ text }]) => isYear(text))
        );
    }

    // Beside a description, "Item" heads the seller's short names, which serve as codes.
    const isShortName = (cell) => cell.length === 1 || (isShort(cell) && /\d/.test(textOf(cell)));
    return (
        isCoded ||
        (Boolean(name) &&
            ((column.isEmpty && column.role === 'item') ||
                (isVaried(option) &&
                    mostOf(cells, (cell) => isShortName(cell) && !/^\d\d?$/.test(textOf(cell))))))
    );
}

/** The share of rows whose cell stands beside another name too, as an order number or a tax class does. */
function sharedAmongGoods(column, name, seeds) {
    const pairs = seeds.map((cells) => [column, name].map((one) => textOf(cells.get(one) ?? [])));
    const names = new Map(pairs);
    return shareOf(pairs, ([cell, own]) => cell && names.get(cell) !== own);
}

/** The columns that may hold the supplier's codes, the likeliest first, with how much speaks for each. */
function rankCodes(options, name, isLate, seeds) {
    return options
        .filter(
            (option) =>
                option.column !== name && option.column.role in CODE_PREFERENCE && holdsCodes(option, name),
        )
        .map(({ column, fill }) => ({
            column,
            score:
                CODE_PREFERENCE[column.role] +
                PREFERENCE.filled * fill +
                PREFERENCE.shared * sharedAmongGoods(column, name, seeds) +
                (isLate(column) ? PREFERENCE.late : 0) +
                (column.role && column.hasUnknownWord ? PREFERENCE.unknownWord : 0),
        }))
        .sort((a, b) => b.score - a.score);
}

/** Whether a column gives the code only if the name holds none. */
const isWeak = ({ role, isHeaded, isTight, left }, name, { price }) =>
    ['buyerCode', 'makerCode', 'position'].includes(role) ||
    ((isHeaded || isTight) && !role && left > name?.left) ||
    left > price?.left;

function sourceOf({ role, left, hasUnknownWord }, name) {
    if (['supplierCode', 'code'].includes(role) && !hasUnknownWord) return 'stated';
    return role === 'position' || (!role && left > name?.left) ? 'guessed' : 'placed';
}

/** The name's column with those beside it that are only more of its words, lined up by chance. */
function widenName(name, columns, options) {
    const isMore = (column) => {
        const option = options.find((one) => one.column === column);
        if (!option) return false;
        // Words cannot be figures: the name has run on under their heading.
        if (column.isTight && !column.holdsFigures && FIGURE_ROLES.includes(column.role)) {
            return column.left > name.left;
        }
        if (column.role === 'unit' && column.isTight && !column.isHeaded) return column.left > name.left;
        if (column.isHeaded || column.role) {
            return column.role === 'description' || (column.role === 'item' && column.holdsWords);
        }
        return column.left < name.left
            ? columns[columns.indexOf(column) + 1].isTight &&
                  !(option.fill === 1 && option.cells.length > 2 && option.cells.every(isBareCount))
            : column.isTight || isWordy(option) || option.fill < 1 / 3;
    };
    const at = columns.indexOf(name);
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
                letters: sum(cells, lettersIn) / seeds.length,
            };
        });
    const options = spare.filter(({ column }) => !isPastFigures(column));
    const name = chooseName(options);
    const isLate = ({ left }) => left > figures.quantity?.left && left > name?.left;
    const [first, second] = rankCodes(
        columns.some((column) => column.isHeaded) ? options : spare,
        name,
        isLate,
        seeds,
    );
    const code = first?.column;
    const others = columns.filter((column) => column !== code);
    return {
        names: name ? widenName(name, others, options) : [],
        code,
        codeSource: code && sourceOf(code, name),
        isCodeWeak: Boolean(code) && isWeak(code, name, figures),
        rivalCode: first?.score - second?.score < PREFERENCE.clearLead ? second.column : undefined,
        barcode: others.find(({ role }) => role === 'barcode'),
        position: others.find((column) => column.role === 'position' && column !== figures.quantity),
    };
}
