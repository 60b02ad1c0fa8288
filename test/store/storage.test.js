import assert from 'node:assert/strict';
import { test } from 'node:test';
import { migrateStorage } from '@tallybay/app/store/format.js';
import { Locker } from '@tallybay/app/store/Locker.js';
import { Shelf } from '@tallybay/app/store/Shelf.js';
import { LIMITS } from '@tallybay/rules';
import { memoryStorage } from '../support/memoryStorage.js';
import { openLoneStore, receiveOnPhone } from '../support/phoneStore.js';

test('no stored value of the largest receipt nears Android’s 2 MB row', async () => {
    const storage = memoryStorage();
    const lines = Array.from({ length: LIMITS.linesPerReceipt }, (_, index) => ({
        description: `${index} ${'茶🍵'.repeat(60)}`,
    }));
    const { receipt } = await receiveOnPhone(await openLoneStore({ storage }), lines);
    for (const value of storage.disk.values()) {
        assert.ok(Buffer.byteLength(value) < 2 ** 20 && value.isWellFormed());
    }

    const reopened = await openLoneStore({ storage });
    assert.equal(reopened.delivery(receipt.id).lines.at(-1).description, lines.at(-1).description);
});

test('a long value that is cut off while it is rewritten reads as the old one or the new', async () => {
    const [old, fresh] = ['a', 'b'].map((letter) => letter.repeat(600_000));
    const outcomes = [];
    for (let allowed = 0; allowed < 8; allowed += 1) {
        const disk = new Map();
        await (await Locker.open(memoryStorage(disk), 'x:')).set('value', old);
        let left = allowed;
        const dying = memoryStorage(disk, () => (left -= 1) < 0 && Promise.reject(new Error('off')));
        const isStored = await (await Locker.open(dying, 'x:')).set('value', fresh).then(
            () => true,
            () => false,
        );
        assert.equal(
            await (await Locker.open(memoryStorage(disk), 'x:')).get('value'),
            isStored ? fresh : old,
        );
        outcomes.push(isStored);
    }
    assert.deepEqual([...new Set(outcomes)], [false, true]);
});

test('a shelf stays small however often one record changes', async () => {
    const storage = memoryStorage();
    const shelf = new Shelf(await Locker.open(storage, 'x:'), 'headers');
    for (let revision = 1; revision <= 500; revision += 1) {
        await shelf.append([['receipt', { id: 'a', revision }]]);
    }
    assert.ok(storage.disk.size < 30);

    const revisions = [];
    await shelf.read((pairs) => revisions.push(...pairs.map(([, { revision }]) => revision)));
    assert.equal(Math.max(...revisions), 500);
});

test('stored data is migrated step by step, goes on after a failure, and is never opened by an older app', async () => {
    const storage = memoryStorage();
    await migrateStorage(storage, []);
    const steps = [];
    const [toTwo, toThree] = [2, 3].map((version) => () => steps.push(version));
    await assert.rejects(migrateStorage(storage, [toTwo, () => Promise.reject(new Error('off'))]), /off/);
    await migrateStorage(storage, [toTwo, toThree]);
    assert.deepEqual(steps, [2, 3]);
    await assert.rejects(migrateStorage(storage, [toTwo]), /newer Tallybay/);
});

test('a scan that was refused for a full disk does not count after a restart on iOS', async () => {
    const disk = new Map();
    let isFull = false;
    // There, a write changes the copy in memory first, and the next one that succeeds stores all of it.
    const storage = memoryStorage(disk, (key, value) => {
        if (!isFull) return;
        if (value) disk.set(key, value);
        else disk.delete(key);
        throw new Error('Failed to write manifest file.');
    });
    const store = await openLoneStore({ storage });
    const { receipt, lines } = await receiveOnPhone(store, [{}]);
    isFull = true;
    await assert.rejects(store.scan(receipt.id, lines[0].barcode), /Not saved/);
    isFull = false;
    assert.equal((await openLoneStore({ storage })).delivery(receipt.id).lines[0].receivedQty, 0);
});
