import { LIMITS } from '../limits.js';
import { tidyText } from '../text.js';
import { barcodeKey, withoutSymbology } from './barcodeKey.js';
import { readGs1Label } from './gs1Label.js';
import { shortGtin, toGtin14 } from './gtin.js';
import { layoutRepairs, undoCapsLock } from './keyboardLayouts.js';

const PRINTABLE_ASCII = /^[ -~]+$/;

function readingsOf(text) {
    const code = withoutSymbology(text);
    const gtin = toGtin14(code);
    if (gtin) return [{ code, key: gtin, gtin }];
    const labels = readGs1Label(code);
    if (labels.length) {
        return labels.map((label) => ({ ...label, code: shortGtin(label.gtin), key: label.gtin }));
    }
    const key = barcodeKey(code);
    const spellings = new Set([text, code, undoCapsLock(code), undefined]);
    return key ? [...spellings].map((spelling) => ({ code, key, spelling })) : [];
}

/**
 * Everything that a scan may mean, from the exact reading to the most repaired one. Each has the `code` to
 * show and remember, its `key`, the amounts of a GS1 label, and a `spelling` if letter case must agree too.
 */
export function readScan(scan) {
    if (typeof scan !== 'string' || scan.length > LIMITS.scanLength) return [];
    const text = tidyText(scan);
    if (!withoutSymbology(text)) return [];
    return [...new Set([text, ...layoutRepairs(text)])].flatMap(readingsOf);
}

/** The reading to show and teach when none matches, or undefined if the scan is only noise. */
export function likeliestReading(readings) {
    const reading =
        readings.find(({ gtin }) => gtin) ??
        readings.find(({ code }) => PRINTABLE_ASCII.test(code)) ??
        readings[0];
    return reading && /[\p{L}\p{N}]/u.test(reading.code) && !reading.code.includes('\ufffd')
        ? reading
        : undefined;
}

/** The barcode to store for a scan: noise undone, a GS1 label reduced to its GTIN. Null if it is unreadable. */
export const scannedBarcode = (scan) => likeliestReading(readScan(scan))?.code ?? null;
