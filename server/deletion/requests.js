import dayjs from 'dayjs';
import { lockCaller, membershipOf } from '../accounts/users.js';
import { notFound } from '../http/errors.js';
import { pick } from '../http/replies.js';

/** With the queue's growing pauses, this many attempts take about half an hour. */
export const MAIL_ATTEMPTS = 8;

export const presentRequest = (request) =>
    pick(request, ['id', 'userId', 'requestedAt', 'dueAt', 'status', 'successorId']);

export const findRequest = ({ models, transaction }, userId) =>
    models.DeletionRequest.findOne({ where: { userId }, transaction });

export const queueErasure = ({ enqueue, now }, { id, dueAt }) =>
    enqueue('carryOutDeletion', { requestId: id }, { runAt: dueAt > now ? dueAt : null, jobKey: id });

/** Opens a request for a locked user. Asking again keeps the first request and its date. */
export async function openRequest(work, userId) {
    const { models, transaction, now, settings } = work;
    const earlier = await findRequest(work, userId);
    if (earlier) return earlier;

    const dueAt = dayjs(now)
        .add(settings.deletionGraceDays * 24, 'hour')
        .toDate();
    const request = await models.DeletionRequest.create(
        { userId, requestedAt: now, dueAt, status: 'open' },
        { transaction },
    );
    // With no time to cancel, the erasure sends the confirmation itself, while it still has the address.
    if (dueAt > now) {
        await work.enqueue('confirmDeletion', { requestId: request.id }, { maxAttempts: MAIL_ATTEMPTS });
    }
    await queueErasure(work, request);
    return request;
}

/** Whether a locked user had a request. Its job stays queued, and finds nothing to do. */
export const withdrawRequest = async ({ models, transaction }, userId) =>
    (await models.DeletionRequest.destroy({ where: { userId }, transaction })) > 0;

export async function requestDeletion(call) {
    const { user, body, booksOf, transaction } = call;
    const { successorId } = body;
    await lockCaller(call);
    const request = await openRequest(call, user.id);
    if (successorId) {
        const member = await membershipOf(call, user.id);
        const successor =
            member && (await booksOf(member.businessId).table('Member').findOne({ id: successorId }));
        if (!successor || successor.id === member.id) throw notFound('member');
        await request.update({ successorId }, { transaction });
    }
    return presentRequest(request);
}

export async function cancelDeletion(call) {
    await lockCaller(call);
    await withdrawRequest(call, call.user.id);
}

export async function showErasure(call) {
    const { models, transaction, params } = call;
    const request = await findRequest(call, params.id);
    return { erased: Boolean(request) && !(await models.User.findByPk(params.id, { transaction })) };
}
