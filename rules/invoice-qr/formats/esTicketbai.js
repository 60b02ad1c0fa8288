import { calendarDate, nationalTaxNumber } from '../fields.js';

const PAGES = ['batuz.eus/qrtbai', 'tbai.egoitza.gipuzkoa.eus/qr', 'ticketbai.araba.eus/tbai/qrtbai'];
const ID = /^TBAI-([A-Z\d]{9})-(\d\d)(\d\d)(\d\d)-.{13}-\d{3}$/i;

/** The Basque Country's code. Its two checksums are not enforced, since published samples fail them. */
export const esTicketbai = {
    id: 'es-ticketbai',
    country: 'Spain',
    read({ link }) {
        if (!PAGES.includes(link.page)) return null;
        const [, nif, day, month, year] = ID.exec(link.parameter('id')) ?? [];
        if (!nif) return null;
        const [series, number] = ['s', 'nf'].map((name) => link.parameter(name).trim());
        return {
            invoiceNumber: series && number ? `${series}-${number}` : number,
            supplierVat: nationalTaxNumber(nif),
            invoiceDate: calendarDate(`20${year}`, month, day),
        };
    },
};
