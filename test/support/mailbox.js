import { eventually } from './waiting.js';

/** The `mails` that a server has sent, each with its `recipients`. */
export function createMailbox() {
    const mails = [];
    const mailsTo = (address) => mails.filter((mail) => mail.recipients.includes(address));
    return {
        mails,
        mailsTo,
        /** The latest mail to an address that passes `test`, once there is one. */
        waitFor: (address, test = () => true) => eventually(() => mailsTo(address).findLast(test)),
    };
}
