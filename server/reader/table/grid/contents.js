import { isGtin } from '@tallybay/rules';
import { COUNT_ROLES, FIGURE_ROLES, roleOf } from '../headings/roles.js';
import { looksLikeCode } from '../items/codes.js';
import { packSizeIn } from '../items/packSize.js';
import { isMoney, isTimesSign } from '../items/times.js';
import { mostOf, shareOf } from '../lists.js';
import { openingOf } from '../page/openings.js';
import { textOf } from '../page/tokens.js';
import { likelyMeasureOf } from '../vocabulary/measures.js';

const STACKABLE = ['description', 'barcode', 'code', 'item'];
const POSITION_STEPS = [1, 10, 100];
const LEAST_SHARE_IN_STEP = 0.7;
const HIGHEST_FIRST_POSITION = 99;
const OPENING_COLUMNS = 3;
const NO_ROLE = 'none';

/** Whether cells number their rows, as 1, 2, 3 or 10, 20, 30. Two show that only under a heading or as 001, 002. */
export function countsUp(cells, { isHeaded }) {
    const values = cells.map(([{ text }, next]) =>
        /^\d{1,6}\D?$/.test(text) && !next?.number ? parseInt(text, 10) : NaN,
    );
    if (values.length < 3) {
        return isHeaded
            ? values.every((value) => value <= HIGHEST_FIRST_POSITION) && !(values[1] <= values[0])
            : POSITION_STEPS.some((step) => values.every((value, at) => value === step * (at + 1))) &&
                  cells[0][0].text.startsWith('0');
    }
    const rises = values.slice(1).map((value, at) => value - values[at]);
    const keepsStep = (step) =>
        shareOf(rises, (rise) => rise === step || rise === 2 * step) >= LEAST_SHARE_IN_STEP;
    return POSITION_STEPS.some(
        (step) => keepsStep(step) && values[0] <= HIGHEST_FIRST_POSITION * Math.min(step, 10),
    );
}

const isSmallCount = (cell) => /^\d{1,3}$/.test(textOf(cell));

/** Signs, labels and clothing sizes, of which M and L would pass for units. */
function byMarks({ role }, cells) {
    const isLabel = ([token, more]) =>
        !more &&
        (isTimesSign(token) || /^\(\p{L}+\)$/u.test(token.text) || (!role && token.text.endsWith(':')));
    const texts = cells.map(textOf);
    const areSizes =
        texts.every((text) => /^(X*[SL]|M)$/.test(text)) && texts.some((text) => /[SX]/.test(text));
    return (cells.every(isLabel) || areSizes) && 'aside';
}

function byBarcodes(column, cells, columns) {
    const { role, meanings, holdsWords } = column;
    // One code of eight digits in ten passes for a GTIN, so it takes several to show anything.
    const isBarcode = (cell) =>
        [cell[0].text, textOf(cell).replaceAll(' ', '')].some(
            (text) => isGtin(text) && (text.length > 8 || cells.length > 2),
        );
    if (role !== 'taxCode' && !holdsWords && mostOf(cells, isBarcode)) return 'barcode';
    // "Code / EAN" may head two columns.
    const areNext = columns[columns.indexOf(column) + 1]?.leaders?.some(({ text }) => isGtin(text));
    return role === 'barcode' && areNext && (roleOf(meanings.filter((one) => one !== role)) ?? NO_ROLE);
}

function byPositions(column, cells, columns) {
    const mayBePosition = column.role
        ? column.meanings.every((meaning) => ['item', 'number'].includes(meaning))
        : column === columns[0];
    return mayBePosition && !column.holdsWords && countsUp(cells, column) && 'position';
}

/** Codes are no counts. And two letters can stand for anything, but unlike codes that open rows are the articles'. */
function byCodes(column, cells, columns) {
    const isNoCount = ([{ kind, text }]) => kind === 'code' || /^(?!00)\d{3,4}(?!00)\d\d$/.test(text);
    if (COUNT_ROLES.includes(column.role) && mostOf(cells, isNoCount)) return NO_ROLE;
    const isVague = column.isTerse && !['code', 'number'].includes(column.role);
    const areUnlikeCodes =
        new Set(cells.map(textOf)).size === cells.length &&
        cells.every(([{ text, isFactor }]) => text.length > 4 && looksLikeCode(text) && !isFactor);
    return isVague && areUnlikeCodes && columns.indexOf(column) < OPENING_COLUMNS && NO_ROLE;
}

/** "Case" may head what one holds, as "6 x 1 l" or "6 x" after a count, "Size" how big each piece is, and "Per case" a price. */
function byPacks(column, cells, columns) {
    const isContent = ([first, next]) =>
        ['kg', 'l', 'other'].includes(likelyMeasureOf(first.number?.unit ?? next?.text ?? ''));
    const isTimesNext = columns[columns.indexOf(column) + 1]?.leaders?.every(isTimesSign);
    if (column.role === 'pack' && column.meanings[0] === 'cases' && isTimesNext) return 'cases';
    const isPrice = ([token]) =>
        isMoney(token) && token.isFactor && token.number.decimals === 2 && token.number.value % 1;
    if (column.role === 'pack' && !columns.some(({ role }) => role === 'price') && mostOf(cells, isPrice)) {
        return 'price';
    }
    if (column.role === 'pack') return column.holdsFigures && mostOf(cells, isContent) && 'aside';
    const hasOtherCount = columns.some(
        (other, at) =>
            ['quantity', 'shipped'].includes(other.role) ||
            (!other.role && other.holdsFigures && columns[at + 1] === column),
    );
    const isPack = (cell) =>
        (hasOtherCount && cell[0].isMultiplier) ||
        (/^\d+ ?[x×]/.test(textOf(cell)) && packSizeIn(textOf(cell)));
    return column.role === 'cases' && mostOf(cells, isPack) && 'pack';
}

function byUnits({ role, left, holdsFigures, holdsUnits }, cells, columns) {
    // After the amount, "L" and "H" are classes of tax.
    const isLast = columns.findLast((other) => other.role === 'amount')?.left < left;
    if (isLast && role !== 'unit' && cells.every((cell) => textOf(cell).length === 1)) return undefined;
    const isNoWholeCount = ([{ number }]) => number?.money || number?.value % 1;
    if (holdsFigures) return role === 'unit' && (cells.some(isNoWholeCount) ? NO_ROLE : 'pieces');
    const isUnit = ([token, ...more]) =>
        more.length
            ? token.kind === 'unit' && more.every(isTimesSign)
            : !role && !token.number && likelyMeasureOf(token.text);
    return (holdsUnits || mostOf(cells, isUnit)) && 'unit';
}

/** After a price, "Net" or "Line" heads the amounts. With none before it, "Total" may head the pieces. */
function byPlace({ role, meanings, holdsFigures, left }, cells, columns) {
    if (!holdsFigures || !meanings.length) return undefined;
    if (columns.some((other) => other.role === 'price' && other.left < left)) {
        return (
            [undefined, 'position'].includes(role) &&
            !columns.some((one) => one.role === 'amount') &&
            'amount'
        );
    }
    return meanings.join() === 'total' && cells.every(([{ text }]) => /^\d{1,3}$/.test(text)) && 'pieces';
}

/** Where headings are stacked as an item's rows are, figures belong to the other heading of the stack. */
function byStack(column, cells, columns) {
    const { role, meanings, holdsFigures } = column;
    const areCodes = cells.every(([token]) => looksLikeCode(token.text) && !token.isFactor);
    if (!holdsFigures || !STACKABLE.includes(role) || areCodes) return undefined;
    const other = roleOf(meanings.filter((meaning) => !STACKABLE.includes(meaning)));
    if ([...FIGURE_ROLES, 'pack'].includes(other)) return other;
    if (mostOf(cells, ([token]) => token.isFactor)) return NO_ROLE;
    return ['description', 'barcode'].includes(role) && ((column === columns[0] && other) || NO_ROLE);
}

/** A "Lot" that every row repeats is a label, whatever heading stands over it. */
function byLabels(_, cells) {
    const [[label]] = cells;
    const isRepeated =
        cells.length > 1 && cells.every((cell) => cell.length <= 2 && cell[0].text === label.text);
    return isRepeated && openingOf([label]) === 'note' && 'aside';
}

/** Two columns a space apart may be one cell, as "031 Navy" under "Colour" and "7.50 × 12" under "Price" are. */
function byCellBefore(column, cells, columns) {
    const before = columns[columns.indexOf(column) - 1];
    if (!before?.leaders || !cells.every((cell) => cell[0].tight && cell.length <= 2)) return undefined;
    if (!column.isHeaded) {
        const isValue =
            openingOf([before.leaders[0]]) === 'note' ||
            (before.meanings.includes('aside') && column.holdsWords);
        return before.role === 'aside' && isValue && 'aside';
    }
    const followsPrice = !before.isHeaded && before.leaders.every(isMoney);
    return column.role === 'price' && followsPrice && cells.every(isSmallCount) && NO_ROLE;
}

/** "Exp." heads dates of expiry or, in French, what was sent. */
const byCounts = ({ meanings }, cells) =>
    meanings.includes('expiryOrShipped') && cells.every(isSmallCount) && 'shipped';

const RULES = [
    byMarks,
    byLabels,
    byCellBefore,
    byCounts,
    byBarcodes,
    byPositions,
    byCodes,
    byPacks,
    byUnits,
    byPlace,
    byStack,
];

/** A column's role once its cells are seen: "Item" may head positions, codes or names, and "Unit" counts. */
export function settledRole(column, cells, columns) {
    const settled = cells.length > 0 && RULES.map((rule) => rule(column, cells, columns)).find(Boolean);
    return settled === NO_ROLE ? undefined : settled || column.role;
}
