import { formatQuantity, LIMITS, tidyText } from '@tallybay/rules';
import { CsvError, parse } from 'csv-parse/sync';
import { mode } from 'd3-array';
import { BadFile, BadRow } from './faults.js';
import { columnsOf } from './headings.js';
import { readRow } from './readRow.js';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_ABOVE_HEADINGS = 50;
const MOST_COLUMNS = 500;
// Spreadsheets save up to a million formatted but empty rows.
const MOST_RECORDS = 1_100_000;

const SAVE_AGAIN = 'In your spreadsheet, save it as “CSV UTF-8” and choose that file.';

const unclosedQuote = (row) => new BadFile(`Row ${row} opens a quotation mark and does not close it.`);

function decode(bytes) {
    const text = new TextDecoder().decode(bytes);
    const garbledAt = text.search(/[\0\ufffd]/);
    if (garbledAt >= 0) {
        const line = text.slice(0, garbledAt).split('\n').length;
        throw new BadFile(`Line ${line} of this file is not UTF-8 text. ${SAVE_AGAIN}`);
    }
    if (!/\S/.test(text)) throw new BadFile('This file is empty.');
    return text;
}

const recordsIn = (text, options) =>
    parse(text, {
        record_delimiter: ['\r\n', '\n', '\r'],
        relax_column_count: true,
        relax_quotes: true,
        ltrim: options.delimiter !== '\t',
        ...options,
    });

function findHeadings(text) {
    const start = text.slice(0, 64_000);
    for (const delimiter of DELIMITERS) {
        const records = recordsIn(start, {
            delimiter,
            to: ROWS_ABOVE_HEADINGS + 1,
            skip_records_with_error: true,
        });
        for (const [place, cells] of records.entries()) {
            const columns = cells.length <= MOST_COLUMNS && columnsOf(cells);
            if (columns) return { delimiter, place, cells, columns };
        }
    }
    throw new BadFile(
        'No row of headings was found. The list needs columns headed “Description” and “Barcode”.',
    );
}

/** The filled records below the headings, each with its `row` as a spreadsheet numbers it. */
function recordsBelow(text, { delimiter, place }) {
    const records = [];
    function keep(cells, { records: row }) {
        if (row > place + 1 && cells.some(tidyText)) records.push({ row, cells });
        if (records.length > LIMITS.productListRows || row > MOST_RECORDS) {
            throw new BadFile(
                `A list holds at most ${formatQuantity(LIMITS.productListRows)} rows. Split it in two.`,
            );
        }
    }
    try {
        recordsIn(text, { delimiter, on_record: keep });
        return records;
    } catch (error) {
        if (!(error instanceof CsvError)) throw error;
        throw unclosedQuote(error.records + 1);
    }
}

/** Reads a CSV product list, and calls `take(row)` on each good row. `take` may refuse it with a BadRow. */
export function readList(bytes, take) {
    const text = decode(bytes);
    const headings = findHeadings(text);
    const places = Object.entries(headings.columns);
    function byField(cells) {
        const fields = {};
        for (const [field, place] of places) fields[field] = tidyText(cells[place]);
        return fields;
    }
    const columns = byField(headings.cells);

    const records = recordsBelow(text, headings);
    if (!records.length) throw new BadFile('There are no rows below the headings.');
    const usualWidth = mode(records, ({ cells }) => cells.length);
    const isShifted = (cells) =>
        cells.length > headings.cells.length &&
        (cells.length > usualWidth || cells.slice(headings.cells.length).some(tidyText));
    const holdsRows = (cell = '') =>
        /[\r\n]/.test(cell) && cell.split(headings.delimiter).length >= headings.cells.length;

    const problems = [];
    for (const { row, cells } of records) {
        const fields = byField(cells);
        if (places.every(([field]) => fields[field] === columns[field])) continue;
        try {
            if (isShifted(cells)) {
                throw new BadRow(
                    'It has more cells than there are headings. Put text that holds a separator in quotation marks.',
                );
            }
            if (places.some(([, place]) => holdsRows(cells[place]))) throw unclosedQuote(row);
            take({ row, ...readRow(fields) });
        } catch (fault) {
            if (!(fault instanceof BadRow)) throw fault;
            problems.push({
                row,
                name: (fields.description || fields.code || '').slice(0, 80),
                message: fault.message,
            });
        }
    }
    return { columns, problems };
}
