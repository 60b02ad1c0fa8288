import { heightOf } from '../table/page/geometry.js';
import { inTrueCodePage } from './codePages.js';
import { lettersOf, withAccentsJoined } from './letters.js';
import { withTrueWidths } from './widths.js';

// Distances are shares of the font size.
const ASCENT = 0.8;
const DESCENT = 0.2;
const WORD_GAP = 0.2;
const CELL_GAP = 0.12;
const LEAST_SPACE = 0.05;
const MOST_OVERLAP = 0.3;
const MOST_TRACKING = 0.7;
const SAME_BASELINE = 0.2;

// A multiple of the page's usual font size.
const WATERMARK_SIZE = 3.5;
const MOST_WATERMARKS = 30;

const gapBetween = (before, after) => (after.x - before.x - before.width) / Math.max(before.em, after.em);
const shareBaseline = (a, b) => Math.abs(a.y - b.y) <= SAME_BASELINE * Math.min(a.size, b.size);

/** Some programs make bold by printing each glyph again, a hair to the side. */
function withoutOverprint(glyphs) {
    const printed = new Map();
    return glyphs.filter((glyph) => {
        const cell = Math.round(glyph.y / 2);
        const reach = Math.max(0.4 * glyph.width, Math.min(0.7 * glyph.width, CELL_GAP * glyph.em));
        const isRepeat = [cell - 1, cell, cell + 1].some((near) =>
            printed
                .get(`${near} ${glyph.text}`)
                ?.some((other) => Math.abs(other.x - glyph.x) <= reach && shareBaseline(other, glyph)),
        );
        if (isRepeat) return false;
        const key = `${cell} ${glyph.text}`;
        if (!printed.has(key)) printed.set(key, []);
        return printed.get(key).push(glyph);
    });
}

/** Cuts a list wherever an item does not belong with the one before it. */
function splitWhere(items, isBreak) {
    const groups = [];
    items.forEach((item, index) => {
        if (index === 0 || isBreak(items[index - 1], item)) groups.push([]);
        groups.at(-1).push(item);
    });
    return groups;
}

function follows(before, after) {
    const gap = gapBetween(before, after);
    return shareBaseline(before, after) && gap <= MOST_TRACKING && gap >= -MOST_OVERLAP;
}

/** A word that is only partly hidden stays whole, since half a number would be a wrong number. */
const withoutHidden = (glyphs) =>
    splitWhere(glyphs, (before, after) => after.isAfterSpace || !follows(before, after))
        .filter((word) => word.some(({ isShown }) => isShown))
        .flat();

/**
 * Stretches of glyphs that follow each other. Drawing order comes first, so that a text which runs over the
 * next column is not shuffled into it; then neighbours that were drawn out of order are joined.
 */
function runsOf(glyphs) {
    const drawn = splitWhere(glyphs, (before, after) => !follows(before, after));
    const baselines = splitWhere(
        drawn.sort((a, b) => a[0].y - b[0].y),
        (above, below) => !shareBaseline(above[0], below[0]),
    );
    return baselines.flatMap((runs) =>
        splitWhere(
            runs.sort((a, b) => a[0].x - b[0].x),
            (before, after) => Math.min(before.length, after.length) > 1 || !follows(before.at(-1), after[0]),
        ).map((joined) => joined.flat()),
    );
}

/** The usual gap before the chosen glyphs of a run, which is more than nothing in letter-spaced text. */
function trackingOf(run, isChosen) {
    const gaps = run
        .slice(1)
        .flatMap((glyph, index) => (isChosen(glyph) ? gapBetween(run[index], glyph) : []))
        .sort((a, b) => a - b);
    return gaps.length < 2 ? 0 : Math.max(0, gaps[Math.floor((gaps.length - 1) / 2)]);
}

/** A space is only a hint: some programs draw none, and others draw ones that take no room. */
function splitRun(run) {
    const tracking = trackingOf(run, (glyph) => !glyph.isAfterSpace);
    const pieces = splitWhere(run, (before, after) => before.piece !== after.piece);
    // In a tight table, a number ends a hair before the next cell, which is drawn apart.
    const cellStarts = new Set(
        pieces
            .filter(
                (piece, at) =>
                    piece.length > 1 && pieces[at - 1]?.length > 1 && /\d/.test(pieces[at - 1].at(-1).text),
            )
            .map(([first]) => first),
    );
    const widestGapBefore = (glyph) =>
        glyph.isAfterSpace ? LEAST_SPACE : tracking + (cellStarts.has(glyph) ? CELL_GAP : WORD_GAP);
    return joinSpelledOut(
        splitWhere(run, (before, after) => gapBetween(before, after) > widestGapBefore(after)),
    );
}

/** "I N V O I C E", typed with spaces, is one word. */
function joinSpelledOut(words) {
    const isLetter = (word) => word.length === 1 && /\p{L}/u.test(word[0].text);
    return splitWhere(words, (before, after) => !isLetter(before) || !isLetter(after)).flatMap((group) => {
        if (group.length < 4) return group;
        const letters = group.flat();
        const widest = trackingOf(letters, () => true) + WORD_GAP;
        return splitWhere(letters, (before, after) => gapBetween(before, after) > widest);
    });
}

function toWord(glyphs) {
    const [first, last] = [glyphs[0], glyphs.at(-1)];
    const size = Math.max(first.size, last.size);
    return {
        text: lettersOf(glyphs),
        left: first.x,
        top: first.y - ASCENT * size,
        right: last.x + last.width,
        bottom: first.y + DESCENT * size,
        confidence: 1,
        style: first.style,
        order: first.piece,
    };
}

/** A level watermark, such as "COPY", is huge and lies across other words. */
function withoutWatermarks(words) {
    const usual = words.map(heightOf).sort((a, b) => a - b)[words.length >> 1];
    const isHuge = (word) => heightOf(word) > WATERMARK_SIZE * usual;
    const covers = (mark, word) => {
        const inset = DESCENT * heightOf(mark);
        return (
            word.right > mark.left &&
            word.left < mark.right &&
            word.top > mark.top + inset &&
            word.bottom < mark.bottom - inset
        );
    };
    const marks = words
        .filter(isHuge)
        .slice(0, MOST_WATERMARKS)
        .filter((mark) => words.some((word) => covers(mark, word)));
    return words.filter((word) => !marks.includes(word));
}

/** Upright glyphs as words with their boxes, from top to bottom and left to right. */
export function wordsOf(glyphs) {
    const letters = withoutOverprint(withoutHidden(withAccentsJoined(withTrueWidths(glyphs))));
    return inTrueCodePage(withoutWatermarks(runsOf(letters).flatMap(splitRun).map(toWord)));
}
