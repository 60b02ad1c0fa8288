import { group, median } from 'd3-array';

const FEWEST_TWINS = 15;
// Shares of the page's longer side.
const LEAST_SHIFT = 0.25;
const SLACK = 0.003;

/** Some firms print the original and its copy on one sheet, to be cut apart. Gives the words without the copy. */
export function withoutCopyBeside(words, { width, height }) {
    const side = Math.max(width, height);
    const byText = group(words, ({ text }) => text);
    const pairs = [...byText.values()].filter((same) => same.length === 2);
    const [right, down] = ['left', 'top'].map((edge) =>
        median(pairs, ([a, b]) => Math.abs(b[edge] - a[edge])),
    );
    if (pairs.length < Math.max(FEWEST_TWINS, byText.size / 2) || right + down < LEAST_SHIFT * side) {
        return words;
    }

    const hasTwin = (word, direction) =>
        byText
            .get(word.text)
            .some(
                ({ left, top }) =>
                    Math.hypot(left - word.left - direction * right, top - word.top - direction * down) <
                    SLACK * side,
            );
    const kept = words.filter((word) => !hasTwin(word, -1));
    // The halves may differ in their marks, such as "1st copy", but in no figure.
    const figures = kept.filter((word) => /^[\d.,]+$/.test(word.text) && !hasTwin(word, 1));
    return figures.length > 2 ? words : kept;
}
