import { exportSchema, LIMITS, periodExportSchema } from '@tallybay/rules';
import express from 'express';
import { z } from 'zod';
import { exportPeriod, exportReceipt } from './exportLines.js';
import { confirmImport, holdList, previewList, showImport } from './imports.js';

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
    {
        route: 'POST /product-imports',
        summary: 'Previews a product list, sent as the CSV file itself. It changes no product.',
        access: 'manager',
        status: 201,
        parseBody: express.raw({ type: () => true, limit: LIMITS.productListBytes }),
        body: z.instanceof(Buffer, { error: 'Send the CSV file as the body' }),
        prepare: previewList,
        handle: holdList,
    },
    {
        route: 'POST /product-imports/:id/confirm',
        summary: 'Queues the import of a previewed list.',
        access: 'manager',
        status: 202,
        handle: confirmImport,
    },
    {
        route: 'GET /product-imports/:id',
        summary: 'An import’s `status` and `progress`.',
        access: 'manager',
        handle: showImport,
    },
];
