import { formatQuantity } from '@tallybay/rules';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/tokens.js';
import { BayText, ProgressBar } from '../common/index.js';

/** "24 / 36 units". It says so when kilograms or litres are among them. */
export const unitsText = ({ received, expected, measured }) =>
    `${formatQuantity(received)} / ${formatQuantity(expected)} ${measured ? 'mixed units' : 'units'}`;

/** A receipt's progress bar with its figures. Each line counts only up to what was expected of it. */
export function UnitProgress({ tally, tone, style }) {
    return (
        <View style={[styles.row, style]}>
            <ProgressBar
                value={tally.received / tally.expected}
                tone={tone}
                label="Units received"
                style={styles.bar}
            />
            <BayText variant="caption" tone="muted" style={styles.figures}>
                {unitsText(tally)}
            </BayText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    bar: { flex: 1, minWidth: '20%' },
    figures: { flexShrink: 1 },
});
