const BESIDE_UNREAD_INK = 0.55;

/** A word, until the last step, is a list of glyphs. */
export const textOf = (glyphs) => glyphs.map(({ sign }) => sign).join('');

/** The chance that a glyph is right in all that matters: letter case, accents and point or comma do not. */
export function certaintyOf({ sign, chance, options, hidesInk }) {
    const plain = (text) => text.normalize('NFD')[0].toLowerCase().replace(',', '.');
    let total = 0;
    for (const option in options) if (plain(option) === plain(sign)) total += options[option];
    return Math.min(hidesInk ? BESIDE_UNREAD_INK : 1, Math.max(chance, total));
}
