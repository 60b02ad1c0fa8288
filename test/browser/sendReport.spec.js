import { readTextPages } from '@tallybay/server/reader/pdf/index.js';
import { receiveDelivery } from '../fixtures/deliveries.js';
import { ean } from '../fixtures/receipts.js';
import { addReceiver, newAddress } from '../support/client.js';
import { openCheckIn } from './support/checkIn.js';
import { expect, expectAccessible, test } from './support/index.js';
import { withMoves } from './support/moves.js';

const LINES = [{ description: 'Olive oil 1 l' }, { description: 'Φέτα 400 g', got: 3 }];

test('acceptance 9: report e-mail', async ({ openPhone, manager, server }) => {
    const [supplier, owner] = [newAddress('supplier'), newAddress('owner')];
    const receipt = await receiveDelivery(manager, LINES, { invoiceNumber: 'INV-204' });
    await manager.patch(`/suppliers/${receipt.supplierId}`, { email: supplier });
    await manager.patch('/business', { managementEmails: [owner] });
    const { page, tap, text, shareBy } = withMoves(await openPhone({ as: manager }));
    const subject = 'Delivery report, invoice INV-204: 1 line short (Harbour Market)';

    await tap(/INV-204/);
    await tap('E-mail report');
    for (const words of [supplier, owner, subject]) await expect(text(words)).toBeVisible();
    await expectAccessible(page);
    await tap(/See the PDF/);
    await expect(page.getByRole('img', { name: 'Page 1' })).toBeAttached();
    expect((await shareBy('Open or share the PDF')).name).toBe('delivery-INV-204.pdf');
    await expectAccessible(page);
    await tap('Close');

    await tap('Send');
    await expect(text('Report sent')).toBeVisible();
    await expect(text('Sent')).toBeVisible();
    const [mail] = server.inbox.mailsTo(supplier);
    expect([mail.subject, mail.recipients]).toEqual([subject, [supplier, owner]]);
    expect(mail.text).toMatch(/Φέτα 400 g: 2\spcs short/);
    const [{ words }] = await readTextPages(mail.attachments[0].content);
    expect(words.map((word) => word.text).join(' ')).toContain('Φέτα 400 g Partial pcs 5 3 -2');

    const csv = await shareBy(/Export as CSV/);
    expect(csv.name).toBe('delivery-INV-204.csv');
    expect(csv.bytes.toString()).toContain('"Φέτα 400 g","pcs",5,3,-2');
});

test('a pasted list names its bad address, and a failed send is retried', async ({
    openPhone,
    manager,
    server,
}) => {
    const [first, second] = [newAddress('maria'), newAddress('accounts')];
    await receiveDelivery(manager, LINES, { invoiceNumber: 'INV-205' });
    const { page, tap, text } = withMoves(await openPhone({ as: await addReceiver(server, manager) }));
    const field = page.getByLabel('Add an e-mail address');
    const refused = new Set([first, second]);
    server.inbox.refuse = (address) => refused.has(address) && 550;

    await tap(/INV-205/);
    await tap('E-mail report');
    await tap('Send');
    await expect(text('Add at least one e-mail address')).toBeVisible();
    await field.fill(`Lima, Maria <${first}>; old@example.com, nikos@`);
    await tap('Remove old@example.com');
    await tap('Send');
    await expect(text('“nikos@” is not an e-mail address')).toBeVisible();
    await field.fill(second);
    await tap('Send');

    await expect(text('Failed')).toBeVisible();
    await expect(text(`The mail server refused ${first} (550), ${second} (550).`)).toBeVisible();
    await expectAccessible(page);
    refused.delete(first);
    await tap('Retry');
    await expect(text('Partly sent')).toBeVisible();
    refused.clear();
    await tap('Retry');
    await expect(text('Sent')).toBeVisible();
    expect([first, second].map((to) => server.inbox.mailsTo(to).length)).toEqual([1, 1]);
    expect((await manager.get('/suppliers')).suppliers[0].email).toBe(first);
});

test('a report asked for offline goes out after the phone’s scans', async ({
    openPhone,
    manager,
    server,
}) => {
    const owner = newAddress('owner');
    await manager.patch('/business', { managementEmails: [owner] });
    const receipt = await receiveDelivery(manager, LINES, { isOpen: true });
    const { page, scan, strip } = await openCheckIn(await openPhone({ as: manager }), receipt);
    const { tap, text } = withMoves(page);

    await page.context().setOffline(true);
    await scan(ean(2));
    await expect(strip).toContainText('+1');
    await tap(/^Review/);
    await tap('E-mail report');
    await tap(/See the PDF/);
    await expect(text('The PDF cannot be shown yet')).toBeVisible();
    await tap('Close');
    await tap('Send');
    await expect(text('Will process when online')).toBeVisible();

    await page.context().setOffline(false);
    await expect(text('Sent')).toBeVisible();
    const [mail] = server.inbox.mailsTo(owner);
    expect(mail.subject).toMatch(/^Provisional/);
    expect(mail.text).toContain('Expected 5, received 4');
});
