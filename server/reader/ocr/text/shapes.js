import { heightOf } from '../../table/page/geometry.js';
import { grow } from '../cells/boxes.js';
import { blankRaster, clip } from '../image/raster.js';
import { resample } from '../image/resample.js';

/** A shape is this many samples square, and covers this many times the glyph's vertical spread. */
const SIDE = 16;
const SPREADS = 4.6;
/** Darkness up to this is the paper's grain. */
const GRAIN = 25;
const PADDING = 2;

/** The darkness of a glyph alone, with a clear border. */
function cutOut(ink, glyph) {
    const { left, top, right, bottom } = clip(ink, grow(glyph, 1, 0.15 * heightOf(glyph)));
    const patch = blankRaster(right - left + 2 * PADDING, bottom - top + 2 * PADDING);
    for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) {
            patch.data[(y - top + PADDING) * patch.width + x - left + PADDING] =
                255 - GRAIN - ink.data[y * ink.width + x];
        }
    }
    return patch;
}

function momentsOf({ width, data }) {
    let [mass, sumX, sumY, sumYY] = [0, 0, 0, 0];
    for (let at = 0; at < data.length; at++) {
        const y = Math.floor(at / width) + 0.5;
        mass += data[at];
        sumX += data[at] * ((at % width) + 0.5);
        sumY += data[at] * y;
        sumYY += data[at] * y * y;
    }
    return { x: sumX / mass, y: sumY / mass, spread: Math.sqrt(sumYY / mass - (sumY / mass) ** 2) };
}

/** A glyph's picture as a unit vector, the same whatever its size, place and darkness. */
export function shapeOf(ink, glyph) {
    const patch = cutOut(ink, glyph);
    const { x, y, spread } = momentsOf(patch);
    const offset = (sample) => (sample / SIDE - 0.5) * SPREADS * spread;
    const { data } = resample(patch, {
        width: SIDE,
        height: SIDE,
        toSource: (column, row) => ({ x: x + offset(column), y: y + offset(row) }),
    });
    const shape = new Float32Array(data);
    const average = shape.reduce((total, value) => total + value) / shape.length;
    for (let i = 0; i < shape.length; i++) shape[i] -= average;
    const length = Math.sqrt(dot(shape, shape)) || 1;
    for (let i = 0; i < shape.length; i++) shape[i] /= length;
    return shape;
}

function dot(a, b) {
    let total = 0;
    for (let i = 0; i < a.length; i++) total += a[i] * b[i];
    return total;
}

/** 0 for equal shapes, 1 for unrelated ones. */
export const unlikeness = (a, b) => 1 - dot(a, b);
