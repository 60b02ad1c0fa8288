import { fromThousandths, toThousandths } from '../quantity.js';
import { barcodeKey } from './barcodeKey.js';

/** `lines`, then the other lines of their products. One that prints another barcode is a variant, not a twin. */
export function withTwins(lines, lineIndex) {
    const printed = new Set(lines.filter((line) => line.barcode).map((line) => barcodeKey(line.barcode)));
    const twins = [...new Set(lines.map((line) => line.productId))]
        .flatMap((productId) => lineIndex.products.get(productId) ?? [])
        .filter((line) => !line.barcode || !printed.size || printed.has(barcodeKey(line.barcode)));
    return [...new Set([...lines, ...twins])];
}

export const inInvoiceOrder = (lines, { places }) => [...lines].sort((a, b) => places.get(a) - places.get(b));

/**
 * Fills twin lines in order and puts the surplus on the last. Lines in another unit than the first open one
 * wait for a later scan, and an extra line is used only when the product is not invoiced.
 * @param quantityIn what the scan is worth in a given unit
 */
export function fillInOrder(twins, quantityIn, receivedOf) {
    const room = (line) =>
        Math.max(0, toThousandths(line.expectedQty ?? 0) - toThousandths(receivedOf(line)));
    const invoiced = twins.filter((line) => !line.isExtra);
    const candidates = invoiced.length ? invoiced : twins;
    const { unit } = candidates.find(room) ?? candidates.at(-1);
    const lines = candidates.filter((line) => line.unit === unit);
    const adds = [];
    let left = toThousandths(quantityIn(unit));
    for (const line of lines) {
        const share = line === lines.at(-1) ? left : Math.min(left, room(line));
        if (share) adds.push({ lineId: line.id, qty: fromThousandths(share) });
        left -= share;
    }
    return { adds, unit };
}

/** The adds that put `quantity` on one of the indexed lines and its twins. */
export function shareAmongTwins(line, quantity, { lineIndex, receivedOf }) {
    const twins = withTwins([line], lineIndex).filter(({ unit }) => unit === line.unit);
    return fillInOrder(inInvoiceOrder(twins, lineIndex), () => quantity, receivedOf).adds;
}
