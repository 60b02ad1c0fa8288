import { SESSION_IDLE_DAYS, SIGN_IN_CODE } from './accounts.js';

/** Finds each e-mail address in a longer text. */
export const ADDRESSES_IN_TEXT = /[\w'+.-]{1,254}@[a-z\d.-]*[a-z\d]/gi;

/** What "Delete my data" does, in the words that the app and the public page both show. */
export const ERASURE = Object.freeze({
    goes: [
        'Your e-mail address, also in lists of report recipients',
        'Your account and your place in the team',
        'Your sign-ins, your phones’ ids and the copy on those phones',
    ],
    stays: [
        'Its receipts, invoices and counts, with your work shown as by “Former member”',
        'The barcodes and boxes that you taught it',
    ],
});

/** The privacy notice, which the app and the public page both show. */
export const PRIVACY_NOTICE = Object.freeze({
    summary:
        'Tallybay needs your e-mail address and a record of what you count. It shows no advertising, sells nothing about you and never asks where you are.',
    sections: [
        {
            title: 'What is stored about you',
            paragraphs: [
                'Your e-mail address, the business that you belong to and your role in it. They are needed to sign you in and to show you the right receipts.',
                'Each scan and correction, with its time and a random id of your phone, and the receipts, box links and reports that you make. They let your business check how a count came about.',
            ],
        },
        {
            title: 'Who sees it',
            paragraphs: [
                'Members of your business see your address and your work. A report names who received the goods, and goes to the addresses that its sender chooses. No other business sees anything.',
                'Invoices are read on the Tallybay server itself. For an invoice QR code, the server asks the tax service or e-invoicing provider that the code names. Mail passes through the mail service of whoever runs the server.',
            ],
        },
        {
            title: 'Your phone',
            paragraphs: [
                'The camera reads barcodes on the phone and keeps no picture. Only the invoice photos and files that you choose are uploaded. The phone holds a copy of recent receipts, so that it works without a network.',
                'If the app crashes, Google’s Firebase Crashlytics receives the place in the code, the phone’s model and an installation id. It receives no address and nothing from an invoice.',
            ],
        },
        {
            title: 'How long it is kept',
            paragraphs: [
                `Your account stays until you delete it. A sign-in code lasts ${SIGN_IN_CODE.minutes} minutes, and a sign-in ends after ${SESSION_IDLE_DAYS} days without use. To stop guessing, tries are counted for a day under a scrambled form of your e-mail and network addresses. The server’s logs hold neither.`,
                'Backups of the server hold deleted data until they are themselves replaced.',
            ],
        },
        {
            title: 'Your choices',
            paragraphs: [
                'Under Settings, “Delete my data” lets you download your data and have it erased. Your business keeps its counts, shown as by “Former member”. If you are its only member, the business is erased with you.',
                'To correct something, to object or to ask a question, speak to your manager or reply to a sign-in mail, which reaches whoever runs the server. You may also complain to your country’s data protection authority.',
            ],
        },
    ],
});
