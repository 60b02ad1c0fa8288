import assert from 'node:assert/strict';
import { test } from 'node:test';
import { likelyLines } from '@tallybay/rules';
import { gtin, line, OIL, OIL_CASE, RICE } from './scanFixtures.js';

test('the unit of a case code comes first, then open lines without a barcode', () => {
    const lines = [
        line('complete', { receivedQty: 100 }),
        line('open', { barcodes: [RICE] }),
        line('bare'),
        line('unit', { barcode: OIL, receivedQty: 100 }),
    ];
    assert.deepEqual(
        likelyLines(OIL_CASE, lines).map((entry) => [entry.line.id, entry.related]),
        [
            ['unit', true],
            ['bare', false],
            ['open', false],
            ['complete', false],
        ],
    );
});

test('another label of a scale item, or a barcode printed without its first zero, is related', () => {
    const isRelated = (code, barcode) => likelyLines(code, [line('a', { barcode })])[0].related;
    assert.ok(isRelated(gtin('210471101250'), gtin('210471100000')));
    assert.ok(isRelated(gtin('03600029145'), gtin('03600029145').slice(1)));
    assert.ok(!isRelated(gtin('210471101250'), gtin('210471200000')));
});
