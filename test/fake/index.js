import { once } from 'node:events';
import express from 'express';
import multer from 'multer';
import { createMailbox } from '../support/mailbox.js';
import { accountRoutes } from './accounts.js';
import { answering, answerRefusal } from './answer.js';
import { catalogueRoutes } from './catalogue.js';
import { pullRoutes } from './pull.js';
import { readingRoutes } from './readings.js';
import { receiptRoutes } from './receipts.js';
import { found } from './refusals.js';
import { reportRoutes } from './reports.js';
import { scanRoutes } from './scans.js';

export { FIXED_READING } from './readings.js';

const ROUTES = {
    ...accountRoutes,
    ...pullRoutes,
    ...receiptRoutes,
    ...scanRoutes,
    ...readingRoutes,
    ...catalogueRoutes,
    ...reportRoutes,
};

/**
 * The API's main path in memory, on loopback. `test/contract` holds it to the server's answers.
 * Set `failing.readings` or `failing.reports` to have those fail, and clear `sessions` to sign everyone out.
 */
export async function startFakeApi() {
    const world = {
        inbox: createMailbox(),
        failing: { readings: false, reports: false },
        codes: new Map(),
        users: new Map(),
        sessions: new Map(),
    };

    const app = express().set('etag', false);
    app.set('json replacer', (name, value) => (name === 'firstRevision' ? undefined : value));
    app.use(express.json({ limit: '8mb' }), multer().array('files'), (_request, response, next) => {
        response.set('Tallybay-Api', '1');
        next();
    });
    for (const [route, definition] of Object.entries(ROUTES)) {
        const [method, path] = route.split(' ');
        app[method.toLowerCase()](path, answering(world, definition));
    }
    app.use(() => found(null), answerRefusal);

    const server = app.listen(0, '127.0.0.1');
    await once(server, 'listening');
    return {
        ...world,
        url: `http://127.0.0.1:${server.address().port}`,
        close() {
            server.close().closeAllConnections();
            return once(server, 'close');
        },
    };
}
