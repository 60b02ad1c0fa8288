import { exportSchema, periodExportSchema } from '@tallybay/rules';
import { exportPeriod, exportReceipt } from './exportLines.js';

export const transferRoutes = [
    {
        route: 'GET /receipts/:id/export',
        summary: 'The Receipt’s lines as CSV.',
        access: 'member',
        query: exportSchema,
        handle: exportReceipt,
    },
    {
        route: 'GET /export',
        summary: 'The lines of every Receipt closed in a period, as CSV.',
        access: 'manager',
        query: periodExportSchema,
        handle: exportPeriod,
    },
];
