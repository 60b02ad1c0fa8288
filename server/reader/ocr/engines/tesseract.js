import greekData from '@tesseract.js-data/ell';
import tesseract from 'tesseract.js';
import { toSharp } from '../image/raster.js';
import { onDemand } from './onDemand.js';
import { THREADS } from './threads.js';

const { createScheduler, createWorker, OEM, PSM } = tesseract;

/** Each worker takes half a second to start, which more than two would not win back on one invoice. */
const WORKERS = Math.min(2, THREADS);

async function startWorker() {
    // Without a local path tesseract.js downloads its data, and with a cache it writes to the working folder.
    const options = { langPath: greekData.langPath, cacheMethod: 'none' };
    const worker = await createWorker(greekData.code, OEM.LSTM_ONLY, options);
    await worker.setParameters({
        tessedit_pageseg_mode: PSM.SINGLE_LINE,
        tessedit_do_invert: '0',
        user_defined_dpi: '300',
    });
    return worker;
}

async function startScheduler() {
    const scheduler = createScheduler();
    const workers = await Promise.all(Array.from({ length: WORKERS }, startWorker));
    for (const worker of workers) scheduler.addWorker(worker);
    return scheduler;
}

const engine = onDemand(startScheduler, (scheduler) => scheduler.terminate());

export const releaseTesseract = engine.release;

/** Reads a raster that shows one line of Greek into words, `{ text, left, right, confidence }`. */
export async function recogniseGreek(strip) {
    const [scheduler, picture] = await Promise.all([engine.get(), toSharp(strip).png().toBuffer()]);
    const { data } = await scheduler.addJob('recognize', picture, {}, { text: false, blocks: true });
    const lines = (data.blocks ?? [])
        .flatMap(({ paragraphs }) => paragraphs)
        .flatMap((paragraph) => paragraph.lines);
    const words = lines.flatMap((line) => line.words);
    return words.map(({ text, bbox, confidence }, index) => ({
        text,
        left: bbox.x0,
        // Tesseract now and then stretches a word's box to the end of the line.
        right: Math.min(bbox.x1, words[index + 1]?.bbox.x0 ?? Infinity),
        confidence: confidence / 100,
    }));
}
