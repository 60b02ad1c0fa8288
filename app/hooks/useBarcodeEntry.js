import { scannedBarcode } from '@tallybay/rules';
import { useToast } from '../components/modals/index.js';

/** Gives a function that puts a scan's barcode into the field `name` of a form. */
export function useBarcodeEntry(setValue, name) {
    const toast = useToast();

    return (scan) => {
        const barcode = scannedBarcode(scan);
        if (!barcode) return toast('That scan could not be read. Try again.', { tone: 'warning' });
        setValue(name, barcode, { shouldDirty: true, shouldValidate: true });
        return toast('Barcode filled in', { tone: 'neutral', icon: 'barcode' });
    };
}
