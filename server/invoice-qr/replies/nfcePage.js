import { dayFirstDate, nationalTaxNumber } from '@tallybay/rules';
import { selectAll, selectOne } from 'css-select';
import { parseHtml, textOf } from './html.js';
import { printedQuantity, UNREADABLE } from './parsing.js';

function readRow(row) {
    const afterLabel = (selector) => textOf(selectOne(selector, row)).replace(/^[^:]*: ?/, '');
    const description = textOf(selectOne('span.txtTit, span.txtTit2', row));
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
    const page = parseHtml(html);
    const rows = selectAll('#tabResult tr', page).flatMap(readRow);
    if (!rows.length) return UNREADABLE;

    const text = textOf(page);
    const [, number, series] = /Número: ?(\d+) ?Série: ?(\d+)/.exec(text) ?? [];
    // A CNPJ below the goods is the buyer's.
    const aboveGoods = text.slice(0, text.indexOf(textOf(selectOne('.Rqtd', page))));
    return {
        invoiceNumber: number && `${Number(series)}-${Number(number)}`,
        supplierVat: nationalTaxNumber(/CNPJ: ?((?:\w[./-]?){13}\d)/.exec(aboveGoods)?.[1]),
        supplierName: textOf(selectOne('#u20', page)),
        invoiceDate: dayFirstDate(/Emissão: ?([\d/]{10})/.exec(text)?.[1]),
        rows,
    };
}
