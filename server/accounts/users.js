import { ApiError } from '../http/errors.js';

/** Makes a user's changes of membership and deletion take turns. It is taken before any business's lock. */
export const lockUser = ({ models, transaction }, where) =>
    models.User.findOne({ where, transaction, lock: transaction.LOCK.NO_KEY_UPDATE });

export async function lockCaller(call) {
    if (!(await lockUser(call, { id: call.user.id }))) {
        throw new ApiError(401, 'signed_out', 'Sign in to continue.');
    }
}

/** The user's Member in whichever business they belong to, or null. */
export const membershipOf = ({ models, transaction }, userId) =>
    models.Member.findOne({ where: { userId }, transaction });

/** The businesses that a user has left, the latest first. */
export const pastMembershipsOf = ({ sql }, userId) =>
    sql(
        `SELECT business_id AS "businessId", name AS business, left_at AS "leftAt", was_removed AS "wasRemoved"
        FROM past_members JOIN businesses ON id = business_id WHERE user_id = $userId ORDER BY left_at DESC`,
        { userId },
    );
