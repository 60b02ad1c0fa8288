import { greatest } from 'd3-array';
import { textOf } from './glyphs.js';

/** Each pattern matches one sign that cannot be right where it stands. `becomes` gives the one that was meant. */
const SLIPS = [
    // Digits inside a word of letters.
    {
        pattern:
            /(?<=^\D*\p{Lu}[\p{Lu}0]*)0(?=0?\p{Lu}[^1-9]*$)|(?<=^\p{Lu}[\p{Lu}0]+\p{Lu})0$|^0(?=\p{Lu}{3}[^1-9]*$)/gu,
        becomes: () => 'O',
    },
    { pattern: /(?<=^\D*\p{L}0?)0(?=0?[a-wyz][^1-9]*$)/gu, becomes: () => 'o' },
    { pattern: /(?<=^\D*\p{Ll}{2}1?)1(?=1?\p{Ll}\D*$)/gu, becomes: () => 'l' },
    { pattern: /(?<=^\D*\p{L}\p{Ll})6(?=[a-wyz]\D*$)/gu, becomes: () => 'ó' },
    // Letters inside a number.
    {
        pattern:
            /(?<=^[\d.,]*\d[.,]?[Oo]*)[Oo](?=[Oo]*([.,]\d+|m[lI]|gr?|cm|mm|[MC]?L|K?G|GR)$)|(?<=^\d+[.,][\dOo]*)[Oo](?=[\dOo]*$)/g,
        becomes: () => '0',
    },
    { pattern: /^[Oo](?=[.,]\d+$)/g, becomes: () => '0' },
    { pattern: /^[Il](?=\d*[.,]\d+$)/g, becomes: () => '1' },
    { pattern: /^[Il](?=(L|KG|kg)$)/g, becomes: () => '1' },
    { pattern: /(?<=\d[mc])[1I]$|(?<=\d[.,]\d+)I$/g, becomes: () => 'l' },
    // "I" and "l" are one shape in most typefaces.
    {
        pattern: /^l(?=[mnr]\p{Ll}|\p{Lu}{2})|(?<=\p{Lu}{2})l(?!\p{Ll})|(?<=\p{Lu})l(?=\p{Lu})/gu,
        becomes: () => 'I',
    },
    { pattern: /(?<=\p{Ll})I(?!\p{L})|(?<=^\p{Lu})I(?=\p{Ll}{2})/gu, becomes: () => 'l' },
    // Letters whose two cases differ only in size.
    {
        pattern:
            /^[cosuvwyz](?=\p{Lu}{2})|(?<=\p{Lu}{2})[cosuvwxz](?!\p{Ll}|\d)|(?<=^\p{Lu}+)[csuvwz](?=\d)/gu,
        becomes: (sign) => sign.toUpperCase(),
    },
    // The recogniser has no "ß".
    { pattern: /(?<=\p{L}[aeiouäöü])B(?=[et]|\P{L}*$)/gu, becomes: () => 'ß' },
];

/** The recogniser has seen few accents, so even a slight chance of one means that it is there. */
const ACCENT_CHANCE = 0.004;

function withAccent(glyph) {
    const isAccented = (sign) =>
        sign !== glyph.sign && sign.normalize('NFD')[0] === glyph.sign && glyph.options[sign] > ACCENT_CHANCE;
    const accented = greatest(Object.keys(glyph.options).filter(isAccented), (sign) => glyph.options[sign]);
    return { ...glyph, sign: accented ?? glyph.sign };
}

/** Corrects the look-alikes that a word's other signs rule out, as in "T0MATO" and "1O,50". */
export function mendSpelling(word) {
    const mended = word.map(withAccent);
    for (const { pattern, becomes } of SLIPS) {
        for (const { index } of textOf(mended).matchAll(pattern)) {
            const glyph = mended[index];
            const sign = becomes(glyph.sign);
            mended[index] = { ...glyph, sign, chance: glyph.chance + (glyph.options[sign] ?? 0) };
        }
    }
    return mended;
}
