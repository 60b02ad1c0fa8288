import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { askForReport, receiveDelivery, sendOnce } from '../fixtures/deliveries.js';
import { scanEvent, sendScans } from '../fixtures/receipts.js';
import { openShop } from '../support/client.js';
import { startTestServer } from '../support/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const listed = async (client, filters) =>
    (await client.get(`/receipt-history?${new URLSearchParams(filters)}`)).receipts.map(({ id }) => id);

test('days follow the business’s time zone, and each figure agrees with its list', async () => {
    const manager = await openShop(server);
    await manager.patch('/business', { timeZone: 'Europe/Athens' });
    const receive = (closedAt, got, supplierName = 'Olive Grove') =>
        receiveDelivery(
            manager,
            got.map((count) => ({ got: count })),
            { closedAt, supplierName },
        );
    await receive('2024-02-29T21:30:00Z', [0]);
    await receive('2024-02-29T22:30:00Z', [4, 0]);
    await receive('2024-03-01T10:00:00Z', [5, 6]);
    await receive('2024-03-15T10:00:00Z', [5, 5], 'Northern Dairy');
    await receive('2024-03-31T20:30:00Z', [9, 4], '');
    // Summer time began that day, so this is April.
    await receive('2024-03-31T21:30:00Z', [0]);
    await receiveDelivery(await openShop(server), [{ got: 0 }], { closedAt: '2024-03-10T10:00:00Z' });

    const { deliveries, short, earlier, trend, suppliers, products, closedFrom, closedBefore } =
        await manager.get('/overview?period=2024-03');
    assert.deepEqual([deliveries, short, earlier, trend.length], [4, 2, { deliveries: 1, short: 1 }, 31]);
    const busyDays = trend.filter((day) => day.deliveries);
    assert.deepEqual(
        busyDays.map((day) => `${day.firstDay} ${day.short}/${day.deliveries}`),
        ['2024-03-01 1/2', '2024-03-15 0/1', '2024-03-31 1/1'],
    );
    assert.deepEqual(
        suppliers.map((one) => `${one.name} ${one.short}/${one.deliveries} ${one.shortLines}`),
        ['Olive Grove 1/2 2', 'null 1/1 1'],
    );
    assert.deepEqual(
        products.map((one) => `${one.description}: ${one.short}`),
        ['Product 2: 2', 'Product 1: 1'],
    );

    const figures = [
        [deliveries, {}],
        [deliveries - short, { outcome: 'complete' }],
        ...busyDays.map((day) => [
            day.deliveries,
            { closedFrom: day.closedFrom, closedBefore: day.closedBefore },
        ]),
        ...suppliers.map((one) => [one.short, { outcome: 'short', supplierId: one.id ?? 'none' }]),
        ...products.map((one) => [one.short, { shortProductId: one.id }]),
    ];
    for (const [figure, filters] of figures) {
        assert.equal((await listed(manager, { closedFrom, closedBefore, ...filters })).length, figure);
    }
});

test('the steps of each period cover it without a gap', async () => {
    const manager = await openShop(server);
    await receiveDelivery(manager, [{}]);
    await receiveDelivery(manager, [{}], { isOpen: true });
    for (const period of ['7-days', '30-days', '90-days', '12-months']) {
        const { trend, closedFrom, closedBefore } = await manager.get(`/overview?period=${period}`);
        assert.deepEqual(
            [...trend.map((step) => step.closedFrom), closedBefore],
            [closedFrom, ...trend.map((step) => step.closedBefore)],
        );
        assert.equal(
            trend.reduce((sum, step) => sum + step.deliveries, 0),
            1,
        );
    }
    await assert.rejects(manager.get('/overview?period=2024-13'), /400 .*A period is/);
});

test('a receipt needs attention until it is dealt with', async () => {
    const manager = await openShop(server);
    server.inbox.refuse = (address) => address.startsWith('gone') && 550;
    await receiveDelivery(manager, [{}]);
    const receipt = await receiveDelivery(manager, [{ got: 6 }]);
    const report = async (to) => sendOnce(manager, await askForReport(manager, receipt, [to]));

    async function expectReasons(...reasons) {
        for (const [attention, count] of Object.entries((await manager.get('/overview')).attention)) {
            const ids = reasons.includes(attention) ? [receipt.id] : [];
            assert.deepEqual([count, await listed(manager, { attention })], [ids.length, ids], attention);
        }
    }

    await expectReasons('unreported');
    await report('gone@example.com');
    await sendScans(manager, receipt, [scanEvent(receipt.lines[0])]);
    await expectReasons('unreported', 'failedSend', 'changedAfterClosing');
    await report('accounts@example.com');
    await manager.post(`/receipts/${receipt.id}/seen`, { lateChanges: 1 });
    await expectReasons();
});
