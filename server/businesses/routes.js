import {
    addressSchema,
    businessEditSchema,
    businessSchema,
    inviteSchema,
    roleSchema,
    successorSchema,
} from '@tallybay/rules';
import { editBusiness } from './details.js';
import { foundBusiness, joinBusiness } from './founding.js';
import { findInvited, mailInvitation, replaceInviteCode } from './invites.js';
import { changeRole, leaveBusiness, removeMember } from './members.js';
import { usableTimeZone } from './timeZones.js';

export const businessRoutes = [
    {
        route: 'POST /businesses',
        summary: 'Creates a Business with the caller as its manager. A repeat answers the same one.',
        access: 'user',
        status: 201,
        body: businessSchema,
        prepare: usableTimeZone,
        handle: foundBusiness,
    },
    {
        route: 'POST /businesses/invite-preview',
        summary: 'The `{name}` of the Business that an invite code opens.',
        access: 'user',
        body: inviteSchema,
        prepare: findInvited,
        handle: ({ prepared: { name } }) => ({ name }),
    },
    {
        route: 'POST /businesses/join',
        summary: 'Joins a Business as a receiver.',
        access: 'user',
        body: inviteSchema,
        prepare: findInvited,
        handle: joinBusiness,
    },
    {
        route: 'PATCH /business',
        summary: 'Edits the caller’s Business.',
        access: 'manager',
        body: businessEditSchema,
        prepare: usableTimeZone,
        handle: editBusiness,
    },
    {
        route: 'POST /business/invite-code',
        summary: 'Replaces the invite code, and answers the Business.',
        access: 'manager',
        handle: replaceInviteCode,
    },
    {
        route: 'POST /business/invitations',
        summary: 'Mails the invite code.',
        access: 'manager',
        body: addressSchema,
        readOnly: true,
        handle: ({ books }) => books.business(),
        finish: mailInvitation,
    },
    {
        route: 'POST /business/leave',
        summary: 'Leaves the Business. Its last manager names a successor.',
        access: 'member',
        body: successorSchema,
        handle: leaveBusiness,
    },
    {
        route: 'PATCH /members/:id',
        summary: 'Changes a Member’s role.',
        access: 'manager',
        body: roleSchema,
        handle: changeRole,
    },
    {
        route: 'DELETE /members/:id',
        summary: 'Removes a Member, also from the management e-mails, and replaces the invite code.',
        access: 'manager',
        handle: removeMember,
    },
];
