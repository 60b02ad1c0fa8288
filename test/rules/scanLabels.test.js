import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
    barcodeKey,
    describeBarcode,
    indexBoxLinks,
    indexLines,
    matchScan,
    scaleLabelChoices,
} from '@tallybay/rules';
import { gtin, line, OIL, OIL_14, OIL_CASE, RICE, scan } from './scanFixtures.js';

const GS = '\u001d';
const oilIn = (unit) => [line('a', { barcode: OIL, unit })];
const asksQuantity = (text, lines) =>
    matchScan(text, { lineIndex: indexLines(lines), boxIndex: indexBoxLinks([]), receivedOf: () => 0 })
        .asksQuantity;

describe('GS1 labels', () => {
    const LABELS = [
        ['a DataMatrix', `]d201${OIL_14}1729063010A1${GS}21S9`, 'pcs', 'unit a+1'],
        ['a leading separator', `${GS}01${OIL_14}`, 'pcs', 'unit a+1'],
        ['brackets', `(02) ${OIL_14} (37) 18 (10) B7`, 'pcs', 'box a+18'],
        ['the GTIN last', `10B7${GS}3718${GS}02${OIL_14}`, 'pcs', 'box a+18'],
        ['a pallet number first', `00${gtin('34006381000000001')}02${OIL_14}370096`, 'pcs', 'box a+96'],
        ['a variable count', `01${OIL_14}3007`, 'pcs', 'box a+7'],
        ['a count of nothing', `02${OIL_14}370`, 'pcs', 'unit a+1'],
        ['a count that can end in one place only', `02${OIL_14}371810B7`, 'pcs', 'box a+18'],
        ['a count that can end in two places', `02${OIL_14}37181055`, 'pcs', 'unit a+1'],
        ['a lost separator before the GTIN', `10B701${OIL_14}`, 'pcs', 'unit a+1'],
        ['a lot that looks like a count', `01${OIL_14}10B3024`, 'pcs', 'unit a+1'],
        ['a lot that looks like a weight', `01${OIL_14}10B3103001500`, 'kg', 'unit a+1'],
        ['an unlisted field', `01${OIL_14}31020015008999X`, 'kg', 'unit a+15'],
        ['pounds', `01${OIL_14}3202001000`, 'kg', 'unit a+4.536'],
        ['a gross weight', `01${OIL_14}3303001500`, 'kg', 'unit a+1'],
        ['litres', `01${OIL_14}3152000075`, 'l', 'unit a+0.75'],
        ['litres on a kg line', `01${OIL_14}3152000075`, 'kg', 'unit a+1'],
        ['a weight and a count, by weight', `02${OIL_14}3103006250374`, 'kg', 'box a+6.25'],
        ['a weight and a count, by the piece', `02${OIL_14}3103006250374`, 'pcs', 'box a+4'],
        [
            'a Digital Link with a weight',
            `https://x.example/p/01/${OIL}/10/B?3103=000420`,
            'kg',
            'unit a+0.42',
        ],
        ['a Digital Link in capitals', `]Q1HTTPS://X.EXAMPLE/01/${OIL_14}?30=6`, 'pcs', 'box a+6'],
        ['another link', `https://x.example/item/${OIL_14}`, 'pcs', 'unknown'],
        ['a wrong check digit', `01${OIL_14.slice(0, -1)}0`, 'pcs', 'unknown'],
        ['two labels run together', `01${OIL_14}010${RICE}`, 'pcs', 'unknown'],
    ];
    for (const [name, text, unit, expected] of LABELS) {
        test(name, () => assert.equal(scan(text, oilIn(unit)), expected));
    }

    test('whatever stands in for the separator ends a field', () => {
        for (const separator of [GS, '<GS>', '{gs}', '[GS]', '\\x1d', '~', '|', '^]', '#', ' ', '␝']) {
            assert.equal(scan(`02${OIL_14}1077${separator}3718`, oilIn('pcs')), 'box a+18', separator);
        }
    });

    test('a linked box multiplies by a count of boxes, and yields to a count of pieces', () => {
        const links = [{ boxBarcode: `01${OIL_CASE}10OLD`, productId: 'product-a', piecesPerBox: 12 }];
        assert.equal(scan(`01${OIL_CASE}10NEW`, oilIn('pcs'), links), 'box a+12');
        assert.equal(scan(`02${OIL_CASE}375`, oilIn('pcs'), links), 'box a+60');
        assert.equal(scan(`01${OIL_CASE}3010`, oilIn('pcs'), links), 'box a+10');
        assert.equal(scan(`01${OIL_CASE}3103009870`, oilIn('kg'), links), 'box a+9.87');
    });

    test('the quantity field is offered when 1 stands in for a weight or a count', () => {
        assert.equal(asksQuantity(OIL, oilIn('kg')), true);
        assert.equal(asksQuantity(`02${OIL_14}37181055`, oilIn('pcs')), true);
        assert.equal(asksQuantity(`01${OIL_14}3103001500`, oilIn('kg')), false);
        assert.equal(asksQuantity(OIL, oilIn('pcs')), false);
    });
});

describe('scale labels', () => {
    const label = (value, item = '2104711') => gtin(item + value);
    const taught = (barcode) => [line('a', { unit: 'kg', barcodes: [barcode] })];
    const usual = (code) => scaleLabelChoices(code).weights[0];

    test('a weight is never read from a label that was not taught', () => {
        assert.equal(scan(label('01250'), taught(label('00000'))), 'unknown');
        assert.equal(scan(label('01250'), taught(label('01250'))), 'unit a+1');
    });

    test('once one weight is confirmed, that item’s labels count by themselves', () => {
        const { weight, barcode } = usual(label('01250'));
        assert.equal(weight, 1.25);
        assert.equal(scan(label('12075'), taught(barcode)), 'unit a+12.075');
        assert.equal(scan(label('01250', '2104712'), taught(barcode)), 'unknown');
        assert.equal(barcodeKey(barcode), barcode);
        assert.equal(describeBarcode(barcode), 'Scale labels 2104711…');
    });

    test('a digit that verifies the weight is not read as part of it', () => {
        const { weight, barcode } = usual(label('92875'));
        assert.equal(weight, 2.875);
        assert.equal(scan(label('61000'), taught(barcode)), 'unit a+1');
    });

    test('a label that leaves the verifying digit in doubt teaches nothing about it', () => {
        const { barcode } = usual(label('01004'));
        assert.equal(scan(label('00500'), taught(barcode)), 'unit a+0.5');
        assert.equal(scan(label('92875'), taught(barcode)), 'unknown');
    });

    test('a twelve-digit label may be in pounds', () => {
        const { weights } = scaleLabelChoices(gtin('20471100250'));
        assert.deepEqual(
            weights.map(({ weight }) => weight),
            [0.25, 1.134, 2.5],
        );
    });

    test('labels that carry a price add 1 and offer the quantity field', () => {
        const lines = taught(scaleLabelChoices(label('00499')).weightless);
        assert.equal(scan(label('00815'), lines), 'unit a+1');
        assert.equal(asksQuantity(label('00815'), lines), true);
    });

    test('other codes are no scale labels', () => {
        for (const code of [OIL, gtin('2012345'), gtin('2400638133393'), 'K7']) {
            assert.equal(scaleLabelChoices(code), null);
        }
    });
});
