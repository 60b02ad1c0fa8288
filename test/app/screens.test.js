import {
    api,
    cachedFile,
    goBack,
    happen,
    hardware,
    layOut,
    network,
    scanByHandheld,
    screensSeen,
    see,
    showToCamera,
    startApp,
    startCamera,
    tap,
    type,
    until,
    viewsWith,
} from './phone/index.js';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { DEMO_QR_HEADER_ONLY } from '@tallybay/dev/standIns/taxServices.js';
import { inviteLink } from '@tallybay/rules';
import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { receiveDelivery } from '../fixtures/deliveries.js';
import { ean } from '../fixtures/receipts.js';
import { openShop, signIn } from '../support/client.js';

const SPAN = { firstDay: '2027-01-04', lastDay: '2027-01-04', deliveries: 3, short: 1 };
const OVERVIEW = {
    ...SPAN,
    period: '30-days',
    step: 'day',
    earlier: { deliveries: 0, short: 0 },
    trend: [{ ...SPAN, firstDay: '2027-01-03', deliveries: 0, short: 0 }, SPAN],
    suppliers: [{ ...SPAN, id: 'supplier', name: 'Olive Grove Foods', shortLines: 1 }],
    products: [{ id: 'product', code: '', description: 'Feta', short: 1 }],
    attention: { unreported: 1, failedSend: 0, changedAfterClosing: 0 },
};

const previewOf = (list) => ({
    counts: { added: 1, updated: 0, unchanged: 0, boxLinks: 0, suppliers: 0, replaced: 0, problems: 1 },
    columns: { description: 'Name' },
    firstRows: [{ row: 2, description: String(list).split('\n')[1], barcodes: [] }],
    problems: [{ row: 3, name: '', message: 'No description' }],
    replaced: [],
});

/** Opens a screen or a sheet, waits for something on it and leaves again. */
async function visit(way, sign, wayOut) {
    await tap(way);
    await see(sign);
    await goBack(wayOut);
}

test('a newcomer joins by QR code, and can then start with no network', async () => {
    const { business } = await openShop(api);
    network.canned['/invite-preview'] = () => [200, { name: business.name }];
    await startApp();
    await see('Send code');
    await layOut();
    await visit('Privacy notice', 'In short');
    screen.unmount();

    await startApp(await signIn(api));
    await tap('Create a business');
    await visit(/^Country/, 'Åland Islands', 'Close');
    await goBack();
    await tap('Join a business', 'Scan the QR code');
    await showToCamera(inviteLink(business.inviteCode), 'qr');
    await tap('Join this business');
    await see('New receipt');
    screen.unmount();

    network.isDown = true;
    await startApp();
    await visit('Sync: Offline', 'Sync now', 'Close');
    expect(screen.queryByLabelText('Overview')).toBeNull();
    await tap('Settings', 'Sign out', 'Sign out');
    network.isDown = false;
    await type('E-mail address', 'staff@example.com');
    await visit('Send code', 'Sign-in code');
});

test('an invoice comes in by photo, by tax code and by hand', async () => {
    await startApp(await openShop(api));
    await tap('New receipt', 'Take photo');
    await startCamera();
    await tap('Photograph this page');
    await visit('Page 1', 'Retake', 'Close');
    await tap('Read 1 page', 'Open the invoice');
    await see('Loading the page');
    await layOut();
    await tap('Zoom in');
    await goBack();
    await visit(/^Rye crackers/, 'Edit line', 'Close');
    await visit(/^Invoice details/, 'Invoice number', 'Close');
    await goBack();

    await tap('New receipt', 'Scan invoice QR');
    await showToCamera('https://shop.example/offers', 'qr');
    await see('Not an invoice QR');
    await showToCamera(DEMO_QR_HEADER_ONLY, 'qr');
    await tap('Manual entry');
    await type('Description', 'Feta');
    await type('Quantity', '4');
    await tap('Add');
    await see('Feta, 4 pcs');
});

test('a manager goes through a receipt and each tab', async () => {
    const manager = await openShop(api);
    const receipt = await receiveDelivery(manager, [{ got: 2 }, { got: 0, code: '', barcode: null }], {
        isOpen: true,
        invoiceNumber: 'ΤΔΑ/44',
    });
    await manager.post('/box-links', {
        boxBarcode: ean(9),
        productId: receipt.lines[0].productId,
        piecesPerBox: 6,
    });
    const exports = [
        [429, { error: { code: 'too_many_requests', message: 'Try again in a minute.' } }],
        [200, 'Φέτα'],
    ];
    network.canned = {
        '/export': () => exports.shift(),
        '/report/pages': () => [200, { pageCount: 2, pages: ['data:image/png;base64,'] }],
        '/overview': () => [200, OVERVIEW],
        '/receipt-history': () => [200, { receipts: [receipt], more: false }],
        '/product-imports': (list) => [201, previewOf(list)],
    };
    await startApp(manager);

    await tap(/^Olive Grove Foods/);
    await visit(/^Product 1, 2 of 5/, 'History');
    await visit('Type a barcode', 'Count it', 'Close');
    await tap('Review', 'Export as CSV');
    await see('Try again in a minute.');
    await tap('Export as CSV');
    await until(() => expect(new File(shareAsync.mock.lastCall[0]).textSync()).toBe('"Φέτα"'));
    await tap('E-mail report');
    await visit('See the PDF', 'Page 1', 'Close');
    for (let screens = 0; screens < 3; screens += 1) await goBack();

    await tap('Overview');
    await see('Daily trend');
    await layOut();
    await see(/^Deliveries by day/);
    await visit('Another period', 'Whole year', 'Close');
    await visit('Short: 1', /^Olive Grove Foods/);

    await tap('Box links');
    await visit(ean(9), 'Pieces per box', 'Close');
    await tap('Products');
    await visit(ean(1), 'Unit barcodes', 'Close');

    hardware.picked = cachedFile('list.csv', 'Name\nThyme honey');
    await tap('Settings', 'Import products');
    await visit('Choose a CSV file', 'Thyme honey');
    await visit('Business details', 'VAT number');
    await tap('Members');
    await visit('You', 'Change role', 'Close');
    await goBack();
    await visit('Invite a colleague', 'Invitation QR code');
    await visit('Management e-mails', 'Add address');
    await visit('Leave this business', 'You are its only member', 'Close');
    await visit('Delete my data', 'What is deleted');
    await tap('Test your scanner');
    await scanByHandheld(ean(1));
    await see('Works');
});

test('a sheet that opens over an open keyboard stands above it', async () => {
    const keyboard = (...events) =>
        happen(() => {
            for (const event of events) {
                DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 400, height: 300 } });
            }
        });
    function sheetLift() {
        const frame = viewsWith('onLayout').findLast(
            (view) => view.findAllByProps({ role: 'dialog' }).length,
        );
        const { marginBottom, paddingBottom } = StyleSheet.flatten(frame.props.style);
        return marginBottom + paddingBottom;
    }
    await startApp(await openShop(api));
    await tap('Settings', 'Suppliers');
    await keyboard('keyboardWillShow', 'keyboardDidShow');
    await tap('Add a supplier');
    await layOut();
    // Only iOS tells of the keyboard again when it passes to another field.
    if (Platform.OS === 'ios') await keyboard('keyboardWillShow');
    expect(sheetLift()).toBe(300);
    await keyboard('keyboardDidShow');
    expect(sheetLift()).toBe(300);
    await keyboard('keyboardWillHide', 'keyboardDidHide');
    expect(sheetLift()).toBe(0);
});

test('the tests above have drawn every screen', () => {
    const folder = path.join(path.dirname(require.resolve('@tallybay/app/App.js')), 'screens');
    expect(readdirSync(folder).filter((file) => !screensSeen.has(path.parse(file).name))).toEqual([]);
});
