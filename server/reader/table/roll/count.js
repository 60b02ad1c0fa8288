import { isProduct } from '../arithmetic.js';
import { countMaking, isFigure, isMoney, isTimesSign } from '../items/times.js';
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
        (isSmallCount(first) || (first?.number?.unit && !tokens[1]?.tight)) &&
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
export function readCount(entry, { neighbours, own, unexplained }) {
    const { amount, price, count: token, row } = entry;
    const sources = [entry, ...neighbours.filter((other) => !other.isItem), ...own].filter(
        ({ times, isUsed }) => times && !isUsed,
    );
    const source = sources.find(({ times }) => countMaking(times, amount.number));
    if (source) {
        source.isUsed = true;
        return {
            count: { ...countMaking(source.times, amount.number), token: source.times.count },
            unit: source.times.unit,
            evidence: 'proven',
        };
    }
    const times = sources.find(
        (other) => other === entry || (row.isOcr && unexplained.includes(other)),
    )?.times;
    if (times) {
        return {
            count: { ...times.count.number, token: times.count },
            unit: times.unit,
            evidence: 'contradicted',
        };
    }
    const prices = own.flatMap((one) => one.row.tokens).filter((one) => one !== amount && isMoney(one));
    const isBorneOut = ({ value }) => prices.some(({ number }) => isProduct(value, number, amount.number));
    if (token) {
        const unproven = price ? 'contradicted' : 'printed';
        return {
            count: { ...token.number, token },
            unit: token.number.unit,
            evidence: isBorneOut(token.number) ? 'proven' : unproven,
        };
    }
    // A count may be glued to a unit that is not known.
    const glued = row.tokens
        .filter(({ number }) => !number)
        .map((one) => ({ value: parseInt(one.text, 10), token: one }))
        .find(isBorneOut);
    if (glued) return { count: glued, evidence: 'proven' };
    const implied = price && Math.round(amount.number.value / price.number.value);
    if (implied > 1 && isProduct(implied, price.number, amount.number)) {
        return { count: { value: implied, token: price }, evidence: 'implied' };
    }
    return { count: { value: 1 }, evidence: 'assumed' };
}

/** Whether a row looks like a count and its price, but could not be read as one. */
export const isUnreadCount = ({ row: { tokens }, isItem, times }) =>
    !isItem && !times && isFigure(tokens[0]) && tokens.some(isTimesSign);
