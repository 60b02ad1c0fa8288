import { FlatList } from 'react-native';
import { ActionButton } from '../buttons/index.js';
import { BayText, GhostCards, pageContent } from '../common/index.js';
import { DeliveryRow } from './DeliveryRow.js';

const renderRow = ({ item }) => <DeliveryRow receipt={item} />;

function OlderReceipts({ older }) {
    if (older.isLoading) return <GhostCards count={1} />;
    if (!older.error) return null;
    return (
        <>
            <BayText variant="caption" tone="muted" centred>
                {older.error.isOffline ? 'Older receipts need a connection.' : older.error.message}
            </BayText>
            <ActionButton label="Try again" kind="quiet" compact onPress={older.retry} />
        </>
    );
}

/** A list of receipts that asks `older` (`{ more(), retry(), isLoading, error }`) for more at its end. */
export function DeliveryList({ receipts, older, ...listProps }) {
    return (
        <FlatList
            data={receipts}
            renderItem={renderRow}
            contentContainerStyle={pageContent}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            initialNumToRender={7}
            windowSize={7}
            onEndReached={older.more}
            ListFooterComponent={receipts.length ? <OlderReceipts older={older} /> : null}
            {...listProps}
        />
    );
}
