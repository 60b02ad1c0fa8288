import { multiplies } from '../arithmetic.js';
import { countOf, median, sum } from '../lists.js';
import { boxAround, widthOf } from './geometry.js';
import { sliceWord } from './glued.js';
import { isWord, textOf, toToken } from './tokens.js';

// Gaps are measured in the row's mean character width, which suits every font and every source of boxes.
const WIDEST_SPACE = { text: 1.35, ocr: 1.65, proportional: 0.9 };
const ROOM_BESIDE_A_DIGIT = 0.55;
const MOST_FIXED_WIDTH_ERROR = 0.05;
const MOST_CUTS_TRIED = 4;
const LONGEST_WORD = 400;

const PEN_TICK = /(?<=^[\d.,]{1,8})[✓✔√v/\\'’`]{1,2}$|^[✓✔√'‘`](?=[\d.,]+$)|^[vV](?=\d+[.,]\d\d$)/;
const RULE_OR_LEADER = /\.{4,}|_{3,}|-{4,}|={3,}|[¦│║┃]/g;
// Line printers draw a table's rules with these, too.
const PRINTED_RULES = [/(?<!!)!(?!!)/g, /(?<!\S):(?!:)/g, /(?<!\S)I(?!\S)/g];
const LEAST_RULES_IN_A_ROW = 4;
// What is cut off the front of a word: a count, price or unit before its times sign ("2x1.50", "1.50*2",
// "kg*1.50"), the code of "[A12]Tea" and the label of "Qty:2".
const FRONTS = [
    /^[\d.,]+[x×*@](?=\d+[.,]\d\d$)/u,
    /^\d+[.,]\d\d(?=[x×]\d{1,3}$|\*[\d.,]+$)/u,
    /^\p{L}{1,4}\.?(?=\*\d+[.,]\d\d=?$)/u,
    /^\[[^\]|]+\](?=\p{L}{3})/u,
    /^(?:qt|cant)\p{L}*\.?:(?=\d)/u,
];
const PIECE = new RegExp([...FRONTS, /\|+|[^\s|]+/u].map(({ source }) => source).join('|'), 'giu');
const TWO_FIGURES = /^\d+[.,]\d{3,}[.,]\d+$/;
const SENT_OF_ORDERED = /^\d+ (of|από|von|sur|de|di|van|z) \d+$/;

const isBar = ({ text }) => text.startsWith('|');

/** Cuts a word at table rules and dot leaders, and after any of `FRONTS`. */
function cutWord(word) {
    if (/^[\p{L}\d]{1,40}$/u.test(word.text)) return word;
    const ruled = word.text.slice(0, LONGEST_WORD).replace(RULE_OR_LEADER, (run) => '|'.repeat(run.length));
    return [...ruled.matchAll(PIECE)].map(({ 0: text, index }) => ({
        ...sliceWord(word, index, index + text.length),
        text,
    }));
}

function withPlainRules(words) {
    const text = textOf(words);
    const rule = PRINTED_RULES.find((sign) => text.match(sign)?.length >= LEAST_RULES_IN_A_ROW);
    return rule ? words.map((word) => ({ ...word, text: word.text.replace(rule, '|') })) : words;
}

/** Joins neighbours that `belongTogether`, if they then make a number. */
function joinNumbers(tokens, belongTogether, between) {
    const joined = [];
    for (const token of tokens) {
        const before = joined.at(-1);
        joined.push(token);
        if (!token.tight || !belongTogether(before, token)) continue;
        const confidence = Math.min(before.confidence, token.confidence);
        const both = toToken(
            {
                ...before,
                ...boxAround([before, token]),
                text: before.text + between + token.text,
                confidence,
            },
            before.tight,
        );
        if (both.number) joined.splice(-2, 2, both);
    }
    return joined;
}

/** Joins "19 %", "x 6", "10 +2" and a number that OCR split at its decimal mark. "1. 250" at the start of a row is no number. */
function joinEndings(tokens, isOcr) {
    const isSplit = (first, second) =>
        first !== tokens[0] && /^\D{0,2}\d[\d.,]*([.,] | [.,])\d{2,4}-?$/.test(textOf([first, second]));
    return joinNumbers(
        tokens,
        (first, second) =>
            second.text === '%' ||
            (!first.tight && /^[x×] \d{1,3}$/.test(textOf([first, second]))) ||
            /^\d+ \+\d{1,3}$/.test(textOf([first, second])) ||
            (isOcr && isSplit(first, second)),
        '',
    );
}

/**
 * "3 301,50" is one number, unless the row's arithmetic works only when it is two. At the start of a row it is
 * more likely a position and a code, unless it is round.
 */
function joinThousands(tokens, widestGap) {
    const mayJoin = (first, second) =>
        second.left - first.right <= widestGap &&
        /^\D*[1-9]\d{0,2}( \d{3})*$/.test(first.text) &&
        (first === tokens[0] ? /^\d00(?![.,]\d{4})/ : /^\d{3}(?![\d\p{L}])/u).test(second.text);
    const joinExcept = (cut) =>
        joinNumbers(tokens, (first, second) => second !== cut && mayJoin(first, second), ' ');
    const joined = joinExcept();
    if (joined.length === tokens.length || multiplies(joined)) return joined;

    const cuts = tokens.filter((token) => !joined.includes(token) && /^[1-9]\d\d/.test(token.text));
    for (const cut of cuts.slice(0, MOST_CUTS_TRIED)) {
        const apart = joinExcept(cut);
        const factors = multiplies(apart, { plainly: true }) ?? [];
        if (factors.includes(cut) && factors.includes(apart[apart.indexOf(cut) - 1])) return apart;
    }
    return joined;
}

/** Parts two figures that OCR ran together, as in "6,0012,50", if the row then multiplies out. */
function partFigures(tokens) {
    const at = tokens.findIndex(({ text }) => TWO_FIGURES.test(text));
    if (at < 0 || multiplies(tokens)) return tokens;
    const token = tokens[at];
    const cutAfter = (decimals) => {
        const cut = token.text.search(/[.,]/) + 1 + decimals;
        const parts = [toToken(sliceWord(token, 0, cut), token.tight), toToken(sliceWord(token, cut), false)];
        return tokens.toSpliced(at, 1, ...parts);
    };
    const worksOut = (parted) => multiplies(parted)?.includes(parted[at + 1]);
    return [2, 3].map(cutAfter).find(worksOut) ?? tokens;
}

/** Turns a row's words, from left to right, into tokens. Of a packing slip's "2 of 3" it keeps what was sent. */
export function tokenise(rowWords, isOcr) {
    const words = withPlainRules(
        SENT_OF_ORDERED.test(textOf(rowWords.slice(-3))) ? rowWords.slice(0, -2) : rowWords,
    )
        .flatMap(cutWord)
        .map((word) => (isOcr ? { ...word, text: word.text.replace(PEN_TICK, '') } : word));
    const characterWidth = sum(words, widthOf) / sum(words, (word) => word.text.length);

    const widestSpace = WIDEST_SPACE[isOcr ? 'ocr' : 'text'] * characterWidth;
    // Shops put a bar between the parts of a name, but a table's rules mostly have room on one side.
    const hasRoom = (word, at) =>
        !(word.left - words[at - 1]?.right < widestSpace && words[at + 1]?.left - word.right < widestSpace);
    const isRuled =
        isOcr ||
        words.some((word, at) => isBar(word) && hasRoom(word, at)) ||
        countOf(words, isBar) >= LEAST_RULES_IN_A_ROW;
    const isRule = (word) => isBar(word) && (isRuled || word.text.length > 1);
    const follows = (word, before) =>
        Boolean(before) && !word.startsCell && !isRule(before) && word.left - before.right < widestSpace;
    const tokens = words.flatMap((word, at) =>
        isRule(word) ? [] : toToken(word, follows(word, words[at - 1])),
    );

    const isFixedWidth = words.every(
        (word) => Math.abs(widthOf(word) / word.text.length / characterWidth - 1) <= MOST_FIXED_WIDTH_ERROR,
    );
    const spaces = tokens.flatMap((token, at) =>
        token.tight && isWord(token) ? token.left - tokens[at - 1].right : [],
    );
    const widestInText = isFixedWidth ? widestSpace : WIDEST_SPACE.proportional * characterWidth;
    const widestInPhoto = spaces.length ? median(spaces) + ROOM_BESIDE_A_DIGIT * characterWidth : widestSpace;
    const widestGap = isOcr ? widestInPhoto : widestInText;
    const joined = joinThousands(joinEndings(tokens, isOcr), widestGap);
    return { tokens: isOcr ? partFigures(joined) : joined, characterWidth };
}
