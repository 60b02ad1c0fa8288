import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { alphabetOf, withAccents } from '../../server/reader/ocr/text/accents.js';
import { settleByColumn } from '../../server/reader/ocr/text/columnMates.js';
import { readingsOf, splitAtSpaces } from '../../server/reader/ocr/text/readings.js';
import { asWritten, isGreekPage, leansGreek } from '../../server/reader/ocr/text/scripts.js';
import { confidenceOf, pooled } from '../../server/reader/ocr/text/verdict.js';

const stepsOf = (...chances) => chances.map((signs, x) => ({ x, signs, accents: { '': 1 } }));
/** One sure step for each character, where "_" is nothing new. */
const sureSteps = (text) => stepsOf(...[...text].map((sign) => ({ [sign.replace('_', '')]: 1 })));
const likeliest = (steps) => readingsOf(steps, 'signs')[0];

describe('readings', () => {
    it('counts a sign that lasts several steps once, and one after a pause again', () => {
        assert.equal(likeliest(sureSteps('_11_100_')).text, '110');
    });

    it('finds a sign whose chance is spread over its steps', () => {
        const { text, chance } = likeliest(
            stepsOf({ 1: 1 }, { ',': 0.4, '': 0.6 }, { ',': 0.4, '': 0.6 }, { 5: 1 }),
        );
        assert.deepEqual([text, chance.toFixed(2)], ['1,5', '0.64']);
    });

    it('parts words at a space that no single step is sure of', () => {
        const steps = stepsOf({ 6: 1 }, { ' ': 0.3, '': 0.7 }, { ' ': 0.3, '': 0.7 }, { l: 1 });
        assert.deepEqual(
            splitAtSpaces(steps).map((word) => likeliest(word).text),
            ['6', 'l'],
        );
    });

    it('parts numbers that a tick has joined', () => {
        const words = splitAtSpaces(sureSteps('4______1_2_9_,_2_0'), 5);
        assert.deepEqual(
            words.map((word) => likeliest(word).text),
            ['4', '129,20'],
        );
    });

    it('gives distinct readings whose chances add up to one at most', () => {
        const step = fc
            .tuple(fc.nat(50), fc.nat(50))
            .map(([a, b]) => ({ 6: a / 100, 8: b / 100, '': 1 - (a + b) / 100 }));
        const addsUp = (chances) => {
            const readings = readingsOf(stepsOf(...chances), 'signs');
            assert.equal(new Set(readings.map(({ text }) => text)).size, readings.length);
            assert.ok(readings.reduce((total, { chance }) => total + chance, 0) < 1.000001);
            assert.ok(readings.every(({ text, glyphs }) => glyphs.map(({ sign }) => sign).join('') === text));
        };
        fc.assert(fc.property(fc.array(step), addsUp), { seed: 4, numRuns: 60 });
    });
});

describe('the verdict on a word', () => {
    const readings = (chances) => Object.entries(chances).map(([text, chance]) => ({ text, chance }));
    function verdictOn(looks, isGreek = false) {
        const word = pooled(
            { looks: looks.map(([own, plain]) => ({ own: readings(own), plain: readings(plain) })) },
            { isGreek, alphabet: '' },
        );
        return [word.candidates[0].text, confidenceOf(word) > 0.95 ? 'sure' : 'unsure'];
    }

    it('is sure only when both heads and both looks agree', () => {
        const [six, eight] = [{ A46: 0.99 }, { A48: 0.99 }];
        assert.deepEqual(
            verdictOn([
                [six, six],
                [six, six],
            ]),
            ['A46', 'sure'],
        );
        assert.deepEqual(verdictOn([[six, eight]]), ['A46', 'unsure']);
        assert.deepEqual(
            verdictOn([
                [six, six],
                [eight, eight],
            ]),
            ['A48', 'unsure'],
        );
    });

    it('leaves 0 against O, and marks, to our own head', () => {
        assert.deepEqual(verdictOn([[{ 'B0.8X': 0.99 }, { BO8X: 0.99 }]]), ['B0.8X', 'sure']);
    });

    it('prefers the barcode whose check digit fits', () => {
        const digits = { 4008381333931: 0.7, 4006381333931: 0.3 };
        assert.equal(verdictOn([[digits, digits]])[0], '4006381333931');
    });

    for (const [slip, meant] of [
        ['Butos', 'Bultos'],
        ['T0MATO', 'TOMATO'],
        ['2O8.50', '208.50'],
        ['KLI3', 'KL13'],
        ['lced', 'Iced'],
        ['famiLy', 'family'],
    ]) {
        it(`prefers ${meant} to a somewhat likelier ${slip}`, () => {
            const chances = { [slip]: 0.65, [meant]: 0.35 };
            assert.equal(verdictOn([[chances, chances]])[0], meant);
        });
    }

    it('does not let the published head outvote a Greek letter that it cannot know', () => {
        const look = [{ IAN2: 0.55, ΓAN2: 0.45 }, { IAN2: 1 }];
        const closer = [{ ΓAN2: 0.9, IAN2: 0.1 }, { IAN2: 1 }];
        assert.equal(verdictOn([look, closer], true)[0], 'ΓAN2');
    });

    it('doubts a mark only where it changes a number', () => {
        const between = (chances) => verdictOn([[chances, chances]])[1];
        assert.equal(between({ 'AB-12.': 0.6, AB12: 0.4 }), 'sure');
        assert.equal(between({ '1,5kg': 0.6, '15kg': 0.4 }), 'unsure');
    });

    it('keeps a word to one script', () => {
        assert.equal(verdictOn([[{ ωrapper: 0.7, wrapper: 0.3 }, { wrapper: 1 }]])[0], 'wrapper');
        assert.equal(verdictOn([[{ vερo: 0.7, νερo: 0.3 }, { vepo: 1 }]], true)[0], 'νερo');
    });
});

describe('a word among those of its column', () => {
    const wordAt = (left, chances) => ({
        box: { left, right: left + 80 },
        candidates: chances.map(([text, chance]) => ({ text, chance })),
    });
    const settled = (chances, mates, left = 0) =>
        settleByColumn([wordAt(0, chances), ...mates.map((text) => wordAt(left, [[text, 1]]))])[0]
            .candidates[0].text;

    for (const [slip, meant, ...mates] of [
        ['KLI3', 'KL13', 'BR40', 'TX22'],
        ['2417', '24117', '90315', '77208'],
        ['WH8041277', 'WH6041277', 'WH6049305', 'WH6052118'],
        ['1275', '12,75', '3,10', '148,00'],
    ]) {
        it(`is ${meant} and not ${slip} above ${mates.join(' and ')}, but not beside them`, () => {
            const chances = [
                [slip, 0.7],
                [meant, 0.3],
            ];
            assert.deepEqual([settled(chances, mates), settled(chances, mates, 200)], [meant, slip]);
        });
    }

    it('stays the odd one out when it is clear', () => {
        assert.equal(
            settled(
                [
                    ['2417B', 0.98],
                    ['24178', 0.02],
                ],
                new Array(30).fill('24178'),
            ),
            '2417B',
        );
    });
});

describe('scripts', () => {
    const spelt = (text, isGreek, around) =>
        asWritten(likeliest(sureSteps([...text].join('_'))), {
            isGreek: isGreek && leansGreek(text, { cell: [], column: [], ...around }),
            alphabet: '',
        });

    it('gives shared letters in Greek in Greek words, and in Latin in brands and codes', () => {
        const words = ['ΠATATEΣ', 'KAPOTA', 'SPUNTA', 'AB-12', 'ΔA-12'];
        assert.deepEqual(
            words.map((word) => spelt(word, true)),
            ['ΠΑΤΑΤΕΣ', 'ΚΑΡΟΤΑ', 'SPUNTA', 'AB-12', 'ΔΑ-12'],
        );
        assert.equal(spelt('KAPOTA', false), 'KAPOTA');
    });

    it('knows a brand in shared letters by its spelling and its neighbours', () => {
        assert.equal(spelt('HEINEKEN', true, { cell: ['33CL'] }), 'HEINEKEN');
        assert.equal(spelt('KAPOTA', true, { cell: ['1KG'] }), 'ΚΑΡΟΤΑ');
        assert.equal(spelt('NEKTAP', true, { cell: ['POΔAKINO'] }), 'ΝΕΚΤΑΡ');
    });

    it('gives a code of shared letters in the script of the other codes of its column', () => {
        assert.equal(spelt('X-207', true, { column: ['KΩΔIKOΣ', 'Δ-310'] }), 'Χ-207');
        assert.equal(spelt('X-207', true, { column: ['KΩΔIKOΣ', 'D-310'] }), 'X-207');
    });

    it('puts an accent only on a letter that can carry it', () => {
        const steps = sureSteps('zt').map((step) => ({ ...step, accents: { '': 0.1, '\u0307': 0.9 } }));
        assert.equal(asWritten(likeliest(steps), { alphabet: 'ż' }), 'żt');
    });

    it('settles an unclear accent by the clear ones on its page', () => {
        const glyph = (sign, accents) => ({ sign, step: { accents } });
        const unclear = glyph('n', { '\u0301': 0.55, '\u0303': 0.45 });
        const beside = (clear) => withAccents('n', [unclear], alphabetOf([unclear, clear]));
        assert.equal(beside(glyph('i', { '\u0301': 1 })), 'ñ');
        assert.equal(beside(glyph('e', { '\u0328': 1 })), 'ń');
    });

    it('takes no page for Greek because of its units', () => {
        const page = (...texts) => texts.map((text) => ({ text, chance: 1 }));
        assert.equal(isGreekPage(page('Resistor', '10kΩ', 'Capacitor', '22μF')), false);
        assert.equal(isGreekPage(page('ΠATATEΣ', 'SPUNTA', 'NAΞOY')), true);
    });
});
