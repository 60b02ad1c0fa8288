import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { clearExpired } from '@tallybay/server/accounts/clearExpired.js';
import { apiClient, newAddress, openShop, signIn } from '../support/client.js';
import { dumpDatabase } from '../support/dump.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ environment: { ROLE: 'api' } });
after(() => server.close());

const stranger = apiClient(server.url);
const DAY = 86_400_000;

async function mailedCode(email) {
    await stranger.post('/auth/code', { email });
    return /\d{6}/.exec(server.inbox.mails.at(-1).subject)[0];
}

const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const refusalOf = async (email, code) =>
    (await stranger.call('POST', '/auth/verify', { email, code })).body.error;

test('the mail shows the code in its subject, its HTML and its plain text, and loads nothing', async () => {
    const code = await mailedCode(newAddress());
    const { subject, html, text } = server.inbox.mails.at(-1);
    assert.equal(subject, `${code} is your Tallybay code`);
    for (const part of [html, text]) {
        assert.match(part, new RegExp(`Your sign-in code[^]*${code}[^]*10 minutes`));
    }
    assert.doesNotMatch(html, /https?:|<img|<script/);
});

test('case and stray spaces in the address or the code lead to the same account', async () => {
    const first = await signIn(server);
    const code = await mailedCode(`  ${first.email.toUpperCase()} `);
    const { token } = await stranger.post('/auth/verify', {
        email: `${first.email.replace('staff', 'Staff')}\n`,
        code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
    });
    assert.deepEqual((await apiClient(server.url, token).get('/me')).user, (await first.get('/me')).user);
});

test('the answers are the same whether or not the address has an account', async () => {
    const answersFor = async (email) => {
        const early = await refusalOf(email, '000000');
        const { status, body } = await stranger.call('POST', '/auth/code', { email });
        return [early, status, body, await refusalOf(email, otherThan(await mailedCode(email)))];
    };
    assert.deepEqual(await answersFor((await signIn(server)).email), await answersFor(newAddress()));
});

test('a code works once, for its own address, and only while it is the latest', async () => {
    const email = newAddress();
    const old = await mailedCode(email);
    const code = await mailedCode(email);
    if (old !== code) assert.equal((await refusalOf(email, old)).code, 'code_wrong');
    assert.equal((await refusalOf(newAddress(), code)).code, 'code_expired');
    assert.equal(await refusalOf(email, code), undefined);
    assert.equal((await refusalOf(email, code)).code, 'code_expired');
});

test('five wrong tries lock a code, and a new one works', async () => {
    const email = newAddress();
    const code = await mailedCode(email);
    for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
        assert.match((await refusalOf(email, otherThan(code))).message, new RegExp(`${left} left`));
    }
    assert.equal((await refusalOf(email, otherThan(code))).code, 'code_locked');
    assert.equal((await refusalOf(email, code)).code, 'code_locked');
    assert.equal(await refusalOf(email, await mailedCode(email)), undefined);
});

test('a code lasts ten minutes', async () => {
    const [prompt, late] = [newAddress(), newAddress()];
    const codes = [await mailedCode(prompt), await mailedCode(late)];
    server.advanceClock(8 * 60_000);
    assert.equal(await refusalOf(prompt, codes[0]), undefined);
    server.advanceClock(2 * 60_000);
    assert.equal((await refusalOf(late, codes[1])).code, 'code_expired');
});

test('the database and the log hold no code, no token and no address of a stranger', async () => {
    const { token } = await signIn(server);
    const email = newAddress();
    const code = await mailedCode(email);
    const traces = (await dumpDatabase(server.sql)) + server.logs.join('');
    for (const secret of [token, email, `>${code}<`, `"${code}"`, '127.0.0.1']) {
        assert.ok(!traces.includes(secret), secret);
    }
});

test('trying again while mail is down locks nobody out of signing in or being invited', async (t) => {
    t.after(() => (server.inbox.refuse = () => null));
    const manager = await openShop(server);
    const email = newAddress();
    server.inbox.refuse = () => 451;
    for (let tries = 0; tries < 6; tries += 1) {
        const answers = await Promise.all(
            ['/auth/code', '/business/invitations'].map((path) => manager.call('POST', path, { email })),
        );
        for (const { status } of answers) assert.equal(status, 503);
    }
    server.inbox.refuse = () => null;
    assert.ok((await signIn(server, email)).token);
});

test('a code that was guessed at still counts, though its mail failed', async (t) => {
    t.after(() => (server.inbox.refuse = () => null));
    const email = newAddress();
    server.inbox.refuse = () => refusalOf(email, '000000').then(() => 451);
    for (let tries = 0; tries < 5; tries += 1) await stranger.call('POST', '/auth/code', { email });
    assert.equal((await stranger.call('POST', '/auth/code', { email })).status, 429);
});

test('a mail that cannot go out says why, and the log does not name the address', async (t) => {
    t.after(() => (server.inbox.refuse = () => null));
    for (const [smtpCode, status, code] of [
        [550, 400, 'mail_refused'],
        [451, 503, 'mail_failed'],
    ]) {
        const email = newAddress();
        server.inbox.refuse = () => smtpCode;
        const answer = await stranger.call('POST', '/auth/code', { email });
        assert.deepEqual([answer.status, answer.body.error.code], [status, code]);
        assert.ok(!server.logs.join('').includes(email));
    }
});

test('what is not one address is refused', async () => {
    for (const email of [
        '',
        'shop',
        'a@example.com, b@example.com',
        'a@example.com\r\nBcc: b@example.com',
        ['a@example.com'],
    ]) {
        assert.equal((await stranger.call('POST', '/auth/code', { email })).status, 400);
    }
});

test('signing out revokes this token, or all the others', async () => {
    const email = newAddress();
    const phones = [
        await signIn(server, email),
        await signIn(server, email),
        await signIn(server, email),
        await signIn(server),
    ];
    const statuses = () => Promise.all(phones.map(async (phone) => (await phone.call('GET', '/me')).status));
    await phones[0].post('/auth/sign-out');
    assert.deepEqual(await statuses(), [401, 200, 200, 200]);
    assert.deepEqual(await phones[1].post('/auth/sign-out-elsewhere'), { closed: 1 });
    assert.deepEqual(await statuses(), [401, 200, 401, 200]);
});

test('a session ends after 180 days without use, and what has expired is cleared away', async () => {
    const [used, idle] = [await signIn(server), await signIn(server)];
    server.advanceClock(100 * DAY);
    await used.get('/me');
    server.advanceClock(100 * DAY);
    await used.get('/me');
    assert.equal((await idle.call('GET', '/me')).status, 401);

    await clearExpired(server.services);
    const rows = await server.sql(
        'SELECT 1 FROM sessions UNION ALL SELECT 2 FROM sign_in_codes UNION ALL SELECT 3 FROM rate_limits',
    );
    assert.equal(rows.length, 1);
});
