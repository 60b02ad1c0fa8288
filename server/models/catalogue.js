import { DataTypes } from 'sequelize';
import { flag, key, ownId, revision, texts } from './columns.js';

const { DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

const synced = () => ({ businessId: key(), id: ownId(), removed: flag(), revision: revision() });

export const catalogueModels = () => ({
    Supplier: {
        ...synced(),
        name: TEXT,
        nameKey: TEXT,
        vatNumber: TEXT,
        vatKey: TEXT,
        email: TEXT,
        mergedInto: UUID,
    },
    Product: {
        ...synced(),
        supplierId: UUID,
        code: TEXT,
        description: TEXT,
        unit: TEXT,
        packSize: INTEGER,
        packings: JSONB,
        barcodes: texts(),
        misreadings: JSONB,
        isListed: flag(),
        mergedInto: UUID,
    },
    BoxLink: {
        ...synced(),
        boxBarcode: TEXT,
        boxKey: TEXT,
        productId: UUID,
        piecesPerBox: INTEGER,
        createdBy: UUID,
        createdAt: DATE,
    },
});
