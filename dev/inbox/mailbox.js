import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '../listen.js';

/** An SMTP server that keeps every mail in memory and passes none on. `arrivals` emits each as `mail`. */
export async function startMailbox() {
    const mails = [];
    const arrivals = new EventEmitter();
    const smtp = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onData(stream, _session, done) {
            simpleParser(stream).then((mail) => {
                mails.push(mail);
                arrivals.emit('mail', mail);
                done();
            }, done);
        },
    });
    smtp.on('error', (error) => console.warn(`Inbox: ${error.message}`));
    const socket = smtp.listen(0, LOOPBACK);
    await once(socket, 'listening');

    return {
        mails,
        arrivals,
        smtpUrl: `smtp://${LOOPBACK}:${socket.address().port}`,
        stop: () => new Promise((resolve) => smtp.close(resolve)),
    };
}
