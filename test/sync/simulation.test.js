import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../support/server.js';
import { simulate } from './simulation.js';

// SYNC_SEEDS=1-1000 makes the long run, and SYNC_SEEDS=417 repeats one seed.
const [first, last = first] = (process.env.SYNC_SEEDS ?? '1-12').split('-').map(Number);

const server = await startTestServer({ environment: { LOG_LEVEL: 'error' } });
after(server.close);

test(
    'three phones and the server end equal, with each confirmed scan counted once',
    { concurrency: 3 },
    async (t) => {
        let scans = 0;
        const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);
        await Promise.all(
            seeds.map((seed) =>
                t.test(`seed ${seed}`, () => simulate(server, seed).then((count) => (scans += count))),
            ),
        );
        t.diagnostic(`${scans} confirmed scans`);
        assert.ok(scans > 0);
        assert.deepEqual(server.logs, []);
    },
);
