import { readGrid } from './grid/index.js';
import { findHeadings } from './headings/find.js';
import { best, countOf, shareOf, splitRuns, sum } from './lists.js';
import { readRoll } from './roll.js';
import { findSections } from './sections.js';
import { checkTotal } from './totals.js';

const WORTH = { proven: 1, printed: 0.6, implied: 0.5, contradicted: 0.4, assumed: 0.3 };
const LEAST_UNPROVEN_ITEMS = 3;
const BONUS = { heading: 1.25, columns: 1.1, total: 1.6 };

const isProven = (item) => item.evidence === 'proven';
const worthOf = ({ items }) => sum(items, (item) => WORTH[item.evidence] * (item.description ? 1 : 0.4));
const isSound = (table) =>
    table.isCountHeaded &&
    shareOf(table.items, (item) => item.description && (isProven(item) || item.evidence === 'printed')) > 0.6;

/** Of tables that claim the same rows, keeps the best. */
function withoutOverlaps(tables) {
    const claimed = new Set();
    return tables
        .toSorted((a, b) => worthOf(b) - worthOf(a) || b.start - a.start)
        .filter(({ items }) => {
            if (items.some((item) => claimed.has(item.row))) return false;
            items.forEach((item) => item.rows.forEach((row) => claimed.add(row)));
            return true;
        });
}

/** Without a heading for its quantities, a reading must be borne out by its arithmetic or by the total. */
function isCredible(table, rows) {
    const named = table.items.filter((item) => /\p{L}{3}/u.test(item.description));
    const proven = named.filter(isProven);
    if (
        proven.length >= named.length / 2 &&
        (proven.length > 1 || proven.some((item) => item.quantity !== 1))
    )
        return true;
    const isCounted = (item) => item.evidence === 'printed' && (item.barcode || (item.code && item.measure));
    if (countOf(named, isCounted) >= Math.max(LEAST_UNPROVEN_ITEMS, 0.8 * table.items.length)) return true;
    return named.length > table.items.length / 2 && checkTotal(table, rows) === 'agrees';
}

/** The tables on one photo, or on a run of PDF pages. */
function readSheet(rows, headed) {
    const sound = headed.filter(isSound);
    const explained = new Set(sound.flatMap(({ items }) => items.flatMap((item) => item.rows)));
    const unexplained = countOf(rows, (row) => row.multiplies && !explained.has(row));
    const found = sum(sound, ({ items }) => items.length);
    if (found > unexplained) return headed.filter((table) => table.isCountHeaded);

    const merit = (tables) => {
        const whole = {
            items: tables.flatMap((table) => table.items),
            extras: tables.flatMap((table) => table.extras),
        };
        const form = tables.some((table) => headed.includes(table))
            ? BONUS.heading
            : tables[0]?.isRoll
              ? 1
              : BONUS.columns;
        return worthOf(whole) * form * (checkTotal(whole, rows) === 'agrees' ? BONUS.total : 1);
    };
    const readings = [headed, [readGrid({ stretches: [rows] })], [readRoll(rows)]];
    return best(
        readings.map((tables) =>
            tables.filter((table) => table && (table.isCountHeaded || isCredible(table, rows))),
        ),
        merit,
    );
}

/** Reads anew each page whose items the tables found so far mostly miss, as when its columns have moved. */
function rereadPages(rows, tables) {
    const pages = splitRuns(rows, (row, above) => row.page !== above.page);
    const read = new Set(
        tables.flatMap(({ items }) =>
            items
                .filter((item) => isProven(item) || item.evidence === 'printed')
                .flatMap((item) => item.rows),
        ),
    );
    const isMissed = (page) =>
        shareOf(
            page.filter((row) => row.multiplies),
            (row) => !read.has(row),
        ) > 0.5;
    const more = (pages.length > 1 ? pages.filter(isMissed) : [])
        .map((page) => readGrid({ stretches: [page] }))
        .filter((table) => table && isCredible(table, rows));
    const reread = new Set(more.map(({ items }) => items[0].row.page));
    const isKept = ({ row }) => !reread.has(row.page);
    return [
        ...tables.map((table) => ({
            ...table,
            items: table.items.filter(isKept),
            extras: table.extras.filter(isKept),
        })),
        ...more,
    ];
}

/** A small table with no arithmetic beside a proven one lists something else: parcels, orders, payments. */
function withoutSideTables(tables) {
    const main = best(tables, worthOf);
    return tables.filter(
        (table) =>
            table === main ||
            (shareOf(table.items, (item) => item.description) > 0.5 &&
                (table.items.some(isProven) || table.topics >= Math.min(main.topics ?? 3, 3))),
    );
}

/** Finds a document's tables of goods: under their headings if that explains the page, or else by arithmetic. */
export function chooseTables(rows) {
    const headings = findHeadings(rows);
    for (const row of headings.filter((heading) => heading.isBarrier).flatMap((heading) => heading.rows))
        row.isHeading = true;
    for (const row of rows)
        row.endsItems = Boolean(
            row.isHeading ||
            (row.sumKind &&
                (row.tokens.length <= 2 ||
                    row.tokens.some(
                        (token) => token.kind === 'number' && (!token.tight || token.number.decimals >= 2),
                    ))),
        );

    const headed = withoutOverlaps(
        findSections(rows, headings)
            .map((section) => ({
                ...readGrid(section),
                start: section.heading.rows[0].index,
                topics: section.heading.topics.size,
            }))
            .filter((table) => table.items?.length),
    );
    const sheets = splitRuns(rows, (row, above) => row.page !== above.page && (row.isOcr || above.isOcr));
    const isOn = (sheet) => (table) => table.start >= sheet[0].index && table.start <= sheet.at(-1).index;
    return withoutSideTables(
        sheets.flatMap((sheet) => rereadPages(sheet, readSheet(sheet, headed.filter(isOn(sheet))))),
    );
}
