import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { learnedPacking, repacked } from '@tallybay/rules';
import { countsOf, createReceipt, ean, scanEvent, sendScans } from '../fixtures/receipts.js';
import { memoryStorage } from '../support/memoryStorage.js';
import { countsOnPhone, openPhoneStore, receiveOnPhone, syncFully } from '../support/phoneStore.js';
import { startTestServer } from '../support/server.js';
import { staffShop } from '../support/staffShop.js';
import { eventually } from '../support/waiting.js';

const server = await startTestServer();
after(server.close);

async function twoPhones(lines) {
    const staff = await staffShop(server, 2);
    const receipt = lines && (await createReceipt(staff[0], lines));
    const phones = await Promise.all(staff.map((client) => openPhoneStore(server, client)));
    const syncBoth = async () => {
        for (const phone of [...phones, phones[0]]) await syncFully(phone);
    };
    await syncBoth();
    return { manager: staff[0], receipt, phones, syncBoth };
}

test('the same supplier, product and box link, made offline on two phones, end as one', async () => {
    const { phones, syncBoth } = await twoPhones();
    for (const [place, phone] of phones.entries()) {
        const { receipt, lines } = await receiveOnPhone(phone, [{ barcode: null, expectedQty: 24 }]);
        await phone.teach(receipt.id, ean(place), { lineId: lines[0].id });
        await phone.teach(receipt.id, 'BOX-1', { lineId: lines[0].id, piecesPerBox: 12 });
    }
    await syncBoth();

    for (const { catalogue, receipts } of phones) {
        assert.deepEqual([catalogue.suppliers.length, catalogue.boxLinks.length], [1, 1]);
        assert.deepEqual(
            catalogue.products.map(({ barcodes }) => barcodes),
            [[ean(0), ean(1)]],
        );
        assert.deepEqual(
            receipts().map(({ tally }) => tally.received),
            [13, 13],
        );
    }
});

test('the same extra item on two phones ends as one line with both counts', async () => {
    const { receipt, phones, syncBoth } = await twoPhones([{}]);
    for (const [place, phone] of phones.entries()) {
        await phone.teach(receipt.id, ean(50), {
            extra: { description: ['Lemonade', 'Fizzy drink'][place], unit: 'pcs' },
        });
        await phone.scan(receipt.id, ean(50));
    }
    await syncBoth();
    for (const phone of phones) assert.deepEqual(await countsOnPhone(phone, receipt.id), [0, 4]);
});

test('two typed quantities that did not see each other ask for a recount until someone types a third', async () => {
    const { receipt, phones, syncBoth } = await twoPhones([{}]);
    const lineId = receipt.lines[0].id;
    const seen = () =>
        phones
            .map((phone) => phone.delivery(receipt.id).line(lineId))
            .map((line) => [line.receivedQty, line.needsRecount]);
    for (const phone of phones) await phone.setCount(receipt.id, lineId, 5);
    await syncBoth();
    assert.deepEqual(seen(), Array(2).fill([10, true]));

    await phones[1].setCount(receipt.id, lineId, 5);
    await syncBoth();
    assert.deepEqual(seen(), Array(2).fill([5, false]));
});

test('a refused change is set aside with its reason, the rest go on, and Retry sends it', async () => {
    const { manager, receipt, phones, syncBoth } = await twoPhones([{ unit: 'kg' }]);
    const [, phone] = phones;
    const lineId = receipt.lines[0].id;
    const setUnit = (unit) => manager.patch(`/receipts/${receipt.id}/lines/${lineId}`, { unit });
    for (const qty of [1, 1, 0.5, 1, 1]) await phone.adjustCount(receipt.id, lineId, qty);
    await setUnit('pcs');
    await syncBoth();

    assert.deepEqual(
        phone.refused().map(({ message }) => message),
        ['Only kilos and litres take decimals'],
    );
    assert.equal(phone.sync.status.state, 'attention');
    assert.deepEqual([await countsOf(manager, receipt), await countsOnPhone(phone, receipt.id)], [[4], [4]]);

    await setUnit('kg');
    await phone.retryRefused([phone.refused()[0].change.id]);
    await syncBoth();
    assert.deepEqual([await countsOf(manager, receipt), phone.sync.status.state], [[4.5], 'synced']);
});

test('a receipt opened before the first pull misses nothing that follows', async () => {
    const [manager] = await staffShop(server, 1);
    const receipt = await createReceipt(manager);
    const phone = await openPhoneStore(server, manager);
    await phone.load(receipt.id);
    await sendScans(manager, receipt, [scanEvent(receipt.lines[0])]);
    await syncFully(phone);
    assert.deepEqual(await countsOnPhone(phone, receipt.id), [1]);
});

test('a receipt whose scans were undone can be discarded, and a colleague’s scan brings it back', async () => {
    const { manager, receipt, phones, syncBoth } = await twoPhones([{}]);
    const [mine, theirs] = phones;
    await theirs.scan(receipt.id, ean(1));
    const { scanId } = await mine.scan(receipt.id, ean(1));
    await assert.rejects(mine.discardReceipt(receipt.id), /so it stays/);

    await mine.undoScan(receipt.id, scanId);
    await mine.discardReceipt(receipt.id);
    assert.deepEqual(mine.receipts(), []);
    await syncFully(mine);
    assert.equal((await manager.call('GET', `/receipts/${receipt.id}`)).status, 404);

    await syncBoth();
    assert.deepEqual(await countsOnPhone(mine, receipt.id), [1]);
});

test('a first copy that could not be stored leaves no discarded receipt behind', async () => {
    const [manager] = await staffShop(server, 1);
    const receipt = await createReceipt(manager);
    let isFull = true;
    const storage = memoryStorage(
        new Map(),
        (key) => isFull && key.endsWith('cursor') && Promise.reject(new Error('full')),
    );
    const phone = await openPhoneStore(server, manager, { storage });
    await assert.rejects(phone.exchange.pull(), /Not saved/);
    await manager.delete(`/receipts/${receipt.id}`);
    isFull = false;
    await syncFully(phone);
    assert.deepEqual(phone.receipts(), []);
});

test('two running phones follow each other, with what they teach', async (t) => {
    const { receipt, phones } = await twoPhones([{ barcode: null, expectedQty: 24 }]);
    t.after(() => Promise.all(phones.map((phone) => phone.close())));
    await phones[1].load(receipt.id);
    for (const phone of phones) phone.sync.resume();

    await phones[0].teach(receipt.id, 'BOX-1', { lineId: receipt.lines[0].id, piecesPerBox: 12 });
    await eventually(() => phones[1].receipt(receipt.id).tally.received === 12);
    assert.equal((await phones[1].scan(receipt.id, 'BOX-1')).outcome, 'box');
    await eventually(() => phones[0].receipt(receipt.id).tally.correct === 1);
});

test('a Wi-Fi login page that answers 200 counts as offline, never as sent', async (t) => {
    const [manager] = await staffShop(server, 1);
    const adapter = async (config) => ({
        config,
        status: 200,
        headers: { 'content-type': 'application/json' },
        data: '{}',
    });
    const phone = await openPhoneStore(server, manager, { adapter });
    t.after(phone.close);
    await receiveOnPhone(phone);
    phone.sync.resume();
    await eventually(() => !phone.sync.status.isOnline);
    await assert.rejects(phone.exchange.push(), { code: 'offline' });
    assert.equal(phone.sync.status.waiting, 2);
});

test('two phones that both start receiving one draft keep what each teaches', async () => {
    const { manager, phones, syncBoth } = await twoPhones();
    const draft = await createReceipt(manager, [{ barcode: null }, { barcode: null }], { status: 'draft' });
    const [first, second] = draft.lines;
    await syncBoth();
    for (const phone of phones) await phone.load(draft.id);
    await phones[0].startReceiving(draft.id, { lines: [{ ...first, code: 'B-9', description: 'Feta' }] });
    await phones[1].startReceiving(draft.id, { lines: draft.lines });
    await phones[1].teach(draft.id, ean(7), { lineId: first.id });
    await phones[1].teach(draft.id, 'BOX-1', { lineId: second.id, piecesPerBox: 2 });
    await syncBoth();

    assert.deepEqual(phones[1].refused(), []);
    for (const code of [ean(7), 'BOX-1']) await phones[0].scan(draft.id, code);
    assert.deepEqual(await countsOnPhone(phones[0], draft.id), [2, 4]);
});

test('an edit of a supplier that another phone made first reaches the one that is kept', async () => {
    const { phones, syncBoth } = await twoPhones();
    for (const phone of phones) await receiveOnPhone(phone);
    await phones[0].editSupplier(phones[0].catalogue.suppliers[0].id, { email: 'orders@example.com' });
    await syncFully(phones[1]);
    await syncBoth();
    for (const { catalogue } of phones) {
        assert.deepEqual(
            catalogue.suppliers.map(({ email }) => email),
            ['orders@example.com'],
        );
    }
});

test('a phone that slept while its user changed business sends the new one nothing of the old', async () => {
    const [, receiver] = await staffShop(server, 2);
    const phone = await openPhoneStore(server, receiver);
    await receiveOnPhone(phone);
    await syncFully(phone);
    await receiveOnPhone(phone);
    await receiver.post('/business/leave');
    await receiver.post('/businesses', { name: 'Corner Shop', vatNumber: 'EL123456783' });

    const failure = await syncFully(phone).catch(({ code }) => code);
    assert.deepEqual([(await receiver.get('/receipts')).receipts.length, failure], [0, 'no_business']);
    assert.equal(phone.sync.status.waiting, 2);
});

test('lines typed alike on two phones pair off one to one, and extras only within a unit', async () => {
    const { manager, phones, syncBoth } = await twoPhones();
    const id = await phones[0].startDraft({ source: 'manual' });
    await syncBoth();
    for (const phone of phones) {
        await phone.startReceiving(id, {
            lines: Array(2).fill({ description: 'Feta', barcode: ean(1), expectedQty: 1 }),
        });
    }
    for (let scan = 0; scan < 2; scan += 1) await phones[1].scan(id, ean(1));
    for (const [place, unit] of ['pcs', 'kg'].entries()) {
        const lineId = await phones[place].addLine(id, {
            description: 'Melon',
            unit,
            expectedQty: 0,
            isExtra: true,
        });
        await phones[place].setCount(id, lineId, 3 + place);
    }
    await syncBoth();
    assert.deepEqual(await countsOf(manager, { id }), [1, 1, 3, 4]);
});

test('counted cases that two phones both turn into pieces are multiplied once', async () => {
    const { manager, receipt, phones, syncBoth } = await twoPhones([{ unit: 'case', barcode: null }]);
    const lineId = receipt.lines[0].id;
    await phones[0].adjustCount(receipt.id, lineId, 2);
    await syncBoth();
    for (const phone of phones) {
        await phone.teach(receipt.id, 'BOX-1', { lineId, piecesPerBox: 12, packSize: 12 });
    }
    await syncBoth();
    for (const phone of phones) assert.deepEqual(await countsOnPhone(phone, receipt.id), [48]);
    assert.deepEqual(await countsOf(manager, receipt), [48]);
});

test('cases that one phone counts while the other gives their size become pieces, whichever is sent first', async () => {
    for (const first of [0, 1]) {
        const { manager, receipt, phones, syncBoth } = await twoPhones([{ unit: 'case' }]);
        const [line] = receipt.lines;
        await phones[0].editLine(receipt.id, line.id, repacked(line, 24));
        await phones[1].setCount(receipt.id, line.id, 5);
        await syncFully(phones[first]);
        await syncBoth();
        for (const phone of phones) assert.deepEqual(await countsOnPhone(phone, receipt.id), [120]);
        assert.equal((await manager.get(`/receipts/${receipt.id}`)).tally.correct, 1);
    }
});

test('what one phone corrects of a product’s cases, or learns of a shared code, reaches the other', async () => {
    const { phones, syncBoth } = await twoPhones();
    const shirts = ['Shirt M', 'Shirt L'].map((description) => ({ code: 'S', description, barcode: null }));
    const { receipt, lines } = await receiveOnPhone(phones[0], shirts);
    const { boxLink } = await phones[0].teach(receipt.id, 'BOX-1', {
        lineId: lines[1].id,
        piecesPerBox: 21,
        packSize: 21,
    });
    await syncBoth();
    await phones[0].editBoxLink(phones[0].catalogue.boxLinkFor(boxLink.boxBarcode).id, { piecesPerBox: 12 });
    await syncBoth();

    await phones[1].loadCatalogue();
    const { catalogue } = phones[1];
    const supplierId = catalogue.suppliers[0].id;
    const packings = lines.map((line) =>
        learnedPacking(line, { product: catalogue.matchProduct(line, supplierId), supplierId }),
    );
    assert.deepEqual(packings, [1, 12]);
});
