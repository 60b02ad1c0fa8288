import { min } from 'd3-array';
import { withGreek } from '../greek/index.js';
import { baselineOf } from './baseline.js';
import { settleCommas } from './commas.js';
import { restoreDecimalMarks } from './decimalMarks.js';
import { certaintyOf, textOf } from './glyphs.js';
import { learnTypeface, settleLookalikes } from './lookalikes.js';
import { readGlyphs } from './looks.js';
import { wordsWithoutNoise } from './noise.js';
import { splitIntoWords } from './spacing.js';
import { mendSpelling } from './spelling.js';

/** In letter heights: what a PDF's word boxes have above the tall letters and below the baseline. */
const BOX = { above: 0.05, below: 0.25 };

function toWord(ink, glyphs) {
    const [{ left, top }] = glyphs;
    const baseline = baselineOf(ink, glyphs);
    return {
        text: textOf(glyphs),
        left,
        top: top - BOX.above * (baseline - top),
        right: glyphs.at(-1).right,
        bottom: baseline + BOX.below * (baseline - top),
        confidence: min(glyphs, certaintyOf),
    };
}

/** Reads the cells of a page into words, `{ text, left, top, right, bottom, confidence }`. */
export async function readCells({ ink, cells }) {
    const spelt = (await readGlyphs(ink, cells))
        .filter(({ glyphs }) => glyphs.length)
        .map((run) => ({ ...run, words: splitIntoWords(restoreDecimalMarks(ink, run.glyphs)) }));
    const allWords = spelt.flatMap(({ words }) => words);
    const typeface = learnTypeface(ink, allWords);
    const finish = (word) => toWord(ink, settleCommas(ink, mendSpelling(settleLookalikes(word, typeface))));
    const latin = spelt.map((run) => ({ ...run, words: run.words.map(finish) }));
    return wordsWithoutNoise(await withGreek(ink, latin));
}
