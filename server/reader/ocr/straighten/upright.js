import { mapText, MAX_DETECTOR_PIXELS, textCores } from '../engines/detector.js';
import { barOf } from '../image/blobs.js';
import { zoomToFit } from '../image/raster.js';
import { resample, turnedView } from '../image/resample.js';
import { measureLines } from './lines.js';
import { findPose } from './pose.js';

/** The page is scaled to have letters of about this height in pixels, as far as its size allows. */
const PAGE = { letterHeight: 15, maxPixels: 4_000_000 };
const DETECTOR = { letterHeight: 11, maxPixels: MAX_DETECTOR_PIXELS };
/** A glance is enough, unless its letters have fewer pixels than this or prove much smaller than they seemed. */
const GLANCE = { pixels: 750_000, smallestLetters: 3.5, worstGuess: 0.75 };
const CLOSE_LOOK = { pixels: MAX_DETECTOR_PIXELS, smallestLetters: 0, worstGuess: 0 };

const zoomFor = (size, letterHeight, wanted) =>
    Math.min(wanted.letterHeight / letterHeight, zoomToFit(size, wanted.maxPixels));

async function turnAfter(photo, { pixels, smallestLetters, worstGuess }) {
    const poseZoom = Math.min(1, zoomToFit(photo, pixels));
    const pose = await findPose(photo, poseZoom);
    if (!pose || pose.letterHeight * poseZoom < smallestLetters) return null;

    const zoom = zoomFor(pose.frame, pose.letterHeight, PAGE);
    const guess = pose.letterHeight * zoom;
    const view = turnedView(pose.frame, zoom);
    const page = resample(photo, view);
    const map = await mapText(page, zoomFor(page, guess, DETECTOR));
    const cores = textCores(map);
    const letterHeight = measureLines(page, cores.map(barOf))?.letterHeight;
    return letterHeight > worstGuess * guess ? { view, page, map, cores, letterHeight } : null;
}

/**
 * Turns a photo the right way up, crops it to its text and scales it to a standard size of letter. Gives that
 * `view`, the `page` drawn from it, its text `map`, the map's `cores` and the `letterHeight`, or null for no text.
 */
export async function turnUpright(photo) {
    return (await turnAfter(photo, GLANCE)) ?? turnAfter(photo, CLOSE_LOOK);
}
