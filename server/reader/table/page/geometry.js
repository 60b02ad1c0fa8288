import { best, median } from '../lists.js';

export const centreOf = (box) => (box.left + box.right) / 2;
export const middleOf = (box) => (box.top + box.bottom) / 2;
export const widthOf = (box) => box.right - box.left;
export const heightOf = (box) => box.bottom - box.top;

/** How far two boxes overlap from left to right. A negative figure is the gap between them. */
export const overlap = (a, b) => Math.min(a.right, b.right) - Math.max(a.left, b.left);

export const sharesWidth = (a, b) => overlap(a, b) > Math.min(widthOf(a), widthOf(b)) / 2;

export function boxAround(boxes) {
    const around = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
    for (const box of boxes) {
        around.left = Math.min(around.left, box.left);
        around.top = Math.min(around.top, box.top);
        around.right = Math.max(around.right, box.right);
        around.bottom = Math.max(around.bottom, box.bottom);
    }
    return around;
}

/** How far one row of print is from another. Rows in a photo slope, so they are compared where both have words. */
export function distanceBetween(a, b) {
    const levelOf = (row, other) =>
        (row.isOcr && median(row.tokens.filter((token) => overlap(token, other) > 0).map(middleOf))) ||
        row.middle;
    return Math.abs(levelOf(a, b) - levelOf(b, a));
}

/** The one of `others` that overlaps a box most, if any does. */
export const mostOverlapping = (box, others) =>
    best(
        others.filter((other) => overlap(other, box) > 0),
        (other) => overlap(other, box),
    );
