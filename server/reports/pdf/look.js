import { PAINT, TONES } from '../../mail/templates.js';

export const INK = { ...PAINT, sunken: PAINT.page, brand: TONES.brand.ink };

export const lookOf = (state) => ({
    label: state[0].toUpperCase() + state.slice(1),
    color: TONES[state].ink,
    tint: TONES[state].tint,
});
