import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@tallybay/rules';
import { findDates } from '@tallybay/server/reader/header/calendar.js';
import { readHeader } from '@tallybay/server/reader/header/index.js';
import { headerOf as fromSources } from '@tallybay/server/reader/header/sources.js';
import fc from 'fast-check';
import { HEADER_EXAMPLES, typedPage } from '../fixtures/headers/index.js';
import { LANGUAGES, makeInvoice } from '../fixtures/invoices/index.js';

const headerOf = (typed, buyer) => readHeader([typedPage(typed)], buyer);

for (const { name, page, header } of HEADER_EXAMPLES) {
    test(`header: ${name}`, () => assert.deepEqual(readHeader([page]), header));
}

test('generated invoices give their header in every language', async () => {
    for (const language of LANGUAGES) {
        const { pages, label } = await makeInvoice({ language, lineCount: 2 });
        const header = readHeader(pages);
        assert.deepEqual(
            [header.supplierName, header.invoiceNumber, header.invoiceDate],
            [label.supplierName, label.invoiceNumber, label.invoiceDate],
        );
        assert.ok(label.supplierVat.endsWith(header.supplierVat), language);
    }
});

test('the business itself is never the supplier, however large its name is printed', () => {
    const typed = `
«Hafenmarkt Nord GmbH»
USt-IdNr. DE998765437

                                                  Talbrunn Getränke GmbH
                                                  USt-IdNr. DE999123455`;
    const { supplierName, supplierVat } = headerOf(typed, {
        name: 'HAFENMARKT NORD',
        vatNumber: 'de 998 765 437',
    });
    assert.deepEqual([supplierName, supplierVat], ['Talbrunn Getränke GmbH', '999123455']);
});

test('a VAT number from OCR counts only if its check digit holds', () => {
    const vatOf = (number) =>
        readHeader([{ ...typedPage(`ΚΥΜΑ Α.Ε.\nAΦM: ${number}`), origin: 'ocr' }]).supplierVat;
    assert.equal(vatOf('999123450'), '999123450');
    assert.equal(vatOf('999128450'), null);
});

test('a label that OCR got one letter wrong still counts, and look-alikes in its number are mended', () => {
    const page = { ...typedPage('Ref: 7100\nlnvoice Numbr: lNV-5O21'), origin: 'ocr' };
    assert.equal(readHeader([page]).invoiceNumber, 'INV-5021');
});

test('the order of day and month comes from the other dates, then from the address', () => {
    const dateBeside = (more) => headerOf(`Invoice date: 03/04/2026\n${more}`).invoiceDate;
    assert.equal(dateBeside(''), '2026-04-03');
    assert.equal(dateBeside('Due date: 03/18/2026'), '2026-03-04');
    assert.equal(dateBeside('Dayton, OH 45402'), '2026-03-04');
    assert.equal(dateBeside('Dayton, OH 45402\nDue date: 18/04/2026'), '2026-04-03');
});

test('other numbers and dates are not taken for the invoice’s', () => {
    const { invoiceNumber, invoiceDate } = headerOf(
        'Customer no. 4471\nOrder number: 99812\nDue date: 18/04/2026\nPage 1/2',
    );
    assert.deepEqual([invoiceNumber, invoiceDate], [null, null]);
});

test('the last page fills what the first lacks', () => {
    const pages = [
        'Invoice no. 12',
        'Green tea',
        'Invoice no. 13\n~\nFenwick Dairies Ltd - VAT GB999123417',
    ].map(typedPage);
    const { invoiceNumber, supplierName, supplierVat } = readHeader(pages);
    assert.deepEqual([invoiceNumber, supplierName, supplierVat], ['12', 'Fenwick Dairies Ltd', '999123417']);
});

test('a registration line in the margin names the sender where the letterhead is a picture', () => {
    const sidewaysWords = typedPage(
        'Conservas Cabo Alto S.L. Inscrita en el Registro Mercantil, CIF B99123457',
    ).words;
    const supplierOf = (typed) => {
        const { supplierName, supplierVat } = readHeader([{ ...typedPage(typed), sidewaysWords }]);
        return [supplierName, supplierVat];
    };
    assert.deepEqual(supplierOf('El Muelle S.A.\nCalle Mayor 9\nA98765431'), [
        'Conservas Cabo Alto S.L.',
        'B99123457',
    ]);
    assert.deepEqual(supplierOf('Proveedor:\nEl Muelle S.A.\nCIF A98765431'), [
        'El Muelle S.A.',
        'A98765431',
    ]);
});

test('any day is read back however these languages spell it', () => {
    const day = fc.date({ min: new Date('2001-01-01'), max: new Date('2060-12-31'), noInvalidDate: true });
    const locale = fc.constantFrom('en-GB', 'en-US', 'el', 'de', 'fr', 'es', 'pt', 'it', 'nl', 'pl');
    fc.assert(
        fc.property(
            day,
            locale,
            fc.constantFrom('short', 'medium', 'long', 'full'),
            (date, language, dateStyle) => {
                const written = date.toLocaleDateString(language, { dateStyle, timeZone: 'UTC' });
                assert.equal(
                    findDates(written, language === 'en-US')[0]?.date,
                    date.toISOString().slice(0, 10),
                    written,
                );
            },
        ),
        { seed: 4, numRuns: 1000 },
    );
});

test('days that do not exist and parts of codes are not dates', () => {
    for (const text of ['31/02/2026', 'INV/2026/03/08', '01.53.09.15.27', '12 jars 24', '75.118.006']) {
        assert.deepEqual(findDates(text), [], text);
    }
});

test('any jumble of words gives fields within the limits', () => {
    const known = fc.constantFrom(
        ...HEADER_EXAMPLES.flatMap(({ page }) => page.words.map(({ text }) => text)),
    );
    const piece = fc.oneof(
        known,
        known,
        fc.constantFrom('\n', '    ', ':'),
        fc.string({ unit: 'binary', maxLength: 80 }),
    );
    fc.assert(
        fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), (pieces) => {
            const { supplierName, supplierVat, invoiceNumber, invoiceDate } = headerOf(pieces.join(' '));
            assert.ok(
                (supplierName ?? '').length <= LIMITS.nameLength &&
                    (invoiceNumber ?? '').length <= LIMITS.invoiceNumberLength,
            );
            assert.doesNotMatch(`${supplierName}${invoiceNumber}`, /[\p{Cc}\p{Cs}]/u);
            assert.match(supplierVat ?? '', /^[A-Z\d]{0,15}$/);
            assert.match(invoiceDate ?? '', /^(\d{4}-\d\d-\d\d)?$/);
        }),
        { seed: 4, numRuns: 200 },
    );
});

test('a photo spells the number only where its tax code bears out every digit', () => {
    const numberWith = (invoiceNumber) =>
        fromSources({
            pages: [{ origin: 'ocr' }],
            headers: { taxCode: { invoiceNumber: '1-4412' }, printed: { invoiceNumber } },
        }).invoiceNumber;
    assert.deepEqual(['000.004.412', '080.004.412'].map(numberWith), ['000.004.412', '1-4412']);
});

for (const [what, typed, name] of [
    [
        'its short form in a logo',
        '«TALBRUNN»\nRechnung Nr. 12\n~\nTalbrunn Getränke GmbH',
        'Talbrunn Getränke GmbH',
    ],
    ['a county', 'Fenwick Creameries\nMallow, Co. Cork\nInvoice no. 12', 'Fenwick Creameries'],
    [
        'the place for a logo',
        '«YOUR LOGO»\n\nFenwick Dairies\n4 Mill Road\nInvoice no. 12',
        'Fenwick Dairies',
    ],
    [
        'its second line alone',
        'Fenwick Pet\nSupplies Pty Ltd\n4 Mill Road\nInvoice no. 12',
        'Fenwick Pet Supplies Pty Ltd',
    ],
    [
        'a sentence before a legal form',
        'Moulin Exemple\nFacture n° 12\n~\nRèglement à 30 jours. SAS au capital de 9 000 €, RCS Niort',
        'Moulin Exemple',
    ],
    [
        'an addressee after "To,"',
        'EXAMPLE AGENCIES               To, Sample & Sons\nInvoice no. 12',
        'EXAMPLE AGENCIES',
    ],
]) {
    test(`the supplier's name is not ${what}`, () => assert.equal(headerOf(typed).supplierName, name));
}

for (const [typed, number] of [
    ['«ALBARÁN DE EXPEDICIÓN E-118.442»', 'E-118.442'],
    ['«INVOICE»\nBilling No.     562094418\nPage            1 / 2', '562094418'],
    ['«FACTURA»\nDocumento      Forma de pago\nAF26/0188      RECIBO 15 DIAS', 'AF26/0188'],
    ['«FACTURE»\nN° 26-018873\n\nLivraison avant midi, clé n° 140', '26-018873'],
    ['L I E F E R S C H E I N\n\nRechnung-Nr: 4471\nLieferschein-Nr: 8802', '8802'],
    ['«Faktura»\n\n\nNr 27 1140 2004 0000 3102 7711 8420', null],
]) {
    test(`the number of "${typed.replace(/\s+/g, ' ')}" is ${number}`, () => {
        assert.equal(headerOf(typed).invoiceNumber, number);
    });
}
