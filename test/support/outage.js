import { administer } from './database.js';
import { eventually } from './waiting.js';

/**
 * Cuts every connection to a server's database and refuses new ones during `task`, as a restart of
 * PostgreSQL does, then waits until the server is healthy again.
 */
export async function whileDatabaseIsDown({ database: { name }, url }, task) {
    await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    const cut = () =>
        administer('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [name]);
    await eventually(async () => !(await cut()).length);
    await task();
    await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    await eventually(async () => (await fetch(`${url}/health`)).ok);
}
