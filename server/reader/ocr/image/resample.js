import { blankRaster } from './raster.js';

/** The mapping is computed at every this many pixels of a row, and taken as straight in between. */
const SPAN = 32;
/** Positions are fixed-point numbers with this many parts to a pixel. */
const FRACTION_BITS = 10;
const PHASES = 1 << FRACTION_BITS;

/** Catmull-Rom weights of four neighbours, for each position between two pixels. */
const WEIGHTS = Float32Array.from({ length: PHASES * 4 }, (_, i) => {
    const distance = Math.abs((i >> 2) / PHASES + 1 - (i & 3));
    return distance < 1
        ? 1.5 * distance ** 3 - 2.5 * distance ** 2 + 1
        : -0.5 * distance ** 3 + 2.5 * distance ** 2 - 4 * distance + 2;
});

function bicubic(data, width, fixedX, fixedY) {
    const across = (fixedX & (PHASES - 1)) * 4;
    const down = (fixedY & (PHASES - 1)) * 4;
    const first = WEIGHTS[across];
    const second = WEIGHTS[across + 1];
    const third = WEIGHTS[across + 2];
    const fourth = WEIGHTS[across + 3];
    let at = ((fixedY >> FRACTION_BITS) - 1) * width + (fixedX >> FRACTION_BITS) - 1;
    let shade = 0;
    for (let row = 0; row < 4; row++, at += width) {
        shade +=
            WEIGHTS[down + row] *
            (first * data[at] + second * data[at + 1] + third * data[at + 2] + fourth * data[at + 3]);
    }
    return shade;
}

/** Draws `count` pixels into `target`, from index `start`, along the source's line between two points a SPAN apart. */
function drawSpan({ width, height, data }, { from, to, target, start, count }, outside, isRough) {
    const stepX = Math.round(((to.x - from.x) * PHASES) / SPAN) | 0;
    const stepY = Math.round(((to.y - from.y) * PHASES) / SPAN) | 0;
    let fixedX = Math.round((from.x - 0.5) * PHASES) | 0;
    let fixedY = Math.round((from.y - 0.5) * PHASES) | 0;
    for (let at = start; at < start + count; at++, fixedX += stepX, fixedY += stepY) {
        const x = (fixedX + (PHASES >> 1)) >> FRACTION_BITS;
        const y = (fixedY + (PHASES >> 1)) >> FRACTION_BITS;
        if (x > 1 && y > 1 && x < width - 2 && y < height - 2) {
            target[at] = isRough ? data[y * width + x] : bicubic(data, width, fixedX, fixedY);
        } else {
            target[at] = outside ?? data[within(y, height) * width + within(x, width)];
        }
    }
}

const within = (index, size) => Math.min(size - 1, Math.max(0, index));

/**
 * Draws a view of a raster. A view is `{ width, height, toSource }`, where `toSource(x, y)` gives the point of
 * the raster that shows at x, y. Beyond the raster lies the shade `outside`, or else that of its nearest pixel.
 * Unless `isRough`, it is bicubic, since anything softer costs small print its decimal marks.
 */
export function resample(source, { width, height, toSource }, { outside, isRough = false } = {}) {
    const drawn = blankRaster(width, height);
    for (let y = 0; y < height; y++) {
        let from = toSource(0.5, y + 0.5);
        for (let x = 0; x < width; x += SPAN) {
            const to = toSource(x + SPAN + 0.5, y + 0.5);
            const span = {
                from,
                to,
                target: drawn.data,
                start: y * width + x,
                count: Math.min(SPAN, width - x),
            };
            drawSpan(source, span, outside, isRough);
            from = to;
        }
    }
    return drawn;
}

/** The view of a rectangle with its centre at x, y, whose own x axis points along `angle`. */
export function turnedView({ x, y, angle, width, height }, zoom = 1) {
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    return {
        width: Math.max(1, Math.round(width * zoom)),
        height: Math.max(1, Math.round(height * zoom)),
        toSource(viewX, viewY) {
            const along = viewX / zoom - width / 2;
            const across = viewY / zoom - height / 2;
            return { x: x + along * cos - across * sin, y: y + along * sin + across * cos };
        },
    };
}
