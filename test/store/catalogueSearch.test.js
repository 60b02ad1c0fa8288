import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchCatalogue } from '@tallybay/app/utils/catalogueSearch.js';
import fc from 'fast-check';

test('the sliced search gives what filtering and sorting everything would', () => {
    const word = fc.string({ unit: fc.constantFrom(...'abc'), minLength: 1, maxLength: 4 });
    const property = fc.property(
        fc.array(word, { size: 'medium' }),
        word,
        fc.integer({ min: 1, max: 5 }),
        (names, search, limit) => {
            const products = names.map((description) => ({ description, code: '', barcodes: [] }));
            const slices = searchCatalogue(null, products, { search, limit });
            let step = slices.next();
            while (!step.done) step = slices.next();

            const matching = names.filter((name) => name.includes(search)).sort();
            assert.equal(step.value.total, matching.length);
            assert.deepEqual(
                step.value.found.map(({ description }) => description),
                matching.slice(0, limit),
            );
        },
    );
    fc.assert(property, { seed: 8 });
});
