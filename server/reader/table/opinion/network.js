import { sum } from '../lists.js';

export const WEIGHTS_FILE = new URL('./weights.tsv', import.meta.url);
// The file has a row for each part and then for each trait: its name, and its weights in thousandths.
export const WEIGHT_SCALE = 1000;
export const WIDTH = 32;

/** What a token can be. A code or name stands above, beside or below its item's main row. */
export const PARTS = ['other', 'quantity', 'code-1', 'code0', 'code1', 'name-1', 'name0', 'name1'];

export const weightsIn = (text) =>
    new Map(
        text
            .trimEnd()
            .split('\n')
            .map((line) => line.split('\t'))
            .map(([name, ...weights]) => [
                name,
                new Float32Array(weights.map((weight) => weight / WEIGHT_SCALE)),
            ]),
    );

/** The hidden layer: the sum of the traits' weights. */
export function summed(vectors) {
    const hidden = new Float32Array(WIDTH);
    for (const vector of vectors) for (let at = 0; at < WIDTH; at += 1) hidden[at] += vector[at];
    return hidden;
}

/** The chance of each of `PARTS`. */
export function chancesOf(hidden, weights) {
    const scores = PARTS.map((part) => {
        const output = weights.get(part);
        let score = 0;
        for (let at = 0; at < WIDTH; at += 1) if (hidden[at] > 0) score += output[at] * hidden[at];
        return score;
    });
    const highest = Math.max(...scores);
    const odds = scores.map((score) => Math.exp(score - highest));
    const total = sum(odds);
    return odds.map((one) => one / total);
}
