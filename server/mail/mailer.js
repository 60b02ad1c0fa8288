import { ADDRESSES_IN_TEXT } from '@tallybay/rules';
import nodemailer from 'nodemailer';

// Shorter than the 15 s that a phone waits for its sign-in code to be sent.
const GREETING_TIMEOUT_MS = 6000;

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

function protectionFor({ protocol, hostname, password, searchParams }) {
    if (searchParams.has('requireTLS')) return {};
    if (!LOOPBACK.includes(hostname)) return { requireTLS: Boolean(password) };
    // A local relay may be used unencrypted, so it may also offer STARTTLS with a self-signed certificate.
    const isOptional = protocol === 'smtp:' && !searchParams.size;
    return isOptional ? { tls: { rejectUnauthorized: false } } : {};
}

export const createMailer = ({ smtpUrl, mailFrom }) =>
    nodemailer.createTransport(
        {
            url: smtpUrl,
            ...protectionFor(new URL(smtpUrl)),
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
