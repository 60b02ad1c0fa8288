import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    draftDetails,
    findRepeated,
    invoiceFormSchema,
    readingState,
    readTaxCode,
    suggestSuppliers,
} from '@tallybay/rules';
import { CODES } from '../fixtures/taxReplies/index.js';

const OLIVES = { id: 'olives', name: 'Olive Grove Foods', vatNumber: 'EL111111111' };
const BAKERY = { id: 'bakery', name: 'Bäckerei Müller', vatNumber: null };
const SUPPLIERS = [OLIVES, BAKERY];
const DRAFT = {
    id: 'draft',
    supplierId: 'olives',
    supplierName: 'OLIVE GR0VE',
    supplierVat: '111111111',
    invoiceNumber: 'A-1',
    invoiceDate: '2026-05-01',
};

test('the supplier is found by VAT number, unless a person named another', () => {
    const supplierOf = (typed) => {
        const { supplierId, supplierName, supplierVat } = draftDetails(DRAFT, typed, SUPPLIERS);
        return [supplierId, supplierName, supplierVat];
    };
    assert.deepEqual(supplierOf({}), ['olives', 'Olive Grove Foods', '111111111']);
    assert.deepEqual(supplierOf({ supplierName: 'backerei muller' }), ['bakery', 'backerei muller', null]);
    assert.deepEqual(supplierOf({ supplierName: 'New Farm', supplierVat: null }), [null, 'New Farm', null]);
});

test('suppliers are suggested until one is spelt out', () => {
    assert.deepEqual(
        ['', 'MULL', '1111', BAKERY.name].map((typed) => suggestSuppliers(SUPPLIERS, typed)),
        [SUPPLIERS, [BAKERY], [OLIVES], []],
    );
});

test('the form refuses the business itself and a date that is none', () => {
    const schema = invoiceFormSchema({ name: 'Harbour Market', vatNumber: 'EL123456783' });
    const blank = { supplierName: '', supplierVat: ' ', invoiceNumber: '', invoiceDate: ' ' };
    const wrongFields = (typed) =>
        schema.safeParse({ ...blank, ...typed }).error.issues.map(({ path }) => path[0]);
    assert.deepEqual(schema.parse(blank), { ...blank, supplierVat: null, invoiceDate: null });
    assert.deepEqual(wrongFields({ supplierName: 'harbour market ltd', supplierVat: '123456783' }), [
        'supplierName',
        'supplierVat',
    ]);
    assert.deepEqual(wrongFields({ invoiceDate: '31/2/26' }), ['invoiceDate']);
});

test('a repeat is the first confirmed receipt of the same supplier, number and year', () => {
    const other = (id, createdAt, fields) => ({ ...DRAFT, id, createdAt, status: 'closed', ...fields });
    const receipts = [
        other('second', '2026-05-03'),
        other('first', '2026-05-02', { invoiceNumber: 'a 1' }),
        other('draft too', '2026-05-01', { status: 'draft' }),
        other('last year', '2025-05-01', { invoiceDate: '2025-05-01' }),
    ];
    const flagged = { ...DRAFT, duplicateOf: 'only on the server' };
    assert.equal(findRepeated(DRAFT, DRAFT, receipts), 'first');
    assert.equal(findRepeated(flagged, DRAFT, []), 'only on the server');
    assert.equal(findRepeated(flagged, { ...DRAFT, invoiceNumber: 'A-2' }, receipts), null);
});

test('trying again is offered only where it can help', () => {
    const retryOf = (code, kind) =>
        readingState({ extractionStatus: 'failed', reading: { failure: { code }, ...kind } }, true).retry;
    assert.equal(retryOf('no-text'), 'reading');
    assert.deepEqual(
        ['slow', 'unavailable', 'not-found', 'refused'].map((code) => retryOf(code, { isLookup: true })),
        ['lookup', 'lookup', 'lookup', false],
    );
    assert.deepEqual(
        ['timed-out', 'truncated'].map((code) => retryOf(code, { isLookup: true, isRefused: true })),
        ['upload', false],
    );
});

test('a handheld’s tax code is restored from a prefix, Caps Lock and another keyboard layout', () => {
    const keyed = (text) => readTaxCode(text, { isKeyed: true })?.text;
    const capsLocked = (text) =>
        text.replace(/[a-z]/gi, (key) => (key < 'a' ? key.toLowerCase() : key.toUpperCase()));
    const russian = (text) =>
        text.replace(
            /[a-z:/.?]/g,
            (key) => 'фисвуапршолдьтщзйкыегмцчняЖ.ю,'['abcdefghijklmnopqrstuvwxyz:/.?'.indexOf(key)],
        );
    const link = CODES['pl-ksef'].toLowerCase();

    for (const text of Object.values(CODES)) assert.equal(keyed(`]Q1${text}`), text);
    for (const text of [CODES['gr-aade'], CODES['gr-provider'], CODES['pt-at']]) {
        assert.equal(keyed(capsLocked(text)), text);
    }
    assert.equal(keyed(russian(link)), link);
    assert.equal(keyed('https://example.com/shop'), undefined);
});
