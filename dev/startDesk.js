import { createLog } from '@tallybay/server/log.js';
import { createMailer } from '@tallybay/server/mail/mailer.js';
import { readSettings } from '@tallybay/server/settings.js';
import { startServer } from '@tallybay/server/startServer.js';
import getPort from 'get-port';
import { developmentDatabase, ensureDatabase } from './database.js';
import { demoPages } from './demo/pages.js';
import { seedDemo } from './demo/seed.js';
import { startMailbox } from './inbox/mailbox.js';
import { inboxPages } from './inbox/pages.js';
import { LOOPBACK } from './listen.js';
import { servePreview } from './previewHost/serve.js';
import { taxServicesFetch } from './standIns/taxServices.js';

const usualOrFree = (port) => getPort({ port, host: LOOPBACK });

/**
 * Starts the inbox, the server with its stand-ins, the demo business and the preview's site.
 * `beforePreview` is awaited each time the app's page is asked for.
 */
export async function startDesk(environment, { beforePreview } = {}) {
    const databaseUrl = developmentDatabase(environment);
    await ensureDatabase(databaseUrl);

    const stops = [];
    async function stop() {
        while (stops.length > 0) await stops.pop()();
    }

    try {
        const mailbox = await startMailbox();
        stops.push(mailbox.stop);

        const settings = readSettings({
            LOG_LEVEL: 'warn',
            ...environment,
            DATABASE_URL: databaseUrl,
            HOST: environment.API_HOST || LOOPBACK,
            PORT: environment.PORT || String(await usualOrFree(3000)),
            ROLE: 'all',
            // Whatever the shell says, no demo mail may leave this machine.
            SMTP_URL: mailbox.smtpUrl,
            MAIL_FROM: 'Tallybay <tallybay@demo.example>',
        });
        const server = await startServer({
            settings,
            mailer: createMailer(settings),
            clock: () => new Date(),
            fetch: taxServicesFetch,
            log: createLog(settings.logLevel),
        });
        stops.push(server.close);

        const apiUrl = `http://${settings.host}:${server.port}`;
        await seedDemo({ apiUrl, mailbox, databaseUrl });

        async function prepare(request, _response, next) {
            if (request.path === '/') await beforePreview?.();
            next();
        }
        const preview = await servePreview({
            apiUrl,
            port: Number(environment.PREVIEW_PORT || (await usualOrFree(8080))),
            extras: [prepare, inboxPages(mailbox.mails), demoPages],
        });
        stops.push(preview.stop);

        return { url: preview.url, apiUrl, mailbox, stop };
    } catch (error) {
        await stop();
        throw error;
    }
}
