import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { closeReceipt, countsOf, createReceipt, scanEvent, sendScans } from '../fixtures/receipts.js';
import { signIn } from '../support/client.js';
import { startTestServer } from '../support/server.js';

const read = (path) => readFile(new URL(path, import.meta.url), 'utf8');

// The fixture holds the rows that release 1.0.0 wrote, so it is never made again.
const { closeId, tables } = JSON.parse(await read('../fixtures/database-1.0.0.json'));

async function restore(sql) {
    for (const { name } of tables.migrations) await sql(await read(`../../server/migrations/${name}`));
    await sql('CREATE TABLE migrations (name text PRIMARY KEY)');
    for (const [table, rows] of Object.entries(tables)) {
        await sql(`ALTER TABLE ${table} DISABLE TRIGGER USER`);
        await sql(`INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`, [
            JSON.stringify(rows),
        ]);
        await sql(`ALTER TABLE ${table} ENABLE TRIGGER USER`);
    }
}

const server = await startTestServer({ fillDatabase: restore });
after(server.close);
const manager = await signIn(server, 'manager@example.com');
const [closed, reopened] = await Promise.all(
    ['CLOSED-1', 'REOPENED-2']
        .map((number) => tables.receipts.find((row) => row.invoice_number === number))
        .map(({ id }) => manager.get(`/receipts/${id}`)),
);

test('a database of release 1.0.0 keeps its counts and reports', async () => {
    assert.deepEqual(await countsOf(manager, closed), [12, 1.25, 0]);
    assert.deepEqual([closed.status, closed.reports[0].status], ['closed', 'sent']);
});

test('its open receipt takes more scans, and a close from before the upgrade is not done again', async () => {
    await closeReceipt(manager, reopened, { id: closeId });
    await sendScans(manager, reopened, [scanEvent(reopened.lines[0]), scanEvent(reopened.lines[2], 2)]);
    assert.deepEqual(await countsOf(manager, reopened), [13, 0, 5]);
    assert.equal((await manager.get(`/receipts/${reopened.id}`)).status, 'receiving');
});

test('the box that it had learnt serves the next delivery', async () => {
    const { lines } = await createReceipt(
        manager,
        [{ code: 'T-1', description: 'Green tea', barcode: null }],
        {
            supplierName: closed.supplierName,
        },
    );
    const { boxLinks } = await manager.get('/box-links');
    assert.deepEqual(
        boxLinks.map(({ productId, piecesPerBox }) => [productId, piecesPerBox]),
        [[lines[0].productId, 12]],
    );
});
