import { vatKey } from '@tallybay/rules';
import { euVat, stdnum } from 'stdnum';

/** The check-digit rules of VAT numbers, by the prefix that names their country. */
const BY_PREFIX = { ...euVat, EL: euVat.GR, GB: [stdnum.GB.vat], XI: [stdnum.GB.vat], NO: [stdnum.NO.mva] };

/** Schemes whose numbers are usually printed with no country prefix. */
const UNPREFIXED = [
    ...['GR', 'ES', 'PT', 'IT', 'PL', 'GB', 'BE', 'CY'].flatMap((country) => BY_PREFIX[country]),
    stdnum.BR.cnpj,
    stdnum.IN.gstin,
    stdnum.AR.cuit,
    stdnum.AU.abn,
    stdnum.CL.rut,
    stdnum.MX.rfc,
    stdnum.PE.ruc,
];

const passes = (schemes, number) => schemes.some((scheme) => scheme.validate(number).isValid);

/**
 * A tax number as printed, in the form that suppliers are matched by: upper case, with no country prefix,
 * spaces or punctuation. `isValid` says whether its check digits hold.
 */
export function parseTaxNumber(printed) {
    const whole = printed.toUpperCase().replace(/[^A-Z\d]/g, '');
    const number = vatKey(whole);
    const schemes = number === whole ? null : BY_PREFIX[whole.slice(0, 2)];
    return {
        number,
        hasPrefix: Boolean(schemes),
        isValid: passes(schemes ?? UNPREFIXED, number) || passes(schemes ?? [], whole),
    };
}
