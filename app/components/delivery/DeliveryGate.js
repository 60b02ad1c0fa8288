import { useNavigation } from '@react-navigation/native';
import { useDeliveryLoad } from '../../hooks/useDelivery.js';
import { EmptyBay, GhostCards, LoadFailure, Page, SlimHeader } from '../common/index.js';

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
                <LoadFailure title="This receipt is not on your phone yet" error={error} onRetry={retry} />
            )}
        </Page>
    );
}
