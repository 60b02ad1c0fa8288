import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createReader } from '@tallybay/server/reader/index.js';
import bwip from 'bwip-js';
import sharp from 'sharp';
import { drawInvoice, drawPdf, GOODS, pagePicture } from '../fixtures/documents/index.js';
import { EINVOICE_HEADER, facturX, hybridPdf } from '../fixtures/einvoices/index.js';
import { photograph } from '../fixtures/photos/index.js';

const reader = createReader();
after(() => reader.close());

const counts = (lines) => lines.map(({ code, quantity }) => [code, quantity]);
const invoice = await drawPdf(drawInvoice);
const scan = await pagePicture(invoice);
const drawScan = (pdf) => pdf.image(scan, 0, 0, { width: 595 });
const taxCode = await bwip.toBuffer({
    bcid: 'qrcode',
    text: 'A:599123451*B:598765433*C:PT*D:FT*E:N*F:20260427*G:FT 2026A/318*H:JJ99ZZ12-318',
    scale: 4,
});
const withTaxCode = (number) =>
    drawPdf((pdf) => drawInvoice(pdf, { number }).image(taxCode, 440, 600, { width: 85 }));

test('a text PDF gives its header, lines, progress and pages', async () => {
    const progress = [];
    const reading = await reader.read([invoice], {
        withPages: true,
        onProgress: (step) => progress.push(step),
    });
    assert.deepEqual(
        [reading.status, reading.supplierName, reading.invoiceNumber, reading.invoiceDate],
        ['done', 'Fenwick Dairies Ltd', 'A-7731', '2026-08-21'],
    );
    assert.deepEqual(counts(reading.lines), counts(GOODS));
    assert.deepEqual(
        progress,
        [0, 1].map((pagesRead) => ({ pagesRead, pageCount: 1 })),
    );
    const [{ jpeg, width }] = reading.pages;
    assert.ok(Buffer.isBuffer(jpeg));
    assert.equal((await sharp(jpeg).metadata()).width, width);
});

test('embedded XML goes before the page', async () => {
    const reading = await reader.read(
        [await hybridPdf(facturX([{ name: 'Honey', code: 'H1', quantity: 4 }]), drawInvoice)],
        { withPages: true },
    );
    assert.deepEqual(counts(reading.lines), [['H1', 4]]);
    assert.equal(reading.pages.length, 1);
});

test('codes that the XML lacks come from the printed line of the same name and quantity', async () => {
    const rows = [
        { name: 'Green tea', quantity: 12 },
        { name: 'Apricot jam jar', quantity: 7 },
    ];
    const { lines } = await reader.read([await hybridPdf(facturX(rows), drawInvoice)]);
    assert.deepEqual(counts(lines), [
        ['TEA-210', 12],
        ['', 7],
    ]);
});

test('XML with no lines gives the header, and the page the lines', async () => {
    const reading = await reader.read([await hybridPdf(facturX([]), drawInvoice)]);
    assert.deepEqual({ ...reading, ...EINVOICE_HEADER }, reading);
    assert.deepEqual(counts(reading.lines), counts(GOODS));
});

test('XML that cannot be parsed is passed over for the page', async () => {
    const reading = await reader.read([
        await hybridPdf(facturX([{ name: 'Honey', quantity: 4 }]).slice(0, -40), drawInvoice),
    ]);
    assert.deepEqual([reading.invoiceNumber, reading.lines.length], ['A-7731', 3]);
});

test('a scanned page among text pages is read by OCR', async () => {
    const goods = [{ code: 'OIL-112', description: 'Olive oil can', quantity: 8, price: 7.4 }];
    const { lines } = await reader.read([
        await drawPdf((pdf) => drawScan(drawInvoice(pdf, { goods }).addPage().addPage())),
    ]);
    assert.deepEqual(counts(lines), counts([...goods, ...GOODS]));
    assert.deepEqual(
        lines.map(({ region }) => region.page),
        [0, 2, 2, 2],
    );
});

test('a scan whose text layer is only a stamp is read by OCR', async () => {
    const stamp =
        'This document was received by the mail room and stored in the archive of the firm for ten years';
    const { lines } = await reader.read([await drawPdf((pdf) => drawScan(pdf).text(stamp, 40, 800))]);
    assert.deepEqual(counts(lines), counts(GOODS));
});

test('stationery that is only a picture gives the supplier and the labels of the text on it', async () => {
    const form = await pagePicture(
        await drawPdf((pdf) => drawInvoice(pdf.rect(0, 0, 595, 145).clip(), { number: ' ' })),
    );
    const filledIn = await drawPdf((pdf) => {
        pdf.image(form, 0, 0, { width: 595 }).text('O0-I1l7', 105, 80);
        drawInvoice(pdf.rect(0, 145, 595, 600).clip());
    });
    const { supplierName, invoiceNumber, lines } = await reader.read([filledIn]);
    assert.deepEqual(
        [supplierName, invoiceNumber, counts(lines)],
        ['Fenwick Dairies Ltd', 'O0-I1l7', counts(GOODS)],
    );
});

test('a page whose font maps to the wrong characters is read by OCR', async () => {
    const plain = (await drawPdf(drawInvoice, { compress: false })).toString('latin1');
    const garbled = plain.replace(/\[[<>\da-f ]+\](?=\nendbfrange)/, (letters) =>
        letters.replaceAll('<00', '<e0'),
    );
    assert.notEqual(garbled, plain);
    const { lines, invoiceNumber } = await reader.read([Buffer.from(garbled, 'latin1')]);
    assert.deepEqual([invoiceNumber, counts(lines)], ['A-7731', counts(GOODS)]);
});

test('two photos of one page count once, and its tax code is trusted over OCR', async () => {
    const picture = await pagePicture(await withTaxCode('A-7731'));
    const photos = [await photograph(picture, { seed: 1 }), await photograph(picture, { seed: 2, turn: 90 })];
    const reading = await reader.read(photos, { withPages: true });
    assert.deepEqual(counts(reading.lines), counts(GOODS));
    assert.deepEqual(
        [reading.invoiceNumber, reading.invoiceDate, reading.supplierVat],
        ['FT 2026A/318', '2026-04-27', '599123451'],
    );
    assert.equal(reading.pages.length, 2);
});

test('a tax code fills the gaps of a text PDF', async () => {
    const { invoiceNumber, supplierVat } = await reader.read([await withTaxCode('')]);
    assert.deepEqual([invoiceNumber, supplierVat], ['FT 2026A/318', '599123451']);
});

test('a blank page, a letter and a picture of something else fail with no lines, and keep their pages', async () => {
    const letter =
        'Dear neighbour,\nthe street will be closed for 3 days from 14 May while the water main is renewed. We are sorry for the trouble.';
    const orange =
        '<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600"><rect width="800" height="600" fill="teal"/><circle cx="400" cy="300" r="170" fill="orange"/></svg>';
    const cases = [
        [await drawPdf(() => {}), 'no-text'],
        [await drawPdf((pdf) => pdf.text(letter, 40, 40)), 'no-lines'],
        [await sharp(Buffer.from(orange)).jpeg().toBuffer(), 'no-text'],
    ];
    for (const [file, code] of cases) {
        const { status, failure, lines, supplierName, pages } = await reader.read([file], {
            withPages: true,
        });
        assert.deepEqual(
            [status, failure.code, lines, supplierName, pages.length],
            ['failed', code, [], null, 1],
        );
    }
});
