import { groups, pairs, sort, zip } from 'd3-array';
import { lengthOf, widthOf } from '../cells/boxes.js';
import { recognise } from '../engines/recogniser.js';
import { withEdges } from './glyphEdges.js';
import { certaintyOf, textOf } from './glyphs.js';
import { splitIntoWords } from './spacing.js';
import { setOnStrips } from './strips.js';

/** Cells share a strip with the rest of their row, because a lone "1" is only known for a digit among others. */
const FIRST_LOOK = { fill: 0.62, stretch: 1, gap: 28, length: 440 };
const SECOND_LOOK = { fill: 0.56, stretch: 1.3, gap: 36, length: 240 };
const SURE = 0.8;
const SUSPECT_BULK = 1.22;
/** Each glyph earns a bonus, or a reading that drops a hard one would be surer for the wrong reason. */
const GLYPH_BONUS = 1.6;
/** In letter heights: how much text of a page is read again at most, and how much of it in one piece. */
const SECOND_LOOK_LENGTH = 170;
const PASSAGE_LENGTH = 11;

async function look(ink, cells, setting) {
    const strips = setOnStrips(ink, cells, setting);
    const readings = await Promise.all(strips.map(recognise));
    const read = new Map(cells.map((cell) => [cell, []]));
    for (const [strip, glyphs] of zip(strips, readings)) {
        for (const glyph of glyphs) {
            const { cell, toPageX } = strip.placeAt(glyph.x);
            read.get(cell).push({ ...glyph, x: toPageX(glyph.x) });
        }
    }
    return cells.map((cell) => ({ cell, glyphs: withEdges(ink, cell, read.get(cell)) }));
}

const certainty = (glyphs) =>
    glyphs.reduce((product, glyph) => product * certaintyOf(glyph), Math.sign(glyphs.length));

const merit = (glyphs) => certainty(glyphs) * GLYPH_BONUS ** glyphs.length;

/** A cell's words, the long ones cut into even parts, each as a box with its glyphs. */
function passagesOf({ cell, glyphs }) {
    if (!glyphs.length) return [{ ...cell, glyphs }];
    const around = (some) => ({ ...cell, left: some[0].left, right: some.at(-1).right, glyphs: some });
    return splitIntoWords(glyphs)
        .map(around)
        .flatMap((word) => {
            const partWidth = widthOf(word) / Math.ceil(lengthOf(word) / PASSAGE_LENGTH);
            return groups(word.glyphs, ({ left }) => Math.floor((left - word.left) / partWidth)).map(
                ([, part]) => around(part),
            );
        });
}

/** Set tightly, "7777" is read as "777", and with full confidence. */
const mayHideRepeat = (glyphs) =>
    pairs(glyphs).some(
        ([a, b]) => a.sign === b.sign && /\d/.test(a.sign) && Math.max(a.bulk, b.bulk) > SUSPECT_BULK,
    );

/** A slip in a plain word is not worth the time, unless letters have gone missing from it. */
function needsSecondLook({ left, right, glyphs }) {
    const matters =
        glyphs.length <= 2 || /\d/.test(textOf(glyphs)) || glyphs.some(({ hidesInk }) => hidesInk);
    return matters && right > left && (certainty(glyphs) < SURE || mayHideRepeat(glyphs));
}

/** Reads cells into runs, `{ cell, glyphs }`. Doubtful passages are read again, wider and beside their column. */
export async function readGlyphs(ink, cells) {
    const byRow = sort(cells, ({ bottom }) => bottom);
    const runs = (await look(ink, byRow, FIRST_LOOK)).map((run) => ({ ...run, passages: passagesOf(run) }));

    // Short cells come first, since they are the table's and long ones are prose.
    let allowance = SECOND_LOOK_LENGTH;
    const doubtful = sort(runs, ({ cell }) => lengthOf(cell))
        .flatMap(({ passages }) => passages.filter(needsSecondLook))
        .filter((passage) => (allowance -= lengthOf(passage) + 1) >= 0);
    const byColumn = sort(doubtful, ({ right }) => right);
    for (const { cell: passage, glyphs } of await look(ink, byColumn, SECOND_LOOK)) {
        if (merit(glyphs) <= merit(passage.glyphs)) continue;
        // Only the first look saw what stands before the passage.
        glyphs[0].skipped = passage.glyphs[0]?.skipped ?? {};
        passage.glyphs = glyphs;
    }
    return runs.map(({ cell, passages }) => ({ cell, glyphs: passages.flatMap(({ glyphs }) => glyphs) }));
}
