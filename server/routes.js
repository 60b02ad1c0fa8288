import { accountRoutes } from './accounts/routes.js';
import { businessRoutes } from './businesses/routes.js';
import { catalogueRoutes } from './catalogue/routes.js';
import { deletionRoutes } from './deletion/routes.js';
import { invoiceQrRoutes } from './invoice-qr/routes.js';
import { overviewRoutes } from './overview/routes.js';
import { receiptRoutes } from './receipts/routes.js';
import { reportRoutes } from './reports/routes.js';
import { syncRoutes } from './sync/routes.js';
import { transferRoutes } from './transfer/routes.js';

const health = {
    route: 'GET /health',
    summary: 'Answers 200 when the server and its database are ready.',
    access: 'public',
    handle: () => ({ status: 'ready' }),
};

/** Every route of the API. `http/serveRoute.js` says what a definition holds. */
export const routes = [
    health,
    ...accountRoutes,
    ...businessRoutes,
    ...deletionRoutes,
    ...syncRoutes,
    ...receiptRoutes,
    ...invoiceQrRoutes,
    ...catalogueRoutes,
    ...reportRoutes,
    ...overviewRoutes,
    ...transferRoutes,
];
