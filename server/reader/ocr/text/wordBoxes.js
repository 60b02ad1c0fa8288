import { greatest, max, median, min, pairs, range } from 'd3-array';
import { heightOf } from '../../table/page/geometry.js';
import { darkestByColumn, darknessIn, stretches } from '../image/profiles.js';

/** A column holds ink when it is this dark, as a share of the cell's darkest. */
const INK_SHARE = 0.45;
/** In letter heights: how far a sign's ink reaches from where it was read, and where its foot is looked for. */
const REACH = { ink: 0.7, middle: 0.25, foot: 0.35 };
/** In letter heights: what a PDF's word boxes have above the tall letters and below the baseline. */
const BOX = { above: 0.05, below: 0.25 };
/** The shade that a cut gives up for lying one letter height from the middle between two glyphs. */
const OFF_MIDDLE_COST = 100;
const HAS_TAIL = /[gjpqyQβγζημξρςφχψ]/;
const STANDS = /[\da-fhik-or-xzA-IK-PR-ZΓ-Ωαδεθικλνπστυω]/;

/** The row in which a sign's ink has faded by half on the way down. */
function footOf(ink, cell, x) {
    const [across, down] = [REACH.middle, REACH.foot].map((reach) => Math.ceil(reach * heightOf(cell)));
    const rows = range(cell.bottom - down, cell.bottom + down);
    const darkness = rows.map((top) =>
        darknessIn(ink, { left: x - across, right: x + across, top, bottom: top + 1 }),
    );
    const half = max(darkness) / 2;
    return rows[darkness.findLastIndex((value) => value >= half)] + 1;
}

/** Where a word stands. In a short one such as "kg" or "Qty", the tails have pulled its cell lower than that. */
function baselineOf(ink, cell, { text, glyphs }) {
    const standing = HAS_TAIL.test(text) ? glyphs.filter(({ sign }) => STANDS.test(sign)) : [];
    return Math.min(cell.bottom, median(standing, ({ step }) => footOf(ink, cell, step.x)) ?? Infinity);
}

/** A word's box as a PDF would give it. */
export function printedBox(ink, box, reading) {
    const { left, top, right } = box;
    const baseline = baselineOf(ink, box, reading);
    return {
        left,
        top: top - BOX.above * (baseline - top),
        right,
        bottom: baseline + BOX.below * (baseline - top),
    };
}

function columnsOf(ink, box) {
    const shades = darkestByColumn(ink, { ...box, bottom: box.bottom + BOX.below * heightOf(box) });
    const shadeAt = (x) => shades[x - box.left] ?? 255;
    const paper = 255 - INK_SHARE * (255 - min(shades));
    return { shadeAt, isInked: (x) => shadeAt(x) < paper };
}

/** Shares out a word's ink among the glyphs of a reading, cutting neighbours apart where it is palest. */
export function boxesOfGlyphs(ink, box, { glyphs }) {
    const { shadeAt, isInked } = columnsOf(ink, box);
    const middles = glyphs.map(({ step }) => step.x);
    const cuts = pairs(middles, (before, after) => {
        const offMiddle = (x) => Math.abs(x + 0.5 - (before + after) / 2) / heightOf(box);
        return greatest(
            range(Math.floor(before), Math.ceil(after)),
            (x) => shadeAt(x) - OFF_MIDDLE_COST * offMiddle(x),
        );
    });
    return pairs([box.left, ...cuts, box.right], (from, to) => {
        const inked = range(from, to).filter(isInked);
        return { ...box, left: inked[0] ?? box.left, right: (inked.at(-1) ?? box.left) + 1 };
    });
}

/** Shares out a cell's ink among the readings of its words, parting neighbours at the widest blank between them. */
export function boxesOfWords(ink, cell, readings) {
    const { isInked } = columnsOf(ink, cell);
    const ends = readings.map(({ glyphs }) =>
        [glyphs[0], glyphs.at(-1)].map(({ step }) => Math.round(step.x)),
    );
    const cuts = ends.slice(1).map(([to], index) => {
        const [, from] = ends[index];
        const blanks = stretches(range(from, to), (x) => !isInked(x));
        const [{ start, end } = { start: 0, end: to - from }] = blanks.sort(
            (a, b) => b.end - b.start - (a.end - a.start),
        );
        return from + ((start + end) >> 1);
    });
    const reach = Math.ceil(REACH.ink * heightOf(cell));
    return ends.map(([first, last], index) => {
        const [from, to] = [cuts[index - 1] ?? cell.left, cuts[index] ?? cell.right];
        const inked = range(from, to).filter(isInked);
        const own = inked.filter((x) => x >= first - reach && x <= last + reach);
        const around = (columns) => ({
            ...cell,
            left: columns[0] ?? first,
            right: (columns.at(-1) ?? last) + 1,
        });
        return { box: around(own), room: around(inked) };
    });
}
