// The habits of report writers, office programs, printer drivers and scanners.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crossChecked } from '@tallybay/server/reader/pdf/crossCheck.js';
import { readTextPages } from '@tallybay/server/reader/pdf/index.js';
import { isGarbled } from '@tallybay/server/reader/pdf/legibility.js';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { drawInvoice, drawPdf, GOODS, typedPdf } from '../fixtures/documents/index.js';

const pageOf = async (pdf) => (await readTextPages(await pdf))[0];
const textOf = async (pdf) => (await pageOf(pdf)).words.map(({ text }) => text).join(' ');
const at = (x, y, text, settings = '') => `q BT /F 10 Tf ${settings} ${x} ${y} Td (${text}) Tj ET Q `;
const TEA = at(40, 700, 'Green tea in tins');
const picture = await sharp({ create: { width: 6, height: 9, channels: 3, background: 'navy' } })
    .jpeg()
    .toBuffer();

const helvetica = new PDFDocument().fontSize(10);
const SENTENCE = 'Vanilla rolls in a small tin 1100';
const oneByOne = [...SENTENCE]
    .map((letter, index) =>
        letter === ' ' ? '' : at(40 + helvetica.widthOfString(SENTENCE.slice(0, index)), 700, letter),
    )
    .join('');
const allOfWidth = (width) => ({
    fonts: { F: { FirstChar: 32, LastChar: 126, Widths: Array(95).fill(width) } },
});

const TYPED = {
    'kerning that stands in for spaces and columns': [
        'BT /F 10 Tf 40 700 Td [(T) 90 (ea) -270 (t) -40 (in) -9000 (12)] TJ ET',
        'Tea tin 12',
    ],
    'letter and word spacing that jumps between cells': [
        at(40, 700, '48', '60 Tc') + at(40, 680, 'Te a', '-2.78 Tw'),
        '4 8 Tea',
    ],
    'squeezed type without spaces': [
        'BT /F 10 Tf 60 Tz 40 700 Td [(Green) -278 (tea) -278 (12)] TJ ET',
        'Green tea 12',
    ],
    'a size of 1 that the matrix scales and slants': [
        'BT /F 1 Tf 9 0 2 9 40 700 Tm (Green tea) Tj ET',
        'Green tea',
    ],
    'bold printed again a whole point aside': [at(40, 700, 'Oil 1,50') + at(41, 700, 'Oil 1,50'), 'Oil 1,50'],
    'a font that states one width for all': [oneByOne, SENTENCE, allOfWidth(1000)],
    'a font that states no widths': [oneByOne, SENTENCE, allOfWidth(0)],
    'white text, which shows only on a band': [
        `${TEA} 30 755 99 15 re f 15 w 200 762 m 300 762 l S 1 g ${at(40, 760, 'Item')} ${at(210, 760, 'Qty')} ${at(400, 760, '77')}`,
        'Item Qty Green tea in tins',
    ],
    'a figure that was painted over and typed again': [
        `${TEA} ${at(200, 700, '12')} 1 g 195 696 30 14 re f 0 g ${at(200, 700, '17')}`,
        'Green tea in tins 17',
    ],
    'a frame that is filled after its text': [
        `${TEA} ${at(200, 700, '12')} 195 696 30 14 re 196 697 28 12 re f*`,
        'Green tea in tins 12',
    ],
    'a frame that is filled through a clip': [
        `${TEA} ${at(200, 700, '12')} 195 696 30 14 re 196 697 28 12 re W* n 0 0 500 800 re f`,
        'Green tea in tins 12',
    ],
    'invisible OCR over real text': [TEA + at(41, 701, 'Creen tee in tlns', '3 Tr'), 'Green tea in tins'],
    'barcode fonts, unless they alone give the code': [
        at(40, 700, 'T-40') +
            ['*T-40*', 'Ì,BXÎ', '*J-7*']
                .map((bars, row) => at(40, 680 - 20 * row, bars, '/B 10 Tf'))
                .join(''),
        'T-40 *J-7*',
        { fonts: { F: {}, B: { ...allOfWidth(600).fonts.F, BaseFont: 'Free3of9' } } },
    ],
    'an EAN-13 font': [at(40, 700, '2AAKKAK*aaaabf+'), '2000000000015'],
    'a cropped page in large units': [
        TEA + at(400, 700, 'Proof'),
        'Green tea in tins',
        { CropBox: [20, 400, 300, 800], UserUnit: 2 },
    ],
    'Greek in the places of accented letters': [at(40, 700, 'Ðïóüôçôá Ö.Ð.Á. 24%'), 'Ποσότητα Φ.Π.Α. 24%'],
};

for (const [trait, [operators, text, options]] of Object.entries(TYPED)) {
    test(`${trait}: the words are those that show`, async () =>
        assert.equal(await textOf(typedPdf(operators, options)), text));
}

test('a highlighter hides nothing, and white text shows on a picture', async () => {
    const pdf = drawPdf((page) => {
        page.text('Green tea in tins', 40, 90).text('12', 200, 90);
        page.image(picture, 30, 30, { width: 99, height: 30 }).fillColor('white').text('Item', 40, 40);
        page.rect(190, 85, 40, 20).fillOpacity(0.3).fill('yellow');
    });
    assert.equal(await textOf(pdf), 'Item Green tea in tins 12');
});

test('ligatures give their letters', async () => {
    assert.equal(
        await textOf(drawPdf((pdf) => pdf.text('QuanƟty BuƩer ﬁgs', 40, 40))),
        'Quantity Butter figs',
    );
});

test('letters named by the Mac’s code page are mended', async () => {
    assert.equal(await textOf(drawPdf((pdf) => pdf.text('N∫ C”DIGO AÒo', 40, 40))), 'Nº CÓDIGO Año');
});

test('text in a turned form object is placed, and cut off at the form’s edge', async () => {
    const pdf = drawPdf((page) => {
        const Font = { F: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' } };
        const form = page.ref({
            Subtype: 'Form',
            BBox: [0, 0, 200, 99],
            Matrix: [0, 1, 1, 0, 50, 50],
            Resources: { Font },
        });
        form.end(at(9, 9, 'Green tea') + at(300, 9, 'Proof'));
        page.page.xobjects.Form = form;
        page.addContent('/Form Do');
    });
    assert.equal(await textOf(pdf), 'Green tea');
});

test('a Type 3 font that is measured in printer dots gives whole words', async () => {
    const pdf = drawPdf((page) => {
        const blot = page.ref({});
        blot.end('50 0 0 0 45 70 d1 0 0 45 70 re f');
        page.page.fonts.T = {
            Type: 'Font',
            Subtype: 'Type3',
            FontMatrix: [1, 0, 0, 1, 0, 0],
            FontBBox: [0, 0, 0, 0],
            FirstChar: 97,
            LastChar: 98,
            Widths: [50, 50],
            Encoding: { Differences: [97, 'a', 'b'] },
            CharProcs: { a: blot, b: blot },
        };
        page.addContent('BT /T 0.12 Tf 1 0 0 -1 40 40 Tm [(ab) -2000 (ba) -30000 (ba)] TJ ET');
    });
    assert.equal(await textOf(pdf), 'abba ba');
});

test('the values of form fields are read', async () => {
    const pdf = drawPdf((page) =>
        page
            .font('Helvetica')
            .initForm()
            .formText('quantity', 200, 38, 60, 14, { value: '12', fontSize: 10 }),
    );
    assert.equal(await textOf(pdf), '12');
});

test('a font whose glyphs are only numbered is garbled', async () => {
    assert.ok(isGarbled(await pageOf(typedPdf(at(40, 700, '!"#$ %&#" *+,- 0!1$')))));
});

test('a copy on the same sheet is dropped, and another invoice there is not', async () => {
    const over = (lower) => textOf(drawPdf((pdf) => drawInvoice(drawInvoice(pdf).translate(0, 420), lower)));
    assert.equal(await over({ mark: 'Copy' }), `${await textOf(drawPdf(drawInvoice))} Copy`);
    const goods = GOODS.with(0, { ...GOODS[0], quantity: 5 });
    assert.equal((await over({ goods })).match(/JAM-455/g).length, 2);
});

test('text is a scanner’s if it is invisible or under a picture of the whole page', async () => {
    const drawPicture = (pdf) => pdf.image(picture, 0, 0, { width: 595 });
    const pdfs = [
        typedPdf(at(40, 700, 'Tea', '3 Tr')),
        drawPdf((pdf) => drawPicture(drawInvoice(pdf))),
        drawPdf((pdf) => drawInvoice(drawPicture(pdf))),
    ];
    const pages = await Promise.all(pdfs.map(pageOf));
    assert.deepEqual(
        pages.map(({ isScan }) => isScan),
        [true, true, false],
    );
});

test('a line that another reading of the scan has otherwise is highlighted', () => {
    const tableOf = (goods) => ({ lines: goods.map((line) => ({ ...line, confidence: 1, doubts: [] })) });
    const { lines } = crossChecked(tableOf(GOODS), tableOf(GOODS.with(1, { ...GOODS[1], code: 'JAM-466' })));
    assert.deepEqual(
        lines.map(({ confidence }) => confidence),
        [1, 0.5, 1],
    );
});
