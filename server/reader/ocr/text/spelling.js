import { greatest } from 'd3-array';
import { textOf } from './glyphs.js';

/** Four letters or more, with at most two zeros in a row and no other digit: a word rather than a code. */
const PLAIN_WORD = /^(?=(.*\p{L}){4})(?!.*000)[\p{L}0]+\p{P}?$/u;
const SMALL_LETTER_WORD = /^\P{L}?\p{L}+\p{Ll}[16]{1,2}[a-wyz]\p{Ll}*\p{P}?$/u;
const DECIMAL = /^(?=.*\d)[\dOoIl][\dOo]*[.,][\dOo]{2,}$/;
const MEASURE = /^\d[\dOo]*(m[lI1]|gr?|cm|mm|[MC]?L|K?G|GR)$/;

/** In a word that matches `within`, each `sign` that matches cannot be right, and the one `meant` replaces it. */
const SLIPS = [
    { within: PLAIN_WORD, sign: /0(?=0?\p{Ll})|(?<=\p{Ll})0/gu, meant: 'o' },
    { within: PLAIN_WORD, sign: /0(?=0?\p{L})|(?<=\p{L})0(?!0)/gu, meant: 'O' },
    { within: SMALL_LETTER_WORD, sign: /(?<=\p{Ll}1?)1/gu, meant: 'l' },
    { within: SMALL_LETTER_WORD, sign: /(?<=\p{Ll})6/gu, meant: 'ó' },
    { within: DECIMAL, sign: /[Oo]/g, meant: '0' },
    { within: DECIMAL, sign: /[Il]/g, meant: '1' },
    { within: MEASURE, sign: /[Oo]/g, meant: '0' },
    { sign: /^[Il](?=(L|KG|kg)$)/g, meant: '1' },
    { sign: /(?<=\d[mc])[1I]$|(?<=\d[.,]\d+)I$/g, meant: 'l' },
    // "I" and "l" are one shape in most typefaces.
    { sign: /^l(?=[mnr]\p{Ll}|\p{Lu}{2})|(?<=\p{Lu}{2})l(?!\p{Ll})|(?<=\p{Lu})l(?=\p{Lu})/gu, meant: 'I' },
    { sign: /(?<=\p{Ll})I(?!\p{L})|(?<=^\p{Lu})I(?=\p{Ll}{2})/gu, meant: 'l' },
    // The recogniser has no "ß".
    { sign: /(?<=\p{L}[aeiouäöü])B(?=[et]|\P{L}*$)/gu, meant: 'ß' },
    // Letters whose two cases differ only in size.
    ...[...'cosuvwz'].map((letter) => ({
        sign: new RegExp(
            `^${letter}(?=[A-Z]{2})|(?<=[A-Z]{2})${letter}(?![a-z])|(?<=^[A-Z])${letter}(?=\\d{3})`,
            'g',
        ),
        meant: letter.toUpperCase(),
    })),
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
    for (const { within, sign, meant } of SLIPS) {
        const text = textOf(mended);
        if (within && !within.test(text)) continue;
        for (const { index } of text.matchAll(sign)) {
            const glyph = mended[index];
            mended[index] = { ...glyph, sign: meant, chance: glyph.chance + (glyph.options[meant] ?? 0) };
        }
    }
    return mended;
}
