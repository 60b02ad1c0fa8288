import { looksLikeCode, withoutPunctuation } from '../items/codes.js';
import { descriptionOf } from '../items/identity.js';
import { best, mean, splitRuns } from '../lists.js';
import { textOf } from '../page/tokens.js';
import { chanceOf, CLEAR, FAINT, LIKELY, shareAgainst, UNLIKELY } from './chances.js';

const LONGEST_GROUP = 7;
// What a heading or label adds to the chance of the code that it states.
const WITNESS = 0.1;
const MOST_AGREEMENT_OVERRULED = 0.4;

const codeChance = ({ token, side }) => chanceOf(token, 'code', side);

/** The likeliest code other than the one that was read, with any further groups that a space parts from it. */
function rivalIn(places, { code, barcode, position }, isCommon) {
    const isNew = ({ token, part }) =>
        part !== 'code' &&
        token !== position &&
        !(token.text.length > 2 && barcode?.includes(token.text) && !code) &&
        ![code, barcode].includes(withoutPunctuation(token.text)) &&
        (token.tight || !isCommon(token));
    const first = best(places.filter(isNew), codeChance);
    if (!first || codeChance(first) < FAINT) return { rivalry: 0, run: [] };
    const belongs = (place) =>
        place === first ||
        (place.token.text.length <= LONGEST_GROUP &&
            codeChance(place) > (place.token.left > first.token.left ? LIKELY / 2 : CLEAR));
    const runs = splitRuns(
        places,
        (place, before) => !(place.token.tight && belongs(place) && belongs(before)),
    );
    return { rivalry: codeChance(first), run: runs.find((run) => run.includes(first)) };
}

function agreementOn({ codeSource }, support, rivalry) {
    if (codeSource === 'guessed') return Math.min(support, 1 - rivalry);
    return codeSource === 'stated'
        ? shareAgainst(support + WITNESS, rivalry)
        : shareAgainst(support, Math.max(rivalry, UNLIKELY));
}

/** The network's `support` for an item's code, and its `rival` with the chance of that, the `rivalry`. */
export function reviewCode(item, places, isCommon) {
    const own = places.filter(({ part }) => part === 'code');
    const support = mean(own, ({ token }) => chanceOf(token, 'code'));
    const { rivalry, run } = rivalIn(places, item, isCommon);
    const tokens = run.map(({ token }) => token);
    const isWeighed = own.length && item.code !== item.barcode && !own.some((place) => run.includes(place));
    return {
        agreement: isWeighed ? agreementOn(item, support, rivalry) : 1 - rivalry,
        rival: withoutPunctuation(textOf(tokens).replace(/^\S*[:#]/, '')),
        support,
        rivalry,
        tokens,
    };
}

const addsGroups = (rival, code) => rival.startsWith(code) && /^( \S{1,5})+$/.test(rival.slice(code.length));

function overrules({ agreement, usual, support, rival, rivalry }, code) {
    const inAll = Math.min(rivalry, 1 - usual);
    if (!code) {
        return looksLikeCode(rival)
            ? rivalry > LIKELY || inAll > LIKELY / 2
            : rivalry > CLEAR || inAll > LIKELY;
    }
    if (rivalry < CLEAR || !/\d/.test(rival)) return false;
    if (rival.includes(code)) return addsGroups(rival, code);
    return support < LIKELY && Math.min(usual, 2 * agreement) < MOST_AGREEMENT_OVERRULED;
}

/** An item with the code that the network sees, if the rules found none or one that it clearly rejects. */
export function withLikelierCode(item) {
    const { code: review, places } = item.review;
    if (!overrules(review, item.code)) return item;
    const isName = ({ token, part }) =>
        !review.tokens.includes(token) &&
        (part === 'name' || (part === 'code' && chanceOf(token, 'name') > LIKELY));
    const nameTokens = places.filter(isName).map(({ token }) => token);
    return {
        ...item,
        code: review.rival,
        codeSource: 'guessed',
        overruledCode: addsGroups(review.rival, item.code) ? undefined : item.code,
        codeConfidence: Math.min(...review.tokens.map(({ confidence }) => confidence)),
        nameTokens,
        description: descriptionOf(nameTokens),
    };
}
