import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { LIMITS } from '@tallybay/rules';
import { cause, failedReading } from '@tallybay/server/reader/causes.js';
import sharp from 'sharp';
import { drawInvoice, drawPdf } from '../fixtures/documents/index.js';
import { makeInvoice } from '../fixtures/invoices/index.js';
import { createReceipt, filesForm, receiptBody } from '../fixtures/receipts.js';
import { CODES, taxServicesStandIn } from '../fixtures/taxReplies/index.js';
import { openShop } from '../support/client.js';
import { alterNextReading, holdNextReading } from '../support/readings.js';
import { startTestServer } from '../support/server.js';
import { eventually } from '../support/waiting.js';

const server = await startTestServer({ fetch: taxServicesStandIn().fetch });
after(server.close);
const manager = await openShop(server);

const CHEESE = { code: 'EDM-100', description: 'Edam wedge', quantity: 7, price: 4.1 };
const teaPdf = await drawPdf(drawInvoice);
const cheesePdf = await drawPdf((pdf) => drawInvoice(pdf, { goods: [CHEESE], number: 'B-2002' }));
const lockedPdf = await drawPdf(drawInvoice, { userPassword: 'secret' });

const newDraft = (fields) =>
    manager.post('/receipts', { id: randomUUID(), source: 'pdf', status: 'draft', ...fields });
const show = ({ id }) => manager.get(`/receipts/${id}`);
const upload = ({ id }, files, headers) =>
    manager.call('POST', `/receipts/${id}/extract`, files && filesForm(files), headers);
const scanCode = (draft, text) =>
    manager.post('/invoice-qr', { text, receiptId: draft.id }).then(() => show(draft));
const codesOf = ({ lines }) => lines.map(({ code }) => code);

const once = (draft, holds) => eventually(() => show(draft).then((receipt) => holds(receipt) && receipt));

async function read(draft, files) {
    assert.equal((await upload(draft, files)).status, 202);
    return once(draft, ({ extractionStatus }) => extractionStatus !== 'pending');
}

test('an upload gives the draft its header, lines in pieces, left-out rows and pages', async () => {
    const lines = [
        { code: '40021', description: 'Sparkling water', quantity: 5, unit: 'case', packSize: 12 },
        { code: '40022', description: 'Lemonade', quantity: 3, unit: 'case', packSize: 6 },
    ];
    const { pdf, label } = await makeInvoice({ layout: 'cashAndCarry', lines, traits: { charges: true } });
    const receipt = await read(await newDraft(), [pdf]);

    assert.deepEqual(
        [receipt.status, receipt.extractionStatus, receipt.supplierName, receipt.invoiceNumber],
        ['draft', 'done', label.supplierName, label.invoiceNumber],
    );
    assert.deepEqual(
        receipt.lines.map((line) => [
            line.code,
            line.billedCases,
            line.packSize,
            line.expectedQty,
            line.region.page,
        ]),
        [
            ['40021', 5, 12, 60, 0],
            ['40022', 3, 6, 18, 0],
        ],
    );
    assert.deepEqual(
        receipt.leftOut.map(({ leftOut }) => leftOut),
        ['deposit', 'freight'],
    );
    const { width, height } = await sharp(await manager.get(`/receipts/${receipt.id}/pages/0`)).metadata();
    assert.deepEqual(receipt.reading.pages, [{ width, height }]);
    assert.deepEqual(await manager.get(receipt.sourceFileRefs[0]), pdf);

    const stranger = await openShop(server);
    for (const [client, path] of [
        [manager, 'pages/1'],
        [manager, 'pages/first'],
        [stranger, 'pages/0'],
        [stranger, 'files/0'],
    ]) {
        assert.equal((await client.call('GET', `/receipts/${receipt.id}/${path}`)).status, 404);
    }
});

const REFUSED = [
    ['422 password_protected', [lockedPdf], /password/],
    ['422 truncated', [teaPdf.subarray(0, teaPdf.length / 2)], /truncated/],
    ['422 several_pdfs', [teaPdf, cheesePdf], /one PDF/],
    ['415 unsupported_type', [Buffer.from('code,quantity')], /not a PDF/],
];

for (const [answer, files, sentence] of REFUSED) {
    test(`${answer} is answered at once and shows on the draft`, async () => {
        const draft = await newDraft();
        const { status, body } = await upload(draft, files);
        assert.equal(`${status} ${body.error.code}`, answer);
        assert.match(body.error.message, sentence);
        const { extractionStatus, reading } = await show(draft);
        assert.deepEqual(
            [extractionStatus, reading.isRefused, reading.failure.message],
            ['failed', true, body.error.message],
        );
    });
}

test('an upload over a limit, or with no file, names the cause', async () => {
    const draft = await newDraft();
    const answerTo = (files) =>
        upload(draft, files).then(({ status, body }) => `${status} ${body.error.message}`);
    assert.match(await answerTo([Buffer.concat([teaPdf], LIMITS.fileBytes + 2)]), /^413 .*10 MB/);
    assert.match(await answerTo(Array(6).fill(teaPdf)), /^422 .*5 photos/);
    assert.match(await answerTo(), /^4\d\d Attach/);
});

test('a failed reading keeps its files, and trying again needs no upload', async () => {
    alterNextReading(server, () => ({ ...failedReading(cause('crashed')), trace: 'at readTable' }));
    const failed = await read(await newDraft(), [teaPdf]);
    assert.deepEqual(
        [failed.extractionStatus, failed.reading.failure.code, failed.lines],
        ['failed', 'crashed', []],
    );
    assert.ok(server.logs.some((line) => line.includes('at readTable')));

    const retried = await read(failed);
    assert.deepEqual([retried.reading.failure, retried.lines.length], [null, 3]);
});

test('replacement pages that cannot be read leave the earlier lines, which a bare confirmation takes', async () => {
    const first = await read(await newDraft(), [teaPdf]);
    alterNextReading(server, () => failedReading(cause('crashed')));
    const kept = await read(first, [cheesePdf]);
    assert.deepEqual(
        [kept.extractionStatus, kept.reading.failure.code, kept.invoiceNumber, kept.lines[0].region],
        ['done', 'crashed', 'A-7731', null],
    );

    const confirmed = await manager.post('/receipts', { id: first.id, source: 'pdf', status: 'receiving' });
    assert.deepEqual(
        [confirmed.status, codesOf(confirmed), confirmed.products.length],
        ['receiving', codesOf(first), 3],
    );
});

test('other files replace what was read, but not what was typed; refused ones replace nothing', async () => {
    const first = await read(await newDraft({ invoiceDate: '2026-01-02' }), [teaPdf]);
    const second = await read(first, [cheesePdf]);
    assert.deepEqual(
        [first.invoiceNumber, second.invoiceNumber, second.invoiceDate],
        ['A-7731', 'B-2002', '2026-01-02'],
    );

    await upload(second, [lockedPdf]);
    const kept = await show(second);
    assert.deepEqual(
        [kept.extractionStatus, kept.reading.failure.code, codesOf(kept)],
        ['done', 'password-protected', ['EDM-100']],
    );
    assert.deepEqual(await manager.get(kept.sourceFileRefs[0]), cheesePdf);
});

test('a repeated upload is read once', async () => {
    const draft = await newDraft();
    const key = { 'Idempotency-Key': randomUUID() };
    await upload(draft, [teaPdf], key);
    const first = await once(draft, ({ lines }) => lines.length);
    await upload(draft, [teaPdf], key);
    assert.deepEqual(await show(draft), first);
});

test('a late result adds only its pages to a receipt whose lines were typed', async () => {
    const { held, release } = holdNextReading(server);
    const draft = await newDraft();
    await upload(draft, [teaPdf]);
    await held;
    await once(draft, ({ reading }) => reading.progress?.pagesRead === 1);
    await manager.post(
        '/receipts',
        receiptBody([{ code: 'TYPED' }], { id: draft.id, invoiceNumber: 'MINE' }),
    );
    release();

    const receipt = await once(draft, ({ reading }) => reading.pages);
    assert.deepEqual(
        [receipt.extractionStatus, receipt.invoiceNumber, codesOf(receipt)],
        ['skipped', 'MINE', ['TYPED']],
    );
});

test('a late result is dropped once the draft has other files or is discarded', async () => {
    const [replaced, discarded] = [await newDraft(), await newDraft()];
    const overtake = async (draft, act) => {
        const { held, release } = holdNextReading(server);
        await upload(draft, [teaPdf]);
        await held.then(act).then(release);
    };
    await overtake(discarded, () => manager.delete(`/receipts/${discarded.id}`));
    await overtake(replaced, () => upload(replaced, [cheesePdf]));

    assert.deepEqual(codesOf(await once(replaced, ({ lines }) => lines.length)), ['EDM-100']);
    assert.equal((await manager.call('GET', `/receipts/${discarded.id}`)).status, 404);
});

test('a tax code fills its draft, finds the supplier by VAT number and notices a repeat', async () => {
    const { invoiceNumber, invoiceDate } = await manager.post('/invoice-qr', { text: CODES['gr-provider'] });
    const first = await createReceipt(manager, [{}], {
        supplierName: 'Our lentil man',
        supplierVat: 'EL 045556667',
        invoiceNumber,
        invoiceDate,
    });
    const draft = await scanCode(await newDraft({ source: 'qr' }), CODES['gr-provider']);
    assert.deepEqual(
        [
            draft.extractionStatus,
            draft.supplierName,
            draft.duplicateOf,
            draft.lines.map((line) => line.expectedQty),
        ],
        ['done', 'Our lentil man', first.id, [24, 12, 3.275]],
    );
});

test('a code’s header outranks the pages that follow it, and asking again loses none of their lines', async () => {
    const creditNote = CODES['pt-at'].replace('D:FT', 'D:NC');
    const header = await scanCode(await newDraft({ source: 'qr' }), creditNote);
    assert.deepEqual(
        [header.extractionStatus, header.reading.isLookup, header.reading.failure.code],
        ['failed', true, 'header-only'],
    );

    await read(header, [cheesePdf]);
    const draft = await scanCode(header, creditNote);
    assert.deepEqual(
        [draft.invoiceNumber, draft.invoiceDate, draft.reading.isCreditNote, codesOf(draft)],
        ['FT A26/881', '2026-11-09', true, ['EDM-100']],
    );
});
