import { best, countOf, mostOf } from '../lists.js';
import { lettersIn, textOf, withoutMarks } from '../page/tokens.js';
import { isLoneCapitals, isYear, looksLikeCode, withoutPunctuation } from './codes.js';

const LEAST_SHARE_WITH_CODES = 0.6;
const MOST_GROUPS = 4;
const MOST_WORDS_IN_BRACKETS = 3;

const bare = (token) => withoutPunctuation(token?.text ?? '');
const ifCode = (token) => (looksLikeCode(bare(token)) && !isYear(bare(token)) ? token : undefined);
// Further into a name it takes more digits to tell a code from a model or a size.
const ifLongCode = (token) =>
    /\d{5}|^(?=.{4})\D+\d{2}|\d{3}[-.]\d|\d{4}-[A-Z]/.test(bare(token)) ? ifCode(token) : undefined;
export const isPositionOrFlag = (token) => /^(\d{1,3}[.)]?|000\d\d0|\p{Lu})$/u.test(token.text);

// A short number alone in round brackets is a pack size, as in "Eggs (180)".
const isBracketed = ({ text }, before) =>
    /^(\[|\((?!\d{1,4}.$))[^\p{Ll}]+[\])]$/u.test(text) ||
    (/^\((n[ro°º]|κωδ)\.?$/i.test(before?.text) && text.endsWith(')'));

function leadingCode([first, second]) {
    if (isPositionOrFlag(first) && bare(second).length > 3 && ifCode(second)) return second;
    return /^[\p{Lu}\d]{2,}$/u.test(first.text) && second?.text === '-' ? first : ifCode(first);
}

// Where suppliers put a code that has neither column nor label, the likeliest first.
const PLACES = [
    ([line]) => leadingCode(line),
    (lines) =>
        lines
            .slice(1)
            .map(withoutMarks)
            .find(([first, more]) => !more && bare(first).length > 3 && ifCode(first))?.[0],
    (lines) => lines.flat().findLast((token, at, all) => isBracketed(token, all[at - 1]) && ifCode(token)),
    (lines) =>
        lines
            .slice(1)
            .map((line) => withoutMarks(line)[0])
            .find(ifLongCode),
    ([first]) => withoutMarks(first).slice(-2).findLast(ifLongCode),
    ([first]) => ifLongCode(first[1]),
    (lines) => ifLongCode(withoutMarks(lines.at(-1)).at(-1)),
];

const isCodeInGroups = (line) =>
    line.length <= MOST_GROUPS &&
    lettersIn(line) <= 3 &&
    /^(?=.*\d)[^\p{Ll}]+$/u.test(textOf(line)) &&
    line.slice(1).every(({ text, tight }) => tight && text.length <= 6);

/** A code that square brackets, its many digits or a row of its own set apart at the start of a name. */
function markedCode([line, ...more]) {
    const closing = line.slice(0, MOST_WORDS_IN_BRACKETS).findIndex(({ text }) => text.endsWith(']'));
    if (line[0].text.startsWith('[') && closing >= 0) return line.slice(0, closing + 1);
    if (/^\d{6,11}$/.test(line[0].text)) return line.slice(0, 1);
    return line.length === 1 && more.length && !/^\d{1,4}$/.test(line[0].text) && ifCode(line[0])
        ? line
        : undefined;
}

/**
 * Finds the codes that stand in the items' names. An unmarked word is a code only if most goods have one in the
 * same place, or have a `code` already.
 * @param {{lines: object[][], code?: object}[]} items
 * @returns {(object[] | undefined)[]} for each item, the tokens of its code
 */
export function findBareCodes(items) {
    const opensWithCode = mostOf(items, ({ lines }) => lines[0]?.length === 1 && markedCode(lines));
    const codesAt = (place) =>
        items.map(({ lines, code, asides, hasLabelledValue, expectsCode, isCharge }) => {
            if (
                code ||
                !lines.length ||
                (isCharge && !/\d/.test(lines[0][0].text)) ||
                (hasLabelledValue && place !== PLACES[0])
            ) {
                return undefined;
            }
            const tokens = markedCode(lines) ??
                lines.find((line, at) =>
                    expectsCode
                        ? isLoneCapitals(line) || (at === 0 && isCodeInGroups(line))
                        : opensWithCode && at === 0 && isLoneCapitals(line),
                ) ?? [place(lines)];
            return tokens[0] &&
                !asides.includes(tokens[0]) &&
                tokens.length < withoutMarks(lines.flat()).length
                ? tokens
                : undefined;
        });
    const found = best(PLACES.map(codesAt), (codes) => countOf(codes, Boolean));
    const areUsual =
        countOf(items, ({ code }, at) => code ?? found[at]) >=
        LEAST_SHARE_WITH_CODES * countOf(items, ({ isCharge }) => !isCharge);
    return areUsual ? found : codesAt(() => undefined);
}
