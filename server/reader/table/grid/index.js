import { COUNT_ROLES } from '../headings/roles.js';
import { findBlocks } from '../items/blocks.js';
import { entriesOf } from '../items/cuts.js';
import { readIdentities, withDittos, withoutPositions } from '../items/identity.js';
import { isWord, textOf } from '../page/tokens.js';
import { readCount } from './count.js';
import { readEntries } from './entries.js';
import { learnLayout } from './layout.js';
import { partsOf } from './parts.js';
import { withStrayFigures } from './scattered.js';
import { readStrokedCounts } from './strokes.js';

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
    const read = readIdentities(blocks.map((block) => partsOf(block, layout)));
    const areVariants = blocks.map((block) => isVariant(block, layout));
    const identities = withDittos(layout.lacksPositions ? withoutPositions(read) : read, areVariants);
    const items = blocks.map((block, at) => ({
        row: block.item.row,
        rows: entriesOf(block).map((entry) => entry.row),
        reason: section.reason ?? block.item.reason,
        joining: block.joining,
        position: block.item.numbers.get(layout.position)?.token,
        ...identities[at],
        ...readCount(withStrayFigures(block, layout), layout),
    }));
    return {
        heading: section.heading,
        items: items.filter((item) => item.description || item.code || item.barcode || item.amount),
        extras: entries.filter((entry) => entry.isExtra).map((entry) => toExtra(entry, layout)),
        isCountHeaded: [layout.quantity, layout.twin].some((column) => COUNT_ROLES.includes(column?.role)),
    };
}
