import { describeInvoiceQr } from '../invoice-qr/index.js';
import { withoutSymbology } from '../scanning/barcodeKey.js';
import { layoutRepairs, undoCapsLock } from '../scanning/keyboardLayouts.js';

/** Under Caps Lock a link's scheme is in capitals while the rest is not. */
const isCapsLocked = (text) => /^HTTPS?:.*[a-z]/.test(text);

/**
 * `describeInvoiceQr` of a scan, with the `text` that it took to recognise it, or null if it is no tax code.
 * A handheld may have typed it on another keyboard layout or with Caps Lock on.
 */
export function readTaxCode(scan, { isKeyed, ...options }) {
    const cases = isCapsLocked(scan) ? [undoCapsLock(scan), scan] : [scan, undoCapsLock(scan)];
    for (const text of isKeyed ? [...cases, ...layoutRepairs(scan)].map(withoutSymbology) : [scan]) {
        const code = describeInvoiceQr(text, options);
        if (code.isInvoice) {
            return { ...code, text, mayGiveLines: code.canFetchLines || code.lines.length > 0 };
        }
    }
    return null;
}
