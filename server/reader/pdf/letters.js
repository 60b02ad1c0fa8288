// Glyphs whose character is not the one that a person reads there.

const ACCENTS = new Map(
    [...'`´ˆ˜¨˚ˇ¸'].map((accent, at) => [accent, '\u0300\u0301\u0302\u0303\u0308\u030a\u030c\u0327'[at]]),
);

const sitsOn = (accent, letter) =>
    /^\p{L}$/u.test(letter?.text) &&
    Math.abs(accent.x + accent.width / 2 - letter.x - letter.width / 2) < letter.width / 3 &&
    Math.abs(accent.y - letter.y) < letter.size / 2;

/** TeX and old printer drivers draw an accent and then its letter in the same place. */
export function withAccentsJoined(glyphs) {
    const accentAt = (at) =>
        ACCENTS.has(glyphs[at]?.text) && sitsOn(glyphs[at], glyphs[at + 1]) && glyphs[at];
    return glyphs.flatMap((glyph, at) => {
        if (accentAt(at)) return [];
        const accent = accentAt(at - 1);
        return accent
            ? {
                  ...glyph,
                  text: glyph.text.replace('ı', 'i') + ACCENTS.get(accent.text),
                  isAfterSpace: accent.isAfterSpace,
              }
            : glyph;
    });
}

// Windows' PDF printer gives Calibri's ligatures these characters.
const LIGATURES = { Ɵ: 'ti', Ʃ: 'tt', ƫ: 'tti', ƞ: 'tf', Ō: 'ft' };
// Browsers give none to a font's optional forms, of which these two matter: in "Quantity" and in "AB12-0007".
const NAMELESS_TI = /(?<=an|[aA]r|ip|na)[\0\uFFFD](?=[ctdko])/g;
const NAMELESS_HYPHEN = /(?<=[A-Z\d]{3})\0(?=[A-Z\d]{2})/g;
// The usual EAN-13 font draws a digit with its bars for each of A to J, K to T and a to j.
const EAN_FONT = /^\d[A-T]{6}\*[a-j]{6}\+$/;

/** Many fonts share one glyph between Δ and the increment sign, or the hyphen and the soft hyphen. */
export const lettersOf = (glyphs) =>
    glyphs
        .map((glyph) => glyph.text)
        .join('')
        .replaceAll('\u2206', 'Δ')
        .replace(/[\u00ad\u2010\u2011\u2212]/g, '-')
        .replace(/[ƟƩƫƞ]|(?<=\p{Ll})Ō/gu, (sign) => LIGATURES[sign])
        .replace(NAMELESS_TI, 'ti')
        .replace(NAMELESS_HYPHEN, '-')
        .replace(EAN_FONT, (bars) =>
            bars.replace(/[*+]/g, '').replace(/\D/g, (bar) => parseInt(bar, 36) % 10),
        )
        .normalize('NFC');
