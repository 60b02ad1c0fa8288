import { greatest, max, min, pairs, range, sort } from 'd3-array';

/** Gutters are looked for at this many places across the page. */
const PLACES = 12;
/** In letter heights. */
const MIN_WIDTH = 10;
const SAME_ROW = 0.8;
const MATCHING = 0.3;
const MIN_DRIFT = 0.5;
const SLACK = 0.15;
/** In row pitches. More would let a chance match outvote rows that are nearly level already. */
const MAX_DRIFT = 0.8;
const MIN_ROWS = 4;
const MIN_MATCHED = 0.7;

/** Of each row on one side of a gutter, the point nearest to it. */
function edgeOf(points, x) {
    const hides = (point, other) =>
        Math.abs(other.level - point.level) < SAME_ROW && Math.abs(other.x - x) < Math.abs(point.x - x);
    const nearest = points.filter((point) => !points.some((other) => hides(point, other)));
    return sort(nearest, ({ level }) => level);
}

function matchRows(left, right, drift) {
    return right.flatMap((to) => {
        const from = left.find(({ level }) => Math.abs(level + drift - to.level) < MATCHING);
        return from ? [{ from, to }] : [];
    });
}

function tiesAcross(points, x) {
    const [left, right] = [-1, 1].map((side) =>
        edgeOf(
            points.filter((point) => side * (point.x - x) > 0),
            x,
        ),
    );
    const rows = Math.min(left.length, right.length);
    if (rows < MIN_ROWS || min(right, (point) => point.x) - max(left, (point) => point.x) < MIN_WIDTH) {
        return [];
    }

    const pitch = min(
        [left, right].flatMap((side) => pairs(side, (above, below) => below.level - above.level)),
    );
    const drifts = left.flatMap((from) => right.map((to) => to.level - from.level));
    const possible = sort(
        drifts.filter((drift) => Math.abs(drift) < MAX_DRIFT * pitch),
        (drift) => Math.abs(drift),
    );
    const drift = greatest(possible, (each) => matchRows(left, right, each).length) ?? 0;
    const ties = matchRows(left, right, drift);
    return Math.abs(drift) > MIN_DRIFT && ties.length >= Math.max(MIN_ROWS, MIN_MATCHED * rows) ? ties : [];
}

/**
 * Paper can bend unseen in the wide blank between descriptions and figures, until a row's nearest neighbour
 * belongs to the next row. This ties the two sides together in the way that leaves the fewest rows over.
 */
export function gutterTies(pieces, directions, field, letterHeight) {
    const levelOf = (point) => field.levelOf(point) / letterHeight;
    const points = pieces.map((piece) => ({ ...piece, level: levelOf(piece) }));
    const width = max(points, ({ x }) => x);
    return range(width / PLACES, width, width / PLACES)
        .flatMap((x) => {
            // Text or a rule that crosses the gutter shows the bend there, and ends a stretch of it.
            const crossings = directions
                .filter(({ from, to }) => from.x < x && to.x >= x)
                .map(({ from }) => levelOf(from));
            return pairs([-Infinity, ...sort(crossings), Infinity]).flatMap(([top, bottom]) =>
                tiesAcross(
                    points.filter(({ level }) => level > top && level < bottom),
                    x,
                ),
            );
        })
        .map((tie) => ({ ...tie, slack: SLACK * letterHeight }));
}
