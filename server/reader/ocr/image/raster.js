import sharp from 'sharp';

/** A raster is a grey picture, `{ width, height, data }`, with one byte a pixel and 0 for black. */
export function blankRaster(width, height) {
    return { width, height, data: new Uint8ClampedArray(width * height) };
}

export async function fromSharp(pipeline) {
    const { data, info } = await pipeline.greyscale().raw().toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, data: new Uint8ClampedArray(data) };
}

export function toSharp({ width, height, data }) {
    return sharp(data, { raw: { width, height, channels: 1 } }).toColourspace('b-w');
}

export const zoomToFit = ({ width, height }, pixels) => Math.sqrt(pixels / (width * height));

/** Decodes a picture the way a viewer shows it, shrunk to `maxPixels` if it has more. */
export async function decodeRaster(bytes, maxPixels) {
    const picture = sharp(bytes, { autoOrient: true, failOn: 'error' });
    const { width, height } = (await picture.metadata()).autoOrient;
    const scale = Math.min(1, zoomToFit({ width, height }, maxPixels));
    return fromSharp(picture.flatten({ background: 'white' }).resize(Math.ceil(width * scale)));
}

export function resize(raster, width, height, kernel = 'lanczos3') {
    return fromSharp(toSharp(raster).resize(width, height, { fit: 'fill', kernel }));
}

/** Swaps x and y, so that code written for rows serves columns too. */
export function transpose({ width, height, data }) {
    const swapped = blankRaster(height, width);
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) swapped.data[x * height + y] = data[y * width + x];
    }
    return swapped;
}

export const wholeOf = ({ width, height }) => ({ left: 0, top: 0, right: width, bottom: height });

/** The whole pixels of a box that lie on the raster. */
export function clip({ width, height }, { left, top, right, bottom }) {
    return {
        left: Math.max(0, Math.round(left)),
        top: Math.max(0, Math.round(top)),
        right: Math.min(width, Math.round(right)),
        bottom: Math.min(height, Math.round(bottom)),
    };
}

export function whiten(raster, box) {
    const { left, top, right, bottom } = clip(raster, box);
    for (let y = top; y < bottom; y++) {
        raster.data.fill(255, y * raster.width + left, y * raster.width + right);
    }
}

// Shared, since making one for each of a page's thousands of boxes takes longer than the counting.
const counts = new Uint32Array(256);

/** The shades below which the given shares of a box's pixels lie. */
export function shadeQuantiles(raster, box, shares) {
    const { left, top, right, bottom } = clip(raster, box);
    const { width, data } = raster;
    counts.fill(0);
    for (let y = top; y < bottom; y++) {
        for (let at = y * width + left, end = y * width + right; at < end; at++) counts[data[at]]++;
    }
    return shares.map((share) => {
        let toPass = share * (right - left) * (bottom - top);
        return counts.findIndex((count) => (toPass -= count) <= 0);
    });
}
