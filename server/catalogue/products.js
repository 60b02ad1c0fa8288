import { ProductIndex, productKeys, withBarcode, withoutBarcode } from '@tallybay/rules';
import { notFound } from '../http/errors.js';
import { catalogueRecords, PRODUCT_FIELDS } from './records.js';

const loadProducts = (books, ids) =>
    books.table('Product').findAll({ id: ids }, { attributes: PRODUCT_FIELDS, order: ['id'], raw: true });

/** The products with any of these ids or lookup keys, and those that they were merged into. */
export async function findProducts(books, { ids = [], keys = [] }) {
    if (!ids.length && !keys.length) return new ProductIndex();
    const found = await books.sql(
        `SELECT product_id AS id FROM product_keys WHERE business_id = $businessId AND key = ANY($keys::text[])
        UNION SELECT merged_into FROM products
        WHERE business_id = $businessId AND id = ANY($ids::uuid[]) AND merged_into IS NOT NULL`,
        { keys, ids },
    );
    return new ProductIndex(await loadProducts(books, [...new Set([...ids, ...found.map(({ id }) => id)])]));
}

export async function getProduct(books, id) {
    const product = (await findProducts(books, { ids: [id] })).current(id);
    if (!product) throw notFound('product');
    return product;
}

/** Stores new and changed products, given whole, together with their lookup keys. */
export async function saveProducts(books, products) {
    if (!products.length) return;
    const ids = products.map(({ id }) => id);
    const keyed = products.map((product) => ({
        keys: product.removed ? [] : productKeys(product),
        ...product,
    }));
    await books.sql(
        'DELETE FROM product_keys WHERE business_id = $businessId AND product_id = ANY($ids::uuid[])',
        { ids },
    );
    await books.sql(
        `WITH given AS (
            SELECT * FROM jsonb_to_recordset($products::jsonb) AS given (
                id uuid, "supplierId" uuid, code text, description text, unit text, "packSize" int,
                barcodes text[], misreadings jsonb, packings jsonb, "isListed" boolean, "mergedInto" uuid,
                removed boolean, keys text[])
        ), keyed AS (
            INSERT INTO product_keys (business_id, key, product_id) SELECT $businessId::uuid, unnest(keys), id FROM given
        )
        INSERT INTO products
            (business_id, id, supplier_id, code, description, unit, pack_size, barcodes, misreadings, packings,
                is_listed, merged_into, removed)
        SELECT $businessId::uuid, id, "supplierId", code, description, unit, "packSize", barcodes, misreadings,
            packings, coalesce("isListed", false), "mergedInto", coalesce(removed, false) FROM given
        ON CONFLICT (business_id, id) DO UPDATE SET supplier_id = excluded.supplier_id, code = excluded.code,
            description = excluded.description, unit = excluded.unit, pack_size = excluded.pack_size,
            barcodes = excluded.barcodes, misreadings = excluded.misreadings, packings = excluded.packings`,
        { products: JSON.stringify(keyed) },
    );
    books.changes.catalogue('products', ids);
}

/** Stores what `revise` makes of a product, and gives that. */
export async function changeProduct(books, id, revise) {
    const product = await getProduct(books, id);
    const revised = revise(product);
    if (revised !== product) await saveProducts(books, [revised]);
    return revised;
}

const changeBarcodes =
    (change) =>
    async ({ books, params, body }) => {
        const product = await changeProduct(books, params.id, (known) => change(known, body.barcode));
        return (await catalogueRecords(books, 'products', [product.id]))[0];
    };

export const teachBarcode = changeBarcodes(withBarcode);

export const forgetBarcode = changeBarcodes(withoutBarcode);
