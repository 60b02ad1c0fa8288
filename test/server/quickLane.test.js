import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { transact } from '@tallybay/server/database/transact.js';
import { recordScanEvents } from '@tallybay/server/receipts/scanEvents.js';
import { createReceipt, scanEvent, sendScans } from '../fixtures/receipts.js';
import { openShop } from '../support/client.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ environment: { ROLE: 'api' } });
after(() => server.close());
const manager = await openShop(server);
const { quickLane } = server.services.database;

const ROWS_READ = `SELECT sum(seq_tup_read + idx_tup_fetch)::int AS count FROM pg_stat_xact_user_tables`;

test('an upload planned on small tables reads no more rows once they have grown', async () => {
    // Fresh statistics would make the database plan again.
    for (const table of ['receipts', 'receipt_lines', 'scan_events']) {
        await server.sql(`ALTER TABLE ${table} SET (autovacuum_enabled = false)`);
    }
    const small = await createReceipt(manager, [{}]);
    await server.sql('ANALYZE');

    const rowsReadByUpload = () =>
        transact(
            server.services,
            async ({ sql, booksOf }) => {
                const scan = scanEvent(small.lines[0]);
                const undo = scanEvent(small.lines[0], -1, { kind: 'undo', undoes: scan.id });
                const [atStart] = await sql(ROWS_READ);
                await recordScanEvents({
                    books: booksOf(manager.business.id),
                    params: small,
                    body: { events: [scan, undo, scanEvent(small.lines[0])] },
                    user: { id: manager.userId },
                    fromPhoneClock: (moment) => new Date(moment),
                });
                const [atEnd] = await sql(ROWS_READ);
                return atEnd.count - atStart.count;
            },
            { quick: true },
        );
    const onSmallTables = await rowsReadByUpload();

    const large = await createReceipt(manager, Array(200).fill({}));
    await sendScans(
        manager,
        large,
        large.lines.map((line) => scanEvent(line)),
    );
    assert.ok(onSmallTables > 0);
    assert.equal(await rowsReadByUpload(), onSmallTables);
});

test('a failed transaction leaves nothing behind, and its connection serves the next', async () => {
    const rename = (sql) => sql('UPDATE businesses SET name = $name', { name: 'Renamed' });
    const failing = quickLane.transaction((sql) => rename(sql).then(() => sql('SELECT 1 / 0')));
    await assert.rejects(failing, /division by zero/);
    assert.deepEqual(await quickLane.sql('SELECT name FROM businesses'), [{ name: manager.business.name }]);
});

test('a value can be named twice, and stays text', async () => {
    const bind = { id: "$ids'; --", ids: '$1' };
    assert.deepEqual(await quickLane.sql('SELECT $id::text || $ids::text || $id AS joined', bind), [
        { joined: bind.id + bind.ids + bind.id },
    ]);
});
