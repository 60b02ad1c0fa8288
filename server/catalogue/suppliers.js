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

/** The supplier that an id stands for now, which differs once it was merged into another. */
async function currentSupplier(books, id) {
    const supplier = await books.table('Supplier').findOne({ id });
    return supplier?.mergedInto ? currentSupplier(books, supplier.mergedInto) : supplier;
}

async function update(books, supplier, fields) {
    books.changes.catalogue('suppliers', [supplier.id]);
    const values = { ...fields, ...withKeys({ ...supplier.get(), ...fields }) };
    return (await books.table('Supplier').update(values, { id: supplier.id }))[0];
}

function fillIn(books, supplier, { vatNumber = null, email = null }) {
    const filled = { vatNumber: supplier.vatNumber ?? vatNumber, email: supplier.email ?? email };
    const isUnchanged = filled.vatNumber === supplier.vatNumber && filled.email === supplier.email;
    return isUnchanged ? supplier : update(books, supplier, filled);
}

/**
 * The supplier of this id, VAT number or name, created if it is new. What it lacked is filled in. A phone's
 * own id for a supplier that the business has already is kept as a pointer to it.
 */
export async function ensureSupplier(books, { id, ...details }) {
    const { name, vatNumber } = details;
    const table = books.table('Supplier');
    const named = id && (await currentSupplier(books, id));
    const isFree = id && !named;
    const known =
        named && !named.removed
            ? named
            : await findSupplier(books, { supplierName: name, supplierVat: vatNumber });
    if (known) {
        if (isFree) await table.create({ id, ...withKeys({ name }), removed: true, mergedInto: known.id });
        return fillIn(books, known, details);
    }
    if (!name) return null;
    const supplier = await table.create({ ...(isFree && { id }), ...withKeys(details) });
    books.changes.catalogue('suppliers', [supplier.id]);
    return supplier;
}

export const addSupplier = async ({ books, body }) => presentSupplier(await ensureSupplier(books, body));

export async function editSupplier({ books, params, body }) {
    const supplier = await currentSupplier(books, params.id);
    if (!supplier || supplier.removed) throw notFound('supplier');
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
    const supplier = await currentSupplier(books, params.id);
    if (!supplier) throw notFound('supplier');
    await update(books, supplier, { removed: true, email: null });
}
