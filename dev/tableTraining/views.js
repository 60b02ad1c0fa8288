import { overlap } from '@tallybay/server/reader/table/page/geometry.js';

const SHARE = { unheaded: 0.2, pared: 0.6 };
const MOST_ITEMS_PARED = 4;

/** The heading and first items alone, with no rules and perhaps with short names and fewer columns. */
function pared({ rows, tables: [{ heading, items }] }, parts, dice) {
    const last = items[Math.min(items.length, dice.whole(1, MOST_ITEMS_PARED)) - 1].rows.at(-1);
    const [mostWords, keepsOthers] = [dice.pick([1, 2, 3, Infinity]), dice.chance(0.5)];
    const isName = (token) => parts.get(token)?.startsWith('name');
    const isKept = (token, at, tokens) =>
        isName(token)
            ? tokens.slice(0, at).filter(isName).length < mostWords
            : keepsOthers ||
              parts.get(token) !== 'other' ||
              token.isFactor ||
              token.tight ||
              tokens[at + 1]?.tight;
    const kept = rows.slice((heading ?? items[0]).rows[0].index, last.index + 1).map((row, index) => ({
        ...row,
        index,
        isRuledOff: false,
        tokens: row.tokens.some(isKept) ? row.tokens.filter(isKept) : row.tokens,
    }));
    if (!heading) return { rows: kept, headings: [] };
    const body = kept.slice(heading.rows.length).flatMap(({ tokens }) => tokens);
    const isUsed = (terms) =>
        keepsOthers ||
        terms.some(
            (term) => term.meanings.includes('description') || body.some((token) => overlap(term, token) > 0),
        );
    const lines = heading.lines.map((phrases) => phrases.filter(isUsed));
    return { rows: kept, headings: [{ ...heading, rows: kept.slice(0, heading.rows.length), lines }] };
}

/**
 * A paper's `{rows, headings}` as printed, and perhaps as a poor or cropped photo would show them. Without these,
 * the network would expect every table to have headings, rules and a total.
 */
export const viewsOf = (reading, parts, dice) => [
    reading,
    ...(dice.chance(SHARE.unheaded) ? [{ rows: reading.rows, headings: [] }] : []),
    ...(dice.chance(SHARE.pared) && reading.tables[0]?.items.length ? [pared(reading, parts, dice)] : []),
];
