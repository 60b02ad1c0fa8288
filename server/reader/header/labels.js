import { LANGUAGES, NUMBER_SIGNS, ORDERS, POINT_OF_SALE } from './languages.js';
import { mendSlip } from './slips.js';
import { spelling, spellings } from './spelling.js';

const MOST_TOKENS = 8;
const PAPERS = ['invoice', 'credit', 'delivery', 'document'];
const PARTIES = ['seller', 'buyer', 'thirdParty'];
// A party's list opens with its nouns, which also make labels such as "Customer VAT no.".
const PARTY_NOUNS = 3;

/** Every label by its spelling: the `field` it names and, if it says so, what that field is `of`. */
const LABELS = new Map();

function define(terms, meaning) {
    for (const term of terms) if (!LABELS.has(term)) LABELS.set(term, meaning);
}

const vocabularies = Object.entries(LANGUAGES).map(([language, lists]) => ({
    language,
    ...Object.fromEntries(Object.entries(lists).map(([kind, list]) => [kind, spellings(list)])),
}));

for (const { language, ...words } of vocabularies) {
    const numbers = [...words.number, ...words.reference, ...spellings(NUMBER_SIGNS)];
    const combined = (fields, things) =>
        fields.flatMap((field) =>
            things.flatMap((thing) => [thing + field, ...['', ...words.of].map((of) => field + of + thing)]),
        );
    const vats = [...words.vat, ...combined(numbers, words.vat)];
    const vat = { field: 'vat', language };
    define(vats, vat);
    define(combined(vats, words.yours), { ...vat, of: 'buyer' });
    define(words.shipped, { field: 'date', of: 'delivery' });
    define(words.issued, { field: 'date', of: 'document' });
    for (const of of PAPERS) define(words[of], { field: 'title', of, language });
    for (const of of [...PAPERS, 'other']) {
        define(combined(numbers, words[of]), { field: 'number', of, language });
        define(combined(words.date, words[of]), { field: 'date', of });
    }
    for (const of of PARTIES) {
        define([...words[of], ...combined([...words.details, ...words.name], words[of])], {
            field: 'party',
            of,
        });
        define(combined(vats, words[of].slice(0, PARTY_NOUNS)), { ...vat, of });
    }
    define(words.reference, { field: 'number', isVague: true });
    define(numbers, { field: 'number' });
    define(words.date, { field: 'date' });
    define(words.name, { field: 'name' });
}
for (const words of vocabularies) define(words.other, { field: 'other', of: 'other' });
define(spellings(POINT_OF_SALE), { field: 'pointOfSale' });

const DATE_LINKS = new Set(vocabularies.flatMap((words) => words.on));

/** Whether this text may stand between a number and its date. */
export const linksToDate = (text) => !spelling(text) || DATE_LINKS.has(spelling(text));

const ORDER_WORDS = spellings(ORDERS);

export const namesOrder = ({ key }) => ORDER_WORDS.some((word) => key.includes(word));

/** Whether a short title, as in "INV-2041", is the start of the number itself. */
export const opensCode = ({ key, end }, text) =>
    key.length <= 4 && LABELS.get(key)?.field === 'title' && /^[\p{Lu}/_-]{0,12}\d/u.test(text.slice(end));

/** Whether capitals belong to the number after them, though "N° F" and "No. PI" would spell other labels. */
const isSeries = ({ start }, text) =>
    /^[ °](?!N)\p{Lu}(\p{Lu}?[-/]| ?)\d/u.test(text.slice(start - 1, start + 5));

/** The labels in a text, the longest at each place: `{field, of, start, end}`. */
export function findLabels(text, isOcr = false) {
    // "º" counts as a letter, but it ends a word: "NºFACTURA".
    const tokens = [...text.matchAll(/(?:(?![ºª]|Â[°º])[\p{L}\p{M}])+º?|[#№º]|\d+/gu)].map((match) => ({
        key: isOcr ? mendSlip(spelling(match[0])) : spelling(match[0]),
        start: match.index,
        end: match.index + match[0].length,
    }));
    const labels = [];
    for (let first = 0; first < tokens.length; first += 1) {
        let key = '';
        let longest = null;
        for (let last = first; last < Math.min(tokens.length, first + MOST_TOKENS); last += 1) {
            if (last > first && (opensCode(tokens[last], text) || isSeries(tokens[last], text))) break;
            key += tokens[last].key;
            if (LABELS.has(key)) longest = { key, last };
            const gap = text.slice(tokens[last].end, tokens[last + 1]?.start);
            if (gap.includes(':') || (gap === ' / ' && LABELS.get(key)?.field === 'party')) break;
        }
        if (!longest) continue;
        labels.push({
            ...LABELS.get(longest.key),
            key: longest.key,
            start: tokens[first].start,
            end: tokens[longest.last].end,
        });
        first = longest.last;
    }
    return labels;
}
