import nodemailer from 'nodemailer';

// Shorter than the 15 s that a phone waits for its sign-in code to be sent.
const GREETING_TIMEOUT_MS = 6000;

export const createMailer = ({ smtpUrl, mailFrom }) =>
    nodemailer.createTransport(
        {
            url: smtpUrl,
            connectionTimeout: GREETING_TIMEOUT_MS,
            greetingTimeout: GREETING_TIMEOUT_MS,
            socketTimeout: 60_000,
            disableFileAccess: true,
            disableUrlAccess: true,
        },
        { from: mailFrom },
    );
