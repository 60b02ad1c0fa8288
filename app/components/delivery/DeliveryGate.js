import { useNavigation } from '@react-navigation/native';
import { useDeliveryLoad } from '../../hooks/useDelivery.js';
import { EmptyBay, GhostCards, Page, SlimHeader } from '../common/index.js';

/** Shows its children once a receipt is whole on the phone, and until then a page under `title` that says why not. */
export function DeliveryGate({ receiptId, title, children }) {
    const navigation = useNavigation();
    const { state, error, retry } = useDeliveryLoad(receiptId);
    if (state === 'ready') return children;

    return (
        <Page header={<SlimHeader title={title} />}>
            {state === 'loading' && <GhostCards count={5} />}
            {state === 'gone' && (
                <EmptyBay
                    picture="search"
                    title="This receipt was discarded"
                    message="Nothing had been scanned on it."
                    action={{
                        label: 'Back to receipts',
                        onPress: () => navigation.popTo('Tabs', { screen: 'Receipts' }),
                    }}
                />
            )}
            {state === 'unreachable' && (
                <EmptyBay
                    picture={error.isOffline ? 'offline' : 'trouble'}
                    title="This receipt is not on your phone yet"
                    message={error.message}
                    action={{ label: 'Try again', icon: 'refresh', onPress: retry }}
                />
            )}
        </Page>
    );
}
