const MOST_ZOOM = 6;

// As shares of the page's width.
const MARGIN = 0.012;
const OVERLAP = 0.06;
const WIDEST_PIECE = 0.6;
const NARROWEST_PIECE = 0.45;
const TALLEST_PIECE = 0.14;
const TILL_ROLL_SHAPE = 0.5;

const within = (value, least, most) => Math.min(Math.max(value, least), most);

/**
 * How to show a line's `region` in a box `width` wide. A row across a sheet of paper would be too small to
 * read, so it is folded into two pieces that overlap. Gives the page's `size`, the `top` and `height` of the
 * cut, and the `lefts` of its pieces.
 */
export function cutStrip(page, region, width) {
    const isRoll = page.width / page.height < TILL_ROLL_SHAPE;
    const span = region.right - region.left + 2 * MARGIN;
    const isFolded = !isRoll && span > WIDEST_PIECE;
    const piece = Math.max(isFolded ? (span + OVERLAP) / 2 : span, isRoll ? 1 : NARROWEST_PIECE);
    const size = { width: width / piece, height: (width / piece) * (page.height / page.width) };
    const first = isRoll ? 0 : (region.left - MARGIN) * size.width;
    const margin = (MARGIN * size.width) / 3;
    const height = (region.bottom - region.top) * size.height + 2 * margin;
    return {
        size,
        top: region.top * size.height - margin,
        height: Math.min(height, isRoll ? width / 2 : TALLEST_PIECE * size.width),
        lefts: isFolded ? [first, first + (span - piece) * size.width] : [first],
    };
}

/** The largest size in the shape of `picture` that fits in `frame`. */
export function fitInside(picture, frame) {
    const scale = Math.min(frame.width / picture.width, frame.height / picture.height);
    return { width: picture.width * scale, height: picture.height * scale };
}

/** A view `{ scale, x, y }` after zooming by `factor` around a point, which is measured from the centre. */
export function zoomAround(view, factor, point = { x: 0, y: 0 }) {
    const scale = within(view.scale * factor, 1, MOST_ZOOM);
    const moved = (axis) => point[axis] - ((point[axis] - view[axis]) * scale) / view.scale;
    return { scale, x: moved('x'), y: moved('y') };
}

/** The nearest view that leaves no gap between a zoomed page and its frame. */
export function keepInFrame({ scale, x, y }, size, frame) {
    const slack = (side) => Math.max(0, (size[side] * scale - frame[side]) / 2);
    return {
        scale,
        x: within(x, -slack('width'), slack('width')),
        y: within(y, -slack('height'), slack('height')),
    };
}
