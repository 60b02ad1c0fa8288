import { LIMITS, tidyText, vatKey } from '@tallybay/rules';
import { decodeBuffer } from 'encoding-sniffer';
import { parseXml } from '../../xml.js';
import { isoDate } from '../header/calendar.js';
import { DIALECTS } from './dialects.js';
import { tableOf } from './lines.js';
import { billedRows, numberIn } from './rows.js';

// The kinds of credit note in UNTDID 1001.
const CREDIT_TYPES = ['81', '83', '261', '262', '296', '308', '381', '396', '420', '458', '532'];
const LONGEST_PREAMBLE = 500;

function dateOf(text) {
    const parts = /^(\d{4})-?(\d\d)-?(\d\d)/.exec(text);
    return parts && isoDate(...parts.slice(1).map(Number));
}

/** A seller may also give a local tax number ("FC"), which no other document would match. */
function vatAmong(taxIds) {
    const ids = taxIds.filter(({ attributes }) => attributes.schemeID !== 'FC').map(({ value }) => value);
    return vatKey(ids.find((id) => /^[A-Z]{2}/i.test(id)) ?? ids[0]).slice(0, LIMITS.vatLength) || null;
}

/** Programs leave padding, a mangled byte order mark or a comment around the XML that they attach. */
function xmlIn(content) {
    const text = decodeBuffer(content, { defaultEncoding: 'utf-8' });
    const start = text.slice(0, LONGEST_PREAMBLE).indexOf('<?xml ');
    return text.slice(Math.max(0, start), text.lastIndexOf('>') + 1);
}

function readEinvoice({ content }) {
    const outermost = parseXml(xmlIn(content));
    // Peppol sends the invoice in an envelope, after a header of its own.
    const root = outermost?.name === 'StandardBusinessDocument' ? outermost.children.at(-1) : outermost;
    const paths = DIALECTS.find(({ roots, number }) => roots.includes(root?.name) && root.first(...number));
    if (!paths) return null;
    const field = (name, length) => tidyText(root.text(...paths[name])).slice(0, length) || null;
    const isNegative = numberIn(field('total')) < 0;
    const isCreditNote = isNegative || root.name === 'CreditNote' || CREDIT_TYPES.includes(field('typeCode'));
    return {
        header: {
            supplierName: field('supplierName', LIMITS.nameLength),
            supplierVat: vatAmong(paths.supplierTaxIds.flatMap((path) => root.all(path))),
            invoiceNumber: field('number', LIMITS.invoiceNumberLength),
            invoiceDate: dateOf(field('date')),
            isCreditNote,
        },
        table: tableOf(billedRows(root.all(paths.lines), paths.line), numberIn(field('linesTotal'))),
    };
}

/** The e-invoice among a PDF's attachments as `{header, table}`, or null. Its table may have no rows. */
export function findEinvoice(attachments) {
    const invoices = attachments.map(readEinvoice).filter(Boolean);
    return invoices.find(({ table }) => table.lines.length) ?? invoices[0] ?? null;
}
