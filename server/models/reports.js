import { DataTypes } from 'sequelize';
import { key, revision, texts } from './columns.js';

const { DATE, TEXT, UUID } = DataTypes;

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
});
