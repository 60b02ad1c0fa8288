import greekData from '@tesseract.js-data/ell';
import { toSharp } from '../image/raster.js';
import { onDemand } from './onDemand.js';

async function start() {
    const { createWorker, OEM, PSM } = (await import('tesseract.js')).default;
    // Without a local path tesseract.js downloads its data, and with a cache it writes to the working folder.
    const worker = await createWorker(greekData.code, OEM.LSTM_ONLY, {
        langPath: greekData.langPath,
        cacheMethod: 'none',
    });
    await worker.setParameters({
        tessedit_pageseg_mode: PSM.SINGLE_LINE,
        tessedit_do_invert: '0',
        user_defined_dpi: '300',
    });
    return worker;
}

const engine = onDemand(start, (worker) => worker.terminate());

export const releaseTesseract = engine.release;

/** Reads a raster that shows one line of Greek into words, `{ text, left, right, confidence }`. */
export async function recogniseGreek(strip) {
    const worker = await engine.get();
    const { data } = await worker.recognize(
        await toSharp(strip).png().toBuffer(),
        {},
        { text: false, blocks: true },
    );
    return (data.blocks ?? [])
        .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines.flatMap(({ words }) => words)))
        .map(({ text, bbox, confidence }, index, words) => ({
            text,
            left: bbox.x0,
            // Tesseract now and then stretches a word's box to the end of the line.
            right: Math.min(bbox.x1, words[index + 1]?.bbox.x0 ?? Infinity),
            confidence: confidence / 100,
        }));
}
