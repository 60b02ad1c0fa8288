import { median, min, rollup } from 'd3-array';
import { thinnedOut } from '../thinnedOut.js';
import { shapeOf, unlikeness } from './shapes.js';

const MAX_EXAMPLES = 48;
const FEW_EXAMPLES = 3;
/** Past these a misfit tells no more, as the page may lack that sign in the glyph's own typeface. */
const WORST_MISFIT = { fewExamples: 4, manyExamples: 10 };
const LEAST_USUAL_UNLIKENESS = 0.004;

const thinOut = (glyphs) => thinnedOut(glyphs, MAX_EXAMPLES);

/** What each sign looks like on one page, learnt from glyphs that were read beyond doubt. */
export class Typeface {
    #ink;
    #examples;
    #usual;
    #shapes = new Map();

    constructor(ink, examples) {
        this.#ink = ink;
        this.#examples = rollup(examples, thinOut, ({ sign }) => sign);
        const digits = thinOut(examples.filter(({ sign }) => /\d/.test(sign)));
        const usual = median(digits, (digit) => this.#nearest(digit, digit.sign)) ?? 0;
        this.#usual = Math.max(LEAST_USUAL_UNLIKENESS, usual);
    }

    /** How unlike a glyph is to the page's prints of a sign, where 1 is usual between two prints of one digit. */
    misfit(glyph, sign) {
        const hasMany = this.#examples.get(sign)?.length > FEW_EXAMPLES;
        const measured = (this.#nearest(glyph, sign) ?? Infinity) / this.#usual;
        return Math.min(measured, hasMany ? WORST_MISFIT.manyExamples : WORST_MISFIT.fewExamples);
    }

    #nearest(glyph, sign) {
        const others = (this.#examples.get(sign) ?? []).filter((example) => example !== glyph);
        return min(others, (example) => unlikeness(this.#shape(glyph), this.#shape(example)));
    }

    #shape(glyph) {
        if (!this.#shapes.has(glyph)) this.#shapes.set(glyph, shapeOf(this.#ink, glyph));
        return this.#shapes.get(glyph);
    }
}
