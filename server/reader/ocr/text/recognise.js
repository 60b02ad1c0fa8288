import { runRecogniser } from '../models.js';
import { ALPHABET, BLANK_OUTPUT } from './alphabet.js';

/** The recogniser reads strips of this height, and answers once for every STEP pixels of their width. */
export const STRIP_HEIGHT = 48;
const STEP = 8;
const MIN_CHANCE = 0.002;

function optionsAt(chances) {
    const options = {};
    for (const { sign, outputs } of ALPHABET) {
        let chance = 0;
        for (const output of outputs) chance += chances[output];
        if (chance > MIN_CHANCE) options[sign] = chance;
    }
    return options;
}

/**
 * Reads a raster that shows one line of text, by greedy CTC decoding. Each glyph has its `sign`, that sign's
 * `chance`, the chances of all its `options`, and `x`, roughly its middle. `skipped` holds the chances of signs,
 * the space among them, that were nearly read just before it.
 */
export async function recognise(strip) {
    const { data, dims } = await runRecogniser(strip);
    const [, steps, outputs] = dims;
    const glyphs = [];
    let [previous, skipped] = [' ', {}];
    for (let step = 0; step < steps; step++) {
        const chances = data.subarray(step * outputs);
        const options = optionsAt(chances);
        let [sign, chance] = [' ', chances[BLANK_OUTPUT]];
        for (const option in options)
            if (options[option] > chance) [sign, chance] = [option, options[option]];

        if (sign === ' ') {
            for (const option in options) skipped[option] = Math.max(skipped[option] ?? 0, options[option]);
        } else if (sign === previous) {
            const glyph = glyphs.at(-1);
            glyph.x += STEP / 2;
            if (chance > glyph.chance) Object.assign(glyph, { chance, options });
        } else {
            glyphs.push({ sign, chance, options, skipped, x: (step + 0.5) * STEP });
            skipped = {};
        }
        previous = sign;
    }
    return glyphs;
}
