import { extent, sort, sum } from 'd3-array';
import { mapText, textCores } from '../engines/detector.js';
import { recognise } from '../engines/recogniser.js';
import { barOf } from '../image/blobs.js';
import { resample, turnedView } from '../image/resample.js';
import { measureLines } from './lines.js';

/** This many lines are read both ways up. Their length and their strip's height are in letter heights. */
const TRIAL = { lines: 5, length: 9, height: 1.5, pixels: 32 };
/** Upside-down text is read as something too, but hardly ever with certainty. */
const LEGIBLE = 0.9;
const LEAST_LEGIBLE_GLYPHS = 3;
/** What is kept around the text, as a share of the photo's long edge, for small print that the glance missed. */
const MARGIN = 0.06;

async function legibleGlyphs(photo, lines, turn) {
    const strips = lines.map((line) => {
        const height = TRIAL.height * line.letterHeight;
        const width = Math.min(line.length + height, TRIAL.length * line.letterHeight);
        const view = turnedView({ ...line, angle: line.angle + turn, width, height }, TRIAL.pixels / height);
        return resample(photo, view);
    });
    const steps = (await Promise.all(strips.map(recognise))).flat();
    return sum(steps, ({ signs }) => Object.keys(signs).some((sign) => sign.trim() && signs[sign] > LEGIBLE));
}

/** The turn, none or half, that makes lines legible. Gives null for the grain of a stone or a cloth. */
async function turnToRead(photo, { lines, letterHeight }) {
    const oddness = (line) =>
        Math.abs(line.letterHeight / letterHeight - 1) +
        Math.max(0, 1 - line.length / (TRIAL.length * letterHeight));
    const trial = sort(lines, oddness).slice(0, TRIAL.lines);
    const [asFound, turned] = await Promise.all(
        [0, Math.PI].map((turn) => legibleGlyphs(photo, trial, turn)),
    );
    if (Math.max(asFound, turned) < LEAST_LEGIBLE_GLYPHS) return null;
    return turned > asFound ? Math.PI : 0;
}

function frameAround(bars, angle, margin) {
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const ends = bars.flatMap((bar) =>
        [-bar.length / 2, bar.length / 2].map((reach) => ({
            x: bar.x + reach * Math.cos(bar.angle),
            y: bar.y + reach * Math.sin(bar.angle),
        })),
    );
    const [left, right] = extent(ends, ({ x, y }) => x * cos + y * sin);
    const [top, bottom] = extent(ends, ({ x, y }) => y * cos - x * sin);
    const [along, across] = [(left + right) / 2, (top + bottom) / 2];
    return {
        x: along * cos - across * sin,
        y: along * sin + across * cos,
        angle,
        width: right - left + 2 * margin,
        height: bottom - top + 2 * margin,
    };
}

/**
 * Glances at a photo, at `zoom` times its size, to see how the page lies. Gives the turned rectangle that holds its text
 * the right way up and the height of its usual letters, or null when there are no lines of text.
 */
export async function findPose(photo, zoom) {
    const bars = textCores(await mapText(photo, zoom)).map(barOf);
    const seen = measureLines(photo, bars);
    const turn = seen && (await turnToRead(photo, seen));
    if (turn === null) return null;
    const { angle, letterHeight } = seen;
    return {
        frame: frameAround(bars, angle + turn, MARGIN * Math.max(photo.width, photo.height)),
        letterHeight,
    };
}
