import { once } from 'node:events';
import { connectDatabase } from './database/connect.js';
import { migrate } from './database/migrate.js';
import { buildApp } from './http/app.js';
import { createRateLimits } from './http/rateLimits.js';
import { createInvoiceLookup } from './invoice-qr/lookup.js';
import { startWorkers } from './jobs/workers.js';
import { createReader } from './reader/index.js';
import { SettingError } from './settings.js';
import { openChangeFeed } from './sync/changeFeed.js';
import { createThreads } from './threads.js';

const FITNESS = `SELECT to_regclass('migrations') IS NULL AS "isEmpty", getdatabaseencoding() AS encoding,
    has_database_privilege(current_database(), 'CREATE') AND has_schema_privilege(current_schema(), 'CREATE') AS "isOwn"`;

async function checkDatabase({ sequelize }) {
    const { isEmpty, encoding, isOwn } = await sequelize.query(FITNESS, { plain: true }).catch((error) => {
        throw new SettingError(`DATABASE_URL leads to no database: ${error.message || error.parent?.code}`);
    });
    if (!isEmpty) return;
    if (!isOwn) throw new SettingError('DATABASE_URL must name a user who owns the database');
    if (!['UTF8', 'SQL_ASCII'].includes(encoding)) {
        throw new SettingError(`DATABASE_URL must name a database whose encoding is UTF8, not ${encoding}`);
    }
}

async function serveApi(services) {
    const { port, host } = services.settings;
    const server = buildApp(services).listen(port, host);
    // Longer than a proxy keeps an idle connection, so that it never reuses one that we have closed.
    server.keepAliveTimeout = 75_000;
    // Leaves time for the largest invoice on a slow link.
    server.requestTimeout = 30 * 60_000;
    await once(server, 'listening').catch((error) => {
        throw new SettingError(`PORT ${port} cannot be used: ${error.code}`);
    });

    async function finishRequests() {
        const hangingUp = setInterval(() => server.closeIdleConnections(), 50);
        await once(server.close(), 'close');
        clearInterval(hangingUp);
    }
    return { port: server.address().port, finishRequests };
}

/**
 * Migrates the database and starts the API, the workers or both. The mailer, the clock and outbound
 * HTTP are handed in.
 */
export async function startServer({ settings, mailer, clock, fetch, log }) {
    const database = connectDatabase(settings, log);
    const services = {
        settings,
        mailer,
        clock,
        log,
        database,
        reader: createReader(),
        threads: createThreads(),
        rateLimits: createRateLimits(database),
        lookUpInvoice: createInvoiceLookup({ fetch, extraHosts: settings.invoiceQrHosts }),
    };
    let api;
    let stopWorkers;

    async function close() {
        await Promise.all([api?.finishRequests(), services.changeFeed?.close(), stopWorkers?.()]);
        await Promise.all([services.reader.close(), services.threads.close(), database.close()]);
    }

    try {
        await checkDatabase(database);
        await migrate(services);
        if (settings.role !== 'api') stopWorkers = await startWorkers(services);
        if (settings.role !== 'worker') {
            services.changeFeed = await openChangeFeed(services);
            api = await serveApi(services);
        }
    } catch (error) {
        await close();
        throw error;
    }
    return { port: api?.port, services, close };
}
