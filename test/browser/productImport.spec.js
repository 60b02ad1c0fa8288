import { makeInvoice } from '../fixtures/invoices/index.js';
import { ean } from '../fixtures/receipts.js';
import { expect, expectAccessible, test } from './support/index.js';
import { pdfFile } from './support/intake.js';
import { withMoves } from './support/moves.js';

const LIST = `Stock list;;;;;

CODE;DESCRIPTION;BARCODE;SUPPLIER;BOX BARCODE;PIECES
CF-10;Crème fraîche 200 g;${ean(1)};Northern Dairy;${ean(90)};12
TH-20;Thyme honey 450 g;${ean(2)};;;6
GT-30;Green tea;5.2E+12;;;
`;

test('after an import, the first delivery already scans', async ({ openPhone, manager }) => {
    const { page, button, tap, tab, text, pick, scan } = withMoves(await openPhone({ as: manager }));
    const chooseList = (encoding) =>
        pick('Choose a CSV file', {
            name: 'stock.csv',
            mimeType: 'text/csv',
            buffer: Buffer.from(LIST, encoding),
        });

    await tab('Box links');
    await expect(text('No products yet')).toBeVisible();
    await tap('Import products');
    await expectAccessible(page);
    await chooseList('latin1');
    await expect(page.getByRole('alert')).toContainText('Line 4 of this file is not UTF-8 text');
    await chooseList('utf8');
    await expect(text('Importing brings 2 new products, 1 box link and 1 new supplier.')).toBeVisible();
    await expect(text(/Box of 6$/)).toBeVisible();
    await expect(text('Row 6 · Green tea')).toBeVisible();
    await expect(text(/shortened the barcode to “5.2E\+12”/)).toBeVisible();
    await expectAccessible(page);
    expect((await manager.get('/products')).products).toEqual([]);

    await tap('Import');
    await tap('Done');
    await expect(button(/^Crème fraîche .* 12 per box$/)).toBeVisible();
    await tab('Products');
    await tap('Import');
    await chooseList('utf8');
    await expect(text('Nothing to import')).toBeVisible();
    await tap('Back');

    const { pdf } = await makeInvoice({
        seed: 8,
        lines: [
            { code: 'CF-10', barcode: null, description: 'CREME FRAICHE 200GR', quantity: 12 },
            { code: 'TH-20', barcode: null, description: 'Honey, thyme', quantity: 2 },
        ],
    });
    await tab('New receipt');
    await pick('Upload PDF', pdfFile(pdf));
    await tap('Start receiving');
    await scan(ean(90));
    await scan(ean(2));
    await expect(button('CREME FRAICHE 200GR, 12 of 12 pcs, Correct')).toBeVisible();
    await expect(button('Honey, thyme, 1 of 2 pcs, Partial')).toBeVisible();
});
