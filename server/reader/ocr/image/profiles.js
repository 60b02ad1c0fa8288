import { clip } from './raster.js';

/** Changes of shade up to this are the paper's grain. */
const GRAIN = 6;

/**
 * For each row of a box, how much its shade changes from left to right. Rows through letters score high,
 * whether dark on light or light on dark; paper, bands and horizontal rules score nothing.
 */
export function strokesByRow(raster, box) {
    const { left, top, right, bottom } = clip(raster, box);
    const strokes = new Float32Array(Math.max(0, bottom - top));
    for (let y = top; y < bottom; y++) {
        let sum = 0;
        for (let at = y * raster.width + left, end = at + right - left - 2; at < end; at++) {
            sum += Math.max(0, Math.abs(raster.data[at + 2] - raster.data[at]) - GRAIN);
        }
        strokes[y - top] = sum;
    }
    return strokes;
}

/** The darkest shade in each column of a box. */
export function darkestByColumn(raster, box) {
    const { left, top, right, bottom } = clip(raster, box);
    const darkest = new Uint8Array(Math.max(0, right - left)).fill(255);
    for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) {
            darkest[x - left] = Math.min(darkest[x - left], raster.data[y * raster.width + x]);
        }
    }
    return darkest;
}

/** How dark the darkest pixel of a box is, or of the part between two shares of its height. */
export function darknessIn(raster, box, [from, to] = [0, 1]) {
    const height = box.bottom - box.top;
    const part = { ...box, top: box.top + from * height, bottom: box.top + to * height };
    return 255 - Math.min(255, ...darkestByColumn(raster, part));
}

/** The stretches, `{ start, end }`, over which a profile's values pass a test. */
export function stretches(profile, passes) {
    const found = [];
    for (let at = 0; at < profile.length; at++) {
        if (!passes(profile[at])) continue;
        const start = at;
        while (at < profile.length && passes(profile[at])) at++;
        found.push({ start, end: at });
    }
    return found;
}
