import { formatInviteCode, inviteCodeIn } from '@tallybay/rules';
import { createReceipt } from '../fixtures/receipts.js';
import { addReceiver, newAddress } from '../support/client.js';
import { rolesIn } from '../support/team.js';
import { answer, mailedCode, openSettings, storedOn } from './support/account.js';
import { expect, expectAccessible, test } from './support/index.js';
import { tap } from './support/moves.js';

const businessOf = async (client) => (await client.get('/me')).business;

test('a manager edits the business, its management e-mails and its invitation', async ({
    openPhone,
    server,
    manager,
}) => {
    const page = await openPhone({ as: manager });
    await openSettings(page);
    await expectAccessible(page);
    await tap(page, /^Business details/);
    await page.getByLabel('Business name').fill('Quayside Stores');
    await tap(page, 'Back');
    await answer(page, 'Keep editing');
    await expectAccessible(page);
    await tap(page, /^Time zone/);
    await page.getByRole('textbox', { name: 'Search' }).fill('portugal');
    await page.getByRole('radio', { name: 'Lisbon' }).click();
    await tap(page, 'Save');

    await tap(page, /^Management e-mails/);
    await page.getByLabel('E-mail address').fill('Boss@Example.com; books');
    await tap(page, 'Add address');
    await expect(page.getByText('“books” is not an e-mail address')).toBeVisible();
    await page.getByLabel('E-mail address').fill('Boss@Example.com; books@example.com');
    await tap(page, 'Add address');
    await tap(page, 'Remove books@example.com');
    await answer(page, 'Remove');
    await expect
        .poll(() => businessOf(manager))
        .toMatchObject({
            name: 'Quayside Stores',
            timeZone: 'Europe/Lisbon',
            managementEmails: ['boss@example.com'],
        });

    await tap(page, 'Back');
    await tap(page, 'Invite a colleague');
    await tap(page, 'Replace the code');
    await answer(page, 'Replace');
    await expect(page.getByText('Invite code replaced')).toBeVisible();
    const { inviteCode } = await businessOf(manager);
    expect(inviteCode).not.toBe(manager.business.inviteCode);
    await expect(page.getByText(formatInviteCode(inviteCode))).toBeVisible();

    await page.evaluate(() => {
        navigator.share = async ({ text }) => void (window.shared = text);
    });
    await tap(page, 'Share');
    expect(inviteCodeIn(await page.evaluate(() => window.shared))).toBe(inviteCode);
    const colleague = newAddress();
    await tap(page, /^E-mail$/);
    await page.getByRole('dialog').getByLabel('E-mail address').fill(colleague);
    await tap(page, 'Send invitation');
    expect(inviteCodeIn((await server.inbox.waitFor(colleague)).text)).toBe(inviteCode);
});

test('suppliers are changed offline, and a lost session keeps that work', async ({
    openPhone,
    server,
    manager,
}) => {
    await createReceipt(manager);
    await manager.post('/suppliers', { name: 'Käserei Müller' });
    const page = await openPhone({ as: manager });
    await openSettings(page, 'Suppliers');
    await expect(page.getByRole('button', { name: 'Käserei Müller' })).toBeVisible();
    await expectAccessible(page);
    await page.route('**/api/**', (route) => route.abort());

    await tap(page, /^Olive Grove Foods/);
    await tap(page, 'Remove supplier');
    await answer(page, 'Remove');
    await page.getByLabel('Search suppliers').fill('muller');
    await tap(page, /^Käserei Müller/);
    await page.getByLabel('E-mail address').fill(' Orders@Example.com');
    await tap(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.getByLabel('Search suppliers').fill('North Dairy');
    await tap(page, 'Add a supplier');
    await tap(page, 'Save');

    await tap(page, 'Back');
    await tap(page, /^Sign out$/);
    await expect(page.getByRole('alertdialog')).toContainText('3 changes not sent yet');
    await answer(page, 'Stay signed in');
    await manager.post('/auth/sign-out');
    await page.unroute('**/api/**');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

    await expect(page.getByText('Your unsent work is kept on this phone')).toBeVisible();
    await expect(page.getByLabel('E-mail address')).toHaveValue(manager.email);
    await page
        .getByLabel('Sign-in code')
        .fill(await mailedCode(server, manager.email, () => tap(page, 'Send code')));
    const suppliers = () =>
        server.sql('SELECT name, email FROM suppliers WHERE business_id = $1 AND NOT removed ORDER BY name', [
            manager.business.id,
        ]);
    await expect.poll(suppliers).toEqual([
        { name: 'Käserei Müller', email: 'orders@example.com' },
        { name: 'North Dairy', email: null },
    ]);
    await expect(page.getByText('Olive Grove Foods', { exact: true })).toBeVisible();
});

test('a role change and a removal reach the colleague’s phone', async ({ openPhone, server, manager }) => {
    await createReceipt(manager);
    const receiver = await addReceiver(server, manager);
    const [office, floor] = await Promise.all([openPhone({ as: manager }), openPhone({ as: receiver })]);
    await openSettings(office, 'Members');
    await expectAccessible(office);
    await tap(office, new RegExp(receiver.email));
    await office.getByRole('radio', { name: 'Manager' }).click();
    await expectAccessible(office);
    await tap(office, 'Change role');
    await openSettings(floor, 'Members');

    await tap(office, new RegExp(receiver.email));
    await tap(office, 'Remove from the team');
    await answer(office, 'Remove');
    await expect(office.getByText('Just you so far')).toBeVisible();
    await expect(floor.getByText('You are no longer in Harbour Market')).toBeVisible();
    expect(await storedOn(floor)).not.toContain('Olive Grove Foods');
});

test('a member tests their scanner, turns the sound off, and leaves', async ({
    openPhone,
    server,
    manager,
}) => {
    const successor = await addReceiver(server, manager);
    const page = await openPhone({ as: manager });
    await openSettings(page, 'Test your scanner');
    await expect(page.getByLabel('Handheld scanner')).toBeFocused();
    await page.keyboard.type(']E04006381333931\nAB12');
    await expect(page.getByText(']E04006381333931')).toBeVisible();
    await expect(page.getByText('Tallybay reads this as 4006381333931.')).toBeVisible();
    await expectAccessible(page);
    await expect(page.getByText('No Enter at the end')).toBeVisible();

    await tap(page, 'Back');
    await page.getByRole('switch', { name: 'Sound' }).uncheck();
    await expect.poll(() => storedOn(page)).toMatch(/sound\\":false/);
    await tap(page, 'Privacy notice');
    await expect(page.getByRole('heading', { name: 'How long it is kept' })).toBeVisible();
    await expectAccessible(page);

    await tap(page, 'Back');
    await tap(page, 'Leave this business');
    await expect(page.getByRole('radio', { name: successor.email })).toBeChecked();
    await tap(page, /^Leave$/);
    await expect(page.getByRole('button', { name: 'Create a business' })).toBeVisible();
    expect(await rolesIn(successor)).toEqual(['manager']);
    await tap(page, 'Sign out');
    await answer(page, 'Sign out');
    await expect.poll(async () => (await manager.call('GET', '/me')).status).toBe(401);
    expect(await storedOn(page)).not.toContain('@');
});
