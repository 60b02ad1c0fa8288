import { StyleSheet, View } from 'react-native';
import { useStore, useSyncStatus } from '../../hooks/useStore.js';
import { space } from '../../utils/tokens.js';
import { ActionButton } from '../buttons/index.js';
import { IconRow, RowGroup } from '../cards/index.js';
import { BayText, Notice } from '../common/index.js';
import { Sheet, useConfirm } from '../modals/index.js';
import { describeChanges } from './describeChanges.js';
import { syncLook } from './syncLook.js';

function RefusedRow({ row: { icon, label, receipt, message, ids } }) {
    const store = useStore();
    const confirm = useConfirm();

    async function dismiss() {
        const question = {
            title: `Discard ${label}?`,
            message: 'Your colleagues will never see this work, and it cannot be brought back.',
            confirmLabel: 'Discard',
            danger: true,
        };
        if (await confirm(question)) await store.dismissRefused(ids);
    }

    return (
        <View>
            <IconRow icon={icon} tone="warning" label={label} detail={receipt} />
            <BayText variant="caption" tone="danger">
                {message}
            </BayText>
            <View style={styles.choices}>
                <ActionButton
                    label="Retry"
                    icon="refresh"
                    kind="secondary"
                    compact
                    onPress={() => store.retryRefused(ids)}
                    style={styles.choice}
                />
                <ActionButton
                    label="Discard"
                    kind="quiet"
                    tone="neutral"
                    compact
                    onPress={dismiss}
                    style={styles.choice}
                />
            </View>
        </View>
    );
}

/** What waits in the outbox, and what the server refused and why. */
export function SyncSheet({ onClose }) {
    const store = useStore();
    const status = useSyncStatus();
    const { icon, tone, label, message } = syncLook(status);
    const refused = describeChanges(store.refused(), store.receipt);
    const waiting = describeChanges(
        store.unsent().map((change) => ({ change })),
        store.receipt,
    );

    return (
        <Sheet
            title="Sync"
            onClose={onClose}
            footer={
                <ActionButton label="Sync now" icon="sync" kind="secondary" onPress={store.sync.refresh} />
            }
        >
            <Notice icon={icon} tone={tone} title={label} message={message} />
            {refused.length > 0 && (
                <RowGroup title="Refused">
                    {refused.map((row) => (
                        <RefusedRow key={row.key} row={row} />
                    ))}
                </RowGroup>
            )}
            {waiting.length > 0 && (
                <RowGroup title={status.isOnline ? 'Waiting' : 'Will process when online'}>
                    {waiting.map((row) => (
                        <IconRow key={row.key} icon={row.icon} label={row.label} detail={row.receipt} />
                    ))}
                </RowGroup>
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    choices: { flexDirection: 'row', gap: space.sm, paddingVertical: space.md },
    choice: { flex: 1 },
});
