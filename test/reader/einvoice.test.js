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
                { name: 'Jam', code: 'J1', quantity: 0, amount: 0 },
                { name: 'Bakery', quantity: 0, amount: 0 },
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

test('unit codes are known with or without their X, and "KG" is no keg', () => {
    const units = {
        BO: 'pcs',
        KT: 'pcs',
        XDR: 'pcs',
        ZZ: 'pcs',
        BC: 'case',
        XCB: 'case',
        KG: 'kg',
        ltr: 'l',
    };
    const { lines } = read(zugferd1(Object.keys(units).map((unit) => ({ ...TEA, unit })))).table;
    assert.deepEqual(
        lines.map(({ unit, confidence }) => confidence === 1 && unit),
        Object.values(units),
    );
});

test('goods with a name like a charge are kept and highlighted; plain charges are left out', () => {
    const doubtful = [
        { name: 'Postage stamps', quantity: 20 },
        { name: 'Port', quantity: 6, code: 'W-4' },
        { name: 'Freight train set', quantity: 1, code: 'T-9' },
        { name: 'Gutschein', quantity: 1 },
    ];
    const charges = [
        { name: 'Pfand Kiste 20 x 0,5l', quantity: 9, gtin: '2000000000015' },
        { name: 'Frais de port et emballage', quantity: 1, code: 'ZP' },
        { name: 'Versandkosten Inland', quantity: 1 },
    ];
    const { lines, leftOut } = read(facturX([{ ...TEA, code: 'T-1' }, ...doubtful, ...charges])).table;
    assert.deepEqual(
        summary(lines.slice(1), 'confidence'),
        doubtful.map(({ name }) => [name, 0.5]),
    );
    assert.deepEqual(
        leftOut.map(({ reason }) => reason),
        ['deposit', 'freight', 'freight'],
    );
});

test('numbers may be padded, signed, in exponent form or written as in the sender’s country', () => {
    const quantities = [' +0012.500 ', '1.25E+1', '12,5', '12.500-'];
    const { lines, leftOut } = read(
        ubl(quantities.map((quantity) => ({ ...TEA, quantity, unit: 'KGM' }))),
    ).table;
    assert.deepEqual(
        lines.map(({ quantity }) => quantity),
        [12.5, 12.5, 12.5],
    );
    assert.deepEqual(summary(leftOut, 'reason'), [['Green tea', 'return']]);
});

test('a lump sum with a quantity of 0, and a line that may be a note, are highlighted', () => {
    const rows = [
        { name: 'Shelving', quantity: 0 },
        { name: 'Our note 81 of 3 May', quantity: 1, amount: 0 },
    ];
    assert.deepEqual(
        summary(read(facturX(rows)).table.lines, 'confidence'),
        rows.map(({ name }) => [name, 0.5]),
    );
});

test('a subtotal is known without its role, or without links from its lines', () => {
    const { lines } = read(
        facturX([
            { id: 1, name: 'Drinks', quantity: 1 },
            { id: 2, parent: 1, ...TEA },
            { id: 3, role: 'GROUP', name: 'Spreads', quantity: 1 },
            { id: 3.1, name: 'Jam', quantity: 6 },
            { id: 4, parent: 3.1, name: 'Gift box', quantity: 6, amount: 3 },
        ]),
    ).table;
    assert.deepEqual(
        lines.map(({ description }) => description),
        ['Green tea', 'Jam', 'Gift box'],
    );
});

test('lines that do not make their stated total may be incomplete', () => {
    const mayMiss = (linesTotal) => read(facturX([TEA, TEA], { linesTotal })).table.mayMissLines;
    assert.deepEqual([20, 30].map(mayMiss), [false, true]);
});

test('a shop’s markup is taken out of a name, and a size in brackets is no code', () => {
    const names = [
        '<![CDATA[<p>Salt &amp; pepper<br/>mill</p>]]>',
        '(500g) Figs',
        'Ihre Art.-Nr.: 77120\nUnsere Art.-Nr.: RK-40\nRoggen',
    ];
    assert.deepEqual(summary(read(facturX(names.map((name) => ({ ...TEA, name })))).table.lines, 'code'), [
        ['Salt & pepper mill', ''],
        ['(500g) Figs', ''],
        ['Ihre Art.-Nr.: 77120 Unsere Art.-Nr.: RK-40 Roggen', 'RK-40'],
    ]);
});

test('other encodings, padding, an envelope and the first ZUGFeRD’s early root are read', () => {
    const cheese = [{ name: 'Bergkäse', quantity: 2 }];
    for (const xml of [
        Buffer.from(facturX(cheese).replace('UTF-8', 'ISO-8859-1'), 'latin1'),
        Buffer.from(`\ufeff${facturX(cheese).replace('UTF-8', 'UTF-16')}`, 'utf16le'),
        facturX(cheese).replace('UTF-8', 'utf-16'),
        `ï»¿<!-- export -->${facturX(cheese)}\0\0`,
        `${ubl(cheese).replace('?>', '?><StandardBusinessDocument><StandardBusinessDocumentHeader/>')}</StandardBusinessDocument>`,
        zugferd1(cheese).replaceAll('CrossIndustryDocument', 'Invoice'),
    ]) {
        assert.deepEqual(summary(read(xml).table.lines, 'quantity'), [['Bergkäse', 2]]);
    }
});

const ATTACHING = {
    'pinned to the page': (pdf, src) => pdf.fileAnnotation(10, 10, 10, 10, { src, name: 'invoice data' }),
    'associated with the document but not listed': (pdf, src) =>
        pdf.file(src, { name: 'a.xml', hidden: true }),
};

for (const [how, attach] of Object.entries(ATTACHING)) {
    test(`XML that is ${how} is found`, async () => {
        const pdf = await openPdf(await drawPdf((page) => attach(page, Buffer.from(facturX([TEA])))));
        const attachments = await pdf.attachments();
        await pdf.close();
        assert.deepEqual(summary(findEinvoice(attachments).table.lines, 'quantity'), [['Green tea', 12]]);
    });
}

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
