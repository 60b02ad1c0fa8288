import { afterLeaving } from '@tallybay/rules';
import { conflict, notFound } from '../http/errors.js';
import { CHANGE_CHANNEL } from '../sync/changeLog.js';
import { updateBusiness } from './details.js';
import { newInviteCode } from './invites.js';
import { presentMember } from './present.js';

// All of these run under the business's lock, so two managers cannot each count on the other to stay.

const lastManager = () =>
    conflict('last_manager', 'A business needs a manager. Make someone else a manager first.');

/** The longest-standing first. */
export const listMembers = (books) => books.table('Member').findAll({}, { order: ['joinedAt', 'id'] });

/** The member whom the path names, unless the business would be left with no manager without them. */
async function spareMember({ books, params }, { staysManager = false } = {}) {
    const members = await listMembers(books);
    const member = members.find(({ id }) => id === params.id);
    if (!member) throw notFound('member');
    const { heir, endsBusiness } = afterLeaving(members, member);
    if (!staysManager && (heir || endsBusiness)) throw lastManager();
    return member;
}

async function setRole(books, { id }, role) {
    books.changes.profile();
    return (await books.table('Member').update({ role }, { id }))[0];
}

async function dropMember({ booksOf, now }, { businessId, id, userId }, { wasRemoved }) {
    const books = booksOf(businessId);
    await books.table('Member').destroy({ id });
    await books.table('PastMember').create({ userId, leftAt: now, wasRemoved });
    books.changes.profile();
}

export async function changeRole(call) {
    const { role } = call.body;
    const member = await spareMember(call, { staysManager: role === 'manager' });
    return presentMember(await setRole(call.books, member, role));
}

/** The removed member must not walk back in with the old invite code, nor go on getting every report. */
export async function removeMember(call) {
    const member = await spareMember(call);
    await dropMember(call, member, { wasRemoved: member.userId !== call.user.id });
    await updateBusiness(call, {
        inviteCode: newInviteCode(),
        managementEmails: call.business.managementEmails.filter((address) => address !== member.email),
    });
}

/** Takes a member out. The last manager hands over, and the last member takes the business along. */
export async function endMembership(work, member, successorId) {
    const { businessId } = member;
    const books = work.booksOf(businessId);
    const { heir, endsBusiness } = afterLeaving(await listMembers(books), member, successorId);
    if (endsBusiness) {
        // No change log is left to announce this in, so waiting phones are woken here.
        await books.sql(
            `WITH gone AS (DELETE FROM businesses WHERE id = $businessId RETURNING id)
            SELECT pg_notify('${CHANGE_CHANNEL}', id::text) FROM gone`,
        );
        return;
    }
    await dropMember(work, member, { wasRemoved: false });
    if (!heir) return;
    await setRole(books, heir, 'manager');
    await work.enqueue('tellSuccessor', { businessId, memberId: heir.id }, { maxAttempts: 8 });
}

export async function leaveBusiness(call) {
    const { books, member, body } = call;
    const { others, heir, endsBusiness } = afterLeaving(await listMembers(books), member);
    if (body.successorId && !others.some(({ id }) => id === body.successorId)) throw notFound('member');
    if (heir && !body.successorId) throw lastManager();
    // A business made by mistake may go at once. One with records gets the time to think of a deletion.
    if (endsBusiness && (await books.table('Receipt').count({ removed: false }))) {
        throw conflict(
            'only_member',
            'You are the only member, so the receipts would be lost. Discard them or invite someone first, or use “Delete my data”.',
        );
    }
    await endMembership(call, member, body.successorId);
}
