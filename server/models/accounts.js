import { DataTypes } from 'sequelize';
import { key, ownId, texts } from './columns.js';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

export const accountModels = () => ({
    User: { id: ownId(), email: TEXT, createdAt: DATE },
    SignInCode: { email: key(TEXT), codeHash: TEXT, tries: INTEGER, expiresAt: DATE },
    Session: { tokenHash: key(TEXT), userId: UUID, createdAt: DATE },
    Business: {
        id: ownId(),
        name: TEXT,
        vatNumber: TEXT,
        managementEmails: texts(),
        timeZone: TEXT,
        inviteCode: TEXT,
        createdAt: DATE,
    },
    Member: { businessId: key(), id: ownId(), userId: UUID, email: TEXT, role: TEXT, joinedAt: DATE },
    DeletionRequest: { id: ownId(), userId: UUID, requestedAt: DATE, status: TEXT },
});
