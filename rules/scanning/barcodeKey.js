import { isGtin } from './gtin.js';

/** The one spelling under which a barcode is compared and stored as unique. */
export function barcodeKey(barcode) {
    const code = barcode.trim();
    return isGtin(code) ? code.padStart(14, '0') : code.toUpperCase();
}
