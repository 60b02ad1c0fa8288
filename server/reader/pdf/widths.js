import { group, pairs, quantile, rollup } from 'd3-array';

const FEWEST_STEPS = 8;
// Shares of the font size.
const WIDEST_LETTER = 1.1;
const SLACK = 0.25;

/** How far each glyph stands from the next on its line. */
const stepsOf = (glyphs) =>
    pairs(glyphs)
        .filter(([glyph, next]) => !next.isAfterSpace && Math.abs(next.y - glyph.y) < 0.1 * glyph.size)
        .map(([glyph, next]) => ({ glyph, step: next.x - glyph.x }))
        .filter(({ glyph, step }) => step > 0.15 * glyph.em && step < WIDEST_LETTER * glyph.em);

/** A rare letter may have been measured only with a space after it. */
function widestOf(text) {
    if (/[mw%@]/i.test(text)) return WIDEST_LETTER;
    return /\p{Lu}/u.test(text) ? 0.7 : 0.56;
}

const isMisfit = ({ glyph, step }) => !glyph.width || glyph.width - step > SLACK * glyph.em;

/**
 * A printer driver that places every glyph by itself may state one width for them all, or none. The widths of
 * such a font are measured from where its glyphs stand.
 */
export function withTrueWidths(glyphs) {
    const measured = new Map();
    for (const [font, steps] of group(stepsOf(glyphs), ({ glyph }) => glyph.font)) {
        if (steps.length < FEWEST_STEPS || steps.filter(isMisfit).length < steps.length / 2) continue;
        const usual = (some) => quantile(some, 0.3, ({ glyph, step }) => step / glyph.em);
        measured.set(font, { byText: rollup(steps, usual, ({ glyph }) => glyph.text), other: usual(steps) });
    }
    return glyphs.map((glyph) => {
        const widths = measured.get(glyph.font);
        if (!widths) return glyph;
        const width = Math.min(widths.byText.get(glyph.text) ?? widths.other, widestOf(glyph.text));
        return { ...glyph, width: glyph.em * width };
    });
}
