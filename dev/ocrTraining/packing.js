import { FEATURE_COUNT } from '@tallybay/server/reader/ocr/networks/head.js';
import { deviation, mean, range } from 'd3-array';

/** A feature is kept in one byte, with its usual value at `middle` and its usual deviation `spread` from there. */
export const BYTE = { middle: 128, spread: 12 };

/** The middle of each feature's values, and the scale that gives them a spread of one. */
export function normsOf(sample) {
    const columns = range(FEATURE_COUNT).map((feature) =>
        sample.flatMap(({ features, steps }) =>
            range(steps).map((step) => features[step * FEATURE_COUNT + feature]),
        ),
    );
    return {
        middles: Float32Array.from(columns, (values) => mean(values)),
        scales: Float32Array.from(columns, (values) => 1 / (deviation(values) + 0.01)),
    };
}

export function packed(example, { middles, scales }) {
    const features = new Uint8ClampedArray(example.features.length);
    for (let at = 0; at < features.length; at++) {
        const feature = at % FEATURE_COUNT;
        features[at] =
            BYTE.middle + BYTE.spread * (example.features[at] - middles[feature]) * scales[feature];
    }
    return { ...example, features };
}

/** Has a layer that learnt from packed features take them as they come. */
export function absorbNorms({ weights: { data }, biases }, { middles, scales }) {
    for (let at = 0; at < data.length; at++) {
        data[at] *= scales[at % FEATURE_COUNT];
        biases[Math.floor(at / FEATURE_COUNT)] -= data[at] * middles[at % FEATURE_COUNT];
    }
}
