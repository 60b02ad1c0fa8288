import { isProduct, multiplies } from '../arithmetic.js';
import { takeWhile } from '../lists.js';
import { readingsOf } from '../page/numbers.js';
import { unitOfCount } from '../page/tokens.js';

export const isTimesSign = (token) => /^([x×χ*@àa]|at)$/i.test(token.text);
export const isFigure = (token) => token?.kind === 'number' && !token.number.percent;
export const isMoney = (token) =>
    isFigure(token) && (token.number.decimals >= 2 || token.number.money) && !token.number.unit;

function spelledOut(tokens) {
    for (const [at, count] of [...tokens.entries()].reverse()) {
        if (!isFigure(count)) continue;
        const between = takeWhile(
            tokens.slice(at + 1),
            (token, index) =>
                ['unit', 'mark'].includes(token.kind) ||
                isTimesSign(token) ||
                (index === 0 && /^\p{L}{1,3}$/u.test(token.text) && /^[x×@]$/i.test(tokens[at + 2]?.text)),
        );
        const price = tokens[at + 1 + between.length];
        if (!isMoney(price)) continue;
        const isPerUnit =
            between.length && (price.number.per || tokens[at + 2 + between.length]?.text.includes('/'));
        if (isPerUnit || count.number.timesAfter || price.number.timesBefore || between.some(isTimesSign)) {
            return [count, price];
        }
    }
    const sign = tokens.findIndex(
        (token, at) =>
            isTimesSign(token) &&
            isMoney(tokens[at - 1]) &&
            /^\d{1,3}$/.test(tokens[at + 1]?.text) &&
            !tokens[at + 2]?.tight,
    );
    return sign < 0 ? null : [tokens[sign - 1], tokens[sign + 1]];
}

/** Finds a count and its price that stand in no column, as in "2 x 1.50" or "0.850 kg 1.99/kg". */
export function findTimes(tokens) {
    const [first, second] = multiplies(tokens, { plainly: true }) ?? spelledOut(tokens) ?? [];
    if (!first) return null;
    const isWeighedLast =
        first.number.decimals === 2 &&
        first.number.value % 1 &&
        second.number.decimals === 3 &&
        second.number.timesBefore;
    const [count, price] =
        isMoney(first) && (!second.number.decimals || isWeighedLast) ? [second, first] : [first, second];
    return { count, price, unit: unitOfCount(count, tokens) };
}

/** The reading of the count that makes the amount, if one does. */
export const countMaking = (times, amount) =>
    times &&
    amount &&
    readingsOf(times.count.number).find(({ value }) => isProduct(value, times.price.number, amount));
