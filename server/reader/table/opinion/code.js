import { isGtin } from '@tallybay/rules';
import { looksLikeCode, withoutPunctuation } from '../items/codes.js';
import { descriptionOf } from '../items/identity.js';
import { best, mean, splitRuns } from '../lists.js';
import { textOf } from '../page/tokens.js';
import { chanceOf, CLEAR, FAINT, LIKELY, shareAgainst, UNLIKELY } from './chances.js';

const LONGEST_GROUP = 7;
// What a heading or label adds to the chance of the code that it states.
const WITNESS = 0.1;
const MOST_AGREEMENT_OVERRULED = 0.45;
const LEAST_SUPPORT = 0.15;

const codeChance = ({ token, side }) => chanceOf(token, 'code', side);

/** The likeliest code other than the one that was read, with any further groups that a space parts from it. */
function rivalIn(places, { code, barcode, position }, isCommon) {
    const isNew = ({ token, part }) =>
        part !== 'code' &&
        token !== position &&
        !(token.text.length > 11 && isGtin(token.text)) &&
        /[^0]/.test(token.text) &&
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
        isFound: own.length > 0,
        support,
        rivalry,
        tokens,
    };
}

const addsGroups = (rival, code) =>
    rival.includes(code) && /^(\d{4,5} )?•( \S{1,5})*$/.test(rival.replace(code, '•'));

function overrules({ agreement, usual, support, rival, rivalry }, code) {
    const inAll = Math.min(rivalry, 1 - usual.agreement);
    if (!code)
        return looksLikeCode(rival)
            ? rivalry > LIKELY || inAll > LIKELY / 2
            : rivalry > CLEAR || inAll > LIKELY;
    if (rivalry < LIKELY || !/\d/.test(rival)) return false;
    if (rival.includes(code)) return rivalry > CLEAR && addsGroups(rival, code);
    return support < rivalry && Math.min(usual.agreement, 2 * agreement) < MOST_AGREEMENT_OVERRULED;
}

function likelierCode({ code, codeSource, barcode, review: { code: review } }) {
    if (overrules(review, code)) {
        return {
            tokens: review.tokens,
            code: review.rival,
            overruledCode: addsGroups(review.rival, code) ? undefined : code,
        };
    }
    // Shelf places, lots and types of crate look like codes and stand where codes do.
    const isFalse =
        ['bare', 'guessed'].includes(codeSource) &&
        code !== barcode &&
        review.isFound &&
        Math.max(review.usual.support, review.support / 2) < LEAST_SUPPORT;
    return isFalse && { tokens: [], code: '' };
}

/** An item with the code that the network sees, or with none, if it clearly rejects what the rules found. */
export function withLikelierCode(item) {
    const { tokens, ...likelier } = likelierCode(item) || {};
    if (!tokens) return item;
    const isName = ({ token, part }) =>
        !tokens.includes(token) && (part === 'name' || (part === 'code' && chanceOf(token, 'name') > LIKELY));
    const nameTokens = item.review.places.filter(isName).map(({ token }) => token);
    return {
        ...item,
        ...likelier,
        codeSource: 'guessed',
        codeConfidence: Math.min(1, ...tokens.map(({ confidence }) => confidence)),
        nameTokens,
        description: descriptionOf(nameTokens),
    };
}
