import { COUNT_ROLES } from '../headings/roles.js';
import { holdsCode, isNaming } from '../items/codes.js';
import { findBlocks } from '../items/blocks.js';
import { readIdentities } from '../items/identity.js';
import { countMaking, findTimes } from '../items/times.js';
import { countOf, sample, shareOf } from '../lists.js';
import { isNote } from '../page/rows.js';
import { lettersIn, textOf } from '../page/tokens.js';
import { isIdentified, markItems } from './anchors.js';
import { cellsOf, findColumns } from './columns.js';
import { chooseNameColumns, settleRoles } from './contents.js';
import { readCount } from './count.js';
import { chooseFigureColumns, numbersOf, settleDecimals } from './figures.js';
import { labelColumns } from './labels.js';
import { provenCount } from './proof.js';
import { findSeeds } from './seeds.js';
import { isRemark, nameIn, partsOf } from './text.js';

const MOST_SEEDS = 120;
const USUAL_SHARE = 0.7;

/** Learns from the surest rows of a section where its columns are and what each holds. */
function learnLayout(section) {
    const allSeeds = findSeeds(section);
    const found = findColumns(sample(allSeeds, MOST_SEEDS), section.heading);
    if (!found.length) return null;
    const columns = labelColumns(found, section.heading);
    const seeds = allSeeds.slice(0, MOST_SEEDS);
    const cells = seeds.map((row) => cellsOf(row, columns));
    settleRoles(columns, cells);
    settleDecimals(columns, cells, seeds[0].isOcr);
    const numbers = cells.map((row) => numbersOf(row, seeds[0].isOcr));
    const figures = chooseFigureColumns(columns, numbers);
    const forms = numbers.flatMap((row) => provenCount(row, figures)?.form ?? []);
    const naming = chooseNameColumns(columns, cells, figures);
    const usual = columns.filter(
        (column) =>
            shareOf(cells, (row) => row.get(column).some((token) => token.kind !== 'mark')) >= USUAL_SHARE,
    );
    return {
        columns,
        usual,
        ...figures,
        ...naming,
        hasIdentifiers: [naming.code, naming.barcode, naming.position].some((column) =>
            usual.includes(column),
        ),
        isNamedInRow: shareOf(seeds, (row) => lettersIn(row.tokens) > 2) >= USUAL_SHARE,
        countDecimals: Math.max(
            0,
            ...numbers
                .map((row) => row.get(figures.quantity))
                .filter((count) => count?.value % 1)
                .map((count) => count.decimals),
        ),
        isProven: forms.length >= numbers.length / 2,
        forms: new Set([
            'plain',
            ...forms.filter(
                (form) =>
                    form !== 'twiceAdjusted' &&
                    (form !== 'based' ||
                        countOf(forms, (other) => other === form) >= Math.min(2, numbers.length)),
            ),
        ]),
    };
}

function readEntries(rows, layout, startsOpen) {
    const entries = rows.map((row) => {
        const cells = cellsOf(row, layout.columns);
        return { row, cells, numbers: numbersOf(cells, row.isOcr) };
    });
    markItems(entries, layout, startsOpen);
    for (const entry of entries) {
        entry.name = nameIn(entry, layout);
        entry.isNote =
            !entry.isItem &&
            (entry.isCharge || entry.isTitle || isNote(entry.row.tokens) || isRemark(entry.row, layout));
        entry.hasFigures =
            !entry.isItem &&
            [layout.quantity, layout.amount].some(
                (column) => entry.numbers.get(column)?.token.tight === false,
            );
        entry.hasName = !entry.isNote && isNaming(entry.name) && !(entry.hasFigures && layout.isNamedInRow);
        entry.startsSmall = /^\p{Ll}/u.test(textOf(entry.name));
        entry.isIdentified = isIdentified(entry, layout);
        entry.hasCode = !entry.isItem && holdsCode(entry.row.tokens);
        entry.followsHeading = startsOpen && entry === entries[0];
    }
    return entries;
}

/** An item's main row, with a price or amount that is printed a little above or below it. */
function withStrayFigures({ item, above, below }, { columns, price, amount }) {
    const numbers = new Map(item.numbers);
    const discounts = columns.filter(({ role }) => role === 'discount');
    for (const column of [price, amount, ...discounts].filter((one) => !numbers.has(one))) {
        const holder = [...below, ...above].find((entry) => entry.numbers.has(column) && !entry.isCharge);
        if (holder) numbers.set(column, holder.numbers.get(column));
    }
    return {
        ...item,
        numbers,
        times: [item, ...below, ...above]
            .map((entry) => findTimes(entry.row.tokens))
            .find((times) => countMaking(times, numbers.get(amount))),
    };
}

const toCharge = (entry, layout) => ({
    ...readCount(entry, layout),
    code: '',
    barcode: null,
    description: textOf(entry.row.tokens.filter((token) => token.kind === 'word')),
    rows: [entry.row],
});

/**
 * Reads a section as a table with columns.
 * @returns {{items: object[], extras: object[], isCountHeaded: boolean} | null}
 */
export function readGrid(section) {
    const layout = learnLayout(section);
    if (!layout || !(layout.quantity ?? layout.amount ?? layout.price)) return null;
    const entries = section.stretches.flatMap((rows) => readEntries(rows, layout, Boolean(section.heading)));
    const blocks = findBlocks(entries);
    const entriesOf = ({ above, item, below }) => [...above, item, ...below];
    const identities = readIdentities(blocks.map((block) => partsOf(entriesOf(block), layout)));
    return {
        items: blocks
            .map((block, at) => ({
                ...identities[at],
                ...readCount(withStrayFigures(block, layout), layout),
                row: block.item.row,
                rows: entriesOf(block).map((entry) => entry.row),
                reason: section.reason ?? block.item.reason,
            }))
            .filter((item) => item.description || item.code || item.barcode || item.amount),
        extras: entries
            .filter((entry) => entry.isExtra)
            .map((entry) => ({ ...toCharge(entry, layout), row: entry.row })),
        isCountHeaded: COUNT_ROLES.includes(layout.quantity?.role),
    };
}
