import { max, median, range } from 'd3-array';
import { heightOf } from '../cells/boxes.js';
import { darknessIn } from '../image/profiles.js';

/** In letter heights, either side of the bottom of a glyph's box. */
const FOOT_REACH = 0.35;
const HAS_TAIL = /[gjpqyQ]/;
const STANDS = /[\da-fhik-or-xzA-IK-PR-Z]/;

/** The height, to a fraction of a pixel, at which a glyph's ink has faded by half on the way down. */
export function footOf(ink, glyph) {
    const reach = Math.ceil(FOOT_REACH * heightOf(glyph));
    const rows = range(glyph.bottom - reach, glyph.bottom + reach);
    const darkness = rows.map((top) => darknessIn(ink, { ...glyph, top, bottom: top + 1 }));
    const half = max(darkness) / 2;
    const last = darkness.findLastIndex((value) => value >= half);
    return rows[last] + (darkness[last] - half) / (darkness[last] - (darkness[last + 1] ?? 0));
}

/** Where a word stands. In a short one such as "kg" or "Qty", the tails have pulled its box lower than that. */
export function baselineOf(ink, word) {
    const [{ bottom }] = word;
    if (!word.some(({ sign }) => HAS_TAIL.test(sign))) return bottom;
    const feet = word.filter(({ sign }) => STANDS.test(sign)).map((glyph) => footOf(ink, glyph));
    return Math.min(bottom, Math.ceil(median(feet) ?? bottom));
}
