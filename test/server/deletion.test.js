import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { hashOf } from '@tallybay/server/accounts/secrets.js';
import { deletionJobs } from '@tallybay/server/deletion/jobs.js';
import { closeReceipt, countsOf, createReceipt, scanEvent, sendScans } from '../fixtures/receipts.js';
import { addReceiver, apiClient, newAddress, openShop, signIn } from '../support/client.js';
import { dumpDatabase } from '../support/dump.js';
import { endGrace, erase } from '../support/erasure.js';
import { startTestServer } from '../support/server.js';
import { memberOf, rolesIn } from '../support/team.js';
import { eventually, queriesBlocked } from '../support/waiting.js';

const server = await startTestServer({ environment: { PUBLIC_URL: 'https://tallybay.example.com/' } });
after(() => server.close());
afterEach(() => (server.inbox.refuse = () => null));

const stranger = apiClient(server.url);
const mailAbout = ({ email }, words) => server.inbox.waitFor(email, ({ subject }) => subject.includes(words));
const statusOf = async ({ id }) =>
    (await server.sql('SELECT status FROM deletion_requests WHERE id = $1', [id]))[0].status;

async function assertNoTrace(traces) {
    const everything = ((await dumpDatabase(server.sql)) + server.logs.join('')).toLowerCase();
    for (const trace of traces) {
        const at = everything.indexOf(trace.toLowerCase());
        assert.equal(at, -1, everything.slice(at - 100, at + 100));
    }
}

/** Leaves a user's address, id and phone in every place of a business that can hold them. */
async function workIn(manager, user, deviceId) {
    const receipt = await createReceipt(user, [
        {},
        { unit: 'kg', note: `Ask ${user.email.toUpperCase()}. Or ${user.email}.Thanks` },
    ]);
    const [oil, feta] = receipt.lines;
    await sendScans(user, receipt, [scanEvent(oil, 4, { deviceId }), scanEvent(feta, 1.25, { deviceId })]);
    await sendScans(manager, receipt, [scanEvent(oil, 1, { deviceId }), scanEvent(feta, 1)]);
    await user.post('/box-links', { boxBarcode: 'BOX-1', productId: oil.productId, piecesPerBox: 6 });
    await closeReceipt(user, receipt);
    await manager.patch('/business', { managementEmails: [user.email, manager.email] });
    await manager.patch(`/suppliers/${receipt.supplierId}`, { email: user.email });
    for (const smtpCode of [null, 550]) {
        server.inbox.refuse = (address) => address === user.email && smtpCode;
        await user.post(`/receipts/${receipt.id}/reports`, {
            id: randomUUID(),
            recipients: [user.email, manager.email],
        });
        await eventually(async () =>
            (await user.get(`/receipts/${receipt.id}`)).reports.every(({ status }) => status !== 'queued'),
        );
    }
    server.inbox.refuse = () => null;
    return receipt;
}

test('a request is open for seven days, is confirmed by mail, and asking again changes nothing', async () => {
    const manager = await openShop(server, { timeZone: 'Europe/Athens' });
    const [request, again] = await Promise.all([1, 2].map(() => manager.post('/me/deletion-request', {})));
    assert.equal(request.status, 'open');
    assert.equal(new Date(request.dueAt) - new Date(request.requestedAt), 7 * 86_400_000);
    assert.deepEqual([again, (await manager.get('/me')).deletionRequest], [request, request]);
    const jobs = await server.sql('SELECT run_at FROM graphile_worker.jobs WHERE key = $1', [request.id]);
    assert.deepEqual(jobs, [{ run_at: new Date(request.dueAt) }]);

    const { text } = await mailAbout(manager, 'your request');
    assert.match(text, /erased on \d+ \w+ \d{4} at \d\d:\d\d EES?T/);
    assert.match(text, /only member of Harbour Market[^]*https:\/\/tallybay\.example\.com\/delete-my-data/);
});

test('a cancelled request erases nothing, and its job does not hasten a later one', async () => {
    const user = await signIn(server);
    const cancelled = await user.post('/me/deletion-request', {});
    await user.delete('/me/deletion-request');
    assert.equal((await user.get('/me')).deletionRequest, null);
    const later = await user.post('/me/deletion-request', {});
    await endGrace(server, cancelled);
    assert.deepEqual((await user.get('/me')).deletionRequest, later);
    assert.deepEqual(await stranger.get(`/erasures/${later.userId}`), { erased: false });
});

test('no business is created under a request that would erase it', async () => {
    const user = await signIn(server);
    const details = { name: 'Harbour Market', vatNumber: 'EL123456783' };
    await user.post('/me/deletion-request', {});
    assert.equal((await user.call('POST', '/businesses', details)).body.error.code, 'deletion_open');
    await user.delete('/me/deletion-request');
    assert.equal((await user.post('/businesses', details)).name, details.name);
});

test('erasure leaves no trace in any business, past or present, and changes no count', async () => {
    const [former, present, customer] = await Promise.all([1, 2, 3].map(() => openShop(server)));
    const user = await addReceiver(server, former, newAddress("o'neil+bay"));
    const devices = [randomUUID(), randomUUID()];
    const receipts = [await workIn(former, user, devices[0])];
    await former.delete(`/members/${(await memberOf(user)).id}`);
    await user.post('/businesses/join', present.business);
    receipts.push(await workIn(present, user, devices[1]));
    await customer.post('/suppliers', { name: 'Sole trader', email: user.email });
    await customer.post('/business/invitations', { email: user.email });
    await stranger.post('/auth/code', { email: user.email });

    const data = await user.get('/me/data');
    assert.equal(data.account.email, user.email);
    assert.deepEqual(
        data.memberships.map(({ scans, receiptsClosed, boxLinks, reports }) => [
            scans[0].deviceId,
            ...[scans, receiptsClosed, boxLinks, reports].map(({ length }) => length),
        ]),
        [
            [devices[1], 2, 1, 1, 2],
            [devices[0], 2, 1, 1, 2],
        ],
    );
    assert.doesNotMatch(JSON.stringify(data), /manager-|test-phone/);

    const { cursor } = await former.get('/receipts?since=');
    const request = await user.post('/me/deletion-request', {});
    await endGrace(server, request);

    assert.equal(await statusOf(request), 'done');
    await mailAbout(user, 'has been deleted');
    await assertNoTrace([
        user.email,
        hashOf(user.email),
        hashOf(user.token),
        hashOf(request.userId),
        ...devices,
    ]);
    assert.equal(
        (await dumpDatabase(server.sql)).split(request.userId).length,
        2,
        'only the request names the id',
    );
    assert.equal((await user.call('GET', '/me')).status, 401);
    assert.deepEqual(await stranger.get(`/erasures/${request.userId}`), { erased: true });
    assert.deepEqual(
        [await countsOf(former, receipts[0]), await countsOf(present, receipts[1])],
        [
            [5, 2.25],
            [5, 2.25],
        ],
    );

    const {
        profileChanged,
        suppliers,
        receipts: [changed],
    } = await former.get(`/receipts?since=${cursor}`);
    assert.deepEqual(
        [profileChanged, suppliers[0].email, changed.lines[0].note],
        [true, null, 'Ask [address removed]. Or [address removed].Thanks'],
    );
    assert.deepEqual(
        changed.reports.map(({ recipients }) => recipients),
        [[former.email], [former.email]],
    );
    assert.deepEqual((await former.get('/me')).business.managementEmails, [former.email]);
    assert.equal((await server.sql(`SELECT 1 FROM scan_events WHERE device_id = 'test-phone'`)).length, 2);

    const returned = await (await signIn(server, user.email)).get('/me');
    assert.notEqual(returned.user.id, request.userId);
    assert.deepEqual([returned.business, returned.removedFrom, returned.deletionRequest], [null, null, null]);
});

test('the last manager is followed by the named member, or else by the longest-standing one', async () => {
    const manager = await openShop(server);
    const staff = [];
    while (staff.length < 4) staff.push(await addReceiver(server, manager));
    const [oldest, , named, leaver] = staff;
    await erase(server, manager, { successorId: (await memberOf(named)).id });
    assert.deepEqual(await rolesIn(oldest), ['receiver', 'receiver', 'manager', 'receiver']);

    const request = await named.post('/me/deletion-request', { successorId: (await memberOf(leaver)).id });
    await leaver.post('/business/leave', {});
    await endGrace(server, request);
    assert.deepEqual(await rolesIn(oldest), ['manager', 'receiver']);
    await mailAbout(oldest, 'You now manage');
});

test('the last members, erased at the same moment, take the whole business and its files along', async () => {
    const manager = await openShop(server, { name: 'Closing Down' });
    const receiver = await addReceiver(server, manager);
    const receipt = await workIn(manager, receiver, randomUUID());
    await server.sql(`INSERT INTO invoice_files VALUES ($1, $2, 0, 'application/pdf', 'x')`, [
        manager.business.id,
        receipt.id,
    ]);
    await Promise.all([erase(server, manager), erase(server, receiver)]);
    await eventually(async () => !(await dumpDatabase(server.sql)).includes(manager.business.id));
    await assertNoTrace([manager.email, receiver.email, 'Closing Down', receipt.id]);
});

test('an upload that is under way when the erasure starts leaves no device id behind', async () => {
    const manager = await openShop(server);
    const receiver = await addReceiver(server, manager);
    const receipt = await createReceipt(manager);
    const request = await receiver.post('/me/deletion-request', {});

    const { client } = await server.services.database.holdConnection();
    await client.query('BEGIN');
    await client.query('SELECT 1 FROM receipts WHERE id = $1 FOR UPDATE', [receipt.id]);
    const upload = sendScans(receiver, receipt, [scanEvent(receipt.lines[0], 1, { deviceId: 'late-phone' })]);
    await queriesBlocked(server, 1);
    const erasure = endGrace(server, request);
    await queriesBlocked(server, 2).finally(() => client.end());
    await Promise.all([upload, erasure]);

    assert.deepEqual(await countsOf(manager, receipt), [1]);
    await assertNoTrace(['late-phone']);
});

test('the job goes on after failing in the erasure and in the mail, and can be repeated', async () => {
    const manager = await openShop(server);
    const request = await manager.post('/me/deletion-request', {});
    await eventually(
        async () =>
            (await server.sql('SELECT 1 FROM deletion_requests WHERE id = $1 AND is_confirmed', [request.id]))
                .length,
    );
    const run = () =>
        deletionJobs.carryOutDeletion(server.services, { requestId: request.id }, { attempt: 1 });

    await server.sql('ALTER TABLE deletion_requests ADD CONSTRAINT crash CHECK (farewell_address IS NULL)');
    await assert.rejects(run());
    await server.sql('ALTER TABLE deletion_requests DROP CONSTRAINT crash');
    assert.equal((await manager.get('/me')).business.id, manager.business.id);

    server.inbox.refuse = () => 451;
    await assert.rejects(run(), ({ message }) => !message.includes('@'));
    assert.deepEqual([(await manager.call('GET', '/me')).status, await statusOf(request)], [401, 'open']);

    server.inbox.refuse = () => null;
    await run();
    await endGrace(server, request);
    assert.equal(await statusOf(request), 'done');
    assert.equal(
        server.inbox.mailsTo(manager.email).filter(({ subject }) => /deleted/.test(subject)).length,
        1,
    );
    await assertNoTrace([manager.email]);
});

test('a mailbox that is gone, or never answers, does not keep the address stored', async () => {
    for (const smtpCode of [550, 451]) {
        server.inbox.refuse = () => null;
        const user = await signIn(server);
        server.inbox.refuse = () => smtpCode;
        await erase(server, user);
        await assertNoTrace([user.email]);
    }
});

test('a request that has no job, as after a restore, is found and carried out', async () => {
    const user = await signIn(server);
    const [request] = await server.sql(
        `INSERT INTO deletion_requests (id, user_id, requested_at, due_at, status, is_confirmed)
        VALUES (gen_random_uuid(), $1, '2020-01-01', '2020-01-08', 'open', true) RETURNING id`,
        [(await user.get('/me')).user.id],
    );
    await deletionJobs.queueOverdueDeletions(server.services);
    await eventually(async () => (await statusOf(request)) === 'done');
    await assertNoTrace([user.email]);
});

test('with no days of grace, the request is answered as open and carried out at once, with both mails', async (t) => {
    const { settings } = server.services;
    t.after(() => (settings.deletionGraceDays = 7));
    settings.deletionGraceDays = 0;
    const manager = await openShop(server);
    const request = await manager.post('/me/deletion-request', {});
    assert.equal(request.status, 'open');
    await eventually(async () => (await statusOf(request)) === 'done');
    assert.deepEqual(
        server.inbox
            .mailsTo(manager.email)
            .slice(1)
            .map(({ subject }) => subject),
        ['We have your request to delete your data', 'Your data has been deleted'],
    );
    await assertNoTrace([manager.email]);
});

async function submit(fields) {
    const response = await fetch(`${server.url}/delete-my-data`, {
        method: 'POST',
        body: new URLSearchParams(fields),
    });
    return `${response.status} ${await response.text()}`;
}

test('the public page erases an address that has no account but gets reports', async () => {
    const manager = await openShop(server);
    const email = newAddress('accountant');
    await manager.patch('/business', { managementEmails: [email] });
    await submit({ email });
    const code = (await server.inbox.waitFor(email)).subject.slice(0, 6);
    assert.match(await submit({ email, code, wish: 'delete' }), /We have your request/);
    const [request] = await server.sql(
        'SELECT id FROM deletion_requests WHERE user_id = (SELECT id FROM users WHERE email = $1)',
        [email],
    );
    await endGrace(server, request);
    await assertNoTrace([email, hashOf(email)]);
});

test('the public page needs the mailed code, keeps typed text as text, and makes no account', async () => {
    const typed = await submit({ email: '"><script>alert(1)</script>' });
    assert.match(typed, /^400 [^]*&lt;script&gt;[^]*Enter an e-mail address/);
    assert.doesNotMatch(typed, /<script/);

    const user = await signIn(server);
    assert.match(await submit({ email: user.email, wish: 'delete' }), /^400 [^]*Enter the six digits/);
    assert.match(await submit({ email: user.email, wish: 'delete', code: '000000' }), /^400 [^]*has expired/);
    assert.equal((await user.get('/me')).deletionRequest, null);

    const email = newAddress();
    assert.equal(
        (await submit({ email })).replaceAll(email, user.email),
        await submit({ email: user.email }),
    );
    const { subject, text } = await server.inbox.waitFor(email);
    assert.match(text, /code for deleting your data/);
    assert.match(
        await submit({ email, wish: 'delete', code: subject.slice(0, 6) }),
        /^200 [^]*Nothing to delete/,
    );
    await assertNoTrace([email, hashOf(email)]);
});
