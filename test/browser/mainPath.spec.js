import { readTextPages } from '@tallybay/server/reader/pdf/index.js';
import { makeInvoice } from '../fixtures/invoices/index.js';
import { ean } from '../fixtures/receipts.js';
import { newAddress } from '../support/client.js';
import { mailedCode } from './support/account.js';
import { expect, test } from './support/index.js';
import { intakeOn } from './support/intake.js';

const GOODS = [
    { code: 'OL-250', barcode: ean(1), description: 'Kalamata olives', quantity: 2 },
    { code: 'FT-400', barcode: ean(2), description: 'Barrel-aged feta', quantity: 3 },
];

async function closeAndReport({ tap, fill }, address) {
    for (const name of ['Review', 'Close receipt', 'Close anyway', 'E-mail report']) await tap(name);
    await fill({ 'Add an e-mail address': address });
    await tap('Send');
}

test('an invoice is received from sign-in to the mailed report', async ({ openPhone, server }) => {
    const [owner, supplier] = [newAddress('owner'), newAddress('supplier')];
    const app = intakeOn(await openPhone());
    await app.fill({ 'E-mail address': owner });
    await app.fill({ 'Sign-in code': await mailedCode(server, owner, () => app.tap('Send code')) });
    await app.page.getByRole('button', { name: 'Create a business' }).click();
    await app.fill({ 'Business name': 'Harbour Market', 'VAT number': 'EL 123 456 783' });
    await app.tap('Create business');

    const { pdf, label } = await makeInvoice({ seed: 11, lines: GOODS });
    await app.uploadPdf(pdf);
    await expect(app.rows).toHaveText([/Kalamata olives/, /Barrel-aged feta/], { timeout: 90_000 });
    await app.tap('Start receiving');
    for (const number of [1, 2, 1, 2]) await app.scan(ean(number));
    await closeAndReport(app, supplier);

    await app.sees('Report sent');
    const [mail] = server.inbox.mailsTo(supplier);
    expect(mail.subject).toContain(`${label.invoiceNumber}: 1 line short`);
    const [{ words }] = await readTextPages(mail.attachments[0].content);
    expect(words.map(({ text }) => text).join(' ')).toMatch(/Barrel-aged feta .*3 2 -1 .*Kalamata olives/);
});

test('a whole delivery is received with no network from a cold start, and goes out in order', async ({
    openPhone,
    manager,
    server,
}) => {
    const supplier = newAddress('supplier');
    const app = intakeOn(await openPhone({ as: manager }));
    const { page } = app;
    const choose = (name) => page.getByRole('dialog').getByRole('button', { name }).click();
    await page.route('**/api/**', (route) => route.abort());
    await page.reload();

    await app.newReceipt();
    await app.tap('Manual');
    await app.tap('Add line');
    await app.fill({ Description: 'Sparkling water', Quantity: '24' });
    await app.tap('Add');
    await app.tap('Start receiving');
    await app.scan(ean(7));
    await choose('Match to a line');
    await choose('Sparkling water');
    await expect(app.row('Sparkling water')).toHaveAccessibleName(/1 of 24/);
    await app.scan('WATER-BOX');
    await choose('Link as a box');
    await choose('Sparkling water');
    await app.fill({ 'Pieces per box': '6' });
    await choose('Link box');
    await expect(app.row('Sparkling water')).toHaveAccessibleName(/7 of 24/);
    await closeAndReport(app, supplier);
    await app.sees('Will process when online');

    await page.unroute('**/api/**');
    expect((await server.inbox.waitFor(supplier)).text).toMatch(/Sparkling water: 17\spcs short/);
    expect((await manager.get('/products')).products.map(({ barcodes }) => barcodes)).toEqual([[ean(7)]]);
    expect((await manager.get('/box-links')).boxLinks.map(({ piecesPerBox }) => piecesPerBox)).toEqual([6]);
});
