export const widthOf = ({ left, right }) => right - left;

export const heightOf = ({ top, bottom }) => bottom - top;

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

/** In letter heights. */
const BASELINE_LEEWAY = 0.25;

export const shareBaseline = (a, b) =>
    Math.abs(a.bottom - b.bottom) <= BASELINE_LEEWAY * Math.max(heightOf(a), heightOf(b));

export const overlap = (a, b) => gapBetween(a, b) < 0 && sharedRows(a, b) > 0;
