import { max, min, range } from 'd3-array';
import { heightOf } from '../cells/boxes.js';
import { darkestByColumn } from '../image/profiles.js';
import { textOf } from './glyphs.js';

/** The log odds of a comma for each letter height that a mark hangs lower than its digits, past the `least`. */
const TAIL = { least: 0.02, odds: 80 };
/** In a true colon the upper dot is at least this dark, against the lower. */
const UPPER_DOT = 0.6;
const LEAST_CHANCE = 0.002;

/** The height, to a fraction of a pixel, at which a glyph's ink has faded by half on the way down. */
function footOf(ink, glyph) {
    const reach = Math.ceil(0.35 * heightOf(glyph));
    const rows = range(glyph.bottom - reach, glyph.bottom + reach);
    const darkness = rows.map((top) => 255 - min(darkestByColumn(ink, { ...glyph, top, bottom: top + 1 })));
    const half = max(darkness) / 2;
    const last = darkness.findLastIndex((value) => value >= half);
    return rows[last] + (darkness[last] - half) / (darkness[last] - (darkness[last + 1] ?? 0));
}

function hasUpperDot(ink, mark) {
    const middle = (mark.left + mark.right) / 2;
    const darkness = (from, to) => {
        const rows = { top: mark.top + from * heightOf(mark), bottom: mark.top + to * heightOf(mark) };
        return 255 - max(darkestByColumn(ink, { ...rows, left: middle - 1, right: middle + 1 }));
    };
    return darkness(0.15, 0.55) > UPPER_DOT * darkness(0.7, 1.1);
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
