import { greatest, max, median, min, sum } from 'd3-array';
import { stretches, strokesByRow } from '../image/profiles.js';
import { wholeOf } from '../image/raster.js';
import { resample, turnedView } from '../image/resample.js';
import { thinnedOut } from '../thinnedOut.js';

/** A bar must be this many times longer than thick to show a direction. */
const MIN_ELONGATION = 3;
const SAME_DIRECTION = Math.cos(Math.PI / 12);
/** In the bar's thicknesses: the part of a line that is measured. In a longer one, tight rows blur together. */
const SAMPLE = { width: 9, height: 4 };
/** A row lies within the letters when it has this share of the busiest row's strokes. */
const LETTER_STROKES = 0.22;
const MOST_LINES = 60;

function letterHeightOf(photo, line) {
    const width = Math.min(line.length, SAMPLE.width * line.thickness);
    const sample = resample(photo, turnedView({ ...line, width, height: SAMPLE.height * line.thickness }));
    const strokes = strokesByRow(sample, wholeOf(sample));
    const middle = sample.height / 2;
    const peak = max(strokes.subarray(middle - line.thickness / 2, middle + line.thickness / 2));
    // Between tight rows the strokes never die down to nothing.
    const floor = Math.max(min(strokes.subarray(0, middle)), min(strokes.subarray(middle)));
    const bands = stretches(strokes, (value) => value > floor + LETTER_STROKES * (peak - floor));
    const band = bands.find(({ end }) => end > middle);
    return band ? band.end - band.start : line.thickness;
}

/**
 * Picks out the bars (see barOf) that run the way most text does. Gives some of these `lines`, all pointing to the same
 * end, with their usual `angle` and `letterHeight`, or null when there are none.
 */
export function measureLines(photo, bars) {
    const long = bars.filter(({ length, thickness }) => length > MIN_ELONGATION * thickness);
    const parallelTo = ({ angle }) =>
        long.filter((bar) => Math.abs(Math.cos(bar.angle - angle)) > SAME_DIRECTION);
    const leader = greatest(long, (bar) => sum(parallelTo(bar), ({ length }) => length));
    if (!leader) return null;
    const lines = thinnedOut(parallelTo(leader), MOST_LINES).map((bar) => ({
        ...bar,
        angle: bar.angle + Math.PI * Math.round((leader.angle - bar.angle) / Math.PI),
        letterHeight: letterHeightOf(photo, bar),
    }));
    return {
        lines,
        angle: median(lines, ({ angle }) => angle),
        letterHeight: median(lines, ({ letterHeight }) => letterHeight),
    };
}
