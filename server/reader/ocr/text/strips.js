import { heightOf, widthOf } from '../../table/page/geometry.js';
import { blankRaster, shadeQuantiles } from '../image/raster.js';
import { resample } from '../image/resample.js';
import { wideningOf } from './widening.js';

/** In the cell's heights: how far accents and tails reach, and how much of the paper beside it is drawn. */
const ACCENTS = 0.35;
const TAILS = 0.35;
const BESIDE = 0.15;
/** The point of a cell, from its top, that lies in the middle of the strip. */
const MIDDLE = 0.53;
/** Ink lighter than this is the paper's grain. */
const PAPER = 245;

function draw(strip, ink, { cell, start, zoomX, zoomY }) {
    const height = heightOf(cell);
    const beside = Math.floor(BESIDE * height * zoomX);
    const toPageY = (y) => cell.top + MIDDLE * height + (y - strip.height / 2) / zoomY;
    const { width, data } = resample(ink, {
        width: Math.ceil(widthOf(cell) * zoomX) + 2 * beside,
        height: strip.height,
        toSource: (x, y) => ({ x: cell.left + (x - beside) / zoomX, y: toPageY(y) }),
    });
    const [darkest] = shadeQuantiles(ink, cell, [0.01]);
    for (let y = 0; y < strip.height; y++) {
        if (toPageY(y) < cell.top - ACCENTS * height || toPageY(y) > cell.bottom + TAILS * height) continue;
        for (let x = 0; x < width; x++) {
            strip.data[y * strip.width + start - beside + x] =
                (255 * (data[y * width + x] - darkest)) / (PAPER - darkest);
        }
    }
}

/**
 * Sets cells side by side on white strips, at full contrast, `gap` pixels apart and up to `length` pixels a
 * strip. Their letters take up `fill` of the strip's height and are `stretch` times as wide as printed. A strip
 * is a raster whose `placeAt(x)` gives the `cell` set there and `toPageX`, which leads back to the page.
 */
export function* setOnStrips(ink, cells, { height, fill, stretch, gap, length }) {
    const lines = [];
    for (const cell of cells) {
        const zoomY = (fill * height) / heightOf(cell);
        const zoomX = zoomY * stretch * wideningOf(ink, cell);
        const width = Math.ceil(widthOf(cell) * zoomX) + gap;
        if (!lines.length || lines.at(-1).width + width > length) lines.push({ width: 0, places: [] });
        const line = lines.at(-1);
        const start = line.width + gap / 2;
        line.places.push({ cell, start, zoomX, zoomY, toPageX: (x) => cell.left + (x - start) / zoomX });
        line.width += width;
    }
    for (const { width, places } of lines) {
        const strip = blankRaster(width, height);
        strip.data.fill(255);
        for (const place of places) draw(strip, ink, place);
        const placeAt = (x) => places.findLast(({ start }) => start - gap / 2 <= x);
        yield { ...strip, cells: places.map(({ cell }) => cell), placeAt };
    }
}
