import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fieldInDoubt, otherReadingIn } from '@tallybay/rules';

test('a doubt gives the field that it is about, and any other reading of it', () => {
    const cases = [
        ['The quantity could also be 3.', 'quantity', '3'],
        ['The quantity could also mean 1.25.', 'quantity', '1.25'],
        ['The quantity includes 2 free.', 'quantity', null],
        ['The quantity may belong to the line above or below.', 'quantity', null],
        ['Quantity times price does not give the amount.', 'quantity', null],
        ['The invoice counts this in "m2". Check the unit.', 'quantity', null],
        ['The code may be AB 12.5.', 'code', 'AB 12.5'],
        ['The code may be incomplete.', 'code', null],
        ['The barcode could not be read.', 'barcode', null],
        ['Part of the description may be missing.', 'description', null],
        ['This may be two lines read as one.', null, null],
    ];
    assert.deepEqual(
        cases.map(([doubt]) => [doubt, fieldInDoubt(doubt), otherReadingIn(doubt)]),
        cases,
    );
});
