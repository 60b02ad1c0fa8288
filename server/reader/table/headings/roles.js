import { isCurrency } from '../page/numbers.js';
import { HEADING_WORDS } from '../vocabulary/headingWords.js';
import { MOST_WORDS_IN_A_TERM, SHORTEST_MISREAD_TERM, spell } from '../vocabulary/lexicon.js';
import { measureOf } from '../vocabulary/measures.js';

const SHORTEST_ABBREVIATION = 3;
const STEM_LETTERS = 6;
const UNITS_OF_SIZE = ['mm', 'cm'];
const MEANING_BY_MEASURE = { pcs: 'pieces', case: 'cases', kg: 'weight', l: 'weight' };

/** The roles of columns that say how much arrived, the most telling first. */
export const COUNT_ROLES = ['shipped', 'quantity', 'pieces', 'cases', 'ordered', 'weight'];
export const MONEY_ROLES = ['price', 'amount'];
export const FIGURE_ROLES = [...COUNT_ROLES, ...MONEY_ROLES, 'outstanding', 'free', 'discount', 'tax'];

// The first rule whose meanings a heading all has gives its role. `a|b` asks for either.
const RULES = [
    ['taxCode', 'taxCode'],
    ['barcode', 'barcode'],
    ['discount', 'description amount'],
    ['description', 'description'],
    ['tax', 'tax code'],
    ['price', 'price discount qualifier'],
    ['amount', 'amount|total discount qualifier'],
    ['discount', 'discount'],
    ['price', 'price|amount each|unit'],
    ['amount', 'price amount|total'],
    ['price', 'price'],
    ['outstanding', 'outstanding'],
    ['aside', 'aside|expiryOrShipped'],
    ['makerCode', 'maker code|item|number'],
    ['aside', 'maker'],
    ['free', 'free'],
    ['shipped', 'shipped'],
    ['code', 'ordered code'],
    ['aside', 'ordered number'],
    ['ordered', 'ordered'],
    ['pack', 'pieces|unit|pack|each cases'],
    ['pack', 'pieces|each pack'],
    ['cases', 'cases'],
    ['quantity', 'quantity'],
    ['weight', 'weight'],
    ['pieces', 'pieces'],
    ['pack', 'pack'],
    ['amount', 'amount|total tax qualifier'],
    ['tax', 'tax'],
    ['amount', 'amount|total'],
    ['unit', 'unit'],
    ['buyerCode', 'buyer'],
    ['supplierCode', 'supplier code|item|number'],
    ['code', 'code'],
    ['position', 'position'],
    ['code', 'item number'],
    ['item', 'item'],
    ['number', 'number'],
    ['price', 'each'],
].map(([role, needs]) => ({ role, needs: needs.split(' ').map((options) => options.split('|')) }));

export const roleOf = (meanings) =>
    RULES.find(({ needs }) => needs.every((options) => options.some((one) => meanings.includes(one))))?.role;

function meaningsOfWord({ text, spelling }) {
    // "Cases/Units" counts both, while "Units/Case" is the size of a pack. "N/Réf." is "our reference".
    const [over, under] = text.split('/').map((part) => HEADING_WORDS.meaningOf(spell(part)));
    if (over === 'cases' && ['pieces', 'each'].includes(under)) return [over];
    if (/^n\//i.test(text) && under === 'code') return ['supplier', under];
    if (text.includes('/') && isCurrency(text.split('/')[0])) return ['price', under ?? 'each'];
    const whole = HEADING_WORDS.guess(spelling);
    if (text.includes('/') && whole[1] === 'cases') return [...whole, 'each'];
    if (whole.length || /\d{2}/.test(text)) return whole;
    const parts = text
        .split(/[^\p{L}\p{N}]+/u)
        .map(spell)
        .filter((part) => part.length > 1 && part !== spelling);
    return parts.flatMap((part) => HEADING_WORDS.guess(part));
}

/** Groups a phrase's tokens into terms, each with its meanings; those of an unknown word are empty. */
export function termsOf(tokens) {
    const terms = [];
    for (let at = 0; at < tokens.length; at += terms.at(-1).tokens.length) {
        let term;
        for (
            let length = Math.min(MOST_WORDS_IN_A_TERM, tokens.length - at);
            length > 1 && !term;
            length -= 1
        ) {
            const run = tokens.slice(at, at + length);
            const meaning =
                run[0].spelling &&
                run.at(-1).spelling &&
                HEADING_WORDS.meaningOf(run.map((token) => token.spelling).join(''));
            if (meaning) term = { tokens: run, meanings: [meaning] };
        }
        terms.push(term ?? { tokens: [tokens[at]], meanings: meaningsOfWord(tokens[at]) });
    }
    return terms;
}

export const meaningsIn = (terms) => terms.flatMap((term) => term.meanings);

/**
 * Gives a meaning even to a unit, an abbreviation, a word that only shares its stem with a known one, or one that OCR
 * misread badly. That is safe only once its row is known to be a heading.
 */
export function readLoosely(term, isOcr) {
    const [{ text, spelling }] = term.tokens;
    if (UNITS_OF_SIZE.includes(spelling)) return { ...term, meanings: ['aside'] };
    if (term.meanings.length || spelling.length < SHORTEST_ABBREVIATION) return term;
    const meaning =
        (spelling.length > SHORTEST_ABBREVIATION && MEANING_BY_MEASURE[measureOf(text)]) ||
        (isOcr &&
            (HEADING_WORDS.misread(spelling, SHORTEST_MISREAD_TERM) ?? HEADING_WORDS.garbled(spelling))) ||
        ((text.endsWith('.') || spelling.length > STEM_LETTERS) &&
            HEADING_WORDS.beginning(spelling.slice(0, STEM_LETTERS)));
    return { ...term, meanings: meaning ? [meaning] : [] };
}
