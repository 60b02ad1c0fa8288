import { countLines } from '@tallybay/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDelivery } from '../../hooks/useDelivery.js';
import { growth, space } from '../../utils/tokens.js';
import { countOf } from '../../utils/wording.js';
import { BayText, pageColumn, ProgressBar } from '../common/index.js';

/** How many invoiced lines are complete, beside a bar of the units received. */
export const CountProgress = memo(function CountProgress({ receiptId }) {
    const tally = useDelivery(receiptId, ({ receipt }) => receipt?.tally);
    if (!tally) return null;
    const invoiced = countLines(tally) - tally.extra;
    const isDone = invoiced > 0 && tally.correct === invoiced;
    return (
        <View style={styles.row}>
            <BayText variant="label" tone={isDone ? 'success' : 'muted'} maxFontSizeMultiplier={growth.bar}>
                {tally.correct} of {countOf(invoiced, 'line')} complete
            </BayText>
            <ProgressBar
                label="Units received"
                value={tally.received / tally.expected}
                tone={isDone ? 'success' : 'brand'}
                style={styles.bar}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    row: {
        ...pageColumn,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingTop: space.md,
        paddingBottom: space.sm,
    },
    bar: { flex: 1 },
});
