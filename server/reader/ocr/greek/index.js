import { greatest, sort, sum } from 'd3-array';
import { gapBetween, widthOf } from '../cells/boxes.js';
import { recogniseGreek } from '../engines/tesseract.js';
import { setOnStrips } from '../text/strips.js';
import { chooseScript, isPlainlyGreek, mayBeGreek, tidyGreek } from './scripts.js';

const SETTING = { fill: 0.6, stretch: 1, gap: 28, length: 1200 };
/** A Greek word stands for each Latin one that it covers by this much. */
const SAME_INK = 0.7;
/** Greek is tried on this many cells with the most hints, and wins when this many words come out Greek. */
const TRIAL_CELLS = 6;
const MIN_GREEK_WORDS = 2;
/** The main recogniser knows a few Greek letters, and on a Greek page they turn up among its second guesses. */
const HINTS = { chance: 0.01, count: 5 };

const isHint = ({ options }) =>
    Object.keys(options).some((sign) => /\p{Script=Greek}/u.test(sign) && options[sign] > HINTS.chance);

const hintsIn = ({ glyphs }) => sum(glyphs, isHint);

async function readStrip(strip) {
    return (await recogniseGreek(strip)).map(({ text, left, right, confidence }) => {
        const { cell, toPageX } = strip.placeAt((left + right) / 2);
        return { cell, text: tidyGreek(text), left: toPageX(left), right: toPageX(right), confidence };
    });
}

/** The Greek words found in some cells, placed on the page. */
async function readGreek(ink, cells) {
    const found = await Promise.all(setOnStrips(ink, cells, SETTING).map(readStrip));
    return found.flat().filter(({ text }) => text);
}

/** Pairs off the two readings of a cell, in groups where they disagree about the spaces. */
function matchUp(latinWords, greekWords) {
    const groups = latinWords.map((word) => ({ latin: [word], greek: [] }));
    for (const word of greekWords) {
        const overlap = (other) => -gapBetween(word, other);
        const covered = groups.filter(({ latin }) =>
            latin.some((other) => overlap(other) > SAME_INK * widthOf(other)),
        );
        const [first = greatest(groups, ({ latin }) => Math.max(...latin.map(overlap))), ...rest] = covered;
        for (const other of rest) first.latin.push(...groups.splice(groups.indexOf(other), 1)[0].latin);
        first.greek.push(word);
    }
    return groups;
}

/**
 * The main recogniser sees Greek as Latin look-alikes. Takes runs, `{ cell, glyphs, words }`, and if a trial shows the
 * page to be in Greek, gives them with those words read again.
 */
export async function withGreek(ink, runs) {
    if (sum(runs, hintsIn) < HINTS.count) return runs;
    const doubtful = runs.filter(({ words }) => words.some(mayBeGreek));
    const cells = sort(doubtful, (run) => -hintsIn(run)).map(({ cell }) => cell);
    const trial = await readGreek(ink, cells.slice(0, TRIAL_CELLS));
    if (trial.filter(isPlainlyGreek).length < MIN_GREEK_WORDS) return runs;

    const rest = sort(cells.slice(TRIAL_CELLS), ({ bottom }) => bottom);
    const found = [...trial, ...(await readGreek(ink, rest))];
    return runs.map((run) => {
        const greekWords = found.filter(({ cell }) => cell === run.cell);
        return { ...run, words: matchUp(run.words, greekWords).flatMap(chooseScript) };
    });
}
