import { lockCaller, membershipOf } from '../accounts/users.js';
import { findRequest } from '../deletion/requests.js';
import { conflict } from '../http/errors.js';
import { newInviteCode, unknownInvite } from './invites.js';
import { presentBusiness } from './present.js';
import { checkedVatNumber } from './vatNumbers.js';

/**
 * A user has one business, so a double tap or a lost reply finds the first result here and gets it again.
 * Null if the caller has none yet.
 */
async function earlierResult(call, isSame) {
    await lockCaller(call);
    const member = await membershipOf(call, call.user.id);
    if (!member) return null;
    const business = await call.booksOf(member.businessId).business();
    if (isSame(business, member)) return presentBusiness(business, member.role);
    throw conflict('already_member', 'You already belong to a business. Leave it first.');
}

async function admit({ booksOf, user, now }, business, role) {
    const books = booksOf(business.id);
    await books.table('PastMember').destroy({ userId: user.id });
    await books.table('Member').create({ userId: user.id, email: user.email, role, joinedAt: now });
    books.changes.profile();
    return presentBusiness(business, role);
}

export async function foundBusiness(call) {
    const { models, transaction, body, now, prepared: timeZone } = call;
    const { name, country } = body;
    const vatNumber = checkedVatNumber(body);
    const isSame = (business, { role }) =>
        role === 'manager' && business.name === name && business.vatNumber === vatNumber;
    const earlier = await earlierResult(call, isSame);
    if (earlier) return earlier;
    if (await findRequest(call, call.user.id)) {
        throw conflict(
            'deletion_open',
            'Your data is due to be deleted, and a new business would go with it. Cancel that under “Delete my data” first.',
        );
    }

    const business = await models.Business.create(
        {
            name,
            vatNumber,
            country,
            timeZone: timeZone ?? 'UTC',
            inviteCode: newInviteCode(),
            createdAt: now,
        },
        { transaction },
    );
    return admit(call, business, 'manager');
}

export async function joinBusiness(call) {
    const { booksOf, body, prepared: invited } = call;
    const earlier = await earlierResult(call, ({ id }) => id === invited.id);
    if (earlier) return earlier;

    const business = await booksOf(invited.id).business({ lock: true });
    if (business.inviteCode !== body.inviteCode) throw unknownInvite();
    return admit(call, business, 'receiver');
}
