import { readAadePage, readProviderPage } from '../replies/aadePage.js';
import { readMyDataXml } from '../replies/myDataXml.js';

export function askAade({ reference: { page, token } }, ask) {
    return ask({ url: `https://${page}?q=${token}`, headers: { Accept: 'text/html' } }, readAadePage);
}

/** Where a provider may serve the itemised XML, likeliest first. AADE's rule is the link with `/myDATA` added. */
function xmlPaths({ provider, path, query, token }) {
    if (provider === 'megasoft') {
        return [`/invoiceinspect/qr?QrCode=${encodeURIComponent(token.replaceAll(' ', '+'))}/myDATA`];
    }
    if (provider === 'impact' && /^\/p\//i.test(path)) {
        return [`/p/${path.slice(3).toUpperCase()}/myDATA${query}`];
    }

    const usual = `${path}/myDATA${query}`;
    if (provider !== 'epsilon') return [usual];
    const hex = path.split('/')[2].replaceAll('-', '');
    const uuid = /^(.{8})(.{4})(.{4})(.{4})(.{12})/.exec(hex).slice(1).join('-');
    return [
        usual,
        `/filedocument/getfile?fileType=3&documentId=${uuid}`,
        `/filedocument/GetInvoiceDocDetailed/${uuid}`,
    ];
}

function readProviderReply(text) {
    const invoice = readMyDataXml(text);
    return invoice.failure === 'changed' ? readProviderPage(text) : invoice;
}

/** Each way to the invoice in turn; a request is sent only when its reply is wanted. */
async function* providerReplies(reference, ask) {
    const get = (path, Accept) =>
        ask({ url: `https://${reference.host}${path}`, headers: { Accept } }, readProviderReply);
    let reply, aadeCode;
    for (const path of xmlPaths(reference)) {
        yield (reply = await get(path, 'application/xml'));
        aadeCode ??= reply.aadeCode;
    }
    // A provider that serves no XML may still link to AADE's copy from the page that the code opens.
    if (!aadeCode && ['not-found', 'changed'].includes(reply.failure)) {
        yield (reply = await get(reference.path + reference.query, 'text/html'));
        aadeCode = reply.aadeCode;
    }
    if (aadeCode) yield askAade(aadeCode, ask);
}

/** The first reply with rows; failing that, one with a header, or the failure that says most. */
export async function askGreekProvider({ reference }, ask) {
    const replies = [];
    for await (const reply of providerReplies(reference, ask)) {
        if (reply.rows?.length) return reply;
        if (!reply.aadeCode) replies.push(reply);
    }
    return (
        replies.find(({ invoiceNumber, supplierVat }) => invoiceNumber || supplierVat) ??
        replies.find(({ failure }) => failure === 'slow' || failure === 'unavailable') ??
        replies[0]
    );
}
