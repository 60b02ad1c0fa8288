import { fromThousandths, LIMITS, tidyText, toThousandths } from '@tallybay/rules';
import { chooseTables } from './choose.js';
import { judge } from './doubts.js';
import { reasonToLeaveOut } from './items/notGoods.js';
import { isPackSize, packSizeIn } from './items/packSize.js';
import { shareOf } from './lists.js';
import { boxAround } from './page/geometry.js';
import { readRows } from './page/rows.js';
import { mendIdentifiers } from './slips.js';
import { checkTotal } from './totals.js';

export { packSizeIn, reasonToLeaveOut };

function regionOf({ row: { page }, rows }, pages) {
    const box = boxAround(rows.filter((row) => row.page === page));
    const share = (value, whole) => Math.min(1, Math.max(0, Number((value / whole).toFixed(4))));
    const { width, height } = pages[page];
    return {
        page,
        left: share(box.left, width),
        top: share(box.top, height),
        right: share(box.right, width),
        bottom: share(box.bottom, height),
    };
}

function unitOf(measure, quantity) {
    if (measure === 'kg' || measure === 'l') return measure;
    if (!Number.isInteger(quantity)) return 'kg';
    return measure === 'case' ? 'case' : 'pcs';
}

function toLine(item, pages) {
    const billed = fromThousandths(toThousandths(Math.abs(item.quantity) || item.ordered || 1));
    const quantity = Math.min(billed || 1, LIMITS.quantity);
    const unit = unitOf(item.measure, quantity);
    const packSize = item.packSize ?? (unit === 'case' ? packSizeIn(item.description) : undefined);
    return {
        code: tidyText(item.code).slice(0, LIMITS.codeLength),
        barcode: item.barcode,
        description: tidyText(
            (tidyText(item.description) || item.code || item.barcode || 'Unnamed item').slice(
                0,
                LIMITS.descriptionLength,
            ),
        ),
        quantity,
        unit,
        ...(isPackSize(packSize) && ['pcs', 'case'].includes(unit) && { packSize }),
        region: regionOf(item, pages),
    };
}

const reasonFor = (item) => item.reason ?? reasonToLeaveOut(item) ?? (item.measure === 'time' ? 'fee' : null);

/** A document of nothing but returns is a credit note, or counts goods out of the supplier's stock. */
function turnCreditRound(items) {
    const reasons = items.map(reasonFor);
    if (reasons.includes(null)) return items;
    return items.map((item, at) =>
        reasons[at] === 'return'
            ? {
                  ...item,
                  quantity: Math.abs(item.quantity),
                  amount: undefined,
                  reason: undefined,
                  isCredit: true,
              }
            : item,
    );
}

/**
 * Reads the goods of an invoice, delivery note or till roll from its words and their places.
 * @param {{width, height, origin: 'text' | 'ocr', words: {text, left, top, right, bottom, confidence}[]}[]} pages
 * @returns {{lines: object[], leftOut: object[], mayMissLines: boolean}} see docs/reader.md
 */
export function readTable(pages) {
    const rows = readRows(pages);
    const tables = chooseTables(rows);
    const inOrder = (part) =>
        tables
            .flatMap((table) => table[part].map((item) => ({ ...item, table })))
            .sort((a, b) => a.row.index - b.row.index);
    const items = mendIdentifiers(inOrder('items'));
    const extras = inOrder('extras');
    const total = checkTotal({ items, extras }, rows);
    for (const table of tables) {
        table.addsUp = total === 'agrees';
        table.isMostlyProven =
            shareOf(
                table.items.filter((item) => item.amount),
                (item) => item.evidence === 'proven',
            ) > 0.5;
        table.hasProof = table.items.some((item) => item.evidence === 'proven');
        table.isMostlyBarcoded = shareOf(table.items, (item) => item.barcode) > 0.6;
        table.isMostlyCoded = shareOf(table.items, (item) => item.code) > 0.6;
    }
    const read = turnCreditRound(items).map((item) => ({
        line: { ...toLine(item, pages), ...judge(item, item.table) },
        reason: reasonFor(item),
    }));
    const charges = extras.map((extra) => ({
        line: { ...toLine(extra, pages), confidence: 0.85, doubts: [] },
        reason: reasonFor(extra),
    }));
    return {
        lines: read.filter(({ reason }) => !reason).map(({ line }) => line),
        leftOut: [...read, ...charges]
            .filter(({ reason }) => reason)
            .map(({ line, reason }) => ({ ...line, reason })),
        mayMissLines: total === 'differs',
    };
}
