import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBurstWatch, createScanCutter, textEdit } from '@tallybay/rules';
import fc from 'fast-check';
import { OIL } from './scanFixtures.js';

test('scans come out whole however their keys are ended and bunched', () => {
    const scan = fc.tuple(fc.stringMatching(/^[0-2A ]{1,14}$/), fc.constantFrom('\n', '\r\n', '\n\n', '\t'));
    const property = fc.property(fc.array(scan), fc.integer({ min: 1, max: 40 }), (scans, bunch) => {
        const typed = scans.flat().join('');
        const cutter = createScanCutter(14);
        const heard = [];
        for (let at = 0; at < typed.length; at += bunch) {
            heard.push(...cutter.feed(textEdit(typed.slice(0, at), typed.slice(0, at + bunch)), at));
        }
        assert.deepEqual(
            heard,
            scans.map(([code]) => code),
        );
    });
    fc.assert(property, { seed: 7 });
});

test('an edit among earlier scans never repeats them', () => {
    const cutter = createScanCutter(20);
    assert.deepEqual(cutter.feed(textEdit('A1\nB2\n', 'A1\nB2'), 0), []);
    assert.deepEqual(cutter.feed(textEdit('A1\nB2', 'C3\nA1\nB2'), 0), ['C3']);
});

test('an empty scan and one that is too long are reported, so that they can be refused', () => {
    const cutter = createScanCutter(5);
    assert.deepEqual(cutter.feed(textEdit('', '\n'), 0), ['']);
    assert.deepEqual(cutter.feed(textEdit('', `${'7'.repeat(9000)}\n`), 0), ['777777']);
});

function afterTyping(...spells) {
    const watch = createBurstWatch();
    let [text, now] = ['', 0];
    for (const [keys, gap] of spells) {
        now += 1000;
        for (const key of keys) watch.note(text, (text += key), (now += gap));
    }
    return watch.end(now + 20);
}

test('a scanner is told from a person typing in the same field', () => {
    assert.deepEqual(afterTyping(['12', 200], [OIL, 8]), { before: '12', scan: OIL, pasted: false });
    assert.deepEqual(afterTyping(['12', 200], [[OIL], 0]), { before: '12', scan: OIL, pasted: true });
    assert.equal(afterTyping([OIL, 120]), null);
    assert.equal(afterTyping([['1200'], 0]), null);
    assert.equal(afterTyping([['mozzarella'], 0]), null);
});
