import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAILS_PER_CLIENT, WRONG_GUESSES_PER_CLIENT } from '@tallybay/server/accounts/limits.js';
import { apiClient, newAddress, openShop, signIn } from '../support/client.js';
import { prepareSurroundings } from '../support/server.js';
import { startServerProcess } from '../support/serverProcess.js';

const surroundings = await prepareSurroundings({ TRUSTED_PROXIES: '1' });
const { inbox, sql, environment } = surroundings;
const processes = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
after(() => Promise.all(processes.map(({ stop }) => stop())).then(surroundings.close));

const first = { url: processes[0].url, inbox };

/** Sends requests all at once, to both processes in turn and each from another client, and counts the outcomes. */
async function atOnce(times, path, bodyOf, { token, clientOf = (turn) => `192.0.2.${turn}` } = {}) {
    const answers = await Promise.all(
        Array.from({ length: times }, (_, turn) =>
            apiClient(processes[turn % 2].url, token).call('POST', path, bodyOf(turn), {
                'X-Forwarded-For': clientOf(turn),
            }),
        ),
    );
    const counts = {};
    for (const { body } of answers) {
        counts[body.error?.code ?? 'ok'] = (counts[body.error?.code ?? 'ok'] ?? 0) + 1;
    }
    return counts;
}

async function mailedCode(email) {
    await apiClient(first.url).post('/auth/code', { email });
    return /\d{6}/.exec((await inbox.waitFor(email)).subject)[0];
}

test('the production server starts with no account, and no code or token opens it unasked', async () => {
    assert.deepEqual(await sql('SELECT id FROM users UNION ALL SELECT id FROM businesses'), []);
    const usual = ['000000', '111111', '123456', '999999'];
    const tried = await atOnce(4, '/auth/verify', (turn) => ({
        email: 'manager@example.com',
        code: usual[turn],
    }));
    assert.deepEqual(tried, { code_expired: 4 });
    for (const token of ['demo', 'test', 'null']) {
        assert.equal((await apiClient(first.url, token).call('GET', '/me')).status, 401);
    }
});

test('an address gets five codes, however many clients and processes are asked', async () => {
    const email = newAddress();
    const asked = await atOnce(20, '/auth/code', (turn) => ({
        email: turn % 3 ? email : email.toUpperCase(),
    }));
    assert.deepEqual(asked, { ok: 5, too_many_requests: 15 });
    assert.equal(inbox.mailsTo(email).length, 5);
    assert.ok(new Set(inbox.mailsTo(email).map(({ subject }) => subject)).size > 1, 'codes are random');

    const { status, headers, body } = await apiClient(first.url).call('POST', '/auth/code', { email });
    assert.equal(status, 429);
    assert.ok(Number(headers.get('Retry-After')) > 0);
    assert.match(body.error.message, /try again in \d+ minutes/);
});

test('a code takes five tries, however many come at once', async () => {
    const email = newAddress();
    const code = await mailedCode(email);
    const guess = (turn) => ({ email, code: String((Number(code) + 1 + turn) % 1e6).padStart(6, '0') });
    assert.deepEqual(await atOnce(30, '/auth/verify', guess), { code_wrong: 4, code_locked: 26 });
    assert.deepEqual(await atOnce(2, '/auth/verify', () => ({ email, code })), { code_locked: 2 });
});

test('the right code, sent many times at once, opens one session', async () => {
    const email = newAddress();
    const code = await mailedCode(email);
    assert.deepEqual(await atOnce(10, '/auth/verify', () => ({ email, code })), { ok: 1, code_expired: 9 });
});

test('a user gets ten wrong invite codes, and then not even the right one', async () => {
    const { inviteCode } = (await openShop(first)).business;
    const { token } = await signIn(first);
    const guess = (turn) => ({ inviteCode: String(turn).padStart(8, '0') });
    assert.deepEqual(await atOnce(8, '/businesses/invite-preview', () => ({ inviteCode }), { token }), {
        ok: 8,
    });
    assert.deepEqual(await atOnce(4, '/businesses/invite-preview', guess, { token }), { invite_unknown: 4 });
    assert.deepEqual(await atOnce(20, '/businesses/join', guess, { token }), {
        invite_unknown: 6,
        too_many_requests: 14,
    });
    assert.deepEqual(await atOnce(2, '/businesses/join', () => ({ inviteCode }), { token }), {
        too_many_requests: 2,
    });
});

test('a double tap that reaches both processes makes one business', async () => {
    const { token } = await signIn(first);
    assert.deepEqual(await atOnce(6, '/businesses', () => ({ name: 'Twice', vatNumber: '1' }), { token }), {
        ok: 6,
    });
    assert.equal((await sql(`SELECT 1 FROM businesses WHERE name = 'Twice'`)).length, 1);
});

test('a shift behind one router signs in, but a client has an end, also across its IPv6 addresses', async () => {
    await sql('DELETE FROM rate_limits');
    const router = { clientOf: (turn) => `2001:db8:0:1::${turn}` };
    const someone = () => ({ email: newAddress(), code: '000000' });
    const leave = (points, rule) =>
        sql('UPDATE rate_limits SET points = $1 WHERE starts_with(key, $2)', [
            rule.points - points,
            rule.name,
        ]);

    assert.deepEqual(await atOnce(30, '/auth/code', someone, router), { ok: 30 });
    await leave(3, MAILS_PER_CLIENT);
    assert.deepEqual(await atOnce(8, '/auth/code', someone, router), { ok: 3, too_many_requests: 5 });

    const mails = inbox.mails.slice(-9);
    const wrongGuess = () => {
        const { recipients, subject } = mails.pop();
        return { email: recipients[0], code: subject.startsWith('000000') ? '000001' : '000000' };
    };
    await atOnce(1, '/auth/verify', wrongGuess, router);
    await leave(3, WRONG_GUESSES_PER_CLIENT);
    // A try at a code that is spent guesses nothing, so one stuck phone cannot lock out the shop.
    assert.deepEqual(await atOnce(3, '/auth/verify', someone, router), { code_expired: 3 });
    assert.deepEqual(await atOnce(8, '/auth/verify', wrongGuess, router), {
        code_wrong: 3,
        too_many_requests: 5,
    });
    assert.deepEqual(await atOnce(1, '/auth/code', someone, { clientOf: () => '2001:db8:0:2::1' }), {
        ok: 1,
    });
});
