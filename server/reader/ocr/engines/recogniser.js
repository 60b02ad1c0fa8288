import { Piscina } from 'piscina';
import { onDemand } from './onDemand.js';
import { THREADS } from './threads.js';

// One strip is too small a job to share out, so each thread has a network of its own and reads whole strips.
const pool = onDemand(
    () =>
        new Piscina({
            filename: new URL('./recogniserThread.js', import.meta.url).href,
            // The others start with the first strips, and so load while the page is straightened on one core.
            minThreads: 1,
            idleTimeout: Infinity,
            maxThreads: THREADS,
            concurrentTasksPerWorker: 2,
        }),
    (threads) => threads.destroy(),
);

/**
 * Reads a raster, 32 or 48 pixels high, that shows one line of text. Gives a step for every few pixels: its `x`,
 * and the chances of the signs (`options`) and `accents` that may stand there.
 */
export const recognise = ({ width, height, data }) => pool.get().run({ width, height, data });

/** Has the first thread load its network while the detector is at work. */
export const warmUpRecogniser = pool.get;

export const releaseRecogniser = pool.release;
