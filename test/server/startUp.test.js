import assert from 'node:assert/strict';
import { test } from 'node:test';
import { developmentDatabase } from '@tallybay/dev/database.js';
import { checkMailer, createMailer } from '@tallybay/server/mail/mailer.js';
import { startServer } from '@tallybay/server/startServer.js';
import { createDatabase } from '../support/database.js';
import { startInbox } from '../support/inbox.js';

const mailFrom = 'tallybay@example.com';

test('mail goes through a local relay that has a self-signed certificate', async (t) => {
    const inbox = await startInbox({ disabledCommands: ['AUTH'] });
    t.after(inbox.close);
    await createMailer({ smtpUrl: inbox.url, mailFrom }).sendMail({ to: 'ana@example.com', text: 'Hello' });
    assert.equal(inbox.mailsTo('ana@example.com').length, 1);

    const strict = createMailer({ smtpUrl: `${inbox.url}?requireTLS=true`, mailFrom });
    await assert.rejects(strict.verify(), /certificate/);
});

test('a password goes to another host only encrypted, unless the address says otherwise', () => {
    const insists = (address) => createMailer({ smtpUrl: `smtp://${address}`, mailFrom }).options.requireTLS;
    assert.deepEqual(
        ['ana:secret@mail.example', 'mail.example', 'ana:secret@mail.example?requireTLS=false'].map(insists),
        [true, false, false],
    );
});

test('a mail server that turns the password down is named in the log, without the account', async (t) => {
    const inbox = await startInbox({
        disabledCommands: [],
        onAuth: ({ username }, _session, done) => done(new Error(`Wrong password for ${username}`)),
    });
    t.after(inbox.close);
    const smtpUrl = inbox.url.replace('//', '//office%40example.com:secret@');
    const logged = [];
    await checkMailer(createMailer({ smtpUrl, mailFrom }), { error: (line) => logged.push(line) });
    assert.match(logged.join(), /^SMTP_URL does not work.* Wrong password for …$/);
});

test('an empty database that could not hold a Greek name is refused at the start', async (t) => {
    const database = await createDatabase(`ENCODING 'LATIN1' LOCALE 'C' TEMPLATE template0`);
    t.after(database.drop);
    await assert.rejects(
        startServer({ settings: { databaseUrl: database.url, databasePoolSize: 2 } }),
        /UTF8, not LATIN1/,
    );
});

test('the demo gets a database of its own, unless one is named', () => {
    const server = 'postgres://ana:secret@db:5433';
    const urlFor = (rest) => developmentDatabase({ DATABASE_URL: server + rest }).slice(server.length);
    assert.deepEqual(['', '/', '?sslmode=disable', '/mine'].map(urlFor), [
        '/tallybay_dev',
        '/tallybay_dev',
        '/tallybay_dev?sslmode=disable',
        '/mine',
    ]);
});
