import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createReceipt, ean } from '../fixtures/receipts.js';
import { administer } from '../support/database.js';
import { memoryStorage } from '../support/memoryStorage.js';
import { openPhoneStore, receiveOnPhone, syncFully } from '../support/phoneStore.js';
import { startTestServer } from '../support/server.js';
import { staffShop } from '../support/staffShop.js';
import { whileDatabaseIsDown } from '../support/outage.js';
import { phoneFacts, serverFacts } from './agreement.js';

const server = await startTestServer();
after(server.close);
const { name } = server.database;

test('after a restore from a backup, phones resend what the server lost', async (t) => {
    const staff = await staffShop(server, 2);
    const storages = staff.map(() => memoryStorage());
    let invoice = new Blob(['A picked file']);
    const files = {
        uriOf: () => invoice && 'file:',
        formPart: () => invoice,
        discard: () => (invoice = null),
    };
    const openPhones = () =>
        Promise.all(
            staff.map((client, place) => openPhoneStore(server, client, { storage: storages[place], files })),
        );
    const [first, second] = await openPhones();
    const early = (await receiveOnPhone(first, [{ expectedQty: 500 }])).receipt;
    await first.scan(early.id, ean(1));
    await first.readInvoice(early.id, [{ id: 'invoice' }]);
    await syncFully(first);
    await first.tidy();
    await whileDatabaseIsDown(server, () => administer(`CREATE DATABASE ${name}_backup TEMPLATE ${name}`));
    t.after(() => administer(`DROP DATABASE IF EXISTS ${name}_backup`));

    // Enough that the phone has packed some of them away.
    for (let scan = 0; scan < 450; scan += 1) await first.scan(early.id, ean(1));
    const late = await receiveOnPhone(first, [{ code: 'NEW', barcode: null }], {
        supplierName: 'Hill Dairy',
    });
    await syncFully(first);
    await syncFully(second);
    await second.teach(late.receipt.id, 'BOX-1', { lineId: late.lines[0].id, piecesPerBox: 4 });
    await second.closeReceipt(late.receipt.id);
    await syncFully(second);
    const before = await serverFacts(staff[0]);

    await whileDatabaseIsDown(server, async () => {
        await administer(`DROP DATABASE ${name} WITH (FORCE)`);
        await administer(`ALTER DATABASE ${name}_backup RENAME TO ${name}`);
    });
    assert.deepEqual(
        (await serverFacts(staff[0])).receipts.map(({ tally }) => tally.received),
        [1],
    );
    // New changes take the numbers that the lost ones had.
    for (let count = 0; count < 8; count += 1) {
        await staff[0].delete(`/receipts/${(await createReceipt(staff[0], [])).id}`);
    }

    // The second phone comes back first, with work on a receipt that the server has yet to get again.
    const phones = (await openPhones()).reverse();
    for (const phone of [...phones, ...phones]) await syncFully(phone);
    assert.deepEqual(await serverFacts(staff[0]), before);
    for (const phone of phones) assert.deepEqual([await phoneFacts(phone), phone.refused()], [before, []]);
});
