import { findCells } from './cells/index.js';
import { releaseDetector } from './engines/detector.js';
import { releaseRecogniser, warmUpRecogniser } from './engines/recogniser.js';
import { decodeRaster, shadeQuantiles, toSharp, wholeOf } from './image/raster.js';
import { straighten } from './straighten/index.js';
import { readCells } from './text/index.js';

const MAX_PHOTO_PIXELS = 6_000_000;
const MAX_BRIGHTENING = 3;

async function pageOf(raster) {
    const [paper] = shadeQuantiles(raster, wholeOf(raster), [0.9]);
    const picture = await toSharp(raster)
        .linear(Math.min(MAX_BRIGHTENING, 255 / paper))
        .jpeg()
        .toBuffer();
    return { width: raster.width, height: raster.height, origin: 'ocr', words: [], picture };
}

/**
 * Reads a JPEG, PNG or WebP of a page into words, `{ text, left, top, right, bottom, confidence }`. Their
 * boxes are pixels of `picture`, a JPEG of the page turned upright and straightened.
 */
export async function readPicture(bytes) {
    warmUpRecogniser();
    const photo = await decodeRaster(bytes, MAX_PHOTO_PIXELS);
    const straightened = await straighten(photo);
    if (!straightened) return pageOf(photo);
    const [page, words] = await Promise.all([pageOf(straightened.page), readCells(findCells(straightened))]);
    return { ...page, words };
}

/** Releases the engines. The next picture loads them again. */
export async function closeOcr() {
    await Promise.all([releaseDetector(), releaseRecogniser()]);
}
