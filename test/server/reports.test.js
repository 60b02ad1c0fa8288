import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { describeReport } from '@tallybay/rules';
import { createMailer } from '@tallybay/server/mail/mailer.js';
import { handOver } from '@tallybay/server/reports/handOver.js';
import { mailReport } from '@tallybay/server/reports/mailReport.js';
import { askForReport, receiveDelivery, sendOnce } from '../fixtures/deliveries.js';
import { createReceipt } from '../fixtures/receipts.js';
import { addReceiver, newAddress, openShop } from '../support/client.js';
import { startInbox } from '../support/inbox.js';
import { startTestServer } from '../support/server.js';
import { eventually } from '../support/waiting.js';

const LINES = [
    { description: 'Olive oil 1 l' },
    { description: 'Feta <b>400 g</b>', got: 3, note: 'Two tubs crushed' },
    { description: 'Honey', got: 6 },
];

let server, manager, receipt;
const refusals = new Map();

before(async () => {
    server = await startTestServer();
    server.inbox.refuse = (address) => refusals.get(address);
    manager = await openShop(server);
    receipt = await receiveDelivery(manager, LINES, { invoiceNumber: 'ΤΔΑ/204' });
});
after(() => server.close());

const retry = (send) => manager.post(`/receipts/${send.receiptId}/reports/${send.id}/retry`);
const jobsOf = ({ id }) =>
    server.sql(`SELECT * FROM graphile_worker._private_jobs WHERE payload->>'reportId' = $1`, [id]);

/** Spares the test half an hour of the queue's back-off. */
const skipToLastAttempt = (send) =>
    eventually(async () => {
        const [job] = await jobsOf(send);
        const moved = await server.sql(
            'SELECT id FROM graphile_worker.reschedule_jobs($1, run_at => now(), attempts => $2)',
            [[job.id], job.max_attempts - 1],
        );
        return moved.length;
    });

test('a report leads with what is short, carries the PDF and is answered to its sender', async () => {
    const to = newAddress('supplier');
    const queued = await askForReport(manager, receipt, [` ${to.toUpperCase()} `, to]);
    assert.deepEqual([queued.status, queued.recipients], ['queued', [to]]);
    const send = await sendOnce(manager, queued);
    assert.deepEqual([send.status, send.error], ['sent', null]);
    assert.ok(send.sentAt);

    const [mail] = server.inbox.mailsTo(to);
    const whole = await manager.get(`/receipts/${receipt.id}`);
    const preview = describeReport({ business: manager.business, receipt: whole, lines: whole.lines });
    assert.equal(mail.subject, 'Delivery report, invoice ΤΔΑ/204: 1 line short, 1 over (Harbour Market)');
    assert.equal(mail.subject, preview.subject);
    assert.ok(mail.text.includes(preview.summary));
    assert.match(
        mail.text,
        /^1 line short, 1 over\s+- Feta <b>400 g<\/b>: 2\spcs short\s+A-2 .*Two tubs crushed/,
    );
    assert.match(mail.html, /Feta &lt;b&gt;400 g/);
    assert.equal(mail.replyTo.text, manager.email);
    assert.deepEqual(
        mail.attachments.map(({ filename, contentType, content }) => [
            filename,
            contentType,
            content.toString('latin1', 0, 5),
        ]),
        [['delivery-ΤΔΑ-204.pdf', 'application/pdf', '%PDF-']],
    );
});

test('a repeated request, and a retry of what arrived, send one mail', async () => {
    const to = newAddress();
    const fields = { id: randomUUID() };
    const [send] = await Promise.all([1, 2, 3].map(() => askForReport(manager, receipt, [to], fields)));
    await sendOnce(manager, send);
    assert.equal((await askForReport(manager, receipt, [to], fields)).status, 'sent');
    assert.equal((await retry(send)).status, 'sent');
    await eventually(async () => !(await jobsOf(send)).length);
    assert.equal(server.inbox.mailsTo(to).length, 1);
});

test('a refusal fails at once, and Retry sends it', async () => {
    const to = newAddress();
    refusals.set(to, 550);
    const send = await sendOnce(manager, await askForReport(manager, receipt, [to]));
    assert.deepEqual(
        [send.status, send.error, send.sentAt],
        ['failed', `The mail server refused ${to} (550).`, null],
    );
    await eventually(async () => !(await jobsOf(send)).length);

    refusals.delete(to);
    const again = await sendOnce(manager, await retry(send));
    assert.deepEqual([again.status, again.error, server.inbox.mailsTo(to).length], ['sent', null, 1]);
});

test('an address refused among good ones is named, and Retry mails only that one', async () => {
    const [good, bad] = [newAddress(), newAddress()];
    refusals.set(bad, 550);
    const send = await sendOnce(manager, await askForReport(manager, receipt, [good, bad]));
    assert.deepEqual([send.status, send.error], ['sent', `The mail server refused ${bad} (550).`]);

    refusals.delete(bad);
    assert.deepEqual((await sendOnce(manager, await retry(send))).deliveredTo, [good, bad]);
    assert.deepEqual(
        [good, bad].map((to) => server.inbox.mailsTo(to).length),
        [1, 1],
    );
});

test('a passing fault is retried by itself, with no address in the queue or the log', async () => {
    const [good, busy] = [newAddress(), newAddress()];
    refusals.set(busy, 451);
    const send = await sendOnce(
        manager,
        await askForReport(manager, receipt, [good, busy]),
        ({ error }) => error,
    );
    assert.equal(send.status, 'queued');
    const [job] = await eventually(async () => (await jobsOf(send))[0].last_error && jobsOf(send));
    refusals.delete(busy);

    assert.equal((await sendOnce(manager, send)).error, null);
    assert.deepEqual(
        [good, busy].map((to) => server.inbox.mailsTo(to).length),
        [1, 1],
    );
    assert.doesNotMatch(JSON.stringify([job, server.logs]), /@example\.com|Feta|ΤΔΑ/);
});

test('a fault that never passes ends as failed', async () => {
    const to = newAddress();
    refusals.set(to, 452);
    const send = await askForReport(manager, receipt, [to]);
    await skipToLastAttempt(send);
    const { status, error } = await sendOnce(manager, send);
    assert.deepEqual([status, error], ['failed', `The mail server could not take mail for ${to} (452).`]);
});

test('an SMTP server that is down counts as a passing fault', async () => {
    const stopped = await startInbox();
    await stopped.close();
    const mailer = createMailer({ smtpUrl: stopped.url, mailFrom: newAddress() });
    assert.deepEqual(await handOver({ ...server.services, mailer }, { to: newAddress() }), {
        accepted: [],
        error: 'The mail server could not be reached.',
        mayPass: true,
    });
});

test('a mail repeated after a crash has the same Message-ID', async () => {
    const to = newAddress();
    const send = await sendOnce(manager, await askForReport(manager, receipt, [to]));
    await server.sql(`UPDATE report_sends SET status = 'queued', delivered_to = '{}' WHERE id = $1`, [
        send.id,
    ]);
    await mailReport(server.services, { businessId: manager.business.id, reportId: send.id }, {});
    const [first, second] = server.inbox.mailsTo(to);
    assert.equal(second.messageId, first.messageId);
});

test('a receiver may send, and gives a supplier only its first address', async () => {
    const receiver = await addReceiver(server, manager);
    const [first, second] = [newAddress(), newAddress()];
    for (const to of [first, second]) await askForReport(receiver, receipt, [to], { supplierEmail: to });
    assert.equal((await manager.get('/suppliers')).suppliers[0].email, first);
    assert.equal((await server.inbox.waitFor(second)).replyTo.text, receiver.email);
});

test('bad requests are refused by name', async () => {
    const refusal = async (recipients, { id } = receipt, client = manager) => {
        const { status, body } = await client.call('POST', `/receipts/${id}/reports`, {
            id: randomUUID(),
            recipients,
        });
        return `${status} ${body.error.message}`;
    };
    assert.match(await refusal(['a@example.com', 'maria@']), /^400 “maria@” is not an e-mail address/);
    assert.match(await refusal(['a@example.com\r\nBcc: b@example.com']), /^400/);
    assert.match(await refusal([]), /^400 Add at least one/);
    assert.match(await refusal(Array.from({ length: 26 }, () => newAddress())), /^400 .* at most 25/);
    assert.match(
        await refusal(['a@example.com'], await createReceipt(manager, [], { status: 'draft' })),
        /^409/,
    );
    assert.match(await refusal(['a@example.com'], receipt, await openShop(server)), /^404/);
});

test('sends are capped for each business', async () => {
    await server.sql(`UPDATE rate_limits SET points = 149 WHERE key LIKE 'reports-hour%'`);
    const last = await askForReport(manager, receipt, [newAddress()]);
    await assert.rejects(askForReport(manager, receipt, [newAddress()]), /429 .*150 reports in one hour/);
    assert.equal((await askForReport(manager, receipt, last.recipients, { id: last.id })).id, last.id);

    const other = await openShop(server);
    assert.equal(
        (await askForReport(other, await receiveDelivery(other, [{}]), [newAddress()])).status,
        'queued',
    );
});
