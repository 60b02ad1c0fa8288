import { sum } from '../lists.js';
import { PARTS } from './network.js';

export const FAINT = 0.02;
export const UNLIKELY = 0.1;
export const LIKELY = 0.5;
export const CLEAR = 0.7;

/** The chance that a token is a `quantity`, `code` or `name`: on a given `side` of its item's main row, or on any. */
export const chanceOf = ({ chances }, part, side = '') =>
    sum(PARTS, (one, at) => (one.startsWith(part + side) ? chances[at] : 0));

export const countChanceOf = (token) => chanceOf(token, 'quantity');

/** The same for several tokens, of which the longer count for more. */
export const meanChanceOf = (tokens, part, side) =>
    sum(tokens, (token) => token.text.length * chanceOf(token, part, side)) /
        sum(tokens, ({ text }) => text.length) || 0;

/** The chance that a row names or codes an item, standing on this side of its main row. */
export const sideChanceOf = ({ tokens }, side) =>
    meanChanceOf(tokens, 'name', side) + meanChanceOf(tokens, 'code', side);

export const shareAgainst = (support, rivalry) => support / (support + rivalry + FAINT);

/** The chance that an item is a line of the table at all. */
export function itemChanceOf({ nameTokens, count: { token } }) {
    const name = Math.max(0, ...nameTokens.map((one) => chanceOf(one, 'name')));
    return token ? Math.sqrt(name * countChanceOf(token)) : name;
}
