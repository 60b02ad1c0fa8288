import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import pg from 'pg';
import { closeReceipt, createReceipt, scanEvent, sendScans } from '../fixtures/receipts.js';
import { startTestServer } from '../support/server.js';
import { staffShop } from '../support/staffShop.js';
import { eventually } from '../support/waiting.js';

const server = await startTestServer();
after(server.close);

async function pullAll(client, since = '') {
    const pages = [await client.get(`/receipts?since=${since}`)];
    while (pages.at(-1).more) pages.push(await client.get(`/receipts?since=${pages.at(-1).cursor}`));
    return { pages, cursor: pages.at(-1).cursor, receipts: pages.flatMap((page) => page.receipts) };
}

test('a first copy comes in pages with open receipts first, and holds everything', async () => {
    const [manager] = await staffShop(server, 1);
    const open = await createReceipt(manager, Array(1100).fill({}));
    const closed = await createReceipt(manager);
    await closeReceipt(manager, closed);

    const { pages, receipts } = await pullAll(manager);
    assert.ok(pages.length > 1);
    assert.deepEqual(
        receipts.map(({ id }) => id),
        [open.id, closed.id],
    );
    assert.equal(new Set(pages.flatMap((page) => page.products.map(({ id }) => id))).size, 1100);
});

test('a pull after one scan carries that scan and not the receipt', async () => {
    const [manager] = await staffShop(server, 1);
    const receipt = await createReceipt(manager, Array(300).fill({}));
    await sendScans(
        manager,
        receipt,
        receipt.lines.map((line) => scanEvent(line)),
    );
    const { cursor } = await pullAll(manager);

    const scan = scanEvent(receipt.lines[7]);
    await sendScans(manager, receipt, [scan]);
    const page = await manager.get(`/receipts?since=${cursor}`);
    assert.deepEqual(
        page.receipts[0].events.map(({ id }) => id),
        [scan.id],
    );
    assert.deepEqual(
        page.receipts[0].lines.map(({ receivedQty }) => receivedQty),
        [2],
    );
    assert.ok(JSON.stringify(page).length < 4096);
    assert.deepEqual((await pullAll(manager, page.cursor)).receipts, []);
});

test('a long backlog comes in pages, each event once, and deletions are reported', async () => {
    const [manager] = await staffShop(server, 1);
    const [receipt, discarded] = [await createReceipt(manager), await createReceipt(manager)];
    const { cursor } = await pullAll(manager);
    for (let batch = 0; batch < 5; batch += 1) {
        await sendScans(
            manager,
            receipt,
            Array.from({ length: 500 }, () => scanEvent(receipt.lines[0])),
        );
    }
    await manager.delete(`/receipts/${discarded.id}`);

    const { pages, receipts } = await pullAll(manager, cursor);
    assert.ok(pages.length > 2);
    const ordinals = receipts
        .flatMap(({ events }) => events.map(({ ordinal }) => ordinal))
        .sort((a, b) => a - b);
    assert.deepEqual(
        ordinals,
        Array.from({ length: 2500 }, (_, index) => index + 1),
    );
    assert.equal(receipts.find(({ id }) => id === discarded.id).removed, true);
});

test('a change that began earlier but commits later is not missed', async () => {
    const [manager] = await staffShop(server, 1);
    const [slow, quick] = [await createReceipt(manager), await createReceipt(manager)];
    const blocker = new pg.Client(server.database.url);
    await blocker.connect();
    await blocker.query(`BEGIN; SELECT FROM receipt_lines WHERE id = '${slow.lines[0].id}' FOR UPDATE`);
    const late = sendScans(manager, slow, [scanEvent(slow.lines[0])]);
    await eventually(
        async () =>
            (
                await server.sql(
                    `SELECT FROM pg_stat_activity WHERE wait_event_type = 'Lock' AND datname = current_database()`,
                )
            ).length,
    );

    await sendScans(manager, quick, [scanEvent(quick.lines[0])]);
    const { cursor } = await pullAll(manager);
    await blocker.end();
    await late;
    assert.deepEqual(
        (await pullAll(manager, cursor)).receipts.map(({ id }) => id),
        [slow.id],
    );
});

test('a scan upload does not wait for a new invite code, which would deadlock the two', async (t) => {
    const [manager] = await staffShop(server, 1);
    const receipt = await createReceipt(manager);
    const blocker = new pg.Client(server.database.url);
    await blocker.connect();
    t.after(() => blocker.end());
    await blocker.query(
        `BEGIN; UPDATE businesses SET invite_code = 'REPLACED' WHERE id = '${manager.business.id}'`,
    );

    let answer;
    sendScans(manager, receipt, [scanEvent(receipt.lines[0])]).then((body) => (answer = body));
    assert.deepEqual(await eventually(() => answer), { stored: 1 });
});

test('a waiting pull answers with the next change of its own business', async () => {
    const [[manager], [stranger]] = [await staffShop(server, 1), await staffShop(server, 1)];
    const { cursor } = await pullAll(manager);
    const waiting = manager.get(`/receipts?since=${cursor}&wait=25`);
    await createReceipt(stranger);
    const receipt = await createReceipt(manager);
    assert.deepEqual(
        (await waiting).receipts.map(({ id }) => id),
        [receipt.id],
    );
});
