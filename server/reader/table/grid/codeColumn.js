import { isYear, looksLikeCode, withoutPunctuation } from '../items/codes.js';
import { best, mostOf, shareOf } from '../lists.js';
import { meanChanceOf, LIKELY } from '../opinion/chances.js';
import { textOf } from '../page/tokens.js';
import { isVaried } from './cells.js';
import { countsUp } from './contents.js';

const MOST_WORDS_IN_A_CODE = 3;
const MOST_SHARED = 0.3;
const OWN_ROLES = ['supplierCode', 'code'];

// How readily a column of each role is taken for the supplier's codes, and what its cells and place add.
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
const PREFERENCE = { filled: 3.5, unlikely: -2, shared: -1.2, late: -2, unknownWord: -0.5 };

const isShort = (cell) => cell.length <= MOST_WORDS_IN_A_CODE;
const isSmallNumber = (cell) => /^\d\d?$/.test(textOf(cell));

function isCode(cell, { role, isHeaded }) {
    if (isHeaded && role !== 'barcode' && /^(?=.{7})\d+( \d+)+$/.test(textOf(cell))) return true;
    const [{ text }] = cell;
    const isFigure = /^\d+[.,]0+$/.test(text) || (role === 'barcode' && /^\d{8}/.test(text));
    return isShort(cell) && looksLikeCode(withoutPunctuation(text)) && !isFigure;
}

function holdsCodes({ column, cells }, { name, quantity, isNameHeaded }) {
    const isFlag = (cell) => textOf(cell).length <= 2 && (!isVaried(cells) || !/\d/.test(textOf(cell)));
    const numbersRows = cells.length > 2 && cells.every((cell, at) => textOf(cell) === String(at + 1));
    if (OWN_ROLES.includes(column.role)) return !numbersRows && !mostOf(cells, isFlag);
    if (column.role === 'buyerCode' && column.isEmpty) return true;
    const mayNumberGoods = ['item', 'number'].includes(column.role);
    if (mostOf(cells, ([{ text }]) => isYear(text)) && (name?.isTight || !mayNumberGoods)) return false;
    const isPriceOrBase = ([{ text }]) => /^(\d{1,3}[.,]\d+|10*)$/.test(text);
    if (
        !column.role &&
        column.left > Math.max(name?.left ?? 0, quantity?.left) &&
        (name || column.isHeaded) &&
        cells.every(isPriceOrBase)
    ) {
        return false;
    }
    const isCoded = shareOf(cells, (cell) => isCode(cell, column)) >= 0.5;
    if (!mayNumberGoods) {
        return isCoded && (cells.length <= 2 || isVaried(cells)) && !countsUp(cells, column);
    }
    if (column.isEmpty) return column.role === 'item' && Boolean(name || isNameHeaded);
    if (isCoded || !name) return isCoded;

    // Beside a description, "Item" heads the seller's short names, which serve as codes.
    const isShortName = (cell) => cell.length === 1 || (isShort(cell) && /\d/.test(textOf(cell)));
    return (
        isVaried(cells) &&
        mostOf(
            cells,
            (cell) =>
                isShortName(cell) &&
                (column.role === 'item' || column.left > quantity?.left || !isSmallNumber(cell)),
        )
    );
}

/** The share of rows whose cell stands beside another name too, as an order number or a tax class does. */
function sharedAmongGoods(column, name, seeds) {
    const pairs = seeds.map((cells) => [column, name].map((one) => textOf(cells.get(one) ?? [])));
    const names = new Map(pairs);
    return shareOf(pairs, ([cell, own]) => cell && names.get(cell) !== own);
}

/** Whether a column gives the code only if the name holds none. */
const isWeak = ({ column: { role, isHeaded, isTight, left }, cells }, name, price) =>
    ['buyerCode', 'makerCode', 'position'].includes(role) ||
    (role === 'item' && mostOf(cells, isSmallNumber)) ||
    ((isHeaded || (isTight && cells.length <= 2)) && !role && left > name?.left) ||
    left > price?.left;

function sourceOf({ role, left, hasUnknownWord }, name) {
    if (OWN_ROLES.includes(role) && !hasUnknownWord) return 'stated';
    if (role === 'position' || (!role && left > name?.left)) return 'guessed';
    return role ? 'placed' : 'bare';
}

/** Picks the column of the supplier's codes. */
export function chooseCodeColumn(options, seeds, known) {
    const { name, quantity, price } = known;
    const scoreOf = ({ column, cells, fill, shared }) =>
        CODE_PREFERENCE[column.role] +
        PREFERENCE.filled * fill +
        PREFERENCE.shared * shared +
        (meanChanceOf(cells.flat(), 'code') < LIKELY ? PREFERENCE.unlikely : 0) +
        (column.left > quantity?.left && column.left > name?.left
            ? PREFERENCE.late / (column.role && fill > 0.5 ? 2 : 1)
            : 0) +
        (column.role && column.hasUnknownWord ? PREFERENCE.unknownWord : 0);
    const candidates = options
        .filter(({ column }) => column !== name && column.role in CODE_PREFERENCE)
        .map((option) => ({ ...option, shared: sharedAmongGoods(option.column, name, seeds) }))
        .filter(
            ({ column, shared }) => ![undefined, 'buyerCode'].includes(column.role) || shared <= MOST_SHARED,
        )
        .filter((option) => holdsCodes(option, known));
    const first = best(candidates, scoreOf);
    if (!first) return {};
    return {
        code: first.column,
        codeSource: sourceOf(first.column, name ?? quantity),
        isCodeWeak: isWeak(first, name, price),
    };
}
