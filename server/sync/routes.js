import { pullSchema } from './cursor.js';
import { pullChanges, waitForChanges } from './pull.js';

export const syncRoutes = [
    {
        route: 'GET /receipts',
        summary:
            'One page of changes: `{receipts, suppliers, products, boxLinks, profileChanged, cursor, more}`. ' +
            'Deleted records carry `removed: true`.',
        access: 'member',
        query: pullSchema,
        prepare: waitForChanges,
        handle: pullChanges,
    },
];
