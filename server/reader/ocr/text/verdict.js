import { greatest, mean, rollup, sort, sum } from 'd3-array';
import { plausibilityOf } from './plausibility.js';

/** How much each head's opinion counts in one look, and in each of two. They err alike, so none counts in full. */
const SAY = [
    [{ own: 1, plain: 0.5 }],
    [
        { own: 0.55, plain: 0.2 },
        { own: 0.65, plain: 0.4 },
    ],
];
/** No opinion can rule a reading out altogether. */
const LEAST_CHANCE = 0.0005;
/** What a reading loses when no opinion saw anything of it. */
const DISSENT = 0.12;
/** Pooling overstates: a reading whose rivals keep even this `share` is wrong often enough to take this `loss`. */
const RIVALRY = { share: 0.015, loss: 0.1 };
/** Only a PDF's own text is certain. */
const SUREST = 0.999;
export const LEAST_RIVAL = 0.02;
const SETTLED = 0.995;
const NEGLIGIBLE = 0.0002;

const isGreekRival = ({ text, chance }) => chance > LEAST_RIVAL && /\p{Script=Greek}/u.test(text);

const exact = (text) => text;
/** What is left of a text without letter case, point against comma, and the marks that change no number. */
const gist = (text) =>
    text
        .toLowerCase()
        .replaceAll(',', '.')
        .replace(/(?<=\p{L})[^\p{L}\d]|[^\p{L}\d](?!\d)/gu, '');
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
    const mayBeGreek = language.isGreek && word.looks.some(({ own }) => own.some(isGreekRival));
    // The published head knows no other letters, and would outvote "ΓAN" with "IAN".
    const isPlain = !/[^ -~€£°]/.test(likeliest.text) && !mayBeGreek;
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

/** How sure a word's best reading is in all that matters. It is never sure unless the opinions bear it out. */
export function confidenceOf({ candidates, opinions }) {
    const alike = candidates.filter(({ text }) => gist(text) === gist(candidates[0].text));
    const share = sum(alike, ({ chance }) => chance);
    const rivalry = Math.min(1, (1 - share) / RIVALRY.share);
    const support = mean(opinions, ({ chanceOf }) => chanceOf(...alike.map(({ text }) => text)));
    return share * (SUREST - RIVALRY.loss * rivalry - DISSENT * (1 - support));
}
