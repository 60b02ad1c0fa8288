import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import sharp from 'sharp';
import { closeOcr, readPicture } from '../../server/reader/ocr/index.js';
import { photograph } from '../fixtures/photos/index.js';
import { COLUMN_EDGES, FONTS, printTable, ROW_HEIGHT, TABLE_TOP } from '../fixtures/photos/printedTable.js';

const GOODS = [
    ['Code', 'Description', 'Qty', 'Amount'],
    ['48213', 'Plum tomatoes 400g', '1', '12,60'],
    ['70956', 'OLIVE OIL COLD PRESSED', '12', '1.208,40'],
    ['31087', 'Brown rice', '1', '3.05'],
    ['BX-77770', 'COCOA POWDER', '1', '40,00'],
    ['20649', 'Sparkling water', '7', '9,80'],
];
const TABLE_BOTTOM = TABLE_TOP + GOODS.length * ROW_HEIGHT;

/** A page's rows as text. Words share a row only if their feet are level to a third of their height. */
function rowsOf({ words }) {
    const rows = [];
    for (const word of words.toSorted((a, b) => a.bottom - b.bottom)) {
        const first = rows.at(-1)?.[0];
        if (first && word.bottom - first.bottom < (first.bottom - first.top) / 3) rows.at(-1).push(word);
        else rows.push([word]);
    }
    return rows.map((row) =>
        row
            .sort((a, b) => a.left - b.left)
            .map(({ text }) => text)
            .join(' '),
    );
}

async function assertReads(picture, rows) {
    const page = await readPicture(picture);
    assert.deepEqual(
        rowsOf(page),
        rows.map((cells) => cells.join(' ')),
    );
    return page;
}

function drawColumnRules(pdf) {
    for (const x of COLUMN_EDGES) pdf.moveTo(x, TABLE_TOP).lineTo(x, TABLE_BOTTOM);
    pdf.lineWidth(0.5).stroke();
}

describe('readPicture', () => {
    after(closeOcr);

    it('levels the rows and stands the columns of a tilted, bent and shaded photo upright', async () => {
        const { words } = await assertReads(await photograph(await printTable(GOODS), { seed: 2 }), GOODS);

        const amounts = GOODS.map((cells) => words.find(({ text }) => text === cells.at(-1)));
        const ends = amounts.map(({ right }) => right);
        assert.ok(Math.max(...ends) - Math.min(...ends) < (amounts[0].bottom - amounts[0].top) / 3);
        assert.ok(amounts.every(({ confidence }) => confidence > 0.9 && confidence <= 1));
    });

    for (const turn of [90, 270, 30]) {
        it(`reads a photo turned by ${turn} degrees`, async () => {
            await assertReads(await photograph(await printTable(GOODS), { seed: turn, turn }), GOODS);
        });
    }

    it('keeps each amount in its row when the paper bends in the blank before it', async () => {
        await assertReads(await photograph(await printTable(GOODS), { seed: 31 }), GOODS);
    });

    it('obeys an EXIF tag that says the picture is mirrored', async () => {
        const mirrored = sharp(await printTable(GOODS))
            .flop()
            .withMetadata({ orientation: 2 });
        await assertReads(await mirrored.jpeg().toBuffer(), GOODS);
    });

    it('reads a WebP with a transparent ground', async () => {
        const transparent = sharp(await printTable(GOODS)).unflatten();
        await assertReads(await transparent.webp().toBuffer(), GOODS);
    });

    it('gives a picture on which the boxes show their words', async () => {
        const page = await readPicture(await photograph(await printTable(GOODS), { seed: 5, turn: 90 }));
        const { format, width, height } = await sharp(page.picture).metadata();
        assert.deepEqual([format, width, height, page.origin], ['jpeg', page.width, page.height, 'ocr']);

        const [first, last] = ['70956', 'PRESSED'].map((text) =>
            page.words.find((word) => word.text === text),
        );
        const strip = sharp(page.picture)
            .extract({
                left: first.left - 3,
                top: Math.round(first.top) - 3,
                width: last.right - first.left + 6,
                height: Math.round(first.bottom - first.top) + 4,
            })
            .extend({ top: 40, bottom: 40, left: 40, right: 40, extendWith: 'copy' });
        await assertReads(await strip.toBuffer(), [GOODS[2].slice(0, 2)]);
    });

    it('reads white headings on a dark band, and no rules', async () => {
        const underlay = (pdf) => {
            drawColumnRules(pdf);
            pdf.rect(COLUMN_EDGES[0], TABLE_TOP - 2 * ROW_HEIGHT, 400, 3 * ROW_HEIGHT).fill('#223');
        };
        await assertReads(
            await photograph(await printTable(GOODS, { underlay, firstRowColour: 'white' })),
            GOODS,
        );
    });

    it('reads text that lies mostly in a hard shadow', async () => {
        const underlay = (pdf) => {
            const shadow = pdf.linearGradient(120, 0, 135, 0).stop(0, 'white').stop(1, '#777');
            pdf.rect(0, 0, pdf.page.width, pdf.page.height).fill(shadow);
        };
        await assertReads(await photograph(await printTable(GOODS, { underlay })), GOODS);
    });

    for (const [kind, length, space] of [
        ['dotted', 1.5, 1.5],
        ['typed', 9, 4],
    ]) {
        it(`does not take ${kind} rules for signs`, async () => {
            const underlay = (pdf) => drawColumnRules(pdf.dash(length, { space }));
            await assertReads(await printTable(GOODS, { underlay }), GOODS);
        });
    }

    it('leaves out small print that runs up the margin', async () => {
        const underlay = (pdf) =>
            pdf
                .rotate(-90)
                .fontSize(6)
                .text('Registered in book 1204, folio 37, sheet 58', -145, 22, { lineBreak: false });
        await assertReads(await printTable(GOODS, { underlay }), GOODS);
    });

    it('takes no ring around a quantity for brackets', async () => {
        const underlay = (pdf) => {
            for (const row of [1, 2, 5]) {
                pdf.ellipse(COLUMN_EDGES[3] - 6, TABLE_TOP + (row + 0.5) * ROW_HEIGHT, 10, 6.5);
            }
            pdf.lineWidth(0.8).stroke('#23a');
        };
        await assertReads(await printTable(GOODS, { underlay }), GOODS);
    });

    it('keeps numbers whole in a typewriter face', async () => {
        await assertReads(await printTable(GOODS, { font: FONTS.typewriter }), GOODS);
    });

    it('tells 0 from O in codes by the rest of the page', async () => {
        const rows = [
            ...GOODS,
            ['0LT0032', 'ONION SOUP', '10', '20,00'],
            ['JOG103', 'ORANGE JUICE', '0', '0,00'],
        ];
        await assertReads(await photograph(await printTable(rows, { font: FONTS.serif })), rows);
    });

    it('reads Greek, and keeps the Latin brands and codes among it', async () => {
        const rows = [
            ['Κωδικός', 'Περιγραφή', 'Ποσ.', 'Αξία'],
            ['10116', 'ΠΑΤΑΤΕΣ SPUNTA ΝΑΞΟΥ', '60', '47,40'],
            ['SD-204', 'Ελαιόλαδο παρθένο 750 ml', '1', '8,90'],
            ['30015', 'ΦΑΣΟΛΙΑ ΓΙΓΑΝΤΕΣ', '24', '62,68'],
        ];
        await assertReads(await photograph(await printTable(rows), { turn: 180 }), rows);
    });

    for (const [language, ...names] of [
        ['Polish', 'Mąka ryżowa', 'Pierś z kurczaka', 'Wartość zamówienia'],
        ['Spanish', 'Jamón de España', 'Azúcar moreno', 'Café molido'],
        ['German', 'Große Brötchen', 'Käse gewürzt', 'Weißkohl'],
    ]) {
        it(`keeps ${language} accents, in a face that it was not trained on`, async () => {
            const rows = GOODS.map((cells, at) => cells.with(1, names[at - 1] ?? cells[1]));
            await assertReads(
                await photograph(await printTable(rows, { font: FONTS.unseenInTraining })),
                rows,
            );
        });
    }

    it('finds no words on a blank page, a drawing or a single pixel', async () => {
        const underlay = (pdf) => {
            for (let i = 0; i < 24; i++) pdf.circle(30 + i * 18, 40 + 20 * Math.sin(i), 3 + (i % 5)).stroke();
        };
        const pixel = sharp({ create: { width: 1, height: 1, channels: 3, background: 'grey' } });
        const pictures = [
            await photograph(await printTable([])),
            await printTable([], { underlay }),
            await pixel.png().toBuffer(),
        ];
        for (const picture of pictures) await assertReads(picture, []);
    });

    it('rejects what is not a picture, and reads again after its engines were released', async () => {
        await assert.rejects(readPicture(Buffer.from('not a picture')), /unsupported image format/);
        await closeOcr();
        await assertReads(await printTable(GOODS), GOODS);
    });
});
