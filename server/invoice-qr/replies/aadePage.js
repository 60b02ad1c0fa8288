import { dayFirstDate, describeInvoiceQr, foldText, tidyText } from '@tallybay/rules';
import { selectAll, selectOne } from 'css-select';
import { parseHtml, textOf } from './html.js';
import { MYDATA_UNITS, myDataHeader } from './myData.js';
import { printedQuantity, UNREADABLE } from './parsing.js';

// Row number, code, description, unit, quantity, net value and VAT.
const COLUMNS = 7;
const AADE_LINK = /https?:\/\/[a-z]{1,20}\.aade\.gr\/[^\s"'<>\\]{1,2000}/gi;
const MAX_LINKS = 20;

function readRow([, code, description, unit, quantity]) {
    if (!description || !quantity) return [];
    // Unit 7 is printed as "pieces" with a remark after it.
    const isPieces = foldText(unit).startsWith('τεμαχια');
    return {
        code,
        description,
        unit: isPieces ? 'pcs' : (MYDATA_UNITS.get(unit) ?? unit),
        ...printedQuantity(quantity),
    };
}

function readGoodsTable(page) {
    const rows = selectAll('#tableDiakinisis tr', page)
        .slice(1)
        .map((row) => row.children.filter(({ name }) => name === 'td' || name === 'th'))
        // A row with merged cells holds totals or a remark.
        .filter((cells) => cells.length && !cells.some((cell) => cell.attribs.colspan > 1));
    // With a column more or fewer, a price could be taken for the quantity.
    if (rows.some((cells) => cells.length !== COLUMNS)) return UNREADABLE;
    return { rows: rows.flatMap((cells) => readRow(cells.map(textOf))) };
}

/** AADE's page for an invoice. Only a delivery note's has a table of goods. */
export function readAadePage(html) {
    const page = parseHtml(html);
    const field = (id) => tidyText(selectOne(`input#${id}`, page)?.attribs.value);
    const [aa, vatNumber] = ['saa', 'vatnumber'].map(field);
    if (!aa && !vatNumber) return UNREADABLE;
    return {
        ...myDataHeader({ series: field('snumber'), aa, vatNumber }),
        supplierName: field('bname'),
        invoiceDate: dayFirstDate(field('tdate')),
        isCreditNote: foldText(field('dtype')).includes('πιστωτικ'),
        ...readGoodsTable(page),
    };
}

/** A provider may redirect to AADE's page, or name it in a link or a script, which gives `{ aadeCode }`. */
export function readProviderPage(html) {
    const invoice = readAadePage(html);
    if (invoice !== UNREADABLE) return invoice;
    const aadeCode = (html.match(AADE_LINK) ?? [])
        .slice(0, MAX_LINKS)
        .map((link) => describeInvoiceQr(textOf(parseHtml(link))))
        .find(({ format }) => format === 'gr-aade');
    return aadeCode ? { aadeCode } : UNREADABLE;
}
