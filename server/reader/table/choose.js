import { isCredible, isNamed, isNarrow, isOtherPaper, isProven, isRead, showsNoGoods } from './credible.js';
import { readGrid } from './grid/index.js';
import { reasonToLeaveOut } from './items/notGoods.js';
import { best, countOf, mean, mostOf, shareOf, splitRuns, sum } from './lists.js';
import { itemChanceOf, LIKELY, UNLIKELY } from './opinion/chances.js';
import { readByChances } from './opinion/reading.js';
import { readRecords } from './records.js';
import { readRoll } from './roll/index.js';
import { findSections } from './sections.js';
import { checkTotal, withoutFoot } from './totals.js';

// What an item adds to the worth of a reading, by the evidence for its quantity, and what multiplies the sum.
const WORTH = { proven: 1, printed: 0.6, implied: 0.5, contradicted: 0.4, assumed: 0.3 };
const FACTOR = {
    unnamed: 0.4,
    wideRoll: 0.6,
    chances: 0.7,
    roll: 1,
    columns: 1.1,
    heading: 1.25,
    labelled: 3,
    total: 1.6,
};
const LEAST_SOUND_SHARE = 0.6;
const LEAST_CHANCE_OF_A_SIDE_TABLE = 0.3;
const TOPICS_OF_A_FULL_HEADING = 3;

const itemsOf = (tables) => tables.flatMap((table) => table.items);
const rowsOf = (items) => new Set(items.flatMap((item) => item.rows));
const chanceOf = ({ items }) => mean(items, itemChanceOf);
const worthOf = ({ items }) =>
    sum(items, (item) => WORTH[item.evidence] * (isNamed(item) ? 1 : FACTOR.unnamed));

const isSound = ({ items, isCountHeaded }) =>
    isCountHeaded &&
    shareOf(items, (item) => isNamed(item) && isRead(item)) > LEAST_SOUND_SHARE &&
    !mostOf(items, (item) => !isProven(item) && item.row.multiplies && !Number.isInteger(item.quantity));

/** Of tables that claim the same rows, keeps the worthiest, or else the one whose heading is nearest. */
function withoutOverlaps(tables) {
    const claimed = new Set();
    return tables
        .toReversed()
        .sort((a, b) => worthOf(b) - worthOf(a))
        .filter(({ items }) => {
            if (items.some((item) => claimed.has(item.row))) return false;
            rowsOf(items).forEach((row) => claimed.add(row));
            return true;
        });
}

function formOf({ heading, isRoll, isLabelled, isByChances, items }) {
    if (isByChances) return 'chances';
    if (isLabelled && items.every(isProven)) return 'labelled';
    if (isRoll) return items.every(isNarrow) ? 'roll' : 'wideRoll';
    return heading ? 'heading' : 'columns';
}

/** On a roll with no heading for counts, a named sum without one is a single piece that the reading lost. */
const withKnownExtras = (table) =>
    table.isCountHeaded || !table.items.every(isNarrow)
        ? table
        : { ...table, extras: table.extras.filter(reasonToLeaveOut) };

function meritOf(tables, rows) {
    const worth = sum(tables, (table) => worthOf(table) * FACTOR[formOf(table)] * (LIKELY + chanceOf(table)));
    return checkTotal(tables.map(withKnownExtras), rows) === 'agrees' ? worth * FACTOR.total : worth;
}

/** Sums of tax may follow the goods with no known word before them. */
function withoutUnlikelyEnd(table, rows) {
    const isKept = (item) =>
        isProven(item) || !item.amount || reasonToLeaveOut(item) || itemChanceOf(item) > UNLIKELY;
    const shorter = { ...table, items: table.items.slice(0, table.items.findLastIndex(isKept) + 1) };
    const isBetter = shorter.items.length < table.items.length && checkTotal([shorter], rows) === 'agrees';
    return isBetter ? shorter : table;
}

/** Reads under the headings. If that leaves much unexplained, the other ways of reading compete. */
function readSheet(rows, sections) {
    const trimmed = (table) => table && withoutUnlikelyEnd(withoutFoot(table, rows), rows);
    const headed = withoutOverlaps(
        sections
            .map(readGrid)
            .filter((table) => table?.items.length)
            .map(trimmed),
    );
    const sound = itemsOf(headed.filter(isSound));
    const explained = rowsOf(sound);
    if (sound.length > countOf(rows, (row) => row.multiplies && !explained.has(row))) {
        return headed.filter((table) => table.isCountHeaded);
    }
    const readings = [
        headed,
        ...[readGrid({ stretches: [rows] }), readRoll(rows), readRecords(rows), readByChances(rows)].map(
            (table) => [trimmed(table)],
        ),
    ];
    const credible = readings.map((tables) => tables.filter((table) => isCredible(table, rows)));
    return best(credible, (tables) => meritOf(tables, rows));
}

/** Reads anew each page whose items the tables mostly miss, as when its columns have moved. */
function rereadPages(rows, tables) {
    const pages = splitRuns(rows, (row, above) => row.page !== above.page);
    if (pages.length === 1) return tables;
    const read = rowsOf(itemsOf(tables).filter(isRead));
    const isMissed = (page) =>
        countOf(page, (row) => row.multiplies && !read.has(row)) > countOf(page, (row) => row.multiplies) / 2;
    const fresh = pages
        .filter(isMissed)
        .map((page) => readGrid({ stretches: [page] }))
        .filter((table) => isCredible(table, rows) && chanceOf(table) > LIKELY);
    const isKept = ({ row }) => !fresh.some(({ items }) => items[0].row.page === row.page);
    const trim = (table) => ({
        ...table,
        items: table.items.filter(isKept),
        extras: table.extras.filter(isKept),
    });
    return [...tables.map(trim), ...fresh];
}

/** A lesser table with no arithmetic and few headings lists something else: parcels, orders, payments. */
function withoutSideTables(tables) {
    const main = best(tables, worthOf);
    const fullness = ({ heading }) => Math.min(heading?.topics.size ?? Infinity, TOPICS_OF_A_FULL_HEADING);
    const isOddlyHeaded = ({ heading, isCountHeaded }) =>
        heading && !(isCountHeaded && ['name', 'count'].every((topic) => heading.topics.has(topic)));
    const isLikely = (table) => chanceOf(table) > LEAST_CHANCE_OF_A_SIDE_TABLE;
    const multipliesOut = (table) =>
        isOddlyHeaded(table)
            ? countOf(table.items, isProven) > 1 && (isLikely(table) || mostOf(table.items, reasonToLeaveOut))
            : table.items.some(isProven);
    const listsGoods = (table) =>
        mostOf(table.items, isNamed) &&
        (multipliesOut(table) ||
            (table.isCountHeaded && fullness(table) >= fullness(main) && isLikely(table)));
    return tables.filter((table) => table === main || listsGoods(table));
}

/** Finds a document's tables of goods. The pages of a PDF are one sheet; each photo is framed anew, so is its own. */
export function chooseTables(rows, headings) {
    if (isOtherPaper(rows)) return [];
    const sheets = splitRuns(rows, (row, above) => row.page !== above.page && (row.isOcr || above.isOcr));
    const tables = withoutSideTables(
        sheets.flatMap((sheet) => rereadPages(sheet, readSheet(sheet, findSections(sheet, headings)))),
    );
    return showsNoGoods(itemsOf(tables), rows) ? [] : tables;
}
