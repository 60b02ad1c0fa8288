import { HEADING_WORDS } from '../vocabulary/headingWords.js';
import { spell } from '../vocabulary/lexicon.js';
import { centreOf } from './geometry.js';
import { textOf } from './tokens.js';

function saysHeadingsTwice(words) {
    const half = words.slice(words.length / 2);
    if (textOf(words.slice(0, words.length / 2)) !== textOf(half)) return false;
    const meanings = new Set(half.flatMap(({ text }) => HEADING_WORDS.guess(spell(text))));
    return meanings.size > 1 && (meanings.has('item') || meanings.has('description'));
}

/** Where a page has two tables side by side, puts the rows of the right one after those of the left. */
export function unfoldHalves(rows) {
    const at = rows.findIndex(saysHeadingsTwice);
    if (at < 0) return rows;
    const [last, first] = rows[at].slice(rows[at].length / 2 - 1);
    const isLeft = (word) => centreOf(word) < (last.right + first.left) / 2;
    const half = (side) => rows.slice(at).map((words) => words.filter((word) => isLeft(word) === side));
    return [...rows.slice(0, at), ...half(true), ...half(false)].filter((words) => words.length);
}
