import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import spreadsheetRows from '@tallybay/server/transfer/spreadsheet.js';
import { resolveScan } from '@tallybay/rules';
import { parse } from 'csv-parse/sync';
import { receiveDelivery, importList, previewList } from '../fixtures/deliveries.js';
import { createReceipt, ean } from '../fixtures/receipts.js';
import { openShop } from '../support/client.js';
import { startTestServer } from '../support/server.js';

const LIST = `Code;Description;Barcode;Supplier;Box barcode;Pieces
F-1;Feta PDO 400 g;${ean(1)};Olive Grove;${ean(90)};12
F-1;Feta PDO 400 g;${ean(2)};Olive Grove;;
H-2;Thyme honey;${ean(3)};;;
T-3;Tea;5,2E+12;;;`;

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const catalogueOf = (client) =>
    Promise.all(['/suppliers', '/products', '/box-links'].map((path) => client.get(path)));

/** What each scan adds to the one line of a new invoice that prints no barcodes. */
async function scansOn(client, line, supplierName, scans) {
    const receipt = await createReceipt(client, [{ ...line, barcode: null }], { supplierName });
    const lines = [{ ...receipt.lines[0], barcodes: receipt.products[0].barcodes }];
    const { boxLinks } = await client.get('/box-links');
    return scans.map((scan) => resolveScan(scan, { lines, boxLinks }).adds[0]?.qty ?? 0);
}

test('a list changes nothing until it is confirmed, and nothing more the second time', async () => {
    const manager = await openShop(server);
    const empty = await catalogueOf(manager);
    const { counts, problems } = await previewList(manager, LIST);
    assert.deepEqual(counts, {
        added: 2,
        updated: 0,
        unchanged: 0,
        suppliers: 1,
        boxLinks: 1,
        replaced: 0,
        problems: 1,
    });
    assert.deepEqual([problems[0].row, problems[0].name], [5, 'Tea']);
    assert.deepEqual(await catalogueOf(manager), empty);

    await importList(manager, LIST);
    const once = await catalogueOf(manager);
    assert.equal(once[1].products.length, 2);
    assert.equal((await importList(manager, LIST)).counts.unchanged, 2);
    assert.deepEqual(await catalogueOf(manager), once);

    const { replaced } = await importList(manager, LIST.replace(';12', ';24'));
    assert.match(replaced[0].message, /counts 12 × Feta PDO 400 g now. It will count 24/);
    assert.deepEqual(
        (await manager.get('/box-links')).boxLinks.map((link) => link.piecesPerBox),
        [24],
    );
});

test('listed products scan on the next invoice, however it names the supplier', async () => {
    const manager = await openShop(server);
    const honey = { code: 'H-2', description: 'HONEY 450G' };
    assert.deepEqual(await scansOn(manager, honey, 'Hill Apiary', [ean(3)]), [0]);
    await importList(manager, LIST);

    const feta = { code: 'f-1', description: 'FETA 400GR' };
    for (const supplier of ['Olive Grove Ltd', 'Olive Grove Foods and Wines']) {
        assert.deepEqual(await scansOn(manager, feta, supplier, [ean(1), ean(2), ean(90)]), [1, 1, 12]);
    }
    for (const supplier of ['Hill Apiary', 'Another Wholesaler']) {
        assert.deepEqual(await scansOn(manager, honey, supplier, [ean(3)]), [1]);
    }
    assert.deepEqual(
        await scansOn(manager, { code: 'F-1', description: 'Figs' }, 'Olive Grove', [ean(1)]),
        [0],
    );
});

test('an unreadable list, and a preview that another replaced, are refused', async () => {
    const manager = await openShop(server);
    await assert.rejects(previewList(manager, 'a,b\n1,2'), /422 .*No row of headings/);
    const { id } = await previewList(manager, LIST);
    await previewList(manager, LIST);
    await assert.rejects(manager.post(`/product-imports/${id}/confirm`), /404 .*expired/);
});

test('an export keeps codes and text as they are in a spreadsheet', async () => {
    const manager = await openShop(server);
    await manager.patch('/business', { timeZone: 'Europe/Athens' });
    const receipt = await receiveDelivery(
        manager,
        [
            { code: '0042', description: '=SUM(A1:A9)', got: 3, note: '@home; "two" crushed' },
            { code: '1"&A1', barcode: null, description: 'Ντομάτες', unit: 'kg', expectedQty: 0.3, got: 0.1 },
        ],
        { invoiceNumber: '3-4', invoiceDate: '2024-01-30', closedAt: '2024-01-31T22:30:00Z' },
    );
    await receiveDelivery(manager, [{}], { closedAt: '2024-01-31T21:30:00Z' });
    await manager.patch(`/suppliers/${receipt.supplierId}`, { vatNumber: 'PL8567346215' });
    const linesOf = async (path) => (await manager.get(path)).toString().split('\r\n');
    const start = '2024-02-01 00:30,"Olive Grove Foods","PL8567346215","=""3-4""",2024-01-30';

    const [headings, ...rows] = await linesOf(`/receipts/${receipt.id}/export`);
    assert.match(headings, /^\ufeff"Closed","Supplier",/);
    assert.deepEqual(rows, [
        `${start},"=""0042""","=""${ean(1)}""","'=SUM(A1:A9)","pcs",5,3,-2,"partial","'@home; ""two"" crushed"`,
        `${start},"1""&A1",,"Ντομάτες","kg",0.3,0.1,-0.2,"partial",`,
        '',
    ]);
    assert.deepEqual(await linesOf('/export?period=2024-02'), [headings, ...rows]);
    assert.match((await linesOf('/export?period=2024&decimalMark=,'))[3], /;"kg";0,3;0,1;-0,2;/);
});

test('an export guards every code that a spreadsheet would take for a value', () => {
    for (const code of ['(12)', '1,5', '.5', '5%', 'DEC-2026', 'SEPT2']) {
        const lines = [{ json: JSON.stringify({ code, expectedQty: 1, receivedQty: 1 }) }];
        assert.ok(spreadsheetRows({ lines, decimalMark: '.' }).includes(`,"=""${code}""",`), code);
    }
});

test('a list and an export longer than one slice lose no row', async () => {
    const manager = await openShop(server);
    const codes = Array.from({ length: 520 }, (_, number) => `P-${number}`);
    await importList(
        manager,
        ['Code,Name,EAN', ...codes.map((code, number) => `${code},Product,${ean(number)}`)].join('\n'),
    );
    const receipt = await createReceipt(
        manager,
        codes.map((code) => ({ code, barcode: null })),
    );
    const rows = parse(await manager.get(`/receipts/${receipt.id}/export`), { bom: true, columns: true });
    assert.deepEqual(
        rows.map((row) => [row.Code, row.Barcode]),
        codes.map((code, number) => [code, `="${ean(number)}"`]),
    );
});

test('an import that breaks off after its products goes on with the rest, each once', async () => {
    const manager = await openShop(server);
    // A sequence is not rolled back, so only the first box link is refused.
    await server.sql(
        `CREATE SEQUENCE tries; ALTER TABLE box_links ADD CHECK (nextval('tries') > 1) NOT VALID`,
    );
    await importList(
        manager,
        LIST.replace(ean(90), () => 'BX-$12'),
    );

    const [{ suppliers }, { products }, { boxLinks }] = await catalogueOf(manager);
    assert.deepEqual(await server.sql('SELECT last_value::int FROM tries'), [{ last_value: 2 }]);
    assert.deepEqual([suppliers.length, products.map(({ revision }) => revision)], [1, [1, 1]]);
    assert.deepEqual(
        boxLinks.map((link) => [link.boxBarcode, link.productId]),
        [['BX-$12', products.find(({ code }) => code === 'F-1').id]],
    );
});
