import { dayFirstDate } from '../fields.js';

const PAGE = /^qr(?:-test|-demo)?\.ksef\.mf\.gov\.pl\/invoice\/(\d{10})\/(\d\d-\d\d-\d{4})\/[^/]+$/;

export const plKsef = {
    id: 'pl-ksef',
    country: 'Poland',
    read({ link }) {
        const [, supplierVat, date] = PAGE.exec(link.page) ?? [];
        return supplierVat ? { supplierVat, invoiceDate: dayFirstDate(date) } : null;
    },
};
