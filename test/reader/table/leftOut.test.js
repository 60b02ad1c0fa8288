import assert from 'node:assert/strict';
import { test } from 'node:test';
import { packSizeIn, reasonToLeaveOut } from '../../../server/reader/table/index.js';
import { inShort, reads, readTyped } from './typedPage.js';

const reasons = ({ leftOut }) =>
    leftOut.map(({ description, quantity, reason }) => [description, quantity, reason]);

test('leaves out charges and goods that were not shipped, and says why', () => {
    const result = readTyped(`
Code    Description            Ordered   Shipped    Price    Amount
A1      Sparkling water             10        10     0.80      8.00
A2      Still water                  6         0     0.70      0.00
A3      Tonic water                  4               0.90
D1      Crate deposit                1         1     3.00      3.00
A9      Ginger ale                  -2        -2     1.00     -2.00
        Loyalty discount                                      -0.50
        Delivery charge                                        4.00
                                              Total           12.50`);
    assert.deepEqual(result.lines.map(inShort), ['A1 | Sparkling water | 10 pcs']);
    assert.deepEqual(reasons(result), [
        ['Still water', 6, 'not-shipped'],
        ['Tonic water', 4, 'not-shipped'],
        ['Crate deposit', 1, 'deposit'],
        ['Ginger ale', 2, 'return'],
        ['Loyalty discount', 1, 'discount'],
        ['Delivery charge', 1, 'freight'],
    ]);
    assert.equal(result.mayMissLines, false);
});

test('leaves out a second table that is titled as returns', () => {
    const heading = 'Code    Description        Qty    Price    Amount';
    const result = readTyped([
        `${heading}\nB10     Oat bar             24     0.50     12.00`,
        `Sales Returns\n${heading}\nB22     Nut bar              3     0.60      1.80`,
    ]);
    assert.deepEqual(result.lines.map(inShort), ['B10 | Oat bar | 24 pcs']);
    assert.deepEqual(reasons(result), [['Nut bar', 3, 'return']]);
});

test('leaves out goods that are listed under a title as still to come', () => {
    const result = readTyped(`
Artikel   Bezeichnung          Menge
4410      Kopierpapier            20

Rückstand
4472      Heftklammern             5`);
    assert.deepEqual(result.lines.map(inShort), ['4410 | Kopierpapier | 20 pcs']);
    assert.deepEqual(reasons(result), [['Heftklammern', 5, 'not-shipped']]);
});

reads(
    'a document whose every quantity is negative as goods, doubted',
    `
Code    Description        Qty    Price    Amount
B10     Oat bar            -24     0.50    -12.00
B22     Nut bar             -3     0.60     -1.80`,
    ['B10 | Oat bar | 24 pcs?', 'B22 | Nut bar | 3 pcs?'],
);

test('tells charges from goods with like names', () => {
    const expected = {
        'Shipping & Handling': 'freight',
        'Frais de port': 'freight',
        ΜΕΤΑΦΟΡΙΚΑ: 'freight',
        'DHL Versand': 'freight',
        'Pfand 20 x 0,5 l': 'deposit',
        'Fuel surcharge': 'fee',
        'Sconto 5%': 'discount',
        'Shipping labels': null,
        'Port wine': null,
        'Cola incl. deposit': null,
        'Cola zzgl. Pfand': null,
        'Emballage cadeau kraft': null,
        'Transport trolley': null,
        'Tax disc holder': null,
    };
    for (const [description, reason] of Object.entries(expected)) {
        assert.equal(reasonToLeaveOut({ description, quantity: 1 }), reason, description);
    }
});

test('finds the size of a pack in a description, but not a measurement', () => {
    const expected = {
        'Cola 24x33cl': 24,
        'Νερό 6 x 1,5 lt': 6,
        'Coffee 125G*8': 8,
        'Agua 12U.': 12,
        'Bag 30x40': undefined,
        'Rice 500 g': undefined,
    };
    for (const [description, size] of Object.entries(expected)) {
        assert.equal(packSizeIn(description), size, description);
    }
});

reads(
    'goods with barcodes whose names open as charges do',
    `
EAN              Description                 Qty    Price    Amount
9520000000011    Postage stamps, book of 8    12     5.00     60.00
9520000000028    Freight labels, roll          4     3.00     12.00
                 Postage                       1     4.00      4.00`,
    ['9520000000011 | Postage stamps, book of 8 | 12 pcs', '9520000000028 | Freight labels, roll | 4 pcs'],
);
