import { meanByLength } from '../page/tokens.js';
import { PARTS } from './network.js';

export const FAINT = 0.02;
export const UNLIKELY = 0.1;
export const LIKELY = 0.5;
export const CLEAR = 0.7;

const PLACE_OF = { code: PARTS.indexOf('code0'), name: PARTS.indexOf('name0') };
const PLACE_OF_COUNTS = PARTS.indexOf('quantity');

/** The chance that a token is a `code` or `name`: on a given `side` of its item's main row, or on any. */
export function chanceOf({ chances }, part, side) {
    const at = PLACE_OF[part];
    return side === undefined ? chances[at - 1] + chances[at] + chances[at + 1] : chances[at + side];
}

export const countChanceOf = ({ chances }) => chances[PLACE_OF_COUNTS];

/** The chance of several tokens, of which the longer count for more. */
export const meanChanceOf = (tokens, part, side) =>
    meanByLength(tokens, (token) => chanceOf(token, part, side)) || 0;

/** The chance that a row names or codes an item, standing on this side of its main row. */
export const sideChanceOf = ({ tokens }, side) =>
    meanChanceOf(tokens, 'name', side) + meanChanceOf(tokens, 'code', side);

export const shareAgainst = (support, rivalry) => support / (support + rivalry + FAINT);

/** The chance that an item is a line of the table at all. */
export function itemChanceOf({ nameTokens, count: { token } }) {
    const name = Math.max(0, ...nameTokens.map((one) => chanceOf(one, 'name')));
    return token ? Math.sqrt(name * countChanceOf(token)) : name;
}
