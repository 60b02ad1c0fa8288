import { isFigure, isMoney } from '../items/times.js';
import { best } from '../lists.js';
import { signed } from '../page/numbers.js';
import { unitOfCount } from '../page/tokens.js';
import { measureOf } from '../vocabulary/measures.js';
import { CLEAR, countChanceOf, UNLIKELY } from './chances.js';

/** An item's count, as one token of a row gives it. */
export function countFrom(token, { tokens }) {
    const unit = unitOfCount(token, tokens);
    return {
        quantity: signed(token.number),
        count: { ...token.number, token },
        unit,
        measure: unit && measureOf(unit),
    };
}

/** An item with the count that the network sees, if the rules found none or one that it clearly rejects. */
export function withLikelierCount(item, at, items) {
    const { count, evidence, packSize, quantity, rows } = item;
    const isOpen = count.token
        ? countChanceOf(count.token) < UNLIKELY && !count.isSum
        : evidence === 'assumed';
    if (!isOpen || !quantity || packSize) return item;
    const mayBeCount = (token) =>
        isFigure(token) &&
        ![items[at - 1], items[at + 1]].some((other) => other?.count.token === token) &&
        token.number.value !== count.value &&
        (evidence !== 'proven' ||
            (token.isFactor && isMoney(count.token) && Number.isInteger(token.number.value)));
    const rival = best(rows.flatMap(({ tokens }) => tokens).filter(mayBeCount), countChanceOf);
    if (!rival || countChanceOf(rival) < CLEAR) return item;
    const row = rows.find(({ tokens }) => tokens.includes(rival));
    return { ...item, ...countFrom(rival, row), evidence: 'printed', rivalCount: count.value };
}
