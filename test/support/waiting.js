import { setTimeout as pause } from 'node:timers/promises';

const GIVE_UP_MS = 90_000;

/** Asks `check` until it gives something truthy without throwing, and resolves to that. */
export async function eventually(check) {
    const deadline = performance.now() + GIVE_UP_MS;
    for (let wait = 5; ; wait = Math.min(wait * 2, 100)) {
        const isLastTry = performance.now() > deadline;
        try {
            const result = await check();
            if (result) return result;
            if (isLastTry) throw new Error(`Gave up waiting for ${check}`);
        } catch (error) {
            if (isLastTry) throw error;
        }
        await pause(wait);
    }
}

const BLOCKED = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Resolves once this many of a server's queries are waiting for a lock. */
export const queriesBlocked = (server, count) =>
    eventually(async () => (await server.sql(BLOCKED)).length === count);
