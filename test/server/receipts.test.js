import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { closeReceipt, createReceipt, ean, receiptBody, scanEvent, sendScans } from '../fixtures/receipts.js';
import { startTestServer } from '../support/server.js';
import { staffShop } from '../support/staffShop.js';

const server = await startTestServer();
after(server.close);

const newManager = async () => (await staffShop(server, 1))[0];
const refusal = ({ status, body }) => `${status} ${body.error?.code}`;

test('a draft is confirmed by posting it again, and a repeat of either changes nothing', async () => {
    const manager = await newManager();
    const body = receiptBody([{}, {}]);
    const draft = { id: body.id, source: 'pdf', status: 'draft' };
    assert.equal((await manager.post('/receipts', draft)).extractionStatus, 'pending');

    const receipt = await manager.post('/receipts', body);
    assert.deepEqual(
        [receipt.status, receipt.source, receipt.lines.map(({ id }) => id)],
        ['receiving', 'pdf', body.lines.map(({ id }) => id)],
    );
    for (const repeat of [draft, body, { ...body, lines: receiptBody().lines }]) {
        assert.deepEqual(await manager.post('/receipts', repeat), receipt);
    }
});

test('a bad line is refused with its cause and place, and nothing is stored', async () => {
    const manager = await newManager();
    const cases = [
        [{ expectedQty: 0 }, /more than 0 \(lines.1.expectedQty\)/],
        [{ expectedQty: 1_000_000 }, /The most is/],
        [{ expectedQty: 1.5 }, /Only kilos and litres/],
        [{ description: '  ' }, /Enter a description/],
        [{ description: 'x'.repeat(201) }, /at most 200/],
    ];
    for (const [line, cause] of cases) {
        const { status, body } = await manager.call('POST', '/receipts', receiptBody([{}, line]));
        assert.equal(status, 400);
        assert.match(body.error.message, cause);
    }
    assert.deepEqual((await manager.get('/receipts?since=')).receipts, []);
});

test('text that looks like SQL or a pattern stays text, and stays out of the log', async () => {
    const manager = await newManager();
    const text = `O'Neil $1 $$ $businessId 100% \\ "x" {a,b}; DROP`;
    const receipt = await createReceipt(manager, [{ description: text, code: text, barcode: text }], {
        supplierName: text,
        invoiceNumber: text,
    });
    await createReceipt(manager);
    await manager.patch(`/receipts/${receipt.id}/lines/${receipt.lines[0].id}`, { note: text });
    const { supplierName, lines, products } = await manager.get(`/receipts/${receipt.id}`);
    assert.deepEqual(
        [supplierName, lines[0].description, lines[0].note, products[0].unitBarcode],
        Array(4).fill(text),
    );

    const found = await manager.get(`/receipt-history?search=${encodeURIComponent('%')}`);
    assert.deepEqual(
        found.receipts.map(({ id }) => id),
        [receipt.id],
    );
    assert.doesNotMatch(server.logs.join(), /Neil|Olive/);
});

test('a closed receipt is read-only, only a manager reopens it, and a replayed close does not undo that', async () => {
    const [manager, receiver] = await staffShop(server, 2);
    const receipt = await createReceipt(receiver);
    const path = `/receipts/${receipt.id}`;
    const closing = { id: randomUUID() };
    await closeReceipt(receiver, receipt, closing);

    const edits = [
        ['PATCH', path, { invoiceNumber: 'X' }],
        ['DELETE', path],
        ['POST', `${path}/lines`, { line: receiptBody().lines[0] }],
        ['PATCH', `${path}/lines/${receipt.lines[0].id}`, { expectedQty: 9 }],
        ['DELETE', `${path}/lines/${receipt.lines[0].id}`],
    ];
    for (const edit of edits) assert.equal(refusal(await manager.call(...edit)), '409 receipt_closed');
    assert.equal(
        refusal(await receiver.call('POST', `${path}/reopen`, { id: randomUUID() })),
        '403 manager_only',
    );

    await manager.post(`${path}/reopen`, { id: randomUUID() });
    await closeReceipt(receiver, receipt, closing);
    assert.equal((await manager.get(path)).status, 'receiving');
});

test('an id used again on another receipt closes that too, and an act noted by 1.0 is still a repeat', async () => {
    const manager = await newManager();
    const [id, oldId] = [randomUUID(), randomUUID()];
    for (const receipt of [await createReceipt(manager), await createReceipt(manager)]) {
        assert.equal((await closeReceipt(manager, receipt, { id })).status, 'closed');
    }
    await server.sql('INSERT INTO acts VALUES ($1, $2)', [manager.business.id, oldId]);
    assert.deepEqual(await closeReceipt(manager, await createReceipt(manager), { id: oldId }), {
        repeated: true,
    });
});

test('a replayed edit does not undo a later one', async () => {
    const manager = await newManager();
    const receipt = await createReceipt(manager);
    const path = `/receipts/${receipt.id}/lines/${receipt.lines[0].id}`;
    const first = [path, { note: 'Dented' }, { 'Idempotency-Key': randomUUID() }];
    await manager.patch(...first);
    await manager.patch(path, { note: 'Replaced' });
    await manager.patch(...first);
    assert.equal((await manager.get(`/receipts/${receipt.id}`)).lines[0].note, 'Replaced');
});

test('a receipt with goods counted on it cannot be discarded', async () => {
    const manager = await newManager();
    const receipt = await createReceipt(manager);
    await sendScans(manager, receipt, [scanEvent(receipt.lines[0])]);
    assert.equal(refusal(await manager.call('DELETE', `/receipts/${receipt.id}`)), '409 receipt_counted');
});

test('a line finds its product by supplier and code, then barcode, then exact description', async () => {
    const manager = await newManager();
    const first = await createReceipt(manager, [
        {},
        {},
        { code: '', barcode: null, description: 'Crème fraîche' },
    ]);
    const again = await createReceipt(manager, [
        { code: 'a-1', barcode: ean(77), description: 'New packaging' },
        { code: 'RENUMBERED', description: 'Renamed' },
        { code: '', barcode: null, description: 'CREME  FRAICHE' },
    ]);
    const productIds = ({ lines }) => lines.map(({ productId }) => productId);
    assert.deepEqual(productIds(again), productIds(first));
    assert.deepEqual(again.products.find(({ code }) => code === 'A-1').barcodes, [ean(1), ean(77)]);

    const other = await createReceipt(manager, [{ barcode: null }], { supplierName: 'Hill Dairy' });
    const variant = await createReceipt(manager, [{ code: 'A-9', barcode: null }]);
    assert.equal(new Set([first, other, variant].map((receipt) => productIds(receipt)[0])).size, 3);
});

test('a supplier is matched by VAT number, then by name, and is never the business itself', async () => {
    const manager = await newManager();
    const supplierOf = async (supplierName, supplierVat) =>
        (await createReceipt(manager, [], { supplierName, supplierVat })).supplierId;
    const id = await supplierOf('Γαλακτοκομική Λόφου Α.Ε.', 'EL 099 999 999');
    assert.equal(await supplierOf('Misread name', '099999999'), id);
    assert.equal(await supplierOf('ΓΑΛΑΚΤΟΚΟΜΙΚΗ ΛΟΦΟΥ'), id);
    assert.equal(await supplierOf('harbour market', '123456783'), null);
    assert.equal((await manager.get('/suppliers')).suppliers.length, 1);
});

test('the same supplier, number and year points to the first receipt', async () => {
    const manager = await newManager();
    const receive = (invoiceNumber, invoiceDate) =>
        createReceipt(manager, [], { invoiceNumber, invoiceDate });
    const first = await receive('A/104', '2026-03-01');
    const repeat = await receive('a-104', '2026-03-02');
    assert.deepEqual(
        [first.duplicateOf, repeat.duplicateOf, (await receive('A/104', '2025-03-01')).duplicateOf],
        [null, first.id, null],
    );
    await manager.delete(`/receipts/${first.id}`);
    assert.equal((await manager.get(`/receipts/${repeat.id}`)).duplicateOf, null);
});

test('work from a phone whose clock is years out is filed under the real time', async () => {
    const manager = await newManager();
    const body = receiptBody([], { createdAt: '2001-01-01T10:00:00Z' });
    const { createdAt } = await manager.post('/receipts', body, { 'Sent-At': '2001-01-01T13:00:00Z' });
    assert.equal(Math.round((Date.now() - new Date(createdAt)) / 3_600_000), 3);
});

test('every failure has the one error format', async () => {
    const manager = await newManager();
    const post = (body) =>
        fetch(`${server.url}/auth/code`, {
            method: 'POST',
            body,
            headers: { 'Content-Type': 'application/json' },
        });
    const answers = [
        await post('{"email":'),
        await post(JSON.stringify({ email: 'x'.repeat(200_000) })),
        await fetch(`${server.url}/nowhere`),
        await fetch(`${server.url}/receipts/%E0%A4`),
    ];
    const read = async (answer) => refusal({ status: answer.status, body: await answer.json() });
    assert.deepEqual(await Promise.all(answers.map(read)), [
        '400 invalid_input',
        '413 too_large',
        '404 not_found',
        '400 invalid_input',
    ]);
    assert.equal(refusal(await manager.call('GET', '/receipts/7')), '404 not_found');
    assert.equal(refusal(await manager.call('GET', '/receipts?since=2026-01-01')), '400 invalid_input');
});

test('posted lines get the barcode that was learned, and never keep a box’s', async () => {
    const manager = await newManager();
    const [{ productId }] = (await createReceipt(manager)).lines;
    await manager.post('/box-links', { boxBarcode: ean(90), productId, piecesPerBox: 12 });
    const { id, lines, products } = await createReceipt(manager, [
        { barcode: null },
        { barcode: `0${ean(90)}` },
    ]);
    assert.deepEqual(
        lines.map((line) => [line.productId, line.barcode]),
        Array(2).fill([productId, ean(1)]),
    );
    assert.deepEqual(products[0].barcodes, [ean(1)]);

    const edit = await manager.call('PATCH', `/receipts/${id}/lines/${lines[0].id}`, { barcode: ean(90) });
    assert.match(edit.body.error.message, /is a box’s/);
});

test('a renamed supplier keeps its receipts, and those of a phone that knew its old name', async () => {
    const manager = await newManager();
    const { id, supplierId } = await createReceipt(manager);
    await manager.patch(`/suppliers/${supplierId}`, { name: 'Grove Wholesale' });
    const edited = await manager.patch(`/receipts/${id}`, { invoiceNumber: 'B-2' });
    const late = await createReceipt(manager, [], { supplierId });
    assert.deepEqual([edited.supplierId, late.supplierId], [supplierId, supplierId]);
});

test('a search takes any offset from UTC, and refuses an impossible year', async () => {
    const manager = await newManager();
    await closeReceipt(manager, await createReceipt(manager));
    const since = (moment) => manager.call('GET', `/receipt-history?closedFrom=${moment}`);
    assert.equal((await since('2020-01-01T00:00:00-23:59')).body.receipts.length, 1);
    assert.equal(refusal(await since('0000-01-01T00:00:00Z')), '400 invalid_input');
});
