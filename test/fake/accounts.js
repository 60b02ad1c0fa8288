import { randomInt, randomUUID } from 'node:crypto';
import {
    addressSchema,
    businessSchema,
    INVITE_CODE,
    inviteSchema,
    SIGN_IN_CODE,
    signInCodeSchema,
    successorSchema,
} from '@tallybay/rules';
import { Refused } from './refusals.js';
import { Shop } from './Shop.js';

const GRACE_DAYS = 7;

const drawn = ({ alphabet, length }) =>
    Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

function mailCode({ world, body: { email } }) {
    const code = drawn({ alphabet: '0123456789', length: SIGN_IN_CODE.digits });
    world.codes.set(email, { code, triesLeft: SIGN_IN_CODE.tries });
    world.inbox.mails.push({ recipients: [email], subject: `${code} is your Tallybay code` });
}

function takeCode({ world: { codes, users, sessions }, body: { email, code } }) {
    const mailed = codes.get(email);
    if (!mailed) throw new Refused(400, 'code_expired', 'Ask for a new code.');
    if (mailed.code !== code) mailed.triesLeft -= 1;
    if (mailed.triesLeft <= 0) throw new Refused(429, 'code_locked', 'Too many wrong tries.');
    if (mailed.code !== code) throw new Refused(400, 'code_wrong', 'That code is not right.');

    codes.delete(email);
    if (!users.has(email)) users.set(email, { user: { id: randomUUID(), email }, deletionRequest: null });
    const token = randomUUID();
    sessions.set(token, users.get(email));
    return { token };
}

function businessFor({ shop, role }) {
    const { inviteCode, ...rest } = shop.business;
    return role === 'manager' ? shop.business : rest;
}

const profileOf = ({ account, account: { user, shop, role = null, deletionRequest } }) => ({
    user,
    role,
    business: shop ? businessFor(account) : null,
    members: shop?.members.map(({ revision, ...member }) => member) ?? [],
    removedFrom: null,
    deletionRequest,
    deletionGraceDays: GRACE_DAYS,
    invoiceQrHosts: [],
});

function enrol({ account, now }, shop, role) {
    if (account.shop && account.shop !== shop) {
        throw new Refused(409, 'already_member', 'Leave your business first.');
    }
    if (!account.shop) {
        const { id: userId, email } = Object.assign(account, { shop, role }).user;
        shop.add('members', {
            id: randomUUID(),
            businessId: shop.business.id,
            userId,
            email,
            role,
            joinedAt: now,
        });
    }
    return businessFor(account);
}

function createBusiness(call) {
    const { name, vatNumber, country = null, timeZone = 'UTC' } = call.body;
    const own = call.shop?.business;
    if (own?.name === name && own.vatNumber === vatNumber) return businessFor(call.account);
    const shop = new Shop({
        id: randomUUID(),
        name,
        vatNumber,
        country,
        timeZone,
        managementEmails: [],
        erasureCount: 0,
        inviteCode: drawn(INVITE_CODE),
        createdAt: call.now,
    });
    return enrol(call, shop, 'manager');
}

function joinByCode(call) {
    const host = [...call.world.users.values()].find(
        ({ shop }) => shop?.business.inviteCode === call.body.inviteCode,
    );
    if (!host) throw new Refused(404, 'invite_unknown', 'No business has that invite code.');
    return enrol(call, host.shop, 'receiver');
}

const askForDeletion = ({ account, body, now }) =>
    (account.deletionRequest ??= {
        id: randomUUID(),
        userId: account.user.id,
        status: 'open',
        successorId: body.successorId ?? null,
        requestedAt: now,
        dueAt: new Date(now.getTime() + GRACE_DAYS * 86_400_000),
    });

export const accountRoutes = {
    'GET /health': { access: 'public', handle() {} },
    'POST /auth/code': { access: 'public', body: addressSchema, handle: mailCode },
    'POST /auth/verify': { access: 'public', body: signInCodeSchema, handle: takeCode },
    'POST /auth/sign-out': {
        access: 'user',
        handle: ({ world, token }) => void world.sessions.delete(token),
    },
    'GET /me': { access: 'user', handle: profileOf },
    'POST /me/deletion-request': {
        access: 'user',
        status: 201,
        body: successorSchema,
        handle: askForDeletion,
    },
    'POST /businesses': { access: 'user', status: 201, body: businessSchema, handle: createBusiness },
    'POST /businesses/join': { access: 'user', body: inviteSchema, handle: joinByCode },
};
