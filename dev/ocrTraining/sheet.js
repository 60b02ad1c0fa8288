import { createCanvas, Path2D } from '@napi-rs/canvas';

const SHEET = { width: 1000, height: 520, margin: 40 };
/** The height of capitals as they are drawn, in pixels. */
export const DRAWN_HEIGHT = 24;
const ROOM_FOR_TICK = '   ';
const THIN_SPACE = '\u2009';
const ARABIC = 'ابتجحدرسشصطعفقكلمنهوي ';

/** Each of these draws at a cell, and gives how far left and right it reaches. */
function drawersOf(pen, { between, pick, some, chance }, writer) {
    function stroke(path, lineWidth = between(1.5, 3.5)) {
        Object.assign(pen, { lineWidth }).stroke(path);
        const [left, , right] = path.getBounds();
        return [left - 1, right + 1];
    }
    function turned({ left, bottom }, text, angle) {
        const { width } = pen.measureText(text);
        pen.translate(left + width / 2, bottom - DRAWN_HEIGHT / 2);
        pen.rotate(angle);
        pen.fillText(text, -width / 2, DRAWN_HEIGHT / 2);
        pen.resetTransform();
        return [left - 3, left + width + 3];
    }
    function ring({ left, right, bottom }, height = between(18, 27)) {
        const path = new Path2D();
        const radius = (right - left) / 2 + between(10, 22);
        path.ellipse((left + right) / 2 + between(-5, 5), bottom - between(8, 16), radius, height, 0, 0, 7);
        return stroke(path);
    }
    function tick({ left, right, bottom }) {
        const x = left && chance(0.25) ? left - between(20, 45) : right + between(-15, 20);
        const hook = chance(0.5) ? `l${between(2, 9)} ${between(4, 14)}` : '';
        const flick = `q10 -12 ${between(12, 45)} ${between(-40, -15)}`;
        return stroke(new Path2D(`M${x} ${bottom + between(-14, 3)} ${hook} ${flick}`));
    }
    function rule({ left, right, bottom }) {
        const x = chance(0.5) ? left - between(3, 10) : right + between(1, 8);
        return stroke(new Path2D(`M${x} ${bottom + 12} v${between(-52, -44)}`), between(0.6, 2.2));
    }
    const junk = [
        (cell) => turned(cell, `${writer.word()} ${writer.word().toUpperCase()}`, Math.PI),
        (cell) => turned(cell, pick('aesgkRSGB25'), pick([-1, 1]) * (Math.PI / 2)),
        (cell) => turned(cell, some(5, 12, () => pick(ARABIC)).join(''), 0),
        ({ left, bottom }) => tick({ left: left + 45, right: left + 15, bottom }),
    ];
    return { ring, tick, rule, junk };
}

/** Prints rows of cells in one font, among rules and pen marks. Gives the grey `page` and each cell's box and text. */
export function printSheet(dice, { font, writer, write }) {
    const { between, pick, chance } = dice;
    const { width, height, margin } = SHEET;
    const pen = createCanvas(width, height).getContext('2d');
    const { ring, tick, rule, junk } = drawersOf(pen, dice, writer);
    pen.font = `100px "${font}"`;
    pen.font = `${(100 * DRAWN_HEIGHT) / pen.measureText('H').actualBoundingBoxAscent}px "${font}", DejaVuSans`;
    pen.letterSpacing = `${chance(0.3) ? between(-0.8, 3) : 0.01}px`;
    const widening = chance(0.3) ? between(0.75, 1.2) : between(0.92, 1.08);
    const [pitch, isRuled] = [DRAWN_HEIGHT * between(1.35, 2.1), chance(0.35)];

    function print(text, x, bottom) {
        // The canvas gives the ink of a text's first script only, so its end is taken from its last sign.
        const [all, last] = [text, text.at(-1)].map((part) => pen.measureText(part));
        const [before, after] = [
            all.actualBoundingBoxLeft,
            all.width - last.width + last.actualBoundingBoxRight,
        ];
        const cell = { left: x - widening * before, right: x + widening * after, bottom };
        pen.setTransform(widening, between(-0.007, 0.007), 0, 1, x, bottom);
        pen.fillText(text, 0, 0);
        pen.resetTransform();
        const marks = [
            isRuled && chance(0.25) && rule,
            text.length < 8 && chance(0.1) && pick([tick, tick, ring]),
        ];
        if (text.includes(ROOM_FOR_TICK)) {
            tick({ bottom, right: x + widening * pen.measureText(text.split(ROOM_FOR_TICK)[0]).width });
        }
        return [cell.left, cell.right, ...marks.filter(Boolean).flatMap((draw) => draw(cell))];
    }

    // Tills print a decimal mark at the left of a digit's width.
    const afterMark = chance(0.08) ? THIN_SPACE : '';
    const next = () =>
        chance(0.03)
            ? writer.countAndName().join(ROOM_FOR_TICK)
            : write().replace(/\d[.,](?=\d)/g, `$&${afterMark}`);
    const cells = [];
    for (let bottom = margin + DRAWN_HEIGHT; bottom < height - margin; bottom += pitch) {
        if (isRuled && chance(0.6)) pen.fillRect(0, bottom + between(-2, 12), width, between(1, 3));
        for (let left = margin + between(0, 30); ; left = cells.at(-1).right + between(55, 80)) {
            const text = left < width / 2 && chance(0.06) ? '' : next();
            if (left + widening * pen.measureText(text).width > width - margin) break;
            const reach = text ? print(text, left, bottom) : pick(junk)({ left, bottom });
            cells.push({
                text: text.replace(ROOM_FOR_TICK, ' ').replaceAll(THIN_SPACE, ''),
                top: bottom - DRAWN_HEIGHT,
                bottom,
                left: Math.min(...reach),
                right: Math.max(...reach),
            });
        }
    }
    // A stamp's rim.
    pen.globalAlpha = between(0.2, 0.8);
    if (chance(0.4)) ring({ left: between(0, 400), right: between(600, width), bottom: height / 2 }, 150);

    const { data } = pen.getImageData(0, 0, width, height);
    const shades = new Uint8ClampedArray(width * height).map((_, at) => 255 - data[4 * at + 3]);
    return { page: { width, height, data: shades }, cells };
}
