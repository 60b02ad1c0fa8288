import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readTextPages } from '../../../server/reader/pdf/index.js';
import { readTable } from '../../../server/reader/table/index.js';
import { drawPdf } from '../../fixtures/documents/index.js';
import { inShort } from './typedPage.js';

const PITCH = 13;
const LEFTS = [40, 110, 330, 400, 470];
const HEADING = ['Code', 'Description', 'Qty', 'Price', 'Amount'];
const topOf = (row) => 100 + PITCH * row;

const write = (pdf, text, column, row) =>
    pdf.fontSize(10).text(text, LEFTS[column], topOf(row), { lineBreak: false });
const writeRow = (pdf, cells, row) => cells.forEach((text, column) => write(pdf, text, column, row));
const linesOf = async (draw) => readTable(await readTextPages(await drawPdf(draw))).lines.map(inShort);

// Evenly spaced, so that the words alone do not show whose the third row is.
const ROWS = [
    HEADING,
    ['GH-015', 'GARDEN HOSE', '2', '14.00', '28.00'],
    ['', 'SOLID BRASS'],
    ['BN-001', 'SPRAY NOZZLE', '3', '4.00', '12.00'],
    ['WC-210', 'WATERING CAN', '5', '6.00', '30.00'],
];
const JOINED_BELOW = [
    'GH-015 | GARDEN HOSE | 2 pcs',
    'BN-001 | SOLID BRASS SPRAY NOZZLE | 3 pcs',
    'WC-210 | WATERING CAN | 5 pcs',
];

function ruledAbove(...rows) {
    return (pdf) => {
        for (const row of rows) {
            pdf.moveTo(35, topOf(row) - 1)
                .lineTo(540, topOf(row) - 1)
                .stroke();
        }
        ROWS.forEach((cells, row) => writeRow(pdf, cells, row));
    };
}

test('a wrapped row belongs to the item that it is ruled in with', async () => {
    assert.deepEqual(await linesOf(ruledAbove(1, 2, 4)), JOINED_BELOW);
    assert.deepEqual((await linesOf(ruledAbove(1, 3, 4))).slice(0, 2), [
        'GH-015 | GARDEN HOSE SOLID BRASS | 2 pcs',
        'BN-001 | SPRAY NOZZLE | 3 pcs',
    ]);
});

test('shading parts items as rules do', async () => {
    const lines = await linesOf((pdf) => {
        pdf.rect(35, topOf(2) - 1, 505, 2 * PITCH)
            .fill('#eeeeee')
            .fillColor('black');
        ROWS.forEach((cells, row) => writeRow(pdf, cells, row));
    });
    assert.deepEqual(lines, JOINED_BELOW);
});

test('a wrapped row belongs to the item amid whose cells it is drawn', async () => {
    const lines = await linesOf((pdf) => {
        ROWS.slice(0, 2).forEach((cells, row) => writeRow(pdf, cells, row));
        write(pdf, 'BN-001', 0, 3);
        write(pdf, 'SOLID BRASS', 1, 2);
        writeRow(pdf, ROWS[3].with(0, ''), 3);
        writeRow(pdf, ROWS[4], 4);
    });
    assert.deepEqual(lines, JOINED_BELOW);
});

test('the sides of cells make whole rules, however the page is turned', async () => {
    const widths = fc.array(fc.integer({ min: 20, max: 90 }), { minLength: 1, maxLength: 4 });
    await fc.assert(
        fc.asyncProperty(widths, fc.constantFrom(0, 90, 180, 270), async (cells, degrees) => {
            const edges = [0, ...cells].map((_, at) => 110 + cells.slice(0, at).reduce((a, b) => a + b, 0));
            const [{ rules, words }] = await readTextPages(
                await drawPdf((pdf) => {
                    pdf.rotate(degrees, { origin: [297, 420] }).text('Qty', 112, 403, { lineBreak: false });
                    cells.forEach((width, at) => pdf.rect(edges[at], 400, width, 20).stroke());
                }),
            );
            const fromWord = (x) => Math.round(x - words[0].left + 112);
            assert.deepEqual(
                rules.upright.map(({ left }) => fromWord(left)),
                edges,
            );
            assert.deepEqual(
                rules.level.flatMap(({ left, right }) => [left, right].map(fromWord)),
                [110, edges.at(-1), 110, edges.at(-1)],
            );
        }),
        { seed: 2, numRuns: 10 },
    );
});
