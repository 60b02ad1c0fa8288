import { writesMonthFirst } from './calendar.js';
import { findDate } from './date.js';
import { findNumber, fullNumber } from './number.js';
import { Parties } from './parties.js';
import { Sheet } from './sheet.js';
import { findSupplier } from './supplier.js';
import { findTitle } from './title.js';
import { findVat } from './vat.js';

// Scores of a supplier's name. A customer's address at the top of a page, with no heading, stays under the second.
const LIKELY = 6;
const SURE = 10.5;

function readSheet(sheet, { buyer, isFirst }) {
    const title = findTitle(sheet);
    const number = findNumber(sheet, title);
    const parties = new Parties(sheet);
    const supplier = findSupplier(sheet, { parties, title, buyer });
    const isMonthFirst = writesMonthFirst(sheet.phrases.map(({ text }) => text).join('\n'));
    return {
        supplier,
        // Later pages often open with the table, whose first words would pass for a letterhead.
        supplierName: isFirst || supplier.score >= LIKELY ? supplier.name : null,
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

function readSheets(pages, buyer) {
    const written = pages.filter(({ words }) => words.length);
    const margins = written
        .slice(0, 1)
        .filter((page) => page.sidewaysWords?.length)
        .map((page) => ({ ...page, width: page.height, height: page.width, words: page.sidewaysWords }));
    const chosen = new Set([...written.slice(0, 2), ...written.slice(-1), ...margins]);
    return [...chosen].map((page, index) => readSheet(new Sheet(page), { buyer, isFirst: index === 0 }));
}

// Where the letterhead is a picture, only the small print names the sender.
const isSure = ({ supplier }, index) => supplier.isClaimed || (index === 0 && supplier.score >= SURE);

/** Whether the pages have a name that is more likely the sender's than the addressee's. */
export const namesSupplier = (pages, buyer) =>
    readSheets(pages, buyer).some((header, index) => isSure(header, index) || header.supplier.isLetterhead);

/**
 * Who sent the invoice, its number and its date, from pages of words with positions. The first page decides;
 * the second, the last and the small print along the margin fill its gaps.
 */
export function readHeader(pages, buyer) {
    const headers = readSheets(pages, buyer);
    const { supplierName, supplierVat } = headers.find(isSure) ?? {};
    return mergeHeaders([{ supplierName, supplierVat }, ...headers]);
}
