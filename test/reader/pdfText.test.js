import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openPdf, readTextPages } from '@tallybay/server/reader/pdf/index.js';
import { isGarbled } from '@tallybay/server/reader/pdf/legibility.js';
import fc from 'fast-check';
import { drawPdf } from '../fixtures/documents/index.js';
import { typedPage } from '../fixtures/headers/index.js';

const pageOf = async (draw) => (await readTextPages(await drawPdf(draw)))[0];
const textsOf = async (draw) => (await pageOf(draw)).words.map(({ text }) => text);
const assertNear = (actual, expected) =>
    assert.ok(Math.abs(actual - expected) < 0.6, `${actual} is not near ${expected}`);

test('each word of a phrase gets its own exact box, in any font and size', async () => {
    const word = fc.stringMatching(/^[WMil1890,]{2,7}$/);
    const font = fc.constantFrom(null, 'Helvetica', 'Times-Roman', 'Courier');
    await fc.assert(
        fc.asyncProperty(
            fc.array(word, { minLength: 1, maxLength: 4 }),
            font,
            fc.integer({ min: 5, max: 16 }),
            async (words, name, size) => {
                let widthOf;
                const page = await pageOf((pdf) => {
                    (name ? pdf.font(name) : pdf)
                        .fontSize(size)
                        .text(words.join(' '), 20, 100, { lineBreak: false });
                    widthOf = (count) => pdf.widthOfString(words.slice(0, count).join(' '));
                });
                assert.deepEqual(
                    page.words.map(({ text }) => text),
                    words,
                );
                page.words.forEach(({ right, top, bottom }, index) => {
                    assertNear(right, 20 + widthOf(index + 1));
                    assertNear(bottom - top, size);
                });
            },
        ),
        { seed: 4, numRuns: 12 },
    );
});

test('letter-spaced and spelled-out text gives whole words', async () => {
    const texts = await textsOf((pdf) =>
        pdf.text('RED WINE 2019', 40, 40, { characterSpacing: 3 }).text('S A L E S   I N V O I C E', 40, 60),
    );
    assert.deepEqual(texts, ['RED', 'WINE', '2019', 'SALES', 'INVOICE']);
});

test('glyphs drawn one by one, backwards and without spaces, give words', async () => {
    const text = 'Olive oil 750';
    const texts = await textsOf((pdf) => {
        for (const [index, letter] of [...text].map((one, at) => [at, one]).reverse()) {
            if (letter !== ' ') pdf.text(letter, 40 + pdf.widthOfString(text.slice(0, index)), 40);
        }
    });
    assert.deepEqual(texts, ['Olive', 'oil', '750']);
});

test('bold made by printing twice is read once, double letters and all', async () => {
    assert.deepEqual(
        await textsOf((pdf) => pdf.text('Vanilla 1100', 40, 40).text('Vanilla 1100', 40.3, 40.2)),
        ['Vanilla', '1100'],
    );
});

test('a description that runs over the next column is not shuffled into it', async () => {
    assert.deepEqual(await textsOf((pdf) => pdf.text('Marmalade', 40, 40).text('12', 80, 40)), [
        'Marmalade',
        '12',
    ]);
});

test('a slanted watermark and text off the page are dropped; a margin note is kept apart', async () => {
    const page = await pageOf((pdf) => {
        pdf.text('Apricot jam in glass jars', 40, 40).text('hidden', 900, 40, { lineBreak: false });
        pdf.save()
            .rotate(-40, { origin: [300, 400] })
            .text('DUPLICATE', 200, 400)
            .restore();
        pdf.rotate(-90, { origin: [20, 500] }).text('Reg. 991', 20, 500);
    });
    assert.equal(page.words.map(({ text }) => text).join(' '), 'Apricot jam in glass jars');
    assert.deepEqual(
        page.sidewaysWords.map(({ text }) => text),
        ['Reg.', '991'],
    );
});

test('a level watermark is dropped, and a title of the same size is not', async () => {
    const texts = await textsOf((pdf) =>
        pdf.text('Green tea 4 2.50', 40, 240).fontSize(70).text('COPY', 40, 205).text('Invoice', 40, 40),
    );
    assert.deepEqual(texts, ['Invoice', 'Green', 'tea', '4', '2.50']);
});

test('words that a cell hides are not read, and one that it cuts stays whole', async () => {
    const texts = await textsOf((pdf) => {
        pdf.save().rect(40, 38, pdf.widthOfString('Orange marma'), 14).clip();
        pdf.text('Orange marmalade 340 g\n12 jars', 40, 40).restore().text('6', 170, 40);
    });
    assert.deepEqual(texts, ['Orange', 'marmalade', '6']);
});

test('numbers in cells that nearly touch stay apart', async () => {
    const texts = await textsOf((pdf) =>
        pdf.text('5102', 40, 40).text('12,000', 41.5 + pdf.widthOfString('5102'), 40),
    );
    assert.deepEqual(texts, ['5102', '12,000']);
});

test('look-alike signs and accents drawn apart give the letters that a person reads', async () => {
    const texts = await textsOf((pdf) => {
        const left = 40 + pdf.widthOfString('Caf');
        pdf.text('Caf', 40, 40)
            .text('´', left + 0.5, 40)
            .text('e', left, 40);
        pdf.text('ΚΩ\u2206ΙΚΟΣ A\u201112 d´Or', 40, 60);
    });
    assert.deepEqual(texts, ['Café', 'ΚΩΔΙΚΟΣ', 'A-12', 'd´Or']);
});

const TURNED = {
    'text drawn sideways': (pdf) => pdf.translate(595.28, 0).rotate(90),
    'text drawn upside down': (pdf) => pdf.translate(595.28, 841.89).rotate(180),
    'a page marked as rotated': (pdf) => Object.assign(pdf.page.dictionary.data, { Rotate: 270 }),
};

for (const [name, turn] of Object.entries(TURNED)) {
    test(`${name} comes out upright, and its picture matches`, async () => {
        const pdf = await openPdf(
            await drawPdf((page) => {
                turn(page);
                page.text('Rye crackers', 40, 60);
            }),
        );
        const { words, width, height, turns } = await pdf.textOf(0);
        const picture = await pdf.pictureOf(0, { longEdge: Math.max(width, height), turns });
        await pdf.close();
        assert.equal(words[0].text, 'Rye');
        assertNear(words[0].left, 40);
        const pixels = await picture
            .extract({ left: 40, top: Math.round(words[0].top), width: 18, height: 10 })
            .raw()
            .toBuffer();
        assert.ok(Math.min(...pixels) < 128, 'there is ink inside the box');
    });
}

test('a text layer of private characters or the wrong code page is garbled; accents are not', () => {
    assert.ok(isGarbled(typedPage('\ue001\ue002\ue003 \u0003\u0014\u0015 12,50')));
    assert.ok(isGarbled(typedPage('ÔÉÌÏËÏÃÉÏ ÐÙËÇÓÇÓ 4812')));
    assert.ok(!isGarbled(typedPage('Crème brûlée ΤΙΜΟΛΟΓΙΟ żółć informações 4812')));
});
