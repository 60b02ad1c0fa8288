import { median } from '../lists.js';
import { boxAround, middleOf, overlap, widthOf } from './geometry.js';

// As a share of the text's width. A shorter rule underlines a word or a sum.
const SHORTEST_ROW_RULE = 0.5;

/** Text that overruns its cell is drawn in one go, so a rule in one of its spaces parts nothing. */
function partedAtRules(words, upright) {
    const level = median(words.map(middleOf));
    const crossing = upright.filter(({ top, bottom }) => top < level && level < bottom);
    const areParted = (before, word) =>
        before?.order !== word.order && crossing.some(({ left }) => before?.right < left && left < word.left);
    return words.map((word, at) => (areParted(words[at - 1], word) ? { ...word, startsCell: true } : word));
}

/**
 * What a page's rules and shading say of its rows of words: which words start a cell, and which rows are ruled off
 * from the one above.
 */
export function withRuling(rows, { level = [], upright = [] } = {}) {
    const shortest = SHORTEST_ROW_RULE * widthOf(boxAround(rows.flat()));
    const long = level.filter((rule) => widthOf(rule) >= shortest);
    const boxes = rows.map(boxAround);
    return rows.map((words, at) => ({
        words: partedAtRules(words, upright),
        isRuledOff:
            at > 0 &&
            long.some(
                (rule) =>
                    middleOf(boxes[at - 1]) < rule.top &&
                    rule.top < middleOf(boxes[at]) &&
                    overlap(rule, boxes[at]) > 0,
            ),
    }));
}
