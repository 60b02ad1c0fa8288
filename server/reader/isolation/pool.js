import { fork } from 'node:child_process';
import { getPriority, setPriority } from 'node:os';
import { Pool } from 'tarn';

const LONGEST_QUEUE_MS = 24 * 60 * 60 * 1000;

/** One child process, which serves one task at a time (see serve.js). */
class TaskProcess {
    #child;
    #listener;
    #ended;
    isAlive = true;

    constructor({ script, memoryBytes, priority }) {
        this.#child = fork(script, [memoryBytes, process.pid].map(String), {
            serialization: 'advanced',
            execArgv: [],
            // The child opens strangers' files, so it gets none of the server's settings. Few malloc arenas
            // keep glibc from hoarding the memory of decoded pictures.
            env: { MALLOC_ARENA_MAX: '2' },
            // What libraries print may quote the invoice.
            stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
        });
        this.#child.on('message', (message) => this.#listener?.(message));
        this.#ended = new Promise((resolve) => {
            this.#child.on('error', () => resolve(null));
            this.#child.on('exit', (_code, signal) => resolve(signal));
        }).then((signal) => {
            this.isAlive = false;
            // Both the child's own watchdog and the kernel end a process that is too large this way.
            this.#listener?.({ breakdown: signal === 'SIGKILL' ? 'out-of-memory' : 'crashed' });
        });
        if (this.#child.pid && priority > getPriority()) setPriority(this.#child.pid, priority);
    }

    run(task, { timeoutMs, stepTimeoutMs, onProgress }) {
        return new Promise((resolve) => {
            const giveUpAfter = (ms) => setTimeout(() => this.#listener?.({ breakdown: 'timed-out' }), ms);
            const [timer, stepTimer] = [timeoutMs, stepTimeoutMs].map(giveUpAfter);
            this.#listener = (message) => {
                if (message.progress) {
                    stepTimer.refresh();
                    return onProgress?.(message.progress);
                }
                [timer, stepTimer].forEach(clearTimeout);
                this.#listener = null;
                if (message.breakdown) this.stop();
                resolve(message);
            };
            this.#child.send(task, () => {});
        });
    }

    stop() {
        this.isAlive = false;
        this.#child.kill('SIGKILL');
        return this.#ended;
    }
}

/**
 * Runs tasks in child processes, which start on first need, stay warm and end when idle. `run` resolves
 * `{result}`, or `{breakdown: 'crashed' | 'timed-out' | 'out-of-memory'}` after which the process is replaced.
 * It rejects only when the pool is closed first. `stepTimeoutMs` caps the time between reports of progress.
 */
export function createProcessPool({
    processes,
    idleMs,
    timeoutMs,
    stepTimeoutMs = timeoutMs,
    ...childOptions
}) {
    const busy = new Set();
    let isClosed = false;
    const pool = new Pool({
        create: async () => new TaskProcess(childOptions),
        validate: (child) => child.isAlive,
        destroy: (child) => child.stop(),
        min: 0,
        max: processes,
        idleTimeoutMillis: idleMs,
        reapIntervalMillis: Math.ceil(idleMs / 4),
        acquireTimeoutMillis: LONGEST_QUEUE_MS,
        propagateCreateError: true,
    });

    function assertOpen() {
        if (isClosed) throw new Error('The reader has been closed.');
    }

    return {
        async run(task, onProgress) {
            assertOpen();
            const child = await pool.acquire().promise;
            try {
                assertOpen();
                busy.add(child);
                const outcome = await child.run(task, { timeoutMs, stepTimeoutMs, onProgress });
                assertOpen();
                return outcome;
            } finally {
                busy.delete(child);
                pool.release(child);
            }
        },

        async close() {
            isClosed = true;
            await Promise.all([pool.destroy(), ...[...busy].map((child) => child.stop())]);
        },
    };
}
