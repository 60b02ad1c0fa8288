import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createMailbox } from './mailbox.js';

/**
 * A real SMTP server on loopback. `mails` holds what it took, parsed, each with its `recipients`.
 * Set `refuse` to a function from an address to an SMTP code to have that address turned down.
 */
export async function startInbox(smtpOptions) {
    const inbox = { ...createMailbox(), refuse: () => null };

    const smtp = new SMTPServer({
        disabledCommands: ['STARTTLS', 'AUTH'],
        disableReverseLookup: true,
        closeTimeout: 50,
        ...smtpOptions,
        async onRcptTo({ address }, _session, done) {
            const responseCode = await inbox.refuse(address);
            done(responseCode ? Object.assign(new Error('Mailbox unavailable'), { responseCode }) : null);
        },
        onData(stream, { envelope }, done) {
            simpleParser(stream).then((mail) => {
                inbox.mails.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
                done();
            }, done);
        },
    });
    // A server under test may be killed in the middle of a mail.
    smtp.on('error', () => {});
    await once(smtp.listen(0, '127.0.0.1'), 'listening');

    inbox.url = `smtp://127.0.0.1:${smtp.server.address().port}`;
    inbox.close = () => new Promise((resolve) => smtp.close(resolve));
    return inbox;
}
