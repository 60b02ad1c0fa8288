import { isProduct } from '../arithmetic.js';
import { countMaking, isFigure, isTimesSign } from '../items/times.js';
import { takeWhile } from '../lists.js';
import { HEADING_WORDS } from '../vocabulary/headingWords.js';

export const isSmallCount = (token) => isFigure(token) && /^[x×]?\d{1,3}[x×]?$/i.test(token.text);

/** The count of a "Qty: 2", with its label. */
export function labelledCount(tokens) {
    const at = tokens.findIndex(
        ({ spelling }, index) =>
            HEADING_WORDS.meaningOf(spelling) === 'quantity' && isFigure(tokens[index + 1]),
    );
    return at < 0 ? {} : { label: tokens[at], labelled: tokens[at + 1] };
}

/**
 * A count with no price beside it: at the start of the row, or just before the amount.
 * On a roll that prints "2 x 1.50", the "x12" that ends a name is the size of its pack.
 */
export function bareCount({ row, amount }, { isCountedFirst, printsTimes }) {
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
    return isSmallCount(last) &&
        sign &&
        (!last.tight || (!printsTimes && (last.number.timesBefore || isTimesSign(sign))))
        ? last
        : undefined;
}

/** An item's count and the evidence for it. A neighbour's "2 x 1.50" serves one item only. */
export function readCount(entry, neighbours, unexplained) {
    const { amount, price, count: token, row } = entry;
    const sources = [entry, ...neighbours.filter((other) => !other.isItem)].filter(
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

/** Whether a row looks like a count and its price, but could not be read as one. */
export const isUnreadCount = ({ row: { tokens }, isItem, times }) =>
    !isItem && !times && isFigure(tokens[0]) && tokens.some(isTimesSign);
