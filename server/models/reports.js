import { DataTypes } from 'sequelize';
import { key, revision, texts } from './columns.js';

const { BLOB, DATE, DOUBLE, TEXT, UUID } = DataTypes;

export const reportModels = () => ({
    ReportSend: {
        businessId: key(),
        id: key(),
        receiptId: UUID,
        recipients: texts(),
        deliveredTo: texts(),
        status: TEXT,
        error: TEXT,
        requestedBy: UUID,
        requestedAt: DATE,
        sentAt: DATE,
        revision: revision(),
    },
    ProductImport: { businessId: key(), id: UUID, status: TEXT, progress: DOUBLE, file: BLOB },
});
