import { blankRaster, transpose } from '../image/raster.js';

/** Anything dark over more than this, in letter heights, is a rule, a band or a shadow and not a letter. */
const LONGEST_STROKE = { across: 4, down: 2 };
/** A rule is this much darker than the paper a few pixels above and below it. */
const RULE = { shade: 0.8, reach: 4 };

/** Each pixel becomes the lightest, or the darkest, of itself and the one `distance` further on in memory. */
function mix(data, distance, lightest) {
    if (lightest) {
        for (let at = 0, end = data.length - distance; at < end; at++) {
            const difference = data[at] - data[at + distance];
            data[at] -= difference & (difference >> 31);
        }
    } else {
        for (let at = data.length - 1; at >= distance; at--) {
            const difference = data[at - distance] - data[at];
            data[at] += difference & (difference >> 31);
        }
    }
}

/** A morphological closing: what is left when every dark mark less than `length` pixels tall is painted over. */
function withoutShortMarks({ width, height, data }, length) {
    const closed = Uint8Array.from(data);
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
        ink.data[at] = (255 * (data[at] + 1)) / (background + 1);
    }
    bridgeRules(ink, level);
    return ink;
}
