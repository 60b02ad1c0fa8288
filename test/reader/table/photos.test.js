import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTable } from '../../../server/reader/table/index.js';
import { inShort, reads, readTyped, typedPage } from './typedPage.js';

const INVOICE = `
Code   Description          Qty     Price    Amount
44107  Whole milk         18.00      1.30     23.40
44723  Salted butter       1.00      1.95      1.95
45038  Mature cheese       2.35     10.00     23.50
46801  Plain yoghurt      12.00      0.55      6.60
                                    Total     55.45`;

/** The lines of the invoice when OCR reads `printed` as `read`, with the given scores for some words. */
function withSlip(printed, read, scores = {}) {
    const page = typedPage(INVOICE.replace(printed, read), 'ocr');
    const words = page.words.map((word) => ({ ...word, confidence: scores[word.text] ?? 1 }));
    return readTable([{ ...page, words }]).lines;
}

for (const [what, printed, read, expected, scores] of [
    ['a code run into its name', '44723  Salted', '44723Salted  ', '44723 | Salted butter | 1 pcs'],
    ['an amount with no decimal mark', '1.95      1.95', '1.95       195', '44723 | Salted butter | 1 pcs'],
    ['a quantity with no decimal mark', ' 1.00', '  100', '44723 | Salted butter | 1 pcs'],
    [
        'an amount that only a far fraction fits',
        '1.95      1.95',
        '1.95      4.29',
        '44723 | Salted butter | 1 pcs?',
    ],
    ['a quantity run into its price', '1.00      1.95', '   1.001.95   ', '44723 | Salted butter | 1 pcs'],
    ['a code with a bit of a rule', '44723 ', '44723]', '44723 | Salted butter | 1 pcs'],
    ['a code unlike the others', '44723', '4423 ', '4423 | Salted butter | 1 pcs?'],
    ['a code with a middling score', '44723', '44728', '44728 | Salted butter | 1 pcs?', { 44728: 0.88 }],
    ['a price with a tick before it', ' 1.95 ', 'V1.95 ', '44723 | Salted butter | 1 pcs'],
    ['an amount with a tick after it', /1.95$/m, '1.95-', '44723 | Salted butter | 1 pcs', { '1.95-': 0.6 }],
    [
        'a clear quantity beside an unclear amount',
        /1.95$/m,
        '7.80',
        '44723 | Salted butter | 1 pcs?',
        { '7.80': 0.5 },
    ],
    [
        'an unclear letter where other codes have digits',
        '44723',
        '44I23',
        '44123 | Salted butter | 1 pcs?',
        { '44I23': 0.95 },
    ],
    ['a clear letter where other codes have digits', '44723', '44I23', '44I23 | Salted butter | 1 pcs?'],
    ['a name of which little is left', 'Salted butter', 'Sa           ', '44723 | Sa | 1 pcs?'],
]) {
    test(`reads ${what}`, () => assert.equal(inShort(withSlip(printed, read, scores)[1]), expected));
}

test('blames the figure that OCR scored lowest when either could be the slip', () => {
    const quantityWith = (scores) => withSlip(' 2.35', ' 2.85', scores)[2].quantity;
    assert.equal(quantityWith({ 2.85: 0.7 }), 2.35);
    assert.equal(quantityWith({ '23.50': 0.7 }), 2.85);
});

test('doubts a line that took in another row when the total is not met', () => {
    const lines = withSlip(/44723.*/, '       Salted butter');
    assert.deepEqual(
        lines.map(({ doubts }) => doubts),
        [['This may be two lines read as one.'], [], []],
    );
});

test('doubts every line of a page on which many words are unclear', () => {
    const scores = Object.fromEntries(
        ['1.30', '23.40', '1.95', '10.00', '23.50', '0.55'].map((text) => [text, 0.7]),
    );
    assert.deepEqual(
        withSlip('', '', scores).map(({ doubts }) => doubts),
        Array(4).fill(['Much of the table was hard to read.']),
    );
});

test('doubts a quantity that stands between two rows', () => {
    const page = typedPage(INVOICE.replaceAll('\n', '\n\n'), 'ocr');
    const { top } = page.words.find(({ text }) => text === 'Salted');
    const sunk = (word) => ({ ...word, top: word.top + 7, bottom: word.bottom + 7 });
    const words = page.words.map((word) => (word.top === top && /\./.test(word.text) ? sunk(word) : word));
    assert.deepEqual(
        readTable([{ ...page, words }]).lines.map(({ doubts }) => doubts),
        [[], ['The quantity may belong to the line above or below.'], [], []],
    );
});

const doubtsIn = (text) => readTyped(text, 'ocr').lines.map(({ doubts }) => doubts);

test('doubts every quantity when the figures have slipped down a row', () => {
    const doubts = doubtsIn(`
Description          Qty     Price    Amount
Whole milk
Salted butter         18      1.30     23.40
Mature cheese          2      1.95      3.90
Plain yoghurt          3     10.00     30.00
                      12      0.55      6.60`);
    assert.equal(doubts.length, 4);
    assert.ok(doubts.every((ofLine) => ofLine.some((doubt) => doubt.endsWith('the line above or below.'))));
});

test('doubts every weight when OCR gave their marks as both points and commas', () => {
    const doubts = doubtsIn(`
Code     Description        Quantity
HR-20    Hot coil              3.180
HR-25    Cold coil             2,940
HR-30    Plated coil           3.000
Net weight 9.120,0`);
    assert.deepEqual(
        doubts.map(([doubt]) => doubt.startsWith('The quantity could also mean')),
        [true, true, true],
    );
});

test('does not take a quantity for the thousands of the price beside it', () => {
    const page = typedPage(
        `
Code   Description    Qty Price  Allowance  Amount
44107  Dark rum         2 104.36      4.17  204.55
44723  Dry gin          3  82.70     12.40  235.70
45038  Red bitter       1  93.35      0.00   93.35`,
        'ocr',
    );
    // In a proportional face, a space is half as wide as a digit.
    const words = page.words.map((word) =>
        /^[a-z]/.test(word.text) ? { ...word, left: word.left - 4 } : word,
    );
    assert.equal(inShort(readTable([{ ...page, words }]).lines[0]), '44107 | Dark rum | 2 pcs');
});

const LIST = `
CUP120     Paper cups             3
LID905     White lids             2
NAP330     Table napkins         12`;

reads(
    'a delivery note that has lost its headings, with a doubt',
    `Delivery note\n${LIST}`,
    ['CUP120 | Paper cups | 3 pcs?', 'LID905 | White lids | 2 pcs?', 'NAP330 | Table napkins | 12 pcs?'],
    'ocr',
);

test('finds no goods in such a list on a paper that is no delivery note', () => {
    assert.deepEqual(readTyped(`Index\n${LIST}`, 'ocr').lines, []);
});

const ROLL = `
OAT MILK                 4.17
  3 x 1.39
SPAGHETTI                0.95
GROUND COFFEE            5.49
SHORTBREAD               2.79
TOTAL                   13.40`;

reads(
    'a roll with an amount that has no decimal mark',
    ROLL.replace('5.49', ' 549'),
    ['OAT MILK | 3 pcs', 'SPAGHETTI | 1 pcs', 'GROUND COFFEE | 1 pcs', 'SHORTBREAD | 1 pcs'],
    'ocr',
);

reads(
    'a roll of mostly single pieces that a slip keeps from adding up',
    ROLL.replace('5.49', '6.49'),
    ['OAT MILK | 3 pcs', 'SPAGHETTI | 1 pcs?', 'GROUND COFFEE | 1 pcs?', 'SHORTBREAD | 1 pcs?'],
    'ocr',
);

reads(
    'a bracketed code run into its name',
    `
Description               Qty     Price    Amount
[LMP-42]Pendant lamp        4     20.00     80.00
[CBL-7] Textile cable       5      2.00     10.00`,
    ['LMP-42 | Pendant lamp | 4 pcs', 'CBL-7 | Textile cable | 5 pcs'],
    'ocr',
);

reads(
    'codes after the amounts of a table with no headings',
    `
Copy paper         12     16.90    202.80     AC-6149
Parcel tape        20      3.60     72.00     KN-3253
Light bulb         24      5.90    141.60     BH-3165`,
    ['AC-6149 | Copy paper | 12 pcs', 'KN-3253 | Parcel tape | 20 pcs', 'BH-3165 | Light bulb | 24 pcs'],
    'ocr',
);

reads(
    'a heading with two wrong letters, and a code beside a speck',
    `
    Code     Description        Ordered   Dclivercd
    T410     Green tea                4           4
v   T522     Black tea                6           5
    T637     White tea                2           2`,
    ['T410 | Green tea | 4 pcs', 'T522 | Black tea | 5 pcs', 'T637 | White tea | 2 pcs'],
    'ocr',
);

reads(
    'counts such as "3.00" on a delivery note that has lost its headings',
    `Delivery note\n${LIST.replace(/\d$/gm, '$&.00')}`,
    ['CUP120 | Paper cups | 3 pcs?', 'LID905 | White lids | 2 pcs?', 'NAP330 | Table napkins | 12 pcs?'],
    'ocr',
);

reads(
    'codes under a stray heading for quantities, and none from a column of small numbers',
    `
Qty    Units    Description      No.     Price    Amount
  4    094521   Green tea         12      3.50     14.00
  6    017683   Black tea         24      3.00     18.00
  2    089767   White tea          6      5.00     10.00`,
    ['094521 | Green tea | 4 pcs', '017683 | Black tea | 6 pcs', '089767 | White tea | 2 pcs'],
    'ocr',
);

reads(
    'quantities that a pen has circled or ticked twice',
    `
Código   Descripción       Cantidad
10021    Agua mineral           (6)
10387    Zumo de piña           12✓✓`,
    ['10021 | Agua mineral | 6 pcs', '10387 | Zumo de piña | 12 pcs'],
    'ocr',
);

reads(
    'one price per hundred among others, and amounts in rand',
    `
Description      Qty     Price             Amount
Cable ties       300      4.00    100      R12.00
Light switch       4      7.80      1      R31.20
Wall socket        2      6.10      1      R12.20`,
    ['Cable ties | 300 pcs', 'Light switch | 4 pcs', 'Wall socket | 2 pcs'],
    'ocr',
);

reads(
    'prices under what is left of "Unit price"',
    `
Description                     Unit      Total
White rice       15,0000     14,2800     214,20
Black beans       8,0000      7,1500      57,20`,
    ['White rice | 15 pcs', 'Black beans | 8 pcs'],
    'ocr',
);

test('doubts a fraction at a small whole price, as when the headings have slipped', () => {
    const { lines } = readTyped(
        `
Description     Price      Qty     Total
White rice          3     1.25      3.75`,
        'ocr',
    );
    assert.deepEqual(lines[0].doubts, ['The quantity could also be 3.']);
});
