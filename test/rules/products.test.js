import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchProduct, newProduct, ProductIndex } from '@tallybay/rules';

test('among thousands of one name, a line finds its product by code and tries only a few', () => {
    const shirt = (number) => ({ code: `S-${number}`, description: 'Shirt', unit: 'pcs' });
    const index = new ProductIndex(
        Array.from({ length: 2000 }, (_, id) => newProduct(id, shirt(id), 'mill')),
    );
    const tried = [];
    const productsAt = (key) => index.at(key).filter((product) => tried.push(product));

    assert.equal(matchProduct(shirt(1999), 'mill', productsAt).id, 1999);
    assert.equal(matchProduct(shirt(2000), 'mill', productsAt), null);
    assert.ok(tried.length < 50);
});
