import { listMembers } from '../businesses/members.js';
import { presentBusiness, presentMember } from '../businesses/present.js';
import { findRequest, presentRequest } from '../deletion/requests.js';
import { membershipOf, pastMembershipsOf } from './users.js';

async function withoutBusiness(call) {
    const [latest] = await pastMembershipsOf(call, call.user.id);
    return {
        role: null,
        business: null,
        members: [],
        removedFrom: latest?.wasRemoved ? latest.business : null,
    };
}

async function inBusiness(books, role) {
    const business = presentBusiness(await books.business(), role);
    return { role, business, members: (await listMembers(books)).map(presentMember), removedFrom: null };
}

/** What the app needs to know of the caller: who they are, their business and their colleagues. */
export async function showProfile(call) {
    const { user, booksOf, settings } = call;
    const member = await membershipOf(call, user.id);
    const request = await findRequest(call, user.id);
    return {
        user,
        ...(await (member ? inBusiness(booksOf(member.businessId), member.role) : withoutBusiness(call))),
        deletionRequest: request && presentRequest(request),
        deletionGraceDays: settings.deletionGraceDays,
        invoiceQrHosts: settings.invoiceQrHosts,
    };
}
