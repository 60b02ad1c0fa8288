import { mean, median, min, pairs } from 'd3-array';
import { heightOf, widthOf } from '../cells/boxes.js';
import { darkestByColumn } from '../image/profiles.js';

/** Digits this many times further apart than usual have room for a mark. */
const ROOM = 1.28;
/** In letter heights: the pitch of digits in common typefaces, which steadies the median in a short number. */
const TYPICAL_PITCH = 0.76;
/** The width of a one against that of other digits. */
const ONE_WIDTH = 0.8;
/** How much darker it must be at the foot of the gap than above, as a share of the digit's own ink. */
const MARK_DARKNESS = 0.15;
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
    const height = heightOf(before);
    const middle = mean(middlesOf(before, after));
    const darkest = (top, bottom) =>
        min(darkestByColumn(ink, { left: middle - 0.1 * height, right: middle + 0.1 * height, top, bottom }));
    const foot = darkest(before.bottom - 0.2 * height, before.bottom + 0.15 * height);
    const above = darkest(before.top, before.bottom - 0.4 * height);
    return above - foot > MARK_DARKNESS * (255 - min(darkestByColumn(ink, before)));
}

/** Puts back a faint point or comma that the recogniser passed over, where two digits stand apart around a dot. */
export function restoreDecimalMarks(ink, glyphs) {
    const digitPairs = pairs(glyphs).filter((pair) => pair.every(isDigit));
    return glyphs.flatMap((glyph) => {
        const pair = digitPairs.find(([, after]) => after === glyph);
        if (!pair) return [glyph];
        const usual = median([...digitPairs.filter((other) => other !== pair).map(pitchOf), TYPICAL_PITCH]);
        if (pitchOf(pair) < ROOM * usual || !hasDotBetween(ink, ...pair)) return [glyph];
        const sign = (glyph.skipped[','] ?? 0) > (glyph.skipped['.'] ?? 0) ? ',' : '.';
        return [
            {
                ...glyph,
                sign,
                chance: RESTORED_CHANCE,
                options: {},
                skipped: {},
                left: pair[0].right,
                right: glyph.left,
            },
            { ...glyph, skipped: {} },
        ];
    });
}
