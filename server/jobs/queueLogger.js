import { Logger } from 'graphile-worker';

/** The queue's own messages quote a job's error, which can hold an address, so only the fact is logged. */
export const queueLogger = (log) =>
    new Logger(() => (level, _message, details) => {
        if (level === 'error') {
            log.error({ err: details?.error, job: details?.job?.task_identifier }, 'job failed');
        }
    });
