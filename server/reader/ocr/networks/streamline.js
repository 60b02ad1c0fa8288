// The published networks follow each convolution with eight passes of plain arithmetic over its whole result.
// These edits leave two or three, in forms that the runtime keeps in its fast memory layout. The answers stay the same.
import { range, sum } from 'd3-array';

const filled = (length, value) => ({ dims: [length], values: new Float32Array(length).fill(value) });
const isConvolution = ({ opType }) => opType === 'Conv';

function rescaled(constant, scale, offset = 0) {
    const { values } = constant;
    for (let at = 0; at < values.length; at++) values[at] = values[at] * scale + offset;
    return constant;
}

/** One grey plane does for three equal planes of colour. */
function takeGrey(graph) {
    const [first] = graph.nodes;
    const [{ dims, values }] = graph.constantsOf(first);
    const [filters, colours, height, width] = dims;
    const area = height * width;
    const grey = range(filters).flatMap((filter) =>
        range(area).map((at) =>
            sum(range(colours), (colour) => values[(filter * colours + colour) * area + at]),
        ),
    );
    graph.setConstants(first, [{ dims: [filters, 1, height, width], values: grey }]);
}

function shortenHardSwishes(graph) {
    for (const chain of graph.chains('Add', 'Clip', 'Mul', 'Div')) {
        const [input] = chain[0].input;
        const gate = graph.node('HardSigmoid', [input], { alpha: 1 / 6, beta: 0.5 });
        graph.replace(chain, [gate, graph.node('Mul', [input, gate])]);
    }
}

/** The pairs of nodes that multiply by one number and add another. */
function rescalings(graph) {
    return graph.chains('Mul', 'Add').flatMap((chain) => {
        const [scale, offset] = chain.map((node) => graph.constantsOf(node)[0]?.values);
        return scale?.length === 1 && offset?.length === 1
            ? { chain, scale: scale[0], offset: offset[0] }
            : [];
    });
}

function rescaleOutput(graph, convolution, { scale, offset }) {
    const [weights, biases] = graph.constantsOf(convolution);
    graph.setConstants(convolution, [rescaled(weights, scale), rescaled(biases, scale, offset)]);
}

function rescaleInput(graph, convolution, { scale, offset }) {
    const [weights, biases] = graph.constantsOf(convolution);
    for (let at = 0; at < weights.values.length; at++) {
        biases.values[Math.floor(at / weights.dims[1])] += offset * weights.values[at];
    }
    graph.setConstants(convolution, [rescaled(weights, scale), biases]);
}

function foldRescaling(graph, { chain, scale, offset }) {
    const earlier = graph.nodes.slice(0, graph.nodes.indexOf(chain[0]));
    const before = earlier.at(-1);
    const [after, ...others] = graph.readersOf(chain[1]);
    if (isConvolution(before)) {
        rescaleOutput(graph, before, { scale, offset });
    } else if (!others.length && graph.constantsOf(after)[0]?.dims[3] === 1) {
        rescaleInput(graph, after, { scale, offset });
    } else {
        // A wider convolution pads with zeros, which must not get the offset.
        const [channels] = graph.constantsOf(earlier.findLast(isConvolution))[0].dims;
        const constants = [scale, offset, 0, 1].map((value) => filled(channels, value));
        return graph.replace(chain, [
            graph.node('BatchNormalization', [before, ...constants], { epsilon: 1e-12 }),
        ]);
    }
    return graph.replace([before, ...chain], [before]);
}

/** Makes a PP-OCRv4 network quicker, and has it take a grey picture. */
export function streamline(graph) {
    takeGrey(graph);
    shortenHardSwishes(graph);
    for (const rescaling of rescalings(graph)) foldRescaling(graph, rescaling);
    return graph;
}
