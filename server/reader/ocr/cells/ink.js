import { blankRaster, clip, shadeQuantiles, transpose } from '../image/raster.js';
import { grow, heightOf } from './boxes.js';

/** Anything dark over more than this, in letter heights, is a rule, a band or a shadow and not a letter. */
const LONGEST_STROKE = { across: 4, down: 2 };
/** Letters this much taller than usual would lose their stems with the rules. */
const LARGE_LETTERS = 1.45;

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

function withoutBackground(page, letterHeight) {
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
    return ink;
}

function shadesOf(page, box) {
    const [darkest, lightest] = shadeQuantiles(page, box, [0.04, 0.96]);
    const [above] = shadeQuantiles(page, { ...box, top: box.top - 2, bottom: box.top }, [0.5]);
    const [below] = shadeQuantiles(page, { ...box, top: box.bottom, bottom: box.bottom + 2 }, [0.5]);
    const isReversed = Math.max(above, below) < darkest + 0.3 * (lightest - darkest);
    return isReversed
        ? { isReversed, paper: Math.max(above, below), letters: lightest }
        : { isReversed, paper: Math.max(above, below), letters: 0 };
}

function repaint(ink, page, box, { paper, letters }) {
    const { left, top, right, bottom } = clip(page, box);
    for (let y = top; y < bottom; y++) {
        for (let at = y * page.width + left, end = at + right - left; at < end; at++) {
            ink.data[at] = (255 * (page.data[at] - letters)) / (paper - letters);
        }
    }
}

/** The letters of a straightened page, dark on white, without its rules, bands, shadows and watermarks. */
export function liftInk(page, boxes, letterHeight) {
    const ink = withoutBackground(page, letterHeight);
    for (const box of boxes) {
        const shades = shadesOf(page, box);
        const height = heightOf(box);
        if (shades.isReversed || height > LARGE_LETTERS * letterHeight) {
            repaint(ink, page, grow(box, 0.2 * height, 0.3 * height), shades);
        }
    }
    return ink;
}
