import { useNavigation } from '@react-navigation/native';
import { useStored } from '../../hooks/useStore.js';
import { formatMoment } from '../../utils/dates.js';
import { Notice } from '../common/index.js';

/** Warns that an invoice has been received before, and leads to its first receipt. */
export function RepeatNotice({ firstId }) {
    const navigation = useNavigation();
    const startedAt = useStored((store) => store.receipt(firstId)?.createdAt);

    return (
        <Notice
            tone="warning"
            icon="copy"
            title="This invoice was received before"
            message={`A receipt has the same supplier and number${startedAt ? ` (${formatMoment(startedAt)})` : ''}.`}
            action={{
                label: 'Open the first receipt',
                onPress: () => navigation.push('Review', { receiptId: firstId }),
            }}
        />
    );
}
