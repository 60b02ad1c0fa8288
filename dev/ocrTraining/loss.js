import { ACCENTS, SIGNS, toChances } from '@tallybay/server/reader/ocr/networks/signs.js';

const OUTPUTS = SIGNS.length + ACCENTS.length;

/** For each step, the chance of having spelt the signs up to each state on arriving there. */
function arrivals(states, steps) {
    const passed = new Float64Array(states.length + 2).fill(1, 2, 3);
    return steps.map((chances) => {
        const arrived = states.map(
            (sign, at) =>
                passed[at + 2] + passed[at + 1] + (at > 1 && sign !== states[at - 2] ? passed[at] : 0),
        );
        for (let at = 0; at < states.length; at++) passed[at + 2] = arrived[at] * chances[states[at]];
        return arrived;
    });
}

/**
 * Connectionist temporal classification, which sums over all the steps at which each label may stand. Turns a
 * strip's `outputs` into the slopes of the loss, and gives the loss.
 */
export function toSlopes(outputs, labels) {
    const steps = Array.from({ length: outputs.length / OUTPUTS }, (_, step) =>
        outputs.subarray(step * OUTPUTS, (step + 1) * OUTPUTS),
    );
    for (const step of steps) {
        [step.subarray(0, SIGNS.length), step.subarray(SIGNS.length)].forEach(toChances);
    }
    const states = [0, ...labels.flatMap(({ sign }) => [sign, 0])];
    const fromStart = arrivals(states, steps);
    const fromEnd = arrivals(states.toReversed(), steps.toReversed())
        .reverse()
        .map((row) => row.reverse());
    const through = (step, at) => fromStart[step][at] * steps[step][states[at]] * fromEnd[step][at];
    const total = through(0, 0) + through(0, 1);
    if (!total) return outputs.fill(0) && 0;

    steps.forEach((slopes, step) => {
        const shares = states.map((_, at) => through(step, at) / total);
        const onLabel = shares.reduce((sum, share, at) => sum + (at % 2) * share, 0);
        for (let accent = SIGNS.length; accent < OUTPUTS; accent++) slopes[accent] *= onLabel;
        states.forEach((sign, at) => {
            slopes[sign] -= shares[at];
            if (sign) slopes[SIGNS.length + labels[at >> 1].accent] -= shares[at];
        });
        // Processors are very slow on numbers next to zero.
        for (let at = 0; at < OUTPUTS; at++) if (Math.abs(slopes[at]) < 1e-9) slopes[at] = 0;
    });
    return -Math.log(total);
}
