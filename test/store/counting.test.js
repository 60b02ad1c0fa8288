import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Refusal, StorageFault } from '@tallybay/app/store/faults.js';
import { addQuantities, countsAfterEdit, repacked, tallyLines } from '@tallybay/rules';
import fc from 'fast-check';
import { ean } from '../fixtures/receipts.js';
import { memoryStorage } from '../support/memoryStorage.js';
import { countsOnPhone, openLoneStore, receiveOnPhone } from '../support/phoneStore.js';

const PAID = { code: 'JAM', barcode: ean(1), expectedQty: 10 };
const LINES = [PAID, { ...PAID, expectedQty: 2 }, { barcode: ean(3), unit: 'kg', expectedQty: 2.5 }];

const countsOf = (delivery) => delivery.lines.map((line) => line.receivedQty);

const step = fc.oneof(
    fc.record({ scan: fc.constantFrom(ean(1), ean(3), 'JAM-BOX') }),
    fc.record({ line: fc.nat(2), adjust: fc.constantFrom(1, -1) }),
    fc.record({ line: fc.nat(2), type: fc.constantFrom(0, 3, 14, 0.1, 0.2, -1) }),
    fc.record({ undo: fc.constant(true) }),
);

test('a count is never below 0, is the sum of its events, and an undo restores the one before', () =>
    fc.assert(
        fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
            const storage = memoryStorage();
            const store = await openLoneStore({ storage });
            const delivery = await receiveOnPhone(store, LINES);
            const { id } = delivery.receipt;
            await store.linkBox({
                boxBarcode: 'JAM-BOX',
                productId: delivery.lines[0].productId,
                piecesPerBox: 6,
            });
            const standing = [];

            for (const { scan, line, adjust, type, undo } of steps) {
                const before = countsOf(delivery);
                const lineId = delivery.lines[line]?.id;
                if (undo && standing.length) {
                    const last = standing.pop();
                    await store.undoScan(id, last.scanId);
                    assert.deepEqual(countsOf(delivery), last.before);
                    await assert.rejects(store.undoScan(id, last.scanId), Refusal);
                } else if (!undo) {
                    const byHand = () =>
                        adjust ? store.adjustCount(id, lineId, adjust) : store.setCount(id, lineId, type);
                    await (scan ? store.scan(id, scan) : byHand()).then(
                        ({ scanId }) => {
                            standing.push({ scanId, before });
                            if (type != null) assert.equal(countsOf(delivery)[line], type);
                        },
                        (error) => {
                            assert.ok(error instanceof Refusal && !scan);
                            assert.deepEqual(countsOf(delivery), before);
                        },
                    );
                }
                for (const { id: each, receivedQty } of delivery.lines) {
                    assert.ok(receivedQty >= 0);
                    assert.equal(
                        receivedQty,
                        delivery.ledger
                            .history(each)
                            .map(({ qtyAdded }) => qtyAdded)
                            .reduce(addQuantities, 0),
                    );
                }
                assert.deepEqual(delivery.receipt.tally, tallyLines(delivery.lines));
            }
            assert.deepEqual(await countsOnPhone(await openLoneStore({ storage }), id), countsOf(delivery));
        }),
        { seed: 3, numRuns: 150 },
    ));

test('a scan is one small write, and leaves every other line as it was', async () => {
    const writes = [];
    const store = await openLoneStore({
        storage: memoryStorage(new Map(), (_key, value) => writes.push(value)),
    });
    const delivery = await receiveOnPhone(store, Array(2000).fill({}));
    const { outline, lines } = delivery;
    writes.length = 0;

    await store.scan(delivery.receipt.id, ean(1500));
    assert.equal(writes.length, 1);
    assert.ok(writes[0].length < 600);
    assert.equal(delivery.outline, outline);
    assert.deepEqual(
        delivery.lines.filter((line, place) => line !== lines[place]).map(({ code }) => code),
        ['A-1500'],
    );
});

test('a scan that cannot be stored is refused and counts nothing', async () => {
    let isFull = false;
    const store = await openLoneStore({
        storage: memoryStorage(new Map(), () => isFull && Promise.reject(new Error('full'))),
    });
    const delivery = await receiveOnPhone(store);
    isFull = true;
    await assert.rejects(store.scan(delivery.receipt.id, ean(1)), StorageFault);
    isFull = false;
    await store.scan(delivery.receipt.id, ean(1));
    assert.deepEqual(countsOf(delivery), [1]);
});

test('a closed receipt is read-only on the phone', async () => {
    const store = await openLoneStore();
    const { receipt, lines } = await receiveOnPhone(store);
    await store.closeReceipt(receipt.id);
    const attempts = [
        store.scan(receipt.id, ean(1)),
        store.setCount(receipt.id, lines[0].id, 5),
        store.editLine(receipt.id, lines[0].id, { note: 'Dented' }),
    ];
    await Promise.all(attempts.map((attempt) => assert.rejects(attempt, /closed/)));
    assert.deepEqual(await countsOnPhone(store, receipt.id), [0]);
});

test('an edit sends only the fields that changed, but an amount whole', async () => {
    const store = await openLoneStore();
    const { receipt, lines } = await receiveOnPhone(store);
    await store.editLine(receipt.id, lines[0].id, { description: ' Product 1 ', note: 'Dented' });
    await store.editLine(receipt.id, lines[0].id, { expectedQty: 7 });
    assert.deepEqual(
        store
            .unsent()
            .slice(-2)
            .map(({ body }) => body),
        [
            { note: 'Dented', sawOpen: true },
            { unit: 'pcs', expectedQty: 7, billedCases: null, packSize: null, sawOpen: true },
        ],
    );
});

test('goods that were counted keep their worth when a line gains or loses its pieces per case', async () => {
    const store = await openLoneStore();
    const inCases = { unit: 'case', expectedQty: 5, billedCases: null, packSize: null };
    const inPieces = { unit: 'pcs', expectedQty: 120, billedCases: 5, packSize: 24 };
    const { receipt, lines } = await receiveOnPhone(store, [inCases]);
    const countAfter = (fields) =>
        store
            .editLine(receipt.id, lines[0].id, fields)
            .then(() => store.delivery(receipt.id).lines[0].receivedQty);
    await store.setCount(receipt.id, lines[0].id, 4);

    assert.equal(await countAfter(inPieces), 96);
    assert.equal(await countAfter({ description: 'Cola' }), 96);
    assert.equal(await countAfter(inCases), 4);
    assert.equal(await countAfter({ unit: 'pcs' }), 4);
    assert.equal(await countAfter({ ...inPieces, expectedQty: 60, packSize: 12 }), 48);
    assert.equal(await countAfter({ expectedQty: 58, billedCases: null }), 48);
    assert.equal(await countAfter(inPieces), 96);
    assert.equal(await countAfter({ expectedQty: 5, billedCases: null }), 4);
    await countAfter(inPieces);
    await store.adjustCount(receipt.id, lines[0].id, 1);
    await assert.rejects(countAfter(inCases), /whole cases/);
    for (let piece = 1; piece < 24; piece += 1) await store.adjustCount(receipt.id, lines[0].id, 1);
    assert.equal(await countAfter(inCases), 5);
});

test('an undo after a change of unit takes back what the scan is worth now, or nothing', async () => {
    const store = await openLoneStore();
    const delivery = await receiveOnPhone(store, [{ unit: 'case' }, { unit: 'kg' }]);
    const [{ id }, [cola, ham]] = [delivery.receipt, delivery.lines];
    for (const weight of [1.5, 3]) {
        await store.scan(id, cola.barcode);
        await store.setCount(id, ham.id, weight);
    }
    await store.editLine(id, cola.id, repacked(cola, 24));
    await store.editLine(id, ham.id, { unit: 'pcs' });
    await store.undoLast(id, cola.id);
    await assert.rejects(store.undoLast(id, ham.id), /another unit/);
    assert.deepEqual(countsOf(delivery), [24, 3]);
});

test('a correction converts a count where that is certain, and offers both where it is not', () => {
    const counts = (from, receivedQty, to) => {
        const line = { ...repacked({ expectedQty: 5 }, from), receivedQty };
        return countsAfterEdit(line, { ...line, ...(to.unit ? to : repacked(line, to)) });
    };
    assert.deepEqual([counts(0, 4, 12), counts(12, 24, 0), counts(0, 4, 1)], [[48], [2], [4]]);
    assert.deepEqual(counts(0, 60, 12), [720, 60]);
    assert.deepEqual(counts(1, 5, 12), [60, 5]);
    assert.deepEqual(counts(12, 60, 24), [120, 60]);
    assert.deepEqual(counts(0, 3, { unit: 'pcs', expectedQty: 60 }), [36, 3]);
    assert.deepEqual([counts(12, 7, 1), counts(1, 3, { unit: 'pcs', expectedQty: 60 })], [[7], []]);
});

test('a scan cannot take a count past the most that could be typed back down', async () => {
    const store = await openLoneStore();
    const { receipt, lines } = await receiveOnPhone(store);
    await store.setCount(receipt.id, lines[0].id, 999_999);
    await assert.rejects(store.scan(receipt.id, ean(1)), /count over/);
    assert.equal(store.delivery(receipt.id).lines[0].receivedQty, 999_999);
});
