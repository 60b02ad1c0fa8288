import { group, median } from 'd3-array';
import { centreOf, middleOf } from '../table/page/geometry.js';
import { isNonsense } from './legibility.js';

const FEWEST_LANDMARKS = 5;

/** Pairs of a word that stands once among the first words and once among the second. */
function landmarksOf(...readings) {
    const [first, second] = readings.map((words) => group(words, ({ text }) => text));
    return [...first]
        .map(([text, some]) => [...some, ...(second.get(text) ?? [])])
        .filter((pair) => pair.length === 2 && second.has(pair[0].text));
}

/** The straight line that takes a place among the first words of the pairs to its place among the second. */
function fitAlong(placeOf, pairs) {
    const points = pairs.map((pair) => pair.map(placeOf)).sort(([a], [b]) => a - b);
    const half = Math.ceil(points.length / 2);
    const slope = median(
        points.slice(half),
        ([from, to], at) => (to - points[at][1]) / (from - points[at][0]),
    );
    const shift = median(points, ([from, to]) => to - slope * from);
    return (place) => slope * place + shift;
}

const touch = (a, b) => a.left < b.right && b.left < a.right && middleOf(a) > b.top && middleOf(a) < b.bottom;

/** A text page with the words that only OCR saw on it, such as those of its stationery, set in their places. */
export function withSeenWords(page, seen) {
    const exact = page.words.filter((word) => !isNonsense(word));
    const pairs = landmarksOf(seen.words, exact);
    if (pairs.length < FEWEST_LANDMARKS) return page;
    const [x, y] = [centreOf, middleOf].map((placeOf) => fitAlong(placeOf, pairs));
    const added = seen.words
        .map(({ text, confidence, left, top, right, bottom }) => ({
            text,
            confidence,
            left: x(left),
            top: y(top),
            right: x(right),
            bottom: y(bottom),
            isSeen: true,
        }))
        .filter(
            (word) =>
                word.right > word.left &&
                word.bottom > word.top &&
                !exact.some((other) => touch(word, other)),
        );
    return { ...page, words: [...exact, ...added] };
}
