import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createReceipt, scanEvent, sendScans } from '../fixtures/receipts.js';
import { openShop } from '../support/client.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ environment: { ROLE: 'api' } });
after(() => server.close());
const manager = await openShop(server);
const { quickLane } = server.services.database;

test('an upload that was planned on small tables finds each row by its whole key', async () => {
    const receipt = await createReceipt(manager, [{}]);
    await server.sql('ANALYZE');
    await sendScans(manager, receipt, [scanEvent(receipt.lines[0])]);

    const prepared = await quickLane.sql(
        'SELECT name, cardinality(parameter_types) AS count FROM pg_prepared_statements WHERE statement ~ $table',
        { table: 'scan_events' },
    );
    const scans = [];
    const collect = (node) => {
        if (/Scan/.test(node['Node Type']) && /^(receipt|scan_)/.test(node['Relation Name'])) {
            scans.push(node);
        }
        node.Plans?.forEach(collect);
    };
    for (const { name, count } of prepared) {
        const [row] = await quickLane.sql(
            `EXPLAIN (FORMAT JSON) EXECUTE ${name}(${Array(count).fill('NULL')})`,
        );
        collect(row['QUERY PLAN'][0].Plan);
    }
    assert.equal(scans.length, 8);
    for (const scan of scans) assert.match(scan['Index Cond'] ?? scan['TID Cond'], /\((id|undoes|ctid) = /);
});

test('a value can be named twice, and stays text', async () => {
    const bind = { id: "$ids'; --", ids: '$1' };
    assert.deepEqual(await quickLane.sql('SELECT $id::text || $ids::text || $id AS joined', bind), [
        { joined: bind.id + bind.ids + bind.id },
    ]);
});
