import { foldText } from '@tallybay/rules';

// OCR and typists mix Greek capitals with the Latin ones that look the same.
const GREEK = 'αβεζηικμνορτυχ';
const LATIN = 'abezhikmnoptyx';

/** Text as it is compared: its letters and digits, without case or accents. */
export const spelling = (text) =>
    foldText(text)
        .replace(/[^\p{L}\d#]/gu, '')
        .replace(/[α-ω]/g, (letter) => LATIN[GREEK.indexOf(letter)] ?? letter);

/** The spellings of a list of terms that is written with commas. */
export const spellings = (list) => list.split(',').map(spelling).filter(Boolean);
