import { LIMITS } from '@tallybay/rules';
import { cause, failedReading } from '@tallybay/server/reader/causes.js';
import { drawInvoice, drawPdf } from '../fixtures/documents/index.js';
import { makeInvoice } from '../fixtures/invoices/index.js';
import { createReceipt, ean, receiptBody } from '../fixtures/receipts.js';
import { alterNextReading, holdNextReading } from '../support/readings.js';
import { expect, expectAccessible, test } from './support/index.js';
import { intakeOn, pdfFile } from './support/intake.js';

const OLIVES = { code: '40217', barcode: null, description: 'Green olives', quantity: 12 };
const HONEY = { code: '58364', barcode: ean(2), description: 'Thyme honey', quantity: 6 };
const WATER = { code: '77925', barcode: ean(3), description: 'Still water', quantity: 5, unit: 'case' };

const expected = ({ lines }) => lines.map((line) => `${line.description}: ${line.expectedQty} ${line.unit}`);

test('a PDF’s lines are checked against the invoice, corrected, and outlive a restart', async ({
    openPhone,
    manager,
    server,
}) => {
    const { pdf, label } = await makeInvoice({ lines: [OLIVES, HONEY, WATER], traits: { charges: true } });
    const doubt = { confidence: 0.5, doubts: ['The quantity could also be 18.'] };
    alterNextReading(server, ({ lines: [olives, honey, water], ...rest }) => ({
        ...rest,
        mayMissLines: true,
        lines: [{ ...olives, ...doubt }, { ...honey, quantity: 0.6 }, water],
    }));
    const phone = intakeOn(await openPhone({ as: manager }));
    const { page } = phone;
    await phone.uploadPdf(pdf);

    await expect(phone.row('Green olives')).toContainText('The quantity could also be 18.', {
        timeout: 60_000,
    });
    await phone.sees('A line may be missing');
    await expectAccessible(page);

    await phone.tap('Start receiving');
    await phone.sees('Thyme honey: Only kilos and litres take decimals');
    await phone.fill({ Quantity: '6' });

    await test.step('its strip opens the page, which zooms, and what was typed is still there', async () => {
        await phone.tap('See this line on page 1 of the invoice');
        const picture = page.getByRole('img', { name: 'Page 1 of the invoice' });
        await phone.tap('Zoom in');
        await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(900);
        await expectAccessible(page);
        await phone.tap('Back');
        await expect(phone.field('Quantity')).toHaveValue('6');
    });

    await phone.tap('Confirm and next');
    await expect(phone.field('Description')).toHaveValue('Green olives');
    await expect(page.getByRole('dialog').getByRole('textbox').first()).toHaveValue('12');
    await phone.tap('Use 18');
    await expect(phone.button('Use 12')).toBeVisible();
    await expectAccessible(page);
    await phone.tap('Confirm');

    await phone.row('Still water').click();
    await phone.tap('Delete line');
    await expect(phone.rows).toHaveCount(2);
    await phone.tap('Undo');
    const deposit = label.lines[3].description;
    await phone.tap(`Bring back ${deposit}`);
    await phone.row('Still water').click();
    await phone.fill({ 'Pieces per case': '12' });
    await phone.tap('Save');
    await expect(phone.row('Still water')).toContainText('5 × 12 = 60');

    await page.reload();
    await page.getByRole('button', { name: `${label.invoiceNumber},` }).click();
    expect(expected(await phone.startReceiving(manager, label.invoiceNumber))).toEqual([
        'Green olives: 18 pcs',
        'Thyme honey: 6 pcs',
        'Still water: 60 pcs',
        `${deposit}: 1 pcs`,
    ]);
});

test('what one invoice taught fills in on the next, and a repeated invoice warns', async ({
    openPhone,
    manager,
}) => {
    const { pdf, label } = await makeInvoice({
        lines: [OLIVES, { ...HONEY, description: 'THM HNY' }, WATER],
    });
    const phone = intakeOn(await openPhone({ as: manager }));
    await phone.uploadPdf(pdf);
    const lessons = {
        'Green olives': { Barcode: ean(1) },
        'THM HNY': { Description: 'Thyme honey' },
        'Still water': { 'Pieces per case': '12' },
    };
    await expect(phone.rows).toHaveCount(3, { timeout: 60_000 });
    for (const [description, values] of Object.entries(lessons)) {
        await phone.row(description).click();
        await phone.fill(values);
        await phone.tap('Save');
    }
    await phone.startReceiving(manager, label.invoiceNumber);

    const other = intakeOn(await openPhone({ as: manager }));
    await phone.page.close();
    await other.uploadPdf(pdf);
    await expect(other.row('Green olives')).toContainText(ean(1));
    await expect(other.row('Thyme honey')).toContainText('Corrected as last time');
    await expect(other.row('Still water')).toContainText('5 × 12 = 60');

    await other.tap('Open the first receipt');
    await expect(other.page.getByRole('heading', { name: 'Review' })).toBeVisible();
    await other.tap('Back');
    await other.details.click();
    await other.fill({ 'Invoice number': 'B-2' });
    await other.tap('Save');
    await expect(other.details).toContainText('B-2');
    await expect(other.button('Open the first receipt')).toBeHidden();
});

test('a receipt is typed, with a known supplier, and barcodes from a handheld and the camera', async ({
    openPhone,
    manager,
    camera,
}) => {
    const { supplierId } = await createReceipt(manager);
    const phone = intakeOn(await openPhone({ as: manager }));
    await phone.newReceipt();
    await phone.tap('Manual');

    await phone.details.click();
    await phone.fill({ Supplier: 'grove', 'Invoice number': ' M-77 ', 'Invoice date': '31.2.26' });
    await phone.tap(/^Olive Grove Foods/);
    await phone.tap('Save');
    await phone.sees('Enter a date such as');
    await expectAccessible(phone.page);
    await phone.fill({ 'Invoice date': '5 März 26' });
    await phone.tap('Save');

    await phone.tap('Add line');
    await expect(phone.field('Description')).toBeFocused();
    await phone.fill({ Description: 'Feta', Quantity: '2,5', Unit: 'Kilos' });
    await expect(phone.field('Handheld scanner')).toBeFocused();
    await phone.page.keyboard.type(`]E0${ean(7)}\n`);
    await expect(phone.field('Barcode')).toHaveValue(ean(7));
    await phone.tap('Add another');

    await expect(phone.field('Description')).toHaveValue('');
    await phone.fill({ Description: 'Capers', Quantity: '4' });
    await phone.tap('Close');
    await phone.tap('Keep editing');
    await camera.show(ean(8));
    await phone.tap('Scan with the camera');
    await expect(phone.field('Barcode')).toHaveValue(ean(8));
    await camera.clear();
    await phone.tap('Add');

    const receipt = await phone.startReceiving(manager, 'M-77');
    expect(receipt).toMatchObject({
        supplierId,
        invoiceDate: '2026-03-05',
        lines: [{ barcode: ean(7) }, { barcode: ean(8) }],
    });
    expect(expected(receipt)).toEqual(['Feta: 2.5 kg', 'Capers: 4 pcs']);
});

test('bad files name their cause, and a retried reading that comes late leaves typed lines alone', async ({
    openPhone,
    manager,
    server,
}) => {
    const pdf = await drawPdf(drawInvoice);
    const phone = intakeOn(await openPhone({ as: manager }));
    await phone.uploadPdf(Buffer.concat([pdf], LIMITS.fileBytes + 1));
    await phone.sees('This PDF is 10.1 MB, and the most is 10 MB');

    await phone.pick('Upload PDF', pdfFile(await drawPdf(drawInvoice, { userPassword: 'secret' })));
    await phone.sees('The PDF is password-protected');
    await expect(phone.button('Retry')).toBeHidden();

    alterNextReading(server, () => failedReading(cause('timed-out')));
    await phone.pick('Upload PDF', pdfFile(pdf));
    await phone.sees('took too long to read');
    const { release } = holdNextReading(server);
    await phone.tap('Retry');
    await expect(phone.page.getByRole('progressbar', { name: 'Reading' })).toBeVisible();
    await expectAccessible(phone.page);

    await phone.tap('Manual entry');
    await phone.fill({ Description: 'Capers', Quantity: '4' });
    await phone.tap('Add');
    release();
    await phone.sees('3 lines read, 1 typed by you');
    await phone.tap('Start receiving');
    await phone.sees('Start without the 3 read lines?');
    await phone.tap('Cancel');
    await expect(phone.rows).toHaveText([/Capers/]);
    await phone.tap('Use the read lines');
    await expect(phone.rows).toHaveText([/Green tea/, /Apricot jam/, /Rye crackers/]);
});

test('a draft is discarded here, or discarded or confirmed on another phone', async ({
    openPhone,
    manager,
}) => {
    const [mine, discarded, confirmed] = [1, 2, 3].map(() => receiptBody([{}], { status: 'draft' }));
    for (const body of [mine, discarded, confirmed]) await manager.post('/receipts', body);
    const phone = intakeOn(await openPhone({ as: manager }));
    async function open({ invoiceNumber }) {
        await phone.page.getByRole('button', { name: `${invoiceNumber},` }).click();
        await expect(phone.button('Start receiving')).toBeVisible();
    }

    await open(mine);
    await phone.tap('Discard draft');
    await phone.tap('Discard');
    await expect.poll(async () => (await manager.call('GET', `/receipts/${mine.id}`)).status).toBe(404);

    await open(discarded);
    await manager.delete(`/receipts/${discarded.id}`);
    await phone.tap('Back to receipts');

    await open(confirmed);
    await manager.post('/receipts', { ...confirmed, status: 'receiving' });
    await expect(phone.button('Review')).toBeVisible();
});
