import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/tokens.js';
import { ActionButton } from '../buttons/index.js';
import { useScanGuard } from '../capture/index.js';
import { pageColumn } from '../common/index.js';
import { SearchField } from '../inputs/index.js';

/** The search of the Scan screen. A handheld's scan still counts while it has the focus. */
export function LineSearchBar({ search, onSearch, onClose }) {
    const guard = useScanGuard({ value: search, onChangeText: onSearch });
    return (
        <View style={styles.bar}>
            <SearchField label="Search lines" autoFocus style={styles.field} {...guard} />
            <ActionButton label="Cancel" kind="quiet" compact onPress={onClose} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        ...pageColumn,
        flexDirection: 'row',
        alignItems: 'center',
        padding: space.md,
        paddingRight: space.xs,
        paddingBottom: space.sm,
    },
    field: { flex: 1 },
});
