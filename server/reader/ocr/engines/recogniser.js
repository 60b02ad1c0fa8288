import { Piscina } from 'piscina';
import { onDemand } from './onDemand.js';
import { THREADS } from './threads.js';

export const STRIP_HEIGHT = 48;

// One strip is too small a job to share out, so each thread has a network of its own and reads whole strips.
const pool = onDemand(
    () =>
        new Piscina({
            filename: new URL('./recogniserThread.js', import.meta.url).href,
            minThreads: THREADS,
            maxThreads: THREADS,
            concurrentTasksPerWorker: 2,
        }),
    (threads) => threads.destroy(),
);

/**
 * Reads a raster, STRIP_HEIGHT high, that shows one line of text. Each glyph has its `sign`, that sign's
 * `chance`, the chances of all its `options`, and `x`, roughly its middle. `skipped` holds the chances of signs,
 * the space among them, that were nearly read just before it.
 */
export const recognise = ({ width, height, data }) => pool.get().run({ width, height, data });

/** Has the threads load their networks while the detector is at work. */
export const warmUpRecogniser = pool.get;

export const releaseRecogniser = pool.release;
