import {
    gtinIn,
    isDate,
    isSize,
    LEAST_DIGITS_OF_A_BARE_GTIN,
    looksLikeCode,
    withoutPunctuation,
} from '../items/codes.js';
import { countOf } from '../lists.js';
import { isNote, openingOf } from '../page/openings.js';
import { lettersIn, phrasesOf } from '../page/tokens.js';
import { HEADING_WORDS } from '../vocabulary/headingWords.js';
import { measureOf } from '../vocabulary/measures.js';

/** A count on a coarse scale, so that like counts are one trait. */
export const roughly = (count) => Math.sign(count) * Math.round(1.3 * Math.log2(1 + Math.abs(count)));

function sortOfNumber({ percent, unit, decimals, value }, digits) {
    if (percent || unit) return percent ? 'rate' : 'measure';
    if (decimals) return `${value % 1 ? 'fraction' : 'round'}${Math.min(4, decimals)}`;
    return `${digits.startsWith('0') ? 'padded' : 'whole'}${Math.min(5, digits.length)}`;
}

function sortOf({ text, kind, number }) {
    const bare = withoutPunctuation(text);
    if (bare.length >= LEAST_DIGITS_OF_A_BARE_GTIN && gtinIn(bare)) return 'barcode';
    if (kind === 'number') return sortOfNumber(number, bare);
    if (kind === 'unit') return measureOf(text);
    if (looksLikeCode(bare)) return 'likelyCode';
    if (kind === 'code' && isDate(bare)) return 'date';
    return kind === 'code' && isSize(bare) ? 'size' : kind;
}

/** "Ref-1204" has the form "Aa-9". */
const formOf = (text) =>
    text
        .replace(/\p{Lu}+/gu, 'A')
        .replace(/\p{Ll}+/gu, 'a')
        .replace(/\d+/g, '9')
        .replaceAll(',', '.')
        .slice(0, 6);

/** What each token of a row looks like by itself, and where it stands in the row. */
export function looksOfTokens({ tokens }) {
    const factors = tokens.filter(({ isFactor }) => isFactor);
    return phrasesOf(tokens).flatMap((phrase, phraseAt, phrases) => {
        const around = {
            phraseAt,
            phrasesLeft: phrases.length - phraseAt,
            letters: roughly(lettersIn(phrase)),
            opening: openingOf(phrase),
        };
        return phrase.map((token, wordAt) => ({
            token,
            sort: sortOf(token),
            form: formOf(token.text),
            meanings: token.number ? [] : HEADING_WORDS.guess(token.spelling),
            factor: factors.indexOf(token),
            wordAt,
            wordsLeft: phrase.length - wordAt,
            phrase: around,
        }));
    });
}

export function sortOfRow({ tokens, isHeading, sumKind, multiplies }) {
    if (isHeading || sumKind) return isHeading ? 'heading' : 'sum';
    if (multiplies) return 'product';
    if (isNote(tokens)) return 'note';
    return `figures${Math.min(
        2,
        countOf(tokens, ({ kind, tight }) => kind === 'number' && !tight),
    )}`;
}
