import { closeReceipt, createReceipt, scanEvent, sendScans } from '../fixtures/receipts.js';
import { answer, openSettings } from './support/account.js';
import { openCheckIn } from './support/checkIn.js';
import { expect, test } from './support/index.js';
import { withMoves } from './support/moves.js';

test('a form keeps what a colleague changed while it was open', async ({ openPhone, manager }) => {
    const receipt = await createReceipt(manager);
    const path = `/receipts/${receipt.id}`;
    const { page, tap, row, field, text } = await openCheckIn(
        await openPhone({ as: manager, permissions: [] }),
        receipt,
    );

    await row('Product 1').click();
    await tap('Correct this line');
    await manager.patch(`${path}/lines/${receipt.lines[0].id}`, { description: 'Capers' });
    await expect(text('Capers').last()).toBeVisible();
    await field('Quantity').fill('9');
    await tap('Save');
    await tap('Done');

    await tap('Review');
    await tap(/^Olive Grove Foods/);
    await manager.patch(path, { invoiceNumber: 'INV-77' });
    await expect(text(/INV-77/).last()).toBeVisible();
    await field('Invoice date').fill('5 Jan 2027');
    await tap('Save');
    await expect
        .poll(() => manager.get(path))
        .toMatchObject({
            invoiceNumber: 'INV-77',
            invoiceDate: '2027-01-05',
            lines: [{ description: 'Capers', expectedQty: 9 }],
        });

    await page.reload();
    await openSettings(page, 'Suppliers');
    await tap(/^Olive Grove Foods/);
    await manager.patch(`/suppliers/${receipt.supplierId}`, { email: 'orders@example.com' });
    await expect(text(/orders/)).toBeVisible();
    await field('Name').fill('Olive Grove Ltd');
    await tap('Save');
    await expect
        .poll(() => manager.get('/suppliers'))
        .toMatchObject({ suppliers: [{ name: 'Olive Grove Ltd', email: 'orders@example.com' }] });
});

test('the history credits nobody with keeping a count at 0', async ({ openPhone, manager }) => {
    const receipt = await createReceipt(manager);
    await sendScans(
        manager,
        receipt,
        [1, -1, -1].map((change) => scanEvent(receipt.lines[0], change, { kind: 'manual' })),
    );
    const { row, text } = await openCheckIn(await openPhone({ as: manager, permissions: [] }), receipt);

    await row('Product 1').click();
    await expect(text('Kept at 0')).toBeVisible();
    await expect(text(/Former member/)).toHaveCount(0);
});

test('Back leads home from a reopened receipt, and a question ends with its session', async ({
    openPhone,
    manager,
}) => {
    const receipt = await createReceipt(manager);
    await closeReceipt(manager, receipt);
    const { page, tap, row, text } = withMoves(await openPhone({ as: manager, permissions: [] }));

    await row(receipt.invoiceNumber).click();
    await tap('Reopen');
    await answer(page, 'Reopen it');
    await tap('Back');
    await tap('Scan');
    await expect(text('Ready to scan')).toBeVisible();
    await tap('Back');

    await tap(/^Discard/);
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await manager.post('/auth/sign-out');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(text('You were signed out')).toBeVisible();
    await expect(page.getByRole('alertdialog')).toHaveCount(0);
});
