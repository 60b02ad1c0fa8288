import { countsOf, createReceipt, ean } from '../fixtures/receipts.js';
import { gtin } from '../rules/scanFixtures.js';
import { openCheckIn } from './support/checkIn.js';
import { expect, expectAccessible, test } from './support/index.js';

const OIL = { description: 'Olive oil', code: 'OIL', barcode: ean(70), expectedQty: 36 };
const OIL_CASE = gtin(`1${OIL.barcode.slice(0, 12)}`);
const STRANGER = ean(99);

test('acceptance 5: box learning', async ({ openPhone, manager, camera }) => {
    const first = await createReceipt(manager, [{}, { ...OIL, packSize: 12 }]);
    const second = await createReceipt(manager, [OIL]);
    const page = await openPhone({ as: manager });
    const bay = await openCheckIn(page, first);

    await camera.show(OIL_CASE, 'itf14');
    await expect(bay.sheet).toContainText('Likely a case of Olive oil');
    await bay.tap(/^Link as a box/);
    await bay.tap(/^Likely Olive oil/);
    const pieces = page.getByLabel('Pieces per box');
    await expect(pieces).toBeFocused();
    await bay.scan(OIL.barcode);
    await expect(page.getByText('Scan not counted')).toBeVisible();
    await expect(pieces).toHaveValue('12');
    await bay.tap('Link box');
    await expect(bay.strip).toContainText('12 / 36');
    await camera.play([{ text: OIL_CASE, symbology: 'itf14', ms: 1000 }]);
    expect(await bay.sounds()).toEqual(['error', 'error', 'counted']);

    await bay.tap('Back');
    await expect(bay.strip).toHaveCount(0);
    await (await openCheckIn(page, second)).scan(OIL_CASE);
    await expect.poll(() => countsOf(manager, second)).toEqual([12]);
    expect(await countsOf(manager, first)).toEqual([0, 12]);
});

test('an unknown code is matched in two taps, taken back, ignored or recorded as extra', async ({
    openPhone,
    manager,
}) => {
    const receipt = await createReceipt(manager, [OIL, { description: 'Sea salt', barcode: null }]);
    const bay = await openCheckIn(await openPhone({ as: manager, permissions: [] }), receipt);

    await bay.scan(STRANGER);
    await expect(bay.sheet).toContainText(STRANGER);
    await expectAccessible(bay.page);
    await bay.scan(OIL.barcode);
    await bay.tap(/^Match to a line/);
    await bay.tap(/^Sea salt/);
    await expect(bay.row('Sea salt')).toContainText('1 / 5');
    await expect(bay.row('Olive oil')).toContainText('0 / 36');

    await bay.tap('Undo');
    await expect(bay.strip).toContainText('Match forgotten');
    await bay.scan(STRANGER);
    await bay.tap(/^Ignore/);
    await expect(bay.handheld).toBeFocused();

    await bay.scan(STRANGER);
    await bay.tap(/^Record as extra/);
    await bay.page.getByLabel('What is it?').fill('Capers');
    await bay.tap('Add extra item');
    await expect(bay.row('Capers')).toHaveAccessibleName('Capers, 1 pcs, Extra');
    await bay.scan(STRANGER);
    await expect.poll(() => countsOf(manager, receipt)).toEqual([0, 0, 2]);

    await bay.row('Capers').click();
    await bay.tap(`Forget ${STRANGER}`);
    await bay.tap('Forget code');
    await expect(bay.rows).toHaveCount(2);
    await expect(bay.handheld).toBeFocused();
    await bay.scan(STRANGER);
    await expect(bay.sheet).toContainText('Unknown code');
});

test('a known box that is not invoiced becomes an extra line, or is linked anew after a question', async ({
    openPhone,
    manager,
}) => {
    const [{ productId }] = (await createReceipt(manager, [OIL])).lines;
    await manager.post('/box-links', { boxBarcode: OIL_CASE, productId, piecesPerBox: 12 });
    const receipt = await createReceipt(manager, [{ description: 'Vinegar', unit: 'case', barcode: null }]);
    const bay = await openCheckIn(await openPhone({ as: manager, permissions: [] }), receipt);

    await bay.scan(OIL_CASE);
    await expect(bay.sheet).toContainText('12 × Olive oil');
    await bay.tap(/^Add as an extra line/);
    await expect(bay.strip).toContainText('+12');
    await bay.tap('Undo');
    await expect(bay.strip).toContainText('Undone');

    await bay.scan(OIL_CASE);
    await bay.tap(/^Link it to a line/);
    await bay.tap(/^Vinegar/);
    await bay.page.getByLabel('Pieces per box').fill('1');
    await bay.tap('Link box');
    await expect(bay.sheet).toContainText('from 2 to 9999');
    await bay.page.getByLabel('Pieces per box').fill('6');
    await bay.tap('Link box');
    await bay.tap('Overwrite');
    await bay.tap(/Expect 5 × 6 = 30 pieces/);
    await expect(bay.row('Vinegar')).toHaveAccessibleName('Vinegar, 6 of 30 pcs, Partial');

    await bay.tap('Undo');
    await expect(bay.row('Vinegar')).toHaveAccessibleName('Vinegar, 0 of 5 cases, To count');
    await bay.scan(OIL_CASE);
    await expect(bay.sheet).toContainText('12 × Olive oil');
});

test('pieces, cases and boxes are told apart by asking', async ({ openPhone, manager }) => {
    await createReceipt(manager, [OIL]);
    const receipt = await createReceipt(manager, [
        { ...OIL, unit: 'case', expectedQty: 5 },
        { description: 'Beans', barcode: null },
    ]);
    const bay = await openCheckIn(await openPhone({ as: manager, permissions: [] }), receipt);

    await bay.scan(OIL.barcode);
    await bay.tap(/^One piece from a case/);
    await bay.page.getByLabel('Pieces per case').fill('6');
    await bay.tap('Save');
    await expect(bay.strip).toContainText('1 / 30');

    await expect(bay.handheld).toBeFocused();
    await bay.scan(STRANGER);
    await bay.tap(/^Link as a box/);
    await bay.tap(/^Beans/);
    await bay.page.getByLabel('Pieces per box').fill('21');
    await bay.tap('Link box');
    await bay.tap(/^Boxes like this one/);
    await bay.tap('Beans, 21 of 105 pcs, Partial');
    await bay.tap('Correct this line');
    await bay.page.getByLabel('Pieces per case').fill('12');
    await bay.tap('Save');
    await bay.tap(/^Change to 12/);
    await expect.poll(() => countsOf(manager, receipt)).toEqual([1, 12]);
});

test('weighed goods take a confirmed scale label or a typed weight', async ({ openPhone, manager }) => {
    const receipt = await createReceipt(manager, [{ description: 'Feta', unit: 'kg' }]);
    const bay = await openCheckIn(await openPhone({ as: manager, permissions: [] }), receipt);

    await bay.scan(gtin('210471101250'));
    await bay.tap(/^Match to a line/);
    await bay.tap(/^Feta/);
    await bay.tap('1.25 kg');
    await expect(bay.strip).toContainText('+1.25');
    await expect(bay.handheld).toBeFocused();
    await bay.scan(gtin('210471100730'));
    await expect(bay.strip).toContainText('1.98 / 5');

    await bay.scan(ean(1));
    await bay.tap('Weight');
    await bay.page.getByLabel('Weight in kg').fill('3,02');
    await bay.tap('Save');
    await expect(bay.row('Feta')).toHaveAccessibleName('Feta, 5 of 5 kg, Correct');
});

test('a double tap is one tap, except on + and −', async ({ openPhone, manager }) => {
    const receipt = await createReceipt(manager, Array(12).fill({}));
    const bay = await openCheckIn(await openPhone({ as: manager, permissions: [] }), receipt);

    await bay.scan(STRANGER);
    await bay.button(/^Match to a line/).dblclick();
    await bay.button(/^Product 2 /).dblclick();
    await bay.row('Product 1').dblclick();
    await bay.button('One more').dblclick();
    await bay.button('Done').dblclick();

    await expect(bay.strip).toBeVisible();
    await expect.poll(() => countsOf(manager, receipt)).toEqual([2, 1, ...Array(10).fill(0)]);
});
