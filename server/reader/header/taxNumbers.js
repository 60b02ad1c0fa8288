import { vatKey } from '@tallybay/rules';
import { euVat, stdnum } from 'stdnum';

/** The check-digit rules of VAT numbers, by the prefix that names their country. */
const BY_PREFIX = {
    ...euVat,
    EL: euVat.GR,
    GB: [stdnum.GB.vat],
    XI: [stdnum.GB.vat],
    NO: [stdnum.NO.mva],
    CH: [stdnum.CH.uid],
};

const european = (...countries) => countries.flatMap((country) => BY_PREFIX[country]);

/** The rules for a number with no prefix, by the language of its label. The fewer, the more a pass proves. */
const BY_LANGUAGE = {
    el: european('GR', 'CY'),
    de: european('DE'),
    fr: european('FR', 'BE'),
    es: [...european('ES', 'PT'), stdnum.AR.cuit, stdnum.CL.rut, stdnum.CO.nit, stdnum.MX.rfc, stdnum.PE.ruc],
    pt: [...european('PT'), stdnum.BR.cnpj],
    it: european('IT'),
    nl: european('NL', 'BE'),
    pl: european('PL'),
    en: [...european('GB', 'IE', 'GR', 'CY', 'ES', 'IT', 'PL', 'PT'), stdnum.IN.gstin, stdnum.AU.abn],
    unlabelled: [...european('ES'), stdnum.BR.cnpj, stdnum.IN.gstin],
};

const passes = (schemes, number) => schemes.some((scheme) => scheme.validate(number).isValid);

/**
 * A tax number as printed, in the form that suppliers are matched by: upper case, with no country prefix,
 * spaces or punctuation. `isValid` says whether its check digits hold.
 */
export function parseTaxNumber(printed, language = 'unlabelled') {
    const whole = printed.toUpperCase().replace(/[^A-Z\d]/g, '');
    const number = vatKey(whole);
    const schemes = number === whole ? null : BY_PREFIX[whole.slice(0, 2)];
    return {
        number,
        hasPrefix: Boolean(schemes),
        isValid: passes(schemes ?? BY_LANGUAGE[language], number) || passes(schemes ?? [], whole),
    };
}
