import { mergeHeaders } from './index.js';

const serialOf = (taxCode) => taxCode?.invoiceNumber?.match(/[1-9]\d*(?=\D*$)/)?.[0];

const isPaddedSerial = (printed, taxCode) =>
    /^0[\d.]+$/.test(printed?.invoiceNumber) &&
    Number(printed.invoiceNumber.replaceAll('.', '')) === Number(serialOf(taxCode));

/** Whether two invoice numbers end in the same serial, as "000.012.345" and "1-12345" do. */
function agree(printed, taxCode) {
    const serial = serialOf(taxCode);
    return Boolean(serial && printed.invoiceNumber?.replace(/\D/g, '').endsWith(serial));
}

/** The most exact source of each field wins. */
export function headerOf({ pages, headers: { embedded, taxCode, printed } }) {
    // The paper spells the number as people see it. OCR is as exact as a text layer where the code bears out each digit.
    const isExact = pages[0]?.origin === 'text' || isPaddedSerial(printed, taxCode);
    const spelled = isExact && agree(printed, taxCode) ? { invoiceNumber: printed.invoiceNumber } : null;
    return mergeHeaders([
        embedded,
        spelled,
        taxCode && { ...taxCode, isCreditNote: taxCode.isCreditNote || null },
        printed,
    ]);
}
