import { DataTypes } from 'sequelize';
import { flag, key, ownId, texts } from './columns.js';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

export const accountModels = () => ({
    User: { id: ownId(), email: TEXT, createdAt: DATE },
    SignInCode: { addressHash: key(TEXT), salt: TEXT, codeHash: TEXT, tries: INTEGER, expiresAt: DATE },
    Session: { tokenHash: key(TEXT), userId: UUID, createdAt: DATE, lastUsedAt: DATE },
    Business: {
        id: ownId(),
        name: TEXT,
        vatNumber: TEXT,
        country: TEXT,
        managementEmails: texts(),
        timeZone: TEXT,
        inviteCode: TEXT,
        erasureCount: INTEGER,
        createdAt: DATE,
    },
    Member: { businessId: key(), id: ownId(), userId: UUID, email: TEXT, role: TEXT, joinedAt: DATE },
    PastMember: { businessId: key(), userId: key(), leftAt: DATE, wasRemoved: flag() },
    DeletionRequest: {
        id: ownId(),
        userId: UUID,
        requestedAt: DATE,
        dueAt: DATE,
        status: TEXT,
        successorId: UUID,
        isConfirmed: flag(),
        farewellAddress: TEXT,
    },
});
