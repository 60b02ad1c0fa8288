import { TWINS } from '../networks/signs.js';
import { withAccents } from './accents.js';

const GREEK = /\p{Script=Greek}/gu;
const ONLY_LATIN = new RegExp(`(?![${TWINS.latin}])\\p{Script=Latin}`, 'gu');
/** A page is Greek when this many of its words clearly are, and this share of those with letters. */
const GREEK_PAGE = { words: 2, share: 0.05, chance: 0.6 };
/** What is left of a reading's chance for each letter in the wrong script, and for the Greek in "10kΩ" or "22μF". */
const OUT_OF_PLACE = { letter: 0.004, unit: 0.05 };
/** In Greek, H is a vowel, and few words end in a consonant that Latin has too. */
const UNLIKE_GREEK = /^H[AEIO]|[A-Z]{3}[BKMNPTXZ]$/;

const countIn = (text, letters) => text.match(letters)?.length ?? 0;

/** Whether a word of a Greek page stands in a cell with no Greek, and looks like "HEINEKEN" more than like "KAPOTA". */
export const isBrand = (text, textsOfCell) =>
    UNLIKE_GREEK.test(text) && !textsOfCell.some((other) => countIn(other, GREEK));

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
        return odds * OUT_OF_PLACE[/^(.?Ω|μ.)$/.test(letters) ? 'unit' : 'letter'] ** strangers;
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

/** A reading as it is printed: in its own script, with its accents. */
export const asWritten = ({ text, glyphs }, { isGreek, alphabet }) =>
    withAccents(inOwnScript(text, isGreek), glyphs, alphabet);
