import sharp from 'sharp';
import { pagePicture } from '../fixtures/documents/index.js';
import { makeInvoice } from '../fixtures/invoices/index.js';
import { photograph } from '../fixtures/photos/index.js';
import { holdNextReading } from '../support/readings.js';
import { expect, expectAccessible, test } from './support/index.js';
import { intakeOn, jpegFile } from './support/intake.js';

const blankPage = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: 'white' } }).jpeg();

test('acceptance 2: photo extraction', async ({ openPhone, manager }) => {
    const lines = [
        { code: '40217', description: 'Green olives', quantity: 12 },
        { code: '58364', description: 'Thyme honey', quantity: 6 },
        { code: '77925', description: 'Rye crackers', quantity: 24 },
    ];
    const { pdf, label } = await makeInvoice({ lines });
    const phone = intakeOn(await openPhone({ as: manager }));
    await phone.holdUp(await photograph(await pagePicture(pdf)));

    await phone.newReceipt();
    await expectAccessible(phone.page);
    await phone.tap('Take photo');
    await phone.shoot();
    await phone.tap('Read 1 page');

    await expect(phone.rows).toHaveCount(3, { timeout: 100_000 });
    for (const { code, description, quantity } of lines) {
        await expect(phone.row(description)).toContainText(code);
        await expect(phone.row(description)).toContainText(`${quantity} pcs`);
    }
    await expect(phone.details).toContainText(label.invoiceNumber);
    await phone.row('Thyme honey').click();
    await phone.fill({ Quantity: '7' });
    await phone.tap(/^(Save|Confirm)$/);
    await expect(phone.row('Thyme honey')).toContainText('7 pcs');
});

test('photos taken offline wait on the phone, go by themselves, and are kept when nothing can be read', async ({
    openPhone,
    manager,
    server,
}) => {
    const phone = intakeOn(await openPhone({ as: manager }));
    const { page } = phone;
    await phone.newReceipt();
    await page.context().setOffline(true);
    await phone.tap('Take photo');

    await test.step('at most five, each of which can be removed or retaken', async () => {
        const blank = jpegFile(await blankPage(60, 80).toBuffer());
        await phone.pick('Choose from gallery', [jpegFile(Buffer.from('no picture')), blank]);
        await phone.sees('That picture could not be opened');
        await expect(phone.button('Read 1 page')).toBeEnabled();
        await phone.pick('Choose from gallery', Array(5).fill(blank));
        await phone.sees('at most 5 photos');
        await expect(phone.button('Read 5 pages')).toBeEnabled();
        await expect(phone.button('Photograph this page')).toBeDisabled();
        await expectAccessible(page);
        for (const number of [5, 4, 3, 2]) {
            await phone.tap(`Page ${number}`);
            await phone.tap('Remove');
        }
        await phone.tap('Page 1');
        await phone.tap('Retake');
        const lyingOnItsSide = await blankPage(2400, 600).withMetadata({ orientation: 6 }).toBuffer();
        await phone.pick('Choose from gallery', jpegFile(lyingOnItsSide));
        await phone.tap('Back');
        await phone.tap('Keep');
        await phone.tap('Read 1 page');
    });

    await expect(page.getByRole('heading', { name: 'Will process when online' })).toBeVisible();
    await phone.tap('Open page 1');
    await expect(page.getByRole('img', { name: 'Page 1 of the invoice' })).toBeVisible();
    await phone.tap('Back');

    await page.context().setOffline(false);
    await expect(page.getByRole('heading', { name: 'Could not read invoice' })).toBeVisible({
        timeout: 100_000,
    });
    await phone.sees('No text was found');
    await expect(phone.button('Manual entry')).toBeVisible();
    await expectAccessible(page);
    const [draft] = (await manager.get('/receipt-history')).receipts;
    expect(await sharp(await manager.get(draft.sourceFileRefs[0])).metadata()).toMatchObject({
        width: 500,
        height: 2000,
    });

    const { release } = holdNextReading(server);
    await phone.tap('Retry');
    await expect(page.getByRole('heading', { name: 'Reading the invoice' })).toBeVisible();
    release();
    await phone.tap('Retake or add photos');
    await expect(phone.button('Page 1')).toBeVisible();
});
