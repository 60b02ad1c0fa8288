import { StyleSheet, View } from 'react-native';
import { themed, useColors } from '../../utils/themed.js';
import { radius, space } from '../../utils/tokens.js';

/** A thin bar filled to `value`, from 0 to 1. `label` names it for screen readers. */
export function ProgressBar({ value, label = 'Progress', tone = 'brand', style }) {
    const styles = useStyles();
    const backgroundColor = useColors().tones[tone].solid;
    // Rounded down, so that a full bar always means nothing is left.
    const percent = Math.floor(Math.min(Math.max(value || 0, 0), 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, style]}
        >
            {value > 0 && <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />}
        </View>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        track: {
            height: space.sm,
            borderRadius: radius.pill,
            backgroundColor: colors.sunken,
            overflow: 'hidden',
        },
        fill: { height: '100%', minWidth: space.sm, borderRadius: radius.pill },
    }),
);
