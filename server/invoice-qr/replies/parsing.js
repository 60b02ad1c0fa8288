import { tidyText } from '@tallybay/rules';
import { z } from 'zod';

export const UNREADABLE = Object.freeze({ failure: 'changed' });
export const NOT_FOUND = Object.freeze({ failure: 'not-found' });

/** The JSON in a text if it fits the schema, else undefined. */
export function parseJson(text, schema) {
    try {
        return schema.safeParse(JSON.parse(text)).data;
    } catch {
        return undefined;
    }
}

/** A JSON value that a service may send as text or as a number, or leave out. */
export const looseText = z
    .union([z.string(), z.number()])
    .nullish()
    .transform((value) => tidyText(value));

/** A number with a decimal point; NaN for anything else. */
export const pointNumber = (text) => (/^[-+]?(\d+(\.\d*)?|\.\d+)$/.test(text) ? Number(text) : NaN);

/** A number written as 1.250,5. Where a point cannot be setting thousands apart, it is the decimal mark. */
export function commaNumber(text) {
    const isGrouped = /^-?[1-9]\d{0,2}(\.\d{3}){1,4}(,\d+)?$/.test(text);
    return pointNumber((isGrouped ? text.replaceAll('.', '') : text).replace(',', '.'));
}

/** The quantity on a page that should use a decimal comma, though not every one does. */
export const printedQuantity = (text) => ({
    quantity: commaNumber(text),
    doubt:
        /^[1-9]\d{0,2}\.\d{3}$/.test(text) &&
        `The quantity is written ${text}, which could also mean ${Number(text)}.`,
});
