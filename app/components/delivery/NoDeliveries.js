import { useNavigation } from '@react-navigation/native';
import { useSyncStatus } from '../../hooks/useStore.js';
import { EmptyBay, GhostCards } from '../common/index.js';

const BY_FILTER = {
    all: {
        title: 'No receipts yet – add your first invoice',
        message: 'Photograph it, upload its PDF or scan its QR code. Tallybay reads the lines for you.',
    },
    open: { title: 'No open receipts', message: 'Every delivery has been checked in.' },
    closed: { title: 'No closed receipts yet', message: 'A receipt moves here when you close it in Review.' },
};

/** What the Receipts tab shows in place of an empty list. */
export function NoDeliveries({ filter, search, older }) {
    const navigation = useNavigation();
    const { hasReceipts, isOnline } = useSyncStatus();

    if (older.isLoading || (!hasReceipts && isOnline)) return <GhostCards count={4} />;
    if (search.trim()) {
        const message = older.error
            ? 'Older receipts can be searched once you are online.'
            : 'Try a supplier’s name or an invoice number.';
        return <EmptyBay picture="search" title="No receipt matches" message={message} />;
    }
    const words = hasReceipts
        ? BY_FILTER[filter]
        : {
              picture: 'offline',
              title: 'Your receipts will load when online',
              message: 'You can start a new one in the meantime.',
          };
    return (
        <EmptyBay
            {...words}
            action={{ label: 'New receipt', icon: 'add', onPress: () => navigation.navigate('NewReceipt') }}
        />
    );
}
