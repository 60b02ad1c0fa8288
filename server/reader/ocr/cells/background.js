import { blankRaster, transpose } from '../image/raster.js';

/** Anything dark over more than this, in letter heights, is a rule, a band or a shadow and not a letter. */
const LONGEST_STROKE = { across: 4, down: 2 };
/** A rule is this much darker than the paper a few pixels above and below it. */
const RULE = { shade: 0.8, reach: 4 };
/** Anything darker is a black band, whose noise must not be brought up to full contrast. */
const DARKEST_PAPER = 48;

const HIGH_BITS = 0x80808080 | 0;

/** Compares the four bytes of two words at once: 255 for each that is no less in `a` than in `b`, and else 0. */
function notLess(a, b) {
    const inLowBits = (a | HIGH_BITS) - (b & ~HIGH_BITS);
    return Math.imul((((a & ~b) | (~(a ^ b) & inLowBits)) & HIGH_BITS) >>> 7, 255);
}

/** Each pixel becomes the lightest of itself and the one `distance` after it in memory, or the darkest with the one before. */
function mix(data, distance, lightest) {
    const words = new DataView(data.buffer);
    const [first, step, offset, choice] = lightest
        ? [0, 4, distance, -1]
        : [data.length - 4, -4, -distance, 0];
    for (let at = first, left = (data.length - distance) >> 2; left > 0; left--, at += step) {
        const own = words.getInt32(at, true);
        const other = words.getInt32(at + offset, true);
        words.setInt32(at, own ^ ((own ^ other) & (notLess(own, other) ^ choice)), true);
    }
}

/** A morphological closing: what is left when every dark mark less than `length` pixels tall is painted over. */
function withoutShortMarks({ width, height, data }, length) {
    const closed = data.slice();
    for (const lightest of [true, false]) {
        for (let reach = 1; reach < length; reach *= 2) {
            mix(closed, Math.min(reach, Math.ceil(length) - reach) * width, lightest);
        }
    }
    return { width, height, data: closed };
}

/** Joins up the strokes that went missing where a horizontal rule ran through letters. */
function bridgeRules({ width, data }, level) {
    const reach = RULE.reach * width;
    for (let at = reach; at < data.length - reach; at++) {
        const crossing = Math.max(data[at - reach], data[at + reach]);
        if (crossing >= data[at]) continue;
        const rule = Math.min(level[at - width], level[at], level[at + width]);
        if (rule < RULE.shade * Math.min(level[at - reach], level[at + reach])) data[at] = crossing;
    }
}

/** The letters of a straightened page, dark on white, without its rules, bands, shadows and watermarks. */
export function withoutBackground(page, letterHeight) {
    const upright = withoutShortMarks(page, LONGEST_STROKE.down * letterHeight).data;
    const level = transpose(withoutShortMarks(transpose(page), LONGEST_STROKE.across * letterHeight)).data;
    const { width, data } = page;
    const ink = blankRaster(width, page.height);
    ink.data.fill(255);
    for (let at = width; at < data.length - width; at++) {
        // A rule's neighbours go with it, or its ragged edges would stay behind.
        const background = Math.min(
            upright[at - 1],
            upright[at],
            upright[at + 1],
            level[at - width],
            level[at],
            level[at + width],
        );
        ink.data[at] = 255 - (255 * (background - data[at])) / Math.max(DARKEST_PAPER, background);
    }
    bridgeRules(ink, level);
    return ink;
}
