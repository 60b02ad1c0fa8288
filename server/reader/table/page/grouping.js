import { median } from '../lists.js';
import { heightOf, middleOf, sharesWidth } from './geometry.js';
import { partGlued } from './glued.js';

// How far apart the middles of words in one row can be, in text heights. Cells with nothing above or below
// each other may drift further: they differ in padding, and rows in a photo are never quite level.
const SAME_ROW = 0.45;
const MOST_DRIFT = { text: 0.6, ocr: 0.8 };
const MOST_WORDS_IN_A_ROW = 120;

const standsOver = (a, b) =>
    sharesWidth(a, b) && middleOf(b) - middleOf(a) > 0.3 * Math.min(heightOf(a), heightOf(b));

function levelGroups(words) {
    const groups = [];
    for (const word of words.toSorted((a, b) => middleOf(a) - middleOf(b))) {
        const group = groups.at(-1);
        const fits =
            group?.words.length < MOST_WORDS_IN_A_ROW &&
            middleOf(word) - group.middle <= SAME_ROW * Math.min(heightOf(word), heightOf(group.words[0])) &&
            !group.words.some((other) => standsOver(other, word));
        if (fits) group.middle += (middleOf(word) - group.middle) / group.words.push(word);
        else groups.push({ words: [word], middle: middleOf(word) });
    }
    return groups;
}

/** How far apart two groups are if they could be parts of one row, and else Infinity. */
function stepBetween(upper, lower, origin) {
    if (!upper || !lower || upper.words.length + lower.words.length > MOST_WORDS_IN_A_ROW) return Infinity;
    const step = (lower.middle - upper.middle) / median([...upper.words, ...lower.words].map(heightOf));
    const fits =
        step <= MOST_DRIFT[origin] && !upper.words.some((a) => lower.words.some((b) => sharesWidth(a, b)));
    return fits ? step : Infinity;
}

/** Joins the parts of rows that drift. Figures that stand midway between two lines of a name are left there. */
function joinDrifted(groups, origin) {
    const joined = [];
    groups.forEach((group, at) => {
        const upper = joined.at(-1);
        const step = stepBetween(upper, group, origin);
        const isRival = (a, b, [top, bottom]) =>
            stepBetween(a, b, origin) < 1.4 * step &&
            top.words.some((one) => bottom.words.some((other) => sharesWidth(one, other)));
        const [before, after] = [joined.at(-2), groups[at + 1]];
        if (
            step < Infinity &&
            !isRival(group, after, [upper, after]) &&
            !isRival(before, upper, [before, group])
        ) {
            upper.words.push(...group.words);
        } else joined.push(group);
    });
    return joined;
}

/** A page's words as rows from top to bottom, each from left to right. */
export function groupWords({ words, origin }) {
    const inOrder = (group) => group.words.sort((a, b) => a.left - b.left);
    const rows = joinDrifted(levelGroups(words), origin).map(inOrder);
    return origin === 'ocr' ? partGlued(rows) : rows;
}
