import { holdsCode, isNaming } from '../items/labelled.js';
import { findTimes, isMoney, isTimesSign } from '../items/times.js';
import { median, mostOf, shareOf, takeWhile } from '../lists.js';
import { signed } from '../page/numbers.js';
import { isNote, speaksOfPayment } from '../page/openings.js';
import { hasText, lettersIn, phrasesOf } from '../page/tokens.js';
import { HEADING_WORDS } from '../vocabulary/headingWords.js';
import { bareCount, isSmallCount, labelledCount } from './count.js';

const MOST_ROWS_ABOVE_AN_AMOUNT = 2;
const MOST_ROWS_TO_A_COUNT = 3;
const MOST_WORDS_IN_A_LABEL = 2;
const MOST_LETTERS_OF_A_SIGN = 5;
const MOST_FLAG_CHARACTERS = 2;
const LEAST_SHARE_COUNTED_FIRST = 0.8;

/** Whether a row is one of a tax summary: no name, but a rate, a sum and that share of it. */
function sumsUpTax(tokens) {
    const sums = tokens.filter(isMoney).map(({ number }) => number.value);
    const isRate = ({ number }) =>
        sums.some((base, at) => base > 0 && Math.abs((base * number?.value) / 100 - sums[at + 1]) < 0.011);
    return !hasText(tokens) && tokens.some(isRate);
}

const isPriceAlone = (tokens) =>
    tokens.length === 2 &&
    tokens.some((token) => /^[à@]$/.test(token.text) || HEADING_WORDS.meaningOf(token.spelling) === 'each');

function toEntry(row) {
    const { tokens } = row;
    const times = findTimes(tokens);
    const last = tokens.findLast(
        (token) =>
            token.kind !== 'mark' && !token.number?.percent && token.text.length > MOST_FLAG_CHARACTERS,
    );
    const amount =
        isMoney(last) &&
        !isPriceAlone(tokens) &&
        last !== times?.price &&
        !last.number.timesBefore &&
        (times || !sumsUpTax(tokens))
            ? last
            : null;
    const price = tokens.findLast(
        (token) => token !== amount && isMoney(token) && !token.tight && token !== tokens[0],
    );
    return { row, times, price, amount, ...labelledCount(tokens), isItem: Boolean(amount) };
}

/** Gives its cents back to an amount that OCR read with no mark, where it ends level with the other amounts. */
function withLostMarks(entries) {
    const edge = median(entries.flatMap(({ amount }) => amount?.right ?? []));
    const first = entries.findIndex((entry) => entry.isItem);
    return entries.map((entry, at) => {
        const { tokens, characterWidth, isOcr } = entry.row;
        const bare = tokens.find(
            ({ text, right, tight }) =>
                /^\d{3,5}$/.test(text) && !tight && Math.abs(right - edge) < characterWidth,
        );
        if (!isOcr || !bare || at < first) return entry;
        const mended = { ...bare, number: { ...bare.number, value: bare.number.value / 100, decimals: 2 } };
        return toEntry({ ...entry.row, tokens: tokens.with(tokens.indexOf(bare), mended) });
    });
}

/** "8,56 x 1,57" is read the way round that the rows with whole counts are. */
function inUsualOrder(entries) {
    const isPriceFirst = ({ count, price }) => price.left < count.left;
    const whole = entries.flatMap(({ times }) => (times && !times.count.number.decimals ? times : []));
    if (!mostOf(whole, isPriceFirst)) return entries;
    return entries.map(({ times, ...entry }) => ({
        ...entry,
        times:
            times?.count.number.decimals === 2 && !times.unit
                ? { count: times.price, price: times.count }
                : times,
    }));
}

/** The rows before the first that is called a total, or that is the sum of two or more items whatever its name. */
function beforeTotal(entries) {
    let cents = 0;
    let count = 0;
    return takeWhile(entries, ({ row, amount, times }) => {
        if (row.sumKind) return !count || row.sumKind !== 'total';
        if (!amount) return true;
        const own = Math.round(100 * signed(amount.number));
        const isSum = count > 1 && own === cents && !times && !isSmallCount(row.tokens[0]);
        cents += own;
        count += 1;
        return !isSum;
    });
}

/** What is left of a row without its figures. */
function nameIn({ row, times, label, labelled, count, price, amount }) {
    if (isPriceAlone(row.tokens) && row.tokens.some(isMoney)) return [];
    const tokens = row.tokens.slice(row.tokens[0].kind === 'mark' ? 1 : 0);
    const figures = [times?.count, times?.price, label, labelled, count, price, amount];
    const after = (figure) =>
        takeWhile(tokens.slice(tokens.indexOf(figure) + 1), (token) => !figures.includes(token));
    // In "2 x 0.85 Toothpaste 1.70" the name follows the price.
    const followsPrice = amount && times?.count === tokens[0] && !hasText(after(times.count));
    const name =
        followsPrice && hasText(after(times.price))
            ? after(times.price)
            : after(figures.find((figure) => figure === tokens[0]));
    // Nor is the "AT 1 FOR" between a count and its price a name.
    if (
        times?.count === tokens[0] &&
        name.length &&
        isTimesSign(name[0]) &&
        lettersIn(name) <= MOST_LETTERS_OF_A_SIGN
    ) {
        return [];
    }
    const text = name.filter(
        (token, at) =>
            !((at === 0 || at === name.length - 1) && (isTimesSign(token) || token.kind === 'mark')),
    );
    return text[0]?.kind === 'unit' && !text.some(({ kind }) => kind === 'word' || kind === 'code')
        ? []
        : text;
}

/** A roll's rows as far as its total, each with its figures and name. One with an amount `isItem`. */
export function readEntries(rows) {
    const all = inUsualOrder(withLostMarks(rows.map(toEntry)));
    const first = all.findIndex((entry) => entry.isItem && !entry.row.sumKind);
    if (first < 0) return [];
    const entries = beforeTotal(all);
    const named = entries.slice(first).filter(({ row }) => hasText(row.tokens));
    const isCountedFirst =
        shareOf(
            named.filter((entry) => entry.isItem),
            ({ row }) => isSmallCount(row.tokens[0]),
        ) >= LEAST_SHARE_COUNTED_FIRST;
    const printsTimes = entries.slice(first).some(({ times }) => times);
    entries.forEach((entry, at) => {
        entry.at = at;
        entry.isItem &&= !entry.row.sumKind && Boolean(entry.times || !speaksOfPayment(entry.row));
        const next = entries[at + 1];
        const below = takeWhile(
            entries.slice(at + 1, at + 1 + MOST_ROWS_TO_A_COUNT),
            ({ isItem }) => entry.isItem && !isItem,
        );
        const labelledBelow = below.find(({ labelled }) => labelled)?.labelled;
        entry.count = entry.labelled ?? labelledBelow ?? bareCount(entry, { isCountedFirst, printsTimes });
        entry.name = nameIn(entry);
        entry.isNote =
            !entry.isItem &&
            (at < first - MOST_ROWS_ABOVE_AN_AMOUNT ||
                entry.row.isBanner ||
                [entry, ...(next && phrasesOf(entry.row.tokens).length > 2 ? [next] : [])].some(
                    ({ row, times }) => !times && sumsUpTax(row.tokens),
                ) ||
                isNote(entry.row.tokens) ||
                entry.name.slice(0, MOST_WORDS_IN_A_LABEL).some(({ text }) => /:|^\p{L}{2}#$/u.test(text)));
        entry.hasName = !entry.isNote && isNaming(entry.name);
        entry.hasCode = !entry.isNote && holdsCode(entry.row.tokens);
    });
    return entries;
}
