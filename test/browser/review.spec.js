import { closeReceipt, createReceipt, scanEvent, sendScans } from '../fixtures/receipts.js';
import { addReceiver } from '../support/client.js';
import { openCheckIn } from './support/checkIn.js';
import { expect, expectAccessible, test } from './support/index.js';
import { button } from './support/moves.js';

async function countedReceipt(client, lines) {
    const receipt = await createReceipt(client, lines);
    await sendScans(
        client,
        receipt,
        receipt.lines.map((line, place) => scanEvent(line, lines[place].counted)),
    );
    return receipt;
}

const groups = (page) => page.getByRole('heading', { name: /^(Missing|Partial|Over|Extra|Correct): / });

test('acceptance 7: review groups', async ({ openPhone, manager }) => {
    const receipt = await countedReceipt(
        manager,
        [2, 1, 0].map((counted) => ({ expectedQty: 2, counted })),
    );
    const { page, tap, scan, handheld, strip, sounds } = await openCheckIn(
        await openPhone({ as: manager }),
        receipt,
    );
    await tap('Review');

    await expect(page.getByRole('heading', { name: '2 of 3 lines are short' })).toBeVisible();
    await expect(groups(page)).toHaveText([
        /Missing1 line · 2\spcs short/,
        /Partial1 line · 1\spc short/,
        /Correct1 line · 2\spcs received/,
    ]);
    await expectAccessible(page);

    await tap(/^Product 3, Missing/);
    await tap('All arrived');
    await tap('Back');
    await expect(groups(page)).toHaveText([/Partial1 line/, /Correct2 lines/]);

    await test.step('a handheld’s scan is refused aloud, with the way back to Scan', async () => {
        await expect(handheld).toBeFocused();
        await scan(receipt.lines[1].barcode);
        await expect(page.getByText('That barcode was not counted')).toBeVisible();
        await expect.poll(sounds).toEqual(['error']);
        await tap('Scan');
        await expect(strip).toBeVisible();
    });
});

test('Review folds a long Correct group, and shows one group alone until it is empty', async ({
    openPhone,
    manager,
}) => {
    const receipt = await countedReceipt(manager, [{ counted: 4 }, ...Array(12).fill({ counted: 5 })]);
    const { page, tap } = await openCheckIn(await openPhone({ as: manager, permissions: [] }), receipt);
    await tap('Review');
    await tap('Show 2 more');
    await expect(button(page, /, Correct, /)).toHaveCount(12);

    await page.getByRole('checkbox', { name: 'Partial: 1' }).click();
    await expect(groups(page)).toHaveText([/Partial1 line/]);
    await tap(/^Product 1, Partial/);
    await tap('All arrived');
    await tap('Back');
    await expect(groups(page)).toHaveText([/Correct13 lines/]);
});

test('Review keeps pieces and kilograms apart, and closing warns with counts', async ({
    openPhone,
    manager,
}) => {
    const receipt = await countedReceipt(manager, [
        { counted: 0 },
        { unit: 'kg', expectedQty: 2.5, counted: 0 },
        { counted: 7 },
        { expectedQty: 0, isExtra: true, counted: 3 },
    ]);
    const { page, tap } = await openCheckIn(await openPhone({ as: manager }), receipt);
    await tap('Review');
    await expect(groups(page)).toHaveText([
        /5\spcs \+ 2.5\skg short/,
        /2\spcs too many/,
        /3\spcs not invoiced/,
    ]);

    await tap('Close receipt');
    await expect(page.getByText('2 missing, 1 over and 1 extra')).toBeVisible();
    await tap('Keep counting');
    await tap('Close receipt');
    await tap('Close anyway');
    await expect.poll(async () => (await manager.get(`/receipts/${receipt.id}`)).status).toBe('closed');
    await tap('Back');
    await expect(
        page.getByRole('button', { name: /Closed, 5 \/ 12.5 mixed units, 2 missing/ }),
    ).toBeVisible();
});

test('only a manager reopens a closed receipt or clears "Changed after closing"', async ({
    openPhone,
    manager,
    server,
}) => {
    const receiver = await addReceiver(server, manager);
    const receipt = await countedReceipt(manager, [{ counted: 4 }]);
    await closeReceipt(manager, receipt);
    await sendScans(receiver, receipt, [scanEvent(receipt.lines[0])]);
    const [theirs, own] = [await openPhone({ as: receiver }), await openPhone({ as: manager })];
    for (const page of [theirs, own]) {
        await page.getByRole('button', { name: 'Changed after closing' }).click();
        await expect(page.getByRole('heading', { name: 'Everything arrived' })).toBeVisible();
    }
    await expect(theirs.getByRole('button', { name: /Reopen|Mark as seen|Close receipt/ })).toHaveCount(0);

    await button(own, 'Mark as seen').click();
    await expect(theirs.getByText('Work from another phone arrived late')).toBeHidden();
    await button(own, 'Reopen').click();
    await button(own, 'Reopen it').click();
    await expect(button(theirs, 'Close receipt')).toBeVisible();
});

test('Review asks for a recount when two people typed a quantity without seeing each other', async ({
    openPhone,
    manager,
}) => {
    const receipt = await createReceipt(manager);
    await sendScans(
        manager,
        receipt,
        [1, 2].map(() => scanEvent(receipt.lines[0], 5, { typedQty: 5, seen: [] })),
    );
    const { page, tap } = await openCheckIn(await openPhone({ as: manager }), receipt);
    await tap('Review');
    await button(page, 'Recount').click();
    await tap('All arrived');
    await tap('Back');
    await expect(page.getByRole('heading', { name: 'Everything arrived' })).toBeVisible();
    await expect(button(page, 'Recount')).toBeHidden();
});
