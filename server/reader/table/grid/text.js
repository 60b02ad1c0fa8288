import { findTimes, isFigure, isMoney, isTimesSign } from '../items/times.js';
import { splitRuns, takeWhile } from '../lists.js';
import { boxAround, overlap } from '../page/geometry.js';
import { hasText, isWord, lettersIn, mayName, phrasesOf } from '../page/tokens.js';

const WIDEST_GAP_IN_A_NAME = 2.5;
const LEAST_WORDS_IN_A_REMARK = 9;
const LEAST_LETTERS_BESIDE_A_COUNT = 7;

const homeOf = (token, { cells }) => [...cells.keys()].find((column) => cells.get(column).includes(token));
const startsName = (token, { row }, { names }) =>
    Math.abs(token.left - names[0]?.start) < row.characterWidth / 2;

/** The phrases of a row that is not an item's main one, and so need not keep to its columns. */
function loosePhrases(entry, layout) {
    const { tokens, characterWidth } = entry.row;
    const isNear = (token, before) =>
        token.left - before.right < WIDEST_GAP_IN_A_NAME * characterWidth && !homeOf(token, entry).isHeaded;
    const runsOn = (token, before) => {
        if (isWord(before)) return token.tight || isNear(token, before);
        return !startsName(token, entry, layout) && (token.tight || (before.tight && isNear(token, before)));
    };
    const isNumbered = tokens[0].number && homeOf(tokens[0], entry) === layout.position;
    return splitRuns(tokens.slice(isNumbered ? 1 : 0), (token, before) => !runsOn(token, before));
}

/** Whether such a phrase is part of a name, or of a code that has no column and is looked for in the name. */
function isName(phrase, entry, layout) {
    const { names, code } = layout;
    if (!names.length && phrase[0].left > layout.amount?.right) return false;
    if (!names.length) return mayName(phrase) || (!code && !phrase.some(isMoney));
    if (
        startsName(phrase[0], entry, layout) ||
        phrase.some((token) => names.includes(homeOf(token, entry)))
    ) {
        return true;
    }
    const home = homeOf(phrase[0], entry);
    if (!names[0].isEmpty) return home === code && !code.isHeaded && names[0].isTight && hasText(phrase);

    // A name with a row of its own may start anywhere, unless it is the wrapped cell of another column.
    const isWrappedCell =
        home !== code && home.isHeaded && !home.holdsFigures && overlap(home, boxAround(phrase)) > 0;
    return (!code && phrase[0].kind === 'code') || (mayName(phrase) && !isWrappedCell);
}

/** Whether a row is a sentence that runs on across the columns of figures. */
export function isRemark({ tokens }, { quantity }) {
    const crosses = (phrase) => phrase[0].left < quantity?.left && phrase.at(-1).right > quantity.right;
    return phrasesOf(tokens).some(
        (phrase) =>
            phrase.length >= LEAST_WORDS_IN_A_REMARK && crosses(phrase) && /[.:!]$/.test(phrase.at(-1).text),
    );
}

/** One or two rows cannot show a gutter, so there a name runs on for as long as its phrase does. */
function mainName({ row, cells }, { names, quantity, price, amount, code, barcode, hasFewRows }) {
    const name = names.flatMap((column) => cells.get(column));
    if (!hasFewRows || !name.length) return name;
    const rest = takeWhile(row.tokens.slice(row.tokens.indexOf(name.at(-1)) + 1), ({ tight }) => tight);
    const used = [quantity, price, amount, code, barcode].flatMap((column) => cells.get(column) ?? []);
    return rest.some((token) => used.includes(token)) ? name : [...name, ...rest];
}

/** The tokens of a row that are part of an item's name. */
export function nameIn(entry, layout) {
    const name = entry.isItem
        ? mainName(entry, layout)
        : loosePhrases(entry, layout)
              .filter((phrase) => isName(phrase, entry, layout))
              .flat();
    // The "x" of a pack cell such as "8 x" may stand nearer to the name.
    if (name[0]?.tight && /^([x×]|of:)$/.test(name[0].text)) return name.slice(1);
    if (entry.isItem && !layout.price && isMoney(name.at(-2)) && isTimesSign(name.at(-1))) {
        return name.slice(0, name.at(-3)?.kind === 'mark' ? -3 : -2);
    }
    const times = isFigure(name[0]) && findTimes(entry.row.tokens);
    return times?.count === name[0] && lettersIn(name) < LEAST_LETTERS_BESIDE_A_COUNT ? [] : name;
}
