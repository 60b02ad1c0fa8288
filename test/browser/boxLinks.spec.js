import { countsOf, createReceipt, ean, scanEvent, sendScans } from '../fixtures/receipts.js';
import { expect, expectAccessible, test } from './support/index.js';
import { withMoves } from './support/moves.js';

test('box links are searched, edited, added by scanning and deleted, offline too', async ({
    openPhone,
    manager,
    camera,
}) => {
    const receipt = await createReceipt(manager, [
        { description: 'Φέτα 400 g' },
        { description: 'Thyme honey' },
    ]);
    const [feta, honey] = receipt.lines;
    await manager.post('/box-links', { boxBarcode: ean(90), productId: feta.productId, piecesPerBox: 12 });
    await sendScans(manager, receipt, [scanEvent(feta, 12, { kind: 'box', scannedCode: ean(90) })]);
    const { page, button, tap, tab, text, scan } = withMoves(await openPhone({ as: manager }));
    const rows = button(/per box$/);
    const pieces = page.getByLabel('Pieces per box');
    const storedLinks = async () =>
        (await manager.get('/box-links')).boxLinks
            .map((link) => [link.boxBarcode, link.productId, link.piecesPerBox])
            .sort();

    await tab('Box links');
    await expect(rows).toHaveCount(1);
    await tap('Add a box');
    await camera.show(ean(91));
    await expect(page.getByLabel('Box barcode')).toHaveValue(ean(91));
    await camera.clear();
    await pieces.fill('1');
    await tap('Link this box');
    await expect(text('Enter a whole number from 2 to 9999')).toBeVisible();
    await expectAccessible(page);
    await pieces.fill('6');
    await tap('Choose a product');
    await tap(/^Thyme honey/);
    await tap('Link this box');
    await expect(rows).toHaveText([/Thyme honey.*6per box/, /Φέτα/]);
    await expectAccessible(page);

    await page.context().setOffline(true);
    for (const [search, found] of [
        ['φετα', /Φέτα/],
        ['a-2', /honey/],
        [ean(90).slice(-5), /Φέτα/],
    ]) {
        await page.getByLabel('Search code or product').fill(search);
        await expect(rows).toHaveText([found]);
    }
    await rows.click();
    await pieces.fill('24');
    await tap('Save');
    await tap('Clear search');
    await page.context().setOffline(false);
    await expect.poll(storedLinks).toEqual([
        [ean(90), feta.productId, 24],
        [ean(91), honey.productId, 6],
    ]);

    await scan(ean(1));
    await expect(button(/Box of 24/)).toBeVisible();
    await expectAccessible(page);
    await tap(`Remove ${ean(1)}`);
    await tap('Remove');
    await tap('Link a box');
    await tap('Scan with the camera');
    await camera.show(ean(92));
    await expect(page.getByLabel('Box barcode')).toHaveValue(ean(92));
    await camera.clear();
    await scan(ean(91));
    await expect(page.getByLabel('Box barcode')).toHaveValue(ean(91));
    await pieces.fill('8');
    await tap('Link this box');
    await tap('Overwrite');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(button(/8 per box$/)).toBeVisible();
    await expect.poll(storedLinks).toContainEqual([ean(91), feta.productId, 8]);
    await tap(/24 per box$/);
    await tap('Delete link');
    await tap('Delete');

    await expect.poll(storedLinks).toEqual([[ean(91), feta.productId, 8]]);
    expect((await manager.get('/products')).products.flatMap(({ barcodes }) => barcodes)).toEqual([ean(2)]);
    expect(await countsOf(manager, receipt)).toEqual([12, 0]);
});
