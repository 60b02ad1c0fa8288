import { fileURLToPath } from 'node:url';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

const packaged = (folder) =>
    `${fileURLToPath(new URL(folder, import.meta.resolve('pdfjs-dist/package.json')))}/`;

/** Opens a PDF with pdf.js. Pictures of more than `maxImageSize` pixels are skipped, never decoded. */
export async function loadDocument(bytes, maxImageSize = 0) {
    const task = getDocument({
        // pdf.js takes the array over, so it gets a copy.
        data: new Uint8Array(bytes),
        maxImageSize,
        isEvalSupported: false,
        verbosity: VerbosityLevel.ERRORS,
        cMapUrl: packaged('cmaps'),
        iccUrl: packaged('iccs'),
        standardFontDataUrl: packaged('standard_fonts'),
        wasmUrl: packaged('wasm'),
    });
    try {
        return await task.promise;
    } catch (error) {
        await task.destroy();
        throw error;
    }
}
