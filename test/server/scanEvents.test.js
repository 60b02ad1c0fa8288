import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { tallyLines } from '@tallybay/rules';
import { closeReceipt, countsOf, createReceipt, scanEvent, sendScans } from '../fixtures/receipts.js';
import { addReceiver, openShop } from '../support/client.js';
import { startTestServer } from '../support/server.js';
import { queriesBlocked } from '../support/waiting.js';

const server = await startTestServer();
after(server.close);
const manager = await openShop(server);
const receiver = await addReceiver(server, manager);

const refusalOf = async (client, receipt, events) => {
    const { status, body } = await client.call('POST', `/receipts/${receipt.id}/scan-events`, { events });
    return `${status} ${body.error?.message}`;
};
const undoOf = (line, scan) => scanEvent(line, -scan.qtyAdded, { kind: 'undo', undoes: scan.id });

test('a batch counts once, however often and however concurrently it is sent', async () => {
    const receipt = await createReceipt(manager, [{}, {}]);
    const [a, b] = receipt.lines;
    const events = [scanEvent(a), scanEvent(b, 12, { kind: 'box' }), scanEvent(a)];
    await Promise.all(Array.from({ length: 8 }, () => sendScans(receiver, receipt, [...events, events[0]])));
    assert.deepEqual(await countsOf(manager, receipt), [2, 12]);
});

test('0.1 and 0.2 kg are exactly the 0.3 kg expected', async () => {
    const receipt = await createReceipt(manager, [{ unit: 'KG', expectedQty: 0.3 }]);
    await sendScans(manager, receipt, [scanEvent(receipt.lines[0], 0.1), scanEvent(receipt.lines[0], 0.2)]);
    const { lines, tally } = await manager.get(`/receipts/${receipt.id}`);
    assert.deepEqual([lines[0].receivedQty, tally.correct], [0.3, 1]);
});

test('when two phones take away the same unit, a balancing event lets the next scan show 1', async () => {
    const receipt = await createReceipt(manager);
    const [line] = receipt.lines;
    await sendScans(manager, receipt, [scanEvent(line), scanEvent(line, -1)]);
    await sendScans(receiver, receipt, [scanEvent(line, -1), scanEvent(line)]);
    const { events } = await manager.get(`/receipts/${receipt.id}/scan-events`);
    assert.deepEqual(
        events.map((event) => event.qtyAdded),
        [1, -1, -1, 1, 1],
    );
    assert.deepEqual(
        events.filter((event) => event.isBalancing).map((event) => event.ordinal),
        [4],
    );
    assert.deepEqual(await countsOf(manager, receipt), [1]);
});

test('a scan is undone once, exactly, and only by the person who made it', async () => {
    const receipt = await createReceipt(manager);
    const [line] = receipt.lines;
    const scan = scanEvent(line, 2);
    await sendScans(receiver, receipt, [scanEvent(line, 3), scan]);

    assert.match(await refusalOf(manager, receipt, [undoOf(line, scan)]), /^403/);
    assert.match(await refusalOf(receiver, receipt, [{ ...undoOf(line, scan), qtyAdded: -5 }]), /^400/);
    await sendScans(receiver, receipt, [undoOf(line, scan), undoOf(line, scan)]);
    await sendScans(receiver, receipt, [undoOf(line, scan)]);
    assert.deepEqual(await countsOf(manager, receipt), [3]);
});

test('a batch with one bad event is refused whole, with the cause', async () => {
    const receipt = await createReceipt(manager);
    const [line] = receipt.lines;
    const cases = [
        [scanEvent(line, 1.5), /^400 Only kilos and litres/],
        [scanEvent(line, -1, { kind: 'unit' }), /^400 A scan cannot be negative/],
        [scanEvent(line, 9520000000011), /^400 The most is/],
        [scanEvent(line, 1, { scannedCode: '9'.repeat(600) }), /^400 A barcode has at most/],
        [scanEvent({ id: randomUUID() }), /^404 That line/],
    ];
    for (const [bad, cause] of cases) {
        assert.match(await refusalOf(manager, receipt, [scanEvent(line), bad]), cause);
    }
    const tooMany = Array.from({ length: 501 }, () => scanEvent(line));
    assert.match(await refusalOf(manager, receipt, tooMany), /^400 Send at most 500/);
    assert.deepEqual(await countsOf(manager, receipt), [0]);
});

test('garbled text and a clock that is years out still count', async () => {
    const receipt = await createReceipt(manager);
    const [line] = receipt.lines;
    await sendScans(manager, receipt, [
        scanEvent(line, 1, { scannedCode: "a\u0000\ud800'; --$x\u001d", at: '1970-01-01T00:00:00Z' }),
        scanEvent(line, 1, { at: '2099-01-01T00:00:00+02:00' }),
    ]);
    assert.deepEqual(await countsOf(manager, receipt), [2]);
});

test('scans that arrive after closing count, and mark the receipt until a manager has seen them', async () => {
    const receipt = await createReceipt(manager);
    const path = `/receipts/${receipt.id}`;
    const early = scanEvent(receipt.lines[0]);
    await sendScans(receiver, receipt, [early]);
    await closeReceipt(manager, receipt);
    await sendScans(receiver, receipt, [early]);
    assert.equal((await manager.get(path)).changedAfterClosing, false);

    await sendScans(receiver, receipt, [scanEvent(receipt.lines[0])]);
    const { lateChanges, changedAfterClosing } = await manager.get(path);
    assert.equal(changedAfterClosing, true);
    await sendScans(receiver, receipt, [scanEvent(receipt.lines[0])]);
    assert.equal((await manager.post(`${path}/seen`, { lateChanges })).changedAfterClosing, true);
    assert.equal(
        (await manager.post(`${path}/seen`, { lateChanges: lateChanges + 1 })).changedAfterClosing,
        false,
    );
    assert.deepEqual(await countsOf(manager, receipt), [3]);
});

test('late scans bring back a line and a receipt that were removed meanwhile', async () => {
    const receipt = await createReceipt(manager, [{}, {}]);
    await manager.delete(`/receipts/${receipt.id}/lines/${receipt.lines[1].id}`);
    await manager.delete(`/receipts/${receipt.id}`);
    await sendScans(receiver, receipt, [scanEvent(receipt.lines[1], 2)]);
    const { lines, tally } = await manager.get(`/receipts/${receipt.id}`);
    assert.deepEqual(
        lines.map((line) => line.receivedQty),
        [0, 2],
    );
    assert.deepEqual(tally, tallyLines(lines));
    assert.equal(lines[1].revision, receipt.lines[1].revision + 2);
});

test('an extra item that was removed, added anew and then counted late stands once', async () => {
    const receipt = await createReceipt(manager, [{ expectedQty: 0, isExtra: true }]);
    const [first] = receipt.lines;
    const again = { ...first, id: randomUUID() };
    await manager.delete(`/receipts/${receipt.id}/lines/${first.id}`);
    await manager.post(`/receipts/${receipt.id}/lines`, { line: again });
    await sendScans(receiver, receipt, [scanEvent(first), scanEvent(again)]);
    assert.deepEqual(await countsOf(manager, receipt), [2]);
});

test('an upload counts again if the receipt changes between its reading and its storing', async () => {
    const receipt = await createReceipt(manager, [{ expectedQty: 5 }]);
    const { client } = await server.services.database.holdConnection();
    await client.query('BEGIN');
    await client.query('SELECT FROM receipts WHERE id = $1 FOR NO KEY UPDATE', [receipt.id]);
    const edit = manager.patch(`/receipts/${receipt.id}/lines/${receipt.lines[0].id}`, { expectedQty: 2 });
    await queriesBlocked(server, 1);
    const upload = sendScans(receiver, receipt, [scanEvent(receipt.lines[0], 2)]);
    await queriesBlocked(server, 2);
    await client.end();
    await Promise.all([edit, upload]);

    const { lines, tally, eventCount } = await manager.get(`/receipts/${receipt.id}`);
    assert.deepEqual([lines[0].receivedQty, eventCount, tally.correct], [2, 1, 1]);
    assert.deepEqual(tally, tallyLines(lines));
});

test('a repeat behind a new event counts once, even if it would no longer be taken as new', async () => {
    const receipt = await createReceipt(manager, [{}, { unit: 'kg' }]);
    const [counted, weighed] = receipt.lines;
    const [scan, ...halves] = [scanEvent(counted), scanEvent(weighed, 0.5), scanEvent(weighed, 0.5)];
    await sendScans(manager, receipt, [scan, ...halves]);
    await manager.patch(`/receipts/${receipt.id}/lines/${weighed.id}`, { unit: 'pcs' });

    assert.deepEqual(await sendScans(manager, receipt, [scanEvent(counted), scan]), { stored: 1 });
    assert.deepEqual(await sendScans(manager, receipt, [scanEvent(counted), ...halves]), { stored: 1 });
    assert.deepEqual(await countsOf(manager, receipt), [3, 1]);
});
