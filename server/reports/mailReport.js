import { transact } from '../database/transact.js';
import { getReceipt } from '../receipts/receiptRecords.js';
import { reportFacts } from './facts.js';
import { handOver } from './handOver.js';
import { reportPdf } from './pdf/index.js';
import { reportMail } from './reportMail.js';
import { updateSend } from './sends.js';

const NOT_BUILT = { accepted: [], error: 'The server could not build the report.', mayPass: true };

/** Runs `step` if the send still waits; it may have gone with its business, or been sent before a crash. */
const whileQueued = (services, { businessId, reportId }, step, options) =>
    transact(
        services,
        async (work) => {
            const books = work.booksOf(businessId);
            const send = await books
                .table('ReportSend')
                .findOne({ id: reportId, status: 'queued' }, { lock: !options?.snapshot });
            return send && step({ ...work, books }, send);
        },
        options,
    );

async function gather(work, send) {
    const members = work.books.table('Member');
    const sender =
        (await members.findOne({ userId: send.requestedBy })) ??
        (await members.findOne({ role: 'manager' }, { order: ['joinedAt'] }));
    const receipt = await getReceipt(work.books, send.receiptId, { evenDiscarded: true });
    return {
        facts: await reportFacts(work, receipt),
        to: send.recipients.filter((address) => !send.deliveredTo.includes(address)),
        replyTo: sender?.email,
        // The same on every attempt, so that a mail repeated after a crash is known for a copy.
        messageId: `<${send.id}.${send.businessId}@${/@([^@>]+)>?$/.exec(work.settings.mailFrom)[1]}>`,
    };
}

async function attempt(services, { facts, ...headers }) {
    // Erasing a user can take the last address off the list.
    if (!headers.to.length) return { accepted: [], error: 'There is no address left to send it to.' };
    try {
        const { fileName, type, body } = await reportPdf(services, facts);
        const attachments = [{ filename: fileName, contentType: type, content: body }];
        return await handOver(services, { ...reportMail(facts), ...headers, attachments });
    } catch (error) {
        services.log.error({ err: error }, 'a report could not be built');
        return NOT_BUILT;
    }
}

/** The job that mails a report to those of its recipients who do not have it yet. */
export async function mailReport(services, job, { isLastAttempt }) {
    const mail = await whileQueued(services, job, gather, { snapshot: true });
    if (!mail) return;
    const { accepted, error, mayPass } = await attempt(services, mail);
    const triesAgain = mayPass && !isLastAttempt;

    await whileQueued(services, job, ({ books, now }, send) => {
        const reached = [...send.deliveredTo, ...accepted];
        const erased = mail.to.filter((address) => !send.recipients.includes(address));
        const ending = reached.length ? 'sent' : 'failed';
        return updateSend(books, send, {
            status: triesAgain ? 'queued' : ending,
            deliveredTo: send.recipients.filter((address) => reached.includes(address)),
            sentAt: accepted.length ? now : send.sentAt,
            error: erased.reduce((text, address) => text && text.replaceAll(address, 'an address'), error),
        });
    });
    // The queue stores this message, so it names nobody.
    if (triesAgain) throw new Error('The report will be tried again');
}
