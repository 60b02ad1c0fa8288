import { allowsDecimals, fromThousandths, LIMITS, tidyText, toThousandths } from '@tallybay/rules';
import { packSizeIn } from './items/packSize.js';
import { boxAround } from './page/geometry.js';

const cutTo = (length, text) => tidyText(tidyText(text).slice(0, length));

function regionOf({ row: { page }, rows }, pages) {
    const box = boxAround(rows.filter((row) => row.page === page));
    const share = (value, whole) => Math.min(1, Math.max(0, Math.round((1e4 * value) / whole) / 1e4));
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
    if (allowsDecimals(measure)) return measure;
    if (!Number.isInteger(quantity)) return 'kg';
    return measure === 'case' ? 'case' : 'pcs';
}

/** An item as the app takes it. One that was not shipped keeps what was ordered, in case it is brought back. */
export function toLine(item, pages) {
    const billed = fromThousandths(toThousandths(Math.abs(item.quantity) || (item.ordered ?? 0)));
    const quantity = Math.min(billed || 1, LIMITS.quantity);
    const unit = unitOf(item.measure, quantity);
    const packSize = item.packSize ?? (unit === 'case' ? packSizeIn(item.description) : undefined);
    const code = cutTo(LIMITS.codeLength, item.code);
    return {
        code,
        barcode: item.barcode,
        description:
            cutTo(LIMITS.descriptionLength, item.description) || code || item.barcode || 'Unnamed item',
        quantity,
        unit,
        ...(packSize && !allowsDecimals(unit) && { packSize }),
        ...(item.free > 0 && { freeQuantity: item.free }),
        region: regionOf(item, pages),
    };
}
