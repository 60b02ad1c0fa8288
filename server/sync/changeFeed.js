import { EventEmitter } from 'node:events';
import { keepRunning } from '../database/keepRunning.js';
import { CHANGE_CHANNEL } from './changeLog.js';

/** Wakes waiting pulls when any server process commits a change to their business. */
export async function openChangeFeed(services) {
    const waiting = new EventEmitter().setMaxListeners(0);
    const wakeAll = () => waiting.eventNames().forEach((businessId) => waiting.emit(businessId));
    let closed = false;

    const stop = await keepRunning(services, async (client) => {
        client.on('notification', ({ payload }) => waiting.emit(payload));
        await client.query(`LISTEN ${CHANGE_CHANNEL}`);
        // Whatever was committed while nobody listened.
        wakeAll();
    });

    return {
        /** Listens first and only then asks `isBehind()`, so that no change slips in between. */
        async waitForChange(businessId, { isBehind, seconds, signal }) {
            let wake;
            const woken = new Promise((resolve) => (wake = resolve));
            const timer = setTimeout(wake, seconds * 1000);
            waiting.on(businessId, wake);
            signal.addEventListener('abort', wake);
            try {
                if (!closed && !(await isBehind())) await woken;
            } finally {
                clearTimeout(timer);
                waiting.off(businessId, wake);
            }
        },

        close() {
            closed = true;
            wakeAll();
            return stop();
        },
    };
}
