import { createInvoiceLookup } from '@tallybay/server/invoice-qr/lookup.js';
import { drawInvoice, drawPdf } from '../fixtures/documents/index.js';
import { createReceipt } from '../fixtures/receipts.js';
import { CODES, myDataXml, taxServicesStandIn } from '../fixtures/taxReplies/index.js';
import { expect, expectAccessible, test } from './support/index.js';
import { intakeOn, pdfFile } from './support/intake.js';

test('a QR picture is not an invoice, or gives its lines once the service answers', async ({
    openPhone,
    manager,
    camera,
    server: { services },
}) => {
    const phone = intakeOn(await openPhone({ as: manager }));
    await phone.newReceipt();
    await phone.tap('Scan invoice QR');
    await camera.show('https://example.com/offers', 'qrcode');
    await phone.sees('Not an invoice QR');
    await expectAccessible(phone.page);

    const { lookUpInvoice } = services;
    services.lookUpInvoice = createInvoiceLookup(
        taxServicesStandIn(new Response(null, { status: 503 }), myDataXml()),
    );
    try {
        await camera.show(CODES['gr-provider'], 'qrcode');
        await phone.sees('The invoice service is not answering');
        await phone.tap('Retry');
        await expect(phone.rows).toHaveText([/ΦΑΚΕΣ.*24\spcs/, /crisps.*12\spcs/, /ΓΡΑΒΙΕΡΑ.*3.275\skg/]);
    } finally {
        services.lookUpInvoice = lookUpInvoice;
    }
    await expect(phone.details).toContainText('Δοκιμαστικά Τρόφιμα');
    expect((await manager.get('/receipt-history')).receipts).toHaveLength(1);
});

test('a QR picture with only a header shows it offline, and the same draft takes a PDF', async ({
    openPhone,
    manager,
    camera,
}) => {
    await createReceipt(manager, [{}], { supplierName: 'Conservas do Porto', supplierVat: 'PT505556667' });
    const phone = intakeOn(await openPhone({ as: manager }));
    await expect(phone.page.getByRole('button', { name: /Sync: Up to date/i })).toBeVisible();
    await phone.sees('Conservas do Porto');
    await phone.newReceipt();
    await phone.tap('Scan invoice QR');
    await phone.page.route('**/api/**', (route) => route.abort());
    await camera.show('WIFI:S:Stockroom;;', 'qrcode');
    await phone.sees('Not an invoice QR');

    await camera.show(CODES['pt-at'], 'qrcode');
    await phone.sees('This code holds no lines');
    await expect(phone.details).toContainText(/Conservas do Porto.*FT\sA26\/881.*9\sNov\s2026/);
    for (const offer of ['Take photo', 'Manual entry']) await expect(phone.button(offer)).toBeVisible();

    await phone.pick('Upload PDF', pdfFile(await drawPdf(drawInvoice)));
    await phone.sees('Will process when online');
    await phone.page.unrouteAll();
    await expect(phone.rows).toHaveCount(3, { timeout: 60_000 });
    expect(await phone.startReceiving(manager, 'FT A26/881')).toMatchObject({
        source: 'qr',
        supplierName: 'Conservas do Porto',
    });
});

test('a handheld scans a credit note’s code with the camera denied', async ({ openPhone, manager }) => {
    const phone = intakeOn(await openPhone({ as: manager, permissions: [] }));
    await phone.newReceipt();
    await phone.tap('Scan invoice QR');
    await expect(phone.field('Handheld scanner')).toBeFocused();
    await phone.page.keyboard.insertText(`${CODES['pt-at'].replace('D:FT', 'D:NC')}\n`);
    await phone.sees('This is a credit note');
});
