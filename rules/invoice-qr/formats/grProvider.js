import { base64Text } from '../base64.js';
import { UUID_PATTERN } from '../fields.js';

const ANY_PAGE = /^\/+[^/]/;

// Named providers depart from AADE's common rule, so the server needs to tell them apart.
const PROVIDERS = [
    {
        name: 'impact',
        hosts: /^einvoice\.(impact|s1ecos)\.gr$/,
        paths: /^\/(p\/EL\d{9}\/[\da-f]{40}\/[\da-f]{32}$|v\/EL\d{9}-.)/i,
        vatIn: ({ path }) => /\d{9}/.exec(path)[0],
    },
    {
        name: 'epsilon',
        hosts: /^(epsilondigital[a-z\d-]*\.epsilonnet|srv[a-z\d-]*\.parochos)\.gr$/,
        paths: new RegExp(`^/(fd/[\\da-f]{32}((:|%3A)\\d+)?|DocViewer/${UUID_PATTERN})$`, 'i'),
    },
    {
        name: 'megasoft',
        hosts: /^invoicelink\.megasoft\.gr$/,
        paths: /^\/invoiceinspect\/qr$/i,
        tokenParameter: 'QrCode',
        vatIn: ({ token }) => /^[\da-f]{40}-(?:EL)?(\d{9})-/i.exec(base64Text(token))?.[1],
    },
    { hosts: /^e-invoicing\.gr$/, paths: /^\/edocuments\/ViewInvoice/i },
    { hosts: /^([a-z\d-]+\.)*vs\.gr$/, paths: /^\/iv\/invoice\/./i },
    { hosts: /^(www\.)?invoiceportal\.gr$/, paths: /^\/invoices\/./i },
    { hosts: /^(www\.)?eskap\.gr$/, paths: /^\/invoice\/./i },
    { hosts: /^onesign\.onesys\.gr$/, paths: /^\/invoices?\/./i },
    { hosts: /^(onesign-api\.onesys|app\.elorusfuse|mydata\.primer|iview)\.gr$/, paths: ANY_PAGE },
    { hosts: /^(e-invoicing\.pegcloud\.io|mydata\.wedoconnect\.com)$/, paths: ANY_PAGE },
];

function providerAt(host, extraHosts) {
    const known = PROVIDERS.find(({ hosts }) => hosts.test(host));
    return known ?? (extraHosts.some((extra) => extra.toLowerCase() === host) ? { paths: ANY_PAGE } : null);
}

/** A link may already ask for one view of the invoice. */
const withoutView = (text) => text.replace(/(\/(pdf|myDATA|EN16931))?\/?$/i, '');

/** An invoice issued through an e-invoicing provider: a link that holds at most the VAT number. */
export const grProvider = {
    id: 'gr-provider',
    country: 'Greece',
    isServiceHost: (host, extraHosts) => Boolean(providerAt(host, extraHosts)),
    read({ link, extraHosts }) {
        const provider = providerAt(link.host, extraHosts);
        const path = withoutView(link.path);
        if (!provider?.paths.test(path)) return null;
        const token = provider.tokenParameter ? withoutView(link.parameter(provider.tokenParameter)) : null;
        if (token === '') return null;
        const reference = {
            provider: provider.name ?? null,
            host: link.host,
            path,
            query: link.query,
            token,
        };
        return { supplierVat: provider.vatIn?.(reference) ?? null, reference };
    },
};
