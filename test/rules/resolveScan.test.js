import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { indexBoxLinks, indexLines, matchScan, resolveScan, scannedBarcode } from '@tallybay/rules';
import { gtin, line, OIL, OIL_14, OIL_CASE, RICE, scan } from './scanFixtures.js';

const oil = [line('a', { barcode: OIL })];
const oilBox = { boxBarcode: OIL_CASE, productId: 'product-a', piecesPerBox: 12 };

describe('the order of matching', () => {
    test('a unit barcode beats a box link, which beats a product code', () => {
        const lines = [line('a', { code: 'X9' }), line('b'), line('c', { barcode: 'X9' })];
        const links = [{ boxBarcode: 'X9', productId: 'product-b', piecesPerBox: 6 }];
        assert.equal(scan('X9', lines, links), 'unit c+1');
        assert.equal(scan('X9', lines.slice(0, 2), links), 'box b+6');
        assert.equal(scan('X9', lines.slice(0, 1), links), 'box-not-on-invoice');
        assert.equal(scan('X9', lines.slice(0, 1)), 'unit a+1');
    });

    test('the result holds the outcome and the adds, and nothing else', () => {
        assert.deepEqual(resolveScan(OIL, { lines: oil }), {
            outcome: 'unit',
            adds: [{ lineId: 'a', qty: 1 }],
        });
    });

    test('every learned barcode of a product counts', () => {
        const lines = [line('a', { barcode: OIL, barcodes: [OIL, RICE] })];
        assert.equal(scan(RICE, lines), 'unit a+1');
        assert.equal(scan(OIL, lines), 'unit a+1');
    });

    test('a box finds another product record by its unit barcode', () => {
        assert.equal(
            scan(OIL_CASE, oil, [{ ...oilBox, productId: 'older', unitBarcodes: [OIL_14] }]),
            'box a+12',
        );
    });

    test('a barcode printed beside cases counts only if it is plainly the case’s or the piece’s', () => {
        const billed = (fields) => [line('a', { billedCases: 5, packSize: 12, expectedQty: 60, ...fields })];
        assert.equal(scan(OIL_CASE, billed({ barcode: OIL_CASE })), 'box a+12');
        assert.equal(scan(OIL, billed({ barcode: OIL, code: OIL })), 'unknown');
        assert.equal(scan(OIL, billed({ barcode: OIL, barcodes: [OIL] })), 'unit a+1');
    });

    test('a box is one case on a line that is counted in cases', () => {
        assert.equal(scan(OIL_CASE, [line('a', { unit: 'case' })], [oilBox]), 'box a+1');
    });
});

describe('spellings of a code', () => {
    test('UPC-E and UPC-A match both ways under each rule of zero suppression', () => {
        const pairs = { '0123450': '01200000345', '0123452': '01220000345', '0123453': '01230000045' };
        Object.assign(pairs, { '0123454': '01234000005', '0123457': '01234500007', 1123459: '11234500009' });
        for (const [short, long] of Object.entries(pairs)) {
            const upcA = gtin(long);
            const upcE = short + upcA.at(-1);
            assert.equal(scan(upcE, [line('a', { barcode: `0${upcA}` })]), 'unit a+1');
            assert.equal(scan(upcA, [line('a', { barcode: upcE })]), 'unit a+1');
        }
    });

    test('other codes ignore letter case and keep their zeros', () => {
        const lines = [line('a', { code: '00451' }), line('b', { code: 'Kx-7' })];
        assert.equal(scan('kX-7', lines), 'unit b+1');
        assert.equal(scan('kx-7', lines), 'unit b+1');
        assert.equal(scan('451', lines), 'unknown');
        assert.equal(scan('000451', lines), 'unknown');
    });

    test('nothing matches in part', () => {
        for (const text of [OIL.slice(1), OIL.slice(0, -1), `${OIL}7`, OIL + OIL, `X${OIL}`, OIL_CASE]) {
            assert.equal(scan(text, oil), 'unknown', text);
        }
    });
});

describe('scanner noise', () => {
    const NOISY = [
        [`]E0${OIL}`, OIL],
        [`]E3${OIL}12`, OIL],
        [`\u0002 ${OIL}\t\u0003`, OIL],
        [']a0wq-12', 'WQ-12'],
        ['\'àà-"_&"""ç"&', OIL],
        ['\'ÀÀ-"_&"""Ç"&', OIL],
        ['\'àà§"!&"""ç"&', OIL],
        ['$Eà\'àà-"_&"""ç"&', OIL],
        ['$))^#*!###(#!', OIL],
        ['ZA?)&é', 'WQM-12'],
        ['ς;μ-12', 'WQM-12'],
        ['΅:Μ-12', 'WQM-12'],
        ['Σ:Μ-12', 'WQM-12'],
        ['ЦЙЬ-12', 'WQM-12'],
        ['ъС0цйь.12', 'WQM/12'],
    ];
    for (const [typed, barcode] of NOISY) {
        test(`${JSON.stringify(typed)} is ${barcode}`, () => {
            assert.equal(scan(typed, [line('a', { barcode })]), 'unit a+1');
        });
    }

    test('an exact match beats a repaired one, whatever their kinds', () => {
        const lines = [
            line('latin', { barcode: 'ABC1' }),
            line('greek', { code: 'ΑΒΨ1' }),
            line('small', { code: 'abc1' }),
        ];
        assert.equal(scan('ΑΒΨ1', lines), 'unit greek+1');
        assert.equal(scan('abc1', lines), 'unit small+1');
        assert.equal(scan('ABC1', lines), 'unit latin+1');
    });

    test('an unknown code is remembered without its noise', () => {
        assert.equal(scannedBarcode('\'àà-"_&"""ç"&\r\n'), OIL);
        assert.equal(scannedBarcode(`]C101${OIL_14}10LOT`), OIL);
        assert.equal(scannedBarcode('ЦЙЬ-12'), 'WQM-12');
        assert.equal(scannedBarcode('wq-12'), 'wq-12');
    });

    test('empty, huge, garbled and non-text scans are unreadable', () => {
        const blank = [line('a', { code: '', barcode: '' }), line('b', { code: ' ', productId: null })];
        for (const text of [
            '',
            ' \r\n',
            ']C1',
            '\u0000\u001d',
            'A\ufffd',
            '9'.repeat(1e6),
            null,
            undefined,
            7,
            {},
        ]) {
            assert.equal(scan(text, blank), 'unknown');
            assert.equal(scannedBarcode(text), null);
        }
    });
});

describe('one product on several lines', () => {
    const twins = (paid, free) => [
        line('paid', { productId: 'product-a', barcode: OIL, expectedQty: 10, ...paid }),
        line('free', { productId: 'product-a', expectedQty: 2, ...free }),
    ];

    test('scans fill the lines in order, and the surplus goes on the last', () => {
        assert.equal(scan(OIL, twins({ receivedQty: 9 })), 'unit paid+1');
        assert.equal(scan(OIL, twins({ receivedQty: 10 })), 'unit free+1');
        assert.equal(scan(OIL, twins({ receivedQty: 10 }, { receivedQty: 2 })), 'unit free+1');
        assert.equal(scan(OIL_CASE, twins({ receivedQty: 7 }), [oilBox]), 'box paid+3 free+9');
    });

    test('a line that prints another barcode is a variant, not a twin', () => {
        const barcodes = [OIL, RICE];
        assert.equal(
            scan(OIL, twins({ receivedQty: 10, barcodes }, { barcode: RICE, barcodes })),
            'unit paid+1',
        );
    });

    test('lines without a product are not twins', () => {
        assert.equal(
            scan(OIL, twins({ receivedQty: 10, productId: null }, { productId: null })),
            'unit paid+1',
        );
    });

    test('an extra line takes scans only if the product is not invoiced', () => {
        const lines = twins({ receivedQty: 10 }, { barcode: OIL, isExtra: true, expectedQty: 0 });
        assert.equal(scan(OIL, lines), 'unit paid+1');
        assert.equal(scan(OIL, lines.slice(1)), 'unit free+1');
    });

    test('a weight is never split onto a line of pieces', () => {
        assert.equal(scan(`01${OIL_14}3103012500`, twins({ unit: 'kg' })), 'unit paid+12.5');
    });
});

test('a scan reads the counts of its own lines only', () => {
    const lines = Array.from({ length: 2000 }, (_, n) =>
        line(`l${n}`, { barcode: gtin(`50000000${1000 + n}`) }),
    );
    const read = new Set();
    const receivedOf = ({ id }) => read.add(id) && 0;
    matchScan(lines[1500].barcode, { lineIndex: indexLines(lines), boxIndex: indexBoxLinks([]), receivedOf });
    assert.deepEqual([...read], ['l1500']);
});
