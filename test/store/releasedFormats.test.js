import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { migrateStorage } from '@tallybay/app/store/format.js';
import { memoryStorage } from '../support/memoryStorage.js';
import { countsOnPhone, openLoneStore } from '../support/phoneStore.js';

// The fixture is what release 1.0.0 wrote, so it is never made again.
test('a phone’s storage in format 1 opens whole, with its unsent work', async () => {
    const stored = JSON.parse(await readFile(new URL('../fixtures/phoneStorage-1.json', import.meta.url)));
    const storage = memoryStorage(new Map(Object.entries(stored)));
    await migrateStorage(storage);
    const store = await openLoneStore({ storage });

    const [unsent, sent] = store.receipts();
    assert.deepEqual(
        [unsent.invoiceNumber, unsent.status, await countsOnPhone(store, unsent.id)],
        ['UNSENT-2', 'closed', [1]],
    );
    assert.deepEqual(
        [sent.invoiceNumber, sent.status, await countsOnPhone(store, sent.id)],
        ['SENT-1', 'receiving', [12, 1.25]],
    );
    assert.equal(store.delivery(sent.id).lines[1].note, 'Bruised');
    assert.equal(store.preview(sent.id, 'BOX-1').adds[0].qty, 12);
    assert.deepEqual(
        store.unsent().map(({ type }) => type),
        ['scan', 'editLine', 'saveReceipt', 'saveReceipt', 'scan', 'close'],
    );
});
