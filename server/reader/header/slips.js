import { LANGUAGES } from './languages.js';
import { spelling } from './spelling.js';

const SHORTEST = 5;

const wordsOf = (lists) =>
    lists
        .join(' ')
        .split(/[\s,]+/)
        .map(spelling);
const shortened = (word) => [...word].map((_, at) => word.slice(0, at) + word.slice(at + 1));

const languages = Object.values(LANGUAGES);
const KNOWN = new Set(languages.flatMap((language) => wordsOf(Object.values(language))));
const VITAL = languages
    .flatMap(({ invoice, delivery, document, number, date }) =>
        wordsOf([invoice.split(',')[0], delivery.split(',')[0], ...document.split(',', 3), number, date]),
    )
    .filter((word) => word.length >= SHORTEST);

const areOneSlipApart = (a, b) =>
    a.length === b.length
        ? [...a].filter((letter, at) => letter !== b[at]).length === 1
        : shortened(a).includes(b) || shortened(b).includes(a);

/** Mends a word such as "invoice" or "number" in which OCR dropped, added or changed one letter. */
export const mendSlip = (key) =>
    key.length < SHORTEST || KNOWN.has(key)
        ? key
        : (VITAL.find((word) => Math.abs(word.length - key.length) <= 1 && areOneSlipApart(word, key)) ??
          key);
