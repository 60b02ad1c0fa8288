import { mean, min } from 'd3-array';
import { heightOf } from '../cells/boxes.js';
import { recognise } from './recognise.js';
import { splitIntoWords } from './spacing.js';
import { stripOf } from './strips.js';

export async function readCells({ ink, cells }) {
    const strips = cells.map((cell) => stripOf(ink, cell, { fill: 0.56, stretch: 1 }));
    const read = await recognise(strips);
    return cells.flatMap((cell, index) => {
        const glyphs = read[index].map((glyph) => ({ ...glyph, x: strips[index].toPageX(glyph.x) }));
        if (!glyphs.length || mean(glyphs, (g) => g.chance) < (cell.isStray ? 0.7 : 0.5)) return [];
        const height = heightOf(cell);
        return splitIntoWords(ink, cell, glyphs).map(({ glyphs, left, right }) => ({
            text: glyphs.map(({ sign }) => sign).join(''),
            left,
            top: cell.top - 0.05 * height,
            right,
            bottom: cell.bottom + 0.25 * height,
            confidence: min(glyphs, ({ chance }) => chance),
        }));
    });
}
