import { editSupplier } from '../catalogue/suppliers.js';
import { conflict, notFound } from '../http/errors.js';
import { DAY, HOUR } from '../http/rateLimits.js';
import { getReceipt, refuseIfDraft } from '../receipts/receiptRecords.js';
import { presentReport } from './present.js';

// The queue waits e^n seconds after the nth attempt, so this rides out half an hour.
const MOST_ATTEMPTS = 8;

const cap = (span, seconds, points) => ({
    name: `reports-${span}`,
    seconds,
    points,
    message: `A business can send ${points} reports in one ${span}. Try again {when}.`,
});

const CAPS = [cap('hour', HOUR, 150), cap('day', DAY, 600)];

export async function updateSend(books, send, values) {
    books.changes.receipt(send.receiptId, { reports: [send.id] });
    return (await books.table('ReportSend').update(values, { id: send.id }))[0];
}

async function queueMail({ books: { businessId }, rateLimits, enqueue }, reportId) {
    for (const rule of CAPS) await rateLimits.spend(rule, businessId);
    await enqueue('mailReport', { businessId, reportId }, { maxAttempts: MOST_ATTEMPTS });
}

async function rememberAddress(books, id, email) {
    const lacksOne = await books.table('Supplier').count({ id, email: null, removed: false });
    if (lacksOne) await editSupplier({ books, params: { id }, body: { email } });
}

export async function requestSend(call) {
    const { books, params, body, user, now } = call;
    const receipt = await getReceipt(books, params.id);
    const sends = books.table('ReportSend');
    const repeated = await sends.findOne({ id: body.id });
    if (repeated?.receiptId === receipt.id) return presentReport(repeated);
    if (repeated) throw conflict('id_taken', 'That id belongs to a report of another receipt.');
    refuseIfDraft(receipt);

    await queueMail(call, body.id);
    if (body.supplierEmail && receipt.supplierId) {
        await rememberAddress(books, receipt.supplierId, body.supplierEmail);
    }
    books.changes.receipt(receipt.id, { reports: [body.id] });
    return presentReport(
        await sends.create({
            id: body.id,
            receiptId: receipt.id,
            recipients: body.recipients,
            status: 'queued',
            requestedBy: user.id,
            requestedAt: now,
        }),
    );
}

/** A send that is still under way, or that reached everyone, is left as it is. */
export async function retrySend(call) {
    const { books, params } = call;
    const send = await books.table('ReportSend').findOne({ id: params.reportId, receiptId: params.id });
    if (!send) throw notFound('report');
    if (send.status === 'queued' || !send.error) return presentReport(send);
    await queueMail(call, send.id);
    return presentReport(await updateSend(books, send, { status: 'queued', error: null }));
}
