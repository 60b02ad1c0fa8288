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

const CODE = /^\p{L}+\p{P}?\d/u;

/** Whether a word stands in a cell with no Greek, and looks like "HEINEKEN" more than like "KAPOTA". */
const isBrand = (text, textsOfCell) =>
    UNLIKE_GREEK.test(text) && !textsOfCell.some((other) => countIn(other, GREEK));

/**
 * Whether the letters that both scripts share are Greek in a word of a Greek page, given the texts of its `cell`
 * and `column`. Among digits they are Latin, unless the word or the other codes of its column show otherwise.
 */
export function leansGreek(text, { cell, column }) {
    if (countIn(text, ONLY_LATIN) || isBrand(text, cell)) return false;
    if (countIn(text, GREEK) || !/\d/.test(text)) return true;
    const codes = column.filter((other) => CODE.test(other)).join();
    return CODE.test(text) && countIn(codes, GREEK) > countIn(codes, ONLY_LATIN);
}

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

function inOwnScript(text, isGreek) {
    return text.replace(/\p{L}+/gu, (letters) =>
        isGreek || countIn(letters, GREEK) > countIn(letters, ONLY_LATIN)
            ? letters.replace(/./g, (letter) => TWINS.greek[TWINS.latin.indexOf(letter)] ?? letter)
            : letters,
    );
}

/** A reading as it is printed: in its own script, with its accents. */
export const asWritten = ({ text, glyphs }, { isGreek, alphabet }) =>
    withAccents(inOwnScript(text, isGreek), glyphs, alphabet);
