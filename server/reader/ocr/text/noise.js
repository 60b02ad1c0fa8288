import { mean, sum } from 'd3-array';
import { certaintyOf, textOf } from './glyphs.js';
import { TYPED_RULE } from './spacing.js';

/** A cell read with less certainty is a logo, a scribble or another script. Lone marks must be clearer still. */
const LEAST_CERTAINTY = { usual: 0.5, lone: 0.7 };
/** A picture with fewer clear signs than this shows something other than a page. */
const PAGE_PROOF = { signs: 12, wordLength: 3, confidence: 0.7 };

function isText({ cell, glyphs, words }) {
    const text = textOf(glyphs);
    if (cell.isStray && !/[\p{L}\d]/u.test(text)) return false;
    const asLatin = mean(glyphs, (glyph) => (glyph.hidesInk ? 0 : certaintyOf(glyph)));
    const asGreek = mean(words, (word) => (/\p{Script=Greek}/u.test(word.text) ? word.confidence : 0));
    const isLone = cell.isStray || /^\D$/.test(text);
    return Math.max(asLatin, asGreek) > (isLone ? LEAST_CERTAINTY.lone : LEAST_CERTAINTY.usual);
}

function showsPage(words) {
    const clear = words.filter(
        ({ text, confidence }) => text.length >= PAGE_PROOF.wordLength && confidence > PAGE_PROOF.confidence,
    );
    return sum(clear, ({ text }) => text.length) >= PAGE_PROOF.signs;
}

/** The words of those runs that hold text, or none at all when the picture is not of a page. */
export function wordsWithoutNoise(runs) {
    const words = runs.filter(isText).flatMap((run) => run.words.filter(({ text }) => text !== TYPED_RULE));
    return showsPage(words) ? words : [];
}
