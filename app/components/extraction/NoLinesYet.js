import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useColors } from '../../utils/themed.js';
import { size, space } from '../../utils/tokens.js';
import { Card } from '../cards/index.js';
import { BayText, EmptyBay, GhostCards, IconDisc, ProgressBar } from '../common/index.js';
import { failureWords, waitingWords } from './draftWords.js';
import { PageShelf } from './PageShelf.js';

function lookOf(reading, state) {
    if (state.stage === 'failed') return { icon: 'alert', tone: 'danger', ...failureWords(state) };
    if (state.stage === 'header-only') {
        return { icon: 'qr-code', tone: state.retry ? 'warning' : 'brand', ...failureWords(state) };
    }
    const sign = state.step === 'offline' ? { icon: 'cloud-offline', tone: 'neutral' } : { tone: 'brand' };
    return { ...sign, ...waitingWords(reading, state.step) };
}

function ReadingCard({ receipt, state }) {
    const { brand } = useColors();
    const { icon, tone, title, message, share } = lookOf(receipt.reading, state);
    useAnnouncement(title);
    return (
        <>
            <Card style={styles.card}>
                <PageShelf receipt={receipt} isReading={Boolean(share)} />
                <View style={styles.status}>
                    {icon ? (
                        <IconDisc icon={icon} tone={tone} />
                    ) : (
                        <ActivityIndicator aria-hidden color={brand} style={styles.spinner} />
                    )}
                    <View style={styles.words}>
                        <BayText variant="subheading" role="heading" aria-level={2}>
                            {title}
                        </BayText>
                        <BayText variant="caption" tone="muted">
                            {message}
                        </BayText>
                    </View>
                </View>
                {Boolean(share) && <ProgressBar value={share} label="Reading" style={styles.bar} />}
            </Card>
            {Boolean(share) && <GhostCards count={2} label="Lines on their way" />}
        </>
    );
}

/** Stands in for the table: the reading under way, why it gave nothing, or an invitation to type. */
export function NoLinesYet({ draft: { receipt, state } }) {
    if (state.stage !== 'settled') return <ReadingCard receipt={receipt} state={state} />;
    return (
        <EmptyBay
            picture="invoice"
            title="No lines yet"
            message="Add each product on the invoice with the quantity to expect."
        />
    );
}

const styles = StyleSheet.create({
    card: { padding: space.xs + space.hair },
    status: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        padding: space.xs + space.hair,
        paddingVertical: space.md,
    },
    spinner: { width: size.disc },
    words: { flex: 1, gap: space.hair },
    bar: { height: space.xs, marginHorizontal: space.md, marginBottom: space.md },
});
