import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIMITS } from '@tallybay/rules';
import { createReader } from '@tallybay/server/reader/index.js';
import sharp from 'sharp';
import { drawInvoice, drawPdf } from '../fixtures/documents/index.js';

const reader = createReader();
after(() => reader.close());

const noise = () =>
    sharp({
        create: { width: 300, height: 400, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 30 } },
    });
const [pdf, jpeg, png, webp, gif] = await Promise.all([
    drawPdf(drawInvoice),
    ...['jpeg', 'png', 'webp', 'gif'].map((format) => noise().toFormat(format).toBuffer()),
]);

const firstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);
const pdfOfPages = (count) =>
    drawPdf((document) => Array.from({ length: count - 1 }, () => document.addPage()));

function claimingSize(bytes, side) {
    const copy = Buffer.from(bytes);
    const frame = copy.indexOf(Buffer.from([0xff, 0xc0]));
    for (const offset of [5, 7]) copy.writeUInt16BE(side, frame + offset);
    return copy;
}

const REFUSED = [
    ['no-files', 'nothing', [], /Add a PDF/],
    ['empty-file', 'an empty file', [Buffer.alloc(0)], /empty/],
    ['too-large', 'a file over the size limit', [Buffer.concat([pdf], LIMITS.fileBytes + 1)], /10 MB/],
    ['too-many-pages', '21 pages', [await pdfOfPages(21)], /20 pages/],
    ['too-many-photos', 'six photos', Array(6).fill(jpeg), /5 photos/],
    ['several-pdfs', 'two PDFs', [pdf, pdf], /one PDF/],
    ['mixed-files', 'a photo with a PDF', [jpeg, pdf], /not both/],
    ['unsupported-type', 'a spreadsheet', [Buffer.from('code,quantity\n')], /not a PDF or a picture/],
    ['unsupported-type', 'a GIF', [gif], /JPEG, PNG or WebP/],
    [
        'password-protected',
        'a locked PDF',
        [await drawPdf(drawInvoice, { userPassword: 'secret' })],
        /password/,
    ],
    ['truncated', 'half a PDF', [firstHalf(pdf)], /truncated/],
    ['truncated', 'half a JPEG after a whole one', [jpeg, firstHalf(jpeg)], /truncated/],
    ['truncated', 'half a PNG', [firstHalf(png)], /truncated/],
    ['damaged', 'a PDF of nonsense', [Buffer.from('%PDF-1.7\nnonsense\n%%EOF')], /damaged/],
    ['too-many-pixels', 'a picture of 900 megapixels', [claimingSize(jpeg, 30_000)], /pixels/],
    [
        'page-too-large',
        'a page of 30 metres',
        [await drawPdf(() => {}, { size: [90_000, 90_000] })],
        /too large/,
    ],
];

for (const [code, name, files, sentence] of REFUSED) {
    test(`${name} is refused as ${code}`, async () => {
        const [{ refusal }, reading] = await Promise.all([reader.check(files), reader.read(files)]);
        assert.equal(refusal.code, code);
        assert.match(refusal.message, sentence);
        assert.deepEqual([reading.status, reading.failure, reading.lines], ['failed', refusal, []]);
    });
}

test('files at the limits are taken', async () => {
    assert.deepEqual(await reader.check([await pdfOfPages(20)]), {
        contentTypes: ['application/pdf'],
        pageCount: 20,
    });
    assert.deepEqual(await reader.check([jpeg, png, webp, jpeg, jpeg]), {
        contentTypes: ['image/jpeg', 'image/png', 'image/webp', 'image/jpeg', 'image/jpeg'],
        pageCount: 5,
    });
    assert.equal((await reader.check([Buffer.concat([pdf], LIMITS.fileBytes)])).pageCount, 1);
});

test('a PDF that only restricts editing is read', async () => {
    const { lines } = await reader.read([await drawPdf(drawInvoice, { ownerPassword: 'secret' })]);
    assert.equal(lines.length, 3);
});

test('a reading past its caps fails with the cause, and files can still be checked', async (t) => {
    const hurried = createReader({ timeoutMs: 1 });
    t.after(() => hurried.close());
    assert.deepEqual((await hurried.read([pdf])).failure, {
        code: 'timed-out',
        message: 'The file took too long to read. Try again, or send fewer pages.',
    });
    assert.equal((await hurried.check([jpeg])).pageCount, 1);
});
