import { randomUUID } from 'node:crypto';
import { closeReceipt, createReceipt, scanEvent, sendScans } from '../fixtures/receipts.js';
import { expect, expectAccessible, test } from './support/index.js';

const rowsOf = (page) => page.getByRole('button', { name: /, (Draft|Receiving|Closed), / });

test('the list is newest first, and filters, searches and discards', async ({ openPhone, manager }) => {
    await closeReceipt(manager, await createReceipt(manager, [{}], { supplierName: 'Γαλακτοκομική Λόφου' }));
    const counted = await createReceipt(manager, [{}], { supplierName: 'Mühle Süd', invoiceNumber: 'R-77' });
    await sendScans(manager, counted, [scanEvent(counted.lines[0], 2)]);
    const draft = await manager.post('/receipts', { id: randomUUID(), source: 'manual', status: 'draft' });
    const page = await openPhone({ as: manager });
    const rows = rowsOf(page);
    await expect(rows).toHaveText([
        /New invoice.*Draft/,
        /Mühle Süd.*R-77 · Today.*Receiving.*2 \/ 5 units/,
        /Λόφου.*Closed.*1 missing/,
    ]);
    await expectAccessible(page);

    await page.getByRole('tab', { name: 'Open' }).click();
    await expect(rows).toHaveText([/Draft/, /Receiving/]);
    await page.getByRole('tab', { name: 'Closed' }).click();
    await expect(rows).toHaveText([/Closed/]);
    await page.getByRole('tab', { name: 'All' }).click();
    const search = page.getByRole('textbox', { name: 'Search supplier or invoice' });
    await search.fill('ΛΟΦΟΥ');
    await expect(rows).toHaveText([/Λόφου/]);
    await search.fill('nobody');
    await expect(page.getByText('No receipt matches')).toBeVisible();
    await search.fill('');

    await page.getByRole('button', { name: /^Discard / }).click();
    await page.getByRole('button', { name: 'Discard', exact: true }).click();
    await expect(rows).toHaveCount(2);
    await expect.poll(async () => (await manager.call('GET', `/receipts/${draft.id}`)).status).toBe(404);
});

test('a receipt older than those on the phone is found by search and loads on demand', async ({
    openPhone,
    manager,
    server,
}) => {
    const old = await createReceipt(manager, [{ description: 'Last year’s olives' }], {
        invoiceNumber: 'OLD-1',
    });
    await closeReceipt(manager, old);
    await server.sql(
        `INSERT INTO receipts (business_id, id, source, extraction_status, status, tally, created_at, closed_at)
        SELECT business_id, gen_random_uuid(), source, extraction_status, status, tally, now(), now()
        FROM receipts, generate_series(1, 120) WHERE id = $1`,
        [old.id],
    );
    const page = await openPhone({ as: manager });
    await page.getByRole('textbox', { name: 'Search supplier or invoice' }).fill('old-1');
    await page.getByRole('button', { name: 'OLD-1,' }).click();
    await expect(page.getByRole('button', { name: 'Last year’s olives, Missing' })).toBeVisible();
});
