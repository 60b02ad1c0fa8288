import { greatest, min, rollup, sort, sum } from 'd3-array';
import { plausibilityOf } from './plausibility.js';

/** How much each head's opinion counts in one look, and in each of two. They err alike, so none counts in full. */
const SAY = [
    [{ own: 1, plain: 0.5 }],
    [
        { own: 0.5, plain: 0.3 },
        { own: 0.5, plain: 0.6 },
    ],
];
/** No opinion can rule a reading out altogether. */
const LEAST_CHANCE = 0.0005;
/** What a reading loses when one opinion sees nothing of it, or when it won only by the page's typeface. */
const DISSENT = 0.25;
/** Only a PDF's own text is certain. */
const SUREST = 0.999;
const SETTLED = 0.995;
const NEGLIGIBLE = 0.0002;

const exact = (text) => text;
/** What is left of a text when letter case and point against comma do not matter. */
const gist = (text) => text.toLowerCase().replaceAll(',', '.');
/** The published head drops faint marks, and tells 0 from O and 1 from I by their neighbours only. */
const outline = (text) =>
    gist(text)
        .replace(/[^\p{L}\d]/gu, '')
        .replaceAll('o', '0')
        .replace(/[il]/g, '1');

/** Readings with chances in the proportion of their weights, likeliest first. */
export function weighed(readings, weightOf) {
    const weights = readings.map(weightOf);
    const total = sum(weights);
    const all = readings.map((reading, at) => ({ ...reading, chance: weights[at] / total }));
    return sort(
        all.filter(({ chance }) => chance > NEGLIGIBLE),
        ({ chance }) => -chance,
    );
}

/** Whether a word may be a code or a number, and has rival readings worth weighing. */
export const isOpenFigure = ({ candidates }) =>
    candidates[0].chance < SETTLED && candidates.slice(0, 2).some(({ text }) => /\d/.test(text));

function opinion(readings, keyOf, say) {
    const chances = rollup(
        readings,
        (same) => sum(same, ({ chance }) => chance),
        ({ text }) => keyOf(text),
    );
    return {
        readings,
        say,
        chanceOf: (...texts) => sum(new Set(texts.map(keyOf)), (key) => chances.get(key)),
    };
}

/** Pools what both heads made of a word in each of its looks into `candidates`, which are weighed readings. */
export function pooled(word, language) {
    const likeliest = greatest(
        word.looks[0].own,
        ({ text, chance }) => chance * plausibilityOf(text, language),
    );
    const isPlain = !/[^ -~€£°]/.test(likeliest.text);
    const says = SAY[word.looks.length - 1];
    const opinions = word.looks.flatMap(({ own, plain }, at) => [
        opinion(own, exact, says[at].own),
        ...(isPlain ? [opinion(plain, outline, says[at].plain)] : []),
    ]);
    const weightOf = ({ text }) =>
        Math.exp(sum(opinions, ({ say, chanceOf }) => say * Math.log(chanceOf(text) + LEAST_CHANCE))) *
        plausibilityOf(text, language);
    const distinct = rollup(
        opinions.flatMap(({ readings }) => readings),
        ([first]) => first,
        ({ text }) => text,
    );
    distinct.delete('');
    return { ...word, opinions, candidates: weighed([...distinct.values()], weightOf) };
}

/** How sure a word's best reading is in all that matters. It is never sure unless every opinion bears it out. */
export function confidenceOf({ candidates, opinions, isOverruled }) {
    const alike = candidates.filter(({ text }) => gist(text) === gist(candidates[0].text));
    const support = min(opinions, ({ chanceOf }) => chanceOf(...alike.map(({ text }) => text)));
    return sum(alike, ({ chance }) => chance) * (SUREST - DISSENT * (isOverruled ? 1 : (1 - support) ** 2));
}
