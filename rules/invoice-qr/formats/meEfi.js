import { verifyLinkFormat } from '../verifyLink.js';

export const meEfi = verifyLinkFormat({
    id: 'me-efi',
    country: 'Montenegro',
    prefix: 'ME',
    host: 'mapr.tax.gov.me',
    path: '/ic',
    numberParts: ({ bu, ord, year, cr }) => [bu, ord, year, cr],
});
