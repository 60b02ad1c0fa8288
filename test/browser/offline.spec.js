import { closeReceipt, countsOf, createReceipt, ean } from '../fixtures/receipts.js';
import { addReceiver } from '../support/client.js';
import { openCheckIn } from './support/checkIn.js';
import { expect, expectAccessible, test } from './support/index.js';

const syncMark = (page, state) => page.getByRole('button', { name: `Sync: ${state}` });

test('acceptance 8: offline scanning', async ({ openPhone, manager, server }) => {
    const receipt = await createReceipt(manager);
    const second = await openCheckIn(await openPhone({ as: await addReceiver(server, manager) }), receipt);
    const { page, scan, row } = await openCheckIn(await openPhone({ as: manager }), receipt);

    await page.context().setOffline(true);
    for (let count = 0; count < 3; count += 1) await scan(ean(1));
    await expect(row('Product 1')).toHaveAccessibleName(/3 of 5/);
    await syncMark(page, 'Offline, 3 waiting').click();
    await expect(page.getByRole('dialog')).toContainText(/Will process when online.*3 scans/);
    await expectAccessible(page);

    // A cold start with still no server: only the app's own files load.
    await page.route('**/api/**', (route) => route.abort());
    await page.context().setOffline(false);
    await page.reload();
    await expect(page.getByRole('button', { name: '3 / 5 units' })).toBeVisible();
    await expect(second.row('Product 1')).toHaveAccessibleName(/0 of 5/);

    await page.unroute('**/api/**');
    await expect(second.row('Product 1')).toHaveAccessibleName(/3 of 5/);
    await expect(syncMark(page, 'Up to date')).toBeVisible();
});

test('a Wi-Fi login page counts as offline, and the work goes out once it is passed', async ({
    openPhone,
    manager,
}) => {
    const receipt = await createReceipt(manager);
    const { page, scan } = await openCheckIn(await openPhone({ as: manager }), receipt);
    await page.route('**/api/**', (route) =>
        route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
    );
    await scan(ean(1));
    await expect(syncMark(page, 'Offline, 1 waiting')).toBeVisible();

    await page.unroute('**/api/**');
    await expect.poll(() => countsOf(manager, receipt)).toEqual([1]);
});

test('a change that the server refuses is listed with its reason, and Retry sends it', async ({
    openPhone,
    manager,
    server,
}) => {
    const receipt = await createReceipt(manager);
    await closeReceipt(manager, receipt);
    const setRole = (role) =>
        server.sql('UPDATE members SET role = $1 WHERE email = $2', [role, manager.email]);
    const page = await openPhone({ as: manager });
    await page.getByRole('button', { name: receipt.invoiceNumber }).click();
    await page.getByRole('button', { name: 'Reopen' }).click();
    await setRole('receiver');
    await page.getByRole('button', { name: 'Reopen it' }).click();

    await syncMark(page, 'Needs attention').click();
    await expect(page.getByRole('dialog')).toContainText(/1 reopening.*Only a manager has permission/);
    await setRole('manager');
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByRole('dialog')).toContainText('Up to date');
    expect((await manager.get(`/receipts/${receipt.id}`)).status).toBe('receiving');
});
