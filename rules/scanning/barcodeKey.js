import { LIMITS } from '../limits.js';
import { tidyText } from '../text.js';
import { readGs1Label } from './gs1Label.js';
import { toGtin14 } from './gtin.js';

/** Drops the AIM identifier ("]C1") that a scanner may put first, and the add-on digits that "]E3" announces. */
export const withoutSymbology = (text) =>
    text.replace(/^\]E3(\d{13})(\d{2}|\d{5})$/i, '$1').replace(/^(\][A-Z]\d ?)+/i, '');

/** The one spelling under which a barcode is compared and stored as unique. A GS1 label keys on its GTIN. */
export function barcodeKey(barcode) {
    const plainGtin = toGtin14(String(barcode));
    if (plainGtin) return plainGtin;
    const code = withoutSymbology(tidyText(tidyText(barcode).toUpperCase().slice(0, LIMITS.scanLength)));
    return toGtin14(code) ?? readGs1Label(code)[0]?.gtin ?? code;
}
