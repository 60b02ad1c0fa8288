import { QueryTypes, Transaction } from 'sequelize';
import { publishChanges } from '../sync/changeLog.js';
import { Books } from './Books.js';

/** A business's books for a single look-up by key, which needs no transaction. */
export const glanceAt = ({ database }, businessId) => new Books(database.quickLane, businessId);

async function workAndPublish(services, task, queries) {
    const opened = new Map();
    const work = {
        ...services,
        ...queries,
        now: services.clock(),
        booksOf(businessId) {
            if (!opened.has(businessId)) opened.set(businessId, new Books(work, businessId));
            return opened.get(businessId);
        },
        enqueue: (job, payload, { runAt = null, jobKey = null, maxAttempts = null } = {}) =>
            work.sql(
                `SELECT 1 FROM graphile_worker.add_job($job, $payload::json,
                    run_at => $runAt::timestamptz, job_key => $jobKey, max_attempts => $maxAttempts::int)`,
                { job, payload: JSON.stringify(payload), runAt, jobKey, maxAttempts },
            ),
    };
    const result = await task(work);
    // In a fixed order, since the commit takes each business's counter in turn.
    for (const businessId of [...opened.keys()].sort()) await publishChanges(opened.get(businessId));
    return result;
}

/**
 * Runs `task(work)` in one transaction, for a request or a job. `work` holds the services, `now`,
 * `models` with `transaction`, `sql`, `booksOf(businessId)` and `enqueue(job, payload, options)`.
 * With `snapshot`, every query sees the database as it was at the first. With `quick`, it runs in the
 * quick lane, which has `sql` but no models.
 */
export function transact(services, task, { snapshot = false, quick = false } = {}) {
    const { sequelize, quickLane } = services.database;
    if (quick) return quickLane.transaction((sql) => workAndPublish(services, task, { sql }));

    const options = snapshot ? { isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ } : {};
    return sequelize.transaction(options, (transaction) =>
        workAndPublish(services, task, {
            models: sequelize.models,
            transaction,
            sql: (text, bind) => sequelize.query(text, { bind, transaction, type: QueryTypes.SELECT }),
        }),
    );
}
