import { heightOf, overlap, widthOf } from '../../table/page/geometry.js';

/** A box's width in its own heights. */
export const lengthOf = (box) => widthOf(box) / heightOf(box);

export function grow({ left, top, right, bottom }, sideways, upAndDown) {
    return {
        left: left - sideways,
        top: top - upAndDown,
        right: right + sideways,
        bottom: bottom + upAndDown,
    };
}

/** How many rows two boxes have in common. */
export const sharedRows = (a, b) => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

/** In the row's letter heights. */
const ROW_LEEWAY = { bottom: 0.25, top: 0.35 };

/** Whether a box has the baseline of a row's text and about its height. */
export const standsIn = (row, box) =>
    Math.abs(row.bottom - box.bottom) <= ROW_LEEWAY.bottom * heightOf(row) &&
    Math.abs(row.top - box.top) <= ROW_LEEWAY.top * heightOf(row);

export const intersect = (a, b) => overlap(a, b) > 0 && sharedRows(a, b) > 0;
