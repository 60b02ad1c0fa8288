import { mean, median, range } from 'd3-array';
import { heightOf, widthOf } from '../../table/page/geometry.js';
import { clip, shadeQuantiles } from '../image/raster.js';
import { grow, lengthOf } from './boxes.js';
import { letterBoxes } from './letterBoxes.js';

/** In usual letter heights. Larger letters, which also have a thicker core, lose their stems with the rules. */
const LARGE = { letters: 1.7, core: 1.15 };
/** In the heading's own heights. */
const SURROUND = { sideways: 0.2, upAndDown: 0.35 };

/** A band is seldom printed evenly, so what is lighter than it by this share of its letters still counts as band. */
const MOTTLE = 0.15;
/** A shadow's edge may cross a line, so its ground is measured in pieces of this many letter heights. */
const PIECE_LENGTH = 3;

function piecesOf(page, box) {
    const count = Math.ceil(lengthOf(box) / PIECE_LENGTH);
    const edge = (index) => box.left + (index * widthOf(box)) / count;
    return range(count).map((index) => {
        const piece = { ...box, left: edge(index), right: edge(index + 1) };
        const shadeFrom = (top) => shadeQuantiles(page, { ...piece, top, bottom: top + 2 }, [0.5])[0];
        const paper = Math.max(shadeFrom(box.top - 2), shadeFrom(box.bottom));
        const [darkest, lightest] = shadeQuantiles(page, piece, [0.04, 0.98]);
        return { ...piece, paper, lighter: lightest - paper, darker: paper - darkest };
    });
}

function repaint(ink, page, box, { paper, letters }) {
    const { left, top, right, bottom } = clip(page, box);
    for (let y = top; y < bottom; y++) {
        for (let at = y * page.width + left, end = at + right - left; at < end; at++) {
            ink.data[at] = (255 * (page.data[at] - letters)) / (paper - letters);
        }
    }
}

/**
 * Large and light-on-dark letters do not survive the removal of the background. If a core's text is of that
 * kind, paints it back into the ink, dark on white, and gives its boxes. Otherwise gives null.
 */
export function restoreHeading(ink, page, core, letterHeight) {
    const boxes = letterBoxes(page, core, letterHeight);
    const isLarge = (box) =>
        heightOf(box) > LARGE.letters * letterHeight &&
        heightOf(core) > LARGE.core * letterHeight &&
        widthOf(box) > 2 * heightOf(box);
    const headings = boxes
        .map((box) => {
            const pieces = piecesOf(page, box);
            return { box, pieces, isReversed: mean(pieces, ({ lighter, darker }) => lighter > darker) > 0.5 };
        })
        .filter(({ box, isReversed }) => isReversed || isLarge(box));
    for (const { box, pieces, isReversed } of headings) {
        const contrast = median(pieces, ({ lighter }) => lighter);
        for (const { paper, ...piece } of pieces) {
            const surround = grow(
                piece,
                SURROUND.sideways * heightOf(box),
                SURROUND.upAndDown * heightOf(box),
            );
            const reversed = { paper: paper + MOTTLE * contrast, letters: paper + contrast };
            repaint(ink, page, surround, isReversed ? reversed : { paper, letters: 0 });
        }
    }
    return headings.length ? boxes : null;
}
