import { greatest } from 'd3-array';
import { TWINS } from '../networks/signs.js';

const GREEK = /\p{Script=Greek}/gu;
const ONLY_LATIN = new RegExp(`(?![${TWINS.latin}])\\p{Script=Latin}`, 'gu');
/** A page is Greek when this many of its words clearly are, and this share of those with letters. */
const GREEK_PAGE = { words: 2, share: 0.05, chance: 0.6 };
/** What is left of a reading's chance for each letter in the wrong script. */
const OUT_OF_PLACE = 0.02;
/** A speck is more easily forgiven as no accent than as one. */
const NO_ACCENT_ODDS = 1.5;
const ACCENTED = /[à-ÿąćęńśźżčšžΐά-ΰϊ-ώ]/i;

const countIn = (text, letters) => text.match(letters)?.length ?? 0;

export function isGreekPage(readings) {
    const worded = readings.filter(({ text }) => /\p{L}{4}/u.test(text));
    const greek = worded.filter(
        ({ text, chance }) =>
            chance > GREEK_PAGE.chance && countIn(text, GREEK) && !countIn(text, ONLY_LATIN),
    );
    return greek.length >= Math.max(GREEK_PAGE.words, GREEK_PAGE.share * worded.length);
}

/** A run of letters keeps to one script, and Greek is rare on a page in another. */
export function oddsOfScripts(text, isGreek) {
    return (text.match(/\p{L}+/gu) ?? []).reduce((odds, letters) => {
        const strangers = Math.min(
            countIn(letters, GREEK),
            isGreek ? countIn(letters, ONLY_LATIN) : Infinity,
        );
        return odds * OUT_OF_PLACE ** strangers;
    }, 1);
}

/** Letters that both scripts share stay Latin in a code, as they are on its label. */
function inOwnScript(text, isGreek) {
    const leansGreek = isGreek && !countIn(text, ONLY_LATIN) && (countIn(text, GREEK) || !/\d/.test(text));
    return text.replace(/\p{L}+/gu, (letters) =>
        leansGreek || countIn(letters, GREEK) > countIn(letters, ONLY_LATIN)
            ? letters.replace(/./g, (letter) => TWINS.greek[TWINS.latin.indexOf(letter)] ?? letter)
            : letters,
    );
}

function withAccent(letter, accents) {
    const accented = (accent) => (letter + accent).normalize('NFC');
    const known = Object.keys(accents).filter((accent) => !accent || ACCENTED.test(accented(accent)));
    return accented(greatest(known, (accent) => accents[accent] * (accent ? 1 : NO_ACCENT_ODDS)) ?? '');
}

/** A reading as it is printed: in its own script, with its accents. */
export const spell = ({ text, glyphs }, isGreek) =>
    [...inOwnScript(text, isGreek)].map((letter, at) => withAccent(letter, glyphs[at].step.accents)).join('');
