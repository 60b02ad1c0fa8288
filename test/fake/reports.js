import { reportSchema } from '@tallybay/rules';
import { confirmedReceiptOf, receiptOf, revise } from './receipts.js';
import { found } from './refusals.js';

function queue({ shop, world, now }, receipt, report) {
    function mark(fields) {
        shop.change(report, fields);
        revise(shop, receipt);
    }
    const outcome = world.failing.reports
        ? { status: 'failed', error: `The mail server refused ${report.recipients.join(', ')}.` }
        : { status: 'sent', sentAt: now, deliveredTo: report.recipients };
    mark({ status: 'queued', error: null });
    setImmediate(mark, outcome);
    return report;
}

function send(call) {
    const {
        shop,
        userId,
        now,
        body: { id, recipients },
    } = call;
    const receipt = confirmedReceiptOf(call);
    const report = {
        id,
        receiptId: receipt.id,
        recipients,
        deliveredTo: [],
        requestedBy: userId,
        requestedAt: now,
        sentAt: null,
    };
    return shop.find('reports', id) ?? queue(call, receipt, shop.add('reports', report));
}

function retry(call) {
    const report = found(call.shop.find('reports', call.params.reportId));
    return report.error ? queue(call, receiptOf(call), report) : report;
}

export const reportRoutes = {
    'POST /receipts/:id/reports': { status: 201, body: reportSchema, handle: send },
    'POST /receipts/:id/reports/:reportId/retry': { handle: retry },
};
