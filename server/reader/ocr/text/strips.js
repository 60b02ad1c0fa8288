import { heightOf, widthOf } from '../cells/boxes.js';
import { shadeQuantiles } from '../image/raster.js';
import { resample } from '../image/resample.js';
import { STRIP_HEIGHT } from './recognise.js';

/** In the cell's heights: how far accents and tails reach, and how much of the paper beside it is shown. */
const ACCENTS = 0.35;
const TAILS = 0.35;
const BESIDE = 0.2;
const MARGIN_PIXELS = 12;

/**
 * A cell alone on a white strip, at full contrast. Its letters fill `fill` of the strip's height and are
 * `stretch` times as wide as printed. `toPageX` leads from the strip back to the page.
 */
export function stripOf(ink, cell, { fill, stretch }) {
    const height = heightOf(cell);
    const zoomY = (fill * STRIP_HEIGHT) / height;
    const zoomX = zoomY * stretch;
    const toPageX = (x) => cell.left + (x - MARGIN_PIXELS) / zoomX;
    const toPageY = (y) => cell.top + 0.55 * height + (y - STRIP_HEIGHT / 2) / zoomY;
    const strip = resample(ink, {
        width: Math.ceil(widthOf(cell) * zoomX) + 2 * MARGIN_PIXELS,
        height: STRIP_HEIGHT,
        toSource: (x, y) => ({ x: toPageX(x), y: toPageY(y) }),
    });

    const [darkest] = shadeQuantiles(ink, cell, [0.01]);
    for (let y = 0; y < strip.height; y++) {
        const isOwnRow =
            toPageY(y) > cell.top - ACCENTS * height && toPageY(y) < cell.bottom + TAILS * height;
        for (let x = 0, at = y * strip.width; x < strip.width; x++, at++) {
            const isOwn = isOwnRow && Math.min(x, strip.width - x) > MARGIN_PIXELS - BESIDE * height * zoomX;
            strip.data[at] = isOwn ? (255 * (strip.data[at] - darkest)) / (245 - darkest) : 255;
        }
    }
    return { ...strip, toPageX };
}
