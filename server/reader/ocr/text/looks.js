import { group, sort } from 'd3-array';
import { heightOf } from '../../table/page/geometry.js';
import { recognise } from '../engines/recogniser.js';
import { opensInvoiceWord } from './plausibility.js';
import { readingsOf, splitAtSpaces } from './readings.js';
import { setOnStrips } from './strips.js';
import { boxesOfWords } from './wordBoxes.js';

/** Cells share a strip with the rest of their row, because a lone "1" is only known for a digit among others. */
const FIRST_LOOK = { height: 32, fill: 0.66, stretch: 1.25, gap: 20, length: 480 };
const SECOND_LOOK = { height: 48, fill: 0.6, stretch: 1.1, gap: 28, length: 440 };
const CLEAR = 0.9;
const FAR_FETCHED = 0.0001;

/** A heading can be too blurred to be among the likeliest readings, and a whole table hangs on it. */
function readingsWithInvoiceWords(steps, head) {
    const readings = readingsOf(steps, head);
    if (readings[0].chance > CLEAR || !/\p{L}{3}/u.test(readings[0].text)) return readings;
    const isWanted = ({ text, chance }) =>
        chance > FAR_FETCHED * readings[0].chance && opensInvoiceWord(text);
    const isNew = ({ text }) => !readings.some((other) => other.text === text);
    return [...readings, ...readingsOf(steps, head, isWanted).filter(isNew)];
}

const opinionsOf = (steps) => ({
    own: readingsWithInvoiceWords(steps, 'signs'),
    plain: readingsWithInvoiceWords(steps, 'plainSigns'),
});

/** The recogniser's steps along each box, placed on the page. */
async function look(ink, boxes, setting, interpret) {
    const read = async (strip) => {
        const steps = group(await recognise(strip), ({ x }) => strip.placeAt(x));
        return [...steps].flatMap(([{ cell, toPageX }, own]) =>
            interpret(
                cell,
                own.map((step) => ({ ...step, x: toPageX(step.x) })),
            ),
        );
    };
    return (await Promise.all(Array.from(setOnStrips(ink, boxes, setting), read))).flat();
}

function wordsIn(ink, cell, steps) {
    const looks = splitAtSpaces(steps, heightOf(cell))
        .map(opinionsOf)
        .filter(({ own }) => own[0].text);
    if (!looks.length) {
        // Our head passes over pen marks, and now and then over a lone digit among them.
        const whole = opinionsOf(steps);
        if (/^\d+$/.test(whole.plain[0].text) && whole.plain[0].chance > CLEAR) looks.push(whole);
    }
    const boxes = boxesOfWords(
        ink,
        cell,
        looks.map(({ own, plain }) => (own[0].text ? own[0] : plain[0])),
    );
    return looks.map((first, index) => ({ cell, ...boxes[index], looks: [first] }));
}

/** Reads cells into words. Each has its `cell`, its `box`, the `room` that it has to itself, and one of its `looks`. */
export function firstLook(ink, cells) {
    const byRow = sort(cells, ({ bottom }) => bottom);
    return look(ink, byRow, FIRST_LOOK, (cell, steps) => wordsIn(ink, cell, steps));
}

/** Reads words again, larger and beside their column. Gives a map from each to that look. */
export async function secondLook(ink, words) {
    const boxes = sort(
        words.map((word) => ({ ...word.room, word })),
        ({ right }) => right,
    );
    return new Map(await look(ink, boxes, SECOND_LOOK, ({ word }, steps) => [[word, opinionsOf(steps)]]));
}
