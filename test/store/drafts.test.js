import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
    casesSum,
    createDraftTable,
    draftEdits,
    lineFormSchema,
    lineFormValues,
    linesToConfirm,
    lineToCount,
    NO_EDITS,
    readingState,
    readTaxCode,
} from '@tallybay/rules';
import { ean } from '../fixtures/receipts.js';
import { CODES } from '../fixtures/taxReplies/index.js';
import { openLoneStore } from '../support/phoneStore.js';

const INVOICE = { supplierName: 'Olive Grove Foods' };
const TEA = { code: 'T-1', description: 'Green tea' };
const JAM = { code: 'J-2', description: 'Apricot jam' };
const CODE_DOUBT = 'The code was hard to read.';
const NAME_DOUBT = 'The description was hard to read.';
const COUNT_DOUBT = 'The quantity was hard to read.';

const readRow = ({ doubts = [], ...fields }) =>
    lineToCount({
        id: randomUUID(),
        code: '',
        barcode: null,
        quantity: 5,
        unit: 'pcs',
        doubts,
        confidence: doubts.length ? 0.6 : 1,
        ...fields,
    });
const submitted = (row, typed) => lineFormSchema.parse({ ...lineFormValues(row), ...typed });
const namesOf = (rows) => rows.map(({ description }) => description);

/** Works a draft as the Extraction screen does. */
function openDraft(store, rows, invoice = INVOICE) {
    let edits = NO_EDITS;
    let table;
    const draft = {
        read(newRows) {
            const all = newRows.map(readRow);
            const reading = {
                id: randomUUID(),
                lines: all.filter((row) => !row.leftOut),
                leftOut: all.filter((row) => row.leftOut),
            };
            table = createDraftTable(reading, {
                catalogue: store.catalogue,
                supplierId: store.catalogue.matchSupplier(invoice)?.id,
            });
            return draft;
        },
        shown: () => table(edits),
        row: (place = 0) => table(edits).lines[place],
        edit(step, ...input) {
            edits = step(edits, ...input);
            return draft;
        },
        correct: (typed, place) =>
            draft.edit(draftEdits.correctLine, draft.row(place), submitted(draft.row(place), typed)),
        type: (typed, beside) =>
            draft.edit(draftEdits.addLine, submitted(undefined, { quantity: '1', ...typed }), beside),
        async start() {
            const id = await store.startDraft({ source: 'manual' });
            await store.startReceiving(id, { ...invoice, lines: linesToConfirm(table(edits).lines) });
            return {
                id,
                lines: store.delivery(id).lines,
                adds: (code) => store.preview(id, code).adds.map(({ qty }) => qty),
            };
        },
    };
    return draft.read(rows);
}

async function teach(store, row, barcode, lesson) {
    const { id, lines } = await openDraft(store, [row]).start();
    await store.teach(id, barcode, { lineId: lines[0].id, ...lesson });
}

test('a learned barcode fills in on the next invoice, and striking it out forgets it', async () => {
    const store = await openLoneStore();
    await teach(store, TEA, ean(1));
    const draft = openDraft(store, [{ ...TEA, doubts: ['The barcode could not be read.'] }]);
    assert.deepEqual([draft.row().barcode, draft.row().doubts], [ean(1), []]);
    assert.deepEqual((await draft.correct({ barcode: '' }).start()).adds(ean(1)), []);
});

test('a line that is corrected into another product does not take the first one’s barcode along', async () => {
    const store = await openLoneStore();
    await teach(store, TEA, ean(1));
    assert.equal(openDraft(store, [TEA]).correct(JAM).row().barcode, null);
});

test('a correction is applied next time and answers the doubts about wording, but no others', async () => {
    const store = await openLoneStore();
    const misread = { code: 'T-l', description: 'Grcen tea', doubts: [CODE_DOUBT, NAME_DOUBT, COUNT_DOUBT] };
    await openDraft(store, [misread]).correct(TEA).start();

    const again = openDraft(store, [
        misread,
        { code: 'T-1', description: 'Gre3n lea', doubts: [NAME_DOUBT] },
    ]);
    assert.deepEqual(
        again.shown().lines.map(({ code, description, doubts }) => ({ code, description, doubts })),
        [
            { ...TEA, doubts: [COUNT_DOUBT] },
            { ...TEA, doubts: [] },
        ],
    );
    const unsure = openDraft(store, [
        { code: 'T-1', description: 'B1ack pepper', doubts: [CODE_DOUBT, NAME_DOUBT] },
    ]).row();
    assert.deepEqual([unsure.description, unsure.doubts.length], ['B1ack pepper', 2]);
});

test('a correction that is put back is not applied again, and the two products stay apart', async () => {
    const store = await openLoneStore();
    const jam = await openDraft(store, [TEA]).correct(JAM).start();
    const tea = await openDraft(store, [TEA]).correct(TEA).start();
    assert.notEqual(tea.lines[0].productId, jam.lines[0].productId);
    assert.equal(openDraft(store, [TEA]).row().description, TEA.description);
});

test('a reading that may stand for several products teaches nothing', async () => {
    const store = await openLoneStore();
    const rows = [
        { description: 'Yoghurt' },
        { description: 'Yoghurt' },
        { description: 'Unnamed item', doubts: ['No description was found.'] },
    ];
    await openDraft(store, rows)
        .correct({ description: 'Peach yoghurt' })
        .correct({ description: 'Salt' }, 2)
        .start();
    assert.deepEqual(namesOf(openDraft(store, rows).shown().lines), namesOf(rows));
});

test('a pack size is remembered for read and typed lines, and can be declined', async () => {
    const store = await openLoneStore();
    const cases = { ...TEA, unit: 'case' };
    await openDraft(store, [cases]).correct({ packSize: '12' }).start();

    const draft = openDraft(store, [{ ...cases, quantity: 3 }]);
    assert.equal(casesSum(draft.row()), '3 × 12 = 36');
    assert.equal(casesSum(openDraft(store, []).type(cases).row()), '1 × 12 = 12');
    const [line] = (await draft.correct({ packSize: '' }).start()).lines;
    assert.deepEqual([line.expectedQty, line.unit], [3, 'case']);
});

test('that an invoice’s cases are single pieces is remembered too', async () => {
    const store = await openLoneStore();
    await openDraft(store, [{ ...TEA, unit: 'case' }])
        .correct({ unit: 'pcs' })
        .start();
    const [line] = (await openDraft(store, [{ ...TEA, unit: 'case' }]).start()).lines;
    assert.deepEqual([line.expectedQty, line.unit, line.billedCases], [5, 'pcs', null]);
});

test('a corrected packing is applied to the same reading, until it is put back', async () => {
    for (const [read, typed, sum] of [
        [{ unit: 'pcs' }, { unit: 'case', packSize: '12' }, '3 × 12 = 36'],
        [{ unit: 'case', packSize: 24 }, { packSize: '4' }, '3 × 4 = 12'],
        [{ unit: 'case', packSize: 6 }, { unit: 'pcs' }, null],
    ]) {
        const store = await openLoneStore();
        const next = (fields) => openDraft(store, [{ ...TEA, ...read, quantity: 3, ...fields }]);
        const asRead = lineFormValues(next().row());
        await next({ quantity: 5 }).correct(typed).start();
        await next().start();
        assert.deepEqual([casesSum(next().row()), next().row().isCorrectedAsBefore], [sum, true]);
        assert.equal(casesSum(next({ unit: 'case', packSize: 10 }).row()), '3 × 10 = 30');
        await next().correct(asRead).start();
        assert.deepEqual(lineFormValues(next().row()), asRead);
    }
});

test('pieces are taken for cases only if a person said so, and are doubted where they fill whole cases', async () => {
    const store = await openLoneStore();
    const draftOf = (quantity) => openDraft(store, [{ ...TEA, quantity }]);
    const fiveCases = { quantity: '5', unit: 'case', packSize: '12' };
    await draftOf(60).correct(fiveCases).start();
    assert.equal(draftOf(7).row().expectedQty, 7);
    await draftOf(5).correct(fiveCases).start();
    assert.match(draftOf(24).row().doubts[0], /meant cases of 12/);
    assert.equal(openDraft(store, []).type(TEA).row().expectedQty, 1);
});

test('an answer or a correction that is taken back while receiving teaches nothing', async () => {
    const store = await openLoneStore();
    const { id, lines } = await openDraft(store, [TEA, TEA, JAM]).start();
    const { lesson } = await store.teach(id, ean(9), { lineId: lines[0].id, piecesPerBox: 12, packSize: 12 });
    await store.takeBackMatch(id, lesson);
    for (const wording of [{ description: 'Black tea' }, TEA, JAM, TEA]) {
        await store.editLine(id, lines[0].id, wording);
    }

    const cases = { ...TEA, unit: 'case' };
    const next = openDraft(store, [TEA, cases, { ...cases, packSize: 12 }, JAM]).shown().lines;
    assert.deepEqual(
        next.map((row) => `${row.expectedQty} ${row.unit} ${row.description}`),
        ['5 pcs Green tea', '5 case Green tea', '60 pcs Green tea', '5 pcs Apricot jam'],
    );
    assert.deepEqual(namesOf(store.catalogue.products), namesOf([TEA, JAM]));
});

test('each supplier of one product keeps its own case size', async () => {
    const store = await openLoneStore();
    const cases = [{ ...TEA, unit: 'case', barcode: ean(1) }];
    const rival = { supplierName: 'Hill Wholesale' };
    await openDraft(store, [{ ...TEA, barcode: ean(1) }]).start();
    await openDraft(store, cases).correct({ packSize: '12' }).start();
    assert.equal(openDraft(store, cases, rival).row().unit, 'case');
    await openDraft(store, cases, rival).correct({ packSize: '20' }).start();
    assert.deepEqual(
        [INVOICE, rival].map((invoice) => openDraft(store, cases, invoice).row().expectedQty),
        [60, 100],
    );
});

test('what was learned is found under another lot number or a look-alike code, but not for other goods', async () => {
    const store = await openLoneStore();
    await teach(store, { description: 'Feta 400g Lot: A2291 exp 03/05/27' }, ean(1));
    await teach(store, { ...TEA, code: 'TO-18' }, ean(2));
    await teach(store, { description: 'Sponges lot 3' }, ean(3));
    const { lines } = openDraft(store, [
        { description: 'FETA 400G (lot no. B0017, 12.06.2027)' },
        { ...TEA, code: 'Τ0-1B' },
        { description: 'Feta 200g Lot: A2291 exp 03/05/27' },
        { ...TEA, code: 'TO-19' },
        { description: 'Sponges lot 6' },
    ]).shown();
    assert.deepEqual(
        lines.map(({ barcode }) => barcode),
        [ean(1), ean(2), null, null, null],
    );
});

test('a code that is known for other goods is doubted, and a shared one finds each of its own', async () => {
    const store = await openLoneStore();
    const shirts = ['M', 'L', 'XL'].map((size) => ({ code: 'S-1', description: `Shirt ${size}` }));
    await openDraft(
        store,
        [TEA, JAM, shirts[0], shirts[1]].map((row, place) => ({ ...row, barcode: ean(place) })),
    ).start();
    const doubtsOf = (description) => openDraft(store, [{ ...TEA, description }]).row().doubts;
    assert.deepEqual([JAM.description, 'Rock salt', 'Tea, green, 20 bags'].map(doubtsOf), [
        ['The code may be J-2.'],
        ['This code stood for “Green tea” before.'],
        [],
    ]);
    assert.deepEqual(
        shirts.map((shirt) => openDraft(store, [shirt]).row().barcode),
        [ean(2), ean(3), null],
    );
    const salt = await openDraft(store, [{ ...TEA, description: 'Rock salt' }])
        .correct({})
        .start();
    assert.deepEqual([salt.adds(ean(0)), doubtsOf('Rock salt')], [[], []]);
});

test('a barcode printed beside cases never counts one piece until a person says that it is one', async () => {
    const store = await openLoneStore();
    const cases = { ...TEA, unit: 'case', barcode: ean(9) };
    assert.deepEqual((await openDraft(store, [cases]).start()).adds(ean(9)), [1]);
    assert.deepEqual((await openDraft(store, [cases]).correct({ packSize: '12' }).start()).adds(ean(9)), []);
    assert.deepEqual((await openDraft(store, [cases]).start()).adds(ean(9)), []);
    await teach(store, cases, ean(9));
    assert.deepEqual((await openDraft(store, [cases]).start()).adds(ean(9)), [1]);
});

test('a printed box code gives its product and pack size, and is not stored as the unit barcode', async () => {
    const store = await openLoneStore();
    await teach(store, TEA, ean(9), { piecesPerBox: 12 });
    const receipt = await openDraft(store, [
        { description: 'Thé vert', unit: 'case', barcode: ean(9) },
    ]).start();
    assert.deepEqual(
        [receipt.lines[0].barcode, casesSum(receipt.lines[0]), receipt.adds(ean(9))],
        [null, '5 × 12 = 60', [12]],
    );

    const inPieces = openDraft(
        store,
        [5, 24].map((quantity) => ({ ...TEA, quantity, barcode: ean(9) })),
    );
    assert.match(inPieces.row(0).doubts[0], /box of 12/);
    assert.deepEqual(inPieces.row(1).doubts, []);
});

test('confirming a line clears its doubts, and an uncountable quantity is a problem', async () => {
    const draft = openDraft(await openLoneStore(), [
        { ...TEA, doubts: [COUNT_DOUBT] },
        { ...JAM, quantity: 2.5 },
    ]);
    const untouched = draft.row(1);
    assert.deepEqual(draft.correct({}).row().doubts, []);
    assert.equal(draft.row(1), untouched);
    assert.equal(untouched.problem, 'Only kilos and litres take decimals');
    assert.equal(draft.correct({ unit: 'kg' }, 1).row(1).problem, null);
});

test('edits outlive reading the same page again', async () => {
    const rows = [TEA, TEA, { description: 'Crate', reason: 'deposit' }];
    const draft = openDraft(await openLoneStore(), rows).correct({ quantity: '7' });
    draft.edit(draftEdits.deleteLine, draft.row(1)).edit(draftEdits.bringBack, draft.shown().leftOut[0]);
    const { lines, leftOut } = draft.read([...rows, JAM]).shown();
    assert.deepEqual(
        [namesOf(lines), lines[0].expectedQty, leftOut],
        [['Green tea', 'Apricot jam', 'Crate'], 7, []],
    );
});

test('a late reading is offered beside typed lines, and each answer can be taken back', async () => {
    const draft = openDraft(await openLoneStore(), [])
        .type(JAM)
        .read([TEA]);
    const { readingId, lines: typed } = draft.shown();
    const outcomes = { read: ['Green tea'], both: ['Green tea', 'Apricot jam'], typed: ['Apricot jam'] };
    for (const [choice, names] of Object.entries(outcomes)) {
        assert.deepEqual(
            [namesOf(draft.shown().lines), namesOf(draft.shown().offered)],
            [['Apricot jam'], ['Green tea']],
        );
        const { lines, offered } = draft.edit(draftEdits.chooseLines, readingId, choice).shown();
        assert.deepEqual([namesOf(lines), offered], [names, []]);
        draft.edit(draftEdits.chooseAgain, typed);
    }
});

test('a code that holds no lines waits for nothing, even offline', async () => {
    const store = await openLoneStore();
    const stageOf = async (text) => {
        const id = await store.startDraft({ source: 'qr', taxCode: readTaxCode(text, {}) });
        assert.equal((await store.paperwork.taxCode(id)).text, text);
        return readingState(store.receipt(id), false).stage;
    };
    assert.deepEqual(
        [await stageOf(CODES['pt-at']), await stageOf(CODES['gr-provider'])],
        ['header-only', 'waiting'],
    );
});

test('free goods are expected on top of those billed', () => {
    assert.equal(lineToCount({ quantity: 10, freeQuantity: 2, unit: 'case', packSize: 6 }).expectedQty, 72);
});
