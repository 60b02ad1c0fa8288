import { create, toBinary } from '@bufbuild/protobuf';
import { AttributeProto_AttributeType, ModelProtoSchema, TensorProto_DataType } from 'onnx-buf';
import { InferenceSession, Tensor } from 'onnxruntime-node';

export const matrix = (rows, columns, data = new Float32Array(rows * columns)) =>
    new Tensor('float32', data, [rows, columns]);

/** The runtime cannot train, but it multiplies matrices some thirty times faster than JavaScript does. */
async function multiplier(...transposed) {
    const type = { value: { case: 'tensorType', value: { elemType: TensorProto_DataType.FLOAT } } };
    const attribute = transposed.map((name) => ({ name, type: AttributeProto_AttributeType.INT, i: 1n }));
    const model = create(ModelProtoSchema, {
        irVersion: 8n,
        opsetImport: [{ version: 13n }],
        graph: {
            name: 'product',
            node: [{ opType: 'Gemm', input: ['a', 'b'], output: ['product'], attribute }],
            input: ['a', 'b'].map((name) => ({ name, type })),
            output: [{ name: 'product', type }],
        },
    });
    const session = await InferenceSession.create(toBinary(ModelProtoSchema, model), {
        intraOpNumThreads: 1,
    });
    return async (a, b) => (await session.run({ a, b })).product;
}

export const times = await multiplier();
export const transposedTimes = await multiplier('transA');
export const timesTransposed = await multiplier('transB');
