import { findTables } from '@tallybay/server/reader/table/index.js';
import { toLine } from '@tallybay/server/reader/table/line.js';
import { PARTS } from '@tallybay/server/reader/table/opinion/network.js';
import { placesOf } from '@tallybay/server/reader/table/opinion/places.js';
import { traitsIn } from '@tallybay/server/reader/table/opinion/traits.js';
import { spell } from '@tallybay/server/reader/table/vocabulary/lexicon.js';
import { agreesButForCodes, pairWithLabels } from '../papers/labels.js';
import { viewsOf } from './views.js';

const ROWS_NEAR_AN_ITEM = 4;
const SHARE_OF_FAR_ROWS = 1 / 3;

/** What a token of a rightly read item is, or undefined where its label leaves that open. */
function truePart({ token, part, side }, label, item) {
    const { spelling, number, text } = token;
    if (!label.goods || !spelling) return undefined;
    if (text === label.barcode || text === item.barcode) return 'other';
    if (part === 'quantity' || part === 'code') return part === 'code' ? part + side : part;
    if (
        (part === 'name' || item.code.includes(text)) &&
        spell(label.description).includes(spelling) &&
        !token.isFactor
    ) {
        return part === 'name' || spelling.length > 2 ? `name${side}` : 'other';
    }
    return number && [label.quantity, label.altQuantity].includes(number.value) ? undefined : 'other';
}

/** A label does not say where its words stand, so that is taken from a reading that agrees with it. */
function partsOfTokens({ tables }, { pages, lines: labels }) {
    const items = tables.flatMap((table) => table.items);
    const paired = pairWithLabels(
        items.map((item) => toLine(item, pages)),
        labels,
        agreesButForCodes,
    );
    const partsIn = (item, label) =>
        placesOf({ ...item, code: label?.code ?? '' }).map((place) => [
            place.token,
            label && truePart(place, label, item),
        ]);
    return {
        isWhole: labels.every((label) => !label.goods || paired.includes(label)),
        parts: new Map(items.flatMap((item, at) => partsIn(item, paired[at]))),
    };
}

/** A paper's tokens as `{traits, part}`, for each view of it. Those of no item count only if no item was missed. */
export function examplesOf(paper, dice) {
    const reading = findTables(paper.pages);
    const { parts, isWhole } = partsOfTokens(reading, paper);
    return viewsOf(reading, parts, dice).map(({ rows, headings }) => {
        const traitsOf = traitsIn(rows, headings);
        const itemRows = rows.filter(({ tokens }) => parts.has(tokens[0]));
        const isUsed = ({ index }) =>
            itemRows.some((row) => Math.abs(row.index - index) <= ROWS_NEAR_AN_ITEM) ||
            dice.chance(SHARE_OF_FAR_ROWS);
        return rows.filter(isUsed).flatMap((row) => {
            const { shared, own } = traitsOf(row);
            return row.tokens.flatMap((token, at) => {
                const part = parts.has(token) ? parts.get(token) : isWhole && 'other';
                return part ? { traits: [...shared, ...own[at]], part: PARTS.indexOf(part) } : [];
            });
        });
    });
}
