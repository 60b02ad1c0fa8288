import { isGtin } from '@tallybay/rules';
import { COUNT_ROLES, FIGURE_ROLES, roleOf } from '../headings/roles.js';
import { looksLikeCode } from '../items/codes.js';
import { packSizeIn } from '../items/packSize.js';
import { isTimesSign } from '../items/times.js';
import { mostOf, shareOf } from '../lists.js';
import { textOf } from '../page/tokens.js';
import { likelyMeasureOf } from '../vocabulary/measures.js';

const STACKABLE = ['description', 'barcode', 'code', 'item'];
const POSITION_STEPS = [1, 10, 100];
const LEAST_SHARE_IN_STEP = 0.7;
const HIGHEST_FIRST_POSITION = 99;

/** Whether cells number their rows, as 1, 2, 3 or 10, 20, 30. Two rows show that only under a heading or as 001, 002. */
export function countsUp(cells, { isHeaded }) {
    const values = cells.map(([{ text }, next]) =>
        /^\d{1,6}\D?$/.test(text) && !next?.number ? parseInt(text, 10) : NaN,
    );
    if (values.length < 3) {
        return isHeaded
            ? values.every((value) => value <= HIGHEST_FIRST_POSITION)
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

// Unlike M and L, these are no units.
const isClothingSize = ([{ text }]) => /^(X*S|X+L)$/.test(text);
const isMeasure = ([token, more]) => !more && !token.number && likelyMeasureOf(token.text);
const isContent = ([first, next]) =>
    ['kg', 'l', 'other'].includes(likelyMeasureOf(first.number?.unit ?? next?.text ?? ''));
const isNoCount = ([{ kind, text }]) => kind === 'code' || /^(?!00)\d{3,4}(?!00)\d\d$/.test(text);
const isNoWholeCount = ([{ number }]) => number?.money || number?.value % 1;
const areUnlikeCodes = (cells) =>
    new Set(cells.map(textOf)).size === cells.length &&
    cells.every(([{ text, isFactor }]) => text.length > 4 && looksLikeCode(text) && !isFactor);

/** A column's role once its cells are seen: "Item" may head positions, codes or names, and "Unit" counts. */
export function settledRole(column, cells, columns) {
    const { role, meanings, holdsFigures, holdsWords, holdsUnits } = column;
    if (!cells.length) return role;
    const isLabel = ([token, more]) =>
        !more &&
        (isTimesSign(token) || /^\(\p{L}+\)$/u.test(token.text) || (!role && token.text.endsWith(':')));
    if (cells.every(isLabel)) return 'aside';

    // One code of eight digits in ten passes for a GTIN, so it takes several to show anything.
    const isBarcode = (cell) =>
        [cell[0].text, textOf(cell).replaceAll(' ', '')].some(
            (text) => isGtin(text) && (text.length > 8 || cells.length > 2),
        );
    if (role !== 'taxCode' && !holdsWords && mostOf(cells, isBarcode)) return 'barcode';

    const sharesHeading =
        role === 'barcode' && columns[columns.indexOf(column) + 1]?.leaders?.some(({ text }) => isGtin(text));
    if (sharesHeading) return roleOf(meanings.filter((meaning) => meaning !== role));

    const mayBePosition = role
        ? meanings.every((meaning) => ['item', 'number'].includes(meaning))
        : column === columns[0];
    const startsAsCodes =
        role === 'item' && cells[0][0].confidence === 1 && /^[1-9][1-9]$/.test(cells[0][0].text);
    if (mayBePosition && !holdsWords && !startsAsCodes && countsUp(cells, column)) return 'position';
    if (COUNT_ROLES.includes(role) && mostOf(cells, isNoCount)) return undefined;
    // Under two letters or "Lot / Item", unlike codes that open their rows are more likely the articles'.
    if (
        (column.isTerse || meanings.join() === 'aside,item') &&
        columns.indexOf(column) < 3 &&
        !['code', 'number'].includes(role) &&
        areUnlikeCodes(cells)
    ) {
        return undefined;
    }
    if (cells.some(isClothingSize) && !holdsFigures && cells.every((cell) => textOf(cell).length <= 3)) {
        return 'aside';
    }
    if (
        role === 'cases' &&
        mostOf(cells, (cell) => /^\d+ ?[x×]/.test(textOf(cell)) && packSizeIn(textOf(cell)))
    ) {
        return 'pack';
    }
    const isUnitTimes = ([unit, sign, more]) => unit.kind === 'unit' && sign && isTimesSign(sign) && !more;
    if (!holdsFigures) {
        return holdsUnits || mostOf(cells, isUnitTimes) || (!role && mostOf(cells, isMeasure))
            ? 'unit'
            : role;
    }
    const hasOtherCount = columns.some(
        (other, at) =>
            ['quantity', 'shipped'].includes(other.role) ||
            (!other.role && other.holdsFigures && columns[at + 1] === column),
    );
    if (role === 'cases' && hasOtherCount && mostOf(cells, ([token]) => token.isMultiplier)) return 'pack';
    const isBareTotal = meanings.length === 1 && meanings[0] === 'total';
    const isLastOfMoney = columns.some((other) => other.role === 'price' && other.left < column.left);
    if (
        isLastOfMoney &&
        meanings.length &&
        [undefined, 'position'].includes(role) &&
        !columns.some((one) => one.role === 'amount')
    ) {
        return 'amount';
    }
    if (isBareTotal && !isLastOfMoney && cells.every(([{ text }]) => /^\d{1,3}$/.test(text))) return 'pieces';
    // "Size" may head how many a case holds, or how big each is.
    if (role === 'pack' && mostOf(cells, isContent)) return 'aside';
    if (role === 'unit') return cells.some(isNoWholeCount) ? undefined : 'pieces';
    // Where headings are stacked as an item's rows are, figures belong to the other heading of the stack.
    const other = roleOf(meanings.filter((meaning) => !STACKABLE.includes(meaning)));
    const areCodes = cells.every(([token]) => looksLikeCode(token.text) && !token.isFactor);
    if (STACKABLE.includes(role) && !areCodes) {
        if ([...FIGURE_ROLES, 'pack'].includes(other)) return other;
        if (mostOf(cells, ([token]) => token.isFactor)) return undefined;
        if (['description', 'barcode'].includes(role)) return column === columns[0] ? other : undefined;
    }
    return role;
}
