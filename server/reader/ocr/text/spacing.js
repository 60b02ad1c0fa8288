import { median, pairs, sum } from 'd3-array';
import { heightOf } from '../cells/boxes.js';

/** The log odds of a space between two glyphs: a logistic regression fitted on photos of PDFs. */
const ODDS = { base: 2.4, perExtraGap: 15, perLogChance: 1.6 };
/** What the signs on either side add. The space in each pattern stands for the place in question. */
const SETTINGS = [
    { pattern: /\d[.,:] \d|\d [.,:]\d/, odds: -6 },
    { pattern: / [.,;:)%']|[('] /, odds: -4.5 },
    { pattern: /[.,;:] /, odds: -2 },
    { pattern: /\p{L} \p{Ll}/u, odds: -2 },
    { pattern: /1 | 1/, odds: -1.5 },
    { pattern: /\p{Ll} [\p{Lu}\d]/u, odds: 3.5 },
];
const ONE_SIDED_HYPHEN_ODDS = 3;
const LEAST_CHANCE = 0.002;
/** In letter heights. These steady the median in a cell of few glyphs. */
const TYPICAL_GAPS = [0.15, 0.15];

/** Always a word of its own. */
export const TYPED_RULE = '|';

/** Groups a cell's glyphs into words. The recogniser drops many spaces, so the gaps in the ink have a say too. */
export function splitIntoWords(glyphs) {
    const text = glyphs.map(({ sign }) => sign).join('');
    const gaps = pairs(glyphs, (before, after) => (after.left - before.right) / heightOf(before));
    const usualGap = median([...gaps, ...TYPICAL_GAPS]);
    const oddsAt = (at) => {
        const setting = `${text.substring(at - 2, at)} ${text.substring(at, at + 2)}`;
        return (
            ODDS.base +
            ODDS.perExtraGap * (gaps[at - 1] - usualGap) +
            ODDS.perLogChance * Math.log((glyphs[at].skipped[' '] ?? 0) + LEAST_CHANCE) +
            sum(SETTINGS, ({ pattern, odds }) => pattern.test(setting) * odds)
        );
    };
    const isSpaceBefore = (at) => {
        // A hyphen between two words has a space on both sides, and one within a code has none.
        const across = text[at] === '-' ? at + 1 : at - 1;
        const isAtHyphen = (text[at] === '-' || text[at - 1] === '-') && across > 0 && across < text.length;
        return oddsAt(at) > (isAtHyphen && oddsAt(across) < 0 ? ONE_SIDED_HYPHEN_ODDS : 0);
    };

    const words = [];
    glyphs.forEach((glyph, at) => {
        if (at === 0 || [text[at - 1], glyph.sign].includes(TYPED_RULE) || isSpaceBefore(at)) words.push([]);
        words.at(-1).push(glyph);
    });
    return words;
}
