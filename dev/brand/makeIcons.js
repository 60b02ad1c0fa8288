// Redraws the icons and the splash from the logo's shape: node dev/brand/makeIcons.js
import path from 'node:path';
import sharp from 'sharp';
import { ground, mark, svg } from './artwork.js';

const draw = (...layers) => sharp(Buffer.from(svg(...layers)));

const PICTURES = {
    // The App Store refuses an icon that has an alpha channel.
    'app/assets/icon.png': draw(ground(), mark(0.7)).removeAlpha(),
    // Android may crop an adaptive icon to a circle 61% as wide.
    'app/assets/adaptive-mark.png': draw(mark(0.48)),
    'app/assets/adaptive-ground.png': draw(ground()),
    'app/assets/splash-mark.png': draw(mark(1)),
    'dev/public/favicon.png': draw(ground(14), mark(0.76)).resize(64),
};

for (const [file, picture] of Object.entries(PICTURES)) {
    await picture.png({ compressionLevel: 9 }).toFile(path.resolve(import.meta.dirname, '../..', file));
}
