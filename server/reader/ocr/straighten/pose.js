import { extent, greatest, max, median, sort, sum } from 'd3-array';
import { barOf } from '../image/blobs.js';
import { stretches, strokesByRow } from '../image/profiles.js';
import { resample, turnedView } from '../image/resample.js';
import { recognise, STRIP_HEIGHT } from '../engines/recogniser.js';
import { mapText, textCores } from '../engines/detector.js';

const GLANCE_PIXELS = 750_000;
/** A core must be this many times longer than thick to show a direction. */
const MIN_ELONGATION = 3;
const SAME_DIRECTION = Math.cos(Math.PI / 12);
/** This many lines, cut to this many letter heights, are read both ways up. */
const TRIAL_LINES = 5;
const TRIAL_LENGTH = 12;
const TRIAL_HEIGHT = 1.8;
const LETTER_STROKES = 0.2;
/** What is kept around the text, in letter heights. */
const MARGIN = 7;

const isAlong = (bar, angle) => Math.abs(Math.cos(bar.angle - angle)) > SAME_DIRECTION;

/** The lines that run the way most text does, all pointing to the same end. */
function parallelLines(bars) {
    const lines = bars.filter(({ length, thickness }) => length > MIN_ELONGATION * thickness);
    const alongside = ({ angle }) => lines.filter((line) => isAlong(line, angle));
    const leader = greatest(lines, (line) => sum(alongside(line), ({ length }) => length));
    if (!leader) return [];
    return alongside(leader).map((line) => ({
        ...line,
        angle: line.angle + Math.PI * Math.round((leader.angle - line.angle) / Math.PI),
    }));
}

function letterHeightOf(photo, line) {
    const strip = resample(
        photo,
        turnedView({
            ...line,
            width: Math.min(line.length, 15 * line.thickness),
            height: 4 * line.thickness,
        }),
    );
    const strokes = strokesByRow(strip, { left: 0, top: 0, right: strip.width, bottom: strip.height });
    const middle = strip.height / 2;
    const peak = max(strokes.subarray(0.75 * middle, 1.25 * middle));
    const band = stretches(strokes, (value) => value > LETTER_STROKES * peak).find(({ end }) => end > middle);
    return band ? band.end - band.start : line.thickness;
}

async function legibility(photo, lines, turn) {
    const strips = lines.map((line) => {
        const height = TRIAL_HEIGHT * Math.max(line.letterHeight, line.thickness);
        const width = Math.min(line.length + height, TRIAL_LENGTH * line.letterHeight);
        return resample(
            photo,
            turnedView({ ...line, angle: line.angle + turn, width, height }, STRIP_HEIGHT / height),
        );
    });
    return sum((await Promise.all(strips.map(recognise))).flat(), ({ chance }) => chance ** 8);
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
 * Glances at a small copy of a photo to see how the page lies. Gives the turned rectangle that holds its text
 * the right way up and the height of its usual letters, or null when there are no lines of text.
 */
export async function findPose(photo) {
    const zoom = Math.min(1, Math.sqrt(GLANCE_PIXELS / (photo.width * photo.height)));
    const map = await mapText(photo, zoom);
    const bars = textCores(map).map(barOf);
    const lines = parallelLines(bars).map((line) => ({ ...line, letterHeight: letterHeightOf(photo, line) }));
    if (!lines.length) return null;

    const letterHeight = median(lines, (line) => line.letterHeight);
    const trial = sort(lines, (line) => Math.abs(line.length / letterHeight - TRIAL_LENGTH / 1.5)).slice(
        0,
        TRIAL_LINES,
    );
    const [asFound, turned] = [await legibility(photo, trial, 0), await legibility(photo, trial, Math.PI)];
    const angle = median(lines, (line) => line.angle) + (turned > asFound ? Math.PI : 0);
    return { frame: frameAround(bars, angle, MARGIN * letterHeight), letterHeight };
}
