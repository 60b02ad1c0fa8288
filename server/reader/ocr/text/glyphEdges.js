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
const MIN_SIGN_PIXELS = 2;

/** Shares out a cell's ink among its glyphs, cutting neighbours apart where it is palest. */
function shareOutInk(ink, cell, glyphs) {
    const height = heightOf(cell);
    const shades = darkestByColumn(ink, { ...cell, bottom: cell.bottom + BELOW * height });
    const shadeAt = (x) => shades[x - cell.left] ?? 255;
    const paper = 255 - INK_SHARE * (255 - min(shades));

    const cuts = pairs(glyphs, (before, after) => {
        const offMiddle = (x) => Math.abs(x + 0.5 - (before.x + after.x) / 2) / height;
        return greatest(
            range(Math.floor(before.x), Math.ceil(after.x)),
            (x) => shadeAt(x) - OFF_MIDDLE_COST * offMiddle(x),
        );
    });
    return glyphs.map((glyph, index) => {
        const columns = range(cuts[index - 1] ?? cell.left, cuts[index] ?? cell.right);
        const inked = columns.filter((x) => shadeAt(x) < paper);
        const left = inked[0] ?? Math.floor(glyph.x);
        return { ...glyph, left, right: (inked.at(-1) ?? left) + 1, top: cell.top, bottom: cell.bottom };
    });
}

/** At the end of a cell the recogniser may stammer, or make a minus of the tip of a pen tick. */
function isPhantom(glyph, neighbour) {
    return (
        widthOf(glyph) <= MIN_SIGN_PIXELS &&
        (/[-~_]/.test(glyph.sign) ||
            (glyph.sign === neighbour.sign && widthOf(neighbour) > 2 * widthOf(glyph)))
    );
}

/**
 * Adds to each glyph of a cell the box of its ink, and its `bulk`: its width against the usual one. A glyph that
 * is far too wide `hidesInk`, because the recogniser has passed over something beside it.
 */
export function withEdges(ink, cell, glyphs) {
    const edged = shareOutInk(ink, cell, glyphs);
    if (edged.length > 1 && isPhantom(edged.at(-1), edged.at(-2))) edged.pop();

    const ordinary = edged.filter(({ sign }) => ORDINARY_WIDTH.test(sign));
    const usualWidth = median([
        ...ordinary.map(widthOf),
        ...TYPICAL_WIDTHS.map((width) => width * heightOf(cell)),
    ]);
    return edged.map((glyph) => {
        const bulk = widthOf(glyph) / usualWidth;
        return { ...glyph, bulk, hidesInk: bulk > WIDEST.find(({ signs }) => signs.test(glyph.sign)).bulk };
    });
}
