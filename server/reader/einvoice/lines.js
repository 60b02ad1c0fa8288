import { recogniseUnit, tidyText } from '@tallybay/rules';
import { statedLine } from '../statedLine.js';
import { reasonToLeaveOut } from '../table/index.js';
import { gtinIn } from '../table/items/codes.js';
import { isPackSize } from '../table/items/packSize.js';
import { namingIn } from './naming.js';

// UN/ECE codes that a receiver would not know, or that mean something else when printed on paper.
const UNIT_WORDS = new Map(
    Object.entries({
        GRM: 'g',
        TNE: 't',
        MLT: 'ml',
        MTR: 'm',
        MTK: 'm²',
        MTQ: 'm³',
        KMT: 'km',
        KWH: 'kWh',
        DZN: 'dozen',
        XPX: 'pallets',
        MIN: 'minutes',
        HUR: 'hours',
        DAY: 'days',
        WEE: 'weeks',
        MON: 'months',
        ANN: 'years',
        LBR: 'lb',
        LS: 'lump sum',
        KT: 'kit',
    }),
);

function unitOf(code = '') {
    if (UNIT_WORDS.has(code)) return UNIT_WORDS.get(code);
    // Older invoices write the codes of packages without their X.
    return code.length === 2 && recogniseUnit(`X${code}`) ? `X${code}` : code;
}

function rowOf(element, paths) {
    const text = (field) => element.text(...paths[field]);
    const quantity = element.first(...paths.quantity);
    const isStated = Boolean(quantity?.value) && Number.isFinite(Number(quantity.value));
    const amount = Number(text('amount'));
    const texts = (field) => paths[field].flatMap((path) => element.all(path)).map(({ value }) => value);
    const naming = namingIn(texts('description'), text('code'));
    const barcode = texts('standardId').map(gtinIn).find(Boolean);
    const packSize = Number(text('packSize'));
    return {
        id: text('id'),
        parentId: text('parentId'),
        role: text('role'),
        parts: paths.parts.flatMap((path) => element.all(path)).map((part) => rowOf(part, paths)),
        code: text('code') ?? naming.code ?? text('otherCode') ?? (barcode ? null : text('standardId')),
        barcode: barcode ?? naming.barcode,
        description: tidyText(naming.description ?? text('code') ?? text('standardId')) || 'Unnamed item',
        quantity: isStated ? Number(quantity.value) : 1,
        doubt: !isStated && 'The invoice states no quantity, so 1 is assumed.',
        unit: unitOf(quantity?.attributes.unitCode),
        packSize: isPackSize(packSize) ? packSize : undefined,
        amount,
        isNote: !isStated && !amount,
    };
}

/** Sub-lines with amounts are the goods, and their parent only sums them. Those without describe a bundle. */
const billedRowsOf = (row) =>
    row.parts.some(({ amount }) => amount) ? row.parts.flatMap(billedRowsOf) : row;

/** An e-invoice's line elements as `{lines, leftOut, mayMissLines}`, shaped like a table read from a page. */
export function readLines(elements, paths) {
    const rows = elements.flatMap((element) => billedRowsOf(rowOf(element, paths)));
    // A GROUP line only sums up the DETAIL lines under it, and an INFORMATION line describes a bundle's part.
    const billed = rows.filter(({ role, isNote }) => role !== 'INFORMATION' && (role === 'GROUP' || !isNote));
    const parentIds = new Set(billed.map(({ parentId }) => parentId));
    const counted = billed.filter(
        ({ role, id, isNote }) => !isNote && !(role === 'GROUP' && parentIds.has(id)),
    );
    // Some programs write a credit note as an invoice with every sign turned.
    const goods = counted.filter(({ description }) => !reasonToLeaveOut({ description }));
    const signOf = (field) => (goods.some((row) => row[field] > 0) ? 1 : -1);
    const [quantitySign, amountSign] = [signOf('quantity'), signOf('amount')];

    const table = { lines: [], leftOut: [], mayMissLines: false };
    for (const row of counted) {
        const line = { ...statedLine({ ...row, quantity: row.quantity || 1 }), region: null };
        const reason = reasonToLeaveOut({
            description: line.description,
            quantity: row.quantity * quantitySign,
            amount: row.amount * amountSign,
        });
        if (reason) table.leftOut.push({ ...line, reason });
        else table.lines.push(line);
    }
    return table;
}
