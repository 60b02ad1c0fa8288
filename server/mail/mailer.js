import { ADDRESSES_IN_TEXT } from '@tallybay/rules';
import nodemailer from 'nodemailer';

// Shorter than the 15 s that a phone waits for its sign-in code to be sent.
const GREETING_TIMEOUT_MS = 6000;

// A relay on this machine offers STARTTLS with a certificate that is self-signed, or for its public name.
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

export const createMailer = ({ smtpUrl, mailFrom }) =>
    nodemailer.createTransport(
        {
            url: smtpUrl,
            ...(THIS_MACHINE.includes(new URL(smtpUrl).hostname) && { tls: { rejectUnauthorized: false } }),
            connectionTimeout: GREETING_TIMEOUT_MS,
            greetingTimeout: GREETING_TIMEOUT_MS,
            socketTimeout: 60_000,
            disableFileAccess: true,
            disableUrlAccess: true,
        },
        { from: mailFrom },
    );

/** Tells the operator why mail cannot go. It stops nothing, since phones that are signed in can still work. */
export const checkMailer = (mailer, log) =>
    mailer.verify().catch(({ message }) => {
        log.error(
            `SMTP_URL does not work, so nobody can sign in: ${message.replace(ADDRESSES_IN_TEXT, '…')}`,
        );
    });
