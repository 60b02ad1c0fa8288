import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/tokens.js';
import { ActionButton, ToolButton } from '../buttons/index.js';

/** The foot of the Scan screen, under the thumb: search, typing a barcode, and Review. */
export const CheckInActions = memo(function CheckInActions({ receiptId, onSearch, onSheet }) {
    const navigation = useNavigation();
    return (
        <View style={styles.row}>
            <ToolButton icon="search" word="Search" label="Search lines" onPress={() => onSearch('')} />
            <ToolButton icon="keypad" word="Type" label="Type a barcode" onPress={() => onSheet('barcode')} />
            <ActionButton
                label="Review"
                icon="clipboard-outline"
                onPress={() => navigation.navigate('Review', { receiptId }, { pop: true })}
                style={styles.main}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: space.sm },
    main: { flex: 1 },
});
