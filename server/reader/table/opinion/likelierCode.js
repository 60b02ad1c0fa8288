import { looksLikeCode } from '../items/codes.js';
import { descriptionOf } from '../items/identity.js';
import { chanceOf, CLEAR, LIKELY } from './chances.js';

const MOST_AGREEMENT_OVERRULED = 0.45;
const LEAST_SUPPORT = 0.15;

/** Whether a rival is the same code with its other groups, as "0170 140 40" is to "140". */
function addsGroups(rival, code) {
    const at = rival.indexOf(code);
    return (
        at >= 0 &&
        /^(\d{4,5} )?$/.test(rival.slice(0, at)) &&
        /^( \S{1,5})*$/.test(rival.slice(at + code.length))
    );
}

/** Less will do for a word that looks like a code, and where the table's other items have one too. */
function fillsGap({ usual, rival, rivalry }) {
    const inAll = Math.min(rivalry, 1 - usual.agreement);
    return looksLikeCode(rival) ? rivalry > LIKELY || inAll > LIKELY / 2 : rivalry > CLEAR || inAll > LIKELY;
}

function overrules({ agreement, usual, support, rival, rivalry }, code) {
    if (rivalry < LIKELY || !/\d/.test(rival)) return false;
    if (rival.includes(code)) return rivalry > CLEAR && addsGroups(rival, code);
    return support < rivalry && Math.min(usual.agreement, 2 * agreement) < MOST_AGREEMENT_OVERRULED;
}

function likelierCode({ code, codeSource, barcode, review: { code: review } }) {
    if (code ? overrules(review, code) : fillsGap(review)) {
        return {
            tokens: review.tokens,
            code: review.rival,
            overruledCode: addsGroups(review.rival, code) ? undefined : code,
        };
    }
    // Shelf places, lots and types of crate look like codes and stand where codes do. A line with no barcode would
    // be the worse for losing a true code, so it keeps such a one, with a doubt.
    const isFalse =
        ['bare', 'guessed'].includes(codeSource) &&
        ![null, code].includes(barcode) &&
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
