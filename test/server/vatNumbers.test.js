import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkedVatNumber } from '@tallybay/server/businesses/vatNumbers.js';
import fc from 'fast-check';

const refusal = { status: 400, code: 'vat_invalid' };

const VALID = [
    ['AT', 'AT', 'U13585627'],
    ['BE', 'BE', '0403019261'],
    ['CY', 'CY', '10259033P'],
    ['DE', 'DE', '136695976'],
    ['ES', 'ES', 'B58378431'],
    ['ES', 'ES', '54362315K'],
    ['FR', 'FR', '40303265045'],
    ['GB', 'GB', '980780684'],
    ['GB', 'XI', '980780684'],
    ['GR', 'EL', '123456783'],
    ['GR', 'GR', '123456783'],
    ['IE', 'IE', '6433435F'],
    ['IT', 'IT', '00743110157'],
    ['NL', 'NL', '004495445B01'],
    ['NO', 'NO', '995525828MVA'],
    ['PL', 'PL', '8567346215'],
    ['PT', 'PT', '501964843'],
    ['RO', 'RO', '18547290'],
    ['SE', 'SE', '123456789701'],
    ['CH', '', 'CHE107787577'],
    ['CH', '', 'CHE107787577MWST'],
];

test('a valid number is taken as people type it, with or without its prefix', () => {
    for (const [country, prefix, number] of VALID) {
        const spaced = number.replace(/(...)/g, '$1 ').trim();
        for (const typed of [
            number,
            spaced,
            spaced.replaceAll(' ', '.'),
            spaced.toLowerCase().replaceAll(' ', '-'),
        ]) {
            assert.equal(checkedVatNumber({ vatNumber: typed, country }), number);
            for (const given of [country, undefined, 'MT']) {
                const vatNumber = `${prefix.toLowerCase()} ${typed}`;
                assert.equal(checkedVatNumber({ vatNumber, country: given }), prefix + number);
            }
        }
    }
});

test('a number is taken with its label, from a Greek keyboard, and in the form that is used at home', () => {
    const cases = [
        ['GR', 'Α.Φ.Μ.: 123456783', '123456783'],
        ['GR', '\u202d123456783\u202c', '123456783'],
        ['GR', 'ελ123456783', 'EL123456783'],
        ['CY', '10259033Ρ', '10259033P'],
        ['PL', 'NIP 856-734-62-15', '8567346215'],
        ['DE', 'USt-IdNr. DE136695976', 'DE136695976'],
        ['GB', 'VAT Reg. No. 980 7806 84', '980780684'],
        ['IT', 'P.IVA 00743110157', '00743110157'],
        ['DE', '181/815/08155', '18181508155'],
        ['FR', '303 265 045', '303265045'],
        ['SE', '123456-7897', '1234567897'],
    ];
    for (const [country, vatNumber, stored] of cases) {
        assert.equal(checkedVatNumber({ vatNumber, country }), stored);
    }
    assert.throws(() => checkedVatNumber({ vatNumber: 'ΑΦΜ 123456789', country: 'GR' }), refusal);
});

test('one wrong digit is caught, by the country or by the prefix alone', () => {
    for (const [country, prefix, number] of VALID) {
        const wrong = number.slice(0, 5) + ((Number(number[5]) + 1) % 10) + number.slice(6);
        assert.throws(() => checkedVatNumber({ vatNumber: wrong, country }), refusal, wrong);
        assert.throws(() => checkedVatNumber({ vatNumber: prefix + wrong }), refusal, prefix + wrong);
    }
    assert.throws(() => checkedVatNumber({ vatNumber: 'EL123456789' }), /Greece/);
});

test('countries without a prefix are checked too', () => {
    assert.equal(checkedVatNumber({ vatNumber: '16.727.230/0001-97', country: 'BR' }), '16727230000197');
    assert.equal(checkedVatNumber({ vatNumber: '27aapfu0939f1zv', country: 'IN' }), '27AAPFU0939F1ZV');
    assert.throws(() => checkedVatNumber({ vatNumber: '16.727.230/0001-98', country: 'BR' }), refusal);
});

test('nobody is turned away for a country that is unknown, or for a number that they confirm', () => {
    const kept = [
        { vatNumber: '123456789' },
        { vatNumber: 'DEL850101AB1' },
        { vatNumber: 'ZZ 12-34' },
        { vatNumber: '100 2345 6700 003', country: 'AE' },
        { vatNumber: 'NO12345', country: 'NG' },
        { vatNumber: '200000000001', country: 'BA' },
        { vatNumber: 'EL123456789', isVatConfirmed: true },
    ];
    for (const details of kept) assert.equal(checkedVatNumber(details), details.vatNumber);
});

test('any text in any country is kept or refused, and nothing else', () => {
    const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
    const likely = fc.string({ unit: fc.constantFrom(...'00123456789AEPX-'), minLength: 6, maxLength: 20 });
    const texts = fc.sample(fc.oneof(likely, fc.string({ unit: 'binary' })), { seed: 7, numRuns: 60 });
    for (const country of letters.flatMap((first) => letters.map((second) => first + second))) {
        for (const vatNumber of texts) {
            try {
                assert.equal(typeof checkedVatNumber({ vatNumber, country }), 'string');
            } catch (error) {
                assert.equal(error.code, 'vat_invalid', `${country} ${vatNumber}: ${error.message}`);
            }
        }
    }
});
