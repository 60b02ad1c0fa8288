import { ApiError } from '../http/errors.js';

const isRefusedForGood = ({ command, responseCode }) => command === 'RCPT TO' && responseCode >= 500;

/** Sends a mail to one address. A mail server's answer quotes the address, so the failure is put in our words. */
export async function deliver({ mailer, log }, to, mail) {
    try {
        await mailer.sendMail({ ...mail, to, headers: { 'Auto-Submitted': 'auto-generated' } });
    } catch (error) {
        log.warn({ err: error, responseCode: error.responseCode }, 'a mail was not sent');
        throw isRefusedForGood(error)
            ? new ApiError(400, 'mail_refused', 'Mail to that address is refused. Check its spelling.')
            : new ApiError(503, 'mail_failed', 'The e-mail could not be sent. Try again in a moment.');
    }
}
