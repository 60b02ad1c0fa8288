import { randomInt } from 'node:crypto';
import { ApiError, conflict } from '../http/errors.js';
import { presentBusiness } from './present.js';

const INVITE_ALPHABET = '34679ACDEFGHJKMNPQRTUVWXY';

const newInviteCode = () =>
    Array.from({ length: 8 }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join('');

async function admit({ booksOf, user, member, now }, business, role) {
    if (member) throw conflict('already_member', 'You already belong to a business.');
    const books = booksOf(business.id);
    await books.table('Member').create({ userId: user.id, email: user.email, role, joinedAt: now });
    books.changes.profile();
    return presentBusiness(business, role);
}

export async function foundBusiness(call) {
    const { models, transaction, body, now } = call;
    const business = await models.Business.create(
        { ...body, inviteCode: newInviteCode(), createdAt: now },
        { transaction },
    );
    return admit(call, business, 'manager');
}

export async function joinBusiness(call) {
    const { models, transaction, body } = call;
    const business = await models.Business.findOne({ where: { inviteCode: body.inviteCode }, transaction });
    if (!business) throw new ApiError(404, 'invite_unknown', 'No business has that invite code.');
    return admit(call, business, 'receiver');
}
