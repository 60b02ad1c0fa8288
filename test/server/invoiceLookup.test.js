import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
    aadePage,
    base64,
    CODES,
    ekasaReply,
    HEX_32,
    HEX_40,
    myDataXml,
    nfcePage,
    serbianRecord,
    sufReply,
    taiwanCode,
    UUID,
    verifyReply,
} from '../fixtures/taxReplies/index.js';
import { lookUp } from '../fixtures/taxReplies/lookUp.js';

const header = (found) => [found.invoiceNumber, found.supplierVat, found.supplierName, found.invoiceDate];
const goods = ({ lines }) => lines.map((line) => [line.code, line.description, line.quantity, line.unit]);
const urls = ({ requests }) => requests.map(({ url }) => url);

describe('a Greek provider', () => {
    test('gives the header and the lines', async () => {
        const { requests, ...found } = await lookUp(CODES['gr-provider']);
        const sure = { barcode: null, confidence: 1, doubts: [] };
        assert.deepEqual(found, {
            isInvoice: true,
            invoiceNumber: 'ΤΔΑ-0881',
            supplierVat: '045556667',
            supplierName: 'Δοκιμαστικά Τρόφιμα ΑΕ',
            invoiceDate: '2026-11-09',
            isCreditNote: false,
            lines: [
                { ...sure, code: '00417', description: 'ΦΑΚΕΣ ΨΙΛΕΣ 500g', quantity: 24, unit: 'pcs' },
                {
                    ...sure,
                    code: '9521234500018',
                    barcode: '9521234500018',
                    description: 'Salt & vinegar crisps',
                    quantity: 12,
                    unit: 'pcs',
                },
                { ...sure, code: '', description: 'ΓΡΑΒΙΕΡΑ', quantity: 3.275, unit: 'kg' },
            ],
            leftOut: [],
            failure: null,
        });
        assert.equal(requests[0].headers.Accept, 'application/xml');
    });

    test('is asked at the address that it expects', async () => {
        const token = base64(`${HEX_40}-045556667-1`);
        const megasoft = 'https://invoicelink.megasoft.gr/invoiceinspect/qr?QrCode=';
        const addresses = [
            [`${CODES['gr-provider'].toLowerCase()}/pdf`, `${CODES['gr-provider']}/myDATA`],
            [
                'http://E-Invoicing.gr/edocuments/ViewInvoice/?id=Kq#top',
                'https://e-invoicing.gr/edocuments/ViewInvoice/myDATA?id=Kq',
            ],
            ['https://bills.example.com/Kq/EN16931', 'https://bills.example.com/Kq/myDATA'],
            [`${megasoft}${token}/pdf`, `${megasoft}${encodeURIComponent(token)}/myDATA`],
        ];
        for (const [text, url] of addresses) assert.deepEqual(urls(await lookUp(text, myDataXml())), [url]);
    });

    test('Epsilon is asked in three ways, until one lists the goods', async () => {
        const site = 'https://epsilondigital6.epsilonnet.gr';
        const link = `${site}/fd/${HEX_32.toLowerCase()}:4`;
        const found = await lookUp(link, '<html>Loading</html>', myDataXml({ details: [] }), myDataXml());
        assert.deepEqual(urls(found), [
            `${link}/myDATA`,
            `${site}/filedocument/getfile?fileType=3&documentId=${UUID}`,
            `${site}/filedocument/GetInvoiceDocDetailed/${UUID}`,
        ]);
        assert.equal(found.lines.length, 3);

        const summary = await lookUp(`${site}/DocViewer/${UUID}`, null, myDataXml({ details: [] }));
        assert.deepEqual([summary.invoiceNumber, summary.failure.code], ['ΤΔΑ-0881', 'empty']);
    });

    test('leads to AADE by a link in its answer, a link on its own page or a redirect', async () => {
        const page = `<!DOCTYPE html><a href="https://www.aade.gr/mydata">myDATA</a><a href="${CODES['gr-aade'].replace('+', '&#x2B;')}">Check</a>`;
        for (const answers of [[page], [null, page], [Response.redirect(CODES['gr-aade'])]]) {
            const found = await lookUp(CODES['gr-provider'], ...answers, aadePage());
            assert.deepEqual([urls(found).at(-1), found.lines.length], [CODES['gr-aade'], 2]);
        }
    });

    test('has no series when it reports 0, and names a credit note', async () => {
        const found = await lookUp(CODES['gr-provider'], myDataXml({ series: '0', invoiceType: '5.2' }));
        assert.deepEqual([found.invoiceNumber, found.isCreditNote], ['0881', true]);
    });
});

describe('AADE', () => {
    test('gets its token untouched, and gives a delivery note’s lines', async () => {
        const found = await lookUp(`${CODES['gr-aade'].replace('https', 'http')}&next=elsewhere`);
        assert.deepEqual(urls(found), [CODES['gr-aade']]);
        assert.deepEqual(header(found), ['ΔΑ-52', '045556667', 'Δοκιμή & Σία', '2026-11-09']);
        assert.deepEqual(goods(found), [
            ['Ρ-12', 'Ρύζι καρολίνα', 1200, 'pcs'],
            ['', 'Ελαιόλαδο χύμα', 17.5, 'l'],
        ]);
    });

    test('gives only the header of any other document', async () => {
        const found = await lookUp(CODES['gr-aade'], aadePage({ rows: [], dtype: 'Πιστωτικό Τιμολόγιο' }));
        assert.deepEqual(
            [found.invoiceNumber, found.isCreditNote, found.failure.code],
            ['ΔΑ-52', true, 'empty'],
        );
    });

    test('gives no lines when its table has gained a column', async () => {
        const rows = [['1', 'Ρ-12', 'Ρύζι', 'Τεμάχια', '0,80', '12', '9,60', '1,25']];
        const found = await lookUp(CODES['gr-aade'], aadePage({ rows }));
        assert.deepEqual([found.invoiceNumber, found.lines, found.failure.code], ['ΔΑ-52', [], 'changed']);
    });
});

test('a Brazilian state’s page is read in the character set that it names', async () => {
    const headers = { 'Content-Type': 'text/html; charset=ISO-8859-1' };
    const found = await lookUp(
        `${CODES['br-nfe']}&next=elsewhere`,
        new Response(Buffer.from(nfcePage(), 'latin1'), { headers }),
    );
    assert.deepEqual(urls(found), [CODES['br-nfe'].replace('http', 'https')]);
    assert.deepEqual(header(found), ['7-81230', '04555666000109', 'MERCADO DE TESTE LTDA', '2026-11-09']);
    assert.deepEqual(goods(found), [
        ['7710', 'FEIJÃO PRETO', 12.5, 'kg'],
        ['52', 'ÁGUA MINERAL', 3, 'case'],
    ]);
});

describe('Serbia', () => {
    test('joins wrapped names and finds the unit in them', async () => {
        const found = await lookUp(`http://suf.purs.gov.rs/V?vl=${serbianRecord()}`);
        assert.deepEqual(urls(found), [CODES['rs-suf']]);
        assert.equal(found.requests[0].headers['Content-Type'], 'application/json');
        assert.deepEqual(header(found), ['K7QX2M9P-T4WZ8R3N-70315', '105556667', 'Proba doo', '2026-11-09']);
        assert.deepEqual(goods(found), [
            ['', 'Paprika crvena/KG/00731', 12.35, 'kg'],
            ['', 'Keks sa komadima crne čokolade i lešnikom 300g', 1200, 'pcs'],
            ['', 'Sok od višnje bez dodatog šećera, tetra pak', 6, 'pcs'],
        ]);
    });

    test('does not take a pack’s weight for the unit', async () => {
        const printed = ['So 1kg (Е)', '50,00 4 200,00', 'Brašno 5 kg (Е)', '50,00 4 200,00'];
        const { lines } = await lookUp(CODES['rs-suf'], sufReply({ printed }));
        assert.deepEqual(
            lines.map(({ unit, doubts }) => [unit, doubts.length]),
            [
                ['pcs', 0],
                ['pcs', 1],
            ],
        );
    });

    test('gives no lines when one item’s figures cannot be read', async () => {
        const [readable, unreadable] = [
            ['So (Е)', '50,00 4 200,00'],
            ['Luk (Е)', '4 x 50'],
        ];
        for (const printed of [
            [...readable, ...unreadable],
            [...unreadable, ...readable],
        ]) {
            const found = await lookUp(CODES['rs-suf'], sufReply({ printed }));
            assert.deepEqual([found.lines, found.failure?.code], [[], 'changed']);
        }
    });
});

test('Montenegro and Albania are sent a form, with the time’s plus restored', async () => {
    const services = [
        ['me-efi', 'https://mapr.tax.gov.me/ic/api/verifyInvoice', '03155566'],
        ['al-cis', 'https://efiskalizimi-app.tatime.gov.al/invoice-check/api/verifyInvoice', 'K55566677B'],
    ];
    for (const [format, address, tin] of services) {
        for (const plus of ['+', '%2B', '%20']) {
            const found = await lookUp(CODES[format].replace('+', plus));
            const [{ url, method, body }] = found.requests;
            assert.deepEqual([method, url], ['POST', address]);
            assert.deepEqual(Object.fromEntries(new URLSearchParams(body)), {
                iic: HEX_32,
                dateTimeCreated: '2026-11-09T08:15:00+01:00',
                tin,
            });
            assert.deepEqual(goods(found), [
                ['9521234500018', 'Mineralna voda', 48, 'pcs'],
                ['310', 'Pršut', 2.15, 'kg'],
            ]);
        }
    }
});

test('a reply fills only what the code lacks', async () => {
    const reply = verifyReply({ invoiceNumber: '881-2026' });
    assert.equal((await lookUp(CODES['me-efi'], reply)).invoiceNumber, 'bu100bu100/881/2026/cr200cr200');
    assert.equal((await lookUp(CODES['me-efi'].replace('&ord=881', ''), reply)).invoiceNumber, '881-2026');
});

describe('Slovakia', () => {
    test('keeps what was sold and leaves out the rest', async () => {
        const found = await lookUp(CODES['sk-ekasa']);
        assert.deepEqual(JSON.parse(found.requests[0].body), { receiptId: CODES['sk-ekasa'] });
        assert.deepEqual(header(found), ['881', '2025556667', 'Skúška s.r.o.', '2026-11-09']);
        assert.deepEqual(goods(found), [['', 'Horčica 350g', 10, 'pcs']]);
        assert.deepEqual(
            found.leftOut.map(({ reason }) => reason),
            ['discount', 'deposit'],
        );
    });

    test('finds an offline receipt by its facts', async () => {
        const okp = HEX_40.match(/.{8}/g).join('-');
        const found = await lookUp(
            `${okp}:88855566677700001:261109081500:881:12.40`,
            ekasaReply({ okp, icDph: null }),
        );
        assert.deepEqual(JSON.parse(found.requests[0].body), {
            okp,
            cashRegisterCode: '88855566677700001',
            issueDateFormatted: '09.11.2026 08:15:00',
            receiptNumber: 881,
            totalAmount: 12.4,
        });
        assert.deepEqual([found.supplierVat, found.lines.length], ['1115556667', 1]);
    });
});

describe('Taiwan', () => {
    test('needs no request', async () => {
        const found = await lookUp(CODES['tw-einvoice']);
        assert.deepEqual(goods(found), [
            ['', '烏龍茶', 24, 'pcs'],
            ['', '白米', 2, 'pcs'],
        ]);
        assert.deepEqual(found.requests, []);
        assert.equal((await lookUp(taiwanCode('1:2:1:白米:2:70'))).failure.code, 'partial-code');
    });

    test('decodes Big5 that the scanner passed on as bytes, and doubts what it garbled', async () => {
        const { lines } = await lookUp(taiwanCode('2:2:0:\xa5\xd5\xa6\xcc:2:70:\ufffd\ufffd:1:5'));
        assert.deepEqual(
            [lines[0].description, lines[0].doubts.length, lines[1].doubts.length],
            ['白米', 0, 1],
        );
    });
});

test('a code with no service behind it gives its header and sends nothing', async () => {
    const found = await lookUp(CODES['sa-zatca']);
    assert.deepEqual(header(found), [null, '355566677700003', 'متجر التمور', '2026-11-09']);
    assert.deepEqual([found.failure.code, found.requests], ['header-only', []]);
});
