import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDelivery } from '../../hooks/useDelivery.js';
import { useLineSearch } from '../../hooks/useLineSearch.js';
import { useSettledOrder } from '../../hooks/useSettledOrder.js';
import { space } from '../../utils/tokens.js';
import { ActionButton } from '../buttons/index.js';
import { Notice, pageColumn } from '../common/index.js';
import { CountRow } from './CountRow.js';

const NO_MATCH = {
    icon: 'search',
    title: 'No line matches',
    message: 'Try part of a name, a code or a barcode.',
};
const NO_LINES = { title: 'No lines yet', message: 'Scan what arrived, or add the invoice’s lines.' };

/** A receipt's lines with their counts, open ones first. */
export const CountList = memo(function CountList({ receiptId, search, onArrived, onAddLine }) {
    const navigation = useNavigation();
    const { order, finger, drag } = useSettledOrder(receiptId);
    const lineOf = useDelivery(receiptId, (delivery) => delivery.line);
    const lineIds = useLineSearch(order, search, lineOf);
    const open = useCallback(
        (lineId) => navigation.navigate('LineCount', { receiptId, lineId }),
        [navigation, receiptId],
    );

    return (
        <View
            style={styles.frame}
            onTouchStart={finger.down}
            onTouchEnd={finger.up}
            onTouchCancel={finger.up}
            onPointerDown={drag.down}
            onPointerUp={drag.up}
            onPointerLeave={drag.up}
        >
            <FlatList
                data={lineIds}
                keyExtractor={(lineId) => lineId}
                renderItem={({ item }) => (
                    <CountRow receiptId={receiptId} lineId={item} onOpen={open} onArrived={onArrived} />
                )}
                ListEmptyComponent={<Notice tone="neutral" {...(search ? NO_MATCH : NO_LINES)} />}
                ListFooterComponent={
                    onAddLine && (
                        <ActionButton kind="quiet" icon="add" label="Add a missed line" onPress={onAddLine} />
                    )
                }
                windowSize={7}
                keyboardShouldPersistTaps="always"
                onScrollBeginDrag={drag.down}
                onScrollEndDrag={drag.up}
                onScroll={drag.moved}
                contentContainerStyle={styles.content}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    frame: { flex: 1 },
    content: { ...pageColumn, paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.lg },
});
