import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { countsOf, createReceipt, ean, receiptBody, scanEvent, sendScans } from '../fixtures/receipts.js';

export const receivingCases = {
    async 'a draft is confirmed once, and no other business sees it'({ newManager }) {
        const manager = await newManager();
        const body = receiptBody([{}, { barcode: null }]);
        const path = `/receipts/${body.id}`;
        await manager.expect('400 invalid_input', 'POST /receipts', receiptBody([{ expectedQty: 0 }]));
        await manager.expect(201, 'POST /receipts', { id: body.id, source: 'manual', status: 'draft' });
        await manager.expect('409 receipt_is_draft', `POST ${path}/close`, { id: randomUUID() });
        await manager.expect('409 receipt_is_draft', `POST ${path}/scan-events`, { events: [] });

        const key = { 'Idempotency-Key': randomUUID() };
        await manager.expect(201, 'POST /receipts', body, key);
        assert.deepEqual(await manager.expect(201, 'POST /receipts', body, key), { repeated: true });
        await manager.expect(201, 'POST /receipts', { ...body, lines: [] });
        const { status, lines, tally } = await manager.expect(200, `GET ${path}`);
        assert.deepEqual([status, lines.length, tally.expected], ['receiving', 2, 10]);
        await (await newManager()).expect('404 not_found', `GET ${path}`);
    },

    async 'events count once and exactly, and a refused batch not at all'({ newManager }) {
        const manager = await newManager();
        const receipt = await createReceipt(manager, [{}, { unit: 'kg', expectedQty: 0.3 }]);
        const [tins, feta] = receipt.lines;
        const path = `/receipts/${receipt.id}/scan-events`;
        const send = (outcome, ...events) => manager.expect(outcome, `POST ${path}`, { events });

        const events = [scanEvent(tins), scanEvent(tins), scanEvent(feta, 0.1), scanEvent(feta, 0.2)];
        assert.deepEqual(
            [await send(200, ...events), await send(200, ...events)],
            [{ stored: 4 }, { stored: 0 }],
        );
        await send('400 invalid_input', scanEvent(tins), scanEvent(tins, 0.5));
        await send('404 not_found', scanEvent(tins), scanEvent({ id: randomUUID() }));
        const undo = () => scanEvent(tins, -1, { kind: 'undo', undoes: events[0].id });
        await send(200, undo(), undo());
        assert.deepEqual(await countsOf(manager, receipt), [1, 0.3]);

        await send(200, scanEvent(tins, -3), scanEvent(tins));
        const page = await manager.expect(200, `GET ${path}?after=4`);
        assert.deepEqual(
            page.events.map(({ qtyAdded }) => qtyAdded),
            [-1, -3, 2, 1],
        );
        const { tally, eventCount } = await manager.get(`/receipts/${receipt.id}`);
        assert.deepEqual([tally.partial, tally.correct, eventCount], [1, 1, 8]);
    },

    async 'a closed receipt takes late scans, and a replayed close does not undo its reopening'({
        newManager,
        newReceiver,
    }) {
        const manager = await newManager();
        const receiver = await newReceiver(manager);
        const receipt = await createReceipt(receiver);
        const path = `/receipts/${receipt.id}`;
        const closing = { id: randomUUID() };
        assert.equal((await receiver.expect(200, `POST ${path}/close`, closing)).status, 'closed');
        await receiver.expect('409 receipt_closed', `POST ${path}/extract`);
        await sendScans(manager, receipt, [scanEvent(receipt.lines[0])]);
        assert.equal((await receiver.expect(200, `GET ${path}`)).changedAfterClosing, true);

        await receiver.expect('403 manager_only', `POST ${path}/reopen`, { id: randomUUID() });
        await manager.expect(200, `POST ${path}/reopen`, { id: randomUUID() });
        await receiver.expect(200, `POST ${path}/close`, closing);
        assert.equal((await receiver.get(path)).status, 'receiving');
    },

    async 'a pull starts with headers, then waits for a change and brings only that'({ newManager }) {
        const manager = await newManager();
        const pull = (query) => manager.expect(200, `GET /receipts?since=${query}`);
        const receipt = await createReceipt(manager, [{}, {}]);
        const first = await pull('');
        assert.deepEqual([first.receipts.length, first.products.length, first.more], [1, 2, false]);
        await manager.expect('400 invalid_input', 'GET /receipts?since=yesterday');
        assert.equal((await pull(`${first.cursor}&wait=0.05`)).cursor, first.cursor);

        const waiting = pull(`${first.cursor}&wait=20`);
        const { headers } = await manager.call('POST', `/receipts/${receipt.id}/scan-events`, {
            events: [scanEvent(receipt.lines[1])],
        });
        const { receipts, cursor } = await waiting;
        const [{ isNew, lines, events }] = receipts;
        assert.deepEqual([isNew, lines.length, lines[0].receivedQty, events.length], [false, 1, 1, 1]);
        assert.equal(cursor, headers.get('Change-Position'));

        await createReceipt(manager);
        assert.deepEqual(
            (await pull(cursor)).receipts.map((changed) => changed.isNew),
            [true],
        );
    },

    async 'barcodes and box links are learned for every receipt'({ newManager, newReceiver }) {
        const manager = await newManager();
        const receiver = await newReceiver(manager);
        const [{ productId }] = (await createReceipt(receiver)).lines;
        await receiver.expect(200, `POST /products/${productId}/barcodes`, { barcode: ean(7) });
        const { products } = await createReceipt(manager, [{ barcode: null }]);
        assert.deepEqual(products[0].barcodes, [ean(1), ean(7)]);

        const box = { boxBarcode: ean(8), productId, piecesPerBox: 12 };
        await receiver.expect('400 invalid_input', 'POST /box-links', { ...box, piecesPerBox: 1 });
        await receiver.expect('404 not_found', 'POST /box-links', { ...box, productId: randomUUID() });
        await receiver.expect(201, 'POST /box-links', box);
        const { id } = await receiver.expect(201, 'POST /box-links', { ...box, piecesPerBox: 6 });
        const { boxLinks, cursor } = await manager.expect(200, 'GET /receipts');
        assert.deepEqual(
            boxLinks.map(({ piecesPerBox }) => piecesPerBox),
            [6],
        );

        await receiver.expect('403 manager_only', `DELETE /box-links/${id}`);
        await manager.expect(200, `DELETE /box-links/${id}`);
        assert.equal((await receiver.expect(200, `GET /receipts?since=${cursor}`)).boxLinks[0].removed, true);
    },
};
