import { normalizeUnicode, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

const IDENTITY = [1, 0, 0, 1, 0, 0];
const THOUSANDTHS = [0.001, 0, 0, 0.001, 0, 0];
const INVISIBLE_MODES = [3, 7];
const EVERYWHERE = [-Infinity, -Infinity, Infinity, Infinity];

const isWithin = (box, x, y) => Boolean(box) && x >= box[0] && y >= box[1] && x <= box[2] && y <= box[3];

/**
 * Follows a page's drawing operations as far as they move text (ISO 32000, 9.3 and 9.4). pdf.js's own text
 * items give one box for a whole phrase, which is too coarse to tell which column a word stands in.
 */
class Pen {
    glyphs = [];
    #saved = [];
    #isAfterSpace = false;

    constructor(pageMatrix, fonts) {
        this.fonts = fonts;
        this.initial = {
            matrix: pageMatrix,
            clip: EVERYWHERE,
            line: IDENTITY,
            offset: 0,
            size: 0,
            charSpacing: 0,
            wordSpacing: 0,
            stretch: 1,
            leading: 0,
            rise: 0,
            mode: 0,
        };
        this.state = this.initial;
    }

    set(changes) {
        this.state = { ...this.state, ...changes };
    }

    save() {
        this.#saved.push(this.state);
    }

    restore() {
        this.state = this.#saved.pop() ?? this.state;
    }

    transform(matrix) {
        if (matrix) this.set({ matrix: Util.transform(this.state.matrix, matrix) });
    }

    /** A clipping path hides what lies outside its bounds, such as the end of a text too long for its cell. */
    endPath(bounds) {
        if (!this.state.isClipping) return;
        this.set({ isClipping: false });
        if (!bounds) return;
        const box = [Infinity, Infinity, -Infinity, -Infinity];
        Util.axialAlignedBoundingBox(bounds, this.state.matrix, box);
        this.set({ clip: this.state.clip && Util.intersect(this.state.clip, box) });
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
        const piece = this.glyphs.length;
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
                    angle,
                    piece,
                    isShown,
                    isInvisible,
                    isAfterSpace: this.#isAfterSpace,
                });
            }
            this.#isAfterSpace = !text;
            offset += item.width * unit + (charSpacing + (item.isSpace ? wordSpacing : 0)) * stretch;
        }
        this.set({ offset });
    }
}

/** A Type 3 font may draw at any scale, so its stated size says little without its bounding box. */
function emHeight(font) {
    if (!font?.isType3Font || !font.bbox) return 1;
    const height = Math.abs((font.bbox[3] - font.bbox[1]) * font.fontMatrix[3]);
    return height > 3 || (height > 0 && height < 0.3) ? height : 1;
}

const OPERATIONS = {
    [OPS.save]: (pen) => pen.save(),
    [OPS.restore]: (pen) => pen.restore(),
    [OPS.transform]: (pen, matrix) => pen.transform(matrix),
    [OPS.clip]: (pen) => pen.set({ isClipping: true }),
    [OPS.eoClip]: (pen) => pen.set({ isClipping: true }),
    [OPS.constructPath]: (pen, [, , bounds]) => pen.endPath(bounds),
    [OPS.paintFormXObjectBegin]: (pen, [matrix]) => {
        pen.save();
        pen.transform(matrix);
    },
    [OPS.paintFormXObjectEnd]: (pen) => pen.restore(),
    [OPS.beginAnnotation]: (pen, [, , placement, matrix]) => {
        pen.set(pen.initial);
        pen.transform(placement);
        pen.transform(matrix);
    },
    [OPS.setGState]: (pen, [entries]) =>
        entries.forEach(([key, value]) => key === 'Font' && pen.setFont(...value)),
    [OPS.setFont]: (pen, [name, size]) => pen.setFont(name, size),
    [OPS.beginText]: (pen) => pen.set({ line: IDENTITY, offset: 0 }),
    [OPS.setTextMatrix]: (pen, [line]) => pen.set({ line, offset: 0 }),
    [OPS.setCharSpacing]: (pen, [charSpacing]) => pen.set({ charSpacing }),
    [OPS.setWordSpacing]: (pen, [wordSpacing]) => pen.set({ wordSpacing }),
    [OPS.setHScale]: (pen, [percent]) => pen.set({ stretch: percent / 100 }),
    [OPS.setLeading]: (pen, [leading]) => pen.set({ leading }),
    [OPS.setTextRise]: (pen, [rise]) => pen.set({ rise }),
    [OPS.setTextRenderingMode]: (pen, [mode]) => pen.set({ mode }),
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
 * Every glyph of a page but its spaces, in drawing order, in points from the top left corner.
 * @returns {Promise<{text, x, y, width, size, angle, piece, isShown, isInvisible, isAfterSpace}[]>} `x` and `y` lie on the
 * baseline. Glyphs that were drawn in one go have the same `piece`.
 */
export async function placeGlyphs(page) {
    const operations = await page.getOperatorList();
    const pen = new Pen(page.getViewport({ scale: 1 }).transform, await loadFonts(page, operations));
    operations.fnArray.forEach((code, index) => OPERATIONS[code]?.(pen, operations.argsArray[index]));
    return pen.glyphs;
}
