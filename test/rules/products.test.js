import assert from 'node:assert/strict';
import { test } from 'node:test';
import { areVariants, matchProduct, newProduct, ProductIndex } from '@tallybay/rules';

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

test('sizes and flavours are other goods, while lots, orders and a misread letter are not', () => {
    for (const [a, b, expected] of [
        ['Shirt S', 'Shirt XS', true],
        ['Paint RAL 9010', 'Paint RAL 9016', true],
        ['Yoghurt 150g 01.02.2027', 'Yoghurt 500g 01.02.2027', true],
        ['Γιαούρτι φράουλα', 'Γιαούρτι κεράσι', true],
        ['Syrup 10 ml s:AK4T 2028-01-30', 'Syrup 10 ml s:B771 2029-03-31', false],
        ['Cable, order PO100234', 'Cable, order PO100871', false],
        ['Green tea', 'Grcen tea', false],
    ]) {
        assert.equal(areVariants(a, b), expected, a);
    }
});
