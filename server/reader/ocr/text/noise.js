import { sum } from 'd3-array';

/** A cell whose signs are each less certain is a logo, a scribble or another script. Lone marks must be clearer still. */
const LEAST_CERTAINTY = { usual: 0.5, lone: 0.7 };
/** A picture with fewer clear signs than this shows something other than a page. */
const PAGE_PROOF = { signs: 12, wordLength: 3, confidence: 0.7 };
const TYPED_RULE = '|';

function isText({ cell, words }) {
    const text = words.map((word) => word.text).join('');
    if (cell.isStray && !/[\p{L}\d]/u.test(text)) return false;
    const certainty = Math.exp(sum(words, ({ confidence }) => Math.log(confidence)) / text.length);
    const isLone = cell.isStray || /^\D$/.test(text);
    return certainty > (isLone ? LEAST_CERTAINTY.lone : LEAST_CERTAINTY.usual);
}

function showsPage(words) {
    const clear = words.filter(
        ({ text, confidence }) => text.length >= PAGE_PROOF.wordLength && confidence > PAGE_PROOF.confidence,
    );
    return sum(clear, ({ text }) => text.length) >= PAGE_PROOF.signs;
}

/** The words of those cells that hold text, or none at all when the picture is not of a page. */
export function withoutNoise(cells) {
    const words = cells
        .filter(isText)
        .flatMap((cell) => cell.words.filter(({ text }) => text !== TYPED_RULE));
    return showsPage(words) ? words : [];
}
