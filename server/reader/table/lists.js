export const sum = (items, valueOf = Number) =>
    items.reduce((total, item, at) => total + valueOf(item, at), 0);

export const countOf = (items, passes) => sum(items, (item, at) => (passes(item, at) ? 1 : 0));

/** The share of the items that pass, and 0 when there are none. */
export const shareOf = (items, passes) => (items.length ? countOf(items, passes) / items.length : 0);

export const mean = (items, valueOf) => (items.length ? sum(items, valueOf) / items.length : 0);

export const mostOf = (items, passes) => shareOf(items, passes) > 0.5;

export const median = (values) => values.toSorted((a, b) => a - b)[Math.floor((values.length - 1) / 2)];

/** How often each value occurs. */
export function tally(values) {
    const counts = new Map();
    for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
    return counts;
}

/** The first item with the highest score. */
export function best(items, scoreOf) {
    let winner;
    let highest = -Infinity;
    items.forEach((item, at) => {
        const score = scoreOf(item, at);
        if (score > highest) [winner, highest] = [item, score];
    });
    return winner;
}

/** At most `most` items, taken evenly, so that a search over them costs the same for any length of table. */
export const sample = (items, most) =>
    items.length <= most
        ? items
        : Array.from({ length: most }, (_, at) => items[Math.floor((at * items.length) / most)]);

/** Cuts a list before each item for which `startsRun(item, previous)` holds. */
export function splitRuns(items, startsRun) {
    const runs = [];
    items.forEach((item, at) => {
        if (at === 0 || startsRun(item, items[at - 1])) runs.push([]);
        runs.at(-1).push(item);
    });
    return runs;
}

export function takeWhile(items, passes) {
    const end = items.findIndex((item, at) => !passes(item, at));
    return end < 0 ? items : items.slice(0, end);
}
