/** No more than `most` of the items, evenly spread. */
export function thinnedOut(items, most) {
    const step = Math.max(1, items.length / most);
    return items.filter((_, index) => index % step < 1);
}
