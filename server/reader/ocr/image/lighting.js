import { max, range } from 'd3-array';
import { blankRaster, resize, shadeQuantiles } from './raster.js';

/** The paper's shade is measured in squares of this many pixels. */
const SQUARE = 32;
/** Anything darker than this share of the brightest paper is not paper in a shadow. */
const DEEPEST_SHADOW = 0.3;
const CONTRAST = 1.8;
const PAPER = 225;

/** A picture with its shadows lifted and its faint print darkened. */
export async function evenlyLit(picture) {
    const { width, height, data } = picture;
    const coarse = blankRaster(Math.ceil(width / SQUARE), Math.ceil(height / SQUARE));
    for (const at of range(coarse.data.length)) {
        const [left, top] = [(at % coarse.width) * SQUARE, Math.floor(at / coarse.width) * SQUARE];
        [coarse.data[at]] = shadeQuantiles(
            picture,
            { left, top, right: left + SQUARE, bottom: top + SQUARE },
            [0.8],
        );
    }
    const darkest = DEEPEST_SHADOW * max(coarse.data);
    const lit = await resize(coarse, width, height, 'linear');
    for (let at = 0; at < data.length; at++) {
        lit.data[at] = PAPER * (1 - CONTRAST * (1 - data[at] / Math.max(darkest, lit.data[at])));
    }
    return lit;
}
