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
        ? await ensureSupplier(books, {
              id: fields.supplierId,
              name: named.supplierName,
              vatNumber: named.supplierVat,
          })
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
