import { transact } from '../../database/transact.js';

const all = (table, columns) => `(SELECT coalesce(json_agg(record ORDER BY id), '[]') FROM
    (SELECT id, ${columns} FROM ${table} WHERE business_id = $businessId AND NOT removed) AS record)`;

// One text, so that only the planning thread pays for parsing it.
const CATALOGUE = `SELECT json_build_object(
    'suppliers', ${all('suppliers', 'name')},
    'products', ${all('products', 'supplier_id "supplierId", code, description, barcodes, pack_size "packSize", is_listed "isListed"')},
    'boxLinks', ${all('box_links', 'box_barcode "boxBarcode", product_id "productId", pieces_per_box "piecesPerBox"')}
)::text AS catalogue`;

/** Holds a product list against a business's catalogue as it is now. `planImport.js` says what it gives. */
export async function planList(services, businessId, request) {
    const [{ catalogue }] = await transact(services, ({ booksOf }) => booksOf(businessId).sql(CATALOGUE));
    return services.threads.run(new URL('./planImport.js', import.meta.url), { ...request, catalogue });
}
