import { sum } from 'd3-array';
import { Typeface } from './typeface.js';
import { isOpenFigure, weighed } from './verdict.js';
import { boxesOfGlyphs } from './wordBoxes.js';

/** A glyph read with this chance shows what its sign looks like. */
const EXEMPLARY = 0.97;
/** The weight of a glyph's looks is (misfit + leeway) to the power of -power. */
const MISFIT = { leeway: 0.7, power: 4 };

const areAligned = (a, b) => a.text.length === b.text.length;

function glyphsOf(ink, { box, candidates }) {
    const [best] = candidates;
    return boxesOfGlyphs(ink, box, best).map((glyph, at) => ({
        ...glyph,
        sign: best.text[at],
        chance: sum(
            candidates,
            (other) => (areAligned(best, other) && other.text[at] === best.text[at]) * other.chance,
        ),
    }));
}

/** Weighs the readings of each code and number (0 or O, 6 or 8) by how the rest of the page prints those signs. */
export function settleLookalikes(ink, words) {
    const glyphs = words.map((word) => glyphsOf(ink, word));
    const typeface = new Typeface(
        ink,
        glyphs.flat().filter(({ chance }) => chance > EXEMPLARY),
    );
    return words.map((word, index) => {
        const [best] = word.candidates;
        if (!isOpenFigure(word)) return word;
        const fit = (glyph, sign) => (typeface.misfit(glyph, sign) + MISFIT.leeway) ** -MISFIT.power;
        const oddsOf = (other) =>
            glyphs[index].reduce((odds, glyph, at) => {
                const isCompared =
                    areAligned(best, other) &&
                    other.text[at] !== glyph.sign &&
                    /^[\p{L}\d]+$/u.test(glyph.sign + other.text[at]);
                return isCompared ? (odds * fit(glyph, other.text[at])) / fit(glyph, glyph.sign) : odds;
            }, 1);
        const candidates = weighed(word.candidates, (other) => other.chance * oddsOf(other));
        return { ...word, candidates };
    });
}
