import { afterLeaving } from '@tallybay/rules';
import { membershipOf } from '../accounts/users.js';
import { listMembers } from '../businesses/members.js';

/** What a request would do to its user's business today: `{ business, heir, endsBusiness }`, if they have one. */
export async function outlookOf(work, { userId, successorId }) {
    const member = await membershipOf(work, userId);
    if (!member) return {};
    const books = work.booksOf(member.businessId);
    return {
        business: await books.business(),
        ...afterLeaving(await listMembers(books), member, successorId),
    };
}
