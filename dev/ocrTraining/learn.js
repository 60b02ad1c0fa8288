import { FEATURE_COUNT, LAYERS } from '@tallybay/server/reader/ocr/networks/head.js';
import { shuffler, sum } from 'd3-array';
import { diceOf } from './dice.js';
import { Layer } from './layer.js';
import { toSlopes } from './loss.js';
import { BYTE } from './packing.js';
import { matrix } from './products.js';

const STRIPS_A_LESSON = 12;
const RATE = { peak: 0.001, warmUp: 0.03 };
/** The share of features hidden from each strip, so that the head leans on none too much. */
const DROPPED = 0.1;

function inputOf(lesson, { chance }) {
    const input = matrix(
        sum(lesson, ({ steps }) => steps),
        FEATURE_COUNT,
    );
    const { data } = input;
    let to = 0;
    for (const { features } of lesson) {
        const kept = new Float32Array(FEATURE_COUNT).map(() =>
            chance(DROPPED) ? 0 : 1 / BYTE.spread / (1 - DROPPED),
        );
        for (let from = 0; from < features.length; from += FEATURE_COUNT) {
            for (let i = 0; i < FEATURE_COUNT; i++) data[to++] = (features[from + i] - BYTE.middle) * kept[i];
        }
    }
    return input;
}

async function teach(layers, input, lesson, rate) {
    let flow = input;
    for (const layer of layers) flow = await layer.forward(flow);
    let end = 0;
    const loss = sum(lesson, ({ steps, labels }) =>
        toSlopes(flow.data.subarray(end, (end += steps * flow.dims[1])), labels),
    );
    for (const layer of layers.toReversed()) flow = await layer.backward(flow, rate, layer !== layers[0]);
    return loss;
}

/** Trains the head in so many `rounds` through the examples. Gives its layers. */
export async function learn(examples, rounds, onRound) {
    const dice = diceOf(0);
    const shuffle = shuffler(() => dice.between(0, 1));
    const layers = LAYERS.map((shape) => new Layer(shape, shape === LAYERS.at(-1), dice));
    for (let round = 0; round < rounds; round++) {
        let loss = 0;
        shuffle(examples);
        for (let first = 0; first < examples.length; first += STRIPS_A_LESSON) {
            const lesson = examples.slice(first, first + STRIPS_A_LESSON);
            const progress = (round + first / examples.length) / rounds;
            const rate = RATE.peak * Math.min(progress / RATE.warmUp, 1 - progress);
            loss += await teach(layers, inputOf(lesson, dice), lesson, rate);
        }
        onRound(round + 1, loss / sum(examples, ({ labels }) => labels.length));
    }
    return layers;
}
