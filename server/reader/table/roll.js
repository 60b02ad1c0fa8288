import { isProduct } from './arithmetic.js';
import { findBlocks } from './items/blocks.js';
import { readIdentities } from './items/identity.js';
import { countMaking, findTimes, isFigure, isMoney, isTimesSign } from './items/times.js';
import { median, shareOf, takeWhile } from './lists.js';
import { signed } from './page/numbers.js';
import { openingOf } from './page/openings.js';
import { hasText } from './page/tokens.js';
import { measureOf } from './vocabulary/measures.js';

const MOST_ROWS_ABOVE_AN_AMOUNT = 2;
const MOST_FLAG_CHARACTERS = 2;
const LEAST_SHARE_COUNTED_FIRST = 0.8;

const isSmallCount = (token) => isFigure(token) && /^[x×]?\d{1,3}[x×]?$/i.test(token.text);

function toEntry(row) {
    const { tokens } = row;
    const times = findTimes(tokens);
    const last = tokens.findLast(
        (token) =>
            token.kind !== 'mark' && !token.number?.percent && token.text.length > MOST_FLAG_CHARACTERS,
    );
    const amount = isMoney(last) && last !== times?.price && !last.number.timesBefore ? last : null;
    const price = tokens.findLast(
        (token) => token !== amount && isMoney(token) && !token.tight && token !== tokens[0],
    );
    return { row, times, price, amount, isItem: Boolean(amount) };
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

/** A count with no price beside it: at the start of the row, or just before the amount. */
function bareCount({ row, amount }, isCountedFirst) {
    const tokens = takeWhile(row.tokens, (token) => token !== amount).filter(
        (token) => token.kind !== 'mark' || isTimesSign(token),
    );
    const [first, sign, last] = [tokens[0], tokens.at(-2), tokens.at(-1)];
    if (
        isSmallCount(first) &&
        (isCountedFirst || first.number.timesAfter || (tokens[1] && isTimesSign(tokens[1])))
    ) {
        return first;
    }
    return isSmallCount(last) && sign && (!last.tight || last.number.timesBefore || isTimesSign(sign))
        ? last
        : undefined;
}

function readCount(entry, neighbours, unexplained) {
    const { amount, price, count: token, row } = entry;
    const sources = [entry, ...neighbours.filter((other) => other && !other.isItem)].filter(
        ({ times, isUsed }) => times && !isUsed,
    );
    const source = sources.find(({ times }) => countMaking(times, amount.number));
    if (source) {
        source.isUsed = true;
        return {
            count: countMaking(source.times, amount.number),
            unit: source.times.unit,
            evidence: 'proven',
        };
    }
    const times = sources.find(
        (other) => other === entry || (row.isOcr && unexplained.includes(other)),
    )?.times;
    if (times) return { count: times.count.number, unit: times.unit, evidence: 'contradicted' };
    if (token) return { count: { ...token.number, token }, evidence: 'printed' };
    const implied = price && Math.round(amount.number.value / price.number.value);
    if (implied > 1 && isProduct(implied, price.number, amount.number)) {
        return { count: { value: implied, token: price }, evidence: 'implied' };
    }
    return { count: { value: 1 }, evidence: 'assumed' };
}

/** What is left of a row without its figures. */
function nameIn({ row: { tokens }, times, count, price, amount }) {
    const figures = [times?.count, times?.price, count, price, amount];
    const after = (figure) =>
        takeWhile(tokens.slice(tokens.indexOf(figure) + 1), (token) => !figures.includes(token));
    // In "2 x 0.85 Toothpaste 1.70" the name follows the price.
    const followsPrice = amount && times?.count === tokens[0] && !hasText(after(times.count));
    const name =
        followsPrice && hasText(after(times.price))
            ? after(times.price)
            : after(figures.find((figure) => figure === tokens[0]));
    const text = name.filter(
        (token, at) =>
            !((at === 0 || at === name.length - 1) && (isTimesSign(token) || token.kind === 'mark')),
    );
    return text.every((token) => token.kind === 'unit') ? [] : text;
}

/**
 * Reads rows as a till roll, which has no columns to speak of: each item ends in an amount, its count is one
 * unless a "2 x 1.50" nearby says otherwise, and the first total ends the list.
 */
export function readRoll(rows) {
    const all = withLostMarks(rows.map(toEntry));
    const first = all.findIndex((entry) => entry.isItem && !entry.row.sumKind);
    if (first < 0) return null;
    const entries = beforeTotal(all);
    const named = entries.slice(first).filter(({ row }) => hasText(row.tokens));
    const isCountedFirst =
        shareOf(
            named.filter((entry) => entry.isItem),
            ({ row }) => isSmallCount(row.tokens[0]),
        ) >= LEAST_SHARE_COUNTED_FIRST;
    entries.forEach((entry, at) => {
        entry.at = at;
        entry.isItem &&= !entry.row.sumKind;
        entry.count = bareCount(entry, isCountedFirst);
        entry.name = nameIn(entry);
        entry.isNote =
            !entry.isItem &&
            (at < first - MOST_ROWS_ABOVE_AN_AMOUNT ||
                openingOf(entry.row.tokens) === 'note' ||
                entry.name.some(({ text }) => text.includes(':')));
        entry.hasName = !entry.isNote && hasText(entry.name);
    });
    const blocks = findBlocks(entries).map(({ above, item, below, isUnsure }) => ({
        item,
        isUnsure,
        own: [...above, item, ...below].filter((entry) => !entry.isNote),
    }));
    const identities = readIdentities(
        blocks
            .map(({ own }) => own.map((entry) => entry.name))
            .map((lines) => ({ nameLines: lines, runs: lines })),
    );
    const isExplained = ({ times, at }) =>
        [entries[at - 1], entries[at + 1]].some((other) => countMaking(times, other?.amount?.number));
    const items = blocks.map(({ item, own, isUnsure }, at) => {
        const neighbours = [entries[item.at - 1], entries[item.at + 1]];
        const { count, unit, evidence } = readCount(
            item,
            neighbours,
            own.filter((entry) => !isExplained(entry)),
        );

        return {
            ...identities[at],
            quantity: signed(count),
            count,
            unit,
            measure: unit && measureOf(unit),
            evidence,
            amount: signed(item.amount.number),
            isNameUnsure: isUnsure,
            row: item.row,
            rows: own.map((entry) => entry.row),
        };
    });
    return { items, extras: [], isRoll: true };
}
