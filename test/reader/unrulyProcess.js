// A child for the pool's tests, which misbehaves on request.
import { getPriority } from 'node:os';
import { serveTasks } from '@tallybay/server/reader/isolation/serve.js';

const block = () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);

const TASKS = {
    describe: () => ({ pid: process.pid, priority: getPriority(), path: process.env.PATH }),
    exit: () => process.exit(3),
    fail: () => Promise.reject(new RangeError('words from an invoice')),
    swell: () => [Buffer.alloc(300 * 1024 * 1024, 1), block()],
    hang: (onProgress) => {
        onProgress({ pid: process.pid });
        return new Promise(() => setImmediate(block));
    },
};

serveTasks((name, onProgress) => TASKS[name](onProgress));
