import { meaningsIn, roleOf, termsOf } from '../headings/roles.js';
import { takeWhile } from '../lists.js';
import { openingOf } from '../page/openings.js';
import { lettersIn, textOf } from '../page/tokens.js';
import { HEADING_WORDS } from '../vocabulary/headingWords.js';
import { spell } from '../vocabulary/lexicon.js';
import { isBareGtin, gtinIn, isSize, looksLikeCode, withoutPunctuation } from './codes.js';

const MOST_WORDS_IN_A_LABEL = 3;

const LABEL_ROLES = ['supplierCode', 'code', 'item', 'barcode', 'buyerCode', 'makerCode', 'taxCode', 'aside'];

/** Parts "SKU:123" and "Ref.123" into a label and a value. */
function partLabel(token) {
    const [, label, value] =
        /^(\(?\p{L}[\p{L}.-]*(?:13)?[:#]|#|\p{L}{3,}\.)(.*\d.*)$/u.exec(token.text) ?? [];
    if (!label || (label.endsWith('.') && !HEADING_WORDS.guess(spell(label)).length)) return token;
    return [
        { ...token, text: label, spelling: spell(label), whole: token },
        { ...token, text: value, tight: true, whole: token },
    ];
}

function labelBefore(tokens, at) {
    for (let length = Math.min(MOST_WORDS_IN_A_LABEL, at); length > 0; length -= 1) {
        const label = tokens.slice(at - length, at);
        const terms = termsOf(label.filter((token) => token.spelling));
        const isKnown =
            label[0].spelling &&
            !label.at(-1).text.endsWith(')') &&
            !label.slice(1).some(({ text }) => text.startsWith('(')) &&
            terms.every((term) => term.meanings.length) &&
            LABEL_ROLES.concat('number').includes(
                roleOf(terms[0].meanings) ?? (terms[0].meanings[0] === 'supplier' && 'code'),
            );
        const role = isKnown && roleOf(meaningsIn(terms));
        if (LABEL_ROLES.includes(role) && (role !== 'item' || /[:.]$/.test(label.at(-1).text))) {
            return { role, label };
        }
    }
    const fillsRun =
        at <= MOST_WORDS_IN_A_LABEL &&
        [undefined, 'mark'].includes(tokens[at + 1]?.kind) &&
        tokens[at - 1].text.endsWith(':');
    return fillsRun && /^(?=.*(\d{2}|.-.))[^\p{Ll}]{4,}$/u.test(tokens[at].text)
        ? { role: openingOf(tokens) ? 'aside' : 'unknown', label: tokens.slice(0, at) }
        : null;
}

const isInCapitals = ({ text }) => text === text.toUpperCase() && !text.startsWith('(');
const isPartOfCode = (token) =>
    isInCapitals(token) &&
    /^(\p{L}{1,2}|[\p{L}\d./-]*\d\p{L}?)$/u.test(token.text) &&
    !isSize(token.text) &&
    !gtinIn(token.text);

/**
 * Finds the values that carry their own label, as in "Art.-Nr. 4711" or "EAN: 9520000000004".
 * @returns {{role: string, value: object, tokens: object[]}[]}
 */
export function labelledValues(run) {
    const isRemarkOnLabel = ({ text }, at) => /^\(.*\)$/.test(text) && run[at + 1]?.text === ':';
    const tokens = run.filter((token, at) => !isRemarkOnLabel(token, at)).flatMap(partLabel);
    return tokens.flatMap((token, at) => {
        const text = withoutPunctuation(token.text);
        const followsColon = text && tokens[at - 1]?.text.endsWith(':');
        const isCoded =
            at > 0 &&
            (looksLikeCode(text) ||
                (/^\d{4,}\.\d+$/.test(text) && !token.isFactor && token.tight) ||
                (followsColon && isInCapitals(token)));
        const rest = takeWhile(tokens.slice(at + 1, at + 2 + MOST_WORDS_IN_A_LABEL), ({ tight }) => tight);
        const found = (isCoded || (followsColon && !rest.length)) && labelBefore(tokens, at);
        // A code that has a phrase to itself may be in small letters or hold spaces.
        const fillsPhrase = found && ['code', 'supplierCode'].includes(found.role) && !found.label[0].tight;
        const isOnlyLetters = found?.role === 'code' && !/\d/.test(text) && text.length <= 3;
        if (!found || !(fillsPhrase || (isCoded && !isOnlyLetters))) return [];
        const more =
            fillsPhrase &&
            rest.length <= MOST_WORDS_IN_A_LABEL &&
            rest.every(/\d/.test(text) ? isPartOfCode : isInCapitals)
                ? rest
                : [];
        return {
            role: found.role,
            value: { ...token, text: more.length ? textOf([token, ...more]) : text },
            tokens: [...found.label, token, ...more].map((one) => one.whole ?? one),
        };
    });
}

/** Whether a line has words of a name, beside any labelled values. */
export function isNaming(tokens) {
    const labelled = labelledValues(tokens).flatMap((found) => found.tokens);
    return lettersIn(tokens.filter((token) => !labelled.includes(token))) > 2;
}

/** Whether a row opens with a labelled lot, date or customs code. */
export const opensWithAside = (run) =>
    labelledValues(run).some(
        ({ role, tokens }) =>
            ['aside', 'taxCode'].includes(role) && tokens.includes(run[run[0].text.endsWith('.') ? 1 : 0]),
    );

/** Whether a row opens with a code that stands alone, or holds a barcode or a labelled code. */
export const holdsCode = (tokens) =>
    (looksLikeCode(tokens[0].text) && tokens[0].text.length > 3 && !tokens[1]?.tight) ||
    tokens.some(({ text }) => isBareGtin(text)) ||
    labelledValues(tokens).some(({ role }) => role !== 'aside');
