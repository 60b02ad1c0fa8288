import { countsOf, createReceipt, ean } from '../fixtures/receipts.js';
import { openCheckIn } from './support/checkIn.js';
import { expect, expectAccessible, test } from './support/index.js';

const [OIL, RICE] = [ean(1), ean(2)];
const LINES = [{ description: 'Olive oil' }, { description: 'Ρύζι καρολίνα' }];

test('acceptance 3: unit scan', async ({ openPhone, manager, camera }) => {
    const receipt = await createReceipt(manager, LINES);
    const bay = await openCheckIn(await openPhone({ as: manager }), receipt);

    await camera.show(OIL);
    await expect(bay.strip).toContainText('Olive oil');
    await camera.play([{ text: OIL, ms: 3000 }]);
    await expect(bay.row('Olive oil')).toHaveAccessibleName('Olive oil, 1 of 5 pcs, Partial');
    expect(await bay.sounds()).toEqual(['counted']);

    await bay.row('Olive oil').click();
    await expect(bay.page.locator('video')).toHaveCount(0);
    await bay.tap('Done');
    await camera.show(`(01)0${RICE}(30)3`, 'gs1datamatrix');
    await expect(bay.strip).toContainText('+3');
    await camera.clear();
    await expectAccessible(bay.page);
});

test('acceptance 4: completion', async ({ openPhone, manager }) => {
    const receipt = await createReceipt(manager, LINES);
    const bay = await openCheckIn(await openPhone({ as: manager, permissions: [] }), receipt);
    const ground = () =>
        bay.row('Olive oil').evaluate((row) => getComputedStyle(row.parentNode).backgroundColor);
    await bay.page.keyboard.insertText(`${OIL}\n`.repeat(4));
    await expect(bay.strip).toContainText('4 / 5');
    const openGround = await ground();

    await bay.row('Olive oil').hover();
    await bay.page.mouse.down();
    await expect(bay.handheld).toBeFocused();
    await bay.scan(OIL);
    await expect(bay.row('Olive oil')).toHaveAccessibleName('Olive oil, 5 of 5 pcs, Correct');
    expect(await ground()).not.toBe(openGround);

    // The finger rests on the row for longer than a complete line waits to move down.
    await bay.page.waitForTimeout(1500);
    await expect(bay.rows.first()).toContainText('Olive oil');
    await bay.page.mouse.move(200, 20);
    await bay.page.mouse.up();
    await expect(bay.rows.last()).toContainText('Olive oil');

    await bay.scan(OIL);
    await expect(bay.strip).toContainText('Over');
    expect((await bay.sounds()).slice(-3)).toEqual(['counted', 'complete', 'over']);
});

test('acceptance 6: handheld input', async ({ openPhone, manager }) => {
    const receipt = await createReceipt(manager, LINES);
    const bay = await openCheckIn(await openPhone({ as: manager }), receipt);
    await expect(bay.handheld).toHaveAttribute('inputmode', 'none');

    await bay.scan(OIL);
    await bay.scan(OIL, '');
    await bay.page.keyboard.press('Tab');
    await bay.page.keyboard.insertText(`${OIL}\r\n${OIL}\t`);
    await expect(bay.strip).toContainText('4 / 5');

    await bay.tap('Hide camera');
    await expect(bay.handheld).toBeFocused();
    await bay.page.keyboard.insertText(`${'7'.repeat(5000)}\n`);
    await expect(bay.strip).toContainText('too long');
    await expect(bay.handheld).toHaveValue('');
    await bay.scan('?*?');
    await expect(bay.strip).toContainText('could not be read');
    expect(await bay.sounds()).toEqual(['counted', 'counted', 'counted', 'counted', 'error', 'error']);

    await bay.tap('Search lines');
    const search = bay.page.getByRole('textbox', { name: 'Search lines' });
    await search.fill('ΡΥΖΙ');
    await expect(bay.rows).toHaveCount(1);
    await bay.scan(RICE);
    await expect(bay.rows).toHaveAccessibleName('Ρύζι καρολίνα, 1 of 5 pcs, Partial');
    await expect(search).toHaveValue('ΡΥΖΙ');
});

test('acceptance 10: camera denied', async ({ openPhone, manager }) => {
    const receipt = await createReceipt(manager, LINES);
    const bay = await openCheckIn(await openPhone({ as: manager, permissions: [] }), receipt);
    await expect(bay.page.getByText('Camera access is off')).toBeVisible();
    await expect(bay.page.getByRole('button', { name: 'Open settings' })).toBeVisible();
    await bay.scan(OIL);
    await expect(bay.strip).toContainText('1 / 5');

    await bay.tap('Type a barcode');
    const field = bay.page.getByLabel('Barcode or product code');
    await field.fill(OIL.replace('952', '953'));
    await bay.tap('Count it');
    await expect(bay.sheet).toContainText('One of the digits looks wrong');
    await bay.tap('Close');
    await bay.tap('Keep editing');
    await field.fill(OIL.replace(/(.)(.{6})/, '$1 $2 '));
    await field.press('Enter');
    await expect(bay.strip).toContainText('2 / 5');
});

test('500 handheld scans with no pause count exactly 500, also after a restart', async ({
    openPhone,
    manager,
}) => {
    const receipt = await createReceipt(manager, [{ expectedQty: 250 }, { expectedQty: 250 }]);
    const page = await openPhone({ as: manager, permissions: [] });
    const bay = await openCheckIn(page, receipt);
    await page.route('**/api/**', (route) => route.abort());
    await bay.tap('Hide camera');
    await expect(bay.handheld).toBeFocused();

    await bay.scan(`${OIL}\nA-2\n`.repeat(250), '');
    await expect(bay.rows).toContainText(['250 / 250', '250 / 250'], { timeout: 60_000 });
    expect(await bay.sounds()).toHaveLength(500);

    await page.reload();
    await expect((await openCheckIn(page, receipt)).rows).toContainText(['250 / 250', '250 / 250']);
    await expect(page.getByRole('button', { name: 'Show camera' })).toBeVisible();
    await page.unroute('**/api/**');
    await page.reload();
    await expect.poll(() => countsOf(manager, receipt)).toEqual([250, 250]);
});

test('a scan that cannot be stored buzzes, says so and counts nothing', async ({ openPhone, manager }) => {
    const receipt = await createReceipt(manager, LINES);
    const bay = await openCheckIn(await openPhone({ as: manager, permissions: [] }), receipt);
    const mendDisk = await bay.page.evaluateHandle(() => {
        const { put } = IDBObjectStore.prototype;
        IDBObjectStore.prototype.put = () => {
            throw new DOMException('The disk is full', 'QuotaExceededError');
        };
        return () => void (IDBObjectStore.prototype.put = put);
    });
    await bay.scan(OIL);
    await expect(bay.strip).toContainText('storage is full');

    await mendDisk.evaluate((mend) => mend());
    await bay.scan(OIL);
    await expect(bay.strip).toContainText('1 / 5');
    expect(await bay.sounds()).toEqual(['error', 'counted']);
});
