import { StyleSheet, View } from 'react-native';
import { useReadingRetry } from '../../hooks/useReadingRetry.js';
import { useStartReceiving } from '../../hooks/useStartReceiving.js';
import { space } from '../../utils/tokens.js';
import { countOf } from '../../utils/wording.js';
import { ActionButton } from '../buttons/index.js';

function WithoutLines({ draft: { receipt, state }, onAdd }) {
    const retry = useReadingRetry(receipt, state);
    if (state.stage === 'settled') {
        return <ActionButton label="Add line" icon="add" onPress={onAdd} style={styles.wide} />;
    }
    return (
        <>
            <ActionButton
                label="Manual entry"
                icon={retry ? undefined : 'create-outline'}
                kind="secondary"
                onPress={onAdd}
                style={styles.wide}
            />
            {retry && <ActionButton label="Retry" icon="refresh" onPress={retry} style={styles.wide} />}
        </>
    );
}

function WithLines({ draft, toCheck, onCheck, onStart }) {
    const start = useStartReceiving(draft, { onCheck, onStart });
    return (
        <>
            {toCheck.length > 0 && (
                <ActionButton
                    label={`Check ${toCheck.length}`}
                    aria-label={`Check ${countOf(toCheck.length, 'line')}`}
                    kind="secondary"
                    tone="warning"
                    icon="eye"
                    onPress={() => onCheck(toCheck[0])}
                    style={styles.wide}
                />
            )}
            <ActionButton
                label="Start receiving"
                icon={toCheck.length ? undefined : 'barcode-outline'}
                onPress={start}
                style={styles.wide}
            />
        </>
    );
}

/** The next step for a draft, at the foot of its screen. */
export function DraftActions(props) {
    return (
        <View style={styles.row}>
            {props.draft.lines.length ? <WithLines {...props} /> : <WithoutLines {...props} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    wide: { flexGrow: 1, paddingHorizontal: space.md },
});
