import { createHash, randomBytes } from 'node:crypto';
import { QueryTypes } from 'sequelize';

export const hashOf = (secret) => createHash('sha256').update(secret).digest('base64url');

export async function openSession({ models, transaction, now }, user) {
    const token = randomBytes(32).toString('base64url');
    await models.Session.create(
        { tokenHash: hashOf(token), userId: user.id, createdAt: now },
        { transaction },
    );
    return token;
}

/** Who a token belongs to, as `{ tokenHash, user, member }`, or null. */
export async function findSession({ database }, token) {
    const tokenHash = hashOf(token);
    const [row] = await database.sequelize.query(
        `SELECT users.id, users.email, members.business_id, members.role
        FROM sessions JOIN users ON users.id = sessions.user_id LEFT JOIN members ON members.user_id = users.id
        WHERE token_hash = $tokenHash`,
        { bind: { tokenHash }, type: QueryTypes.SELECT },
    );
    if (!row) return null;
    const member = row.role && { businessId: row.business_id, role: row.role };
    return { tokenHash, user: { id: row.id, email: row.email }, member };
}

export async function closeSession({ models, transaction, tokenHash }) {
    await models.Session.destroy({ where: { tokenHash }, transaction });
}
