import { openSession } from '@tallybay/server/accounts/sessions.js';
import { transact } from '@tallybay/server/database/transact.js';
import { apiClient, newAddress } from './client.js';

/** Clients for a new business's manager and receivers, made without mail, for runs that need thousands. */
export const staffShop = ({ url, services }, size) =>
    transact(services, async (work) => {
        const { models, transaction, now } = work;
        const details = {
            name: 'Harbour Market',
            vatNumber: 'EL123456783',
            inviteCode: crypto.randomUUID().slice(0, 8),
            createdAt: now,
        };
        const business = await models.Business.create(details, { transaction });
        const staff = [];
        while (staff.length < size) {
            const user = await models.User.create({ email: newAddress(), createdAt: now }, { transaction });
            const member = {
                userId: user.id,
                email: user.email,
                role: staff.length ? 'receiver' : 'manager',
                joinedAt: now,
            };
            await work.booksOf(business.id).table('Member').create(member);
            staff.push({ ...apiClient(url, await openSession(work, user)), userId: user.id, business });
        }
        return staff;
    });
