import { monthNamed } from '@tallybay/rules';

const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th|er|º|η)?`;
const NAME = String.raw`(?<name>\p{L}{3,12})`;
const FULL_YEAR = String.raw`(?:19|2\.?0)\d\d`;
const YEAR = String.raw`(?<year>${FULL_YEAR}|\d\d(?![:\d]))`;
const GAP = String.raw`[\s.,/-]{0,3}`;

const FORMS = [
    String.raw`(?<year>${FULL_YEAR})(?<mark>[./-]|\. )(?:(?<month>\d{1,2})|${NAME})\k<mark>(?<day>\d{1,2})`,
    String.raw`(?<first>\d{1,2}) ?(?<mark>[./-]) ?(?<second>\d{1,2}) ?\k<mark> ?${YEAR}`,
    String.raw`${DAY}${GAP}(?:de |of )?${NAME}${GAP}(?:del? )?${YEAR}`,
    String.raw`(?<!\p{L})${NAME}${GAP}${DAY}(?:[\s.,/-]{1,3}|,? ['’]| del? )(?<year>${FULL_YEAR}|(?<=, |['’])\d\d(?![:\d]))`,
    // OCR may join a time to the year, but other digits on either side make it part of a longer code.
].map((form) => new RegExp(String.raw`(?<!\d|[\p{L}\d]/|\d[.-])${form}(?=-?\d\d?:\d\d|(?![./-]?\d))`, 'giu'));

/** YYYY-MM-DD, or null if there is no such day. */
export function isoDate(year, month, day) {
    const date = new Date(Date.UTC(year, month - 1, day));
    return date.getUTCMonth() === month - 1 && date.getUTCDate() === day
        ? date.toISOString().slice(0, 10)
        : null;
}

function dateOf({ year, month, name, day, first, second }, isMonthFirst) {
    const fullYear =
        year.length > 2 ? Number(year.replace('.', '')) : Number(year) + (year < 70 ? 2000 : 1900);
    if (!first) return isoDate(fullYear, name ? monthNamed(name) : Number(month), Number(day));
    const dayFirst = isoDate(fullYear, Number(second), Number(first));
    const monthFirst = isoDate(fullYear, Number(first), Number(second));
    return isMonthFirst ? (monthFirst ?? dayFirst) : (dayFirst ?? monthFirst);
}

/** The dates in a text, in order: `{date, start, end, parts}`. */
export function findDates(text, isMonthFirst = false) {
    if (!/\d/.test(text)) return [];
    return FORMS.flatMap((form) => [...text.matchAll(form)])
        .map(({ 0: written, index, groups }) => ({
            date: dateOf(groups, isMonthFirst),
            start: index,
            end: index + written.length,
            parts: groups,
        }))
        .filter(({ date }) => date)
        .sort((a, b) => a.start - b.start);
}

const US_STATES =
    'A[KLRZ]|C[AOT]|DC|FL|GA|HI|I[ALN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]';
const US_ADDRESS = new RegExp(
    String.raw`\p{L}[, ]+(${US_STATES}),? ?\d{5}(-\d{4})?(?! ?[\p{L}\d])|^(USA|United States)\b`,
    'mu',
);

/** Whether 03/04/2026 is in March: shown by the document's other dates, else by an American address. */
export function writesMonthFirst(text) {
    const numeric = findDates(text)
        .map(({ parts }) => parts)
        .filter(({ first, mark, year }) => first && (mark === '/' || year.length === 4));
    const votes =
        numeric.filter(({ second }) => second > 12).length - numeric.filter(({ first }) => first > 12).length;
    if (votes) return votes > 0;
    return (
        numeric.every(({ mark }) => mark !== '.') &&
        US_ADDRESS.test(text) &&
        !/[€£₹]|\b(EUR|GBP|VAT)\b/.test(text)
    );
}
