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
    const twin = { code: 'OIL', description: 'Olive oil', barcode: null };
    const { store, counts, receiptId, lineId } = await receive([
        { ...twin, expectedQty: 10 },
        { ...twin, expectedQty: 2 },
    ]);
    await store.teach(receiptId, CODE, { lineId, piecesPerBox: 12 });
    assert.deepEqual(counts(), ['10/10 pcs', '2/2 pcs']);
    await store.undoLast(receiptId, lineId);
    assert.deepEqual(counts(), ['0/10 pcs', '0/2 pcs']);
});

for (const [billedIn, packSize, taught, expectedNext] of [
    ['boxes', 6, '18/30 pcs', 30],
    ['pieces', 1, '8/5 pcs', 5],
]) {
    const inCases = [{ unit: 'case', barcode: null }];

    test(`cases that mean ${billedIn} are recounted, and restored if the match is taken back`, async () => {
        const { store, counts, receiptId, lineId } = await receive(inCases);
        await store.adjustCount(receiptId, lineId, 2);
        const { lesson } = await store.teach(receiptId, CODE, { lineId, piecesPerBox: 6, packSize });
        assert.deepEqual(counts(), [taught]);
        await store.takeBackMatch(receiptId, lesson);
        assert.deepEqual(counts(), ['2/5 case']);
        assert.equal(store.preview(receiptId, CODE).outcome, 'unknown');
    });

    test(`that cases mean ${billedIn} is remembered for the next invoice`, async () => {
        const { store, receiptId, lineId } = await receive(inCases);
        const { boxLink } = await store.teach(receiptId, CODE, { lineId, piecesPerBox: 6, packSize });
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

test('a piece that is taught on cases turns the paid and the free ones into pieces, until it is undone', async () => {
    const twin = { code: 'OIL', description: 'Olive oil', barcode: null, unit: 'case' };
    const { store, counts, receiptId, lineId } = await receive([twin, { ...twin, expectedQty: 1 }]);
    const { lesson } = await store.teach(receiptId, CODE, { lineId, packSize: 6 });
    assert.deepEqual(counts(), ['1/30 pcs', '0/6 pcs']);
    await store.takeBackMatch(receiptId, lesson);
    assert.deepEqual(counts(), ['0/5 case', '0/1 case']);
});

test('two sizes under one code are counted apart, and free goods with their paid ones', async () => {
    const named = (code) => (description) => ({ code, description, barcode: null, expectedQty: 1 });
    const { store, counts, receiptId } = await receive([
        ...['Disc grit 30', 'Disc grit 60', 'Disc grit 60 as agreed'].map(named('D-1')),
        ...['Rye bread', 'Rye bread (free)'].map(named('')),
    ]);
    for (const place of [1, 3]) {
        await store.teach(receiptId, ean(place), { lineId: store.delivery(receiptId).lines[place].id });
        await store.scan(receiptId, ean(place));
    }
    assert.deepEqual(counts(), ['0/1 pcs', ...Array(4).fill('1/1 pcs')]);
});

test('undoing an extra of a known product leaves its barcode known', async () => {
    const { store } = await receive([{ barcode: CODE }]);
    const [{ id: productId, code, description }] = store.catalogue.products;
    const { receipt } = await receiveOnPhone(store, [{ code: 'B', description: 'Salt' }]);
    const { lesson } = await store.teach(receipt.id, CODE, {
        extra: { productId, code, description, unit: 'pcs' },
    });
    await store.takeBackMatch(receipt.id, lesson);
    assert.equal(store.delivery(receipt.id).lines.length, 1);
    assert.deepEqual(store.catalogue.product(productId).barcodes, [CODE]);
});

test('a wrong match that has filled in on a later invoice can be taken back there', async () => {
    const { store, counts, receiptId, lineId } = await receive([{ barcode: CODE }]);
    await store.scan(receiptId, CODE);
    await store.takeBackMatch(receiptId, { lineId, barcode: CODE });
    assert.deepEqual([counts(), store.preview(receiptId, CODE).outcome], [['0/5 pcs'], 'unknown']);
});

test('a line that is corrected into another known product takes its codes, and leaves the first one’s alone', async () => {
    const [tea, jam] = [
        { code: 'T-1', description: 'Green tea' },
        { code: 'T-7', description: 'Apricot jam' },
    ];
    const { store } = await receive([tea, jam]);
    const { receipt, lines } = await receiveOnPhone(store, [{ ...jam, code: tea.code }]);
    await store.editLine(receipt.id, lines[0].id, { code: jam.code });
    assert.deepEqual(
        [1, 2].map((number) => store.preview(receipt.id, ean(number)).outcome),
        ['unknown', 'unit'],
    );
    assert.deepEqual(
        store.catalogue.products.map(({ barcodes }) => barcodes),
        [[ean(1)], [ean(2)]],
    );
});

test('a known piece does not count as a case, and its code can turn out to be the case’s', async () => {
    const { store } = await receive([{ barcode: CODE }]);
    const { receipt } = await receiveOnPhone(store, [{ barcode: CODE, unit: 'case' }]);
    const { adds, caseLine } = await store.scan(receipt.id, CODE);
    assert.deepEqual(adds, []);
    await store.teach(receipt.id, CODE, { lineId: caseLine.id, piecesPerBox: 6, packSize: 6 });
    assert.equal((await store.scan(receipt.id, CODE)).adds[0].qty, 6);
});

test('a barcode printed beside pieces that turn out to be cases is asked about', async () => {
    const { store, receiptId, lineId } = await receive([{ barcode: CODE }]);
    await store.editLine(receiptId, lineId, { expectedQty: 60, billedCases: 5, packSize: 12 });
    assert.equal(store.preview(receiptId, CODE).outcome, 'unknown');
});

test('taking back a match spares a total typed since, and a link that has been put right', async () => {
    const { store, counts, receiptId, lineId } = await receive([{ expectedQty: 12 }, {}]);
    await store.teach(receiptId, CODE, { lineId, piecesPerBox: 4 });
    await store.setCount(receiptId, lineId, 12);
    await store.scan(receiptId, CODE);
    const { productId } = store.delivery(receiptId).lines[1];
    await store.editBoxLink(store.catalogue.boxLinkFor(CODE).id, { productId });
    await store.takeBackMatch(receiptId, { lineId, barcode: CODE });
    await store.scan(receiptId, CODE);
    assert.deepEqual(counts(), ['12/12 pcs', '4/5 pcs']);
});
