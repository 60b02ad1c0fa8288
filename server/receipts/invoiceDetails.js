import { foldText, invoiceKey, withoutBuyer } from '@tallybay/rules';
import { Op } from 'sequelize';
import { ensureSupplier, findSupplier } from '../catalogue/suppliers.js';

async function firstWithKey(books, receipt, key) {
    if (!key) return null;
    if (key === receipt.invoiceKey && !receipt.duplicateOf && receipt.status !== 'draft') return null;
    const where = {
        invoiceKey: key,
        removed: false,
        status: { [Op.ne]: 'draft' },
        id: { [Op.ne]: receipt.id },
    };
    return (
        (await books.table('Receipt').findOne(where, { attributes: ['id'], order: ['createdAt'] }))?.id ??
        null
    );
}

function confirmedSupplier(books, receipt, fields, { supplierName, supplierVat }) {
    // The supplier may have been renamed or removed since, so its old name must not be looked up again.
    const isNamedAnew =
        receipt.status === 'draft' || Object.keys(fields).some((name) => name.startsWith('supplier'));
    return isNamedAnew
        ? ensureSupplier(books, { id: fields.supplierId, name: supplierName, vatNumber: supplierVat })
        : books.table('Supplier').findOne({ id: receipt.supplierId });
}

/**
 * A receipt's values once `fields` of its invoice are given: its supplier, its search text and the
 * receipt that it repeats. A draft only looks its supplier up, since a reading may be wrong.
 */
export async function invoiceDetails({ books, business }, receipt, fields, { confirmed }) {
    const { invoiceNumber, invoiceDate, createdAt, ...given } = {
        ...receipt.get(),
        ...fields,
        createdAt: receipt.createdAt,
    };
    const named = withoutBuyer(given, business);
    const supplier = confirmed
        ? await confirmedSupplier(books, receipt, fields, named)
        : await findSupplier(books, named);

    const supplierId = supplier?.id ?? null;
    const supplierName = (confirmed ? named.supplierName : '') || (supplier?.name ?? named.supplierName);
    const key = invoiceKey({ supplierId, invoiceNumber, invoiceDate, createdAt });
    return {
        invoiceNumber,
        invoiceDate,
        supplierId,
        supplierName,
        supplierVat: named.supplierVat ?? supplier?.vatNumber ?? null,
        invoiceKey: key,
        duplicateOf: await firstWithKey(books, receipt, key),
        searchText: foldText(`${supplierName} ${invoiceNumber}`),
    };
}
