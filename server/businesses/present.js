import { pick } from '../http/replies.js';

export const presentBusiness = (business, role) => ({
    ...pick(business, [
        'id',
        'name',
        'vatNumber',
        'country',
        'managementEmails',
        'timeZone',
        'erasureCount',
        'createdAt',
    ]),
    ...(role === 'manager' && { inviteCode: business.inviteCode }),
});

export const presentMember = (member) =>
    pick(member, ['id', 'businessId', 'userId', 'email', 'role', 'joinedAt']);
