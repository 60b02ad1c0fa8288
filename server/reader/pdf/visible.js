import { group, sum } from 'd3-array';

// A page with more is a drawing, and would take too long to search.
const MOST_PATCHES = 3000;
// Shares of the page.
const SCAN_AREA = 0.9;
const BANNER = { width: 0.5, height: 0.025 };
// The least length of a letter's path, and its greatest height in points.
const LETTER = { detail: 60, height: 30 };
const FEWEST_OUTLINED_LETTERS = 60;

export const isWithin = (box, x, y) =>
    Boolean(box) && x >= box[0] && y >= box[1] && x <= box[2] && y <= box[3];

const areaOf = ({ box: [left, top, right, bottom] }) => (right - left) * (bottom - top);
const middleOf = ({ x, y, width, size, angle }) => [
    x + (width / 2) * Math.cos(angle) + 0.3 * size * Math.sin(angle),
    y + (width / 2) * Math.sin(angle) - 0.3 * size * Math.cos(angle),
];

/** Whether a glyph is painted over, as by a correction or the next cell, or is white on bare paper. */
function isUnseen(glyph, patchesAt) {
    const [x, y] = middleOf(glyph);
    // A gradient may be made of thin strips, with hairlines between them.
    const here = patchesAt(Math.round(y)).filter(({ box }) => x >= box[0] - 1 && x <= box[2] + 1);
    const reach = 0.25 * glyph.size;
    const covers = ({ box, order, isOpaque }) =>
        isOpaque &&
        order > glyph.piece &&
        isWithin(box, x - reach, y - reach) &&
        isWithin(box, x + reach, y + reach);
    return here.some(covers) || (glyph.isWhite && here.every(({ isWhite }) => isWhite));
}

/** Finds the items that reach a given height on the page, searching once for each height. */
function byHeight(items, reaches) {
    const found = new Map();
    return (y) =>
        found.get(y) ??
        found
            .set(
                y,
                items.filter((item) => reaches(item, y)),
            )
            .get(y);
}

/** Archives add invisible OCR even to pages that have text, and a barcode's font repeats the number beside it. */
function echoesAmong(glyphs) {
    const isPlain = ({ isInvisible, isPictorial }) => !isInvisible && !isPictorial;
    const plain = glyphs.filter(isPlain);
    const plainAt = byHeight(plain, (glyph, y) => Math.abs(glyph.y - y) < glyph.size / 2);
    const liesOnPlain = ({ x, y, size }) =>
        plainAt(Math.round(y)).some((other) => Math.abs(other.x - x) < size);
    const textOf = (some) => some.map(({ text }) => text).join('');
    const plainText = textOf(plain);
    const addsNothing = (piece) => plainText.includes(/^\*([A-Z\d .-]+)\*$/.exec(textOf(piece))?.[1] ?? '');
    const pictorial = group(
        glyphs.filter(({ isPictorial }) => isPictorial),
        ({ piece }) => piece,
    );
    return new Set([
        ...glyphs.filter((glyph) => glyph.isInvisible && liesOnPlain(glyph)),
        ...[...pictorial.values()].filter(addsNothing).flat(),
    ]);
}

const isBanner = ({ box: [left, top, right, bottom] }, width, height) =>
    right - left > BANNER.width * width && bottom - top > BANNER.height * height;

/** Designers turn the letters of a letterhead into shapes, which are small and have many curves. */
function hasOutlinedText(patches) {
    const letters = patches.filter(
        ({ box, detail }) => detail > LETTER.detail && box[3] - box[1] < LETTER.height,
    );
    return sum(letters, ({ detail }) => detail) > FEWEST_OUTLINED_LETTERS * LETTER.detail;
}

/**
 * A page as a person sees it: its glyphs, with `isShown` false for those that are hidden; `isScan` if its text
 * is only a scanner's reading of its picture; and `hasStationery` if a picture may hold its letterhead or headings.
 */
export function asSeen({ glyphs, patches }, { width, height }) {
    const patchesAt = byHeight(patches, ({ box }, y) => y >= box[1] - 1 && y <= box[3] + 1);
    const echoes = echoesAmong(glyphs);
    const own = glyphs.filter((glyph) => !echoes.has(glyph));
    const isMost = (some) => some.length > own.length / 2;
    const unseen = patches.length > MOST_PATCHES ? [] : own.filter((glyph) => isUnseen(glyph, patchesAt));
    const hidden = new Set(isMost(unseen) ? [] : unseen);

    const pictures = patches.filter(({ isPicture }) => isPicture);
    const isUnderScan =
        pictures.length === patches.length &&
        sum(
            pictures.filter(({ order }) => order > glyphs.at(-1)?.piece),
            areaOf,
        ) >
            SCAN_AREA * width * height;
    return {
        glyphs: own.map((glyph) => (hidden.has(glyph) ? { ...glyph, isShown: false } : glyph)),
        isScan: isUnderScan || isMost(own.filter(({ isInvisible }) => isInvisible)),
        hasStationery:
            pictures.some((picture) => isBanner(picture, width, height)) || hasOutlinedText(patches),
    };
}
