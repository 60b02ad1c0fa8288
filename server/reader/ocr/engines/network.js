import { InferenceSession, Tensor } from 'onnxruntime-node';

/** Loads a PP-OCR network. Its `run` takes a raster and gives the output tensor. */
export async function loadNetwork(path, threads) {
    const session = await InferenceSession.create(path, {
        intraOpNumThreads: threads,
        // Every input has another size, so a memory plan would be kept for each and never used again.
        enableMemPattern: false,
        // Idle threads sleep, which leaves their cores to the API.
        extra: { session: { intra_op: { allow_spinning: '0' } } },
    });
    return {
        async run({ width, height, data }) {
            // The networks want three colour planes, each from -1 to 1.
            const size = width * height;
            const planes = new Float32Array(3 * size);
            for (let i = 0; i < size; i++) planes[i] = data[i] / 127.5 - 1;
            planes.copyWithin(size, 0, size).copyWithin(2 * size, 0, size);
            const input = new Tensor('float32', planes, [1, 3, height, width]);
            return (await session.run({ [session.inputNames[0]]: input }))[session.outputNames[0]];
        },
        release: () => session.release(),
    };
}
