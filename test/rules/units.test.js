import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recogniseUnit, UNITS } from '@tallybay/rules';
import fc from 'fast-check';

const PRINTED = {
    pcs: [
        'EA',
        'Τεμάχια',
        'ΤΕΜ.',
        'Stück',
        'Stk.',
        'pièce',
        'Uds.',
        'PÇ',
        'NR',
        'stuks',
        'szt.',
        'H87',
        'C62',
    ],
    case: ['CS', 'ΚΙΒ', 'Kiste', 'Colis', 'CAJ', 'CX', 'cartoni', 'doos', 'zgrz.', 'XCT'],
    kg: ['Kg.', 'ΚΙΛΑ', 'Κιλά', 'quilo', 'KGM'],
    l: ['L', 'Ltr.', 'λίτρα', 'litrów', 'LTR'],
};

for (const [unit, spellings] of Object.entries(PRINTED)) {
    test(`recognises ${unit} as invoices in each language print it`, () => {
        for (const spelling of spellings) assert.equal(recogniseUnit(spelling), unit, spelling);
    });
}

test('names no unit for other measures and words', () => {
    for (const text of ['g', 'ml', 'm²', 'HUR', 'VAT', 'Milk', '12', '', null]) {
        assert.equal(recogniseUnit(text), null, text);
    }
});

test('answers any text with a unit or null', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'binary' }), (text) => [...UNITS, null].includes(recogniseUnit(text))),
        { seed: 1 },
    );
});
