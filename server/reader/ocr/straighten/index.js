import { textCores } from '../engines/detector.js';
import { shadeQuantiles, wholeOf } from '../image/raster.js';
import { resample } from '../image/resample.js';
import { flatView } from './flatView.js';
import { turnUpright } from './upright.js';

const NO_TEXT = 255;

/**
 * Redraws the text of a photo as if it had been scanned: right way up, rows level, columns upright. Gives that
 * page, the cores of its text and the height of its usual letters, or null when the photo shows no text.
 */
export async function straighten(photo) {
    const upright = await turnUpright(photo);
    if (!upright) return null;
    const { view, page, map, cores, letterHeight } = upright;
    const flat = flatView(page, cores, letterHeight);

    // The flat page is drawn from the photo itself, since every resampling blurs a little.
    const toPhoto = (flatX, flatY) => {
        const { x, y } = flat.toSource(flatX, flatY);
        return view.toSource(x, y);
    };
    const [paper] = shadeQuantiles(page, wholeOf(page), [0.6]);
    return {
        page: resample(photo, { ...flat, toSource: toPhoto }, { outside: paper }),
        cores: textCores(resample(map, flat, { outside: NO_TEXT, isRough: true })),
        letterHeight,
    };
}
