import { companyKey, matchSupplier, vatKey } from '@tallybay/rules';
import { Op } from 'sequelize';
import { conflict, notFound } from '../http/errors.js';
import { presentSupplier } from './records.js';

const withKeys = ({ name, vatNumber = null, email = null }) => ({
    name,
    vatNumber,
    email,
    nameKey: companyKey(name),
    vatKey: vatKey(vatNumber),
});

export async function findSupplier(books, named) {
    const keys = [{ nameKey: companyKey(named.supplierName) }, { vatKey: vatKey(named.supplierVat) }];
    const where = { removed: false, [Op.or]: keys.filter((key) => Object.values(key)[0]) };
    return matchSupplier(await books.table('Supplier').findAll(where, { order: ['id'] }), named);
}

async function getSupplier(books, id) {
    const supplier = await books.table('Supplier').findOne({ id, removed: false });
    if (!supplier) throw notFound('supplier');
    return supplier;
}

async function update(books, supplier, fields) {
    books.changes.catalogue('suppliers', [supplier.id]);
    const values = { ...fields, ...withKeys({ ...supplier.get(), ...fields }) };
    return (await books.table('Supplier').update(values, { id: supplier.id }))[0];
}

/** The supplier of this name or VAT number, created if it is new. What it lacked is filled in. */
export async function ensureSupplier(books, { id, name, vatNumber, email }) {
    const known = await findSupplier(books, { supplierName: name, supplierVat: vatNumber });
    if (known) {
        const filled = {
            vatNumber: known.vatNumber ?? vatNumber ?? null,
            email: known.email ?? email ?? null,
        };
        const unchanged = filled.vatNumber === known.vatNumber && filled.email === known.email;
        return unchanged ? known : update(books, known, filled);
    }
    if (!name) return null;
    const isFree = id && !(await books.table('Supplier').count({ id }));
    const supplier = await books
        .table('Supplier')
        .create({ ...(isFree && { id }), ...withKeys({ name, vatNumber, email }) });
    books.changes.catalogue('suppliers', [supplier.id]);
    return supplier;
}

export const addSupplier = async ({ books, body }) => presentSupplier(await ensureSupplier(books, body));

export async function editSupplier({ books, params, body }) {
    const supplier = await getSupplier(books, params.id);
    for (const named of [{ supplierName: body.name }, { supplierVat: body.vatNumber }]) {
        const other = await findSupplier(books, named);
        if (other && other.id !== supplier.id) {
            throw conflict('supplier_exists', 'Another supplier already has that name or VAT number.');
        }
    }
    return presentSupplier(await update(books, supplier, body));
}

/** Its receipts keep the name that they were made with. */
export async function removeSupplier({ books, params }) {
    const supplier = await books.table('Supplier').findOne({ id: params.id });
    if (!supplier) throw notFound('supplier');
    await update(books, supplier, { removed: true, email: null });
}
