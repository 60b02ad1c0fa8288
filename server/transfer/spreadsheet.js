import { stringify } from 'csv-stringify/sync';

// What a spreadsheet would turn into a number or a date: 0042, 5201234567890, 12E3, 3-4, MAR1.
const TAKEN_FOR_A_VALUE = /^([a-z]{3}[ ./-]?\d{1,2}|\d[\w ./:-]{0,200})$/i;

class Verbatim {
    constructor(value) {
        this.value = value;
    }
}

/** A code that must keep its characters. The one formula written, `="0042"`, holds nothing that can run. */
export const asCode = (text) => (TAKEN_FOR_A_VALUE.test(text ?? '') ? new Verbatim(`="${text}"`) : text);

/** A date in ISO form, which spreadsheets read as a date in any country. */
export const asDate = (text) => text && new Verbatim(text);

/** Rows as CSV for a spreadsheet that uses this decimal mark. Text that looks like a formula stays text. */
export const spreadsheetRows = (rows, { decimalMark, isFirst }) =>
    stringify(rows, {
        bom: Boolean(isFirst),
        delimiter: decimalMark === ',' ? ';' : ',',
        record_delimiter: 'windows',
        cast: {
            string: (value) => ({ value, quoted: true, escape_formulas: true }),
            number: (value) => String(value).replace('.', decimalMark),
            object: ({ value }) => value,
        },
    });
