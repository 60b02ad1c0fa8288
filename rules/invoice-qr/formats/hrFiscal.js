import { yearFirstDate } from '../fields.js';

export const hrFiscal = {
    id: 'hr-fiscal',
    country: 'Croatia',
    read({ link }) {
        if (link.page !== 'porezna.gov.hr/rn') return null;
        const [jir, zki, time] = ['jir', 'zki', 'datv'].map(link.parameter);
        return (jir || zki) && time ? { invoiceDate: yearFirstDate(time) } : null;
    },
};
