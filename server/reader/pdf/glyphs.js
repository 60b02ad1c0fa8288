import { normalizeUnicode, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { Brush, PAINTING } from './paint.js';
import { isWithin } from './visible.js';

const IDENTITY = [1, 0, 0, 1, 0, 0];
const THOUSANDTHS = [0.001, 0, 0, 0.001, 0, 0];
const OUTLINED_MODE = 2;
const INVISIBLE_MODES = [3, 7];
const FIRST_CLIPPING_MODE = 4;
const BOLD_FONT = /bold|black|heavy|demi|medium|CMBX/i;
const SLANTED_FONT = /ital|obli/i;
// Their letters come out as bars or icons.
const PICTURE_FONT = /barcode|code.?(39|128)|[23].?of.?[59]|idautomation|(wing|web)dings|dingbat|awesome/i;

/**
 * Follows a page's drawing operations as far as they move text (ISO 32000, 9.3 and 9.4). pdf.js's own text
 * items give one box for a whole phrase, which is too coarse to tell which column a word stands in.
 */
class Pen extends Brush {
    glyphs = [];
    #isAfterSpace = false;

    constructor(pageMatrix, fonts) {
        super({
            matrix: pageMatrix,
            line: IDENTITY,
            offset: 0,
            size: 0,
            charSpacing: 0,
            wordSpacing: 0,
            stretch: 1,
            leading: 0,
            rise: 0,
            mode: 0,
        });
        this.fonts = fonts;
    }

    setParameter(key, value) {
        if (key === 'Font') this.setFont(...value);
        else super.setParameter(key, value);
    }

    moveLine(x, y) {
        this.set({ line: Util.transform(this.state.line, [1, 0, 0, 1, x, y]), offset: 0 });
    }

    setFont(name, size) {
        this.set({ font: this.fonts.get(name), size });
    }

    write(items) {
        const { font, size, charSpacing, wordSpacing, stretch, rise, mode, clip } = this.state;
        const [a, b, c, d, e, f] = Util.transform(this.state.matrix, this.state.line);
        const unit = (font?.fontMatrix ?? THOUSANDTHS)[0] * size * stretch;
        const scale = Math.hypot(a, b);
        const height = Math.abs((emHeight(font) * size * (a * d - b * c)) / scale);
        const angle = Math.atan2(b * unit, a * unit);
        const isInvisible = INVISIBLE_MODES.includes(mode);
        const isWhite = this.state.isWhite && mode === 0;
        const isPictorial = PICTURE_FONT.test(font?.name);
        const style = styleOf(this.state);
        let { offset } = this.state;
        for (const item of items) {
            if (typeof item === 'number') {
                offset -= (item * size * stretch) / 1000;
                continue;
            }
            const text = normalizeUnicode(item.unicode).trim();
            const [along, up] = [offset + (item.width * unit) / 2, rise + 0.3 * size * emHeight(font)];
            const isShown = isWithin(clip, a * along + c * up + e, b * along + d * up + f);
            if (text && height > 0) {
                this.glyphs.push({
                    text,
                    x: a * offset + c * rise + e,
                    y: b * offset + d * rise + f,
                    width: Math.abs(item.width * unit * scale),
                    size: height,
                    em: Math.min(height, Math.abs(emHeight(font) * size * stretch * scale)),
                    angle,
                    piece: this.order,
                    font,
                    style,
                    isWhite,
                    isPictorial,
                    isShown,
                    isInvisible,
                    isAfterSpace: this.#isAfterSpace,
                });
            }
            this.#isAfterSpace = !text;
            offset += item.width * unit + (charSpacing + (item.isSpace ? wordSpacing : 0)) * stretch;
        }
        this.set({ offset });
        this.isPlacing = false;
    }
}

/** What sets text apart to the eye. Its font's name would not do: some files have one for each alphabet. */
function styleOf({ font, mode, colour }) {
    const isBold = mode === OUTLINED_MODE || BOLD_FONT.test(font?.name);
    return [colour, isBold && 'bold', SLANTED_FONT.test(font?.name) && 'italic'].filter(Boolean).join(' ');
}

/** A Type 3 font may draw at any scale, so its stated size says little without its bounding box. */
function emHeight(font) {
    if (!font?.isType3Font || !font.bbox) return 1;
    const height = Math.abs((font.bbox[3] - font.bbox[1]) * font.fontMatrix[3]);
    return height > 3 || (height > 0 && height < 0.3) ? height : 1;
}

const OPERATIONS = {
    ...PAINTING,
    [OPS.setFont]: (pen, [name, size]) => pen.setFont(name, size),
    [OPS.beginText]: (pen) => pen.set({ line: IDENTITY, offset: 0 }),
    [OPS.setTextMatrix]: (pen, [line]) => pen.set({ line, offset: 0 }),
    [OPS.setCharSpacing]: (pen, [charSpacing]) => pen.set({ charSpacing }),
    [OPS.setWordSpacing]: (pen, [wordSpacing]) => pen.set({ wordSpacing }),
    [OPS.setHScale]: (pen, [percent]) => pen.set({ stretch: percent / 100 }),
    [OPS.setLeading]: (pen, [leading]) => pen.set({ leading }),
    [OPS.setTextRise]: (pen, [rise]) => pen.set({ rise }),
    [OPS.setTextRenderingMode]: (pen, [mode]) =>
        pen.set({ mode, ...(mode >= FIRST_CLIPPING_MODE && { isSeeThrough: true }) }),
    [OPS.moveText]: (pen, [x, y]) => pen.moveLine(x, y),
    [OPS.setLeadingMoveText]: (pen, [x, y]) => {
        pen.set({ leading: -y });
        pen.moveLine(x, y);
    },
    [OPS.nextLine]: (pen) => pen.moveLine(0, -pen.state.leading),
    [OPS.showText]: (pen, [items]) => pen.write(items),
};

async function loadFonts(page, { fnArray, argsArray }) {
    const names = new Set(
        argsArray.filter((_, index) => fnArray[index] === OPS.setFont).map(([name]) => name),
    );
    await Promise.all([...names].map((name) => new Promise((loaded) => page.commonObjs.get(name, loaded))));
    return new Map(page.commonObjs);
}

/**
 * Every glyph of a page but its spaces, in drawing order, and the `patches` and `sides` that it paints besides.
 * Places are in points from the top left corner. A glyph's `x` and `y` lie on its baseline, `em` is its `size` less any
 * squeezing, and glyphs that were drawn in one go have the same `piece`, which is counted like a patch's `order`.
 */
export async function placeGlyphs(page) {
    const operations = await page.getOperatorList();
    const pen = new Pen(page.getViewport({ scale: 1 }).transform, await loadFonts(page, operations));
    operations.fnArray.forEach((code, order) => {
        pen.order = order;
        OPERATIONS[code]?.(pen, operations.argsArray[order]);
    });
    return { glyphs: pen.glyphs, patches: pen.patches, sides: pen.sides.filter(Boolean) };
}
