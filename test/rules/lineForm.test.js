import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { casesSum, inPieces, lineFormSchema, lineFormValues, newLineSchema } from '@tallybay/rules';
import fc from 'fast-check';

const SEEDED = { seed: 3, numRuns: 300 };
const submit = (typed) =>
    lineFormSchema.safeParse({ ...lineFormValues(), description: 'Feta', quantity: '1', ...typed });
const errorsOf = (typed) =>
    submit(typed)
        .error.issues.map(({ path, message }) => `${path}: ${message}`)
        .join('; ');

test('cases are multiplied out, half cases too', () => {
    assert.equal(casesSum(submit({ quantity: '5', unit: 'case', packSize: ' 12 ' }).data), '5 × 12 = 60');
    assert.equal(casesSum(submit({ quantity: '2,5', unit: 'case', packSize: '12' }).data), '2.5 × 12 = 30');
    assert.equal(casesSum(submit({ quantity: '5', unit: 'pcs', packSize: '12' }).data), null);
});

test('a barcode may be typed with the gaps that are printed in it', () => {
    assert.equal(submit({ barcode: '4 006381 333931' }).data.barcode, '4006381333931');
    assert.equal(submit({ barcode: 'AB-12 34' }).data.barcode, 'AB-12 34');
});

test('each fault is named beside its field', () => {
    assert.equal(
        errorsOf({ description: ' ', quantity: '' }),
        'description: Enter a description; quantity: Enter a quantity',
    );
    assert.match(errorsOf({ quantity: '0' }), /^quantity: .*more than 0/);
    assert.match(errorsOf({ quantity: '1.5' }), /^quantity: .*only kilos and litres/);
    assert.match(errorsOf({ unit: 'case', packSize: '1e1' }), /^packSize: .*2 to 9999/);
    assert.match(
        errorsOf({ quantity: '1.000', unit: 'case', packSize: '6' }),
        /^quantity: Enter a whole number/,
    );
    assert.match(
        errorsOf({ quantity: '1.5', unit: 'case', packSize: '3' }),
        /^quantity: .*whole number of pieces/,
    );
    assert.match(errorsOf({ quantity: '5000', unit: 'case', packSize: '500' }), /^quantity: The most/);
});

test('a line that is opened and saved stays as it was', () => {
    const count = fc.integer({ min: 1, max: 999_999 });
    const amounts = fc.oneof(
        fc.record({ unit: fc.constantFrom('pcs', 'case'), expectedQty: count }),
        fc.record({ unit: fc.constantFrom('kg', 'l'), expectedQty: count.map((grams) => grams / 1000) }),
        fc
            .tuple(fc.integer({ min: 1, max: 99 }), fc.integer({ min: 2, max: 9999 }))
            .map(([expectedQty, packSize]) => inPieces({ unit: 'case', expectedQty }, packSize)),
    );
    fc.assert(
        fc.property(amounts, (amount) => {
            const line = {
                description: 'Feta',
                code: '007',
                barcode: null,
                billedCases: null,
                packSize: null,
                ...amount,
            };
            assert.deepEqual({ packSize: null, ...lineFormSchema.parse(lineFormValues(line)) }, line);
        }),
        SEEDED,
    );
});

test('whatever the form accepts, the server accepts', () => {
    const keys = fc.string({ unit: fc.constantFrom(...'0123456789012,. -'), maxLength: 5 });
    const typing = fc.record({
        quantity: keys,
        packSize: keys,
        unit: fc.constantFrom('pcs', 'case', 'kg'),
        barcode: fc.string({ unit: 'binary' }),
    });
    fc.assert(
        fc.property(typing, (typed) => {
            const { data } = submit(typed);
            assert.ok(!data || newLineSchema.safeParse({ line: { id: randomUUID(), ...data } }).success);
        }),
        SEEDED,
    );
});
