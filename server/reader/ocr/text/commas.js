import { heightOf } from '../cells/boxes.js';
import { darknessIn } from '../image/profiles.js';
import { footOf } from './baseline.js';
import { textOf } from './glyphs.js';

/** The log odds of a comma for each letter height that a mark hangs lower than its digits, past the `least`. */
const TAIL = { least: 0.02, odds: 80 };
/** Where a colon's dots lie, in letter heights from the top, and how dark the upper is against the lower. */
const COLON = { upper: [0.15, 0.55], lower: [0.7, 1.1], darkness: 0.6 };
const LEAST_CHANCE = 0.002;

function hasUpperDot(ink, mark) {
    const left = Math.floor((mark.left + mark.right) / 2);
    const middle = { ...mark, left, right: left + 1 };
    return darknessIn(ink, middle, COLON.upper) > COLON.darkness * darknessIn(ink, middle, COLON.lower);
}

/** Tells commas from points between digits by their tail. In small print the recogniser takes most for points. */
export function settleCommas(ink, word) {
    const settled = [...word];
    for (const { index } of textOf(word).matchAll(/(?<=\d)[.,:](?=\d)/g)) {
        const [before, mark, after] = word.slice(index - 1);
        if (mark.sign === ':' && hasUpperDot(ink, mark)) continue;
        const tail = (footOf(ink, mark) - Math.min(footOf(ink, before), footOf(ink, after))) / heightOf(mark);
        const chanceOf = (sign) => (mark.options[sign] ?? 0) + LEAST_CHANCE;
        const odds = Math.log(chanceOf(',') / chanceOf('.')) + TAIL.odds * (tail - TAIL.least);
        settled[index] = { ...mark, sign: odds > 0 ? ',' : '.' };
    }
    return settled;
}
