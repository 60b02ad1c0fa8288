import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TRUSTED_CONFIDENCE } from '@tallybay/rules';
import { readTable } from '../../../server/reader/table/index.js';
import { readTyped, typedPage } from './typedPage.js';

const INVOICE = `
Code     EAN             Description        Qty    Price    Amount
0A4410   9520000000011   Whole milk          18     1.30     23.40
0A4472   9520000000028   Salted butter        6     1.95     11.70
0A4503   9520000000066   Double cream         3     2.10      6.30
0A4680   9520000000042   Plain yoghurt       12     0.55      6.60
                                                   Total     48.00`;

/** The lines of the invoice when OCR reads `printed` as `read`. */
const withSlip = (printed, read) => readTyped(INVOICE.replace(printed, read), 'ocr');

test('trusts lines that multiply out and add up to the total', () => {
    const { lines, mayMissLines } = readTyped(INVOICE, 'ocr');
    assert.deepEqual(
        lines.map(({ confidence, doubts }) => [confidence, doubts]),
        Array(4).fill([0.99, []]),
    );
    assert.equal(mayMissLines, false);
});

test('gives the strip of the page that each line came from', () => {
    assert.deepEqual(readTyped(['', INVOICE]).lines[0].region, {
        page: 1,
        left: 0,
        top: 0.0217,
        right: 0.44,
        bottom: 0.03,
    });
});

test('says that a line may be missing when the amounts fall short of the total', () => {
    assert.equal(withSlip(/0A4503.*\n/, '').mayMissLines, true);
});

test('works out a misread quantity from price and amount, and highlights it', () => {
    const { quantity, confidence, doubts } = withSlip('   6  ', '   8  ').lines[1];
    assert.equal(quantity, 6);
    assert.ok(confidence < TRUSTED_CONFIDENCE);
    assert.deepEqual(doubts, ['The quantity was worked out from the price and the amount.']);
});

for (const [what, printed, read] of [
    ['a missed quantity when the total agrees', '   6  ', '      '],
    ['a quantity with a pen tick', '   6  ', '   6✓ '],
    ['a quantity beside a misread price', '1.95', '1.85'],
    ['a quantity beside an amount that lost its point', '11.70', ' 1170'],
    ['a quantity beside a price that is split at its point', ' 1.95', '1. 95'],
]) {
    test(`recovers ${what}`, () => {
        const { lines, mayMissLines } = withSlip(printed, read);
        assert.deepEqual(
            [lines[1].code, lines[1].quantity, lines[1].doubts, mayMissLines],
            ['0A4472', 6, [], false],
        );
    });
}

test('never trusts a barcode whose check digit fails', () => {
    const { confidence, doubts } = withSlip('9520000000066', '9520000000086').lines[2];
    assert.ok(confidence < TRUSTED_CONFIDENCE);
    assert.match(doubts[0], /barcode/);
});

test('highlights a row whose figures cannot be made to agree', () => {
    const { quantity, doubts } = withSlip('11.70', '47.13').lines[1];
    assert.deepEqual([quantity, doubts], [6, ['Quantity times price does not give the amount.']]);
});

test('highlights a code that OCR was unsure of', () => {
    const page = typedPage(INVOICE, 'ocr');
    page.words.find(({ text }) => text === '0A4503').confidence = 0.5;
    assert.deepEqual(readTable([page]).lines[2].doubts, ['The code was hard to read.']);
});

const NO_INVOICES = {
    'a blank page': '',
    'a letter': `Dear customer,
From 1 March the price of each item and the quantity in a case will change.
Orders of 2 or more pallets, at 150.00 each, ship free within 3 days.
Call 0113 496 0000 between 9.00 and 17.30.`,
    'a timetable': `Stop           Mon     Tue     Wed
High Street   7.15    7.20    7.15
Station       7.32    7.40    7.32
Hospital      8.05    8.10    8.05`,
    'a menu': `Tomato soup      4.50
Fish pie        11.00
Apple tart       5.25`,
    'a tax summary': `Rate      Net amount     VAT      Total
20%           100.00    20.00    120.00
5%             40.00     2.00     42.00
Total         140.00    22.00    162.00`,
};

for (const [what, text] of Object.entries(NO_INVOICES)) {
    test(`finds no lines in ${what}`, () =>
        assert.deepEqual(readTyped(text), { lines: [], leftOut: [], mayMissLines: false }));
}
