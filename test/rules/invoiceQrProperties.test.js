import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runInNewContext } from 'node:vm';
import { LIMITS, parseInvoiceQr } from '@tallybay/rules';
import fc from 'fast-check';
import { damaged } from '../fixtures/taxReplies/damage.js';
import { CODES, serbianRecord } from '../fixtures/taxReplies/index.js';

const seed = 20_261_109;

function assertWellFormed(text) {
    const { isInvoice, ...header } = parseInvoiceQr(text);
    assert.equal(typeof isInvoice, 'boolean');
    assert.deepEqual(Object.keys(header), ['invoiceNumber', 'supplierVat', 'invoiceDate']);
    for (const value of Object.values(header)) assert.ok(value === null || (isInvoice && value.length > 0));
    if (header.invoiceDate) {
        assert.equal(new Date(header.invoiceDate).toISOString().slice(0, 10), header.invoiceDate);
    }
}

test('no value makes the parser throw', () => {
    const anything = fc.oneof(fc.anything(), fc.string({ unit: 'binary' }), fc.base64String(), fc.json());
    fc.assert(fc.property(anything, assertWellFormed), { seed, numRuns: 1000 });
});

test('no damage to a code makes the parser throw', () => {
    const codes = fc.oneof(...Object.values(CODES).map(damaged));
    fc.assert(fc.property(codes, assertWellFormed), { seed, numRuns: 5000 });
});

test('no repetition up to the length limit makes the parser hang', () => {
    const stretched = fc
        .tuple(
            fc.constantFrom(...Object.values(CODES)),
            fc.nat(),
            fc.constantFrom(...' /.:*|&="a0-', 'a.', '"no":', ' NumFac:'),
        )
        .map(([code, place, filler]) => {
            const start = place % code.length;
            return (
                code.slice(0, start) +
                ''.padEnd(LIMITS.invoiceQrLength - code.length, filler) +
                code.slice(start)
            );
        });
    const check = () => fc.assert(fc.property(stretched, assertWellFormed), { seed, numRuns: 1000 });
    // A test's own timeout cannot interrupt a regular expression.
    runInNewContext('check()', { check }, { timeout: 120_000 });
});

test('a Serbian receipt’s date is the date in Belgrade, summer and winter', () => {
    const inBelgrade = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Europe/Belgrade' });
    for (let day = 1; day <= 730; day++) {
        const at = new Date(Date.UTC(2026, 0, day, 22, 30));
        const link = `https://suf.purs.gov.rs/v/?vl=${serbianRecord({ at: at.toISOString() })}`;
        assert.equal(parseInvoiceQr(link).invoiceDate, inBelgrade.format(at));
    }
});
