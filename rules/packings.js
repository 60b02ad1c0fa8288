import { packingOf } from './invoiceLines.js';

// A product's `packSize` is the size of its own supplier's case. Its `packings` hold people's corrections by
// supplier: `{ size, replaces }` says that what is read in any packing of `replaces` really holds `size`.

/** Another supplier may sell the same goods in other cases. An imported list may name its supplier loosely. */
const isOwnSupplier = (product, supplierId) =>
    product.isListed || !product.supplierId || product.supplierId === supplierId;

const correctionFor = (product, supplierId) => product.packings?.[supplierId ?? ''];

/**
 * The packing in which a line is to be counted, by what is known of its product and of the `box` that it
 * prints. An amount that `isTyped` was not misread, so it only gets a missing size filled in.
 */
export function learnedPacking(line, { product, supplierId, box, isTyped }) {
    const packing = packingOf(line);
    if (!product) return packing;
    const { size, replaces = [] } = correctionFor(product, supplierId) ?? {};
    const isReplaced = replaces.includes(packing);
    if (packing !== 0 && (isTyped || !isReplaced)) return packing;
    const said = (isReplaced || size > 1) && size;
    return said || box?.piecesPerBox || (isOwnSupplier(product, supplierId) && product.packSize) || 0;
}

function corrected(earlier = { replaces: [] }, from, size) {
    // What an earlier correction put there was not read, so putting it back teaches nothing, on any line.
    const wasRead = from !== earlier.size && (size !== earlier.size || earlier.replaces.length > 0);
    const replaced = new Set(wasRead || !from ? [...earlier.replaces, from] : earlier.replaces);
    return { size, replaces: [...replaced].filter((packing) => packing !== size) };
}

/** The product with what a confirmed line says of its cases. The same object if nothing is new. */
export function learnPacking(product, line, supplierId) {
    const from = line.casesArePieces ? 0 : line.packedAs;
    const size = packingOf(line);
    const isOwn = isOwnSupplier(product, supplierId);
    if (from === undefined || size === undefined) {
        return isOwn && size > 1 && size !== product.packSize ? { ...product, packSize: size } : product;
    }
    const correction = corrected(correctionFor(product, supplierId), from, size);
    const packSize = size > 1 || correction.replaces.includes(0) ? size : null;
    return {
        ...product,
        ...(isOwn && { packSize }),
        packings: { ...product.packings, [supplierId ?? '']: correction },
    };
}

/** A case that was the size of a box follows when a manager corrects that box. */
export function learnFromBoxEdit(product, link, { piecesPerBox }) {
    if (!piecesPerBox || link.productId !== product.id) return product;
    const follow = (size) => (size === link.piecesPerBox ? piecesPerBox : size);
    const packings = Object.entries(product.packings ?? {}).map(([supplierId, { size, replaces }]) => [
        supplierId,
        { size: follow(size), replaces },
    ]);
    return { ...product, packSize: follow(product.packSize), packings: Object.fromEntries(packings) };
}
