import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { taxServicesFetch } from '@tallybay/dev/standIns/taxServices.js';
import { cause, failedReading } from '@tallybay/server/reader/causes.js';
import { startFakeApi } from '../fake/index.js';
import { startTestServer } from '../support/server.js';
import { accountCases } from './accounts.js';
import { paperworkCases } from './paperwork.js';
import { receivingCases } from './receiving.js';
import { witness } from './witness.js';

/** The real server, with the fake's two switches. */
async function startRealApi() {
    const server = await startTestServer({ fetch: taxServicesFetch });
    const failing = { readings: false, reports: false };
    const { reader } = server.services;
    const { read } = reader;
    reader.read = async (...input) => (failing.readings ? failedReading(cause('crashed')) : read(...input));
    server.inbox.refuse = (address) => failing.reports && address.startsWith('supplier') && 550;
    return { ...server, failing };
}

const [real, fake] = await Promise.all([startRealApi(), startFakeApi()]);

describe('the fake and the server answer alike', { concurrency: true }, () => {
    after(() => Promise.all([real.close(), fake.close()]));

    for (const [name, run] of Object.entries({ ...accountCases, ...receivingCases, ...paperworkCases })) {
        test(name, async (context) => {
            const [onServer, onFake] = [witness(real), witness(fake)];
            await context.test('on the server', () => run(onServer));
            await context.test('on the fake', () => run(onFake));
            assert.deepEqual(onFake.answers, onServer.answers);
        });
    }
});
