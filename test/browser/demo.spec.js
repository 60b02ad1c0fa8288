import { buffer } from 'node:stream/consumers';
import { MANAGER, WHOLESALER } from '@tallybay/dev/demo/shop.js';
import { startDesk } from '@tallybay/dev/startDesk.js';
import { createDatabase, query } from '../support/database.js';
import { expect, test as base } from './support/index.js';
import { startPhone } from './support/phone.js';

const test = base.extend({
    /** What `npm run dev` starts, on a database that does not exist yet and for the second time. */
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async desk({}, provide) {
        const database = await createDatabase();
        await database.drop();
        const environment = { DATABASE_URL: database.url, PORT: '0', PREVIEW_PORT: '0' };
        await (await startDesk(environment)).stop();
        const desk = await startDesk(environment);
        await provide({ ...desk, database });
        await desk.stop();
        await database.drop();
    },
});

test('a newcomer signs in to the demo, uploads its invoice and scans from its sheet', async ({
    browser,
    desk,
}) => {
    const statuses = await query(
        desk.database.url,
        'SELECT status, count(*)::int FROM receipts GROUP BY 1 ORDER BY 2',
    );
    expect(statuses).toEqual([
        { status: 'receiving', count: 1 },
        { status: 'closed', count: 59 },
    ]);

    const faults = [];
    const phone = await startPhone({ browser, previewUrl: desk.url, onFault: (fault) => faults.push(fault) });
    await phone.getByLabel('E-mail address').fill(MANAGER);
    await phone.getByRole('button', { name: 'Send code' }).click();

    const papers = await phone.context().newPage();
    await expect.poll(() => desk.mailbox.mails.some(({ to }) => to.text === MANAGER)).toBe(true);
    await papers.goto(`${desk.url}/inbox`);
    const [code] = /\d{6}/.exec(await papers.getByRole('link', { name: MANAGER }).innerText());
    await papers.getByRole('link', { name: 'Demo barcodes' }).click();
    const barcode = await papers.getByRole('code').first().innerText();
    const [invoice] = await Promise.all([
        papers.waitForEvent('download'),
        papers.getByRole('link', { name: 'Demo invoice' }).click(),
    ]);
    const file = {
        name: invoice.suggestedFilename(),
        mimeType: 'application/pdf',
        buffer: await buffer(await invoice.createReadStream()),
    };
    await papers.close();

    await phone.getByLabel('Sign-in code').fill(code);
    await phone.getByRole('tab', { name: 'New receipt' }).click();
    const [chooser] = await Promise.all([
        phone.waitForEvent('filechooser'),
        phone.getByRole('button', { name: 'Upload PDF' }).click(),
    ]);
    await chooser.setFiles(file);
    await phone.getByRole('button', { name: 'Start receiving' }).click({ timeout: 90_000 });
    await phone.getByRole('button', { name: 'Review' }).waitFor();
    await expect(phone.locator('input:focus, textarea:focus')).toBeAttached();
    await phone.keyboard.type(`${barcode}\n`);

    const counted = () =>
        query(
            desk.database.url,
            "SELECT code FROM scan_events JOIN receipt_lines line ON line.id = line_id WHERE kind = 'unit'",
        );
    await expect.poll(counted).toEqual([{ code: WHOLESALER.products[0].code }]);
    await phone.context().close();
    expect(faults).toEqual([]);
});
