import { mean, median, pairs } from 'd3-array';
import { heightOf, widthOf } from '../cells/boxes.js';
import { darknessIn } from '../image/profiles.js';
import { textOf } from './glyphs.js';

/** Digits this many times further apart than usual have room for a mark. */
const ROOM = 1.28;
/** In letter heights: the pitch of digits in common typefaces, which steadies the median in a short number. */
const TYPICAL_PITCH = 0.76;
const DOT_RADIUS = 0.1;
/** Parts of a glyph's height, from its top. */
const ABOVE = [0, 0.6];
const FOOT = [0.8, 1.15];
/** The width of a one against that of other digits. */
const ONE_WIDTH = 0.8;
/** How much darker it must be at the foot of the gap than above, as a share of the digit's own ink. */
const MARK_DARKNESS = 0.15;
/** No number has two marks this close. The space stands for the place in question. */
const MARK_NEARBY = /[.,]\d{1,2} | \d{1,2}[.,]/;
const RESTORED_CHANCE = 0.75;

const isDigit = ({ sign }) => /\d/.test(sign);

/** The middles of two digits, found from their outer edges, since either may have taken the mark's ink for its own. */
function middlesOf(before, after) {
    const halfWidth = (digit) =>
        Math.min(widthOf(digit), (digit.sign === '1' ? ONE_WIDTH : 1) * (widthOf(digit) / digit.bulk)) / 2;
    return [before.left + halfWidth(before), after.right - halfWidth(after)];
}

function pitchOf([before, after]) {
    const [from, to] = middlesOf(before, after);
    return (to - from) / heightOf(before);
}

function hasDotBetween(ink, before, after) {
    const middle = mean(middlesOf(before, after));
    const reach = DOT_RADIUS * heightOf(before);
    const gap = { ...before, left: middle - reach, right: middle + reach };
    return darknessIn(ink, gap, FOOT) - darknessIn(ink, gap, ABOVE) > MARK_DARKNESS * darknessIn(ink, before);
}

/** Puts back a faint point or comma that the recogniser passed over, where two digits stand apart around a dot. */
export function restoreDecimalMarks(ink, glyphs) {
    const digitPairs = pairs(glyphs).filter((pair) => pair.every(isDigit));
    const text = textOf(glyphs);
    return glyphs.flatMap((glyph, at) => {
        const pair = digitPairs.find(([, after]) => after === glyph);
        if (!pair || MARK_NEARBY.test(`${text.slice(0, at)} ${text.slice(at)}`)) return [glyph];
        const usual = median([...digitPairs.filter((other) => other !== pair).map(pitchOf), TYPICAL_PITCH]);
        if (pitchOf(pair) < ROOM * usual || !hasDotBetween(ink, ...pair)) return [glyph];
        const { skipped, ...digit } = glyph;
        const mark = {
            ...digit,
            sign: '.',
            chance: RESTORED_CHANCE,
            options: skipped,
            left: pair[0].right,
            right: digit.left,
        };
        return [mark, digit].map((each) => ({ ...each, skipped: {} }));
    });
}
