import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { INVITE_CODE, inviteCodeIn } from '@tallybay/rules';
import { countsOf, createReceipt, scanEvent, sendScans } from '../fixtures/receipts.js';
import { addReceiver, newAddress, openShop, signIn } from '../support/client.js';
import { dumpDatabase } from '../support/dump.js';
import { startTestServer } from '../support/server.js';
import { memberOf, rolesIn } from '../support/team.js';

const server = await startTestServer();
after(() => server.close());

const refusalOf = async (client, ...request) => (await client.call(...request)).body.error?.code;

test('creating a business again gives the same one, and a second business is refused', async () => {
    const owner = await signIn(server);
    const details = { name: '  Corner   Shop ', vatNumber: 'el 123.456.783' };
    const business = await owner.post('/businesses', details);
    assert.deepEqual(
        [business.name, business.vatNumber, business.timeZone],
        ['Corner Shop', 'EL123456783', 'UTC'],
    );
    assert.match(business.inviteCode, new RegExp(`^[${INVITE_CODE.alphabet}]{8}$`));
    assert.deepEqual(await owner.post('/businesses', details), business);
    assert.equal(
        await refusalOf(owner, 'POST', '/businesses', { ...details, name: 'Other' }),
        'already_member',
    );
    assert.equal(
        await refusalOf(owner, 'POST', '/businesses/join', (await openShop(server)).business),
        'already_member',
    );
    assert.deepEqual(await rolesIn(owner), ['manager']);
});

test('the time zone comes from the phone, never stops a creation, and can be changed', async () => {
    assert.equal((await openShop(server, { timeZone: 'GMT+02:00' })).business.timeZone, 'UTC');
    const manager = await openShop(server, { timeZone: 'Europe/Athens' });
    assert.equal(manager.business.timeZone, 'Europe/Athens');
    assert.match(
        (await manager.patch('/business', { timeZone: 'Asia/Calcutta' })).timeZone,
        /Calcutta|Kolkata/,
    );
    assert.equal((await manager.patch('/business', { timeZone: 'EET' })).timeZone, 'Europe/Athens');
    for (const timeZone of ['+02:00', 'Mars/Olympus', '', 'constructor', '__proto__']) {
        assert.equal(await refusalOf(manager, 'PATCH', '/business', { timeZone }), 'invalid_input', timeZone);
    }
});

test('an edit changes only what it names, checks it, and tells the phones', async () => {
    const manager = await openShop(server, { vatNumber: '123456789', country: 'gr', isVatConfirmed: true });
    const { cursor } = await manager.get('/receipts?since=');
    const managementEmails = [' Boss@Example.com', 'boss@example.com'];
    assert.deepEqual(
        await manager.patch('/business', { name: 'The $1 Shop', managementEmails, inviteCode: 'AAAAAAAA' }),
        {
            ...manager.business,
            name: 'The $1 Shop',
            managementEmails: ['boss@example.com'],
        },
    );
    assert.ok((await manager.get(`/receipts?since=${cursor}`)).profileChanged);

    assert.equal(await refusalOf(manager, 'PATCH', '/business', { vatNumber: '123456780' }), 'vat_invalid');
    for (const list of [['boss'], Array.from({ length: 21 }, () => newAddress())]) {
        assert.equal(
            await refusalOf(manager, 'PATCH', '/business', { managementEmails: list }),
            'invalid_input',
        );
    }
});

test('joining shows only the name first, can be repeated, and never shows a receiver the code', async () => {
    const manager = await openShop(server);
    const joiner = await signIn(server);
    const typed = { inviteCode: manager.business.inviteCode.toLowerCase().replace(/..../, ' $& ') };
    assert.deepEqual(await joiner.post('/businesses/invite-preview', typed), { name: 'Harbour Market' });
    assert.equal((await joiner.get('/me')).business, null);

    const answers = await Promise.all([1, 2].map(() => joiner.post('/businesses/join', typed)));
    assert.ok(!JSON.stringify([answers, await joiner.get('/me')]).includes(manager.business.inviteCode));
    await manager.post('/businesses/join', typed);
    assert.deepEqual(await rolesIn(manager), ['manager', 'receiver']);
});

test('a replaced invite code stops working', async () => {
    const manager = await openShop(server);
    const replaced = await manager.post('/business/invite-code');
    const joiner = await signIn(server);
    assert.equal(await refusalOf(joiner, 'POST', '/businesses/join', manager.business), 'invite_unknown');
    assert.equal((await joiner.post('/businesses/join', replaced)).id, manager.business.id);
});

test('an invitation holds the code, keeps the name as text, stores no address and is limited', async () => {
    const manager = await openShop(server, { name: '<b>Fish</b> & {{chips}}' });
    const email = newAddress();
    await manager.post('/business/invitations', { email });
    const { subject, html, text, replyTo } = await server.inbox.waitFor(email);
    assert.equal(subject, 'Join <b>Fish</b> & {{chips}} on Tallybay');
    assert.ok(html.includes('&lt;b&gt;Fish&lt;/b&gt; &amp; {{chips}}') && !html.includes('<b>'));
    assert.equal(inviteCodeIn(text), manager.business.inviteCode);
    assert.equal(replyTo.text, manager.email);
    assert.ok(!(await dumpDatabase(server.sql)).includes(email));

    const again = await Promise.all(
        [1, 2, 3].map(() => refusalOf(manager, 'POST', '/business/invitations', { email })),
    );
    assert.deepEqual(again.filter(Boolean), ['too_many_requests']);
});

test('a business keeps a manager, even when two step down at once', async () => {
    const manager = await openShop(server);
    const second = await addReceiver(server, manager);
    const paths = await Promise.all(
        [manager, second].map(async (client) => `/members/${(await memberOf(client)).id}`),
    );
    assert.equal(await refusalOf(manager, 'PATCH', paths[0], { role: 'receiver' }), 'last_manager');
    assert.equal(await refusalOf(manager, 'DELETE', paths[0]), 'last_manager');
    assert.equal(await refusalOf(manager, 'POST', '/business/leave', {}), 'last_manager');

    await manager.patch(paths[1], { role: 'manager' });
    const refusals = await Promise.all(
        [manager, second].map((client, place) =>
            refusalOf(client, 'PATCH', paths[place], { role: 'receiver' }),
        ),
    );
    assert.deepEqual(refusals.filter(Boolean), ['last_manager']);
    assert.deepEqual((await rolesIn(manager)).sort(), ['manager', 'receiver']);
});

test('a removed member is out at once, is told why, cannot walk back in, and leaves their counts', async () => {
    const manager = await openShop(server);
    const receiver = await addReceiver(server, manager);
    const receipt = await createReceipt(manager);
    await sendScans(receiver, receipt, [scanEvent(receipt.lines[0], 3)]);
    await manager.patch('/business', { managementEmails: [receiver.email, manager.email] });
    const { cursor } = await receiver.get('/receipts?since=');
    const waiting = refusalOf(receiver, 'GET', `/receipts?since=${cursor}&wait=10`);

    await manager.delete(`/members/${(await memberOf(receiver)).id}`);
    assert.equal(await waiting, 'no_business');
    const { business, removedFrom } = await receiver.get('/me');
    assert.deepEqual([business, removedFrom], [null, 'Harbour Market']);
    assert.equal(await refusalOf(receiver, 'POST', '/businesses/join', manager.business), 'invite_unknown');
    assert.deepEqual(await countsOf(manager, receipt), [3]);
    assert.deepEqual((await manager.get('/me')).business.managementEmails, [manager.email]);

    await receiver.post('/businesses/join', (await manager.get('/me')).business);
    await receiver.post('/business/leave', {});
    assert.equal((await receiver.get('/me')).removedFrom, null);
});

test('the last manager leaves by naming a successor, who is told', async () => {
    const manager = await openShop(server);
    await addReceiver(server, manager);
    const successor = await addReceiver(server, manager);
    await manager.post('/business/leave', { successorId: (await memberOf(successor)).id });
    assert.deepEqual(await rolesIn(successor), ['receiver', 'manager']);
    await server.inbox.waitFor(successor.email, ({ subject }) => subject === 'You now manage Harbour Market');
});

test('the only member can leave a business made by mistake, but not one with receipts', async () => {
    const manager = await openShop(server);
    const receipt = await createReceipt(manager);
    assert.equal(await refusalOf(manager, 'POST', '/business/leave', {}), 'only_member');
    await manager.delete(`/receipts/${receipt.id}`);
    await manager.post('/business/leave', {});
    assert.ok(!(await dumpDatabase(server.sql)).includes(manager.business.id));
});
