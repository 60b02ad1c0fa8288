import { ShownError } from '../utils/ShownError.js';
import { countOf } from '../utils/wording.js';

const PATIENCE_MS = 20_000;

/** Whether the outbox gets shorter before long. */
function makesProgress({ sync, subscribe }) {
    const before = sync.status.waiting;
    return new Promise((resolve) => {
        const stopWatching = subscribe(() => sync.status.waiting < before && end(true));
        const timer = setTimeout(() => end(false), PATIENCE_MS);
        function end(hasMoved) {
            stopWatching();
            clearTimeout(timer);
            resolve(hasMoved);
        }
    });
}

/** Resolves once the server has all of this phone's work, before the user gives up their access. */
export async function sendAllWork(store) {
    const { sync } = store;
    const stuck = () =>
        new ShownError(
            `${countOf(sync.status.waiting, 'change')} on this phone must be sent first. Check your network and try again.`,
        );

    if (sync.status.waiting) await sync.refresh().catch(() => Promise.reject(stuck()));
    while (sync.status.waiting) {
        if (!(await makesProgress(store))) throw stuck();
    }
}
