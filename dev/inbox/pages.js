import { formatMoment } from '@tallybay/app/utils/dates.js';
import escape from 'escape-html';
import { Router } from 'express';
import { deskPage } from '../deskPage.js';

const addressLine = (mail) => `<small>To ${escape(mail.to?.text)} · ${formatMoment(mail.date)}</small>`;

function listPage(mails) {
    const rows = mails.map(
        (mail, number) =>
            `<a class="card" href="/inbox/${number}"><b>${escape(mail.subject)}</b>${addressLine(mail)}</a>`,
    );
    const list = rows.reverse().join('') || '<p>No mail yet. Sign-in codes and reports arrive here.</p>';
    return deskPage('Inbox', list);
}

function mailPage(mail, number) {
    const attachments = mail.attachments.map(({ filename, related }, place) =>
        related ? '' : `<a class="card" href="/inbox/${number}/${place}"><b>Open ${escape(filename)}</b></a>`,
    );
    const letter = `<iframe class="card" title="The mail" sandbox="allow-popups" style="width: 100%; height: 75vh; padding: 0"
        srcdoc="${escape(mail.html || mail.textAsHtml)}"></iframe>`;
    return deskPage(mail.subject, addressLine(mail) + attachments.join('') + letter);
}

/** Shows the mails that the development server has sent. */
export function inboxPages(mails) {
    return Router()
        .get('/inbox', (_request, response) => response.set('Refresh', '5').send(listPage(mails)))
        .get('/inbox/:number', ({ params }, response) => {
            const number = Number(params.number);
            return mails[number]
                ? response.send(mailPage(mails[number], number))
                : response.redirect('/inbox');
        })
        .get('/inbox/:number/:place', ({ params }, response) => {
            const file = mails[Number(params.number)]?.attachments[Number(params.place)];
            return file ? response.type(file.contentType).send(file.content) : response.redirect('/inbox');
        });
}
