import { mean, sort, sum } from 'd3-array';
import { clip } from '../image/raster.js';
import { grow, heightOf, widthOf } from './boxes.js';

/** In letter heights. */
const MAX_WIDTH = 0.45;
const MAX_BREAK = 0.8;
const MIN_LENGTH = 5;
const ROW_LEEWAY = 0.12;
/** A straight dash fills its box; a bracket does not. */
const MIN_FILL = 0.7;
const MAX_SIDESTEP_PIXELS = 2;
/** A column of ones or of any other thin letter keeps within the rows of text. This share of a rule does not. */
const MIN_OUT_OF_ROW = 0.35;

const middleOf = ({ left, right }) => (left + right) / 2;

function chainsOf(dashes, letterHeight) {
    const chains = [];
    for (const dash of sort(dashes, ({ top }) => top)) {
        const chain = chains.findLast(
            (other) =>
                Math.abs(middleOf(other.at(-1)) - middleOf(dash)) <= MAX_SIDESTEP_PIXELS &&
                dash.top - other.at(-1).bottom <= MAX_BREAK * letterHeight,
        );
        if (chain) chain.push(dash);
        else chains.push([dash]);
    }
    return chains;
}

/** Paints out the vertical rules that are made of dots, dashes or typed bars, which would be read as "1" or ":". */
export function eraseDashedRules(ink, marks, boxes, letterHeight) {
    const isDash = (mark) =>
        widthOf(mark) <= MAX_WIDTH * letterHeight &&
        heightOf(mark) > 1 &&
        sum(mark.runs, widthOf) >= MIN_FILL * widthOf(mark) * heightOf(mark);
    const rows = boxes
        .filter((box) => widthOf(box) > 2 * letterHeight)
        .map((box) => grow(box, 0, ROW_LEEWAY * letterHeight));
    const isOutOfRow = (dash) => !rows.some(({ top, bottom }) => dash.top >= top && dash.bottom <= bottom);
    const rules = chainsOf(marks.filter(isDash), letterHeight).filter(
        (chain) =>
            chain.at(-1).bottom - chain[0].top >= MIN_LENGTH * letterHeight &&
            mean(chain, isOutOfRow) >= MIN_OUT_OF_ROW,
    );
    const erased = new Set(rules.flat());
    for (const dash of erased) {
        const { left, top, right, bottom } = clip(ink, grow(dash, 2, 2));
        for (let y = top; y < bottom; y++) ink.data.fill(255, y * ink.width + left, y * ink.width + right);
    }
    return marks.filter((mark) => !erased.has(mark));
}
