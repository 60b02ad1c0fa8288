import { mean, median, pairs, sort } from 'd3-array';
import { centreOf, heightOf, widthOf } from '../../table/page/geometry.js';
import { whiten } from '../image/raster.js';
import { grow, sharedRows } from './boxes.js';

/** In letter heights. A break is longer than usual where dashes touch the letters beside them. */
const MAX_WIDTH = 0.45;
const BREAK = { usual: 0.8, longest: 4 };
const MIN_ROW_LENGTH = 3;
const MIN_COUNT = { bars: 4, dashes: 10 };
const MAX_UNEVENNESS = { pixels: 1.5, share: 0.12 };
const MIN_EVEN = 0.7;
const MAX_SIDESTEP_PIXELS = 2;
/** A column of ones or of any other thin letter keeps within the rows of text. This share of a rule does not. */
const MIN_OUT_OF_ROW = 0.4;

/** A bracket or a one may be as thin as a dash, but its curve or its flag reaches out from its stem. */
const isStraight = (mark) => widthOf(mark) - median(mark.runs, widthOf) <= 1;

function chainsOf(dashes, letterHeight) {
    const chains = [];
    for (const dash of sort(dashes, ({ top }) => top)) {
        const continues = (last) =>
            Math.abs(centreOf(last) - centreOf(dash)) <= MAX_SIDESTEP_PIXELS &&
            dash.top - last.bottom <= BREAK.longest * letterHeight;
        const chain = chains.findLast((other) => continues(other.at(-1)));
        if (chain) chain.push(dash);
        else chains.push([dash]);
    }
    return chains;
}

function isRule(chain, rows, letterHeight) {
    const height = median(chain, heightOf);
    if (chain.length < (height > letterHeight ? MIN_COUNT.bars : MIN_COUNT.dashes)) return false;
    const leeway = Math.max(MAX_UNEVENNESS.pixels, MAX_UNEVENNESS.share * height);
    const keepsInRow = (dash) => {
        const beside = rows.filter((row) => sharedRows(row, dash) > 0);
        return mean(beside, ({ top, bottom }) => dash.top >= top - 1 && dash.bottom <= bottom + 1) > 0.5;
    };
    return (
        mean(chain, (dash) => Math.abs(heightOf(dash) - height) <= leeway) >= MIN_EVEN &&
        median(pairs(chain, (above, below) => below.top - above.bottom)) <= BREAK.usual * letterHeight &&
        1 - mean(chain, keepsInRow) >= MIN_OUT_OF_ROW
    );
}

function erase(ink, chain) {
    const reach = median(chain, widthOf) / 2 + 1.5;
    for (const [above, below] of pairs(chain)) {
        const middle = mean([above, below], centreOf);
        whiten(ink, grow({ left: middle, right: middle, top: above.top, bottom: below.bottom }, reach, 2));
    }
}

/**
 * Paints out the vertical rules that are made of dots, dashes or typed bars, which would be read as "1" or ":".
 * Tells whether there were any.
 */
export function eraseDashedRules(ink, { marks, boxes }, letterHeight) {
    const dashes = marks.filter(
        (mark) => widthOf(mark) <= MAX_WIDTH * letterHeight && heightOf(mark) > 1 && isStraight(mark),
    );
    // In a short box the dashes themselves may have set the height.
    const rows = boxes.filter((box) => widthOf(box) > MIN_ROW_LENGTH * letterHeight);
    const rules = chainsOf(dashes, letterHeight).filter((chain) => isRule(chain, rows, letterHeight));
    for (const rule of rules) erase(ink, rule);
    return rules.length > 0;
}
