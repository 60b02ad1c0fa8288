import { max, min, range } from 'd3-array';
import { resize, shadeQuantiles } from './raster.js';

/** The paper's shade is measured in squares of this many pixels. */
const SQUARE = 32;
/** Anything darker than this share of the brightest paper is not paper in a shadow. */
const DEEPEST_SHADOW = 0.3;
const PAPER = 225;

/** The shade of the paper in each square. A dark stretch of one or two rows is a band behind headings. */
function paperOf(picture) {
    const [width, height] = [picture.width, picture.height].map((side) => Math.ceil(side / SQUARE));
    const measured = range(width * height).map((at) => {
        const [left, top] = [(at % width) * SQUARE, Math.floor(at / width) * SQUARE];
        return shadeQuantiles(picture, { left, top, right: left + SQUARE, bottom: top + SQUARE }, [0.8])[0];
    });
    const overThreeRows = (pick, shades) =>
        shades.map((shade, at) => pick([shades[at - width], shade, shades[at + width]]));
    return { width, height, data: Uint8ClampedArray.from(overThreeRows(min, overThreeRows(max, measured))) };
}

/** A picture with its shadows lifted and its faint print darkened. */
export async function evenlyLit(picture) {
    const { width, height, data } = picture;
    const paper = paperOf(picture);
    const darkest = DEEPEST_SHADOW * max(paper.data);
    const lit = await resize(paper, width, height, 'linear');
    for (let at = 0; at < data.length; at++) {
        const share = data[at] / Math.max(darkest, lit.data[at]);
        lit.data[at] = PAPER * share * share;
    }
    return lit;
}
