/** Edges are looked for in upright slices of this many pixels, and followed from slice to slice. */
const SLICE = 8;
/** How much lighter it must get below an edge, as a share of the lighter side. */
const MIN_CONTRAST = 0.06;
const MIN_STEP = 6;
/** How far, in pixels, an edge may lie from where it was heading; more while its heading is unknown. */
const MAX_SWERVE = 1;
const MAX_FIRST_SWERVE = 2;
const MAX_SKIPPED_SLICES = 2;
const HEADING_POINTS = 5;
/** In letter heights. */
const MIN_LENGTH = 8;
const POINTS_PER_TIE = 5;
const SLACK = 0.4;

function edgesInSlice({ width, height, data }, left) {
    const shades = new Float32Array(height);
    for (let y = 0; y < height; y++) {
        let sum = 0;
        for (let x = left; x < left + SLICE; x++) sum += data[y * width + x];
        shades[y] = sum / SLICE;
    }
    const edges = [];
    for (let y = 2; y < height - 2; y++) {
        const step = shades[y + 1] - shades[y - 1];
        if (step < MIN_STEP || step < MIN_CONTRAST * shades[y + 1]) continue;
        const before = shades[y] - shades[y - 2];
        const after = shades[y + 2] - shades[y];
        if (step > before && step >= after) {
            edges.push(y + 0.5 + (before - after) / (2 * (before - 2 * step + after)));
        }
    }
    return edges;
}

/** Takes the edge that continues a trail out of `edges` and adds it to the trail. */
function extend(trail, edges, x) {
    const last = trail.at(-1);
    const earlier = trail.at(-HEADING_POINTS) ?? trail[0];
    const expected = last.y + (x - last.x) * ((last.y - earlier.y) / (last.x - earlier.x) || 0);
    const swerve = trail.length === 1 ? MAX_FIRST_SWERVE : MAX_SWERVE;
    const at = edges.findIndex((y) => Math.abs(y - expected) < swerve);
    if (at >= 0) trail.push({ x, y: edges.splice(at, 1)[0] });
}

function followEdges(page) {
    const trails = [];
    let open = [];
    for (let left = 0; left + SLICE <= page.width; left += SLICE) {
        const x = left + SLICE / 2;
        const edges = edgesInSlice(page, left);
        for (const trail of open) extend(trail, edges, x);
        const started = edges.map((y) => [{ x, y }]);
        trails.push(...started);
        const mayGoOn = (trail) =>
            x - trail.at(-1).x <= (trail.length < HEADING_POINTS ? 0 : MAX_SKIPPED_SLICES * SLICE);
        open = [...open.filter(mayGoOn), ...started];
    }
    return trails;
}

/** Ties along the lower edges of a page's roughly horizontal rules and bands. */
export function ruleTies(page, letterHeight) {
    return followEdges(page)
        .filter((trail) => trail.length * SLICE >= MIN_LENGTH * letterHeight)
        .flatMap((trail) => {
            const knots = trail.slice(1, -1).filter((_, index) => index % POINTS_PER_TIE === 0);
            return knots.slice(1).map((to, index) => ({ from: knots[index], to, slack: SLACK }));
        });
}
