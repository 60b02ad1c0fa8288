import { verifyLinkFormat } from '../verifyLink.js';

export const alCis = verifyLinkFormat({
    id: 'al-cis',
    country: 'Albania',
    prefix: 'AL',
    host: 'efiskalizimi-app.tatime.gov.al',
    path: '/invoice-check',
    numberParts: ({ ord, year, cr }) => [ord, year, cr],
});
