import { ERASURE } from '@tallybay/rules';
import { composeMail } from '../mail/composeMail.js';

export const DELETION_PAGE = '/delete-my-data';

/** "15 January 2027 at 14:05 EET" */
export const formatDue = (dueAt, timeZone = 'UTC') =>
    new Intl.DateTimeFormat('en-GB', {
        day: 'numeric',
        month: 'long',
        year: 'numeric',
        hour: '2-digit',
        minute: '2-digit',
        timeZoneName: 'short',
        timeZone,
    }).format(dueAt);

/** What the deletion means for the user's business, or null if it carries on as it is. */
export function consequenceOf({ business, heir, endsBusiness }) {
    if (endsBusiness) {
        return `You are the only member of ${business.name}, so it is deleted too, with all its receipts and invoices.`;
    }
    return heir ? `You are the last manager of ${business.name}, so ${heir.email} takes over.` : null;
}

export function confirmationMail({ request, outlook, publicUrl }) {
    const canCancel = request.dueAt > request.requestedAt;
    const when = canCancel ? `on ${formatDue(request.dueAt, outlook.business?.timeZone)}` : 'now';
    const consequence = consequenceOf(outlook);
    return composeMail({
        subject: 'We have your request to delete your data',
        preview: `It will be erased ${when}.`,
        heading: 'We have your request',
        blocks: [
            { text: `You asked Tallybay to delete your data. This will be erased ${when}:` },
            { items: ERASURE.goes.map((title) => ({ title })) },
            consequence && { notice: consequence, tone: 'partial' },
            canCancel && { subheading: 'Changed your mind, or was this not you?' },
            canCancel && { text: 'Until then, you can cancel in the app under Settings, “Delete my data”.' },
            canCancel && publicUrl && { button: 'Cancel without the app', url: publicUrl + DELETION_PAGE },
        ],
        footnote: 'You will get one more mail, when it is done.',
    });
}

export const farewellMail = () =>
    composeMail({
        subject: 'Your data has been deleted',
        preview: 'This is our last mail to you.',
        heading: 'Your data has been deleted',
        blocks: [
            { text: 'Tallybay no longer holds your account, and keeps no copy of this address.' },
            {
                text: 'A phone that you used wipes its own copy when the app is next opened with a connection.',
            },
            { text: 'You are welcome back at any time. Signing in again starts a new, empty account.' },
        ],
        footnote: 'This is our last mail to you.',
    });
