import dayjs from 'dayjs';
import { Op } from 'sequelize';
import { transact } from '../database/transact.js';
import { deliver } from '../mail/deliver.js';
import { eraseUser } from './eraseUser.js';
import { confirmationMail, farewellMail } from './mails.js';
import { outlookOf } from './outlook.js';
import { MAIL_ATTEMPTS, queueErasure } from './requests.js';

const readRequest = ({ database }, id) => database.sequelize.models.DeletionRequest.findByPk(id);

async function confirmDeletion(services, { requestId }) {
    const request = await readRequest(services, requestId);
    if (!request || request.isConfirmed) return;
    const { user, outlook } = await transact(services, async (work) => ({
        user: await work.models.User.findByPk(request.userId, { transaction: work.transaction }),
        outlook: await outlookOf(work, request),
    }));
    if (!user) return;
    await deliver(services, user.email, confirmationMail({ request, outlook, ...services.settings }));
    await request.update({ isConfirmed: true });
}

/**
 * Erases, mails and closes the request. Each step leaves a mark on the request, so after a crash the job goes
 * on where it was. Mail that does not go out never holds up the erasure.
 */
async function carryOutDeletion(services, { requestId }, { attempt }) {
    await confirmDeletion(services, { requestId }).catch((error) =>
        services.log.warn({ err: error }, 'erasing without a confirmation'),
    );
    await transact(services, (work) => eraseUser(work, requestId));

    const request = await readRequest(services, requestId);
    if (request?.farewellAddress) {
        await deliver(services, request.farewellAddress, farewellMail()).catch((failure) => {
            if (failure.code === 'mail_failed' && attempt < MAIL_ATTEMPTS) throw failure;
        });
    }
    await request?.update({ status: 'done', farewellAddress: null });
}

/** Finds requests whose job was given up after days of failures, or never queued after a restore. */
const queueOverdueDeletions = (services) =>
    transact(services, async (work) => {
        const { models, transaction, now } = work;
        const where = { status: 'open', dueAt: { [Op.lt]: dayjs(now).subtract(1, 'hour').toDate() } };
        for (const request of await models.DeletionRequest.findAll({ where, transaction })) {
            const [queued] = await work.sql(
                'SELECT 1 FROM graphile_worker.jobs WHERE key = $id AND attempts < max_attempts',
                { id: request.id },
            );
            if (!queued) await queueErasure(work, request);
        }
    });

export const deletionJobs = { confirmDeletion, carryOutDeletion, queueOverdueDeletions };
