import { Animated, StyleSheet, View } from 'react-native';
import { useEntrance } from '../../hooks/useEntrance.js';
import { themed } from '../../utils/themed.js';
import { radius, size, space } from '../../utils/tokens.js';
import { BayText, IconDisc, LINE_STATE_LOOK, ProgressBar } from '../common/index.js';

const LINES = [
    { state: 'correct', received: 24, expected: 24 },
    { state: 'partial', received: 8, expected: 12 },
    { state: 'missing', received: 0, expected: 6 },
];

/** The welcome's drawing: an invoice with a line in each state. */
export function CheckedInvoice() {
    const styles = useStyles();
    const { fade, slide } = useEntrance(space.xxl);
    return (
        <Animated.View aria-hidden style={[styles.frame, fade, slide]}>
            <View style={styles.sheetBehind} />
            <View style={styles.sheet}>
                {LINES.map(({ state, received, expected }) => (
                    <View key={state} style={styles.row}>
                        <IconDisc icon={LINE_STATE_LOOK[state].icon} tone={state} size={size.discSmall} />
                        <View style={styles.count}>
                            <View style={styles.row}>
                                <BayText variant="label" tone={state} allowFontScaling={false}>
                                    {LINE_STATE_LOOK[state].label}
                                </BayText>
                                <BayText variant="label" allowFontScaling={false}>
                                    {received} / {expected}
                                </BayText>
                            </View>
                            <ProgressBar value={received / expected} tone={state} />
                        </View>
                    </View>
                ))}
            </View>
        </Animated.View>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        frame: { width: '86%', maxWidth: size.dialog, alignSelf: 'center' },
        sheetBehind: {
            position: 'absolute',
            inset: 0,
            borderRadius: radius.xl,
            backgroundColor: colors.glass,
            transform: [{ rotate: '4deg' }],
        },
        sheet: {
            gap: space.md,
            padding: space.lg,
            borderRadius: radius.xl,
            backgroundColor: colors.card,
            boxShadow: colors.lift,
            transform: [{ rotate: '-2deg' }],
        },
        row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.md },
        count: { flex: 1, gap: space.xs },
    }),
);
