import { greatest, sum } from 'd3-array';
import { textOf } from './glyphs.js';
import { Typeface } from './typeface.js';

/** The recogniser tells these apart by their neighbours more than by their looks, which misleads it in codes. */
const TWINS = ['0Oo', '1Il'];
const TWIN_CHANCE = 0.06;
/** A glyph read with this chance shows what its sign looks like; one above SETTLED needs no comparing. */
const EXEMPLARY = 0.9;
const SETTLED = 0.99;
/** The weight of a glyph's looks is (misfit + leeway) to the power of -power. Only a `close` fit adds certainty. */
const MISFIT = { leeway: 0.7, power: 6, close: 3 };
/** The odds of a letter against a digit: for each letter beside it, and in a word that was read as a number. */
const LETTER_ODDS = { perNeighbour: 3, inNumber: 0.3 };

const twinsOf = (sign) => [...(TWINS.find((twins) => twins.includes(sign)) ?? [])];
const hasDigit = (text) => /\d/.test(text);
const hasLetter = (text) => /\p{L}/u.test(text);
const isLetterOrDigit = (sign) => /[0-9a-z]/i.test(sign);
const givesNoContext = (text) => text.length < 3 || (hasDigit(text) && hasLetter(text));

export function learnTypeface(ink, words) {
    const examples = words.flatMap((word) => {
        const mayMislead = givesNoContext(textOf(word));
        return word.filter(({ sign, chance }) => chance > EXEMPLARY && !(mayMislead && twinsOf(sign).length));
    });
    return new Typeface(ink, examples);
}

/** Letters and digits come in runs, so the nearest sign on each side that has no twin is evidence. */
function letterOddsAt(text, at) {
    const sides = [[...text.slice(0, at)].reverse(), [...text.slice(at + 1)]];
    const neighbours = sides.map((signs) => signs.find((sign) => !twinsOf(sign).length) ?? '');
    const lead = sum(neighbours, (sign) => hasLetter(sign) - hasDigit(sign));
    return LETTER_ODDS.perNeighbour ** lead * (hasLetter(text) && text.length > 1 ? 1 : LETTER_ODDS.inNumber);
}

function reconsider(glyph, { twins, letterOdds, typeface }) {
    const signs = [...new Set([...Object.keys(glyph.options), ...twins])].filter(isLetterOrDigit);
    const candidates = signs.map((sign) => {
        const [read, misfit] = [glyph.options[sign] ?? 0, typeface.misfit(glyph, sign)];
        const prior = (read + twins.includes(sign) * TWIN_CHANCE) * (hasDigit(sign) ? 1 : letterOdds);
        return { sign, read, misfit, weight: prior * (misfit + MISFIT.leeway) ** -MISFIT.power };
    });
    // Some doubt remains when the recogniser also thought of marks, which are not compared.
    const scale = Math.sqrt(sum(candidates, ({ read }) => read)) / sum(candidates, ({ weight }) => weight);
    const chanceOf = ({ read, misfit, weight }) =>
        Math.min(weight * scale, misfit < MISFIT.close ? 1 : Math.max(read, 0.5));
    const options = Object.fromEntries(candidates.map((candidate) => [candidate.sign, chanceOf(candidate)]));
    const { sign } = greatest(candidates, ({ weight }) => weight);
    return { ...glyph, sign, chance: options[sign], options };
}

/** Settles the doubtful glyphs of a code or number (0 or O, 6 or 8) by comparing them with the rest of the page. */
export function settleLookalikes(word, typeface) {
    const text = textOf(word);
    if (!givesNoContext(text) && !hasDigit(text)) return word;
    return word.map((glyph, at) => {
        const twins = hasLetter(text) ? twinsOf(glyph.sign) : [];
        const isOpen = isLetterOrDigit(glyph.sign) && (twins.length || glyph.chance < SETTLED);
        return isOpen ? reconsider(glyph, { twins, letterOdds: letterOddsAt(text, at), typeface }) : glyph;
    });
}
