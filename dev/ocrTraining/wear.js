import { cross, range } from 'd3-array';
import {
    blankRaster,
    decodeRaster,
    fromSharp,
    resize,
    toSharp,
} from '@tallybay/server/reader/ocr/image/raster.js';
import { DRAWN_HEIGHT } from './sheet.js';

function repaint({ width, height, data }, shadeAt) {
    const painted = blankRaster(width, height);
    for (let at = 0; at < data.length; at++) painted.data[at] = shadeAt(data[at], at);
    return painted;
}

const blurred = (page, sigma) =>
    fromSharp(toSharp(page).blur({ sigma, precision: 'float', minAmplitude: 0.05 }));

/** Smooth noise of the page's size, whose blotches are about `size` pixels across. */
async function blotches({ width, height }, size, { between }) {
    const coarse = blankRaster(Math.ceil(width / size), Math.ceil(height / size));
    return (
        await resize(
            repaint(coarse, () => between(0, 255)),
            width,
            height,
        )
    ).data;
}

function strike({ width, data }, { x, y, radius, force }) {
    for (let near = 0; near < 25; near++) {
        const [column, row] = [Math.round(x) + (near % 5) - 2, Math.round(y) + Math.floor(near / 5) - 2];
        const cover = Math.min(1, Math.max(0, radius - Math.hypot(column - x, row - y)));
        data[row * width + column] *= 1 - force * cover;
    }
}

/** A print head passes along each row with its column of pins, of which one may be worn out. */
function inDots(page, { between, pick, chance, whole }, baselines) {
    const dotted = repaint(page, () => 255);
    const pins = pick([7, 7, 9, 9, 12]);
    const [stepX, stepY] = [between(1.5, 3), (DRAWN_HEIGHT - 2) / (pins - 1)];
    const radius = 0.5 + stepY * between(0.36, 0.62);
    const weakPin = chance(0.3) && whole(0, pins - 1);
    for (const [baseline, pin] of cross(baselines, range(-3, pins + 3))) {
        const y = baseline - 1.5 - pin * stepY;
        for (let x = 3; x < page.width - 3; x += stepX) {
            const at = Math.floor(y) * page.width + Math.floor(x);
            if (Math.min(page.data[at], page.data[at + page.width + 1]) > 110) continue;
            strike(dotted, { x, y, radius, force: pin === weakPin ? between(0, 0.3) : between(0.5, 1) });
        }
    }
    return dotted;
}

/** Ink that has spread or starved, with the ragged edges of a black-and-white scan. */
async function ragged(page, dice) {
    const grain = await blotches(page, dice.between(1.5, 4), dice);
    const [edge, roughness] = [dice.between(115, 205), dice.between(0.05, 0.35)];
    return repaint(
        await blurred(page, 0.9),
        (shade, at) => 128 + 5 * (shade - edge + roughness * (grain[at] - 128)),
    );
}

async function faded(page, dice) {
    const [wide, fine] = [
        await blotches(page, dice.between(15, 120), dice),
        await blotches(page, dice.between(2, 6), dice),
    ];
    const mottling = dice.between(0.2, 0.8) / 255;
    // A worn thermal head leaves white lines.
    const dead = new Set(dice.some(0, 8, () => dice.whole(0, page.width / 2)));
    return repaint(page, (shade, at) => {
        if (shade === 255) return shade;
        const kept =
            (1 - wide[at] / 500) * (1 - mottling * fine[at]) * (dead.has((at % page.width) >> 1) ? 0.2 : 1);
        return 255 - (255 - shade) * kept;
    });
}

/** The hand moved while the shutter was open. */
function shaken(page, { whole }) {
    const offset = whole(-1, 1) * page.width + whole(-2, 2);
    const beside = (at) => page.data[Math.min(page.data.length - 1, Math.max(0, at))];
    return repaint(page, (shade, at) => (beside(at - offset) + shade + beside(at + offset)) / 3);
}

async function photographed(page, { between, whole, chance }) {
    const letterHeight = chance(0.65) ? between(6, 12) : between(12, 22);
    const zoom = letterHeight / DRAWN_HEIGHT;
    const soft = await blurred(page, Math.min(between(2, 2.6), between(0.3, chance(0.3) ? 1.4 : 0.8) / zoom));
    const small = await resize(soft, Math.round(page.width * zoom), Math.round(page.height * zoom));
    // Scanners and screens push the middle shades to black.
    const hardness = chance(0.25) ? between(1.2, 2) : 1;
    const [paper, ink, noise] = [between(110, 255), between(0, 60), between(1, chance(0.1) ? 30 : 12)];
    const lit = toSharp(
        repaint(
            small,
            (shade) =>
                Math.max(ink, paper - (hardness * (255 - shade) * (paper - ink)) / 255) +
                noise * between(-0.7, 0.7) -
                (chance(0.0002) ? 90 : 0),
        ),
    );
    const shot = chance(0.4) ? lit.sharpen({ sigma: 1.2, m1: 0.6, m2: between(0.6, 2) }) : lit;
    return decodeRaster(await shot.jpeg({ quality: whole(50, 92) }).toBuffer(), Infinity);
}

/** What printers, time and cameras make of a clean page. */
export async function wear(page, dice, baselines) {
    let worn = page;
    if (dice.chance(0.35)) worn = await dice.pick([inDots, ragged, ragged])(worn, dice, baselines);
    if (dice.chance(0.3)) worn = await faded(worn, dice);
    if (dice.chance(0.15)) worn = shaken(worn, dice);
    return photographed(worn, dice);
}
