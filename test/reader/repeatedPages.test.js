import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareLines } from '@tallybay/server/reader/repeats/compareLines.js';
import { readDistinctPages } from '@tallybay/server/reader/repeats/index.js';
import { typedPage } from '../fixtures/headers/index.js';

const NAMES = [
    'Green tea',
    'Apricot jam',
    'Rye crackers',
    'Olive oil',
    'Sea salt',
    'Brown rice',
    'Dried figs',
    'Oat milk',
];
const goods = (from, to) =>
    NAMES.map((name, index) => ({ code: `AB-10${index}`, name, quantity: index + 2 })).slice(from, to);

function page(rows, { origin = 'ocr', mark = '', foot = '' } = {}) {
    const columns = (...cells) => cells.map((cell) => String(cell).padEnd(20)).join('');
    const typed = [
        columns('Fenwick Dairies Ltd', '', 'Invoice no. 7731', mark),
        '',
        columns('Code', 'Description', 'Quantity', 'Price', 'Amount'),
        ...rows.map(({ code, name, quantity }) =>
            columns(code, name, quantity, '1.50', (quantity * 1.5).toFixed(2)),
        ),
        '',
        foot,
    ];
    return { ...typedPage(typed.join('\n')), origin };
}

const printed = (rows, mark) => page(rows, { origin: 'text', mark });
const doubtedNames = (lines) =>
    lines.filter(({ confidence }) => confidence < 0.8).map(({ description }) => description);
const linesOf = (...pages) => readDistinctPages(pages).lines;

test('a page photographed twice counts once, even where OCR read it differently', () => {
    const misread = goods(0, 6)
        .with(1, { code: 'AB-101', name: 'Apncot jam', quantity: 3 })
        .with(3, { code: 'AR-103', name: 'Olive oil', quantity: 5 });
    const lines = linesOf(page(goods(0, 6)), page(misread));
    assert.equal(lines.length, 6);
    assert.deepEqual(doubtedNames(lines), ['Olive oil']);
});

const BLURRED_NAMES = [
    'Greeu lca',
    'Aprlcol jarn',
    'Ryc crackcts',
    'Ollve oll',
    'Sca sall',
    'Browu rlcc',
    'Drled flgs',
    'Oal mllk',
];

function blurred(rows) {
    const { words, ...rest } = page(
        rows.map(({ code, name, quantity }) => ({
            code: code.replace('AB', 'A8'),
            name: BLURRED_NAMES[NAMES.indexOf(name)],
            quantity,
        })),
    );
    return { ...rest, words: words.map((word) => ({ ...word, confidence: 0.6 })) };
}

test('a blurred photo adds nothing to a sharp one of the same page', () => {
    const [poor, sharp] = [blurred(goods(0, 8)), page(goods(0, 8))];
    for (const lines of [linesOf(poor, sharp), linesOf(sharp, poor)]) {
        assert.deepEqual(
            lines.map(({ description }) => description),
            NAMES,
        );
        assert.deepEqual(doubtedNames(lines), []);
    }
});

test('a blurred photo of the same goods in other quantities or another order is another page', () => {
    const nextDay = goods(0, 8).map((row, at) => ({ ...row, quantity: row.quantity + (at < 6 ? 0 : 10) }));
    const shuffled = [3, 0, 6, 2, 7, 4, 1, 5].map((at) => goods(0, 8)[at]);
    for (const rows of [nextDay, shuffled]) {
        assert.equal(linesOf(page(goods(0, 8)), blurred(rows)).length, 16);
    }
});

test('two readings of a line agree if one counts the cases and the other their pieces', () => {
    const line = (quantity, unit, packSize) => ({
        code: 'AB-100',
        description: NAMES[0],
        quantity,
        unit,
        packSize,
    });
    const agree = (a, b) => compareLines([a], [b]).equal.length === 1;
    assert.ok(agree(line(10, 'case', 6), line(60, 'pcs')));
    assert.ok(agree(line(60, 'pcs', 6), line(10, 'case')));
    assert.ok(!agree(line(10, 'case', 6), line(60, 'case', 6)));
    assert.ok(!agree(line(10, 'case'), line(60, 'pcs')));
});

test('a line that only the dropped photo shows is kept and highlighted', () => {
    const lines = linesOf(page(goods(0, 7)), page(goods(2, 8)));
    assert.equal(lines.length, 8);
    assert.deepEqual(doubtedNames(lines), ['Oat milk']);
});

test('the fuller of two photos is kept, and lines point at their own photo', () => {
    const lines = linesOf(page(goods(0, 3)), page(goods(0, 5)), page(goods(5, 8)));
    assert.deepEqual(
        lines.map(({ region }) => region.page),
        [1, 1, 1, 1, 1, 2, 2, 2],
    );
});

test('pages that look alike but differ in their quantities or codes are both kept', () => {
    const more = goods(0, 4).map((row) => ({ ...row, quantity: row.quantity + 10 }));
    const others = goods(0, 4).map((row) => ({ ...row, code: `${row.code}5` }));
    for (const origin of ['ocr', 'text']) {
        for (const rows of [more, others]) {
            assert.equal(linesOf(page(goods(0, 4), { origin }), page(rows, { origin })).length, 8);
        }
    }
});

test('lines on two overlapping photos are highlighted the second time', () => {
    const lines = linesOf(page(goods(0, 5)), page(goods(3, 8)));
    const doubted = lines.filter(({ confidence }) => confidence < 0.8);
    assert.equal(lines.length, 10);
    assert.deepEqual(
        doubted.map(({ description, region }) => [description, region.page]),
        [
            ['Olive oil', 1],
            ['Sea salt', 1],
        ],
    );
    assert.match(doubted[0].doubts[0], /another page/);
});

test('a last page whose few lines are like earlier ones is kept, and they are highlighted', () => {
    const foot = 'Goods received in good order\nDriver\nSignature and stamp';
    const lines = linesOf(page(goods(0, 6)), page(goods(1, 3), { foot }));
    assert.equal(lines.length, 8);
    assert.deepEqual(doubtedNames(lines), ['Apricot jam', 'Rye crackers']);
});

test('a page number is what stands beside "Page", in whatever order OCR gives the words', () => {
    const withNext = (next) => {
        const { words, ...rest } = page(goods(0, 6), { mark: 'Page' });
        const rank = ({ text }) => ['Page', next].indexOf(text);
        return { ...rest, words: words.toSorted((a, b) => rank(a) - rank(b)) };
    };
    assert.equal(linesOf(withNext('2'), withNext('3')).length, 6);
});

test('an original and its copy in one PDF count once', () => {
    for (const [first, second] of [
        ['ORIGINAL', 'COPY'],
        ['Original 1/2', 'Duplicado 2/2'],
        ['', 'ΑΝΤΙΓΡΑΦΟ'],
        ['1ª via', '2ª via'],
        ['', ''],
    ]) {
        assert.equal(linesOf(printed(goods(0, 4), first), printed(goods(0, 4), second)).length, 4, second);
    }
});

test('numbered pages with the same lines, or a copy with other lines, are both kept', () => {
    assert.equal(linesOf(printed(goods(0, 4), 'Page 1/2'), printed(goods(0, 4), 'Page 2/2')).length, 8);
    assert.equal(
        linesOf(page(goods(0, 4), { mark: 'Page 1 of 2' }), page(goods(0, 4), { mark: 'Page 2 of 2' }))
            .length,
        8,
    );
    assert.equal(linesOf(printed(goods(0, 4), 'ORIGINAL'), printed(goods(0, 5), 'COPY')).length, 9);
});

test('text copies whose marks differ only in whom they are for count once', () => {
    assert.equal(
        linesOf(printed(goods(0, 4), 'Customer copy'), printed(goods(0, 4), 'Office copy')).length,
        4,
    );
});

test('a scanned original and its copy count once, though their pages are numbered through', () => {
    const marks = ['Original Page 1', 'Original Page 2', 'Copy Page 3', 'Copy Page 4'];
    const pagesWith = (markOf) =>
        marks.map((mark, at) => page(at % 2 ? goods(4, 8) : goods(0, 4), { mark: markOf(mark) }));
    assert.equal(linesOf(...pagesWith((mark) => mark)).length, 8);
    assert.deepEqual(doubtedNames(linesOf(...pagesWith((mark) => mark.slice(-6)))), NAMES);
});
