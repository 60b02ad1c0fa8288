import { sort, sum } from 'd3-array';
import { sharesWidth } from '../../table/page/geometry.js';
import { isBarcode } from './plausibility.js';
import { isOpenFigure, weighed } from './verdict.js';

/** A reading's odds are `alone`, and one more for each word of its form, up to `most`: there are odd ones out. */
const FORM = { alone: 0.5, most: 8 };
/** The odds for each sign that a code opens with as so many `mates` do. Its last signs are its `own`. */
const OPENING = { odds: 2, mates: 2, own: 3 };
const DECIMAL = /[.,]\d{1,4}$/;

/** "AB-0417" has the form "AA-9999", and "120,50" the form "9,99". */
function formOf(text) {
    if (isBarcode(text)) return `barcode of ${text.length}`;
    return text.replace(/^\d+(?=[.,]\d+$)|\d/g, '9').replace(/\p{L}/gu, 'A');
}

function sharedOpening(a, b) {
    let length = 0;
    while (length < a.length && a[length] === b[length]) length++;
    return length;
}

function oddsAmong(mates, text, longestOpening) {
    const form = formOf(text);
    const alike = sum(mates, (mate) => (mate.form === form) * mate.chance);
    const opening = sort(mates.map((mate) => sharedOpening(text, mate.text))).at(-OPENING.mates) ?? 0;
    return (FORM.alone + Math.min(FORM.most, alike)) * OPENING.odds ** Math.min(longestOpening, opening);
}

/** Weighs the readings of each code and number by the words above and below it, which tend to be built alike. */
export function settleByColumn(words) {
    const seen = words.map(({ box, candidates: [{ text, chance }] }) => ({
        box,
        text,
        chance,
        form: formOf(text),
    }));
    return words.map((word) => {
        if (!isOpenFigure(word)) return word;
        const mates = seen.filter(({ box }) => box !== word.box && sharesWidth(box, word.box));
        const [best] = word.candidates;
        const longestOpening = DECIMAL.test(best.text) ? 0 : best.text.length - OPENING.own;
        const weightOf = ({ text, chance }) => chance * oddsAmong(mates, text, longestOpening);
        return { ...word, candidates: weighed(word.candidates, weightOf) };
    });
}
