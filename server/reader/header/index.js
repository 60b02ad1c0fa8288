import { writesMonthFirst } from './calendar.js';
import { findDate } from './date.js';
import { findNumber, fullNumber } from './number.js';
import { Parties } from './parties.js';
import { Sheet } from './sheet.js';
import { findSupplier } from './supplier.js';
import { findTitle } from './title.js';
import { findVat } from './vat.js';

function readSheet(sheet, { buyer, isFirst }) {
    const title = findTitle(sheet);
    const number = findNumber(sheet, title);
    const parties = new Parties(sheet);
    const supplier = findSupplier(sheet, parties, buyer);
    const isMonthFirst = writesMonthFirst(sheet.phrases.map(({ text }) => text).join('\n'));
    return {
        // Later pages often open with the table, whose first words would pass for a letterhead.
        supplierName: isFirst || supplier.isSure ? supplier.name : null,
        supplierVat: findVat(sheet, { parties, supplier, buyer }),
        invoiceNumber: number && fullNumber(number, sheet),
        invoiceDate: findDate(sheet, { title, number, isMonthFirst }),
        isCreditNote: title ? title.of === 'credit' : null,
    };
}

/** Each field from the first header that has it. A header may be null. */
export function mergeHeaders(headers) {
    const first = (field) => headers.find((header) => header?.[field] != null)?.[field] ?? null;
    return {
        supplierName: first('supplierName'),
        supplierVat: first('supplierVat'),
        invoiceNumber: first('invoiceNumber'),
        invoiceDate: first('invoiceDate'),
        isCreditNote: first('isCreditNote') ?? false,
    };
}

/**
 * Who sent the invoice, its number and its date, from pages of words with positions. The first page decides;
 * the second, the last and the small print along the margin fill its gaps.
 */
export function readHeader(pages, buyer) {
    const written = pages.filter(({ words }) => words.length);
    const margins = written
        .slice(0, 1)
        .filter((page) => page.sidewaysWords?.length)
        .map((page) => ({ ...page, width: page.height, height: page.width, words: page.sidewaysWords }));
    const chosen = new Set([...written.slice(0, 2), ...written.slice(-1), ...margins]);
    return mergeHeaders(
        [...chosen].map((page, index) => readSheet(new Sheet(page), { buyer, isFirst: index === 0 })),
    );
}
