import { isGtin } from '@tallybay/rules';
import { range } from 'd3-array';
import { HEADING_WORDS } from '../../table/vocabulary/headingWords.js';
import { spell } from '../../table/vocabulary/lexicon.js';
import { measureOf } from '../../table/vocabulary/measures.js';
import { ROW_WORDS } from '../../table/vocabulary/rowWords.js';
import { oddsOfScripts } from './scripts.js';

const TERMS = new Set([...HEADING_WORDS.terms, ...ROW_WORDS.terms]);
const OPENINGS = new Set(
    [...TERMS].flatMap((term) => range(term.length + 1).map((end) => term.slice(0, end))),
);

export const opensInvoiceWord = (text) => /^\p{L}*\p{P}?$/u.test(text) && OPENINGS.has(spell(text));

const invoiceWordOf = (letters) => (text) =>
    /^(\p{L}+)\p{P}?$/u.exec(text)?.[1].length >= letters && (TERMS.has(spell(text)) || measureOf(text));

export const isBarcode = (text) => /^\d{12,14}$/.test(text) && isGtin(text);

const matching = (pattern) => (text) => pattern.test(text);

const TRAITS = [
    { odds: 20, has: isBarcode },
    // The longer a word, the less it can be one of ours by chance.
    ...[3, 4, 6].map((letters) => ({ odds: 6, has: invoiceWordOf(letters) })),
    { odds: 6, has: (text) => measureOf(/\d(\p{L}{2,3})$/u.exec(text)?.[1] ?? '') },
    // A blurred "ł" and "t" are one shape.
    { odds: 0.05, has: matching(/ł/i) },
    { odds: 80, has: (text, { alphabet }) => /ł/i.test(text) && alphabet.includes('ł') },
    // "T0MATO" and "PR1CE"
    { odds: 0.05, has: matching(/^(?=(.*\p{L}){3})(\p{L}*[01]\p{L}+|\p{L}{4,}00?)\p{P}?$/u) },
    // "2O8.50" and "l6.84"
    { odds: 0.05, has: matching(/^\p{Sc}?(\d*[OoIl]\d*[.,]\d\d|\d+[.,]\d*[Ooi]\d*)$/u) },
    // "KLI3" and "5O0"
    { odds: 0.3, has: matching(/I\d|\dO\d/) },
    // A minus that is more likely a pen's tick.
    { odds: 0.2, has: matching(/\d-$/) },
    // "ltem" and "famiLy"
    { odds: 0.1, has: matching(/^l[cdmnrs\p{Lu}\d]|^lt\p{Ll}{2}|\p{Lu}{2}l(?!\p{Ll})/u) },
    { odds: 0.2, has: matching(/\p{Ll}\p{Lu}/u) },
];

/** How much likelier a text is than any other of its length to stand on an invoice. */
export const plausibilityOf = (text, language) =>
    TRAITS.reduce(
        (total, { odds, has }) => (has(text, language) ? total * odds : total),
        oddsOfScripts(text, language.isGreek),
    );
