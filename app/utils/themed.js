import { createContext, useContext } from 'react';
import { palettes } from './tokens.js';

/** Holds the palette in use, so that only the app's root listens to the system's appearance. */
export const PaletteContext = createContext(palettes.light);

export const useColors = () => useContext(PaletteContext);

/** Turns `(colors) => styles` into a hook. Each palette's styles are built once. */
export function themed(build) {
    const built = new Map();
    return function useStyles() {
        const colors = useColors();
        if (!built.has(colors)) built.set(colors, build(colors));
        return built.get(colors);
    };
}

/** The colour of words and icons in a tone, or in a plain palette colour such as `muted`. */
export const inkOf = (colors, tone) => colors.tones[tone]?.ink ?? colors[tone];
