import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseTypedDay } from '@tallybay/rules';
import fc from 'fast-check';

const TODAY = new Date(2027, 0, 8);
const SEEDED = { seed: 7, numRuns: 300 };

test('a date is read in any usual spelling', () => {
    const spellings = `5/3/2026 | 05.03.26 | 5-3-26 | 5 3 2026 | 2026-03-05 | 2026/3/5 | 05032026 | 050326 | 20260305 |
        5 Mar 2026 | 5th of March, 2026 | MARCH 5, 2026 | 5mar26 | 5. März 2026 | 5 Μαρτίου 2026 |
        5 de marzo de 2026 | 5 marca 2026 r. | ５／３／２０２６`;
    for (const typed of spellings.split('|')) assert.equal(parseTypedDay(typed, TODAY), '2026-03-05', typed);
});

test('the month comes first only where the day cannot', () => {
    assert.equal(parseTypedDay('12/31/2026'), '2026-12-31');
    assert.equal(parseTypedDay('12/11/2026'), '2026-11-12');
});

test('with no year, a date is in this year or the last, whichever is nearer', () => {
    assert.deepEqual(
        ['7/1', '9 jan', '28.12.'].map((typed) => parseTypedDay(typed, TODAY)),
        ['2027-01-07', '2027-01-09', '2026-12-28'],
    );
});

test('what is no date gives null', () => {
    for (const typed of [
        '',
        '5',
        '2026',
        '31/2/2026',
        '29.02.27',
        '13/13/26',
        '0/1/26',
        '5/3/202',
        '5 ma 2026',
        'soon',
        '1/2/3/4',
        '3/2026',
    ]) {
        assert.equal(parseTypedDay(typed, TODAY), null, typed);
    }
});

test('every day comes back from each way of writing it', () => {
    const days = fc.date({ min: new Date('2013-01-01'), max: new Date('2099-12-31'), noInvalidDate: true });
    fc.assert(
        fc.property(days, fc.constantFrom('/', '.', '-', ' ', ' . ', ''), (date, mark) => {
            const iso = date.toISOString().slice(0, 10);
            const [year, month, day] = iso.split('-');
            const named = date.toLocaleString('en-GB', { month: 'short', timeZone: 'UTC' });
            for (const parts of [
                [day, month, year],
                [day, month, year.slice(2)],
                [year, month, day],
                [day, named, year],
            ]) {
                assert.equal(parseTypedDay(parts.join(mark)), iso);
            }
        }),
        SEEDED,
    );
});

test('any text gives a real day or null', () => {
    const dateLike = fc
        .array(fc.constantFrom(...'0123456789/.- ', 'may', 'Φεβ', '20'))
        .map((parts) => parts.join(''));
    fc.assert(
        fc.property(fc.oneof(dateLike, fc.string({ unit: 'binary' })), (typed) => {
            const day = parseTypedDay(typed, TODAY);
            assert.ok(day === null || new Date(day).toISOString().startsWith(day));
        }),
        SEEDED,
    );
});
