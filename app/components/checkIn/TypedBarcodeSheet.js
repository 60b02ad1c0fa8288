import { isGtin, scannedBarcode } from '@tallybay/rules';
import { useRef } from 'react';
import { Refusal } from '../../store/faults.js';
import { Sheet } from '../modals/index.js';
import { EntryForm } from './EntryForm.js';

/** Takes a damaged barcode, or a product code, as typed. */
export function TypedBarcodeSheet({ isKnown, onEnter, onClose }) {
    const doubted = useRef(null);

    function enter(typed) {
        // The digits under the bars are printed in groups.
        const code = /^[\d\s-]+$/.test(typed) && !isKnown(typed) ? typed.replace(/\D/g, '') : typed;
        if (!scannedBarcode(code)) throw new Refusal('Enter the digits under the bars');
        if (/^\d{12,14}$/.test(code) && !isGtin(code) && !isKnown(code) && doubted.current !== code) {
            doubted.current = code;
            throw new Refusal(
                'One of the digits looks wrong. Check them, or press again to use them as they are.',
            );
        }
        onClose();
        return onEnter(code);
    }

    return (
        <Sheet title="Type a barcode" subtitle="For a label that will not scan" onClose={onClose}>
            <EntryForm
                label="Barcode or product code"
                icon="barcode-outline"
                keyboardType="numbers-and-punctuation"
                autoCapitalize="characters"
                keepsPastes
                action="Count it"
                onEnter={enter}
            />
        </Sheet>
    );
}
