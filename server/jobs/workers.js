import { EventEmitter } from 'node:events';
import { run } from 'graphile-worker';
import { keepRunning } from '../database/keepRunning.js';
import { queueLogger } from './queueLogger.js';
import { LANES } from './lanes.js';

const RESCUE_EVERY_MS = 5000;

/*
 * The queue would leave a killed worker's jobs locked for hours. So each pool of workers holds an
 * advisory lock in its name, which PostgreSQL drops when the process dies, and jobs locked under a name
 * that nobody holds are freed.
 */
const HOLD_NAME = 'SELECT pg_advisory_lock(hashtextextended($1, 0))';
const RESCUE_JOBS = `
    SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
    FROM (SELECT DISTINCT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - interval '1 second') AS pools
    WHERE pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
    HAVING count(*) > 0`;

function runLane({ jobs, crontab = '', concurrency }, services, events) {
    const tasks = Object.entries(jobs).map(([name, job]) => [
        name,
        (payload, { job: { attempts, max_attempts: most } }) =>
            job(services, payload, { attempt: attempts, isLastAttempt: attempts >= most }),
    ]);
    return run({
        pgPool: services.database.pool,
        logger: queueLogger(services.log),
        taskList: Object.fromEntries(tasks),
        ...(crontab ? { crontab } : { parsedCronItems: [] }),
        concurrency,
        events,
        pollInterval: 1000,
        noHandleSignals: true,
    });
}

/** Works through the job queue until the function that this resolves to is called. */
export function startWorkers(services) {
    const { database, log } = services;
    const note = (error) => log.warn({ err: error }, 'the job queue was interrupted');
    const rescue = () => database.pool.query(RESCUE_JOBS).catch(note);

    return keepRunning(services, async (client) => {
        const runners = [];
        const stopRunners = () => Promise.allSettled(runners.map((runner) => runner.stop()));
        try {
            await rescue();
            for (const lane of LANES) {
                let name;
                const events = new EventEmitter().once(
                    'pool:create',
                    ({ workerPool }) => (name = workerPool.id),
                );
                runners.push(await runLane(lane, services, events));
                await client.query(HOLD_NAME, [name]);
            }
        } catch (error) {
            await stopRunners();
            throw error;
        }
        const rescuing = setInterval(rescue, RESCUE_EVERY_MS);
        return {
            failed: Promise.race(runners.map((runner) => runner.promise.catch(note))),
            stop() {
                clearInterval(rescuing);
                return stopRunners();
            },
        };
    });
}
