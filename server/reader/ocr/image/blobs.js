function rootOf(run) {
    while (run.parent) {
        run.parent = run.parent.parent ?? run.parent;
        run = run.parent;
    }
    return run;
}

function runsOfRow({ width, data }, y, darkerThan) {
    const runs = [];
    for (let x = 0, row = y * width; x < width; x++) {
        if (data[row + x] >= darkerThan) continue;
        const left = x;
        while (x < width && data[row + x] < darkerThan) x++;
        runs.push({ y, left, right: x, parent: null });
    }
    return runs;
}

function joinTouching(above, below) {
    for (let a = 0, b = 0; a < above.length && b < below.length;) {
        if (above[a].left <= below[b].right && below[b].left <= above[a].right) {
            const [upper, lower] = [rootOf(above[a]), rootOf(below[b])];
            if (upper !== lower) lower.parent = upper;
        }
        if (above[a].right < below[b].right) a++;
        else b++;
    }
}

/** The connected dark areas of a raster, each as its box and its runs of pixels, `{ y, left, right }`. */
export function findBlobs(raster, darkerThan) {
    const rows = [];
    for (let y = 0; y < raster.height; y++) {
        rows.push(runsOfRow(raster, y, darkerThan));
        if (y > 0) joinTouching(rows[y - 1], rows[y]);
    }
    const blobs = new Map();
    for (const run of rows.flat()) {
        const root = rootOf(run);
        if (!blobs.has(root)) blobs.set(root, { left: run.left, top: run.y, right: 0, bottom: 0, runs: [] });
        const blob = blobs.get(root);
        blob.left = Math.min(blob.left, run.left);
        blob.right = Math.max(blob.right, run.right);
        blob.bottom = run.y + 1;
        blob.runs.push(run);
    }
    return [...blobs.values()];
}

/** The bar with the same centre and spread as a blob: `{ x, y, angle, length, thickness }`. */
export function barOf({ runs }) {
    let [area, sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
    for (const run of runs) {
        const [size, x, y] = [run.right - run.left, (run.left + run.right) / 2, run.y + 0.5];
        area += size;
        sumX += size * x;
        sumY += size * y;
        sumXX += size * (x * x + (size * size) / 12);
        sumXY += size * x * y;
        sumYY += size * (y * y + 1 / 12);
    }
    const [x, y] = [sumX / area, sumY / area];
    const [xx, xy, yy] = [sumXX / area - x * x, sumXY / area - x * y, sumYY / area - y * y];
    const elongation = Math.hypot(xx - yy, 2 * xy);
    return {
        x,
        y,
        angle: Math.atan2(2 * xy, xx - yy) / 2,
        length: Math.sqrt(6 * (xx + yy + elongation)),
        thickness: Math.sqrt(6 * (xx + yy - elongation)),
    };
}
