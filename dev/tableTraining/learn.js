import {
    chancesOf,
    PARTS,
    summed,
    WEIGHT_SCALE,
    WIDTH,
} from '@tallybay/server/reader/table/opinion/network.js';
import { diceOf } from '../ocrTraining/dice.js';
import { examplesOf } from './examples.js';

// A trait that few papers have would only teach the network those papers.
const LEAST_PAPERS_WITH_A_TRAIT = 5;
const STEPS_A_VIEW = 1000;
const FIRST_RATE = 0.006;
// Each step drops some traits, so that no verdict hangs on one.
const KEPT_SHARE = 0.7;
const SURE = 0.998;

/** The papers' examples with each trait as its weights, and those weights by name. */
function gather(papers, dice) {
    const fresh = (spread) => Float32Array.from({ length: WIDTH }, () => dice.between(-spread, spread));
    const weights = new Map(PARTS.map((part) => [part, fresh(0.2)]));
    const uses = new Map([...weights.values()].map((vector) => [vector, Infinity]));
    const vectorOf = (trait) => weights.get(trait) ?? weights.set(trait, fresh(0.05)).get(trait);
    const sets = papers.flatMap((paper) => {
        const views = examplesOf(paper, dice).map((view) =>
            view.map(({ traits, part }) => ({ vectors: traits.map(vectorOf), part })),
        );
        for (const vector of new Set(views.flat().flatMap(({ vectors }) => vectors))) {
            uses.set(vector, (uses.get(vector) ?? 0) + 1);
        }
        return views;
    });
    const isCommon = (vector) => uses.get(vector) >= LEAST_PAPERS_WITH_A_TRAIT;
    for (const example of sets.flat()) example.vectors = example.vectors.filter(isCommon);
    return {
        sets: sets.filter((set) => set.length),
        weights: new Map([...weights].filter(([, vector]) => isCommon(vector))),
    };
}

/** One step of gradient descent on the cross-entropy of one example. */
function descend(vectors, part, weights, rate) {
    const hidden = summed(vectors);
    const chances = chancesOf(hidden, weights);
    if (chances[part] > SURE) return;
    const slope = new Float32Array(WIDTH);
    chances.forEach((chance, index) => {
        const [error, output] = [rate * (chance - Number(index === part)), weights.get(PARTS[index])];
        for (let at = 0; at < WIDTH; at += 1) {
            if (hidden[at] <= 0) continue;
            slope[at] += error * output[at];
            output[at] -= error * hidden[at];
        }
    });
    for (const vector of vectors) for (let at = 0; at < WIDTH; at += 1) vector[at] -= slope[at];
}

/** Trains the network, and gives the text of its weights file. Each paper counts the same, however long it is. */
export function learn(papers) {
    const dice = diceOf(1);
    const { sets, weights } = gather(papers, dice);
    const steps = STEPS_A_VIEW * sets.length;
    for (let step = 0; step < steps; step += 1) {
        const { vectors, part } = dice.pick(dice.pick(sets));
        descend(
            vectors.filter(() => dice.chance(KEPT_SHARE)),
            part,
            weights,
            FIRST_RATE * (1 - step / steps),
        );
    }
    const rowOf = ([name, vector]) => {
        const scale = WEIGHT_SCALE * (PARTS.includes(name) ? 1 : KEPT_SHARE);
        return `${[name, ...vector.map((weight) => Math.round(weight * scale))].join('\t')}\n`;
    };
    return [...weights].map(rowOf).join('');
}
