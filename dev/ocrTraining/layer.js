import { matrix, times, timesTransposed, transposedTimes } from './products.js';

const ADAM = { momentum: 0.9, memory: 0.99, decay: 0.05, floor: 1e-8 };

/** One of the head's LAYERS, as it learns. Its inputs and outputs are matrices with a row for each step. */
export class Layer {
    #seen;
    #sums;
    #lessons = 0;

    constructor(shape, isLast, { between }) {
        const width = shape.taps * shape.inputs;
        const size = shape.outputs * width;
        const spread = Math.sqrt((shape.reach ? 0.5 : 2) / width);
        const values = new Float32Array(size + shape.outputs).map(() => between(-spread, spread));
        Object.assign(this, shape, { isLast, values });
        this.weights = matrix(shape.outputs, width, values.subarray(0, size));
        this.biases = values.subarray(size);
        [this.drift, this.noise] = [0, 0].map(() => new Float32Array(values.length));
    }

    async forward(input) {
        const { inputs, outputs, taps, reach, biases, isLast } = this;
        this.#seen = reach ? matrix(input.dims[0], taps * inputs) : input;
        const [given, seen] = [input.data, this.#seen.data];
        if (reach) this.#eachTap((from, to) => seen.set(given.subarray(from, from + inputs), to));
        const sums = (await timesTransposed(this.#seen, this.weights)).data;
        const result = reach ? given.slice() : new Float32Array(sums.length);
        for (let at = 0; at < sums.length;) {
            for (let output = 0; output < outputs; output++, at++) {
                const sum = (sums[at] += biases[output]);
                result[at] += isLast ? sum : (sum + Math.abs(sum)) / 2;
            }
        }
        this.#sums = sums;
        return matrix(input.dims[0], outputs, result);
    }

    /** Learns from the slope of the loss at its last output, and gives the slope at its input if that is wanted. */
    async backward({ data: given, dims: [steps] }, rate, passesOn) {
        const { inputs, outputs, isLast } = this;
        const [sums, slopes, atBiases] = [
            this.#sums,
            new Float32Array(given.length),
            new Float32Array(outputs),
        ];
        for (let at = 0; at < slopes.length;) {
            for (let output = 0; output < outputs; output++, at++) {
                atBiases[output] += slopes[at] = given[at] * (isLast | (sums[at] > 0));
            }
        }
        const atSums = matrix(steps, outputs, slopes);
        const atSeen = passesOn && (await times(atSums, this.weights));
        this.#lessons++;
        this.#adjust(0, (await transposedTimes(atSums, this.#seen)).data, rate);
        this.#adjust(this.weights.size, atBiases, rate);
        if (!this.reach) return atSeen;

        const [atInput, spread] = [given.slice(), atSeen.data];
        this.#eachTap((from, to) => {
            for (let i = 0; i < inputs; i++) atInput[from + i] += spread[to + i];
        });
        return matrix(steps, inputs, atInput);
    }

    /** Calls back with where each step starts in the input, and where it stands among its neighbour's taps. */
    #eachTap(visit) {
        const [steps] = this.#seen.dims;
        for (let place = 0; place < steps * this.taps; place++) {
            const step = Math.floor(place / this.taps) + ((place % this.taps) - 1) * this.reach;
            if (step >= 0 && step < steps) visit(step * this.inputs, place * this.inputs);
        }
    }

    #adjust(first, slopes, rate) {
        const { values, drift, noise } = this;
        const { momentum, memory, decay, floor } = ADAM;
        const warmth = Math.sqrt(1 - memory ** this.#lessons) / (1 - momentum ** this.#lessons);
        for (let at = first; at < first + slopes.length; at++) {
            const slope = slopes[at - first];
            drift[at] = momentum * drift[at] + (1 - momentum) * slope;
            noise[at] = memory * noise[at] + (1 - memory) * slope * slope;
            values[at] -= rate * ((warmth * drift[at]) / (Math.sqrt(noise[at]) + floor) + decay * values[at]);
        }
    }
}
