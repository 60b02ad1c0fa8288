import { isGtin, scannedBarcode } from '@tallybay/rules';

const GOOD = { tone: 'success', icon: 'checkmark-circle', isGood: true };
const BAD = { tone: 'danger', icon: 'alert-circle', isGood: false };

/** What a scan says about the scanner's set-up. `hasEnding` is false if no Enter or Tab followed it. */
export function judgeScan({ text, hasEnding }) {
    if (!hasEnding) {
        return {
            ...BAD,
            label: 'No Enter at the end',
            advice: 'This would not count. Scan “Add Enter suffix” in the scanner’s manual.',
        };
    }
    const barcode = scannedBarcode(text);
    if (!barcode) {
        return {
            ...BAD,
            label: 'Not a barcode',
            advice: 'Set the scanner to keyboard mode with the US English layout.',
        };
    }
    if (barcode !== text) return { ...GOOD, label: 'Works', advice: `Tallybay reads this as ${barcode}.` };
    const advice = isGtin(barcode)
        ? 'The check digit is right.'
        : 'Compare it with what is printed under the bars.';
    return { ...GOOD, label: 'Works', advice };
}
