import { periodSchema } from '@tallybay/rules';
import { showOverview } from './figures.js';

export const overviewRoutes = [
    {
        route: 'GET /overview',
        summary: 'Figures of the Receipts closed in a period, and counts of those that need attention.',
        access: 'manager',
        query: periodSchema,
        handle: showOverview,
    },
];
