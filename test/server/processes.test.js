import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { makeInvoice } from '../fixtures/invoices/index.js';
import { countsOf, createReceipt, filesForm, scanEvent, sendScans } from '../fixtures/receipts.js';
import { apiClient, newAddress, openShop } from '../support/client.js';
import { whileDatabaseIsDown } from '../support/outage.js';
import { prepareSurroundings } from '../support/server.js';
import { startServerProcess } from '../support/serverProcess.js';
import { eventually } from '../support/waiting.js';

const surroundings = await prepareSurroundings();
const { environment, inbox } = surroundings;
after(surroundings.close);

async function start(t, overrides) {
    const server = await startServerProcess({ ...environment, ...overrides });
    t.after(() => server.stop('SIGKILL'));
    return { ...surroundings, ...server };
}

const askForReport = (client, receipt, address) =>
    client.post(`/receipts/${receipt.id}/reports`, { id: randomUUID(), recipients: [address] });

test('two processes that start together on an empty database work as one', async (t) => {
    const [one, two] = await Promise.all([start(t), start(t)]);
    const manager = await openShop(one);
    const clients = [manager, apiClient(two.url, manager.token)];
    const { cursor } = await manager.get('/receipts?since=');
    const waiting = clients[1].get(`/receipts?since=${cursor}&wait=25`);
    const receipt = await createReceipt(manager);
    assert.equal((await waiting).receipts[0].id, receipt.id);

    const events = Array.from({ length: 20 }, () => scanEvent(receipt.lines[0]));
    await Promise.all(
        events.flatMap((event) => clients.map((client) => sendScans(client, receipt, [event]))),
    );
    assert.deepEqual(await countsOf(clients[1], receipt), [20]);

    const lastPull = manager.get(`/receipts?since=${(await manager.get('/receipts?since=')).cursor}&wait=25`);
    await manager.get('/health');
    assert.equal(await one.stop(), 0, 'a server that is asked to stop ends cleanly');
    assert.deepEqual((await lastPull).receipts, []);
});

test('a server killed under load loses no acknowledged scan, queued reading or queued mail', async (t) => {
    const doomed = await start(t);
    const manager = await openShop(doomed);
    const receipt = await createReceipt(manager);
    const acknowledged = [];
    const load = Array.from({ length: 4 }, async () => {
        while (acknowledged.length < 1900) {
            const event = scanEvent(receipt.lines[0]);
            await sendScans(manager, receipt, [event]);
            acknowledged.push(event.id);
        }
    });
    const loadEnded = Promise.allSettled(load);

    // The mail job is held in the middle of its talk with the SMTP server.
    const supplier = newAddress('supplier');
    const isSending = new Promise((resolve) => (inbox.refuse = () => new Promise(() => resolve())));
    await askForReport(manager, receipt, supplier);
    await isSending;
    const draft = await manager.post('/receipts', { id: randomUUID(), source: 'pdf', status: 'draft' });
    await manager.post(
        `/receipts/${draft.id}/extract`,
        filesForm([(await makeInvoice({ seed: 1, lineCount: 3 })).pdf]),
    );
    await doomed.stop('SIGKILL');
    await loadEnded;

    inbox.refuse = () => null;
    const client = apiClient((await start(t)).url, manager.token);
    const stored = new Set(
        (await client.get(`/receipts/${receipt.id}/scan-events`)).events.map(({ id }) => id),
    );
    assert.ok(acknowledged.length > 0 && acknowledged.every((id) => stored.has(id)));
    assert.deepEqual(await countsOf(client, receipt), [stored.size]);
    await eventually(async () => (await client.get(`/receipts/${draft.id}`)).lines.length === 3);
    await eventually(async () => (await client.get(`/receipts/${receipt.id}`)).reports[0].status === 'sent');
    assert.equal(inbox.mailsTo(supplier).length, 1);
});

test('the server rides out a database restart, with its waiting pulls and its jobs', async (t) => {
    const server = await start(t);
    const manager = await openShop(server);
    const { cursor } = await manager.get('/receipts?since=');
    await whileDatabaseIsDown(server, async () => {
        for (const path of ['/health', '/me']) assert.equal((await manager.call('GET', path)).status, 503);
    });

    const waiting = manager.get(`/receipts?since=${cursor}&wait=25`);
    const receipt = await createReceipt(manager);
    assert.equal((await waiting).receipts[0].id, receipt.id);
    const supplier = newAddress('supplier');
    await askForReport(manager, receipt, supplier);
    await inbox.waitFor(supplier);
});

test('a missing or wrong setting stops the server with one line that names it', async () => {
    const cases = [
        [{ SMTP_URL: '' }, /^Tallybay cannot start: SMTP_URL must be set to an address like \S+$/],
        [
            { DATABASE_URL: `${environment.DATABASE_URL}_absent` },
            /^Tallybay cannot start: DATABASE_URL leads to no database: .+$/,
        ],
    ];
    await Promise.all(
        cases.map(([wrong, message]) =>
            assert.rejects(startServerProcess({ ...environment, ...wrong }), { message, exitCode: 1 }),
        ),
    );
});
