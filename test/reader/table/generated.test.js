import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fitsUnit, isGtin, LIMITS, TRUSTED_CONFIDENCE, UNITS } from '@tallybay/rules';
import fc from 'fast-check';
import { readTable } from '../../../server/reader/table/index.js';
import { parseNumber, readingsOf } from '../../../server/reader/table/page/numbers.js';
import { numberWriter } from '../../fixtures/invoices/cells.js';
import { LANGUAGES, LAYOUT_NAMES, makeInvoice } from '../../fixtures/invoices/index.js';
import { misread } from '../../fixtures/invoices/misread.js';

const LOST = '(lost)';
const LINE_COUNTS = [1, 3, 7, 16];

const agrees = (wanted, line) =>
    [wanted.quantity, wanted.altQuantity].includes(line.quantity) &&
    (wanted.code ?? '') === line.code &&
    wanted.barcode === line.barcode;

/** A layout in three languages and lengths, which differ from one layout to the next. */
const invoicesIn = (layout) =>
    Promise.all(
        [0, 1, 2].map((turn) => {
            const at = LAYOUT_NAMES.indexOf(layout) + 3 * turn;
            return makeInvoice({
                layout,
                language: LANGUAGES[at % LANGUAGES.length],
                lineCount: LINE_COUNTS[at % LINE_COUNTS.length],
            });
        }),
    );

const invoices = new Map(
    await Promise.all(LAYOUT_NAMES.map(async (layout) => [layout, await invoicesIn(layout)])),
);
const goodsOf = (label) => label.lines.filter((line) => line.goods);

function assertReadsWhole({ label, pages }) {
    const { lines, mayMissLines } = readTable(pages);
    assert.equal(lines.length, goodsOf(label).length, label.language);
    goodsOf(label).forEach((wanted, at) => {
        const isRight =
            agrees(wanted, lines[at]) && lines[at].description.startsWith(wanted.description.slice(0, 12));
        assert.ok(isRight, JSON.stringify({ wanted, read: lines[at] }));
    });
    assert.equal(mayMissLines, false, label.language);
}

for (const layout of LAYOUT_NAMES) {
    test(`reads every line of the ${layout} layout`, () => invoices.get(layout).forEach(assertReadsWhole));
}

test('reads a Greek table that runs over pages with its headings on the first only', async () => {
    const invoice = await makeInvoice({
        language: 'el',
        lineCount: 120,
        traits: { repeatHeadings: false, carryOver: true },
    });
    assert.ok(invoice.pages.length > 2);
    assertReadsWhole(invoice);
});

test('reads nine lines in ten of poor photos, and highlights nearly all the rest', () => {
    const counts = { wanted: 0, right: 0, silent: 0 };
    [...invoices.values()].flat().forEach(({ label, pages }, seed) => {
        counts.wanted += goodsOf(label).length;
        for (const line of readTable(misread(pages, seed)).lines) {
            if (label.lines.some((wanted) => agrees(wanted, line))) counts.right += 1;
            else if (line.confidence >= TRUSTED_CONFIDENCE) counts.silent += 1;
        }
    });
    assert.ok(
        counts.right >= 0.9 * counts.wanted && counts.silent <= 0.02 * counts.wanted,
        JSON.stringify(counts),
    );
});

test('gives only valid lines, whatever is done to the words of an invoice', () => {
    const text = fc.oneof(
        fc.string({ unit: 'binary', maxLength: 8 }),
        fc.stringMatching(/^[-(]?[\d.,]{1,12}[-x%]?$/),
        fc.constantFrom('Total', 'Qty', '|', 'x', 'EAN:', 'word '.repeat(60)),
        fc.constant(LOST),
    );
    const edits = fc.array(fc.record({ at: fc.nat(), text, shift: fc.integer({ min: -30, max: 30 }) }), {
        maxLength: 60,
        size: 'max',
    });
    const samples = fc.constantFrom(...[...invoices.values()].flat().map(({ pages }) => pages[0]));
    fc.assert(
        fc.property(samples, edits, fc.constantFrom('text', 'ocr'), (page, changes, origin) => {
            const words = page.words.map((word) => ({ ...word }));
            for (const { at, text: changed, shift } of changes) {
                const word = words[at % words.length];
                Object.assign(word, { text: changed, left: word.left + shift, right: word.right + shift });
            }
            const { lines, leftOut } = readTable([
                { ...page, origin, words: words.filter((word) => word.text !== LOST) },
            ]);
            for (const line of [...lines, ...leftOut]) {
                assert.ok(line.quantity > 0 && line.quantity <= LIMITS.quantity);
                assert.ok(UNITS.includes(line.unit) && fitsUnit(line.quantity, line.unit));
                assert.ok(
                    line.description.length >= 1 && line.description.length <= LIMITS.descriptionLength,
                );
                assert.ok(
                    line.code.length <= LIMITS.codeLength && (line.barcode === null || isGtin(line.barcode)),
                );
                assert.equal(line.confidence < TRUSTED_CONFIDENCE, line.doubts.length > 0);
                assert.ok(Object.values(line.region).every((value) => value >= 0 && value <= 1));
            }
        }),
        { seed: 1, numRuns: 200 },
    );
});

test('reads back a number in any way of writing it', () => {
    const marks = fc.constantFrom('.,', ',.', ', ', ".'", '.', ',');
    fc.assert(
        fc.property(fc.nat(999_999_999), fc.nat(4), marks, (digits, decimals, style) => {
            const value = Number((digits / 10 ** decimals).toFixed(decimals));
            return readingsOf(parseNumber(numberWriter(style)(value, decimals))).some(
                (one) => one.value === value,
            );
        }),
        { seed: 1, numRuns: 500 },
    );
});
