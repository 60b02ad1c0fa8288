import { greatest, sum } from 'd3-array';

// Italian, German, Spanish, Polish, Portuguese and French, whose letters serve for Dutch too.
const ALPHABETS = ['àèéìòù', 'äöüß', 'áéíñóú', 'ąćęłńóśźż', 'áàâãçéêíóôõú', 'àâçèéêëîïôû'];
const OTHER_LETTERS = /[à-ÿąćęńśźżčšž]/;
const GREEK_LETTERS = /[ΐά-ΰϊϋό-ώ]/;
/** Against no accent. A speck passes for one, so it takes more to believe in one from another language. */
const ODDS = { native: 1.5, foreign: 0.1 };

const accented = (letter, accent) => (letter + accent).normalize('NFC');

function oddsOf(letter, accent, alphabet) {
    const small = accented(letter, accent).toLowerCase();
    if (alphabet.includes(small) || GREEK_LETTERS.test(small)) return ODDS.native;
    return accent ? OTHER_LETTERS.test(small) * ODDS.foreign : 1;
}

/** The special letters of the language that best explains a page's glyphs. */
export function alphabetOf(glyphs) {
    const special = glyphs.filter(
        ({ sign, step }) => /\p{L}/u.test(sign) && !(step.accents[''] > 0.8 && sign <= 'z'),
    );
    const fit = ({ sign, step: { accents } }, alphabet) =>
        sum(Object.keys(accents), (accent) => accents[accent] * oddsOf(sign, accent, alphabet));
    return greatest(ALPHABETS, (alphabet) => sum(special, (glyph) => fit(glyph, alphabet)));
}

function withAccent(letter, accents, alphabet) {
    const weightOf = (accent) => (accents[accent] ?? 0) * oddsOf(letter, accent, alphabet);
    return accented(letter, greatest(['', ...Object.keys(accents)], weightOf));
}

/** A text with the likeliest of the accents that were seen on its glyphs. No language has "âo" for "ão". */
export const withAccents = (text, glyphs, alphabet) =>
    [...text]
        .map((letter, at) => withAccent(letter, glyphs[at].step.accents, alphabet))
        .join('')
        .replaceAll('âo', 'ão')
        .replaceAll('ÂO', 'ÃO');
