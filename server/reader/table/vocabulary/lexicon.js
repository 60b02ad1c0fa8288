import { foldText } from '@tallybay/rules';
import { countOf } from '../lists.js';

// Greek capitals that look like Latin ones. OCR and hurried typists mix the two alphabets.
const LOOKALIKES = Object.fromEntries(
    [...'αβεζηικμνορτυχ'].map((letter, at) => [letter, 'abezhikmnoptyx'[at]]),
);
const LEAST_LETTERS_FOR_A_SLIP = 6;
export const SHORTEST_MISREAD_TERM = 4;
const LEAST_LETTERS_CUT_SHORT = 5;
const LEAST_LETTERS_IN_COMPOUND = 3;
const MOST_GARBLED_SHARE = 0.3;
const MOST_LETTERS = 32;
export const MOST_WORDS_IN_A_TERM = 4;

/** A word or phrase as it is compared: its letters and digits, without case, accents or alphabet. */
export const spell = (text) =>
    /^[ -~]*$/.test(text)
        ? text.toLowerCase().replace(/[^a-z\d#]/g, '')
        : foldText(text)
              .replace(/[^\p{L}\p{N}#]/gu, '')
              .replace(/[α-ω]/g, (letter) => LOOKALIKES[letter] ?? letter);

/** Terms are listed with spaces between them and hyphens within a phrase. */
export const spellAll = (terms) => terms.trim().split(/\s+/).map(spell);

const withOneLetterLess = (word) => [...word].map((_, at) => word.slice(0, at) + word.slice(at + 1));

/** Looks up what words mean, in a table of `{ meaning: terms }`. A term listed twice keeps its first meaning. */
export class Lexicon {
    #exact = new Map();
    #near = new Map();
    #cutShort = new Map();

    constructor(termsByMeaning) {
        const add = (map, key, meaning) => map.has(key) || map.set(key, meaning);
        for (const [meaning, terms] of Object.entries(termsByMeaning)) {
            for (const term of spellAll(terms)) {
                add(this.#exact, term, meaning);
                if (term.length < SHORTEST_MISREAD_TERM) continue;
                for (const variant of [term, ...withOneLetterLess(term)]) add(this.#near, variant, term);
                for (let end = LEAST_LETTERS_CUT_SHORT; end < term.length; end += 1) {
                    add(this.#cutShort, term.slice(0, end), meaning);
                }
            }
        }
    }

    get terms() {
        return [...this.#exact.keys()];
    }

    meaningOf(spelling) {
        return this.#exact.get(spelling);
    }

    /** The meaning of the longest term that a run of words begins with. */
    opening(spellings) {
        for (let length = Math.min(MOST_WORDS_IN_A_TERM, spellings.length); length > 0; length -= 1) {
            const meaning = this.#exact.get(spellings.slice(0, length).join(''));
            if (meaning) return meaning;
        }
        return undefined;
    }

    /** The meanings of a word that may be a compound, cut short, or wrong in one letter. */
    guess(spelling) {
        if (spelling.length > MOST_LETTERS) return [];
        const parts = this.#split(spelling);
        if (parts) return parts;
        const meaning = this.#cutShort.get(spelling) ?? this.misread(spelling);
        return meaning ? [meaning] : [];
    }

    /** The meaning of a longer word in which one letter is wrong, missing or added. */
    misread(spelling, shortest = LEAST_LETTERS_FOR_A_SLIP) {
        if (
            spelling.length < Math.max(shortest - 1, SHORTEST_MISREAD_TERM) ||
            spelling.length > MOST_LETTERS
        ) {
            return undefined;
        }
        const terms = [spelling, ...withOneLetterLess(spelling)].map((variant) => this.#near.get(variant));
        // Dropping a letter from each of two short words makes too many alike, so those must differ in one place.
        const isClose = (term) =>
            term.length >= LEAST_LETTERS_FOR_A_SLIP ||
            term.length !== spelling.length ||
            [...term].filter((letter, at) => letter !== spelling[at]).length === 1;
        return this.#exact.get(terms.find((term) => term?.length >= shortest && isClose(term)));
    }

    /** The meaning of the terms that begin with these letters, if they all have the same. */
    beginning(letters) {
        const meanings = new Set(
            [...this.#exact].flatMap(([term, meaning]) => (term.startsWith(letters) ? meaning : [])),
        );
        return meanings.size === 1 ? [...meanings][0] : undefined;
    }

    /** The meaning of a long word in which a few of the letters are wrong. */
    garbled(spelling) {
        const letters = [...spelling];
        const isClose = (term) =>
            term.length === spelling.length &&
            countOf(letters, (letter, at) => letter !== term[at]) <= MOST_GARBLED_SHARE * letters.length;
        return this.#exact.get([...this.#exact.keys()].find(isClose));
    }

    #split(spelling) {
        if (this.#exact.has(spelling)) return [this.#exact.get(spelling)];
        for (let end = spelling.length - 1; end >= LEAST_LETTERS_IN_COMPOUND; end -= 1) {
            const first = this.#exact.get(spelling.slice(0, end));
            const ending = spelling.slice(end);
            const rest = first && (ending.length > 1 || ending === '#') && this.#split(ending);
            if (rest) return [first, ...rest];
        }
        return null;
    }
}
