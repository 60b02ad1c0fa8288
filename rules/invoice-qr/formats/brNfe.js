// State and month, CNPJ, model, series, number, then ten digits that end in the check digit.
const ACCESS_KEY = /^\d{6}([A-Z\d]{12}\d\d)(55|65)(\d{3})(\d{9})\d{10}$/;
const CONSUMER_MODEL = '65';

// Every town and agency has a .gov.br address, so only the states' tax offices are asked for lines.
const TAX_OFFICE =
    /^([a-z\d-]+\.)*(sefaz|sefaznet|fazenda|sefa|sef|sefin|set|receita|svrs|dfe|nfe|nfce)\.[a-z]{2}\.gov\.br$/;

function hasCheckDigit(key) {
    let sum = 0;
    for (let place = 0; place < 43; place++) sum += (key.charCodeAt(42 - place) - 48) * (2 + (place % 8));
    const digit = 11 - (sum % 11);
    return Number(key[43]) === (digit > 9 ? 0 : digit);
}

function accessKeyIn({ text, link }) {
    if (!link.host.endsWith('.gov.br')) return text.replace(/ /g, '');
    return link.parameter('p').split('|')[0] || link.parameter('chNFe');
}

/** The access key of an NF-e or NFC-e, alone or in a link. */
export const brNfe = {
    id: 'br-nfe',
    country: 'Brazil',
    isServiceHost: (host) => TAX_OFFICE.test(host),
    read(scan) {
        const key = accessKeyIn(scan).toUpperCase();
        const [, supplierVat, model, series, number] = ACCESS_KEY.exec(key) ?? [];
        if (!supplierVat || !hasCheckDigit(key)) return null;
        const { host, path, query } = scan.link;
        return {
            invoiceNumber: `${Number(series)}-${Number(number)}`,
            supplierVat,
            reference: model === CONSUMER_MODEL && TAX_OFFICE.test(host) ? { host, path, query } : null,
        };
    },
};
