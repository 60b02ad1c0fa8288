import { createLog } from './log.js';
import { checkMailer, createMailer } from './mail/mailer.js';
import { readSettings, SettingError } from './settings.js';
import { startServer } from './startServer.js';

// Work that is cut off here is safe: phones send again, and another worker takes the job.
const STOP_WITHIN_MS = 25_000;

try {
    const settings = readSettings(process.env);
    const log = createLog(settings.logLevel);
    const mailer = createMailer(settings);
    const server = await startServer({ settings, log, fetch, mailer, clock: () => new Date() });
    log.info({ port: server.port, role: settings.role }, 'ready');
    checkMailer(mailer, log);

    const signal = await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
    log.info({ signal }, 'stopping');
    setTimeout(() => process.exit(1), STOP_WITHIN_MS).unref();
    await server.close();
} catch (error) {
    if (!(error instanceof SettingError)) throw error;
    console.error(`Tallybay cannot start: ${error.message}`);
    process.exitCode = 1;
}
