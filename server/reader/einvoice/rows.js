import { tidyText } from '@tallybay/rules';
import { group, sum } from 'd3-array';
import { gtinIn } from '../table/items/codes.js';
import { isPackSize } from '../table/items/packSize.js';
import { namingIn } from './naming.js';
import { unitOf } from './units.js';

const CENT = 0.0101;

/** A number of the XML, or null. Some programs leak their locale's comma, and SAP its trailing minus. */
export function numberIn(text) {
    const value = text ? Number(text.replace(',', '.').replace(/^(.*)-$/, '-$1')) : NaN;
    return Number.isFinite(value) ? value : null;
}

/** Whether the rows' amounts make this total, give or take the rounding of each. */
export const addUpTo = (rows, total) =>
    Math.abs(sum(rows, ({ amount }) => amount) - total) < CENT * rows.length;

// A UPC that was kept as a number has lost its leading zero.
const barcodeIn = (standardId) => gtinIn(standardId.replace(/^\d{11}$/, '0$&'));

function rowOf(element, paths) {
    const text = (field) => element.text(...paths[field]);
    const texts = (field) => paths[field].flatMap((path) => element.all(path)).map(({ value }) => value);
    const naming = namingIn(texts('description'), text('code'));
    const barcode = texts('standardId').map(barcodeIn).find(Boolean);
    const packSize = numberIn(text('packSize'));
    return {
        id: text('id'),
        parentId: text('parentId'),
        role: text('role')?.toUpperCase(),
        parts: paths.parts.flatMap((path) => element.all(path)).map((part) => rowOf(part, paths)),
        code: text('code') ?? naming.code ?? text('otherCode') ?? (barcode ? null : text('standardId')),
        barcode: barcode ?? naming.barcode,
        description: tidyText(naming.description ?? text('code') ?? text('standardId')) || 'Unnamed item',
        quantity: numberIn(text('quantity')),
        unit: unitOf(element.first(...paths.quantity)?.attributes.unitCode),
        packSize: isPackSize(packSize) ? packSize : undefined,
        amount: numberIn(text('amount')),
    };
}

const isPriced = ({ amount, parts }) => Boolean(amount) || parts.some(isPriced);

/** UBL's sub-lines with amounts are the goods, and their parent only sums them. Those without describe a bundle. */
const leavesOf = (row) => (row.parts.some(isPriced) ? row.parts.flatMap(leavesOf) : row);

/** A heading or a remark. Most profiles demand a quantity even of those, so they state 0. */
const isNote = ({ quantity, amount, code, barcode }) =>
    !amount && !quantity && (quantity === null || !(code || barcode));

/** An e-invoice's line elements as rows, without notes, subtotals and the listed parts of bundles. */
export function billedRows(elements, paths) {
    const rows = elements
        .flatMap((element) => leavesOf(rowOf(element, paths)))
        .filter((row) => row.role !== 'INFORMATION' && (row.role === 'GROUP' || !isNote(row)));
    const children = group(
        rows.filter(({ parentId }) => parentId),
        ({ parentId }) => parentId,
    );
    const sections = new Set(rows.flatMap(({ id }) => /^(.+)\.\d+$/.exec(id)?.[1] ?? []));
    const isSubtotal = ({ id, role, amount }) =>
        role === 'GROUP'
            ? children.has(id) || sections.has(id)
            : !role && amount && children.has(id) && addUpTo(children.get(id), amount);
    return rows.filter((row) => !isNote(row) && !isSubtotal(row));
}
