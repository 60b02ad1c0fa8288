import { StyleSheet, View } from 'react-native';
import { themed, useColors } from '../../utils/themed.js';
import { radius, space } from '../../utils/tokens.js';
import { Touch } from '../buttons/Touch.js';

/** A raised card, or a flat tinted one with a `tone`. With `onPress` it is a button named by `label`. */
export function Card({ onPress, label, tone, style, ...viewProps }) {
    const styles = useStyles();
    const { tones } = useColors();
    const look = [styles.card, tone ? { backgroundColor: tones[tone].tint } : styles.raised, style];
    return onPress ? (
        <Touch label={label} onPress={onPress} style={look} {...viewProps} />
    ) : (
        <View style={look} {...viewProps} />
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        card: { padding: space.lg, borderRadius: radius.xl },
        raised: { backgroundColor: colors.card, boxShadow: colors.shadow },
    }),
);
