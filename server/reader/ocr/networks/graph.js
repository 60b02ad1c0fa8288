import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import {
    AttributeProto_AttributeType as AttributeType,
    ModelProtoSchema,
    NodeProtoSchema,
    TensorProto_DataType as DataType,
    TensorProtoSchema,
} from 'onnx-buf';

function toAttribute([name, value]) {
    if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value.map(BigInt) };
    return Number.isInteger(value)
        ? { name, type: AttributeType.INT, i: BigInt(value) }
        : { name, type: AttributeType.FLOAT, f: value };
}

/** An ONNX model, opened for editing. Its values go by name, and its nodes stand in the order they run in. */
export class Graph {
    #model;
    #constants;
    #names = 0;

    constructor(bytes) {
        this.#model = fromBinary(ModelProtoSchema, bytes);
        const { node: nodes, input, output } = this.#model.graph;
        const isConstant = ({ opType }) => opType === 'Constant';
        this.#constants = new Map(
            nodes.filter(isConstant).map((node) => [node.output[0], node.attribute[0].t]),
        );
        this.nodes = nodes.filter((node) => !isConstant(node));
        // Edits change the shapes, which the runtime can work out for itself.
        for (const { type } of [...input, ...output]) type.value.value.shape = undefined;
    }

    readersOf({ output: [name] }) {
        return this.nodes.filter(({ input }) => input.includes(name));
    }

    /** Each series of nodes of the given types in which one feeds the next. */
    chains(...opTypes) {
        const [first, ...rest] = opTypes;
        return rest.reduce(
            (chains, opType) =>
                chains.flatMap((chain) =>
                    this.readersOf(chain.at(-1))
                        .filter((node) => node.opType === opType)
                        .map((node) => [...chain, node]),
                ),
            this.nodes.filter(({ opType }) => opType === first).map((node) => [node]),
        );
    }

    /** Copies of a node's constant inputs, each as `{ dims, values }`. */
    constantsOf({ input }) {
        return input
            .flatMap((name) => this.#constants.get(name) ?? [])
            .map(({ dims, rawData, floatData }) => ({
                dims: dims.map(Number),
                values: new Float32Array(rawData.length ? new Uint8Array(rawData).buffer : floatData),
            }));
    }

    /** Makes a node. An input is the name of a value, another node, or a constant. */
    node(opType, inputs, attributes = {}) {
        return create(NodeProtoSchema, {
            opType,
            input: inputs.map((input) => (input.values ? this.#add(input) : (input.output?.[0] ?? input))),
            output: [this.#newName()],
            attribute: Object.entries(attributes).map(toAttribute),
        });
    }

    /** Makes a node that runs after all the others. */
    append(opType, inputs, attributes) {
        this.nodes.push(this.node(opType, inputs, attributes));
        return this.nodes.at(-1);
    }

    /** Gives a node new constants to go with its first input. */
    setConstants(node, constants) {
        node.input = [node.input[0], ...constants.map((constant) => this.#add(constant))];
    }

    /** Puts nodes in the place of a chain. The last of them gives the chain's result. */
    replace(chain, nodes) {
        nodes.at(-1).output = chain.at(-1).output;
        this.nodes = this.nodes.flatMap((node) => {
            if (node === chain.at(-1)) return nodes;
            return chain.includes(node) ? [] : node;
        });
    }

    /** The model whose result is the last node's, without the nodes that this does not need. */
    toBytes() {
        const last = this.nodes.at(-1);
        const used = new Set(last.output);
        const isUsed = ({ output }) => output.some((name) => used.has(name));
        for (const node of this.nodes.toReversed()) {
            if (isUsed(node)) node.input.forEach((name) => used.add(name));
        }
        Object.assign(this.#model.graph, {
            node: this.nodes.filter(isUsed),
            output: [{ ...this.#model.graph.output[0], name: last.output[0] }],
            valueInfo: [],
            initializer: [...this.#constants]
                .filter(([name]) => used.has(name))
                .map(([name, tensor]) => ({ ...tensor, name })),
        });
        return toBinary(ModelProtoSchema, this.#model);
    }

    #newName() {
        return `edited.${this.#names++}`;
    }

    #add({ dims, values }) {
        const name = this.#newName();
        const rawData = new Uint8Array(new Float32Array(values).buffer);
        const tensor = { dataType: DataType.FLOAT, dims: dims.map(BigInt), rawData };
        this.#constants.set(name, create(TensorProtoSchema, tensor));
        return name;
    }
}
