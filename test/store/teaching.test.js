import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ean } from '../fixtures/receipts.js';
import { openLoneStore, receiveOnPhone } from '../support/phoneStore.js';

const CODE = ean(77);

async function receive(lines) {
    const store = await openLoneStore();
    const delivery = await receiveOnPhone(store, lines);
    const counts = () => delivery.lines.map((line) => `${line.receivedQty}/${line.expectedQty} ${line.unit}`);
    return { store, counts, receiptId: delivery.receipt.id, lineId: delivery.lines[0].id };
}

test('a box that is taught splits over paid and free lines, and one undo takes it all back', async () => {
    const twin = { code: 'OIL', barcode: null };
    const { store, counts, receiptId, lineId } = await receive([
        { ...twin, expectedQty: 10 },
        { ...twin, expectedQty: 2 },
    ]);
    await store.teach(receiptId, CODE, { lineId, piecesPerBox: 12 });
    assert.deepEqual(counts(), ['10/10 pcs', '2/2 pcs']);
    await store.undoLast(receiptId, lineId);
    assert.deepEqual(counts(), ['0/10 pcs', '0/2 pcs']);
});

for (const [billedIn, taught, expectedNext] of [
    ['boxes', '18/30 pcs', 30],
    ['pieces', '8/5 pcs', 5],
]) {
    const inCases = [{ unit: 'case', barcode: null }];

    test(`cases that mean ${billedIn} are recounted, and restored if the match is taken back`, async () => {
        const { store, counts, receiptId, lineId } = await receive(inCases);
        await store.adjustCount(receiptId, lineId, 2);
        const { lesson } = await store.teach(receiptId, CODE, { lineId, piecesPerBox: 6, billedIn });
        assert.deepEqual(counts(), [taught]);
        await store.takeBackMatch(receiptId, lesson);
        assert.deepEqual(counts(), ['2/5 case']);
        assert.equal(store.preview(receiptId, CODE).outcome, 'unknown');
    });

    test(`that cases mean ${billedIn} is remembered for the next invoice`, async () => {
        const { store, receiptId, lineId } = await receive(inCases);
        const { boxLink } = await store.teach(receiptId, CODE, { lineId, piecesPerBox: 6, billedIn });
        assert.equal(5 * store.catalogue.product(boxLink.productId).packSize, expectedNext);
    });
}

test('taking back a wrong match undoes its scans and no others', async () => {
    const { store, counts, receiptId, lineId } = await receive([{}]);
    await store.teach(receiptId, CODE, { lineId });
    await store.scan(receiptId, ean(1));
    await store.scan(receiptId, `0${CODE}`);
    await store.takeBackMatch(receiptId, { lineId, barcode: CODE });
    assert.deepEqual(counts(), ['1/5 pcs']);
    assert.equal(store.preview(receiptId, CODE).outcome, 'unknown');
});

test('a typed weight replaces the 1 of its scan and is shared over twins', async () => {
    const twin = { code: 'FETA', barcode: CODE, unit: 'kg' };
    const { store, counts, receiptId } = await receive([twin, twin]);
    const scan = await store.scan(receiptId, CODE);
    await assert.rejects(store.amendScan(receiptId, scan, 0), /count nothing/);
    await store.amendScan(receiptId, scan, 6.25);
    assert.deepEqual(counts(), ['5/5 kg', '1.25/5 kg']);
});
