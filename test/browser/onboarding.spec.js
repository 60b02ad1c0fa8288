import { createReceipt } from '../fixtures/receipts.js';
import { addReceiver, newAddress, signIn } from '../support/client.js';
import { rolesIn } from '../support/team.js';
import { mailedCode, openSettings, storedOn } from './support/account.js';
import { expect, expectAccessible, test } from './support/index.js';
import { tap } from './support/moves.js';

const EMPTY = 'No receipts yet – add your first invoice';

test('acceptance 1: empty start, for an owner who quits twice on the way', async ({ openPhone, server }) => {
    const page = await openPhone({ timezoneId: 'Europe/Athens' });
    const email = newAddress('owner');
    await expect(
        page.getByRole('heading', { name: 'Check every delivery against its invoice' }),
    ).toBeVisible();
    await page.getByLabel('E-mail address').fill(` ${email.toUpperCase()} `);
    await expectAccessible(page);
    const code = await mailedCode(server, email, () => tap(page, 'Send code'));
    await expect(page.getByLabel('Sign-in code')).toBeFocused();
    await expectAccessible(page);

    await page.reload();
    await page.getByLabel('Sign-in code').fill(`${code} is your Tallybay code`);
    await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
    await expectAccessible(page);
    await tap(page, /^Create a business/);
    await page.getByLabel('Business name').fill('Μίνι Μάρκετ Ελένη');
    await page.getByLabel('VAT number').fill('123 456 789');
    await tap(page, 'Create business');
    await expect(page.getByText('not a valid VAT number (Greece)')).toBeVisible();
    await expectAccessible(page);

    await page.reload();
    await expect(page.getByLabel('Business name')).toHaveValue('Μίνι Μάρκετ Ελένη');
    await page.getByLabel('VAT number').fill('123.456.783');
    await page.route('**/api/businesses', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await tap(page, 'Create business');
    await expect(page.getByText('No connection')).toBeVisible();
    await tap(page, 'Create business');

    await expect(page.getByText(EMPTY)).toBeVisible();
    await expect(page.getByRole('button', { name: 'New receipt' })).toBeInViewport();
    await expect(page.getByText('0 of 3')).toBeVisible();
    await expectAccessible(page);
    expect(
        await server.sql(
            `SELECT vat_number, country, time_zone FROM businesses WHERE name = 'Μίνι Μάρκετ Ελένη'`,
        ),
    ).toEqual([{ vat_number: '123456783', country: 'GR', time_zone: 'Europe/Athens' }]);
    expect(await storedOn(page)).not.toContain('tallybay:resume');
});

test('sign-in tells a wrong, a locked and an expired code and no network apart', async ({
    openPhone,
    server,
}) => {
    const page = await openPhone();
    const email = newAddress();
    const field = page.getByLabel('Sign-in code');
    const problem = page.getByRole('alert');
    const resend = async () => {
        const code = await mailedCode(server, email, () => tap(page, 'Send a new code'));
        await expect(page.getByText(/a new code in \d+ s/)).toBeVisible();
        return code;
    };

    await page.clock.setFixedTime(Date.now());
    await page.getByLabel('E-mail address').fill(newAddress('mistyped'));
    await tap(page, 'Send code');
    await tap(page, 'Change address');
    await page.getByLabel('E-mail address').fill(email);
    await tap(page, 'Send code');
    await expect(page.getByText(email)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Send a new code' })).toBeHidden();
    await page.clock.setFixedTime(Date.now() + 30_000);

    const wrong = (await resend()) === '000000' ? '000001' : '000000';
    for (const words of ['4 tries left', '3 tries', '2 tries', '1 try', 'Too many wrong tries']) {
        await field.fill(wrong);
        await expect(problem).toContainText(words);
    }
    const stale = await resend();
    await server.sql(`UPDATE sign_in_codes SET expires_at = '2020-01-01'`);
    await field.fill(stale);
    await expect(problem).toContainText('has expired');

    const code = await resend();
    await page.route('**/api/me', (route) => route.abort(), { times: 1 });
    await field.pressSequentially(code);
    await expect(problem).toContainText('No connection');
    await tap(page, 'Try again');
    await expect(page.getByRole('button', { name: 'Join a business' })).toBeVisible();
});

test('a colleague joins by typing the code, and sees only what a receiver may use', async ({
    openPhone,
    server,
    manager,
}) => {
    const page = await openPhone({ as: await signIn(server) });
    await tap(page, /^Join a business/);
    await page.getByLabel('Invite code').fill('0000 0000');
    await expect(page.getByRole('alert')).toContainText('No business has that invite code');
    await page.getByLabel('Invite code').fill(manager.business.inviteCode.toLowerCase());
    await expect(page.getByRole('heading', { name: 'Harbour Market' })).toBeVisible();
    await expectAccessible(page);
    expect(await rolesIn(manager)).toEqual(['manager']);

    await tap(page, 'Join this business');
    await expect(page.getByText(EMPTY)).toBeVisible();
    await expect(page.getByText('Get set up')).toBeHidden();
    await openSettings(page);
    await expect(page.getByText('Receiver', { exact: true })).toBeVisible();
    await expect(page.getByText(/Business details|Members|Invite a|Suppliers|Management|Import/)).toHaveCount(
        0,
    );
    expect(await storedOn(page)).not.toContain(manager.business.inviteCode);
});

test('a colleague joins by scanning the QR code on the manager’s phone', async ({
    openPhone,
    server,
    manager,
    camera,
}) => {
    const office = await openPhone({ as: manager });
    await tap(office, 'Invite your team');
    const picture = await office.getByRole('img', { name: 'Invitation QR code' }).screenshot();
    await expectAccessible(office);
    const shown = await office.evaluate(
        async (bytes) => {
            const codes = await new BarcodeDetector({ formats: ['qr_code'] }).detect(
                new Blob([new Uint8Array(bytes)]),
            );
            return codes[0].rawValue;
        },
        [...picture],
    );

    const page = await openPhone({ as: await signIn(server) });
    await tap(page, /^Join a business/);
    await camera.show('https://example.com/menu', 'qrcode');
    await tap(page, 'Scan the QR code');
    await expect(page.getByText('not a Tallybay invitation')).toBeVisible();
    await camera.show(shown, 'qrcode');
    await expect(page.getByRole('heading', { name: 'Harbour Market' })).toBeVisible();
    await tap(page, 'Join this business');
    await expect(page.getByText(EMPTY)).toBeVisible();
    await expect(office.getByText('2 members so far')).toBeVisible();
});

test('the checklist ticks itself off, and stays dismissed', async ({ openPhone, server, manager }) => {
    const page = await openPhone({ as: manager });
    await tap(page, 'Add a management e-mail');
    await tap(page, 'Use my own address');
    await tap(page, 'Add address');
    await expect(page.getByRole('button', { name: `Remove ${manager.email}` })).toBeVisible();
    await expectAccessible(page);
    await tap(page, 'Back');
    await addReceiver(server, manager);
    await expect(page.getByText('2 of 3')).toBeVisible();
    await createReceipt(manager);
    await expect(page.getByText('Get set up')).toBeHidden();

    await manager.patch('/business', { managementEmails: [] });
    await tap(page, 'Dismiss checklist');
    await expect.poll(() => storedOn(page)).toContain('isHidden');
    await page.reload();
    await expect(page.getByText('Olive Grove Foods')).toBeVisible();
    await expect(page.getByText('Get set up')).toBeHidden();
});
