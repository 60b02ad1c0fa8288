export const widthOf = ({ left, right }) => right - left;

export const heightOf = ({ top, bottom }) => bottom - top;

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

/** The space between two boxes along x; negative where they overlap. */
export const gapBetween = (a, b) => Math.max(a.left, b.left) - Math.min(a.right, b.right);

/** How many rows two boxes have in common. */
export const sharedRows = (a, b) => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

/** In the row's letter heights. */
const ROW_LEEWAY = { bottom: 0.25, top: 0.35 };

/** Whether a box has the baseline of a row's text and about its height. */
export const standsIn = (row, box) =>
    Math.abs(row.bottom - box.bottom) <= ROW_LEEWAY.bottom * heightOf(row) &&
    Math.abs(row.top - box.top) <= ROW_LEEWAY.top * heightOf(row);

export const overlap = (a, b) => gapBetween(a, b) < 0 && sharedRows(a, b) > 0;
