import { Op } from 'sequelize';
import { pick } from '../http/replies.js';

const PAGE_SIZE = 1000;
const SYNCED = ['id', 'revision', 'removed'];

export const presentSupplier = (supplier) => pick(supplier, [...SYNCED, 'name', 'vatNumber', 'email']);

export const PRODUCT_FIELDS = [
    ...SYNCED,
    ...['supplierId', 'code', 'description', 'unit', 'packSize', 'barcodes', 'misreadings', 'mergedInto'],
    ...['packings', 'isListed'],
];

const presentProduct = (product) => ({
    ...pick(product, PRODUCT_FIELDS),
    packings: product.packings ?? undefined,
    isListed: product.isListed || undefined,
    unitBarcode: product.barcodes[0] ?? null,
});

export const presentBoxLink = (link) =>
    pick(link, [...SYNCED, 'boxBarcode', 'productId', 'piecesPerBox', 'createdBy', 'createdAt']);

const KINDS = {
    suppliers: { table: 'Supplier', present: presentSupplier },
    boxLinks: { table: 'BoxLink', present: presentBoxLink },
    products: { table: 'Product', present: presentProduct },
};

export const CATALOGUE_KINDS = Object.keys(KINDS);

export async function catalogueRecords(books, kind, ids) {
    const { table, present } = KINDS[kind];
    return ids.length ? (await books.table(table).findAll({ id: ids }, { raw: true })).map(present) : [];
}

export async function cataloguePage(books, kind, after) {
    const { table, present } = KINDS[kind];
    const where = { removed: false, ...(after && { id: { [Op.gt]: after } }) };
    const rows = await books.table(table).findAll(where, { order: ['id'], limit: PAGE_SIZE + 1, raw: true });
    return { records: rows.slice(0, PAGE_SIZE).map(present), more: rows.length > PAGE_SIZE };
}
