import { hashOf } from '../accounts/secrets.js';
import { lockUser, membershipOf, pastMembershipsOf } from '../accounts/users.js';
import { endMembership } from '../businesses/members.js';
import { forgetLimits } from '../http/rateLimits.js';
import { businessesListing, removeAddress } from './removeAddress.js';

const AUTHOR_COLUMNS = [
    ['receipts', 'created_by'],
    ['receipts', 'closed_by'],
    ['box_links', 'created_by'],
    ['report_sends', 'requested_by'],
];

/** Phones are not told: they hold no device ids, and show an id that is no member's as "Former member". */
async function disownWork(books, userId) {
    await books.sql(
        `WITH own AS (SELECT DISTINCT device_id FROM scan_events WHERE business_id = $businessId AND user_id = $userId)
        UPDATE scan_events SET device_id = NULL, user_id = nullif(user_id, $userId)
        WHERE business_id = $businessId AND (user_id = $userId OR device_id IN (SELECT device_id FROM own))`,
        { userId },
    );
    for (const [table, column] of AUTHOR_COLUMNS) {
        await books.sql(
            `UPDATE ${table} SET ${column} = NULL WHERE business_id = $businessId AND ${column} = $userId`,
            { userId },
        );
    }
}

/** Those of the businesses that still exist, locked in one order so that two erasures cannot block each other. */
const lockBusinesses = ({ models, transaction }, ids) =>
    models.Business.findAll({
        where: { id: ids },
        order: ['id'],
        transaction,
        lock: transaction.LOCK.NO_KEY_UPDATE,
    });

/** Erases the user of a request, all or nothing. It does nothing if that is done, or the request cancelled. */
export async function eraseUser(work, requestId) {
    const { models, transaction } = work;
    const readRequest = () => models.DeletionRequest.findByPk(requestId, { transaction });
    const { userId } = (await readRequest()) ?? {};
    const user = userId && (await lockUser(work, { id: userId }));
    // Read again, since a cancellation may have come first to the lock.
    const request = user && (await readRequest());
    if (!request) return;

    const memberships = [await membershipOf(work, userId), ...(await pastMembershipsOf(work, userId))];
    const touched = [...memberships.filter(Boolean), ...(await businessesListing(work, user.email))];
    const ids = touched.map(({ businessId }) => businessId);
    await lockBusinesses(work, ids);

    const member = await membershipOf(work, userId);
    if (member) await endMembership(work, member, request.successorId);
    for (const business of await lockBusinesses(work, ids)) {
        const books = work.booksOf(business.id);
        await disownWork(books, userId);
        await removeAddress({ books, business, transaction }, user.email);
    }

    await models.SignInCode.destroy({ where: { addressHash: hashOf(user.email) }, transaction });
    for (const subject of [user.email, userId]) await forgetLimits(work, subject);
    await user.destroy({ transaction });
    await request.update({ farewellAddress: user.email, successorId: null }, { transaction });
}
