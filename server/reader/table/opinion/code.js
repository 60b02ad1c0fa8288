import { isBareGtin, withoutPunctuation } from '../items/codes.js';
import { best, mean, splitRuns } from '../lists.js';
import { textOf } from '../page/tokens.js';
import { chanceOf, CLEAR, FAINT, LIKELY, shareAgainst, UNLIKELY } from './chances.js';

const LONGEST_GROUP = 7;
// What a heading or label adds to the chance of the code that it states.
const WITNESS = 0.1;

const codeChance = ({ token, side }) => chanceOf(token, 'code', side);

/** The likeliest code other than the one that was read, with any further groups that a space parts from it. */
function rivalIn(places, { code, barcode, position }, isCommon) {
    const isOfBarcode = (text) =>
        isBareGtin(text) || text === barcode || (!code && text.length > 2 && barcode?.includes(text));
    const isNew = ({ token, part }) => {
        const text = withoutPunctuation(token.text);
        const isKnown = part === 'code' || token === position || text === code || isOfBarcode(text);
        return !isKnown && /[^0]/.test(text) && (token.tight || !isCommon(token));
    };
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
    if (codeSource === 'owned') return 1;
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
