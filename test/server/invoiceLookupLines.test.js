import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isGtin, LIMITS, TRUSTED_CONFIDENCE, UNITS } from '@tallybay/rules';
import fc from 'fast-check';
import { DEMO_QR_HEADER_ONLY, DEMO_QR_WITH_LINES, taxServicesFetch } from '../../dev/standIns/taxServices.js';
import { createInvoiceLookup } from '../../server/invoice-qr/lookup.js';
import { readProviderPage } from '../../server/invoice-qr/replies/aadePage.js';
import { readEkasaReply } from '../../server/invoice-qr/replies/ekasa.js';
import { readMyDataXml } from '../../server/invoice-qr/replies/myDataXml.js';
import { readNfcePage } from '../../server/invoice-qr/replies/nfcePage.js';
import { readSufReply } from '../../server/invoice-qr/replies/suf.js';
import { readVerifyReply } from '../../server/invoice-qr/replies/verify.js';
import { damaged } from '../fixtures/taxReplies/damage.js';
import {
    aadePage,
    CODES,
    ekasaReply,
    myDataXml,
    nfcePage,
    sufReply,
    taiwanCode,
    verifyReply,
} from '../fixtures/taxReplies/index.js';
import { lookUp } from '../fixtures/taxReplies/lookUp.js';

const greekRows = (...rows) =>
    lookUp(CODES['gr-provider'], myDataXml({ details: rows.map((row) => ({ itemDescr: 'Rope', ...row })) }));

const reasons = ({ leftOut }) => leftOut.map(({ reason }) => reason);

test('whatever is uncertain about a line is highlighted and explained', async () => {
    const doubtful = [
        [{ quantity: 30, measurementUnit: 4 }, 30, 'pcs', /30 metres/],
        [{ quantity: 2.5, measurementUnit: 1 }, 2.5, 'pcs', /not a whole number/],
        [{ quantity: 2.5 }, 2.5, 'kg', /no unit/],
        [{ quantity: 1.23456, measurementUnit: 2 }, 1.235, 'kg', /1\.23456/],
        [{ quantity: 2_000_000, measurementUnit: 1 }, LIMITS.quantity, 'pcs', /2000000/],
    ];
    for (const [row, quantity, unit, doubt] of doubtful) {
        const [line] = (await greekRows(row)).lines;
        assert.deepEqual([line.quantity, line.unit], [quantity, unit]);
        assert.ok(line.confidence < TRUSTED_CONFIDENCE);
        assert.match(line.doubts.join(), doubt);
    }
});

test('a point in a printed quantity is doubted only where it could mean two things', async () => {
    const rows = ['1.250', '0.250', '2.0000', '1.250,5'].map((quantity) => ['ARROZ', '1', quantity, 'KG']);
    const { lines } = await lookUp(CODES['br-nfe'], nfcePage({ rows }));
    assert.deepEqual(
        lines.map(({ quantity }) => quantity),
        [1250, 0.25, 2, 1250.5],
    );
    assert.deepEqual(
        lines.map(({ doubts }) => doubts.length),
        [1, 0, 0, 0],
    );
});

test('pieces in other packaging are still counted as pieces', async () => {
    const [line] = (await greekRows({ quantity: 60, measurementUnit: 7, otherMeasurementUnitQuantity: 5 }))
        .lines;
    assert.deepEqual([line.quantity, line.unit, line.packSize, line.doubts], [60, 'pcs', undefined, []]);
});

test('rows that are not goods are left out, and rows that bill nothing are skipped', async () => {
    const found = await greekRows(
        { quantity: 3 },
        { recType: 2 },
        { quantity: 1, recType: 6 },
        { quantity: -2 },
        { quantity: 0 },
        {},
        { itemDescr: '', quantity: 1 },
    );
    assert.equal(found.lines.length, 1);
    assert.deepEqual(reasons(found), ['fee', 'discount', 'return']);
    assert.deepEqual(reasons(await lookUp(taiwanCode('2:2:1:白米:2:70:折扣:1:-10'))), ['discount']);
});

test('freight that is billed like goods is left out by its name', async () => {
    const found = await greekRows({ quantity: 3 }, { itemDescr: 'ΜΕΤΑΦΟΡΙΚΑ', quantity: 1 });
    assert.deepEqual([found.lines.length, reasons(found)], [1, ['freight']]);
});

test('a case takes its pack size from the description', async () => {
    const rows = ['CX', 'UN'].map((unit) => ['ÁGUA 12X500ML', '52', '3', unit]);
    const { lines } = await lookUp(CODES['br-nfe'], nfcePage({ rows }));
    assert.deepEqual([lines[0].packSize, lines[1].packSize], [12, undefined]);
});

test('a credit note’s negative quantities are its lines', async () => {
    const items = [{ name: 'Pršut', unit: 'kg', quantity: -2, priceAfterVat: -40 }];
    const found = await lookUp(CODES['me-efi'], verifyReply({ invoiceType: 'CREDIT_NOTE', items }));
    assert.deepEqual([found.isCreditNote, found.lines[0].quantity], [true, 2]);
});

test('one unreadable quantity gives the header and no lines', async () => {
    const found = await greekRows({ quantity: 3 }, { quantity: 'three' });
    assert.deepEqual([found.invoiceNumber, found.lines, found.failure.code], ['ΤΔΑ-0881', [], 'changed']);
});

test('a long description is cut between characters', async () => {
    const [line] = (await greekRows({ itemDescr: `a${'🍋'.repeat(200)}`, quantity: 1 })).lines;
    assert.equal(line.description, `a${'🍋'.repeat(99)}`);
});

test('the demo codes give lines and a header', async () => {
    const lookUpDemo = createInvoiceLookup({ fetch: taxServicesFetch });
    assert.equal((await lookUpDemo(DEMO_QR_WITH_LINES)).lines.filter(({ barcode }) => barcode).length, 3);
    assert.equal((await lookUpDemo(DEMO_QR_HEADER_ONLY)).failure.code, 'header-only');
    assert.equal((await lookUpDemo(CODES['gr-provider'])).failure.code, 'refused');
});

function assertUsable({ code, barcode, description, quantity, unit, confidence, doubts }) {
    assert.ok(code.length <= LIMITS.codeLength && (barcode === null || isGtin(barcode)));
    assert.ok(description.length >= 1 && description.length <= LIMITS.descriptionLength);
    assert.ok(quantity > 0 && quantity <= LIMITS.quantity && UNITS.includes(unit));
    assert.equal(confidence < TRUSTED_CONFIDENCE, doubts.length > 0);
}

/** Valid JSON in which one value has become any other. */
const retyped = (json) =>
    fc.tuple(fc.nat(25), fc.jsonValue({ maxDepth: 1 })).map(([place, other]) => {
        let seen = 0;
        return JSON.stringify(JSON.parse(json, (_, value) => (seen++ === place ? other : value)));
    });

const READERS = [
    ['gr-provider', readMyDataXml, myDataXml()],
    ['gr-aade', readProviderPage, aadePage()],
    ['br-nfe', readNfcePage, nfcePage()],
    ['rs-suf', readSufReply, sufReply()],
    ['me-efi', readVerifyReply, verifyReply()],
    ['sk-ekasa', readEkasaReply, ekasaReply()],
];

for (const [format, read, sample] of READERS) {
    test(`no ${format} reply makes its reader throw or gives an unusable line`, async () => {
        const replies = fc.oneof(
            damaged(sample),
            sample.startsWith('{') ? retyped(sample) : fc.string({ unit: 'binary' }),
        );
        const property = fc.asyncProperty(replies, async (reply) => {
            // Called directly too, since the lookup would turn an exception into a failure.
            read(reply);
            const { lines, leftOut, failure } = await lookUp(CODES[format], reply);
            assert.equal(Boolean(failure?.message), lines.length === 0);
            [...lines, ...leftOut].forEach(assertUsable);
        });
        await fc.assert(property, { seed: 20_261_109, numRuns: 250 });
    });
}
