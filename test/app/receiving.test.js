import {
    api,
    cachedFile,
    goBack,
    hardware,
    scanByHandheld,
    see,
    showToCamera,
    signInAs,
    startApp,
    tap,
    type,
    until,
    viewsWith,
} from './phone/index.js';
import { TextInput } from 'react-native';
import { FIXED_READING } from '../fake/index.js';
import { countsOf, createReceipt, ean } from '../fixtures/receipts.js';
import { addReceiver, newAddress, openShop, signIn } from '../support/client.js';

test('a delivery goes from sign-in to a mailed report', async () => {
    const email = newAddress();
    await startApp();
    await signInAs(email);
    await tap('Create a business');
    await type('Business name', 'Harbour Market');
    await type('VAT number', 'EL123456783');
    await tap('Create business');

    api.failing.readings = true;
    hardware.picked = cachedFile('Τιμολόγιο "7731".pdf', '%PDF-1.7');
    await tap('New receipt', 'Upload PDF');
    await see('Could not read invoice');
    api.failing.readings = false;
    await tap('Retry');
    for (const { description, code, quantity } of FIXED_READING.lines) {
        await see(`${description}, ${code}, ${quantity} pcs`);
    }
    await tap('Start receiving');

    const [tea, jam] = FIXED_READING.lines;
    await showToCamera(`https://id.example/01/0${jam.barcode}`, 'qr');
    await see('Apricot jam jar, 1 of 6 pcs, Partial');
    await scanByHandheld(tea.barcode);
    await scanByHandheld(tea.barcode);
    await see('Green tea tin, 2 of 2 pcs, Correct');
    await until(() => expect(hardware.play).toHaveBeenCalledTimes(3));

    await scanByHandheld(ean(9));
    await see('Unknown code');
    await goBack('Close');
    await see('Rye crackers, 0 of 24 pcs, To count');
    await scanByHandheld(ean(9));
    await tap('Link as a box', 'Rye crackers');
    await type('Pieces per box', '24');
    await tap('Link box');
    await see('Rye crackers, 24 of 24 pcs, Correct');

    await tap('Review');
    await see('1 of 3 lines is short');
    await tap('Close receipt', 'Close anyway');
    await see('Reopen');
    api.failing.reports = true;
    await tap('E-mail report');
    await type('Add an e-mail address', 'orders@example.com');
    await tap('Send');
    await see('Failed');
    api.failing.reports = false;
    await tap('Retry');
    await see('Sent');

    const client = await signIn(api, email);
    const { receipts, boxLinks } = await client.get('/receipts');
    expect(await client.get(`/receipts/${receipts[0].id}`)).toMatchObject({
        status: 'closed',
        lines: [2, 1, 24].map((receivedQty) => ({ receivedQty })),
        reports: [{ deliveredTo: ['orders@example.com'] }],
    });
    expect(boxLinks).toMatchObject([{ boxBarcode: ean(9), piecesPerBox: 24 }]);
});

test('after a 401, unsent scans wait on the phone for their owner alone', async () => {
    const manager = await openShop(api);
    const receiver = await addReceiver(api, manager);
    const receipt = await createReceipt(manager);
    async function openWithCount(words) {
        await tap(/^Olive Grove Foods/);
        await see(`Product 1, ${words}`);
    }
    await startApp(receiver);
    await openWithCount('0 of 5 pcs, To count');
    api.sessions.delete(receiver.token);
    await scanByHandheld(ean(1));
    await see(/Your unsent work is kept/);

    await signInAs(manager.email);
    await openWithCount('0 of 5 pcs, To count');
    await scanByHandheld(ean(1));
    await until(async () => expect(await countsOf(manager, receipt)).toEqual([1]));
    await see('Sync: Up to date');
    await goBack();
    await tap('Settings', 'Sign out');
    await see('Sign out?');
    await tap('Sign out');

    await signInAs(receiver.email);
    await openWithCount('2 of 5 pcs, Partial');
    await until(async () => expect(await countsOf(manager, receipt)).toEqual([2]));
});

test('scanning goes on when the phone withholds the focus, the camera or the speaker', async () => {
    const manager = await openShop(api);
    await createReceipt(manager);
    let focused = null;
    const focus = jest
        .spyOn(TextInput.prototype, 'focus')
        .mockClear()
        .mockImplementation(() => (focused = {}));
    jest.spyOn(TextInput.prototype, 'blur').mockImplementation(() => (focused = null));
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockImplementation(() => focused);
    hardware.camera = { status: 'denied', canAskAgain: true };
    hardware.play.mockImplementation(() => {
        throw new Error('A call holds the audio session');
    });

    await startApp(manager);
    await tap(/^Olive Grove Foods/, 'Ask again');
    await until(() => expect(focus.mock.calls.length).toBeGreaterThan(1));
    await showToCamera(ean(1), 'ean13');
    await see('+1');
    await see('Product 1, 1 of 5 pcs, Partial');
});

test('one camera runs at a time, and the Scan screen’s starts afresh after a sheet’s', async () => {
    const manager = await openShop(api);
    await createReceipt(manager);
    await startApp(manager);
    await tap(/^Olive Grove Foods/, 'Add a missed line', 'Scan with the camera');
    await see('Torch');
    expect(viewsWith('onCameraReady').length).toBe(1);
    await goBack('Close');
    await goBack('Close');
    await see('Torch');
    await showToCamera(ean(1), 'ean13');
    await see('Product 1, 1 of 5 pcs, Partial');
});

test('a keystore that cannot be read leads to Sign-in', async () => {
    hardware.keychain.get = () => {
        throw new Error('Could not decrypt');
    };
    await startApp();
    await see('Send code');
});
