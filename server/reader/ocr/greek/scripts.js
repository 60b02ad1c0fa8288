import { min } from 'd3-array';

const LATIN_TWINS = 'ABEZHIKMNOPTYX';
const GREEK_TWINS = 'ΑΒΕΖΗΙΚΜΝΟΡΤΥΧ';
const ONLY_GREEK = /[ΓΔΘΛΞΠΣΦΨΩα-ξπ-ωά-ί]/;
/** Latin letters that the main recogniser is never sure of when it looks at Greek. */
const ONLY_LATIN = /[CDFGJLRSUVWbcdfghjlmqrsz]/;
/** A cell is not read again when its words, and its figures, were read with more than this. */
const BEYOND_DOUBT = { word: 0.985, figure: 0.7 };
const SURE = { latin: 0.85, greek: 0.75 };
const FAIR_LATIN = 0.6;
const HOPELESS_GREEK = 0.25;

const asOne = (words) => ({
    text: words.map(({ text }) => text).join(''),
    score: min(words, ({ confidence }) => confidence),
});
const digitsOf = (text) => text.replace(/\D/g, '');

export const mayBeGreek = ({ text, confidence }) =>
    confidence < (/\p{L}/u.test(text) ? BEYOND_DOUBT.word : BEYOND_DOUBT.figure);

export const isPlainlyGreek = ({ text, confidence }) =>
    confidence > SURE.greek && ONLY_GREEK.test(text) && /\p{L}{4}/u.test(text);

/** Tesseract's model also knows the accents and breathings of older Greek; invoices have only the acute. */
export const tidyGreek = (text) =>
    text
        .replace(/[\p{Sk}‘’“”|]/gu, '')
        .normalize('NFD')
        .replace(/\u0300|\u0342/g, '\u0301')
        .replace(/\u0313|\u0314|\u0345/g, '')
        .replaceAll('µ', 'μ')
        .normalize('NFC');

function inGreekLetters(word) {
    if (
        /\d/.test(word.text) ||
        [...word.text.replace(/\P{L}/gu, '')].some((letter) => !LATIN_TWINS.includes(letter))
    ) {
        return word;
    }
    return {
        ...word,
        text: word.text.replace(/[A-Z]/g, (letter) => GREEK_TWINS[LATIN_TWINS.indexOf(letter)]),
    };
}

function isGreekLikelier(latin, greek) {
    const looksGreek = ONLY_GREEK.test(greek.text);
    if (looksGreek && greek.score > SURE.greek) return true;
    if (digitsOf(latin.text).length >= latin.text.length / 2) {
        const keepsDigits = /\d/.test(greek.text) && digitsOf(latin.text).includes(digitsOf(greek.text));
        return looksGreek && keepsDigits && latin.score < SURE.latin;
    }
    if (!ONLY_LATIN.test(latin.text)) return looksGreek || latin.score < greek.score;
    return latin.score < (greek.score < HOPELESS_GREEK ? FAIR_LATIN : SURE.latin);
}

/** Picks between two readings of the same ink on a Greek page, where brands and codes are often in Latin. */
export function chooseScript({ latin, greek }) {
    if (!greek.length || !latin.some(mayBeGreek)) return latin.map(inGreekLetters);
    const [first, ...rest] = latin;
    if (rest.length && /^[\d.,]+$/.test(first.text) && !mayBeGreek(first)) {
        // Tesseract has glued a quantity to its unit, and is the poorer reader of digits.
        const unit = { ...greek[0], text: greek[0].text.slice(first.text.length) };
        return [
            first,
            ...chooseScript({ latin: rest, greek: [unit, ...greek.slice(1)].filter(({ text }) => text) }),
        ];
    }
    if (!isGreekLikelier(asOne(latin), asOne(greek))) return latin.map(inGreekLetters);
    return greek.map(({ text, left, right, confidence }, index) => ({
        ...first,
        text,
        left: index === 0 ? first.left : left,
        right:
            index === greek.length - 1
                ? Math.max(left + 1, latin.at(-1).right)
                : Math.max(first.left + 1, right),
        // Tesseract gives plain words low scores even when it has them right.
        confidence: /\d/.test(text) ? confidence : Math.sqrt(confidence),
    }));
}
