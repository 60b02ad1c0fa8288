import {
    actSchema,
    lineEditSchema,
    newLineSchema,
    receiptEditSchema,
    receiptSchema,
    receiptSearchSchema,
    scanEventsSchema,
} from '@tallybay/rules';
import { z } from 'zod';
import { checkUpload, parseUpload, queueReading, showFile, showPage } from './invoiceFiles.js';
import { addLine, editLine, removeLine } from './lines.js';
import { showReceipt } from './receiptRecords.js';
import { editReceipt, saveReceipt } from './saveReceipt.js';
import { listScanEvents, recordScanEvents } from './scanEvents.js';
import { searchReceipts } from './search.js';
import { closeReceipt, discardReceipt, markLateChangesSeen, reopenReceipt } from './status.js';

const act = { body: actSchema, actId: (body) => body.id };

export const receiptRoutes = [
    {
        route: 'POST /receipts',
        summary:
            'Creates a Receipt. A draft’s id posted again with `status: "receiving"` confirms its lines.',
        access: 'member',
        status: 201,
        body: receiptSchema,
        bodyLimit: '8mb',
        handle: saveReceipt,
    },
    {
        route: 'GET /receipt-history',
        summary: 'One page of `{receipts, more}` without lines, newest first.',
        access: 'member',
        query: receiptSearchSchema,
        handle: ({ books, query }) => searchReceipts(books, query),
    },
    {
        route: 'GET /receipts/:id',
        summary: 'The Receipt with its `lines`, `leftOut` rows, `products` and `reports`.',
        access: 'member',
        handle: showReceipt,
    },
    {
        route: 'PATCH /receipts/:id',
        summary: 'Corrects the supplier, invoice number or date of an open Receipt.',
        access: 'member',
        body: receiptEditSchema,
        handle: editReceipt,
    },
    {
        route: 'DELETE /receipts/:id',
        summary: 'Discards a draft, or an open Receipt whose counts are all 0.',
        access: 'member',
        handle: discardReceipt,
    },
    {
        route: 'POST /receipts/:id/extract',
        summary:
            'Queues the reading of a PDF or photos, sent as multipart in the field `files`. With none, reads the stored files again.',
        access: 'member',
        status: 202,
        parseBody: parseUpload,
        prepare: checkUpload,
        handle: queueReading,
    },
    {
        route: 'GET /receipts/:id/files/:number',
        summary: 'An uploaded file, counted from 0.',
        access: 'member',
        handle: showFile,
    },
    {
        route: 'GET /receipts/:id/pages/:number',
        summary: 'A page of the invoice as a JPEG, counted from 0.',
        access: 'member',
        handle: showPage,
    },
    {
        route: 'POST /receipts/:id/lines',
        summary: 'Adds an extra or a missed ReceiptLine.',
        access: 'member',
        status: 201,
        body: newLineSchema,
        handle: addLine,
    },
    {
        route: 'PATCH /receipts/:id/lines/:lineId',
        summary: 'Corrects a ReceiptLine or sets its note.',
        access: 'member',
        body: lineEditSchema,
        handle: editLine,
    },
    {
        route: 'DELETE /receipts/:id/lines/:lineId',
        summary: 'Removes a ReceiptLine whose count is 0.',
        access: 'member',
        handle: removeLine,
    },
    {
        route: 'POST /receipts/:id/scan-events',
        summary: 'Stores ScanEvents, each once however often it is sent.',
        access: 'member',
        body: z.compile(scanEventsSchema),
        bodyLimit: '2mb',
        quick: true,
        handle: recordScanEvents,
    },
    {
        route: 'GET /receipts/:id/scan-events',
        summary: 'One page of `{events, more}`, oldest first.',
        access: 'member',
        query: z.object({
            after: z.coerce
                .number()
                .int()
                .min(0)
                .max(2 ** 30)
                .default(0)
                .describe('The last `ordinal` of the page before'),
        }),
        handle: listScanEvents,
    },
    {
        route: 'POST /receipts/:id/close',
        summary: 'Closes a Receipt.',
        access: 'member',
        ...act,
        handle: closeReceipt,
    },
    {
        route: 'POST /receipts/:id/reopen',
        summary: 'Reopens a Receipt.',
        access: 'manager',
        ...act,
        handle: reopenReceipt,
    },
    {
        route: 'POST /receipts/:id/seen',
        summary: 'Clears “Changed after closing”.',
        access: 'manager',
        body: z.object({
            lateChanges: z.int().min(0).describe('The receipt’s `lateChanges` as the manager saw it'),
        }),
        handle: markLateChangesSeen,
    },
];
