import { greatest, group, median, min, sum } from 'd3-array';
import { textOf } from './glyphs.js';
import { shapeOf, unlikeness } from './shapes.js';

/** The recogniser tells these apart by their neighbours more than by their looks, which misleads it in codes. */
const TWINS = ['0Oo', '1Il'];
const TWIN_CHANCE = 0.06;
const RUN_ODDS = 3;
const LETTER_IN_NUMBER = 0.3;
/** A glyph read with this chance shows what its sign looks like; one above SETTLED needs no comparing. */
const EXEMPLARY = 0.9;
const SETTLED = 0.99;
const MAX_EXAMPLES = 120;
/** Unlikeness is counted in multiples of what is usual between two prints of one digit on this page. */
const UNLIKENESS = { leeway: 0.7, unknown: 4, most: 10 };
const FEW_EXAMPLES = 3;
const SHAPE_WEIGHT = 6;
const LEAST_USUAL_UNLIKENESS = 0.004;

const twinsOf = (sign) => [...(TWINS.find((twins) => twins.includes(sign)) ?? [])];
const isLetterOrDigit = (sign) => /[0-9a-z]/i.test(sign);
const givesNoContext = (text) => text.length < 3 || (/\d/.test(text) && /\p{L}/u.test(text));

/** What each sign looks like on one page, learnt from the glyphs that were read beyond doubt. */
export class Typeface {
    #shapes = new Map();

    constructor(ink, words) {
        this.ink = ink;
        const exemplary = words.flatMap((word) => {
            const isBare = givesNoContext(textOf(word));
            return word.filter(({ sign, chance }) => chance > EXEMPLARY && !(isBare && twinsOf(sign).length));
        });
        this.examples = group(exemplary, ({ sign }) => sign);
        const digits = thinOut(exemplary.filter(({ sign }) => /\d/.test(sign)));
        this.usual = Math.max(
            LEAST_USUAL_UNLIKENESS,
            median(digits, (digit) => this.#nearest(digit, digit.sign)) ?? 0,
        );
    }

    /** Settles the doubtful glyphs of a code or number (0 or O, 6 or 8) by comparing them with the rest of the page. */
    settle(word) {
        const text = textOf(word);
        if (!givesNoContext(text) && !/\d/.test(text)) return word;
        return word.map((glyph, at) => {
            const twins = /\p{L}/u.test(text) ? twinsOf(glyph.sign) : [];
            const isOpen = isLetterOrDigit(glyph.sign) && (twins.length || glyph.chance < SETTLED);
            const evidenceFor = (sign) =>
                this.#likelihood(glyph, sign) * (/\d/.test(sign) ? 1 : letterOddsAt(text, at));
            return isOpen ? reconsider(glyph, twins, evidenceFor) : glyph;
        });
    }

    #shape(glyph) {
        if (!this.#shapes.has(glyph)) this.#shapes.set(glyph, shapeOf(this.ink, glyph));
        return this.#shapes.get(glyph);
    }

    #nearest(glyph, sign) {
        const others = thinOut(this.examples.get(sign) ?? []).filter((example) => example !== glyph);
        return min(others, (example) => unlikeness(this.#shape(glyph), this.#shape(example)));
    }

    /** How well a glyph's looks speak for a sign. */
    #likelihood(glyph, sign) {
        const most = this.examples.get(sign)?.length > FEW_EXAMPLES ? UNLIKENESS.most : UNLIKENESS.unknown;
        const measured = (this.#nearest(glyph, sign) ?? Infinity) / this.usual;
        return (Math.min(most, measured) + UNLIKENESS.leeway) ** -SHAPE_WEIGHT;
    }
}

function thinOut(glyphs) {
    const step = Math.ceil(glyphs.length / MAX_EXAMPLES);
    return glyphs.filter((_, index) => index % step === 0);
}

function reconsider(glyph, twins, evidenceFor) {
    const signs = [...new Set([...Object.keys(glyph.options), ...twins])].filter(isLetterOrDigit);
    const weights = signs.map((sign) => {
        const chance = (glyph.options[sign] ?? 0) + twins.includes(sign) * TWIN_CHANCE;
        return chance * evidenceFor(sign);
    });
    const scale = Math.sqrt(sum(signs, (sign) => glyph.options[sign])) / sum(weights);
    const options = Object.fromEntries(signs.map((sign, index) => [sign, weights[index] * scale]));
    const sign = greatest(signs, (option) => options[option]);
    return { ...glyph, sign, chance: options[sign], options };
}

/** Letters and digits come in runs, so the nearest sign on each side that has no twin is evidence. */
function letterOddsAt(text, at) {
    const beyondTwins = (signs) => signs.find((sign) => !twinsOf(sign).length) ?? '';
    return [[...text.slice(0, at)].reverse(), [...text.slice(at + 1)]]
        .map(beyondTwins)
        .reduce(
            (odds, sign) => odds * RUN_ODDS ** (/\p{L}/u.test(sign) - /\d/.test(sign)),
            /\p{L}/u.test(text) && text.length > 1 ? 1 : LETTER_IN_NUMBER,
        );
}
