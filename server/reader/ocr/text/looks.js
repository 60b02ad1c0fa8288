import { mean, sort } from 'd3-array';
import { withEdges } from './glyphEdges.js';
import { certaintyOf } from './glyphs.js';
import { recognise } from './recognise.js';
import { setOnStrips } from './strips.js';

/** Cells share a strip with the rest of their row, because a lone "1" is only known for a digit among others. */
const FIRST_LOOK = { fill: 0.62, stretch: 1, gap: 28, length: 560 };
const SECOND_LOOK = { fill: 0.56, stretch: 1.35, gap: 36, length: 240 };
const SURE = 0.8;
const GLYPH_BONUS = 1.6;
const MAX_SECOND_LOOKS = 40;
const MAX_SECOND_LOOK_GLYPHS = 16;

async function look(ink, cells, setting) {
    const read = new Map(cells.map((cell) => [cell, []]));
    for (const strip of setOnStrips(ink, cells, setting)) {
        for (const glyph of await recognise(strip)) {
            const { cell, toPageX } = strip.placeAt(glyph.x);
            read.get(cell).push({ ...glyph, x: toPageX(glyph.x) });
        }
    }
    return new Map([...read].map(([cell, glyphs]) => [cell, withEdges(ink, cell, glyphs)]));
}

const certainty = (glyphs) =>
    glyphs.reduce((product, glyph) => product * certaintyOf(glyph), Math.sign(glyphs.length));

/** Each glyph earns a bonus, or a reading that drops a hard one would be surer for the wrong reason. */
const merit = (glyphs) => certainty(glyphs) * GLYPH_BONUS ** glyphs.length;

function mayBeFigure(glyphs) {
    const digitShare = mean(glyphs, ({ sign }) => /\d/.test(sign));
    return glyphs.length <= 2 || (glyphs.length <= MAX_SECOND_LOOK_GLYPHS && digitShare > 0.3);
}

/** Maps each cell to its glyphs. Doubtful codes and numbers are read again, wider and beside their column. */
export async function readGlyphs(ink, cells) {
    const read = await look(
        ink,
        sort(cells, (cell) => cell.bottom),
        FIRST_LOOK,
    );
    const doubtful = cells.filter((cell) => mayBeFigure(read.get(cell)) && certainty(read.get(cell)) < SURE);
    const worst = sort(doubtful, (cell) => certainty(read.get(cell))).slice(0, MAX_SECOND_LOOKS);
    for (const [cell, glyphs] of await look(
        ink,
        sort(worst, (cell) => cell.right),
        SECOND_LOOK,
    )) {
        if (merit(glyphs) > merit(read.get(cell))) read.set(cell, glyphs);
    }
    return read;
}
