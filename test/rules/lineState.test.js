import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lineState, needsRecount, retally, tallyLines, totalsByUnit } from '@tallybay/rules';
import fc from 'fast-check';

const line = (receivedQty, expectedQty, unit = 'pcs') => ({
    receivedQty,
    expectedQty,
    unit,
    isExtra: expectedQty === 0,
});

test('a line is missing, partial, correct, over or extra', () => {
    const lines = [line(0, 2), line(1, 2), line(0.1 + 0.2, 0.3, 'kg'), line(3, 2), line(1, 0)];
    assert.deepEqual(lines.map(lineState), ['missing', 'partial', 'correct', 'over', 'extra']);
});

test('a surplus never hides a shortage in the progress', () => {
    const { received, expected } = tallyLines([line(20, 10), line(0, 10), line(7, 0)]);
    assert.deepEqual([received, expected], [10, 20]);
});

test('an extra line that was taken back to nothing is no discrepancy', () => {
    assert.equal(tallyLines([line(0, 0)]).extra, 0);
});

test('pieces and kilograms are totalled apart', () => {
    const totals = totalsByUnit(
        [line(2, 2), line(0.1, 1, 'kg'), line(0.2, 1, 'kg')],
        ({ receivedQty }) => receivedQty,
    );
    assert.deepEqual(totals, [
        { unit: 'pcs', quantity: 2 },
        { unit: 'kg', quantity: 0.3 },
    ]);
});

test('a tally kept up line by line equals one counted afresh', () => {
    const weight = fc.nat(40).map((tenths) => tenths / 10);
    fc.assert(
        fc.property(fc.array(fc.tuple(weight, weight, weight)), (rows) => {
            const pairs = rows.map(([expected, before, after]) => [
                line(before, expected, 'kg'),
                line(after, expected, 'kg'),
            ]);
            const kept = pairs.reduce(
                (tally, pair) => retally(tally, ...pair),
                tallyLines(pairs.map(([before]) => before)),
            );
            assert.deepEqual(kept, tallyLines(pairs.map(([, after]) => after)));
        }),
        { seed: 2 },
    );
});

test('a recount is asked for only while two typed quantities stand that did not see each other', () => {
    const typed = (id, ...seen) => ({ id, typedQty: 5, seen });
    const undo = (undoes) => ({ id: `undo ${undoes}`, undoes });
    assert.equal(needsRecount([typed('a'), typed('b', 'a')]), false);
    assert.equal(needsRecount([typed('a'), typed('b')]), true);
    assert.equal(needsRecount([typed('a'), typed('b'), typed('c', 'a', 'b')]), false);
    assert.equal(needsRecount([typed('a'), typed('b'), typed('c', 'a', 'b'), undo('c')]), true);
    assert.equal(needsRecount([typed('a'), typed('b'), undo('b')]), false);
    assert.equal(needsRecount([typed('a'), typed('b', 'a'), undo('b'), typed('c', 'b')]), false);
});
