import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '../../utils/tokens.js';
import { ActionButton, RoundButton } from '../buttons/index.js';

/** The foot of the Scan screen, under the thumb: search, typing a barcode, and Review. */
export const CheckInActions = memo(function CheckInActions({ receiptId, onSearch, onSheet }) {
    const navigation = useNavigation();
    const look = { kind: 'tinted', size: size.button, style: styles.tool };
    return (
        <View style={styles.row}>
            <RoundButton icon="search" label="Search lines" onPress={() => onSearch('')} {...look} />
            <RoundButton icon="keypad" label="Type a barcode" onPress={() => onSheet('barcode')} {...look} />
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
    tool: { borderRadius: radius.lg },
    main: { flex: 1 },
});
