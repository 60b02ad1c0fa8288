import { useNavigation } from '@react-navigation/native';
import { useFeedback } from '../../hooks/useFeedback.js';
import { HandheldInput } from '../capture/index.js';
import { useToast } from '../modals/index.js';

/** A handheld beeps by itself, so someone who scans a late find in Review must hear that it did not count. */
export function StrayScans({ receiptId }) {
    const navigation = useNavigation();
    const signal = useFeedback();
    const toast = useToast();
    const goToScan = () => navigation.navigate('CheckIn', { receiptId }, { pop: true });

    function refuse() {
        signal('error');
        toast('That barcode was not counted. Tap Scan, then scan it again.', {
            tone: 'danger',
            action: { label: 'Scan', onPress: goToScan },
        });
    }

    return <HandheldInput onScan={refuse} />;
}
