import { clip, shadeQuantiles } from '../image/raster.js';
import { grow, heightOf, widthOf } from './boxes.js';
import { letterBoxes } from './letterBoxes.js';

/** In usual letter heights. Larger letters, which also have a thicker core, lose their stems with the rules. */
const LARGE = { letters: 1.7, core: 1.15 };
/** Print is light on dark when the ground beside it lies in this darkest part of its range of shades. */
const DARK_GROUND = 0.5;
/** In the heading's own heights. */
const SURROUND = { sideways: 0.2, upAndDown: 0.35 };

function shadesOf(page, box) {
    const [darkest, lightest] = shadeQuantiles(page, box, [0.04, 0.98]);
    const [above] = shadeQuantiles(page, { ...box, top: box.top - 2, bottom: box.top }, [0.5]);
    const [below] = shadeQuantiles(page, { ...box, top: box.bottom, bottom: box.bottom + 2 }, [0.5]);
    const paper = Math.max(above, below);
    const isReversed = paper < darkest + DARK_GROUND * (lightest - darkest);
    return { isReversed, paper, letters: isReversed ? lightest : 0 };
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
    const headings = boxes.filter((box) => isLarge(box) || shadesOf(page, box).isReversed);
    for (const box of headings) {
        const surround = grow(box, SURROUND.sideways * heightOf(box), SURROUND.upAndDown * heightOf(box));
        repaint(ink, page, surround, shadesOf(page, box));
    }
    return headings.length ? boxes : null;
}
