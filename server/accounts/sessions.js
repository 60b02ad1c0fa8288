import { randomBytes } from 'node:crypto';
import { SESSION_IDLE_DAYS } from '@tallybay/rules';
import dayjs from 'dayjs';
import { Op } from 'sequelize';
import { hashOf } from './secrets.js';

export const idleSince = (now) => dayjs(now).subtract(SESSION_IDLE_DAYS, 'day').toDate();

export async function openSession({ models, transaction, now }, user) {
    const token = randomBytes(32).toString('base64url');
    await models.Session.create(
        { tokenHash: hashOf(token), userId: user.id, createdAt: now, lastUsedAt: now },
        { transaction },
    );
    return token;
}

/** Who a token belongs to, as `{ tokenHash, user, member }`, or null. */
export async function findSession({ database: { sequelize, quickLane }, clock }, token) {
    const tokenHash = hashOf(token);
    const now = clock();
    const [row] = await quickLane.sql(
        `SELECT users.id, users.email, members.business_id, members.role, last_used_at
        FROM sessions JOIN users ON users.id = sessions.user_id LEFT JOIN members ON members.user_id = users.id
        WHERE token_hash = $tokenHash AND last_used_at > $idleSince`,
        { tokenHash, idleSince: idleSince(now) },
    );
    if (!row) return null;
    if (dayjs(now).diff(row.last_used_at, 'day') > 0) {
        await sequelize.models.Session.update({ lastUsedAt: now }, { where: { tokenHash } });
    }
    const member = row.role && { businessId: row.business_id, role: row.role };
    return { tokenHash, user: { id: row.id, email: row.email }, member };
}

export async function closeSession({ models, transaction, tokenHash }) {
    await models.Session.destroy({ where: { tokenHash }, transaction });
}

export async function closeOtherSessions({ models, transaction, tokenHash, user }) {
    const where = { userId: user.id, tokenHash: { [Op.ne]: tokenHash } };
    return { closed: await models.Session.destroy({ where, transaction }) };
}
