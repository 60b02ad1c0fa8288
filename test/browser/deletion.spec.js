import { PRIVACY_NOTICE } from '@tallybay/rules';
import { countsOf, createReceipt, ean } from '../fixtures/receipts.js';
import { addReceiver } from '../support/client.js';
import { dumpDatabase } from '../support/dump.js';
import { endGrace } from '../support/erasure.js';
import { rolesIn } from '../support/team.js';
import { answer, mailedCode, openSettings, storedOn } from './support/account.js';
import { openCheckIn } from './support/checkIn.js';
import { expect, expectAccessible, test } from './support/index.js';
import { tap, withMoves } from './support/moves.js';

const requestOf = async (client) => (await client.get('/me')).deletionRequest;

async function askForDeletion(page) {
    await tap(page, 'Delete my data');
    await answer(page, 'Delete');
}

async function expectWiped(page) {
    await expect(page.getByText('Nothing of it is left on this phone')).toBeVisible();
    await expect(page.getByLabel('E-mail address')).toHaveValue('');
    expect(await storedOn(page)).not.toMatch(/@|session|tallybay:store|Harbour/);
}

test('a receiver’s unsent scan goes out first, and stays counted after their erasure', async ({
    openPhone,
    server,
    manager,
}) => {
    const receipt = await createReceipt(manager);
    const receiver = await addReceiver(server, manager);
    const page = await openPhone({ as: receiver });
    const bay = await openCheckIn(page, receipt);
    await page.route('**/api/**', (route) => route.abort());
    await bay.scan(ean(1));
    await expect(bay.row('Product 1')).toHaveAccessibleName(/1 of 5/);
    await tap(page, 'Back');

    await openSettings(page, 'Delete my data');
    await expect(page.getByText('“Former member”')).toBeVisible();
    await askForDeletion(page);
    await expect(page.getByText('1 change on this phone must be sent first')).toBeVisible();
    expect(await requestOf(receiver)).toBeNull();

    await page.unroute('**/api/**');
    await askForDeletion(page);
    await expect(page.getByRole('heading', { name: /^Deletion on/ })).toBeVisible();
    await expectAccessible(page);
    const { bytes } = await withMoves(page).shareBy('Download my data');
    expect(JSON.parse(bytes)).toMatchObject({
        account: { email: receiver.email },
        memberships: [{ scans: [{ scannedCode: ean(1) }] }],
    });

    await endGrace(server, await requestOf(receiver));
    await expectWiped(page);
    expect(await countsOf(manager, receipt)).toEqual([1]);
});

test('the last manager cancels once, and then names a successor', async ({ openPhone, server, manager }) => {
    await addReceiver(server, manager);
    const successor = await addReceiver(server, manager);
    const page = await openPhone({ as: manager });
    await openSettings(page, 'Delete my data');
    await expect(page.getByText('You get 7 days to change your mind')).toBeVisible();
    await expectAccessible(page);
    await askForDeletion(page);
    await tap(page, 'Back');
    await tap(page, 'See or cancel');
    await tap(page, 'Cancel the deletion');
    await expect(page.getByText('Deletion cancelled')).toBeVisible();
    expect(await requestOf(manager)).toBeNull();

    await page.getByRole('radio', { name: successor.email }).click();
    await askForDeletion(page);
    await expect(page.getByText(`${successor.email} will then become the manager`)).toBeVisible();
    await endGrace(server, await requestOf(manager));
    await expectWiped(page);
    expect(await rolesIn(successor)).toEqual(['receiver', 'manager']);
});

test('the only member takes the business along, at once where there are no days of grace', async ({
    openPhone,
    server,
    manager,
}) => {
    await createReceipt(manager);
    const { settings } = server.services;
    const usual = settings.deletionGraceDays;
    settings.deletionGraceDays = 0;
    try {
        const page = await openPhone({ as: manager });
        await openSettings(page, 'Delete my data');
        await expect(page.getByText('Harbour Market is deleted too')).toBeVisible();
        await tap(page, 'Delete my data');
        await expect(page.getByRole('alertdialog')).toContainText('at once and cannot be undone');
        await answer(page, 'Delete both');
        await expectWiped(page);
    } finally {
        settings.deletionGraceDays = usual;
    }
    await expect
        .poll(() => dumpDatabase(server.sql))
        .not.toMatch(new RegExp(`${manager.email}|${manager.business.id}`));
});

test('the public pages give the privacy notice, and ask for deletion and cancel it without the app', async ({
    page,
    server,
    manager,
}) => {
    await page.goto(`${server.url}/privacy`);
    await expect(page.getByText(PRIVACY_NOTICE.summary)).toBeVisible();
    await expectAccessible(page);

    for (const [wish, outcome, status] of [
        ['Delete my data', 'You are the only member of Harbour Market', 'open'],
        ['Cancel an earlier request', 'Deletion cancelled', undefined],
    ]) {
        await page.getByRole('link', { name: 'Delete my data' }).click();
        await page.getByLabel('E-mail address').fill(manager.email);
        await expectAccessible(page);
        await page
            .getByLabel('Code')
            .fill(await mailedCode(server, manager.email, () => tap(page, 'Send code')));
        await page.keyboard.press('Enter');
        await expectAccessible(page);
        await tap(page, wish);
        await expect(page.getByText(outcome)).toBeVisible();
        expect((await requestOf(manager))?.status).toBe(status);
    }
});
