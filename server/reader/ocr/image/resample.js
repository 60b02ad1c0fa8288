import { blankRaster } from './raster.js';

/** The mapping is computed at every this many pixels of a row, and taken as straight in between. */
const SPAN = 16;
const PHASES = 64;

/** Catmull-Rom weights of four neighbours, for each position between two pixels. */
const WEIGHTS = Float32Array.from({ length: PHASES * 4 }, (_, i) => {
    const distance = Math.abs((i >> 2) / PHASES + 1 - (i & 3));
    return distance < 1
        ? 1.5 * distance ** 3 - 2.5 * distance ** 2 + 1
        : -0.5 * distance ** 3 + 2.5 * distance ** 2 - 4 * distance + 2;
});

function shadeAt({ width, height, data }, x, y, outside) {
    if (!(x >= 1 && y >= 1 && x < width - 2 && y < height - 2)) {
        if (outside !== undefined) return outside;
        const nearest = (value, size) => Math.min(size - 1, Math.max(0, Math.round(value)));
        return data[nearest(y, height) * width + nearest(x, width)];
    }
    const across = ((x * PHASES) & (PHASES - 1)) * 4;
    const down = ((y * PHASES) & (PHASES - 1)) * 4;
    let shade = 0;
    for (let row = 0, at = ((y | 0) - 1) * width + (x | 0) - 1; row < 4; row++, at += width) {
        shade +=
            WEIGHTS[down + row] *
            (WEIGHTS[across] * data[at] +
                WEIGHTS[across + 1] * data[at + 1] +
                WEIGHTS[across + 2] * data[at + 2] +
                WEIGHTS[across + 3] * data[at + 3]);
    }
    return shade;
}

/**
 * Draws a view of a raster. A view is `{ width, height, toSource }`, where `toSource(x, y)` gives the point
 * of the raster that shows at x, y. Bicubic, since anything softer costs small print its decimal marks.
 * Beyond the raster lies the shade `outside`, or else that of its nearest pixel.
 */
export function resample(source, { width, height, toSource }, outside) {
    const target = blankRaster(width, height);
    for (let y = 0; y < height; y++) {
        let from = toSource(0.5, y + 0.5);
        for (let start = 0; start < width; start += SPAN) {
            const to = toSource(start + SPAN + 0.5, y + 0.5);
            const stepX = (to.x - from.x) / SPAN;
            const stepY = (to.y - from.y) / SPAN;
            for (let i = 0, count = Math.min(SPAN, width - start); i < count; i++) {
                target.data[y * width + start + i] = shadeAt(
                    source,
                    from.x + i * stepX - 0.5,
                    from.y + i * stepY - 0.5,
                    outside,
                );
            }
            from = to;
        }
    }
    return target;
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
