import { Piscina } from 'piscina';

/** Threads for long computations, which would otherwise keep every request of this process waiting. */
export function createThreads() {
    const pool = new Piscina({
        minThreads: 0,
        maxThreads: 2,
        idleTimeout: 60_000,
        resourceLimits: { maxOldGenerationSizeMb: 1024 },
    });
    return {
        /** Calls the default export of the module at `url` with `input`. */
        run: (url, input) => pool.run(input, { filename: url.href }),
        close: () => pool.destroy(),
    };
}
