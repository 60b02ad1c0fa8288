import { COUNT_ROLES } from '../headings/roles.js';
import { entriesOf, findBlocks } from '../items/blocks.js';
import { readIdentities, withDittos, withoutPositions } from '../items/identity.js';
import { isWord, textOf } from '../page/tokens.js';
import { HEADING_WORDS } from '../vocabulary/headingWords.js';
import { readCount } from './count.js';
import { readEntries } from './entries.js';
import { learnLayout } from './layout.js';
import { partsOf } from './parts.js';
import { numberWithRole } from './proof.js';
import { readStrokedCounts } from './strokes.js';

/** An item's main row, with any price, discount or amount that is printed on another of its rows. */
function withStrayFigures({ item, above, below }, { columns, quantity, price, amount }) {
    const numbers = new Map(item.numbers);
    const others = [...below, ...above].filter((entry) => !entry.isCharge);
    for (const column of [
        price,
        amount,
        ...columns.filter(({ role }) => role === 'discount' || role === 'tax'),
    ]) {
        const holder = [item, ...others].find((entry) => entry.numbers.has(column));
        if (holder) numbers.set(column, holder.numbers.get(column));
    }
    const rate = others
        .flatMap(({ row }) => row.tokens)
        .find(
            ({ number }, at, all) =>
                number?.percent &&
                [all[at - 1], all[at + 1]].some(
                    (word) => HEADING_WORDS.meaningOf(word?.spelling) === 'discount',
                ),
        );
    if (rate && !numberWithRole(numbers, 'discount')) {
        numbers.set(rate, { ...rate.number, token: rate, column: rate, role: 'discount' });
    }
    const countsBelow = below.flatMap((entry) => entry.numbers.get(quantity) ?? []);
    return {
        row: item.row,
        cells: item.cells,
        numbers,
        countsBelow,
        cellBelow: below[0]?.cells.get(quantity),
        otherRows: others.map((entry) => entry.row),
    };
}

/** Whether an item is counted but leaves its name blank. In a photo, the name may only have been missed. */
const isVariant = (block, { quantity, names }) =>
    names.length > 0 &&
    block.item.numbers.get(quantity)?.value > 0 &&
    entriesOf(block).every(({ name, row }) => !name.length && !row.isOcr);

const toExtra = (entry, layout) => ({
    code: '',
    barcode: null,
    description: textOf(entry.row.tokens.filter(isWord)),
    row: entry.row,
    rows: [entry.row],
    ...readCount(entry, layout),
});

/**
 * Reads a section as a table with columns.
 * @returns {{items: object[], extras: object[], isCountHeaded: boolean} | null}
 */
export function readGrid(section) {
    readStrokedCounts(section);
    const layout = learnLayout(section);
    if (!layout) return null;
    const entries = section.stretches.flatMap((rows) => readEntries(rows, layout, Boolean(section.heading)));
    const blocks = findBlocks(entries);
    const read = readIdentities(blocks.map((block) => partsOf(entriesOf(block), layout)));
    const areVariants = blocks.map((block) => isVariant(block, layout));
    const identities = withDittos(layout.lacksPositions ? withoutPositions(read) : read, areVariants);
    const items = blocks.map((block, at) => ({
        row: block.item.row,
        rows: entriesOf(block).map((entry) => entry.row),
        reason: section.reason ?? block.item.reason,
        isNameUnsure: block.isUnsure,
        mayLackStart: block.mayLackStart,
        ...identities[at],
        rivalCode: textOf(block.item.cells.get(layout.rivalCode) ?? []) || identities[at].rivalCode,
        ...readCount(withStrayFigures(block, layout), layout),
    }));
    return {
        heading: section.heading,
        items: items.filter((item) => item.description || item.code || item.barcode || item.amount),
        extras: entries.filter((entry) => entry.isExtra).map((entry) => toExtra(entry, layout)),
        isCountHeaded: [layout.quantity, layout.twin].some((column) => COUNT_ROLES.includes(column?.role)),
    };
}
