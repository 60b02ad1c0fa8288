import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../buttons/index.js';
import { BayText } from '../common/index.js';

/** Steps through `count` pages, which are numbered from 0. */
export function PageTurner({ number, count, onTurn }) {
    return (
        <View style={styles.row}>
            <RoundButton
                icon="chevron-back"
                label="Previous page"
                repeats
                kind="tinted"
                disabled={number === 0}
                onPress={() => onTurn(number - 1)}
            />
            <BayText variant="strong" aria-live="polite">
                Page {number + 1} of {count}
            </BayText>
            <RoundButton
                icon="chevron-forward"
                label="Next page"
                repeats
                kind="tinted"
                disabled={number === count - 1}
                onPress={() => onTurn(number + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
