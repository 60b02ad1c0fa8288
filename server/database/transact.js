import { QueryTypes, Transaction } from 'sequelize';
import { publishChanges } from '../sync/changeLog.js';
import { Books } from './Books.js';

/** A business's books in the quick lane: for SQL by key alone, of which each statement commits by itself. */
export const inQuickLane = ({ database }, businessId) => new Books(database.quickLane, businessId);

/**
 * Runs `task(work)` in one transaction, for a request or a job. `work` holds the services, `now`,
 * `models` with `transaction`, `sql`, `booksOf(businessId)` and `enqueue(job, payload, options)`.
 * With `snapshot`, every query sees the database as it was at the first.
 */
export function transact(services, task, { snapshot = false } = {}) {
    const { sequelize } = services.database;
    const options = snapshot ? { isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ } : {};

    return sequelize.transaction(options, async (transaction) => {
        const opened = new Map();
        const work = {
            ...services,
            now: services.clock(),
            models: sequelize.models,
            transaction,
            sql: (text, bind) => sequelize.query(text, { bind, transaction, type: QueryTypes.SELECT }),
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
    });
}
