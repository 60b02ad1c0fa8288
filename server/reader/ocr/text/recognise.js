import { sort } from 'd3-array';
import { blankRaster } from '../image/raster.js';
import { runRecogniser } from '../models.js';
import { ALPHABET, BLANK_OUTPUT } from './alphabet.js';

/** The recogniser reads strips of this height, and answers once for every STEP pixels of their width. */
export const STRIP_HEIGHT = 48;
const STEP = 8;
/** The summed width of the strips that are read in one go. */
const BATCH_WIDTH = 1600;
/** The recogniser was trained with mid-grey after the end of a strip. */
const FILLER_SHADE = 128;

function likeliestSign(chances) {
    const best = { sign: '', chance: chances[BLANK_OUTPUT], spaceChance: 0 };
    for (const { sign, outputs } of ALPHABET) {
        let chance = 0;
        for (const output of outputs) chance += chances[output];
        if (sign === ' ') best.spaceChance = chance;
        else if (chance > best.chance) Object.assign(best, { sign, chance });
    }
    return best.spaceChance > best.chance ? { ...best, sign: '' } : best;
}

/** Greedy CTC decoding: a sign that lasts over several steps is one glyph. */
function decode(steps) {
    const glyphs = [];
    let [previous, spaceBefore] = ['', 0];
    steps.map(likeliestSign).forEach(({ sign, chance, spaceChance }, step) => {
        if (sign && sign === previous) {
            const glyph = glyphs.at(-1);
            glyph.chance = Math.max(glyph.chance, chance);
            glyph.x += STEP / 2;
        } else if (sign) {
            glyphs.push({ sign, chance, spaceBefore, x: (step + 0.5) * STEP });
            spaceBefore = 0;
        } else {
            spaceBefore = Math.max(spaceBefore, spaceChance);
        }
        previous = sign;
    });
    return glyphs;
}

function widen(strip, width) {
    const wide = blankRaster(width, strip.height);
    wide.data.fill(FILLER_SHADE);
    for (let y = 0; y < strip.height; y++) {
        wide.data.set(strip.data.subarray(y * strip.width, (y + 1) * strip.width), y * width);
    }
    return wide;
}

/**
 * Reads rasters that each show one run of text. Gives the glyphs of each: `{ sign, chance, x, spaceBefore }`,
 * where `x` is roughly the glyph's middle and `spaceBefore` the chance of a space before it.
 */
export async function recognise(strips) {
    const read = new Map();
    const waiting = sort(strips, (strip) => -strip.width);
    while (waiting.length) {
        const width = Math.ceil(Math.max(waiting[0].width, STRIP_HEIGHT) / STEP) * STEP;
        const batch = waiting.splice(0, Math.max(1, Math.floor(BATCH_WIDTH / width)));
        const { data, dims } = await runRecogniser(batch.map((strip) => widen(strip, width)));
        const [, length, outputs] = dims;
        batch.forEach((strip, index) => {
            const steps = Array.from({ length }, (_, step) =>
                data.subarray((index * length + step) * outputs),
            );
            read.set(strip, decode(steps));
        });
    }
    return strips.map((strip) => read.get(strip));
}
