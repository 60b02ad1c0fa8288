import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { Umzug } from 'umzug';
import { queueLogger } from '../jobs/queueLogger.js';

const folder = fileURLToPath(new URL('../migrations', import.meta.url));

/** Brings the schema up to date, all or nothing. Processes that start together take turns. */
export async function migrate({ database, log }) {
    const { client } = await database.holdConnection();
    try {
        await client.query(`SELECT pg_advisory_lock(hashtextextended('tallybay migrations', 0))`);
        await runMigrations({ pgPool: database.pool, logger: queueLogger(log) });
        await client.query('BEGIN; CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
        await new Umzug({
            migrations: {
                glob: ['*.sql', { cwd: folder }],
                resolve: ({ name, path }) => ({
                    name,
                    up: async () => client.query(await readFile(path, 'utf8')),
                }),
            },
            storage: {
                executed: async () =>
                    (await client.query('SELECT name FROM migrations')).rows.map(({ name }) => name),
                logMigration: ({ name }) => client.query('INSERT INTO migrations VALUES ($1)', [name]),
                unlogMigration: ({ name }) => client.query('DELETE FROM migrations WHERE name = $1', [name]),
            },
        }).up();
        await client.query('COMMIT');
    } finally {
        await client.end();
    }
}
