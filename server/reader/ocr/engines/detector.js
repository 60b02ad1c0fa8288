import { findBlobs } from '../image/blobs.js';
import { evenlyLit } from '../image/lighting.js';
import { blankRaster, resize } from '../image/raster.js';
import { detectorModel } from '../networks/index.js';
import { loadNetwork } from './network.js';
import { onDemand } from './onDemand.js';
import { THREADS } from './threads.js';

/** The detector needs about 200 MB for each million pixels. */
export const MAX_DETECTOR_PIXELS = 2_200_000;
/** The detector takes sides that are multiples of this. */
const SIDE_STEP = 32;
const TEXT_CHANCE = 0.3;
const MIN_CORE_SIDE = 3;

const network = onDemand(
    () => loadNetwork(detectorModel(), THREADS),
    (loaded) => loaded.release(),
);

export const releaseDetector = network.release;

/** Looks at a page at `zoom` times its size. Gives a raster like it, dark along the middle of each run of text. */
export async function mapText(page, zoom) {
    const side = (length) => Math.max(1, Math.round((length * zoom) / SIDE_STEP)) * SIDE_STEP;
    const map = blankRaster(side(page.width), side(page.height));
    const seen = await evenlyLit(await resize(page, map.width, map.height));
    const { data: chances } = await (await network.get()).run(seen);
    for (let i = 0; i < chances.length; i++) map.data[i] = 255 * (1 - chances[i]);
    return resize(map, page.width, page.height, 'linear');
}

/** The blobs of a text map. Each is the core of a run of text, thinner and a little shorter than its ink. */
export function textCores(map) {
    return findBlobs(map, 255 * (1 - TEXT_CHANCE)).filter(
        ({ left, top, right, bottom }) => Math.min(right - left, bottom - top) >= MIN_CORE_SIDE,
    );
}
