import { InferenceSession, Tensor } from 'onnxruntime-node';

/** Loads a PP-OCR network. Its `run` takes a raster and gives the output tensor. */
export async function loadNetwork(model, threads) {
    const session = await InferenceSession.create(model, {
        intraOpNumThreads: threads,
        // Every input has another size, so a memory plan would be kept for each and never used again.
        enableMemPattern: false,
        // Idle threads sleep, which leaves their cores to the API.
        extra: { session: { intra_op: { allow_spinning: '0' } } },
    });
    return {
        async run({ width, height, data }) {
            const shades = new Float32Array(width * height);
            for (let i = 0; i < shades.length; i++) shades[i] = data[i] / 127.5 - 1;
            const input = new Tensor('float32', shades, [1, 1, height, width]);
            return (await session.run({ [session.inputNames[0]]: input }))[session.outputNames[0]];
        },
        release: () => session.release(),
    };
}
