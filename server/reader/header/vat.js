import { vatKey } from '@tallybay/rules';
import { findDates } from './calendar.js';
import { bestOf } from './sheet.js';
import { parseTaxNumber } from './taxNumbers.js';

// Shapes that give themselves away with no label: a country prefix, Spain's CIF, Brazil's CNPJ, India's GSTIN.
const TELLING_SHAPE =
    /(?<![\p{L}\d])(?:CHE[ -]?\d{3}\.\d{3}\.\d{3}|[A-Z]{2}[ -]?[A-Z]?\d{7,12}(?:[A-Z]\d{0,2})?|[A-HJNP-SUVW]-?\d\d\.?\d{3}\.?\d\d[\dA-J]|\d\d\.\d{3}\.\d{3}\/\d{4}-\d\d|\d\d[A-Z]{5}\d{4}[A-Z]\dZ[A-Z\d])(?![\p{L}\d])/gu;
const AFTER_LABEL =
    /^[^\d]{0,24}?(?<!\p{L})((?:[A-Z]{1,2}[ -]{0,3}|[A-Z]{3,4}-?|[A-Z]{2} [A-Z]{1,2} ?)?\d[A-Z\d ./-]{5,24})/u;

/** The tax number that follows a label. Spaces may be inside it or end it, which the check digits decide. */
function leadingTaxNumber(text, language) {
    const match = AFTER_LABEL.exec(text);
    if (!match || /^[\d.]+[.,]\d\d(?![\d./-])/.test(text.slice(text.search(/\d/)))) return null;
    const groups = match[1].trim().split(' ');
    const readings = groups
        .map((_, index) => groups.slice(0, index + 1).join(' '))
        .filter(
            (printed) =>
                /^(\D*\d){6,15}\D*$/.test(printed) &&
                !/\d.* ([A-Z.]{2,}|[-/])( |$)/.test(printed) &&
                !findDates(printed).length,
        )
        .map((printed) => parseTaxNumber(printed, language))
        .filter(({ number }) => number.length >= 8 && number.length <= 15);
    return (
        readings.findLast(({ isValid }) => isValid) ??
        readings.find(({ number }) => number.length >= 9) ??
        readings[0]
    );
}

function taxNumbersOn(sheet) {
    const labelled = sheet.labels
        .filter(({ field }) => field === 'vat')
        .flatMap((label) =>
            sheet
                .placesFor(label)
                .filter(({ place, phrase }) => place === 'inline' || !(phrase.labels[0]?.key.length > 2))
                .map(({ place, text }) => ({
                    ...leadingTaxNumber(text.replace(/\(.*?\)/, ''), label.language),
                    place,
                }))
                // "VAT" also heads a column of the table, so what stands under it has to prove itself.
                .filter(
                    ({ number, place, isValid, hasPrefix }) =>
                        number &&
                        (place !== 'below' || isValid || hasPrefix || !sheet.isInTableRow(label.phrase)),
                )
                .slice(0, 1)
                .map((found) => ({ ...found, phrase: label.phrase, of: label.of, isLabelled: true })),
        );
    const bare = sheet.phrases.flatMap((phrase) =>
        (phrase.text.match(TELLING_SHAPE) ?? []).map((printed) => ({ ...parseTaxNumber(printed), phrase })),
    );
    // A wrong number would be remembered for the supplier, so OCR is believed only with its check digits.
    return [
        ...labelled.filter(
            ({ isValid, phrase }) => isValid || (sheet.origin === 'text' && !phrase.words[0].isSeen),
        ),
        ...bare.filter(({ isValid }) => isValid),
    ];
}

/** How closely a phrase follows any of these names, from 1 on the same line to 0 far away. */
function closenessTo(names, phrase, { usualSize, width }) {
    const shares = names.map((name) => {
        const lines = (phrase.top - name.top) / (1.3 * usualSize);
        const across = Math.max(0, phrase.left - name.right, name.left - phrase.right) / width;
        return 1 - (lines < 0 ? -lines / 3 : lines / 14) - 4 * across;
    });
    return Math.max(0, ...shares);
}

/** The supplier's VAT number among those on the page, or null. */
export function findVat(sheet, { parties, supplier, buyer }) {
    const buyerNumber = vatKey(buyer?.vatNumber);
    const found = taxNumbersOn(sheet);
    const others = new Set([
        buyerNumber,
        ...found.filter(({ of }) => of && of !== 'seller').map(({ number }) => number),
    ]);
    // Once the buyer's own number has been seen, one that seems to stand in the buyer's block is not theirs.
    const least = found.some(({ number }) => number === buyerNumber) ? -4 : 0.8;
    const candidates = found
        .filter(({ number }) => !others.has(number))
        .map(({ number, phrase, of, isValid, isLabelled }) => ({
            number,
            score:
                (isValid ? 1 : 0) +
                (isLabelled ? 1.5 : 0) +
                (sheet.isAtFoot(phrase) ? 1.5 : 0) +
                (sheet.depthOf(phrase) < 0.02 ? 2.5 : 0) +
                5 * (of === 'seller' ? 1 : parties.leaningOf(phrase)) +
                4 * closenessTo(supplier.ownPhrases, phrase, sheet) -
                3.5 * closenessTo(supplier.otherPhrases, phrase, sheet) -
                0.3 * sheet.depthOf(phrase),
        }));
    return bestOf(candidates, least)?.number ?? null;
}
