import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pack, unpack } from '@tallybay/dev/papers/packing.js';
import { learn } from '@tallybay/dev/tableTraining/learn.js';
import fc from 'fast-check';
import { findTables, readTable } from '../../../server/reader/table/index.js';
import { chanceOf, countChanceOf } from '../../../server/reader/table/opinion/chances.js';
import { chancesOf, PARTS, summed, weightsIn } from '../../../server/reader/table/opinion/network.js';
import { traitsIn } from '../../../server/reader/table/opinion/traits.js';
import { makeInvoice } from '../../fixtures/invoices/index.js';
import { inShort, reads, readTyped, typedPage } from './typedPage.js';

const INVOICE = `
Code      Description            Lot       Qty    Price    Amount
GT-4410   Green tea, loose       26031       4     2.50     10.00
BT-5220   Black tea bags         26077      12     1.50     18.00
WT-6370   White tea              26102       3     6.00     18.00
                                                  Total     46.00`;

const tokensOf = (text) => findTables([typedPage(text)]).rows.flatMap(({ tokens }) => tokens);

test('the network tells codes, names and counts from lots, prices and headings', () => {
    const likely = (chance) =>
        tokensOf(INVOICE)
            .filter((token) => chance(token) > 0.5)
            .map(({ text }) => text)
            .join(' ');
    assert.equal(
        likely((token) => chanceOf(token, 'code')),
        'GT-4410 BT-5220 WT-6370',
    );
    assert.equal(
        likely((token) => chanceOf(token, 'name')),
        'Green tea, loose Black tea bags White tea',
    );
    assert.equal(likely(countChanceOf), '4 12 3');
});

test('the chances of any word add up to one', () => {
    const word = fc.oneof(
        fc.string({ unit: 'grapheme', maxLength: 6 }),
        fc.constantFrom('other', '__proto__', '1e400', '0'),
    );
    fc.assert(
        fc.property(word, fc.nat(INVOICE.length), (text, at) => {
            for (const { chances } of tokensOf(`${INVOICE.slice(0, at)} ${text} ${INVOICE.slice(at)}`)) {
                assert.ok(Math.abs(chances.reduce((a, b) => a + b) - 1) < 1e-6);
            }
        }),
        { seed: 6, numRuns: 40 },
    );
});

test('training on a few papers teaches it the parts of another', async () => {
    const [unseen, ...invoices] = await Promise.all(
        Array.from({ length: 8 }, (_, seed) =>
            makeInvoice({ seed, layout: 'plain', language: 'en', lineCount: 4 }),
        ),
    );
    const weights = weightsIn(learn(invoices.map(({ pages, label }) => ({ pages, lines: label.lines }))));
    const { rows, headings, tables } = findTables(unseen.pages);
    const [{ row, count, code }] = tables[0].items;
    const { shared, own } = traitsIn(rows, headings)(row);
    const partOf = (token) => {
        const vectors = [...shared, ...own[row.tokens.indexOf(token)]].map((trait) => weights.get(trait));
        return PARTS[chancesOf(summed(vectors.filter(Boolean)), weights).findIndex((chance) => chance > 0.5)];
    };
    const codeToken = row.tokens.find(({ text }) => text === code);
    assert.deepEqual([codeToken, count.token, row.tokens.at(-1)].map(partOf), ['code0', 'quantity', 'other']);
});

test('the words of a paper come back from packing, to a tenth of a point', () => {
    const tenths = fc.nat(9000).map((steps) => steps / 10);
    const word = fc.record(
        {
            left: tenths,
            top: tenths,
            right: tenths,
            bottom: tenths,
            text: fc.string({ minLength: 1 }),
            confidence: fc.constantFrom(1, 0.875),
            style: fc.constantFrom('#000000', '#666666 bold'),
            order: fc.nat(5000),
        },
        { noNullPrototype: true },
    );
    fc.assert(
        fc.property(fc.array(word), (words) => {
            assert.deepEqual(unpack(JSON.parse(JSON.stringify(pack(words)))), words);
        }),
        { seed: 8, numRuns: 30 },
    );
});

reads(
    'places on the shelf under an unknown heading as no codes',
    `
Bac    Géo     Cdé   Livré   Désignation                CIP              PU HT    Net HT
4471   A12C     30      30   SIROP TOUX SECHE 150ML     9520000000011     1,00     30,00
4471   B02A      4       4   COMPRESSES STERILES        9520000000028     1,50      6,00
4471   K14F      2       1   THERMOMETRE DIGITAL        9520000000042     8,00      8,00`,
    [
        '9520000000011 | SIROP TOUX SECHE 150ML | 30 pcs',
        '9520000000028 | COMPRESSES STERILES | 4 pcs',
        '9520000000042 | THERMOMETRE DIGITAL | 1 pcs',
    ],
);

test('of two columns of codes with no headings, the other is named in a doubt', () => {
    const { lines } = readTyped(`
INVOICE 4471
HT-4011   TX-9082   Hand towel         10    2.50    25.00
BM-4037   TX-9117   Bath mat            4    6.00    24.00
FC-4102   TX-9240   Face cloth         20    0.50    10.00`);
    assert.deepEqual(
        lines.map(({ code, doubts }) => [code, /could also be (.*)\./.exec(doubts.join())?.[1]].sort()),
        [
            ['HT-4011', 'TX-9082'],
            ['BM-4037', 'TX-9117'],
            ['FC-4102', 'TX-9240'],
        ],
    );
});

test('a remark in other type is no part of a name, and the rest of a long name is', () => {
    const page = typedPage(`
Code      Description                    Qty    Price    Amount
GT-4410   Green tea with jasmine in a      4     2.50     10.00
          gift tin
BT-5220   Breakfast tea, strong           12     1.50     18.00
          Replaces line 2 of order 4471 dated 12/03
WT-6370   White tea                        3     6.00     18.00`);
    const remark = page.words.find(({ text }) => text === 'Replaces');
    for (const word of page.words) word.style = word.top === remark.top ? '#000000 italic' : '#000000';
    assert.deepEqual(readTable([page]).lines.map(inShort), [
        'GT-4410 | Green tea with jasmine in a gift tin | 4 pcs',
        'BT-5220 | Breakfast tea, strong | 12 pcs',
        'WT-6370 | White tea | 3 pcs',
    ]);
});
