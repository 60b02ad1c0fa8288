import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDelivery } from '../../hooks/useDelivery.js';
import { useIsOnline, useStore } from '../../hooks/useStore.js';
import { breakable } from '../../utils/people.js';
import { size, space } from '../../utils/tokens.js';
import { ActionButton } from '../buttons/index.js';
import { RowGroup } from '../cards/index.js';
import { BayText, IconDisc } from '../common/index.js';
import { useToast } from '../modals/index.js';
import { sendLook } from './sendLook.js';

function useOutcomeToasts(sends) {
    const toast = useToast();
    const queuedIds = useRef([]);
    useEffect(() => {
        const ended = sends.find(({ id, status }) => status !== 'queued' && queuedIds.current.includes(id));
        queuedIds.current = sends.filter(({ status }) => status === 'queued').map(({ id }) => id);
        if (ended?.status === 'failed') toast('Report not sent. See why under Reports.', { tone: 'danger' });
        else if (ended?.error) toast('Report sent, but not to everyone', { tone: 'warning' });
        else if (ended) toast('Report sent');
    }, [sends, toast]);
}

function SendRow({ receiptId, send }) {
    const store = useStore();
    const { label, icon, tone, note, canRetry } = sendLook(send, useIsOnline());
    return (
        <View style={styles.row}>
            <IconDisc icon={icon} tone={tone} size={size.discSmall} />
            <View style={styles.words}>
                <BayText variant="strong">{label}</BayText>
                <BayText variant="caption">{send.recipients.map(breakable).join('\n')}</BayText>
                <BayText variant="caption" tone={send.error ? tone : 'muted'}>
                    {note}
                </BayText>
                {canRetry && (
                    <ActionButton
                        label="Retry"
                        icon="refresh"
                        kind="secondary"
                        compact
                        onPress={() => store.retryReport(receiptId, send.id)}
                        style={styles.retry}
                    />
                )}
            </View>
        </View>
    );
}

/** A receipt's sends, newest first, or nothing if it has none. A toast tells when one ends. */
export function ReportSends({ receiptId }) {
    const sends = useDelivery(receiptId, (delivery) => delivery.reports);
    useOutcomeToasts(sends);
    if (!sends.length) return null;
    return (
        <RowGroup title="Reports">
            {sends.map((send) => (
                <SendRow key={send.id} receiptId={receiptId} send={send} />
            ))}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
    words: { flex: 1, gap: space.hair },
    retry: { alignSelf: 'flex-start', marginTop: space.sm },
});
