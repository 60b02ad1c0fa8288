import { dayFirstDate, nationalTaxNumber, tidyText } from '@tallybay/rules';
import { parseHtml, printedQuantity, UNREADABLE } from './parsing.js';

function readRow(row) {
    const textOf = (selector) => tidyText(row.find(selector).first().text());
    const afterLabel = (selector) => textOf(selector).replace(/^[^:]*: ?/, '');
    const description = textOf('span.txtTit, span.txtTit2');
    const quantity = afterLabel('.Rqtd');
    if (!description && !quantity) return [];
    return {
        code: afterLabel('.RCod').replace(/ ?\)$/, ''),
        description,
        unit: afterLabel('.RUN'),
        ...printedQuantity(quantity),
    };
}

/** A Brazilian state's page for a consumer invoice (NFC-e). */
export function readNfcePage(html) {
    const $ = parseHtml(html);
    const rows = $('#tabResult tr')
        .toArray()
        .flatMap((row) => readRow($(row)));
    if (!rows.length) return UNREADABLE;

    const supplier = $('#u20').first();
    const page = tidyText($.text());
    const [, number, series] = /Número: ?(\d+) ?Série: ?(\d+)/.exec(page) ?? [];
    return {
        invoiceNumber: number && `${Number(series)}-${Number(number)}`,
        // A buyer's CNPJ may stand further down the page.
        supplierVat: nationalTaxNumber(/CNPJ: ?([\w./-]{14,18})/.exec(tidyText(supplier.next().text()))?.[1]),
        supplierName: supplier.text(),
        invoiceDate: dayFirstDate(/Emissão: ?([\d/]{10})/.exec(page)?.[1]),
        rows,
    };
}
