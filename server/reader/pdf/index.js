import { createCanvas } from '@napi-rs/canvas';
import sharp from 'sharp';
import { attachmentsOf } from './attachments.js';
import { loadDocument } from './document.js';
import { placeGlyphs } from './glyphs.js';
import { withoutCopyBeside } from './halves.js';
import { rulesOf } from './rules.js';
import { uprightViews } from './upright.js';
import { asSeen } from './visible.js';
import { wordsOf } from './words.js';

const MOST_PICTURE_PIXELS = 80_000_000;

/** A PDF's text, pictures and attachments. Pages count from 0. Call `close` when done. */
export async function openPdf(bytes) {
    // Text is read without decoding any picture; a second copy with pictures is opened on first need.
    const document = await loadDocument(bytes);
    let illustrated;

    return {
        pageCount: document.numPages,

        /**
         * The page's words, turned so that most of them read upright. `turns` says by how many quarters,
         * and `sidewaysWords` holds what is printed along the margins.
         */
        async textOf(index) {
            const page = await document.getPage(index + 1);
            const size = page.getViewport({ scale: 1 });
            const drawn = await placeGlyphs(page);
            const { glyphs: marked, ...traits } = asSeen(drawn, size);
            const [view, sideways] = uprightViews(marked, drawn.sides, size);
            page.cleanup();
            const { glyphs, sides, ...frame } = view;
            return {
                ...frame,
                ...traits,
                origin: 'text',
                words: withoutCopyBeside(wordsOf(glyphs), frame),
                rules: rulesOf(sides),
                sidewaysWords: wordsOf(sideways.glyphs),
            };
        },

        async textPages() {
            const pages = [];
            while (pages.length < this.pageCount) pages.push(await this.textOf(pages.length));
            return pages;
        },

        /** The page as a sharp image whose longer side has `longEdge` pixels, turned like its text. */
        async pictureOf(index, { longEdge, turns = 0 }) {
            illustrated ??= await loadDocument(bytes, MOST_PICTURE_PIXELS);
            const page = await illustrated.getPage(index + 1);
            const size = page.getViewport({ scale: 1 });
            const viewport = page.getViewport({
                scale: longEdge / Math.max(size.width, size.height),
                rotation: page.rotate - 90 * turns,
            });
            const [width, height] = [viewport.width, viewport.height].map((side) =>
                Math.max(1, Math.round(side)),
            );
            const canvas = createCanvas(width, height);
            await page.render({ canvas, viewport }).promise;
            page.cleanup();
            const { data } = canvas.getContext('2d').getImageData(0, 0, width, height);
            return sharp(data, { raw: { width, height, channels: 4 } }).removeAlpha();
        },

        attachments: () => attachmentsOf(document, bytes),

        async close() {
            await Promise.all([document.destroy(), illustrated?.destroy()]);
        },
    };
}

/** The text layer of every page. */
export async function readTextPages(bytes) {
    const pdf = await openPdf(bytes);
    try {
        return await pdf.textPages();
    } finally {
        await pdf.close();
    }
}
