import { randomUUID } from 'node:crypto';
import {
    barcodeKey,
    learnFromLine,
    lineKeys,
    matchProduct,
    newestBarcode,
    newProduct,
    withoutBoxCode,
} from '@tallybay/rules';
import { findBoxLinks } from './boxLinks.js';
import { findProducts, saveProducts } from './products.js';

async function withoutBoxCodes(books, lines) {
    const links = await findBoxLinks(
        books,
        lines.flatMap((line) => line.barcode ?? []),
    );
    const byKey = new Map(links.map((link) => [link.boxKey, link]));
    return lines.map((line) => withoutBoxCode(line, (barcode) => byKey.get(barcodeKey(barcode))));
}

/**
 * Gives each line its product. A phone proposes an id; if the business already has that product under
 * another, the proposed id is kept as a pointer to it, so that the phone's later requests still find it.
 * A line with no proposal has not been through a phone's catalogue, so a learned barcode is filled in here.
 * @param settled the product id, by line id, of lines that have one already
 */
export async function linkToProducts(books, given, supplierId, settled = new Map()) {
    const lines = await withoutBoxCodes(books, given);
    const index = await findProducts(books, {
        ids: [...given, ...lines]
            .map((line) => line.productId)
            .concat([...settled.values()])
            .filter(Boolean),
        keys: lines.flatMap((line) => lineKeys(line, supplierId)),
    });
    const changed = new Map();
    function keep(product) {
        if (index.get(product.id) === product) return;
        index.set(product);
        changed.set(product.id, product);
    }

    const linked = lines.map((line, place) => {
        const proposedId = given[place].productId;
        const fresh = newProduct(proposedId ?? randomUUID(), line, supplierId);
        const known =
            index.current(settled.get(line.id) ?? line.productId) ?? matchProduct(line, supplierId, index.at);
        if (known && proposedId && !index.get(proposedId)) {
            keep({ ...fresh, removed: true, mergedInto: known.id });
        }
        const product = learnFromLine(known ?? fresh, line, supplierId);
        keep(product);
        const barcode = line.barcode ?? (proposedId ? null : newestBarcode(product));
        return { ...line, barcode, productId: product.id };
    });
    await saveProducts(books, [...changed.values()]);
    return linked;
}
