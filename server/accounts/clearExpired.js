import { transact } from '../database/transact.js';
import { idleSince } from './sessions.js';

export const clearExpired = (services) =>
    transact(services, async ({ sql, now }) => {
        await sql('DELETE FROM sign_in_codes WHERE expires_at < $now', { now });
        await sql('DELETE FROM sessions WHERE last_used_at < $idleSince', { idleSince: idleSince(now) });
        await sql('DELETE FROM rate_limits WHERE expire < $now', { now: now.getTime() });
    });
