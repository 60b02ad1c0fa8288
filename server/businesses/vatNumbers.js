import { withLatinLetters } from '@tallybay/rules';
import { euVat, stdnum } from 'stdnum';
import { ApiError } from '../http/errors.js';

/** Countries whose VAT numbers are written with a prefix. Sole traders' numbers pass these too. */
const PREFIXED = {
    ...euVat,
    CH: [stdnum.CH.vat, stdnum.CH.uid],
    GB: [stdnum.GB.vat],
    NO: [stdnum.NO.mva, stdnum.NO.orgnr],
};
/** What a small business there prints on its invoices in place of a VAT number. */
const DOMESTIC = { DE: [stdnum.DE.stnr], FR: [stdnum.FR.siren, stdnum.FR.siret], SE: [stdnum.SE.orgnr] };
const PREFIX_COUNTRIES = { EL: 'GR', XI: 'GB' };

// Elsewhere a number can start with any letters, so these must be followed by what a prefix is followed by.
const PREFIX = /^(?:[A-Z]{2}(?=\d)|AT(?=U\d{8})|CH(?=E\d{9})|ES(?=[A-Z]\d{7}.$)|FR(?=\w{2}\d{9}$))/;

// What stands before the number on a letterhead, once its spaces and punctuation are gone.
const LABEL =
    /^(ΑΦΜ|NIF|NIPC?|CIF|CUI|CNPJ|(N°|NO)?TVA|P(ARTITA)?IVA|BTW(NR)?|UST(ID)?(NR)?|UID|VAT(REG)?(NO|NUMBER|ID)?)/;

// The library knows only these countries' identity cards, which say nothing of a business's number.
const NO_TAX_NUMBERS = new Set(['BA', 'BO', 'CU', 'HK', 'MU', 'MY']);

const formatsOf = (country) =>
    PREFIXED[country] ?? (NO_TAX_NUMBERS.has(country) ? [] : Object.values(stdnum[country] ?? {}));

function passes(format, number) {
    try {
        return format.validate(number).isValid;
    } catch {
        // Some of the library's checks throw on text that is far from their format.
        return false;
    }
}

const fits = (country, ...spellings) =>
    formatsOf(country).some((format) => spellings.some((spelling) => passes(format, spelling)));

/**
 * A VAT number as it is stored. Where the library knows the `country`, or the one that the prefix names,
 * the number has to pass its check and loses its punctuation. Any other is kept as typed.
 */
export function checkedVatNumber({ vatNumber, country, isVatConfirmed }) {
    const typed = vatNumber.toUpperCase().replace(/[\s.,:/\p{Pd}\p{Cf}]/gu, '');
    if (fits(country, typed) || DOMESTIC[country]?.some((format) => passes(format, typed))) return typed;
    const plain = withLatinLetters(typed.replace(LABEL, '').replace(/^ΕΛ/, 'EL'));
    const prefix = PREFIX.exec(plain)?.[0];
    const prefixCountry = [PREFIX_COUNTRIES[prefix], prefix].find((code) => code in PREFIXED);
    if (fits(country, plain) || fits(prefixCountry, plain, plain.slice(2))) return plain;

    const judge = formatsOf(country ?? prefixCountry).length && (prefixCountry ?? country);
    if (!judge || isVatConfirmed) return vatNumber;
    const name = new Intl.DisplayNames('en-GB', { type: 'region' }).of(judge);
    throw new ApiError(400, 'vat_invalid', `That is not a valid VAT number (${name}). Check each digit.`);
}
