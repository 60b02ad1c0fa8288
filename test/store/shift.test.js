import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { Shift } from '@tallybay/app/store/Shift.js';
import { countsOf, createReceipt, ean } from '../fixtures/receipts.js';
import { addReceiver, openShop, signIn } from '../support/client.js';
import { erase } from '../support/erasure.js';
import { memoryStorage } from '../support/memoryStorage.js';
import { countsOnPhone, receiveOnPhone, syncFully } from '../support/phoneStore.js';
import { startTestServer } from '../support/server.js';
import { eventually } from '../support/waiting.js';

const server = await startTestServer();
after(() => server.close());

function newPhone() {
    const kept = new Set();
    const storage = memoryStorage();
    const files = {
        discard: async ({ id }) => kept.delete(id),
        discardAll: async () => kept.clear(),
    };
    const device = {
        storage,
        files,
        apiUrl: server.url,
        newId: randomUUID,
        crashReporter: { report: assert.ifError },
    };
    device.vault = {
        read: () => storage.getItem('token'),
        write: (token) => storage.setItem('token', token),
        clear: () => storage.removeItem('token'),
    };
    return {
        files: kept,
        keys: () => [...storage.disk.keys()],
        holds: (text) => [...storage.disk].join().includes(text),
        async launch(client) {
            const shift = new Shift(device);
            await shift.start();
            if (client) await shift.signIn(client.token);
            return shift;
        },
    };
}

/** Leaves an unsent receipt and an invoice photo on the phone. */
async function workOffline(phone, { state: { store } }, photo) {
    const { receipt } = await receiveOnPhone(store);
    phone.files.add(photo);
    await store.paperwork.noteUploads(receipt.id, [{ id: photo }]);
    await store.scan(receipt.id, ean(1));
    return receipt;
}

async function meet401(shift) {
    await assert.rejects(shift.refreshProfile(), { status: 401 });
    await eventually(() => shift.state.stage === 'signed-out');
}

test('signing out with everything sent leaves nothing on the phone', async () => {
    const phone = newPhone();
    const shift = await phone.launch(await openShop(server));
    await workOffline(phone, shift, 'photo');
    await syncFully(shift.state.store);
    await shift.signOut();
    assert.deepEqual(
        [shift.state.stage, phone.keys(), phone.files.size],
        ['signed-out', ['tallybay:format'], 0],
    );
});

test('a lost session keeps unsent work for its owner', async () => {
    const manager = await openShop(server);
    const phone = newPhone();
    const shift = await phone.launch(manager);
    const receipt = await workOffline(phone, shift, 'photo');
    await manager.post('/auth/sign-out');
    await meet401(shift);
    assert.deepEqual(shift.state.ended, { email: manager.email, hasUnsent: true });

    const again = await signIn(server, manager.email);
    await shift.signIn(again.token);
    await syncFully(shift.state.store);
    assert.deepEqual(await countsOf(again, receipt), [1]);
});

test('a phone that learns of the erasure only as a 401 wipes its copy', async () => {
    const manager = await openShop(server);
    const phone = newPhone();
    const shift = await phone.launch(manager);
    await workOffline(phone, shift, 'photo');
    await erase(server, manager);
    await meet401(shift);
    assert.deepEqual(
        [shift.state.ended, phone.keys(), phone.files.size],
        [{ isErased: true }, ['tallybay:format'], 0],
    );
});

test('on a shared phone, what an erased user left behind goes at the next start, and nobody else’s work', async () => {
    const manager = await openShop(server);
    const receiver = await addReceiver(server, manager);
    const phone = newPhone();
    const shift = await phone.launch(receiver);
    const { id } = shift.state.profile.user;
    await workOffline(phone, shift, 'erased photo');
    await shift.signOut();
    await shift.signIn(manager.token);
    const receipt = await workOffline(phone, shift, 'kept photo');
    await shift.end();
    assert.ok(phone.holds(id));

    await erase(server, await signIn(server, receiver.email));
    const { store } = (await phone.launch()).state;
    await eventually(() => !phone.keys().join().includes(id));
    assert.deepEqual([[...phone.files], await countsOnPhone(store, receipt.id)], [['kept photo'], [1]]);
});

test('a colleague’s phone drops the address from older copies and sent changes, and keeps its work', async () => {
    const manager = await openShop(server);
    const { email, ...receiver } = await addReceiver(server, manager);
    const receipt = await createReceipt(manager);
    const phone = newPhone();
    const shift = await phone.launch(manager);
    const { store } = shift.state;
    await syncFully(store);
    await store.load(receipt.id);
    await store.editSupplier(receipt.supplierId, { email });
    await store.editLine(receipt.id, receipt.lines[0].id, { note: `Ask ${email}` });
    await manager.post(`/receipts/${receipt.id}/reports`, { id: randomUUID(), recipients: [email] });
    await syncFully(store);
    await store.scan(receipt.id, ean(1));

    await erase(server, receiver);
    assert.ok(phone.holds(email));
    await shift.refreshProfile();
    await eventually(() => !phone.holds(email));
    await shift.end();

    const restarted = (await phone.launch()).state.store;
    assert.deepEqual(await countsOnPhone(restarted, receipt.id), [1]);
    await syncFully(restarted);
    assert.deepEqual(await countsOf(manager, receipt), [1]);
});
