import { transact } from '../database/transact.js';

export const clearExpired = (services) =>
    transact(services, async ({ sql, now }) => {
        await sql('DELETE FROM sign_in_codes WHERE expires_at < $now', { now });
        await sql('DELETE FROM rate_limits WHERE expire < $now', { now: now.getTime() });
    });
