import { LIMITS } from '../limits.js';
import { tidyText } from '../text.js';

/** Tidied text, or null if it is empty or too long: a number cut short would be another invoice's. */
export function textWithin(value, length) {
    const text = tidyText(value);
    return text && text.length <= length ? text : null;
}

/** YYYY-MM-DD, or null if the calendar has no such day. */
export function calendarDate(year, month, day) {
    if (!(year >= 1900 && year <= 9999)) return null;
    const date = new Date(Date.UTC(year, month - 1, day));
    const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day);
    return exists ? date.toISOString().slice(0, 10) : null;
}

/** The date that opens a text as YYYY-MM-DD or YYYYMMDD, or null. */
export function yearFirstDate(text) {
    const [, year, , month, day] = /^\s*(\d{4})([-/.]?)(\d\d)\2(\d\d)(?!\d)/.exec(text) ?? [];
    return calendarDate(year, month, day);
}

/** The date that opens a text as DD-MM-YYYY, DD/MM/YYYY or DD.MM.YYYY, or null. */
export function dayFirstDate(text) {
    const [, day, , month, year] = /^\s*(\d\d?)([-/.])(\d\d?)\2(\d{4})(?!\d)/.exec(text) ?? [];
    return calendarDate(year, month, day);
}

/** For formats that ask for the year first, in countries where people write the day first. */
export const eitherDate = (text) => yearFirstDate(text) ?? dayFirstDate(text);

/** A tax number in upper case with no separators or country prefix, or null if the text is not one. */
export function nationalTaxNumber(text, ...countryPrefixes) {
    const compact = (text ?? '').toUpperCase().replace(/[\s./-]/g, '');
    const number = compact.slice(countryPrefixes.find((prefix) => compact.startsWith(prefix))?.length);
    return /^[A-ZÑ&\d]+$/.test(number) && number.length <= LIMITS.vatLength ? number : null;
}

/** The texts and numbers at the top of a JSON object, all as texts; nothing if it is not one. */
export function jsonFields(json) {
    try {
        return Object.fromEntries(
            Object.entries(JSON.parse(json))
                .filter(([, value]) => typeof value === 'string' || typeof value === 'number')
                .map(([name, value]) => [name, String(value)]),
        );
    } catch {
        return {};
    }
}

export const UUID_PATTERN = '[\\da-f]{8}(?:-[\\da-f]{4}){3}-[\\da-f]{12}';
