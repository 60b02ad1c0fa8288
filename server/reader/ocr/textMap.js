import { findBlobs } from './image/blobs.js';
import { blankRaster, resize } from './image/raster.js';
import { runDetector } from './models.js';

/** The detector takes sides that are multiples of this. */
const SIDE_STEP = 32;
const TEXT_CHANCE = 0.3;
const MIN_CORE_SIDE = 3;

/** A raster, about `zoom` times the page's size, that is dark along the middle of each run of text. */
export async function mapText(page, zoom) {
    const side = (length) => Math.max(1, Math.round((length * zoom) / SIDE_STEP)) * SIDE_STEP;
    const map = blankRaster(side(page.width), side(page.height));
    const { data: chances } = await runDetector(await resize(page, map.width, map.height));
    for (let i = 0; i < chances.length; i++) map.data[i] = 255 * (1 - chances[i]);
    return map;
}

/** The blobs of a text map. Each is the core of a run of text, thinner and a little shorter than its ink. */
export function textCores(map) {
    return findBlobs(map, 255 * (1 - TEXT_CHANCE)).filter(
        ({ left, top, right, bottom }) => Math.min(right - left, bottom - top) >= MIN_CORE_SIDE,
    );
}
