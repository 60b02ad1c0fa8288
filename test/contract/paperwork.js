import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { DEMO_QR_HEADER_ONLY, DEMO_QR_WITH_LINES } from '@tallybay/dev/standIns/taxServices.js';
import { FIXED_READING } from '../fake/index.js';
import { sendOnce } from '../fixtures/deliveries.js';
import { drawInvoice, drawPdf } from '../fixtures/documents/index.js';
import { createReceipt, filesForm } from '../fixtures/receipts.js';
import { newAddress } from '../support/client.js';
import { eventually } from '../support/waiting.js';

const startDraft = (client, source) =>
    client.expect(201, 'POST /receipts', { id: randomUUID(), source, status: 'draft' });

export const paperworkCases = {
    async 'a failed reading keeps its file, and a retry gives the three lines'({ api, newManager }) {
        const manager = await newManager();
        const path = `/receipts/${(await startDraft(manager, 'pdf')).id}`;
        const once = (status) =>
            eventually(async () => {
                const receipt = await manager.get(path);
                return receipt.extractionStatus === status && receipt;
            });
        await manager.expect('400 invalid_input', `POST ${path}/extract`);
        await manager.expect('415 unsupported_type', `POST ${path}/extract`, filesForm(['A shopping list']));
        assert.equal((await once('failed')).reading.isRefused, true);

        const goods = FIXED_READING.lines.map((line) => ({ ...line, price: 2.5 }));
        const pdf = await drawPdf((page) => drawInvoice(page, { goods }));
        api.failing.readings = true;
        const queued = await manager.expect(202, `POST ${path}/extract`, filesForm([pdf]));
        assert.equal(queued.extractionStatus, 'pending');
        const failed = await once('failed');
        assert.deepEqual(
            [failed.reading.failure.code, failed.sourceFileRefs],
            ['crashed', [`${path}/files/0`]],
        );

        api.failing.readings = false;
        await manager.post(`${path}/extract`);
        const read = await once('done');
        for (const name of ['supplierName', 'invoiceNumber', 'invoiceDate']) {
            assert.equal(read[name], FIXED_READING[name]);
        }
        assert.deepEqual(
            read.lines.map(({ code, description, expectedQty, unit }) => [
                code,
                description,
                expectedQty,
                unit,
            ]),
            goods.map(({ code, description, quantity, unit }) => [code, description, quantity, unit]),
        );
    },

    async 'a tax code gives lines, only a header, or no invoice'({ newManager }) {
        const manager = await newManager();
        const lookUp = (text, receiptId) => manager.expect(200, 'POST /invoice-qr', { text, receiptId });
        await manager.expect('400 invalid_input', 'POST /invoice-qr', {});
        const other = await lookUp('WIFI:S:Stockroom;;');
        assert.deepEqual([other.isInvoice, other.failure.code], [false, 'not-an-invoice']);
        const header = await lookUp(DEMO_QR_HEADER_ONLY);
        assert.deepEqual([header.invoiceNumber, header.failure.code], ['FT DEMO/218', 'header-only']);

        const { id } = await startDraft(manager, 'qr');
        const { lines } = await manager.post('/invoice-qr', { text: DEMO_QR_WITH_LINES, receiptId: id });
        const draft = await manager.expect(200, `GET /receipts/${id}`);
        assert.equal(draft.extractionStatus, 'done');
        assert.deepEqual(
            draft.lines.map((line) => line.expectedQty),
            lines.map((line) => line.quantity),
        );
    },

    async 'a report is queued once, fails with a reason and is sent by a retry'({ api, newManager }) {
        const manager = await newManager();
        const path = `/receipts/${(await createReceipt(manager)).id}`;
        const body = { id: randomUUID(), recipients: [newAddress('supplier')] };
        await manager.expect('400 invalid_input', `POST ${path}/reports`, {
            ...body,
            recipients: ['nobody'],
        });
        await manager.expect('404 not_found', `POST ${path}/reports/${body.id}/retry`);

        api.failing.reports = true;
        const report = await manager.expect(201, `POST ${path}/reports`, body);
        assert.deepEqual([report.status, (await sendOnce(manager, report)).status], ['queued', 'failed']);
        assert.ok(
            (await manager.expect(201, `POST ${path}/reports`, body)).error.includes(body.recipients[0]),
        );

        api.failing.reports = false;
        await manager.expect(200, `POST ${path}/reports/${body.id}/retry`);
        assert.deepEqual((await sendOnce(manager, report)).deliveredTo, body.recipients);
        const { reports } = await manager.expect(200, `GET ${path}`);
        assert.deepEqual(
            reports.map(({ status }) => status),
            ['sent'],
        );
    },
};
