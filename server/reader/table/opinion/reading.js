import { findBlocks } from '../items/blocks.js';
import { entriesOf } from '../items/cuts.js';
import { readIdentities } from '../items/identity.js';
import { isFigure } from '../items/times.js';
import { best } from '../lists.js';
import { signed } from '../page/numbers.js';
import { isNote } from '../page/openings.js';
import { hasText, phrasesOf } from '../page/tokens.js';
import { chanceOf, countChanceOf, LIKELY } from './chances.js';
import { countFrom } from './count.js';

function toEntry(row) {
    const count = best(row.tokens.filter(isFigure), countChanceOf);
    const name = phrasesOf(row.tokens)
        .filter((phrase) => phrase.some((token) => chanceOf(token, 'name') > LIKELY))
        .flat()
        .filter((token) => !token.isFactor && countChanceOf(token) < LIKELY);
    return {
        row,
        count,
        name,
        isItem: Boolean(count) && countChanceOf(count) > LIKELY && !row.isHeading,
        isNote: !name.length && isNote(row.tokens),
        hasName: hasText(name),
        hasCode: row.tokens.some((token) => chanceOf(token, 'code') > LIKELY),
    };
}

/** Reads rows by the network alone, which needs no columns. */
export function readByChances(rows) {
    const blocks = findBlocks(rows.map(toEntry)).filter((block) =>
        entriesOf(block).some(({ hasName }) => hasName),
    );
    const identities = readIdentities(
        blocks.map(entriesOf).map((entries) => ({
            nameLines: entries.map(({ name }) => name),
            runs: entries.map(({ row }) => row.tokens),
        })),
    );
    const items = blocks.map((block, at) => {
        const { row, count } = block.item;
        const amount = row.tokens.findLast(({ isFactor }) => isFactor);
        return {
            ...identities[at],
            ...countFrom(count, row),
            amount: amount && signed(amount.number),
            evidence: count.isFactor ? 'proven' : 'printed',
            joining: block.joining,
            row,
            rows: entriesOf(block).map((entry) => entry.row),
        };
    });
    return items.length ? { items, extras: [], isByChances: true } : null;
}
