import { LOGO } from '@tallybay/app/utils/logoShape.js';
import { palettes } from '@tallybay/app/utils/tokens.js';

const { gradient, onBrand } = palettes.light;
const { side } = LOGO;

const strike = (colour, width) =>
    `<path d="${LOGO.strike}" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`;
const bar = ({ x, y, width, height, rx }) =>
    `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}"/>`;

/** The white mark, centred, taking `share` of the picture's side. */
export const mark = (share) => `
    <g transform="translate(${(side * (1 - share)) / 2} ${(side * (1 - share)) / 2}) scale(${share})">
        <mask id="gap"><rect width="${side}" height="${side}" fill="white"/>${strike('black', LOGO.gapWidth)}</mask>
        <g mask="url(#gap)" fill="${onBrand}">${LOGO.bars.map(bar).join('')}</g>
        ${strike(onBrand, LOGO.strikeWidth)}
    </g>`;

export const ground = (corner = 0) => `
    <linearGradient id="wash" x2="1" y2="1">
        <stop stop-color="${gradient[0]}"/><stop offset="1" stop-color="${gradient[1]}"/>
    </linearGradient>
    <rect width="${side}" height="${side}" rx="${corner}" fill="url(#wash)"/>`;

export const svg = (...layers) =>
    `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 ${side} ${side}">${layers.join('')}</svg>`;
