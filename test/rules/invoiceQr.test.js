import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { describeInvoiceQr, LIMITS, parseInvoiceQr } from '@tallybay/rules';
import {
    argentineLink,
    base64,
    brazilianKey,
    CODES,
    HEX_32,
    HEX_40,
    indianToken,
    saudiCode,
    serbianRecord,
    taiwanCode,
    UUID,
} from '../fixtures/taxReplies/index.js';

const NONE = { isInvoice: false, invoiceNumber: null, supplierVat: null, invoiceDate: null };
const DAY = '2026-11-09';

function assertHeader(text, [invoiceNumber = null, supplierVat = null, invoiceDate = null]) {
    assert.deepEqual(parseInvoiceQr(text), { isInvoice: true, invoiceNumber, supplierVat, invoiceDate });
}

function assertNotInvoices(...texts) {
    for (const text of texts) assert.deepEqual(parseInvoiceQr(text), NONE, String(text));
}

const HEADERS = {
    'gr-provider': [null, '045556667'],
    'gr-aade': [],
    'gr-till': [],
    'br-nfe': ['7-81230', '04555666000109'],
    'rs-suf': ['K7QX2M9P-T4WZ8R3N-70315', null, DAY],
    'me-efi': ['bu100bu100/881/2026/cr200cr200', '03155566', DAY],
    'al-cis': ['881/2026/cr200cr200', 'K55566677B', DAY],
    'sk-ekasa': [],
    'tw-einvoice': ['XK30517728', '05312467', DAY],
    'pt-at': ['FT A26/881', '505556667', DAY],
    'es-verifactu': ['A 26/881', 'B55566677', DAY],
    'es-ticketbai': ['T-881', 'B55566677', DAY],
    'in-irn': ['DL/26/881', '07AABCT1111T1Z5', DAY],
    'tr-gib': ['TLY2026000000881', '0455566677', DAY],
    'ar-arca': ['00004-00000881', '30555666771', DAY],
    'pe-sunat': ['F004-00881', '20555666771', DAY],
    'co-dian': ['SETT881', '900555666', DAY],
    'pl-ksef': [null, '5556667778', DAY],
    'sa-zatca': [null, '355566677700003', DAY],
    'mx-cfdi': [null, 'TLY260101AB3'],
    'my-myinvois': [],
    'hr-fiscal': [null, null, DAY],
};

for (const [format, text] of Object.entries(CODES)) {
    describe(format, () => {
        test('gives its header, whatever white space surrounds it', () => {
            assertHeader(text, HEADERS[format]);
            assertHeader(` \t${text}\r\n`, HEADERS[format]);
            assert.equal(describeInvoiceQr(text).format, format);
        });

        const [, host, path, query] = /^https?:\/\/([^/]+)([^?]*)\??(.*)/.exec(text) ?? [];
        if (!host) return;

        test('ignores the scheme, letter case and the order of parameters', () => {
            const reversed = query.split('&').reverse().join('&');
            assertHeader(`HTTP://${(host + path).toUpperCase()}?${reversed}`, HEADERS[format]);
            assertHeader(`https://${host}:443${path.toLowerCase()}?${query}`, HEADERS[format]);
        });

        test('matches the whole host', () => {
            const hosts = [
                `${host}.example.com`,
                `example.com/${host}`,
                `${host}@example.com`,
                `me@${host}`,
                `${host}:8443`,
                host.replace('.', '。'),
            ];
            assertNotInvoices(
                ...hosts.map((other) => `https://${other}${path}?${query}`),
                `ftp://${host}${path}?${query}`,
                `https://${host}/`,
            );
        });
    });
}

test('knows each Greek provider’s links, with or without a view at the end', () => {
    const links = [
        'einvoice.s1ecos.gr/v/EL045556667-881-ABC',
        `epsilondigital6.epsilonnet.gr/DocViewer/${UUID}`,
        `srv.parochos.gr/fd/${HEX_32}:4`,
        `e-invoicing.gr/edocuments/ViewInvoice/-1/${UUID}`,
        'vs.gr/iv/invoice/k7',
        'www.invoiceportal.gr/invoices/k7',
        'eskap.gr/invoice/k7',
        'onesign.onesys.gr/invoices/k7',
        'onesign-api.onesys.gr/k7',
        'app.elorusfuse.gr/k7',
        'e-invoicing.pegcloud.io/k7',
        'mydata.primer.gr/k7',
        'mydata.wedoconnect.com/k7',
        'iview.gr/k7',
    ];
    for (const link of links) {
        for (const view of ['', '/', '/pdf', '/myDATA/', '/EN16931']) {
            assert.equal(describeInvoiceQr(`https://${link}${view}`).format, 'gr-provider', link + view);
        }
    }
    assertNotInvoices(
        'https://eskap.gr/prices',
        'https://devs.gr/iv/invoice/k7',
        'https://iview.gr/',
        `https://www.epsilonnet.gr/fd/${HEX_32}:4`,
    );
});

test('finds the VAT number inside a Megasoft link', () => {
    const link = `https://invoicelink.megasoft.gr/invoiceinspect/qr?QrCode=`;
    assertHeader(`${link}${base64(`${HEX_40}-045556667-1`)}/pdf`, [null, '045556667']);
    assertNotInvoices(link);
});

test('takes further Greek providers as an option', () => {
    const options = { extraHosts: ['Bills.example.com'] };
    assert.equal(describeInvoiceQr('https://bills.example.com/k7', options).canFetchLines, true);
    assert.equal(describeInvoiceQr('https://bills.example.com/', options).isInvoice, false);
    assert.equal(describeInvoiceQr('https://my.bills.example.com/k7', options).isInvoice, false);
});

test('reads a Brazilian key alone, in groups or with letters, and checks its last digit', () => {
    const key = brazilianKey({ cnpj: '4AB5C666000Z09', model: '55' });
    for (const text of [key, key.replace(/.{4}/g, '$& '), `https://www.nfe.fazenda.gov.br/c?chNFe=${key}`]) {
        assertHeader(text, ['7-81230', '4AB5C666000Z09']);
        assert.equal(describeInvoiceQr(text).canFetchLines, false);
    }
    assertNotInvoices(key.slice(0, 43) + ((Number(key[43]) + 1) % 10), brazilianKey({ model: '57' }));
});

test('refuses a Serbian record that is damaged or of the wrong size', () => {
    const link = (record) => `https://suf.purs.gov.rs/v/?vl=${record}`;
    assertHeader(link(serbianRecord({ length: 848 })), HEADERS['rs-suf']);
    assertNotInvoices(
        ...[
            serbianRecord({ length: 571 }),
            serbianRecord({ length: 849 }),
            serbianRecord().replace('+', 'A'),
        ].map(link),
    );
});

test('spells a Montenegrin number from the parts that are there', () => {
    const number = (from, to) => parseInvoiceQr(CODES['me-efi'].replace(from, to)).invoiceNumber;
    assert.equal(number('verify?', 'verify/?'), 'bu100bu100/881/2026/cr200cr200');
    assert.equal(number('&cr=cr200cr200', ''), 'bu100bu100/881/2026');
    assert.equal(number('ord=881', 'ord=9%2F2025'), '9/2025');
    assert.equal(number('&ord=881', ''), null);
    assertNotInvoices(...['iic=', 'tin=', 'crtd='].map((name) => CODES['me-efi'].replace(name, 'x=')));
});

test('reads an offline Slovak code', () => {
    assertHeader(`${HEX_40.match(/.{8}/g).join('-')}:88855566677700001:261109081500:881:12.40`, [
        '881',
        null,
        DAY,
    ]);
});

test('gives a Taiwanese code’s lines only when it holds them all', () => {
    const linesOf = (list) => describeInvoiceQr(taiwanCode(list)).lines;
    const whole = [
        '1:1:1:白米:2.5:70',
        '1:1:0:白米:2.5:70:a remark',
        `1:1:2:${base64('白米:2.5:70')}`,
        `1:1:2:${base64('白米')}:2.5:70`,
        '1:1:3:175:184:白米:2.5:70:',
    ];
    for (const list of whole) assert.deepEqual(linesOf(list), [{ description: '白米', quantity: 2.5 }], list);
    for (const list of [
        '',
        '1:2:1:白米:2:70',
        '2:2:1:白米:2:70:茶:1',
        '1:1:1:白米:two:70',
        '1:1:9:白米:2:70',
    ]) {
        assert.deepEqual(linesOf(list), [], list);
    }
    assertNotInvoices('**烏龍茶:24:15');
});

test('picks the pairs out of broken Turkish JSON', () => {
    const text = `{ "avkntckn":"9998887770" "vkntckn" : 0455566677,\n'no':'TLY2026000000881 ', "tarih ":"09.11.2026", ettn:"${UUID}",`;
    assertHeader(text, HEADERS['tr-gib']);
    assertNotInvoices(CODES['tr-gib'].replace('"vkntckn"', '"x"'));
});

test('reads Colombian rows run together, and the bare link', () => {
    assertHeader(CODES['co-dian'].replaceAll('\n', ' '), HEADERS['co-dian']);
    assertHeader(`https://catalogo-vpfe.dian.gov.co/document/searchqr?documentkey=${HEX_32}`, []);
});

test('spells a tax number in upper case with no prefix or separators', () => {
    assertHeader(CODES['es-verifactu'].replace('B55566677', 'es+b-55.566/677'), HEADERS['es-verifactu']);
    for (const rfc of ['t%26%C3%B1', 'T%26Ñ']) {
        assertHeader(CODES['mx-cfdi'].replace('TLY', rfc), [null, 'T&Ñ260101AB3']);
    }
    for (const rfc of ['T&Y', 'T&amp;Y']) {
        assertHeader(CODES['mx-cfdi'].replace('TLY', rfc), [null, 'T&Y260101AB3']);
    }
});

test('gives no date for a day that the calendar lacks', () => {
    const dateOf = (day) => parseInvoiceQr(CODES['pt-at'].replace('20261109', day)).invoiceDate;
    assert.equal(dateOf('20280229'), '2028-02-29');
    for (const day of ['20260229', '20260431', '20261301', '20260100', '00001109', '2026119']) {
        assert.equal(dateOf(day), null, day);
    }
});

test('names a credit note where the code does', () => {
    const creditNotes = [
        CODES['pt-at'].replace('D:FT', 'D:NC'),
        CODES['pe-sunat'].replace('|01|', '|07|'),
        indianToken({ DocTyp: 'CRN' }),
        argentineLink({ tipoCmp: 3 }),
        `https://suf.purs.gov.rs/v/?vl=${serbianRecord({ isRefund: true })}`,
    ];
    for (const text of creditNotes) assert.equal(describeInvoiceQr(text).isCreditNote, true, text);
    for (const text of Object.values(CODES)) assert.equal(describeInvoiceQr(text).isCreditNote, false, text);
});

test('payment codes, shop links and near misses are not invoices', () => {
    assertNotInvoices(
        'BCD\n002\n1\nSCT\n\nTest Foods\nGR1601101250000000012300695\nEUR12.40\n\n\nInvoice 881',
        'upi://pay?pa=test@bank&am=12.40',
        'https://shop.example.com/invoice/881',
        '9521234500018',
        CODES['pt-at'].replace('*H:', '*X:'),
        indianToken({ Irn: 'abc' }),
        saudiCode('Seller', '3555', '2026-11-09', '115.00'),
        CODES['sa-zatca'].slice(0, -8),
        `https://www.arca.gob.ar/fe/qr/?p=${base64('null')}`,
    );
});

test('anything but a text within the limit is not an invoice', () => {
    const tooLong = CODES['pt-at'].padEnd(LIMITS.invoiceQrLength + 1, '0');
    assertNotInvoices('', undefined, null, 881, [CODES['pt-at']], Symbol('code'), tooLong);
});
