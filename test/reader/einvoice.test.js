import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findEinvoice } from '@tallybay/server/reader/einvoice/index.js';
import { openPdf } from '@tallybay/server/reader/pdf/index.js';
import { parseXml } from '@tallybay/server/xml.js';
import fc from 'fast-check';
import { drawPdf } from '../fixtures/documents/index.js';
import { EINVOICE_HEADER, facturX, ubl, zugferd1 } from '../fixtures/einvoices/index.js';

const read = (...xmls) => findEinvoice(xmls.map((xml) => ({ content: Buffer.from(xml) })));
const summary = (rows, field) => rows.map((row) => [row.description, row[field]]);
const TEA = { name: 'Green tea', quantity: 12 };

for (const [dialect, write] of Object.entries({ facturX, zugferd1, ubl })) {
    test(`${dialect}: the header and lines are exact`, () => {
        const { header, table } = read(
            write([
                { name: 'Quark\n  Vanille', quantity: '50.0000', code: '007', gtin: '2000000000015' },
                { name: 'Steak', quantity: '5.250', unit: 'KGM', gtin: 'NOT-A-GTIN' },
                { name: 'Wasser 12 x 1,0l', quantity: 3, unit: 'XCT' },
            ]),
        );
        const sure = { confidence: 1, doubts: [], region: null };
        assert.deepEqual(header, { ...EINVOICE_HEADER, isCreditNote: false });
        assert.deepEqual(table.lines, [
            {
                code: '007',
                barcode: '2000000000015',
                description: 'Quark Vanille',
                quantity: 50,
                unit: 'pcs',
                ...sure,
            },
            { code: 'NOT-A-GTIN', barcode: null, description: 'Steak', quantity: 5.25, unit: 'kg', ...sure },
            {
                code: '',
                barcode: null,
                description: 'Wasser 12 x 1,0l',
                quantity: 3,
                unit: 'case',
                packSize: 12,
                ...sure,
            },
        ]);
    });

    test(`${dialect}: rows that are not goods are left out with their reason`, () => {
        const { table } = read(
            write([
                TEA,
                { name: 'Pfand', quantity: 20 },
                { name: 'Versandkosten', quantity: 1 },
                { name: 'Jam', quantity: 0 },
                { name: 'Rye', quantity: -2, amount: -4 },
            ]),
        );
        assert.deepEqual(summary(table.lines, 'quantity'), [['Green tea', 12]]);
        assert.deepEqual(summary(table.leftOut, 'reason'), [
            ['Pfand', 'deposit'],
            ['Versandkosten', 'freight'],
            ['Jam', 'not-shipped'],
            ['Rye', 'return'],
        ]);
    });

    test(`${dialect}: a credit note is known by its type or by its turned signs`, () => {
        for (const xml of [
            write([TEA], { type: 381 }),
            write([{ ...TEA, quantity: -12, amount: -10 }], { total: -10 }),
        ]) {
            const { header, table } = read(xml);
            assert.equal(header.isCreditNote, true);
            assert.deepEqual(summary(table.lines, 'quantity'), [['Green tea', 12]]);
        }
    });
}

test('subtotals and a bundle’s listed parts are not lines', () => {
    const { table } = read(
        facturX([
            { id: 1, role: 'GROUP', name: 'Hardware', quantity: 1 },
            { id: 11, parent: 1, role: 'DETAIL', name: 'Printer', quantity: 2 },
            { id: 2, role: 'DETAIL', name: 'Gift basket', quantity: 4 },
            { id: 21, parent: 2, role: 'INFORMATION', name: 'Honey', quantity: 8 },
        ]),
    );
    assert.deepEqual(summary(table.lines, 'quantity'), [
        ['Printer', 2],
        ['Gift basket', 4],
    ]);
});

test('a code or barcode that stands only in the name is found', () => {
    const names = [
        '[TEA_12] Green tea',
        '*55102* Jam',
        'Rye, Art.-Nr. 4711, EAN: 2000000000015',
        '(Organic) Figs 500g',
    ];
    const { lines } = read(ubl(names.map((name) => ({ name, quantity: 1 })))).table;
    assert.deepEqual(summary(lines, 'code'), [
        ['Green tea', 'TEA_12'],
        ['Jam', '55102'],
        [names[2], '4711'],
        [names[3], ''],
    ]);
    assert.equal(lines[2].barcode, '2000000000015');
});

test('a stated pack size stands beside the cases billed', () => {
    const [{ quantity, unit, packSize }] = read(ubl([{ ...TEA, unit: 'XBX', packSize: 24 }])).table.lines;
    assert.deepEqual([quantity, unit, packSize], [12, 'case', 24]);
});

test('a heading row is skipped; a missing quantity or a unit that cannot be counted is highlighted', () => {
    const { lines } = read(
        ubl([{ name: 'Drinks', amount: 0 }, { name: 'Ladder' }, { name: 'Turf', quantity: 3, unit: 'MTK' }]),
    ).table;
    assert.deepEqual(summary(lines, 'confidence'), [
        ['Ladder', 0.5],
        ['Turf', 0.5],
    ]);
    assert.match(lines[1].doubts[0], /3 m²/);
});

test('the invoice is found among other attachments, with or without prefixes and a byte order mark', () => {
    const unprefixed = `\ufeff${ubl([TEA]).replaceAll('x:', '')}`;
    assert.equal(read('<timesheet/>', '<Invoice><broken></Invoice>', unprefixed).table.lines.length, 1);
});

test('sub-lines with amounts stand in for their parent, and those without do not', () => {
    const { lines } = read(
        ubl([
            { name: 'Order 12', quantity: 1, parts: [{ name: 'Shelf 1', quantity: 1, parts: [TEA] }] },
            { name: 'Gift basket', quantity: 4, parts: [{ name: 'Honey', quantity: 8, amount: 0 }] },
        ]),
    ).table;
    assert.deepEqual(summary(lines, 'quantity'), [
        ['Green tea', 12],
        ['Gift basket', 4],
    ]);
});

test('the seller’s code goes before the buyer’s, and a name that is only a code gets its description', () => {
    const { lines } = read(
        ubl([
            { ...TEA, buyersCode: '900' },
            { name: '[J-1] Jam', quantity: 1, buyersCode: '901' },
            { name: 'R-7', code: 'R-7', description: 'Rye crackers', quantity: 1, gtin: '2 000000 000015' },
        ]),
    ).table;
    assert.deepEqual(summary(lines, 'code'), [
        ['Green tea', '900'],
        ['Jam', 'J-1'],
        ['R-7 Rye crackers', 'R-7'],
    ]);
    assert.equal(lines[2].barcode, '2000000000015');
});

test('a reversed discount does not make returns of a cancelled invoice’s goods', () => {
    const rows = [
        { ...TEA, quantity: -12, amount: -10 },
        { name: 'Discount', quantity: 1, amount: 2 },
    ];
    assert.deepEqual(summary(read(facturX(rows, { total: -8 })).table.lines, 'quantity'), [
        ['Green tea', 12],
    ]);
});

test('a package code without its X and a kit are counted as pieces', () => {
    const { lines } = read(zugferd1(['BO', 'KT'].map((unit) => ({ ...TEA, unit })))).table;
    assert.deepEqual(
        lines.map(({ unit, confidence }) => [unit, confidence]),
        [
            ['pcs', 1],
            ['pcs', 1],
        ],
    );
});

test('other encodings, an envelope and the first ZUGFeRD’s early root are read', () => {
    const cheese = [{ name: 'Bergkäse', quantity: 2 }];
    for (const xml of [
        Buffer.from(facturX(cheese).replace('UTF-8', 'ISO-8859-1'), 'latin1'),
        Buffer.from(`\ufeff${facturX(cheese).replace('UTF-8', 'UTF-16')}`, 'utf16le'),
        facturX(cheese).replace('UTF-8', 'utf-16'),
        `${ubl(cheese).replace('?>', '?><StandardBusinessDocument><StandardBusinessDocumentHeader/>')}</StandardBusinessDocument>`,
        zugferd1(cheese).replaceAll('CrossIndustryDocument', 'Invoice'),
    ]) {
        assert.deepEqual(summary(read(xml).table.lines, 'quantity'), [['Bergkäse', 2]]);
    }
});

test('XML that is pinned to the page is found', async () => {
    const file = { src: Buffer.from(facturX([TEA])), name: 'invoice data' };
    const pdf = await openPdf(await drawPdf((page) => page.fileAnnotation(10, 10, 10, 10, file)));
    const attachments = await pdf.attachments();
    await pdf.close();
    assert.deepEqual(summary(findEinvoice(attachments).table.lines, 'quantity'), [['Green tea', 12]]);
});

test('XML with a DOCTYPE or absurd nesting is not parsed', () => {
    assert.equal(parseXml('<!DOCTYPE a [<!ENTITY name "text">]><a>&name;</a>'), null);
    assert.equal(parseXml('<a>'.repeat(5000) + '</a>'.repeat(5000)), null);
});

test('XML with any piece cut out gives nothing or well-formed lines', () => {
    const xml = facturX([TEA, { name: 'Jam', quantity: 6, code: 'J1' }]);
    fc.assert(
        fc.property(fc.nat(xml.length), fc.nat(60), (from, length) => {
            for (const { description, quantity } of read(xml.slice(0, from) + xml.slice(from + length))?.table
                .lines ?? []) {
                assert.ok(description && quantity > 0);
            }
        }),
        { seed: 4, numRuns: 300 },
    );
});
