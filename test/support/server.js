import { createLog } from '@tallybay/server/log.js';
import { createMailer } from '@tallybay/server/mail/mailer.js';
import { readSettings } from '@tallybay/server/settings.js';
import { startServer } from '@tallybay/server/startServer.js';
import { createDatabase, query } from './database.js';
import { startInbox } from './inbox.js';

const noNetwork = () => Promise.reject(new TypeError('fetch failed'));

/** A throw-away database and an inbox, with the `environment` that points a server at them. */
export async function prepareSurroundings(overrides) {
    const [database, inbox] = await Promise.all([createDatabase(), startInbox()]);
    return {
        database,
        inbox,
        sql: (text, values) => query(database.url, text, values),
        environment: {
            DATABASE_URL: database.url,
            SMTP_URL: inbox.url,
            MAIL_FROM: 'Tallybay <tallybay@example.com>',
            HOST: '127.0.0.1',
            PORT: '0',
            ...overrides,
        },
        close: () => Promise.all([database.drop(), inbox.close()]),
    };
}

/** The real server in this process. `logs` holds its log lines and `advanceClock(ms)` moves its clock. */
export async function startTestServer({ environment, fetch = noNetwork, fillDatabase } = {}) {
    const surroundings = await prepareSurroundings(environment);
    await fillDatabase?.(surroundings.sql);
    const settings = readSettings(surroundings.environment);
    const logs = [];
    let clockOffset = 0;
    const server = await startServer({
        settings,
        fetch,
        mailer: createMailer(settings),
        clock: () => new Date(Date.now() + clockOffset),
        log: createLog(settings.logLevel, { write: (line) => logs.push(line) }),
    });
    return {
        ...surroundings,
        url: `http://127.0.0.1:${server.port}`,
        services: server.services,
        logs,
        advanceClock: (ms) => (clockOffset += ms),
        close: () => server.close().then(surroundings.close),
    };
}
