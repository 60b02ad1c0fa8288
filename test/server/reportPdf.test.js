import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTextPages } from '@tallybay/server/reader/pdf/index.js';
import drawReport from '@tallybay/server/reports/pdf/drawReport.js';

const LONG_NAME = 'Φέτα ΠΟΠ σε άλμη, Молоко ультрапастеризованное, crème épaisse, żółć '.repeat(2).trim();

const line = (description, receivedQty, fields) => ({
    code: '',
    description,
    unit: 'pcs',
    expectedQty: 5,
    receivedQty,
    ...fields,
});

const pagesOf = async (lines, closedAt) =>
    readTextPages(
        await drawReport({
            business: { name: 'Harbour Market', vatNumber: 'EL123456783', timeZone: 'Europe/Athens' },
            receipt: {
                status: closedAt ? 'closed' : 'receiving',
                supplierName: 'Olive Grove Foods',
                supplierVat: 'DE123456788',
                invoiceNumber: 'INV-204',
                invoiceDate: '2026-06-30',
                closedAt,
            },
            lines,
            receivers: ['maria@example.com'],
            madeAt: new Date('2026-07-02T08:00:00Z'),
        }),
    );

const textOf = ({ words }) => words.map(({ text }) => text).join(' ');

test('the PDF names the parties, puts discrepancies first and runs over numbered pages', async () => {
    const correct = Array.from({ length: 60 }, (_, place) => line(`Item${place}`, 5));
    const pages = await pagesOf(
        [
            ...correct,
            line(LONG_NAME, 3, { note: 'Two tubs crushed' }),
            line('Tomatoes', 0.1, { unit: 'kg', expectedQty: 0.3 }),
            line('Sample', 2, { isExtra: true, expectedQty: 0 }),
            line('Undone', 0, { isExtra: true, expectedQty: 0 }),
        ],
        new Date('2026-06-30T22:15:00Z'),
    );
    const texts = pages.map(textOf);
    const facts = [
        'EL123456783',
        'DE123456788',
        'INV-204',
        '30 June 2026',
        'maria@example.com',
        '1 July 2026 at 01:15',
    ];
    for (const fact of [...facts, ...LONG_NAME.split(' '), 'Two tubs crushed']) {
        assert.ok(texts[0].includes(fact), fact);
    }
    assert.match(
        texts[0],
        /Partial pcs 5 3 -2 .*Tomatoes Partial kg 0.3 0.1 -0.2 Sample Extra pcs 0 2 \+2 Correct lines \(60\)/,
    );
    assert.deepEqual(
        texts.join(' ').match(/Item\d+|Undone|rovisional/g),
        correct.map(({ description }) => description),
    );

    assert.ok(pages.length > 1);
    pages.forEach((page, place) => {
        assert.match(
            texts[place],
            new RegExp(`Expected Received Difference .* Page ${place + 1} of ${pages.length}`),
        );
        assert.ok(
            page.words.every(({ right, bottom }) => right < page.width - 35 && bottom < page.height - 20),
        );
    });
});

test('an open receipt is marked provisional and asks for no credit', async () => {
    const [text] = (await pagesOf([line('Feta', 3)], null)).map(textOf);
    assert.match(text, /^Provisional delivery report .*2 July 2026 at 11:00/);
    assert.doesNotMatch(text, /credit/);
});
