import { presentBusiness, presentMember } from '../businesses/present.js';

/** What the app needs to know of the caller: who they are, their business and their colleagues. */
export async function showProfile({ user, member, booksOf, settings }) {
    const profile = { user, invoiceQrHosts: settings.invoiceQrHosts };
    if (!member) return { ...profile, role: null, business: null, members: [] };
    const books = booksOf(member.businessId);
    const members = await books.table('Member').findAll({}, { order: ['joinedAt'] });
    return {
        ...profile,
        role: member.role,
        business: presentBusiness(await books.business(), member.role),
        members: members.map(presentMember),
    };
}
