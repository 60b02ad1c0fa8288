import { readEkasaReply } from '../replies/ekasa.js';
import { readNfcePage } from '../replies/nfcePage.js';
import { readSufReply } from '../replies/suf.js';
import { readVerifyReply } from '../replies/verify.js';
import { askAade, askGreekProvider } from './greece.js';

const JSON_HEADERS = { Accept: 'application/json', 'Content-Type': 'application/json' };

// `p` holds everything in current codes; the first version of the code spelt its fields out.
const NFCE_PARAMETER = /^(p|chNFe|nVersao|tpAmb|cDest|dhEmi|vNF|vICMS|digVal|cIdToken|cHashQRCode)=/i;

function askBrazilianState({ reference: { host, path, query } }, ask) {
    const parameters = query
        .slice(1)
        .split('&')
        .filter((parameter) => NFCE_PARAMETER.test(parameter));
    return ask(
        { url: `https://${host}${path}?${parameters.join('&')}`, headers: { Accept: 'text/html' } },
        readNfcePage,
    );
}

function askSuf({ reference: { host, record } }, ask) {
    return ask(
        { url: `https://${host}/v/?vl=${encodeURIComponent(record)}`, headers: JSON_HEADERS },
        readSufReply,
    );
}

function askVerifyService({ supplierVat, reference: { page, iic, createdAt } }, ask) {
    const request = {
        url: `https://${page}/api/verifyInvoice`,
        headers: { Accept: 'application/json', 'Content-Type': 'application/x-www-form-urlencoded' },
        body: String(new URLSearchParams({ iic, dateTimeCreated: createdAt, tin: supplierVat })),
    };
    return ask(request, readVerifyReply);
}

function askEkasa({ reference: { host, ...receipt } }, ask) {
    const url = `https://${host}/mdu/api/v1/opd/receipt/find`;
    return ask({ url, headers: JSON_HEADERS, body: JSON.stringify(receipt) }, readEkasaReply);
}

/**
 * How each format's invoice is asked for. The answer holds the header fields that the service gave, any of the
 * authority's `ids`, and either `rows` or a `failure`.
 */
export const SERVICES = {
    'gr-provider': askGreekProvider,
    'gr-aade': askAade,
    'br-nfe': askBrazilianState,
    'rs-suf': askSuf,
    'me-efi': askVerifyService,
    'al-cis': askVerifyService,
    'sk-ekasa': askEkasa,
};
