import { mean, min, sum } from 'd3-array';
import { heightOf } from '../cells/boxes.js';
import { hintsAtGreek, withGreek } from '../greek/index.js';
import { settleCommas } from './commas.js';
import { restoreDecimalMarks } from './decimalMarks.js';
import { certaintyOf, textOf } from './glyphs.js';
import { learnTypeface, settleLookalikes } from './lookalikes.js';
import { readGlyphs } from './looks.js';
import { splitIntoWords, TYPED_RULE } from './spacing.js';
import { mendSpelling } from './spelling.js';

/** In letter heights: what a PDF's word boxes have above the tall letters and below the baseline. */
const BOX = { above: 0.05, below: 0.25 };
/** A cell read with less certainty is a logo, a scribble or another script. Lone marks must be clearer still. */
const LEAST_CERTAINTY = { usual: 0.5, lone: 0.7 };
/** A picture with fewer clear signs than this shows something other than a page. */
const PAGE_PROOF = { signs: 12, wordLength: 3, confidence: 0.7 };

function toWord(glyphs) {
    const [first] = glyphs;
    return {
        text: textOf(glyphs),
        left: first.left,
        top: first.top - BOX.above * heightOf(first),
        right: glyphs.at(-1).right,
        bottom: first.bottom + BOX.below * heightOf(first),
        confidence: min(glyphs, certaintyOf),
    };
}

function isText({ cell, glyphs, words }) {
    if (cell.isStray && !/[\p{L}\d]/u.test(textOf(glyphs))) return false;
    const certainty = Math.max(
        mean(glyphs, (glyph) => (glyph.hidesInk ? 0 : certaintyOf(glyph))),
        mean(words, ({ text, confidence }) => (/\p{Script=Greek}/u.test(text) ? confidence : 0)),
    );
    return (
        certainty >
        (cell.isStray || (glyphs.length === 1 && !/\d/.test(words[0].text))
            ? LEAST_CERTAINTY.lone
            : LEAST_CERTAINTY.usual)
    );
}

function showsPage(words) {
    const clear = words.filter(
        ({ text, confidence }) => text.length >= PAGE_PROOF.wordLength && confidence > PAGE_PROOF.confidence,
    );
    return sum(clear, ({ text }) => text.length) >= PAGE_PROOF.signs;
}

/** Reads the cells of a page into words, `{ text, left, top, right, bottom, confidence }`. */
export async function readCells({ ink, cells }) {
    const spelt = (await readGlyphs(ink, cells))
        .filter(({ glyphs }) => glyphs.length)
        .map((run) => ({ ...run, words: splitIntoWords(restoreDecimalMarks(ink, run.glyphs)) }));
    const typeface = learnTypeface(
        ink,
        spelt.flatMap(({ words }) => words),
    );
    const finish = (word) => toWord(settleCommas(ink, mendSpelling(settleLookalikes(word, typeface))));
    const latin = spelt.map((run) => ({ ...run, words: run.words.map(finish) }));
    const runs = hintsAtGreek(latin.flatMap(({ glyphs }) => glyphs)) ? await withGreek(ink, latin) : latin;
    const words = runs
        .filter(isText)
        .flatMap((run) => run.words)
        .filter(({ text }) => text !== TYPED_RULE);
    return showsPage(words) ? words : [];
}
