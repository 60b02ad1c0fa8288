import { randomUUID } from 'node:crypto';
import {
    barcodeKey,
    boxLinkSchema,
    learnFromLine,
    matchProduct,
    matchSupplier,
    newProduct,
    productBarcodeSchema,
    ProductIndex,
    withBarcode,
} from '@tallybay/rules';
import { found } from './refusals.js';

/** The id of the supplier that an invoice names, who is added if new. */
export function supplierIdOf(shop, invoice) {
    const { supplierId, supplierName: name, supplierVat: vatNumber } = invoice;
    const known = matchSupplier(shop.suppliers, invoice);
    if (known || !name) return known?.id ?? null;
    return shop.add('suppliers', {
        id: supplierId ?? randomUUID(),
        name,
        vatNumber,
        email: null,
        removed: false,
    }).id;
}

function keepProduct(shop, product) {
    const stored =
        shop.find('products', product.id) ?? shop.add('products', { mergedInto: null, removed: false });
    if (stored === product) return stored;
    return shop.change(stored, { ...product, unitBarcode: product.barcodes[0] ?? null });
}

/** The id of a confirmed line's product, which learns from the line or is made from it. */
export function productIdOf(shop, line, supplierId) {
    const product =
        shop.find('products', line.productId) ??
        matchProduct(line, supplierId, new ProductIndex(shop.products).at) ??
        newProduct(line.productId ?? randomUUID(), line, supplierId);
    return keepProduct(shop, learnFromLine(product, line, supplierId)).id;
}

function addBoxLink({ shop, body, userId, now }) {
    found(shop.find('products', body.productId));
    for (const link of shop.boxLinks) {
        const isReplaced = link.id !== body.id && barcodeKey(link.boxBarcode) === barcodeKey(body.boxBarcode);
        if (isReplaced) shop.change(link, { removed: true });
    }
    return (
        shop.find('boxLinks', body.id) ??
        shop.add('boxLinks', { id: randomUUID(), ...body, createdBy: userId, createdAt: now, removed: false })
    );
}

export const catalogueRoutes = {
    'POST /products/:id/barcodes': {
        body: productBarcodeSchema,
        handle: ({ shop, params, body }) =>
            keepProduct(shop, withBarcode(found(shop.find('products', params.id)), body.barcode)),
    },
    'POST /box-links': { status: 201, body: boxLinkSchema, handle: addBoxLink },
    'DELETE /box-links/:id': {
        access: 'manager',
        handle: ({ shop, params }) =>
            void shop.change(found(shop.find('boxLinks', params.id)), { removed: true }),
    },
};
