import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import bwip from 'bwip-js';
import sharp from 'sharp';

const WIDTH = 800;
const HEIGHT = 600;
const MARGIN = 40;
const HEADER = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`);
const NO_COLOUR = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
const BLANK = Buffer.alloc(WIDTH * HEIGHT, 150);

async function pictureOf(text, symbology) {
    const draw = (scale) =>
        bwip.toBuffer({ bcid: symbology, text, scale, padding: 12, backgroundcolor: 'ffffff' });
    const { width, height } = await sharp(await draw(1)).metadata();
    // A whole number of pixels for each bar keeps the label sharp.
    const scale = Math.floor(Math.min(4, (WIDTH - MARGIN) / width, (HEIGHT - MARGIN) / height));
    return sharp(BLANK, { raw: { width: WIDTH, height: HEIGHT, channels: 1 } })
        .composite([{ input: await draw(scale) }])
        .extractChannel(0)
        .raw()
        .toBuffer();
}

/**
 * What Chromium's fake camera sees. Chromium loops a one-frame film and reads it from disk each
 * time, so overwriting that frame in place changes the picture while the camera runs.
 */
export async function createCamera() {
    const folder = await mkdtemp(path.join(tmpdir(), 'tallybay-camera-'));
    const film = path.join(folder, 'view.y4m');
    const put = (picture, flag = 'r+') =>
        writeFile(film, Buffer.concat([HEADER, picture, NO_COLOUR]), { flag });
    await put(BLANK, 'w');

    /** `symbology` is a bwip-js name, such as `ean13`, `itf14`, `code128`, `gs1datamatrix` or `qrcode`. */
    const show = async (text, symbology = 'ean13') => put(await pictureOf(text, symbology));
    const clear = () => put(BLANK);

    return {
        chromiumArgs: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`],
        show,
        clear,
        /** Shows each `{ text, symbology, ms }` in turn, then nothing. A step with no text is a blank. */
        async play(steps) {
            for (const { text, symbology, ms } of steps) {
                await (text ? show(text, symbology) : clear());
                await wait(ms);
            }
            await clear();
        },
        remove: () => rm(folder, { recursive: true }),
    };
}
