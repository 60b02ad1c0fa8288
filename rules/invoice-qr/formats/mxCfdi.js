import { nationalTaxNumber, UUID_PATTERN } from '../fields.js';
import { parametersOf } from '../link.js';

const UUID = new RegExp(`^${UUID_PATTERN}$`, 'i');

// An RFC may hold an ampersand, which some issuers leave unescaped.
const RAW_RFC = /([?&]re=)([A-Z&]{3,4}\d{6})/i;

export const mxCfdi = {
    id: 'mx-cfdi',
    country: 'Mexico',
    read({ link }) {
        if (link.host !== 'verificacfdi.facturaelectronica.sat.gob.mx') return null;
        const parameter = parametersOf(
            link.query
                .replace(/&amp;/gi, '&')
                .replace(RAW_RFC, (_, name, rfc) => name + encodeURIComponent(rfc)),
        );
        if (!UUID.test(parameter('id')) || !parameter('re')) return null;
        return { supplierVat: nationalTaxNumber(parameter('re')) };
    },
};
