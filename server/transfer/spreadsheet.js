import { describeBarcode, lineState, subtractQuantities } from '@tallybay/rules';
import { stringify } from 'csv-stringify/sync';

// What a spreadsheet would turn into a number or a date: 0042, 5201234567890, 12E3, 3-4, (12), DEC-2026.
const TAKEN_FOR_A_VALUE = /^([a-z]{3,9}[ ./-]?(20)?\d{1,2}|[(.]?\d[\w .,/:%)-]{0,200})$/i;

class Verbatim {
    constructor(value) {
        this.value = value;
    }
}

/** A code that must keep its characters. The one formula written, `="0042"`, holds nothing that can run. */
const asCode = (text) => (TAKEN_FOR_A_VALUE.test(text ?? '') ? new Verbatim(`="${text}"`) : text);

/** A date in ISO form, which spreadsheets read as a date in any country. */
const asDate = (text) => text && new Verbatim(text);

const COLUMNS = {
    Closed: (line) => asDate(line.closed),
    Supplier: (line) => line.supplierName,
    'Supplier VAT number': (line) => asCode(line.supplierVat),
    'Invoice number': (line) => asCode(line.invoiceNumber),
    'Invoice date': (line) => asDate(line.invoiceDate),
    Code: (line) => asCode(line.code),
    Barcode: (line) => asCode(describeBarcode(line.barcode)),
    Description: (line) => line.description,
    Unit: (line) => line.unit,
    Expected: (line) => line.expectedQty,
    Received: (line) => line.receivedQty,
    Difference: (line) => subtractQuantities(line.receivedQty, line.expectedQty),
    State: lineState,
    Note: (line) => line.note,
};

/** Lines as CSV for a spreadsheet with this decimal mark, where no text runs as a formula. It runs in a thread. */
export default function spreadsheetRows({ lines, decimalMark, isFirst }) {
    const rows = lines
        .map(({ json }) => JSON.parse(json))
        .map((line) => Object.values(COLUMNS).map((cellOf) => cellOf(line)));
    return stringify(isFirst ? [Object.keys(COLUMNS), ...rows] : rows, {
        bom: isFirst,
        delimiter: decimalMark === ',' ? ';' : ',',
        record_delimiter: 'windows',
        cast: {
            string: (value) => ({ value, quoted: true, escape_formulas: true }),
            number: (value) => String(value).replace('.', decimalMark),
            object: ({ value }) => value,
        },
    });
}
