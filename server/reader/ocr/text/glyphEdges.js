import { greatest, median, min, pairs, range } from 'd3-array';
import { heightOf, widthOf } from '../cells/boxes.js';
import { darkestByColumn } from '../image/profiles.js';

/** A column holds ink when it is this dark, as a share of the cell's darkest. */
const INK_SHARE = 0.45;
/** In the cell's heights: how far below the baseline commas and underscores are looked for. */
const BELOW = 0.25;
/** The shade that a cut gives up for lying one letter height from the middle between two glyphs. */
const OFF_MIDDLE_COST = 100;
const ORDINARY_WIDTH = /[02-9A-HK-Za-eghkm-qsu-z]/;
/** In letter heights. These steady the median in a cell of few glyphs. */
const TYPICAL_WIDTHS = [0.65, 0.65];
/** In usual glyph widths. */
const WIDEST = [
    { signs: /[mwMW%@&]|[^ -~]/, bulk: 2.4 },
    { signs: /[a-z]/i, bulk: 2 },
    { signs: /./, bulk: 1.6 },
];

/**
 * Adds to each glyph of a cell the box of its ink, cutting neighbours apart where it is palest. Its `bulk` is its
 * width against the usual one. One that is far too wide `hidesInk`: the recogniser has passed over something beside it.
 */
export function withEdges(ink, cell, glyphs) {
    const height = heightOf(cell);
    const shades = darkestByColumn(ink, { ...cell, bottom: cell.bottom + BELOW * height });
    const shadeAt = (x) => shades[x - cell.left] ?? 255;
    const paper = 255 - INK_SHARE * (255 - min(shades));

    const cuts = pairs(glyphs, (before, after) =>
        greatest(
            range(Math.floor(before.x), Math.ceil(after.x)),
            (x) => shadeAt(x) - (OFF_MIDDLE_COST * Math.abs(x + 0.5 - (before.x + after.x) / 2)) / height,
        ),
    );
    const edged = glyphs.map((glyph, index) => {
        const inked = range(cuts[index - 1] ?? cell.left, cuts[index] ?? cell.right).filter(
            (x) => shadeAt(x) < paper,
        );
        const [left, last] = inked.length
            ? [inked[0], inked.at(-1)]
            : [Math.floor(glyph.x), Math.floor(glyph.x)];
        return { ...glyph, left, right: last + 1, top: cell.top, bottom: cell.bottom };
    });
    const usualWidth = median([
        ...edged.filter(({ sign }) => ORDINARY_WIDTH.test(sign)).map(widthOf),
        ...TYPICAL_WIDTHS.map((width) => width * height),
    ]);
    return edged.map((glyph) => {
        const bulk = widthOf(glyph) / usualWidth;
        return { ...glyph, bulk, hidesInk: bulk > WIDEST.find(({ signs }) => signs.test(glyph.sign)).bulk };
    });
}
