import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';

const RESTART_DELAY_MS = 500;

/**
 * Keeps something going that dies with its database connection. `start(client)` may resolve to
 * `{ failed, stop }`. The first start has to succeed; resolves to a function that ends it for good.
 */
export async function keepRunning({ database, log }, start) {
    const ending = new AbortController();
    const ended = once(ending.signal, 'abort');

    async function begin() {
        const { client, lost } = await database.holdConnection();
        try {
            const { failed = lost, stop } = (await start(client)) ?? {};
            const end = () => Promise.resolve(stop?.()).finally(() => client.end());
            return { over: Promise.race([lost, failed, ended]).then(end) };
        } catch (error) {
            await client.end();
            throw error;
        }
    }

    const note = (error) => log.warn({ err: error }, 'waiting for the database');

    async function supervise(first) {
        await first.over.catch(note);
        while (!(await Promise.race([ended, pause(RESTART_DELAY_MS)]))) {
            await begin()
                .then(({ over }) => over)
                .catch(note);
        }
    }

    const supervising = supervise(await begin());
    return () => {
        ending.abort();
        return supervising;
    };
}
