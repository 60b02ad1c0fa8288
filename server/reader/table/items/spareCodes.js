import { countOf, tally } from '../lists.js';
import { shapeOf, textOf } from '../page/tokens.js';
import { gtinIn, isYear, looksLikeCode, withoutPunctuation } from './codes.js';

const LEAST_SHARE_WITH_ONE = 0.2;
const MOST_SHARE_OF_REPEATS = 0.1;

// What tells a code from a figure, a position, a size or a model. Amid a name's words it takes more.
const FORMS = {
    apart: {
        number: /^((?!0*\d\d?0?$|1000$)\d{3,}|\d{5,}\.\d|\d+(\.\d+){2,})$/,
        other: /^(?=.*\d)(.{5}|.*\d{3})/,
    },
    inText: { number: /^\d{5,}$/, other: /^(?=.{5})\p{L}.*\d{3}|\d{4}[\d-]/u },
};
const LOT = /^L\.\d/;

function isCodeLike({ text, number, isFactor }, forms) {
    const bare = withoutPunctuation(text);
    if (
        !looksLikeCode(bare) ||
        isYear(bare) ||
        LOT.test(bare) ||
        isFactor ||
        (bare.length > 8 && gtinIn(bare))
    ) {
        return false;
    }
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

/** The shapes of words that unlike goods mostly share, as they do a type of crate. */
function shapesOfClasses(items, found) {
    const pairs = found.flatMap((tokens, at) =>
        tokens.map(({ text }) => [text, textOf(items[at].inName.slice(0, 3))]),
    );
    const names = new Map(pairs);
    const shared = new Map(pairs.filter(([text, name]) => names.get(text) !== name));
    const [all, repeated] = [pairs, pairs.filter(([text]) => shared.has(text))].map((some) =>
        tally(some.map(([text]) => shapeOf(text))),
    );
    return new Set([...all.keys()].filter((shape) => repeated.get(shape) > all.get(shape) / 2));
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
    const classes = shapesOfClasses(items, found);
    const spare = found.map((tokens) => {
        const [first, ...others] = tokens.filter(
            ({ text }) => uses.get(text) <= mostUses && !classes.has(shapeOf(text)),
        );
        return first && { ...first, isOnlyOne: others.every(({ text }) => text === first.text) };
    });
    const goods = countOf(items, ({ isCharge }) => !isCharge);
    const areMany = countOf(spare, Boolean) >= Math.min(goods, 1 + LEAST_SHARE_WITH_ONE * goods);
    return areMany || countOf(spare, (token) => token?.isApart) >= goods / 2 ? spare : [];
}
