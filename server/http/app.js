import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { routes } from '../routes.js';
import { answerErrors, notFound } from './errors.js';
import { serveRoute } from './serveRoute.js';

/** Logs the route's pattern and never its address, which can hold a search or a barcode. */
const logRequests = (log) => (_request, response, next) => {
    const start = performance.now();
    response.once('finish', () => {
        const { route, caller } = response.locals;
        const ms = Math.round(performance.now() - start);
        log.info(
            { route, status: response.statusCode, ms, businessId: caller?.member?.businessId },
            'request',
        );
    });
    next();
};

function signAnswers(_request, response, next) {
    // Lets a phone tell our answers from those of a Wi-Fi login page.
    response.set({ 'Tallybay-Api': '1', 'Cache-Control': 'no-store' });
    next();
}

export function buildApp(services) {
    const app = express();
    app.set('trust proxy', services.settings.trustedProxies).set('etag', false);
    app.use(helmet(), compression({ threshold: '4kb' }), signAnswers, logRequests(services.log));
    for (const definition of routes) serveRoute(app, definition, services);
    app.use(() => {
        throw notFound('address');
    });
    app.use(answerErrors(services.log));
    return app;
}
