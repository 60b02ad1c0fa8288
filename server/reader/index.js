import { constants } from 'node:os';
import { cause, failedReading } from './causes.js';
import { contentTypeOf, faultOfSet } from './fileSet.js';
import { createProcessPool } from './isolation/pool.js';

const MINUTE = 60_000;
const MEGABYTE = 1024 * 1024;

/**
 * The invoice reader. Files are opened only in child processes, which start on first use.
 * `files` is always an array of Buffers: one PDF, or the photos of one invoice.
 */
export function createReader({
    processes = 1,
    priority = constants.priority.PRIORITY_BELOW_NORMAL,
    timeoutMs = 10 * MINUTE,
    pageTimeoutMs = 2 * MINUTE,
    memoryBytes = 2048 * MEGABYTE,
    idleMs = 10 * MINUTE,
} = {}) {
    const checkers = createProcessPool({
        script: new URL('./checkProcess.js', import.meta.url),
        processes: 2,
        timeoutMs: 12_000,
        memoryBytes: 768 * MEGABYTE,
        idleMs,
    });
    const readers = createProcessPool({
        script: new URL('./readProcess.js', import.meta.url),
        processes,
        priority,
        timeoutMs,
        stepTimeoutMs: pageTimeoutMs,
        memoryBytes,
        idleMs,
    });

    return {
        /** Resolves `{contentTypes, pageCount}` or `{refusal: {code, message}}`, never behind a reading. */
        async check(files) {
            const fault = faultOfSet(files);
            if (fault) return { refusal: cause(fault) };
            const { result, breakdown } = await checkers.run(files);
            if (breakdown || result.fault) return { refusal: cause(breakdown ?? result.fault) };
            return { contentTypes: files.map(contentTypeOf), pageCount: result.pageCount };
        },

        /**
         * Resolves a reading (see `failedReading` for its fields), for a bad document too. It rejects only if
         * the reader is closed first. After a crash, `trace` says where in the code it happened.
         */
        async read(files, { buyer, withPages = false, onProgress } = {}) {
            const fault = faultOfSet(files);
            if (fault) return failedReading(cause(fault));
            const task = { files, withPages, buyer: { name: buyer?.name, vatNumber: buyer?.vatNumber } };
            const { result, breakdown, trace } = await readers.run(task, onProgress);
            return result ?? { ...failedReading(cause(breakdown)), trace };
        },

        async close() {
            await Promise.all([checkers.close(), readers.close()]);
        },
    };
}
