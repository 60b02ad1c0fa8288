import { closeReceipt, countsOf, createReceipt, ean, scanEvent, sendScans } from '../fixtures/receipts.js';
import { addReceiver } from '../support/client.js';
import { openCheckIn } from './support/checkIn.js';
import { expect, expectAccessible, test } from './support/index.js';

test('acceptance 11: undo', async ({ openPhone, manager, server }) => {
    const receipt = await createReceipt(manager);
    const colleague = await addReceiver(server, manager);
    await sendScans(colleague, receipt, [scanEvent(receipt.lines[0], 2)]);
    const page = await openPhone({ as: manager, permissions: [] });
    const bay = await openCheckIn(page, receipt);
    await bay.scan(ean(1));
    await bay.row('Product 1').click();
    await expect(page.getByLabel('Received quantity')).toHaveValue('3');

    await bay.tap('Undo last scan');
    await expect(page.getByLabel('Received quantity')).toHaveValue('2');
    await expect(page.getByText('Undo', { exact: true })).toBeVisible();
    await expect(page.getByText('Scan, undone')).toBeVisible();
    await expect(page.getByText(colleague.email)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Undo last scan' })).toBeDisabled();
    await expectAccessible(page);
});

test('a line is counted by hand, refuses bad input, and is read-only once closed', async ({
    openPhone,
    manager,
}) => {
    const receipt = await createReceipt(manager, [{}, { description: 'Bread', barcode: null }]);
    const page = await openPhone({ as: manager, permissions: [] });
    const bay = await openCheckIn(page, receipt);
    const quantity = page.getByLabel('Received quantity');
    await bay.tap('All arrived: Bread');
    await bay.row('Product 1').click();

    await quantity.fill('7');
    await bay.tap('One more');
    await expect(quantity).toHaveValue('8');
    for (const [typed, message] of [
        ['-2', 'cannot be negative'],
        ['1,5', 'whole number'],
    ]) {
        await quantity.fill(typed);
        await bay.tap('Done');
        await expect(page.getByRole('alert')).toContainText(message);
    }
    await bay.tap('One fewer');
    await expect(quantity).toHaveValue('7');

    await quantity.click();
    await bay.scan('40211');
    await expect(page.getByText('That barcode was not counted')).toBeVisible();
    await expect(quantity).toHaveValue('7');

    await bay.tap('Correct this line');
    await bay.sheet.getByLabel('Quantity').fill('9');
    await bay.tap('Save');
    await bay.tap('All arrived');
    await page.getByLabel('Note').fill('Two tins dented');
    await bay.tap('Back');
    await bay.tap('Add a missed line');
    await bay.sheet.getByLabel('Description').fill('Yeast');
    await bay.sheet.getByLabel('Quantity').fill('2');
    await bay.tap('Add line');
    await expect.poll(() => countsOf(manager, receipt)).toEqual([9, 5, 0]);

    await expect(bay.rows.first()).toContainText('Yeast');
    await bay.row('Product 1').click();
    await closeReceipt(manager, receipt);
    await expect(quantity).toHaveCount(0);
    await expect(page.getByText('Two tins dented')).toBeVisible();
});
