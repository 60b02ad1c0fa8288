import { shareOf } from '../lists.js';

const LEAST_SHARE_RULED = 0.9;

const ordersIn = ({ row }) => row.tokens.flatMap(({ order }) => order ?? []);
const firstDrawn = (entry) => Math.min(...ordersIn(entry));
const lastDrawn = (entry) => Math.max(...ordersIn(entry));
const isDrawnAmid = (entry, item) =>
    item && firstDrawn(item) < firstDrawn(entry) && firstDrawn(entry) < lastDrawn(item);

/** A program that draws cell after cell draws an item's wrapped rows in the midst of its main one. */
function byDrawing({ upper, lower, between }) {
    const first = between.findIndex((entry) => isDrawnAmid(entry, lower));
    return {
        least: first < 0 ? 0 : between.length - first,
        most: between.length - 1 - between.findLastIndex((entry) => isDrawnAmid(entry, upper)),
    };
}

const ruledPlaces = ({ lower, between }) =>
    [...between, ...(lower ? [lower] : [])].flatMap(({ row }, at) =>
        row.isRuledOff ? between.length - at : [],
    );

function byRules(gap) {
    const places = ruledPlaces(gap);
    return { least: places.at(-1) ?? 0, most: places[0] ?? Infinity };
}

/** For each gap, the `least` and `most` rows that the lower item can have, going by how the table is drawn. */
export function boundsOf(gaps) {
    const inner = gaps.filter(({ upper, lower }) => upper && upper.row.page === lower?.row.page);
    const sources = [
        ...(inner.every(({ upper, lower }) => lastDrawn(upper) < firstDrawn(lower)) ? [byDrawing] : []),
        ...(shareOf(inner, (gap) => ruledPlaces(gap).length) >= LEAST_SHARE_RULED ? [byRules] : []),
    ];
    return gaps.map((gap) => {
        const bounds = sources.map((source) => source(gap));
        const most = Math.min(gap.up.length, ...bounds.map((bound) => bound.most));
        return { most, least: Math.min(most, Math.max(0, ...bounds.map((bound) => bound.least))) };
    });
}
