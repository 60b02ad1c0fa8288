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
