import { isProduct, multiplies } from './arithmetic.js';
import { findBlocks } from './items/blocks.js';
import { readIdentities } from './items/identity.js';
import { shareOf, takeWhile } from './lists.js';
import { readOtherwise } from './page/numbers.js';
import { openingOf } from './page/rows.js';
import { lettersIn } from './page/tokens.js';
import { measureOf } from './vocabulary/measures.js';

const TIMES = /^([x×χ*@àa]|at)$/i;
const MOST_FLAG_CHARACTERS = 2;
const LEAST_SHARE_COUNTED_FIRST = 0.8;

const isFigure = (token) => token?.kind === 'number' && !token.number.percent;
const isMoney = (token) => isFigure(token) && token.number.decimals >= 2 && !token.number.unit;
const isSmallCount = (token) => isFigure(token) && /^\d{1,3}x?$/i.test(token.text);

/** Finds "2 x 1.50" or "0.850 kg 1.99/kg" in a row. */
function findTimes(tokens) {
    for (const [at, count] of [...tokens.entries()].reverse()) {
        if (!isFigure(count)) continue;
        const between = takeWhile(
            tokens.slice(at + 1),
            (token) => ['unit', 'mark'].includes(token.kind) || TIMES.test(token.text),
        );
        const price = tokens[at + 1 + between.length];
        if (!isMoney(price)) continue;
        const isPerUnit = price.number.per || tokens[at + 2 + between.length]?.text.includes('/');
        if (
            isPerUnit ||
            count.number.timesAfter ||
            price.number.timesBefore ||
            between.some((token) => TIMES.test(token.text))
        ) {
            return {
                count,
                price,
                unit: count.number.unit ?? between.find((token) => token.kind === 'unit')?.text,
            };
        }
    }
    return null;
}

function toEntry(row) {
    const { tokens } = row;
    const [first, second] = multiplies(tokens, { plainly: true }) ?? [];
    const isPriceFirst = first && isMoney(first) && !second.number.decimals;
    const times =
        findTimes(tokens) ??
        (first && (isPriceFirst ? { count: second, price: first } : { count: first, price: second }));
    const last = tokens.findLast(
        (token) => token.kind !== 'mark' && token.text.length > MOST_FLAG_CHARACTERS,
    );
    const amount = isMoney(last) && last !== times?.price ? last : null;
    return { row, times, amount, isItem: Boolean(amount) };
}

/** The reading of "count x price" that makes the amount, if one does. */
const countMaking = (times, amount) =>
    times &&
    [times.count.number, readOtherwise(times.count.number)].find(({ value }) =>
        isProduct(value, times.price.number, amount.number),
    );

function readCount(entry, neighbours, isCountedFirst) {
    const { amount, row } = entry;
    const source = [entry, ...neighbours.filter((other) => other && !other.isItem && !other.isUsed)].find(
        ({ times }) => countMaking(times, amount),
    );
    if (source) {
        source.isUsed = true;
        return { count: countMaking(source.times, amount), unit: source.times.unit, evidence: 'proven' };
    }
    if (entry.times)
        return { count: entry.times.count.number, unit: entry.times.unit, evidence: 'contradicted' };
    const beforeAmount = row.tokens[row.tokens.indexOf(amount) - 1];
    const token =
        isCountedFirst || row.tokens[0].number?.timesAfter
            ? row.tokens[0]
            : !beforeAmount?.tight && beforeAmount;
    return token && isSmallCount(token)
        ? { count: { ...token.number, token }, evidence: 'printed' }
        : { count: { value: 1 }, evidence: 'assumed' };
}

/** What is left of a row without its figures. */
function nameIn({ row: { tokens }, times, amount }, isCountedFirst) {
    const start =
        isSmallCount(tokens[0]) &&
        (isCountedFirst || tokens[0].number.timesAfter || tokens[0] === times?.count)
            ? 1
            : 0;
    const name = takeWhile(
        tokens.slice(start),
        (token) => ![times?.count, times?.price, amount].includes(token),
    );
    return name.filter((token, at) => at > 0 || !TIMES.test(token.text));
}

/**
 * Reads rows as a till roll, which has no columns to speak of: each item ends in an amount, its count is one
 * unless a "2 x 1.50" nearby says otherwise, and the first total ends the list.
 */
export function readRoll(rows) {
    const all = rows.map(toEntry);
    const first = all.findIndex((entry) => entry.isItem && !entry.row.sumKind);
    if (first < 0) return null;
    const entries = takeWhile(all, ({ row }, at) => at <= first || row.sumKind !== 'total');
    const named = entries.slice(first).filter(({ row }) => lettersIn(row.tokens) > 2);
    const isCountedFirst =
        shareOf(
            named.filter((entry) => entry.isItem),
            ({ row }) => isSmallCount(row.tokens[0]),
        ) >= LEAST_SHARE_COUNTED_FIRST;
    entries.forEach((entry, at) => {
        entry.at = at;
        entry.isItem &&= !entry.row.sumKind;
        entry.name = nameIn(entry, isCountedFirst);
        entry.isNote =
            !entry.isItem &&
            (at < first - 2 ||
                openingOf(entry.row.tokens) === 'note' ||
                entry.name.some(({ text }) => text.includes(':')));
        entry.hasName = !entry.isNote && lettersIn(entry.name) > 2;
    });
    const blocks = findBlocks(entries).map(({ above, item, below }) => ({
        item,
        own: [...above, item, ...below].filter((entry) => !entry.isNote),
    }));
    const identities = readIdentities(
        blocks
            .map(({ own }) => own.map((entry) => entry.name))
            .map((lines) => ({ nameLines: lines, runs: lines })),
    );
    const items = blocks.map(({ item, own }, at) => {
        const { count, unit, evidence } = readCount(
            item,
            [entries[item.at - 1], entries[item.at + 1]],
            isCountedFirst,
        );
        const { negative, value } = item.amount.number;
        return {
            ...identities[at],
            quantity: count.negative ? -count.value : count.value,
            count,
            unit,
            measure: unit && measureOf(unit),
            evidence,
            amount: negative ? -value : value,
            row: item.row,
            rows: own.map((entry) => entry.row),
        };
    });
    return { items, extras: [], isRoll: true };
}
