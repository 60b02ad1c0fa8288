import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    addQuantities,
    formatAmount,
    formatQuantity,
    fromThousandths,
    parseQuantity,
    searchFor,
} from '@tallybay/rules';
import fc from 'fast-check';

fc.configureGlobal({ seed: 1, numRuns: 500 });

test('a quantity is read as people type it', () => {
    const typed = [
        ['1,5', 'kg', 1.5],
        [' 1.5 ', 'l', 1.5],
        [',25', 'kg', 0.25],
        ['2.500', 'kg', 2.5],
        ['12 000', 'pcs', 12000],
        ['12,0', 'pcs', 12],
        ['007', 'case', 7],
        ['0', 'pcs', 0],
    ];
    for (const [text, unit, quantity] of typed) {
        assert.deepEqual(parseQuantity(text, unit), { quantity }, text);
    }
});

test('a bad quantity is refused with its cause', () => {
    const typed = [
        ['', /Enter a quantity/],
        ['-3', /negative/],
        ['1.5', /whole number/],
        ['1.000', /whole number/],
        ['1 5', /Enter a number/],
        ['1e3', /Enter a number/],
        ['1000000', /The most is/],
        ['9520000000011', /barcode/],
    ];
    for (const [text, cause] of typed) assert.match(parseQuantity(text, 'pcs').error, cause, text);
    assert.match(parseQuantity('0.1234', 'kg').error, /three decimals/);
});

test('a shown quantity reads back as itself, with a point or a comma', () => {
    fc.assert(
        fc.property(fc.nat(999_999_000), fc.constantFrom('.', ','), (thousandths, mark) => {
            const quantity = fromThousandths(thousandths);
            assert.deepEqual(parseQuantity(formatQuantity(quantity).replace('.', mark), 'kg'), { quantity });
        }),
    );
});

test('any text gives a countable quantity or a message', () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d ,.-]{0,12}$/));
    fc.assert(
        fc.property(text, (typed) => {
            const { quantity, error } = parseQuantity(typed, 'pcs');
            assert.ok(
                error
                    ? quantity === undefined
                    : Number.isInteger(quantity) && quantity >= 0 && quantity <= 999_999,
            );
        }),
    );
});

test('sums are exact', () => {
    fc.assert(
        fc.property(fc.array(fc.integer({ min: -999_999, max: 999_999 })), (parts) => {
            const exact = fromThousandths(parts.reduce((sum, part) => sum + part, 0));
            assert.equal(parts.map(fromThousandths).reduce(addQuantities, 0), exact);
        }),
    );
});

test('an amount names its unit', () => {
    assert.deepEqual(
        [formatAmount(1, 'case'), formatAmount(5, 'case'), formatAmount(0.25, 'kg')],
        ['1\u00a0case', '5\u00a0cases', '0.25\u00a0kg'],
    );
});

test('a search ignores case, accents and the order of words', () => {
    assert.ok(searchFor('φετας ΠΟΠ')('ΠΟΠ Φέτας 400g'));
    assert.ok(searchFor(' MUSLI  weiss ')('Weißes', 'Müsli'));
    assert.ok(!searchFor('feta 200')('Feta 400g'));
});
