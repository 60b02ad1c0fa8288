import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withBarcode } from '@tallybay/rules';
import planImport from '@tallybay/server/transfer/productList/planImport.js';
import fc from 'fast-check';
import { ean } from '../fixtures/receipts.js';

const NOTHING = { suppliers: [], products: [], boxLinks: [] };
const HEADINGS = 'Code,Description,Barcode,Supplier,Box barcode,Pieces';
const ROWS = `0042,Crème fraîche,${ean(1)},Olive Grove,${ean(90)},12\nB7,"Pizza 12"", thin",036000291452,,,`;
const CLEAN = `${HEADINGS}\n${ROWS}\n`;

const plan = (file, catalogue = NOTHING, wantsSlices) =>
    planImport({ file: Buffer.from(file), catalogue: JSON.stringify(catalogue), wantsSlices });

function rowsOf(file) {
    const { preview, refusal } = plan(file);
    assert.deepEqual([refusal, preview.problems], [undefined, []], file);
    return preview.firstRows.map(({ row, ...fields }) => fields);
}

test('a clean list gives its rows', () => {
    assert.deepEqual(rowsOf(CLEAN), [
        {
            code: '0042',
            description: 'Crème fraîche',
            barcodes: [ean(1)],
            supplier: 'Olive Grove',
            boxBarcode: ean(90),
            pieces: 12,
        },
        {
            code: 'B7',
            description: 'Pizza 12", thin',
            barcodes: ['036000291452'],
            supplier: '',
            boxBarcode: '',
            pieces: null,
        },
    ]);
});

test('a list as people save it gives the same rows', () => {
    const separatedBy = (separator) => CLEAN.replace(/,(?! )/g, separator);
    const files = [
        ...[';', '\t', '|', ', '].map(separatedBy),
        `sep=;\n${separatedBy(';')}`,
        `\ufeffProduct list, January\n\n${CLEAN}`,
        ...['\r\n', '\r', '\n\n', '\n,,,,,\n', ',\n'].map((end) => CLEAN.replaceAll('\n', end)),
        `${HEADINGS.toUpperCase()}\n${ROWS}`,
        `${CLEAN}${HEADINGS}`,
        CLEAN.replace('0042', '="0042"').replace(ean(1), `'${ean(1)}`),
        CLEAN.replace(ean(1), `${ean(1)}.00`).replace(',12\n', ',12.0\n'),
        CLEAN.replace(ean(1), '9 520000 000011').replace(',12\n', ',12 pcs\n'),
        CLEAN.replace('036000291452,,,', '36000291452,-,N/A,1'),
        CLEAN.replace('036000291452,,,', '036000291452,#REF!,#NV,500 g').replace(',12\n', ',12 x 330 ml\n'),
        CLEAN.replace('0042', '\u200b0042').replace(ean(1), `\u202d${ean(1)}\u202c`),
        CLEAN.replace(', thin', ',\nthin'),
    ];
    for (const file of files) assert.deepEqual(rowsOf(file), rowsOf(CLEAN), file);
});

test('headings are understood in nine languages', () => {
    const headings = [
        'item_no,ProductName,EAN/UPC,Vendor,Case GTIN,Units per case',
        'ΚΩΔΙΚΟΣ ΕΙΔΟΥΣ,Περιγραφή,Barcode,Προμηθευτής,Barcode κιβωτίου,Τεμ./κιβ.',
        'Art.-Nr.,Artikelbezeichnung,EAN,Lieferantenname,Karton-EAN,Stück pro Karton',
        'Référence,Désignation,Code-barres,Fournisseur,Code-barres colis,PCB',
        'Código,Descripción,Código de barras,Proveedor,Código de barras de la caja,Unidades por caja',
        'Cód. artigo,Descrição,Código de barras,Fornecedor,DUN-14,Qtd. por caixa',
        'Codice articolo,Descrizione,Codice a barre,Fornitore,EAN cartone,Pezzi per cartone',
        'Artikelnummer,Omschrijving,Streepjescode,Leverancier,Barcode omdoos,Stuks per doos',
        'Indeks,Nazwa towaru,Kod kreskowy,Dostawca,Kod kreskowy kartonu,Sztuk w kartonie',
    ];
    for (const heading of headings) assert.deepEqual(rowsOf(`${heading}\n${ROWS}`), rowsOf(CLEAN), heading);
});

test('other columns are passed over', () => {
    const { columns } = plan(
        'No,Tax code,SKU,Supplier SKU,Category name,Name,Quantity,Barcode (unit)\n1,S,2,3,a,b,4,',
    ).preview;
    assert.deepEqual(columns, { code: 'Supplier SKU', description: 'Name', barcode: 'Barcode (unit)' });
});

test('the pieces in a box are never taken from the stock or an item’s size', () => {
    const piecesIn = (headings, cells) =>
        plan(`Name,UPC,Case UPC,${headings}\nCola,${ean(1)},${ean(90)},${cells}`).preview.firstRows[0]
            ?.pieces;
    for (const headings of [
        'Size,Pack',
        'Quantity,Per box',
        'Qty,Pieces',
        'Pack size,Case qty',
        'Inhalt,VPE',
    ]) {
        assert.equal(piecesIn(headings, '330,24'), 24, headings);
    }
    for (const heading of ['Case size', 'Qty', 'Kartoninhalt', 'Ilość w opak.', 'Case pack']) {
        assert.equal(piecesIn(heading, '24'), 24, heading);
    }
    assert.equal(piecesIn('Size', '330'), undefined);
});

test('each bad row is named, and the good ones stay', () => {
    const cases = [
        ['C,Tea,5.2E+12', /shortened the barcode to “5.2E\+12”/],
        ['C,Tea,,,"1,52E+13",6', /shortened the box barcode/],
        ['1.2E+11,Tea,', /shortened the code/],
        ['C,Tea,5201230000000', /“5201230000000” has a wrong digit/],
        ['C,Tea,ask Nikos', /“ask Nikos” is not one/],
        [`C,,${ean(2)}`, /no description/],
        [',Total', /neither a code nor a barcode/],
        [`C,Tea, green,${ean(2)},,,`, /more cells/],
        [`C,Tea,,,${ean(91)},`, /not the pieces/],
        [`C,Tea,,,${ean(91)},1.000`, /not “1.000”/],
        [`C,Tea,${ean(2)},,0${ean(2)},6`, /same barcode as a single item/],
        [`b7,Tea,${ean(2)}`, /code of another product on row 3/],
        ['C,Tea,0036000291452', /barcode of another product on row 3/],
        [`C,Tea,${ean(90)}`, /barcode of a box on row 2/],
        [`C,Tea,,,${ean(90)},12`, /box of another product on row 2/],
    ];
    for (const [row, message] of cases) {
        const { counts, problems } = plan(`${CLEAN}\n${row}`).preview;
        assert.deepEqual([counts.added, counts.problems, problems[0]?.row], [2, 1, 5], row);
        assert.match(problems[0].message, message);
    }
});

test('a file that cannot be read is refused with its cause', () => {
    assert.match(plan(Buffer.from(CLEAN, 'latin1')).refusal, /Line 2 .* not UTF-8/);
    assert.match(plan(Buffer.from(CLEAN, 'utf16le')).refusal, /not UTF-8/);
    assert.match(plan(' \n').refusal, /empty/);
    assert.match(plan(ROWS).refusal, /No row of headings/);
    assert.match(plan(HEADINGS).refusal, /no rows/);
    assert.match(plan(`${CLEAN}C,"Tea,\nD,Milk,`).refusal, /Row 4 opens a quotation mark/);
    assert.match(plan(`${CLEAN}C,"Tea,${ean(2)},,,\nD,Pipe 3",${ean(3)},,,`).refusal, /Row 4 opens a quot/);
});

test('no file makes the reader throw', () => {
    const noise = fc
        .array(fc.constantFrom(...'",;\n\r\t =a1', ean(1), HEADINGS))
        .map((parts) => parts.join(''));
    const property = fc.property(noise, noise, (above, below) => {
        const { preview, refusal } = plan(`${above}\n${HEADINGS}\n${below}`);
        assert.ok(preview ?? refusal);
    });
    fc.assert(property, { seed: 8, numRuns: 300 });
});

function imported(catalogue, file) {
    const slices = plan(file, catalogue, true).slices.map((slice) => JSON.parse(slice));
    const merged = (kind, key, merge = (record) => record) => {
        const records = new Map(catalogue[kind].map((record) => [record[key], record]));
        for (const record of slices.find((slice) => slice.kind === kind)?.records ?? []) {
            records.set(record[key], merge(record, records.get(record[key])));
        }
        // The database promises no order.
        return [...records.values()].reverse();
    };
    return {
        suppliers: merged('suppliers', 'id'),
        boxLinks: merged('boxLinks', 'boxBarcode'),
        products: merged('products', 'id', (change, known) =>
            change.barcodes.reduce(withBarcode, { ...change, barcodes: known?.barcodes ?? [] }),
        ),
    };
}

test('whatever a list holds, and whatever came before it, importing it twice changes nothing more', () => {
    const choices = [
        ['', 'A', 'a', 'B'],
        ['Green tea', 'GREEN TEA', 'Black tea', 'Milk'],
        ['', ean(1), ean(2), `${ean(1)} ${ean(3)}`],
        ['', 'Olive Grove', 'OLIVE GROVE LTD'],
        [',', ',6', `${ean(3)},6`, `${ean(90)},6`, `${ean(90)},12`],
    ];
    const list = fc
        .array(fc.tuple(...choices.map((values) => fc.constantFrom(...values))), {
            minLength: 1,
            maxLength: 6,
        })
        .map((rows) => [HEADINGS, ...rows].join('\n'));
    const property = fc.property(list, list, (earlier, file) => {
        assert.deepEqual(plan(file, imported(imported(NOTHING, earlier), file), true).slices, []);
    });
    fc.assert(property, { seed: 8, numRuns: 400 });
});
