import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { routes } from '@tallybay/server/routes.js';
import { apiClient } from '../../support/client.js';
import { dumpBusiness } from '../../support/dump.js';
import { startTestServer } from '../../support/server.js';
import { staffShop } from '../../support/staffShop.js';
import { freshRecords } from './records.js';
import { ACCESS } from './table.js';

// No job runs, so nothing but a request changes the database.
const server = await startTestServer({ environment: { ROLE: 'api' } });
after(() => server.close());

const pooled = async (text, values) => (await server.services.database.pool.query(text, values)).rows;
const PLACEHOLDER = /<(new|any)? ?(\w*)>/g;

async function shopOf(mark) {
    const [manager, receiver, removed] = await staffShop(server, 3);
    const { members } = await manager.get('/me');
    await manager.delete(`/members/${members.find(({ userId }) => userId === removed.userId).id}`);
    await manager.patch('/business', { managementEmails: [`${mark}@example.com`] });
    return { server, mark, manager, receiver, removed };
}

const twoShops = () => Promise.all([shopOf('harbourmark'), shopOf('rivalmark')]);
const usualShops = await twoShops();
const stock = freshRecords(usualShops[0]);
for (const kind of ['scan', 'boxLink', 'report', 'closedReceipt']) await stock(kind);

/** Makes a row's request with the records of `get`, except for the placeholders that `swaps` gives ids for. */
async function call(client, { method, template, upload }, get, swaps = {}) {
    let text = template;
    for (const [placeholder, mode, kind] of template.matchAll(PLACEHOLDER)) {
        text = text.replace(
            placeholder,
            swaps[placeholder] ?? (mode === 'new' ? randomUUID() : (await get(kind)).id),
        );
    }
    const { path, body } = JSON.parse(text);
    const answer = await client.call(method, path, upload ?? body);
    return {
        ...answer,
        text: Buffer.isBuffer(answer.body) ? answer.body.toString() : JSON.stringify(answer.body),
    };
}

test('every route has a row, which agrees on who may call it', () => {
    assert.deepEqual(
        Object.fromEntries(routes.map(({ route, access }) => [route, access])),
        Object.fromEntries(Object.entries(ACCESS).map(([route, [who]]) => [route, who])),
    );
});

for (const [route, [who, path, { body, upload, status, endsStaff } = {}]] of Object.entries(ACCESS)) {
    const row = { method: route.split(' ')[0], template: JSON.stringify({ path, body }), upload };
    const ids = [...row.template.matchAll(PLACEHOLDER)].filter(([, , kind]) => kind);
    const allowed = status ?? [200, 201, 202];
    const forOutsider = ids.some(([, mode]) => !mode) ? [404] : allowed;

    test(`${route} is for: ${who}`, async () => {
        const [shop, rival] = endsStaff ? await twoShops() : usualShops;
        const expect = (caller, statuses, { status: got, text }) =>
            assert.ok(statuses.includes(got), `${caller} got ${got}, not ${statuses}: ${text.slice(0, 200)}`);
        function expectNoLeak(caller, statuses, answer) {
            expect(caller, statuses, answer);
            assert.doesNotMatch(answer.text, new RegExp(`${shop.mark}|${shop.manager.userId}`, 'i'), caller);
        }

        // Each foreign id is a record of its own, since an id that the rival has taken is then the rival's too.
        const theirs = freshRecords(shop);
        const foreignIds = [];
        for (const [, , kind] of ids) {
            await theirs(kind);
            foreignIds.push(ids.length > 1 || ids[0][1] ? (await freshRecords(shop)(kind)).id : null);
        }
        const before = await dumpBusiness(pooled, shop.manager.business.id);

        expectNoLeak(
            'nobody',
            who === 'public' ? allowed : [401],
            await call(apiClient(server.url), row, theirs),
        );
        const isInside = who === 'member' || who === 'manager';
        expectNoLeak(
            'a removed member',
            isInside ? [403] : forOutsider,
            await call(shop.removed, row, theirs),
        );
        expectNoLeak('another business', forOutsider, await call(rival.manager, row, theirs));
        for (const [place, [placeholder, mode]] of ids.entries()) {
            if (!foreignIds[place]) continue;
            const answer = await call(rival.manager, row, freshRecords(rival), {
                [placeholder]: foreignIds[place],
            });
            expectNoLeak(
                `another business, with only a foreign ${placeholder},`,
                mode ? allowed : [404],
                answer,
            );
        }
        if (who === 'manager') expect('a receiver', [403], await call(shop.receiver, row, theirs));
        assert.ok(
            before === (await dumpBusiness(pooled, shop.manager.business.id)),
            'the business was changed',
        );

        for (const role of who === 'manager' ? ['manager'] : ['receiver', 'manager']) {
            expect(`a ${role}`, allowed, await call(shop[role], row, freshRecords(shop, shop[role])));
        }
    });
}
