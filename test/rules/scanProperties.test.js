import assert from 'node:assert/strict';
import { test } from 'node:test';
import { barcodeKey, LIMITS, resolveScan, scannedBarcode } from '@tallybay/rules';
import fc from 'fast-check';
import { gtin, line, OIL, OIL_14, OIL_CASE, scan } from './scanFixtures.js';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 41, numRuns: 500 });
const digits = (length) => fc.stringMatching(new RegExp(`^\\d{${length}}$`));

const FRAGMENTS = [
    ']C1',
    ']E3',
    '01',
    '02',
    '(01)',
    '10',
    '37',
    '3103',
    OIL,
    OIL_14,
    '\u001d',
    ' ',
    'ß',
    'é',
    'Σ',
    '0',
];
const anyScan = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 600, size: 'max' }),
    fc.string(),
    fc.string({ unit: fc.constantFrom(...FRAGMENTS) }),
    fc.integer({ min: 6, max: 15 }).chain(digits),
);

test('a key is short, storable and its own key', () => {
    holds(anyScan, (text) => {
        const key = barcodeKey(text);
        assert.equal(barcodeKey(key), key);
        assert.ok(key.length <= LIMITS.scanLength && key.isWellFormed() && !key.includes('\0'));
    });
});

test('any readable scan matches once it is taught, as a unit or as a box', () => {
    holds(anyScan, (text) => {
        const barcode = scannedBarcode(text);
        fc.pre(barcode !== null);
        assert.match(scan(text, [line('a', { barcodes: [barcode] })]), / a\+/);
        const link = { boxBarcode: barcodeKey(barcode), productId: 'product-a', piecesPerBox: 6 };
        assert.match(scan(text, [line('a')], [link]), /^box a\+/);
    });
});

test('a GTIN is the same product in every length, and no longer with one digit misread', () => {
    const lengths = fc.constantFrom(8, 12, 13, 14);
    const gtins = lengths.chain((length) => digits(length - 1)).map(gtin);
    holds(gtins, lengths, lengths, fc.nat(), (code, printed, scanned, position) => {
        const lines = [line('a', { barcode: code.padStart(printed, '0') })];
        assert.equal(scan(code.padStart(scanned, '0'), lines), 'unit a+1');
        const misread = [...code].map((digit, place) =>
            place === position % code.length ? (+digit + 1) % 10 : digit,
        );
        assert.equal(scan(misread.join(''), lines), 'unknown');
    });
});

const labelFields = fc
    .tuple(fc.integer({ min: 2, max: 9999 }), fc.stringMatching(/^[A-Z0-9]{2,12}$/))
    .chain(([count, lot]) => {
        const fields = [
            ['02', OIL_14],
            ['37', count],
            ['10', lot],
            ['17', '290630'],
            ['3103', '004500'],
        ];
        return fc.tuple(fc.constant(count), fc.shuffledSubarray(fields, { minLength: fields.length }));
    });

test('a GS1 label gives its count with its fields in any order, raw or bracketed', () => {
    holds(labelFields, ([count, fields]) => {
        const lines = [line('a', { barcode: OIL })];
        assert.equal(scan(fields.map((field) => field.join('')).join('\u001d'), lines), `box a+${count}`);
        assert.equal(scan(fields.map(([ai, value]) => `(${ai})${value}`).join(''), lines), `box a+${count}`);
    });
});

test('a GS1 label without separators gives its GTIN, and never a wrong count', () => {
    holds(labelFields, ([count, fields]) => {
        const result = scan(fields.flat().join(''), [line('a', { barcode: OIL })]);
        const startsWithGtin = fields[0][0] === '02';
        assert.ok([`box a+${count}`, 'unit a+1', !startsWithGtin && 'unknown'].includes(result), result);
    });
});

test('a box is shared out whole, and only the last twin goes over', () => {
    const counts = fc.record({ expectedQty: fc.integer({ min: 1, max: 20 }), receivedQty: fc.nat(25) });
    holds(fc.array(counts, { minLength: 1 }), fc.integer({ min: 2, max: 60 }), (twins, piecesPerBox) => {
        const lines = twins.map((fields, place) => line(place, { productId: 'p', ...fields }));
        const boxLinks = [{ boxBarcode: OIL_CASE, productId: 'p', piecesPerBox }];
        const { adds } = resolveScan(OIL_CASE, { lines, boxLinks });
        assert.equal(
            adds.reduce((sum, { qty }) => sum + qty, 0),
            piecesPerBox,
        );
        for (const { lineId, qty } of adds) {
            const { expectedQty, receivedQty } = lines[lineId];
            assert.ok(qty > 0 && (lineId === lines.length - 1 || receivedQty + qty <= expectedQty));
        }
    });
});
