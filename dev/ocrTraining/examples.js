import { withoutBackground } from '@tallybay/server/reader/ocr/cells/background.js';
import { grow } from '@tallybay/server/reader/ocr/cells/boxes.js';
import { letterBoxes } from '@tallybay/server/reader/ocr/cells/letterBoxes.js';
import { clip, resize } from '@tallybay/server/reader/ocr/image/raster.js';
import { ACCENTS, SIGNS, TWINS } from '@tallybay/server/reader/ocr/networks/signs.js';
import { setOnStrips } from '@tallybay/server/reader/ocr/text/strips.js';
import { heightOf } from '@tallybay/server/reader/table/page/geometry.js';
import { diceOf } from './dice.js';
import { DRAWN_HEIGHT, printSheet } from './sheet.js';
import { writerOf } from './texts.js';
import { wear } from './wear.js';

const SHARE = { greek: 0.22, closeLook: 0.18 };
const LEAST_PIXELS_A_SIGN = 12;
/** In letter heights. A ring or a tick makes a box taller, but any beyond these has missed its text. */
const BOX_SIZE = { least: 0.6, most: 1.8 };

/** The outputs that stand for each letter of a text. One that has none gets -1. */
function labelsOf(text) {
    return [...text].map((letter) => {
        const [plain, ...accents] = letter.normalize('NFD');
        return {
            sign: SIGNS.indexOf(TWINS.latin[TWINS.greek.indexOf(plain)] ?? plain),
            accent: ACCENTS.indexOf(accents.join('')),
        };
    });
}

/** A printed cell, boxed as the reader would box it. */
function asFound({ text, ...drawn }, ink, letterHeight) {
    const scaled = Object.entries(drawn).map(([side, at]) => [side, (at * letterHeight) / DRAWN_HEIGHT]);
    const box = clip(ink, Object.fromEntries(scaled));
    const core = clip(ink, grow(box, 0, -0.2 * letterHeight));
    const [found = box] = letterBoxes(ink, { ...core, runs: [] }, letterHeight);
    const size = heightOf(found) / letterHeight;
    const { top, bottom } = size > BOX_SIZE.least && size < BOX_SIZE.most ? found : box;
    return { ...box, top, bottom, text };
}

/** One worn sheet's strips, each with the `features` that the network sees at its `steps`, and its true `labels`. */
export async function examplesOf(seed, material, network) {
    const dice = diceOf(seed);
    const { between, pick, chance, whole } = dice;
    const [isGreek, isCloseLook] = [chance(SHARE.greek), chance(SHARE.closeLook)];
    const { fonts, languages } = isGreek ? material.greek : material.latin;
    const writer = writerOf(dice, { words: pick(languages), brands: material.latin.languages[0], isGreek });
    const { page, cells } = printSheet(dice, {
        font: pick(fonts),
        writer,
        write: isCloseLook ? writer.figure : writer.anything,
    });

    const letterHeight = between(12, 16);
    const size = [page.width, page.height].map((side) => Math.round((side * letterHeight) / DRAWN_HEIGHT));
    const worn = await wear(page, dice, new Set(cells.map(({ bottom }) => bottom)));
    const ink = withoutBackground(await resize(worn, ...size), letterHeight);
    const setting = isCloseLook
        ? { height: 48, fill: between(0.56, 0.64), stretch: between(0.95, 1.25), gap: 2 * whole(12, 16) }
        : { height: 32, fill: between(0.62, 0.7), stretch: between(1.1, 1.4), gap: 2 * whole(9, 12) };
    const found = cells.map((cell) => asFound(cell, ink, letterHeight));

    const examples = [];
    for (const strip of setOnStrips(ink, found, { ...setting, length: whole(300, 560) })) {
        const labels = labelsOf(strip.cells.flatMap(({ text }) => text || []).join(' '));
        const isCrowded = strip.width < LEAST_PIXELS_A_SIGN * labels.length;
        if (isCrowded || labels.some(({ sign, accent }) => sign < 0 || accent < 0)) continue;
        const { data, dims } = await network.run(strip);
        examples.push({ features: data, steps: dims[1], labels });
    }
    return examples;
}
