import { countOf } from '../lists.js';
import { gtinIn, isYear, looksLikeCode, withoutPunctuation } from './codes.js';

const LEAST_SHARE_WITH_ONE = 0.2;
const MOST_SHARE_OF_REPEATS = 1 / 3;

/** Whether a word that nothing marks as a code is still more like one than like a figure, a size or a model. */
function isCodeLike({ text, number, isFactor }, isInName) {
    const bare = withoutPunctuation(text);
    if (!looksLikeCode(bare) || isYear(bare) || isFactor || (bare.length > 8 && gtinIn(bare))) return false;
    if (number) {
        return (isInName ? /^\d{5,}$/ : /^((?!0*\d\d?0?$)\d{3,}|\d{5,}\.\d|\d+(\.\d+){2,})$/).test(bare);
    }
    return (
        !/\p{Ll}/u.test(bare) &&
        (isInName ? /^(?=.{5})\p{L}.*\d{3}|\d{5}/u.test(bare) : bare.length > 4 || /\d{3}/.test(bare))
    );
}

/**
 * For each item, a word that could be its code and that nothing else explains. One that many items share is an
 * order number or a tax class, and a few alone are chance.
 * @param {{beside: object[], inName: object[]}[]} items the unexplained tokens, outside the name and in it
 */
export function findSpareCodes(items) {
    const found = items.map(({ beside, inName, code }) =>
        [
            ...beside.filter((token) => isCodeLike(token, false)),
            ...inName.filter(
                (token) =>
                    (!code || code.isInText || token === inName[0]) &&
                    isCodeLike(token, Boolean(code || token.number) || token !== inName[0]),
            ),
        ]
            .map((token) => ({ ...token, text: withoutPunctuation(token.text) }))
            .filter(({ text }) => !code?.text.includes(text)),
    );
    const uses = new Map();
    for (const text of found.flatMap((tokens) => [...new Set(tokens.map((token) => token.text))])) {
        uses.set(text, (uses.get(text) ?? 0) + 1);
    }
    const mostUses = Math.max(1, MOST_SHARE_OF_REPEATS * items.length);
    const spare = found.map((tokens) => tokens.find(({ text }) => uses.get(text) <= mostUses));
    return countOf(spare, Boolean) >= Math.min(items.length, 1 + LEAST_SHARE_WITH_ONE * items.length)
        ? spare
        : [];
}
