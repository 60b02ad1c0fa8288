import { readFileSync } from 'node:fs';
import { ACCENTS, SIGNS } from './signs.js';

export const FEATURE_COUNT = 1080;
const WIDTH = 192;

/**
 * Our own last layers, which tell signs and accents from the recogniser's features. A layer with a `reach` also
 * sees the steps that far to either side, and its result is added to its input.
 */
export const LAYERS = [
    { inputs: FEATURE_COUNT, outputs: WIDTH, taps: 1, reach: 0 },
    { inputs: WIDTH, outputs: WIDTH, taps: 3, reach: 1 },
    { inputs: WIDTH, outputs: WIDTH, taps: 3, reach: 3 },
    { inputs: WIDTH, outputs: SIGNS.length + ACCENTS.length, taps: 1, reach: 0 },
];

/** 32-bit floats, which `npm run train-ocr` writes: each layer's weights by output, tap and input, then its biases. */
export const WEIGHTS_FILE = new URL('./head.weights', import.meta.url);

/** Adds the layers to a graph, and gives the last node. */
export function addHead(graph, features) {
    const stored = new Float32Array(new Uint8Array(readFileSync(WEIGHTS_FILE)).buffer);
    let taken = 0;
    const take = (...dims) => ({
        dims,
        values: stored.subarray(taken, (taken += dims.reduce((a, b) => a * b))),
    });

    return LAYERS.reduce((input, layer) => {
        const { inputs, outputs, taps, reach } = layer;
        const weights = graph.append('Transpose', [take(outputs, 1, taps, inputs)], { perm: [0, 3, 1, 2] });
        const spacing = { dilations: [1, reach || 1], pads: [0, reach, 0, reach] };
        const sums = graph.append('Conv', [input, weights, take(outputs)], spacing);
        if (layer === LAYERS.at(-1)) return sums;
        const result = graph.append('Relu', [sums]);
        return reach ? graph.append('Add', [input, result]) : result;
    }, features);
}
