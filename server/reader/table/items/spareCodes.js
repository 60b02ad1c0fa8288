import { countOf, tally } from '../lists.js';
import { gtinIn, isYear, looksLikeCode, withoutPunctuation } from './codes.js';

const LEAST_SHARE_WITH_ONE = 0.2;
const MOST_SHARE_OF_REPEATS = 0.1;

// What tells a code from a figure, a position, a size or a model. Amid a name's words it takes more.
const FORMS = {
    apart: { number: /^((?!0*\d\d?0?$)\d{3,}|\d{5,}\.\d|\d+(\.\d+){2,})$/, other: /^(?=.*\d)(.{5}|.*\d{3})/ },
    inText: { number: /^\d{5,}$/, other: /^(?=.{5})\p{L}.*\d{3}|\d{5}/u },
};

function isCodeLike({ text, number, isFactor }, forms) {
    const bare = withoutPunctuation(text);
    if (!looksLikeCode(bare) || isYear(bare) || isFactor || (bare.length > 8 && gtinIn(bare))) return false;
    return !/\p{Ll}/u.test(bare) && forms[number ? 'number' : 'other'].test(bare);
}

function candidatesIn({ beside, inName: [first, ...rest], code }) {
    const startsAsCode = first && isCodeLike(first, code || first.number ? FORMS.inText : FORMS.apart);
    return [
        ...beside
            .filter((token) => isCodeLike(token, FORMS.apart))
            .map((token) => ({ ...token, isApart: true })),
        ...(startsAsCode ? [first] : []),
        ...rest.filter((token) => (!code || code.isInText) && isCodeLike(token, FORMS.inText)),
    ]
        .map((token) => ({ ...token, text: withoutPunctuation(token.text) }))
        .filter(({ text }) => !code?.text.includes(text));
}

/**
 * For each item, a word that could be its code and that nothing else explains. One that many items share is an
 * order number or a tax class, and a few alone are chance.
 * @param {{beside: object[], inName: object[], code?: object, isCharge: boolean}[]} items the unexplained tokens,
 *     outside the name and in it
 */
export function findSpareCodes(items) {
    const found = items.map(candidatesIn);
    const uses = tally(found.flatMap((tokens) => [...new Set(tokens.map((token) => token.text))]));
    const mostUses = Math.ceil(MOST_SHARE_OF_REPEATS * items.length);
    const spare = found.map((tokens) => tokens.find(({ text }) => uses.get(text) <= mostUses));
    const goods = countOf(items, ({ isCharge }) => !isCharge);
    const areMany = countOf(spare, Boolean) >= Math.min(goods, 1 + LEAST_SHARE_WITH_ONE * goods);
    return areMany || countOf(spare, (token) => token?.isApart) >= goods / 2 ? spare : [];
}
