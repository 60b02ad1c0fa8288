import { dayFirstDate, nationalTaxNumber } from '../fields.js';

const PAGE = /^(www2\.agenciatributaria\.gob|prewww2\.aeat)\.es\/wlpl\/tike-cont\/validarqr(noverifactu)?$/;

export const esVerifactu = {
    id: 'es-verifactu',
    country: 'Spain',
    read({ link }) {
        if (!PAGE.test(link.page)) return null;
        const [nif, number, date] = ['nif', 'numserie', 'fecha'].map(link.parameter);
        if (!nif && !number) return null;
        return {
            invoiceNumber: number,
            supplierVat: nationalTaxNumber(nif, 'ES'),
            invoiceDate: dayFirstDate(date),
        };
    },
};
