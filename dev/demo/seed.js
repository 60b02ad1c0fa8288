import { on } from 'node:events';
import { queryOnce } from '../database.js';
import { pastDeliveries, supplierIdOf } from './history.js';
import { BUSINESS, MANAGER, RECEIVER, SUPPLIERS } from './shop.js';

const MAIL_WAIT_MS = 60_000;

function clientOf(apiUrl, token) {
    return async (route, body) => {
        const [method, path] = route.split(' ');
        const headers = {
            'Content-Type': 'application/json',
            ...(token && { Authorization: `Bearer ${token}` }),
        };
        const response = await fetch(apiUrl + path, { method, headers, body: JSON.stringify(body) });
        const answer = await response.text();
        if (!response.ok) throw new Error(`Seeding the demo failed at ${route}: ${answer}`);
        return answer && JSON.parse(answer);
    };
}

async function signIn({ apiUrl, mailbox }, email) {
    const stranger = clientOf(apiUrl);
    const arriving = on(mailbox.arrivals, 'mail', { signal: AbortSignal.timeout(MAIL_WAIT_MS) });
    await stranger('POST /auth/code', { email });
    for await (const [mail] of arriving) {
        const code = /\d{6}/.exec(mail.subject)?.[0];
        if (mail.to.text !== email || !code) continue;
        // A spent code in the inbox would only mislead.
        mailbox.mails.splice(mailbox.mails.indexOf(mail), 1);
        const { token } = await stranger('POST /auth/verify', { email, code });
        return clientOf(apiUrl, token);
    }
}

/** Sets up the demo business through the API, as its staff would. Does nothing once it is all there. */
export async function seedDemo({ databaseUrl, ...server }) {
    const deliveries = pastDeliveries();
    const lastScan = deliveries.at(-1).events.at(-1);
    const { rowCount } = await queryOnce(databaseUrl, 'SELECT FROM scan_events WHERE id = $1', [lastScan.id]);
    if (rowCount > 0) return;

    const manager = await signIn(server, MANAGER);
    const receiver = await signIn(server, RECEIVER);
    const { inviteCode } =
        (await manager('GET /me')).business ?? (await manager('POST /businesses', BUSINESS));
    if (!(await receiver('GET /me')).business) await receiver('POST /businesses/join', { inviteCode });

    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    await manager('PATCH /business', { managementEmails: [MANAGER], timeZone });
    for (const supplier of SUPPLIERS) {
        await manager('POST /suppliers', {
            id: supplierIdOf(supplier),
            name: supplier.name,
            email: supplier.email,
        });
    }
    for (const { receipt, events, close, report } of deliveries) {
        await receiver('POST /receipts', receipt);
        await receiver(`POST /receipts/${receipt.id}/scan-events`, { events });
        if (close) await receiver(`POST /receipts/${receipt.id}/close`, close);
        if (report) await manager(`POST /receipts/${receipt.id}/reports`, report);
    }
}
