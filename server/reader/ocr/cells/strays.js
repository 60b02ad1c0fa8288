import { median } from 'd3-array';
import { heightOf, overlap, widthOf } from '../../table/page/geometry.js';
import { findBlobs } from '../image/blobs.js';
import { shadeQuantiles } from '../image/raster.js';
import { sharedRows } from './boxes.js';

/** A stray must be this dark, as a share of the usual ink, which keeps out print showing through the sheet. */
const MIN_DARKNESS = 0.5;
/** In letter heights. */
const HEIGHT = { min: 0.5, max: 1.5 };
const MIN_WIDTH = 0.1;
/** Specks and pen ticks seldom have the height and the baseline of the print beside them. */
const MIN_SHARE_OF_ROW = 0.68;
const MAX_OFF_BASELINE = 0.35;
/** More are the grain of a table top, and would take longer to read than the page. */
const MOST_STRAYS = 600;

/** The separate blots of a page's ink. */
export function findMarks(ink, boxes) {
    const usualInk = median(boxes, (box) => shadeQuantiles(ink, box, [0.05])[0]) ?? 0;
    return findBlobs(ink, 255 - MIN_DARKNESS * (255 - usualInk));
}

/** Marks the size of a letter that the detector passed over, such as a quantity "1" alone in its column. */
export function findStrays(marks, boxes, letterHeight) {
    const strays = marks
        .filter((mark) => {
            const height = heightOf(mark);
            if (height < HEIGHT.min * letterHeight || height > HEIGHT.max * letterHeight) return false;
            if (widthOf(mark) < MIN_WIDTH * letterHeight) return false;
            const row = boxes.filter((box) => sharedRows(box, mark) > height / 2);
            const suitsRow = row.some(
                (box) =>
                    height > MIN_SHARE_OF_ROW * heightOf(box) &&
                    Math.abs(box.bottom - mark.bottom) < MAX_OFF_BASELINE * height,
            );
            return suitsRow && row.every((box) => overlap(box, mark) < widthOf(mark));
        })
        .map(({ left, top, right, bottom }) => ({ left, top, right, bottom, isStray: true }));
    return strays.length > MOST_STRAYS ? [] : strays;
}
