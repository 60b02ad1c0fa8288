import { OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { sidesOf } from './rules.js';

const EVERYWHERE = [-Infinity, -Infinity, Infinity, Infinity];
const UNIT_SQUARE = [0, 0, 1, 1];
const [BLACK, WHITE] = ['#000000', '#ffffff'];
const FILLS = [OPS.fill, OPS.eoFill];
const STROKES = [OPS.stroke, OPS.closeStroke];
// In points: a thinner stroke is a rule, and a thicker one a band that may carry text.
const THINNEST_BAND = 4;
// A page with more is a drawing.
const MOST_SIDES = 50_000;

/** pdf.js writes a path as steps of a code, an x and a y. */
const isRectangle = (steps, [left, top, right, bottom]) =>
    steps.length <= 16 &&
    [0, 3, 6, 9].every(
        (at) => [left, right].includes(steps[at + 1]) && [top, bottom].includes(steps[at + 2]),
    );

/** Follows the graphics state of a page, and notes where it paints anything but text. Boxes are `[left, top, right, bottom]`. */
export class Brush {
    /** `{box, order, isWhite, isOpaque, isPicture, detail}`, where `order` counts the page's operations. */
    patches = [];
    /** The straight sides of what it draws. */
    sides = [];
    order = 0;
    #saved = [];

    constructor(initial) {
        this.initial = { clip: EVERYWHERE, lineWidth: 1, colour: BLACK, ...initial };
        this.state = this.initial;
    }

    set(changes) {
        this.state = { ...this.state, ...changes };
    }

    save() {
        this.#saved.push(this.state);
    }

    /** Pictures are skipped unread, so all that shows of one is a placing after which nothing is drawn. */
    restore() {
        const [a, b, c, d] = this.state.matrix;
        if (this.isPlacing && Math.abs(a * d - b * c) > THINNEST_BAND ** 2) {
            this.paint(this.boxOf(UNIT_SQUARE), { isPicture: true });
        }
        this.isPlacing = false;
        this.state = this.#saved.pop() ?? this.state;
    }

    transform(matrix) {
        if (matrix) this.set({ matrix: Util.transform(this.state.matrix, matrix) });
    }

    boxOf(bounds) {
        const box = [Infinity, Infinity, -Infinity, -Infinity];
        Util.axialAlignedBoundingBox(bounds, this.state.matrix, box);
        return box;
    }

    /** What lies outside is hidden, such as the end of a text too long for its cell. */
    clipTo(bounds) {
        if (bounds) {
            this.set({ clip: this.state.clip && Util.intersect(this.state.clip, this.boxOf(bounds)) });
        }
    }

    paint(whole, traits) {
        const box = this.state.clip && Util.intersect(this.state.clip, whole);
        if (box) this.patches.push({ box, order: this.order, ...traits });
    }

    endPath(operation, steps, bounds) {
        const { isClipping, isWhite, isPlain, isSeeThrough, lineWidth, matrix, clip } = this.state;
        if (isClipping) {
            // Only the bounds of a clip are kept, and a fill inside a ring or a curve covers less than those.
            this.set({
                isClipping: false,
                isSeeThrough: isSeeThrough || (bounds && !isRectangle(steps, bounds)),
            });
            this.clipTo(bounds);
        }
        if (!bounds || operation === OPS.endPath) return;
        this.isPlacing = false;
        if (clip && this.sides.length < MOST_SIDES && !(isWhite && FILLS.includes(operation))) {
            for (const side of sidesOf(steps, matrix)) this.sides.push(Util.intersect(clip, side));
        }
        if (!STROKES.includes(operation)) {
            const isLevel = matrix[0] * matrix[1] === 0 && matrix[2] * matrix[3] === 0;
            const isOpaque = isPlain && !isSeeThrough && isLevel && isRectangle(steps, bounds);
            this.paint(this.boxOf(bounds), { isWhite, isOpaque, detail: steps.length });
        } else if (lineWidth * Math.hypot(matrix[0], matrix[1]) >= THINNEST_BAND) {
            this.paint(this.boxOf(bounds.map((edge, at) => edge + (at < 2 ? -lineWidth : lineWidth) / 2)));
        }
    }

    setParameter(key, value) {
        if (key === 'LW') this.set({ lineWidth: value });
        // A group's own settings do not undo those that it is drawn with, so this holds until the next restore.
        const isSeeThrough = { ca: value < 1, BM: value !== 'source-over', SMask: value }[key];
        if (isSeeThrough) this.set({ isSeeThrough });
    }
}

export const PAINTING = {
    [OPS.save]: (brush) => brush.save(),
    [OPS.restore]: (brush) => brush.restore(),
    [OPS.transform]: (brush, matrix) => {
        brush.transform(matrix);
        brush.isPlacing = true;
    },
    [OPS.clip]: (brush) => brush.set({ isClipping: true }),
    [OPS.eoClip]: (brush) => brush.set({ isClipping: true }),
    [OPS.constructPath]: (brush, [operation, [steps], bounds]) => brush.endPath(operation, steps, bounds),
    [OPS.shadingFill]: (brush) => {
        brush.isPlacing = false;
        brush.paint(EVERYWHERE);
    },
    [OPS.setLineWidth]: (brush, [lineWidth]) => brush.set({ lineWidth }),
    [OPS.setFillRGBColor]: (brush, [colour]) =>
        brush.set({ colour, isWhite: colour === WHITE, isPlain: true }),
    [OPS.setFillColorN]: (brush) => brush.set({ isWhite: false, isPlain: false }),
    [OPS.setFillTransparent]: (brush) => brush.set({ isWhite: false, isPlain: false }),
    [OPS.setGState]: (brush, [entries]) => entries.forEach((entry) => brush.setParameter(...entry)),
    // A layer may be switched off, and a group may be a mask.
    [OPS.beginMarkedContentProps]: (brush, [tag]) => tag === 'OC' && brush.set({ isSeeThrough: true }),
    [OPS.beginGroup]: (brush, [{ smask }]) => smask && brush.set({ isSeeThrough: true }),
    [OPS.paintFormXObjectBegin]: (brush, [matrix, bounds]) => {
        brush.save();
        brush.transform(matrix);
        brush.clipTo(bounds);
    },
    [OPS.paintFormXObjectEnd]: (brush) => brush.restore(),
    [OPS.beginAnnotation]: (brush, [, , placement, matrix]) => {
        brush.state = brush.initial;
        brush.transform(placement);
        brush.transform(matrix);
    },
};
