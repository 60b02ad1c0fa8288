import { reportSchema } from '@tallybay/rules';
import { Reply } from '../http/replies.js';
import { getReceipt, refuseIfDraft } from '../receipts/receiptRecords.js';
import { reportFacts } from './facts.js';
import { reportPdf, reportPictures } from './pdf/index.js';
import { requestSend, retrySend } from './sends.js';

async function factsOfReceipt(call) {
    const receipt = await getReceipt(call.books, call.params.id);
    refuseIfDraft(receipt);
    return reportFacts(call, receipt);
}

export const reportRoutes = [
    {
        route: 'POST /receipts/:id/reports',
        summary: 'Queues the Receipt’s report for mailing, once for each `id`, and answers the ReportSend.',
        access: 'member',
        status: 201,
        body: reportSchema,
        handle: requestSend,
    },
    {
        route: 'POST /receipts/:id/reports/:reportId/retry',
        summary: 'Queues a ReportSend again for the recipients that it did not reach.',
        access: 'member',
        handle: retrySend,
    },
    {
        route: 'GET /receipts/:id/report',
        summary: 'The report as a PDF, as it would be mailed now.',
        access: 'member',
        handle: factsOfReceipt,
        finish: async (facts, { services }) => new Reply(await reportPdf(services, facts)),
    },
    {
        route: 'GET /receipts/:id/report/pages',
        summary: 'The report’s `pageCount`, and its first `pages` as pictures.',
        access: 'member',
        handle: factsOfReceipt,
        finish: (facts, { services }) => reportPictures(services, facts),
    },
];
