import { Animated, StyleSheet, View } from 'react-native';
import { useSwing } from '../../hooks/useSwing.js';
import { themed } from '../../utils/themed.js';
import { motion, radius, size, space } from '../../utils/tokens.js';
import { Card } from '../cards/Card.js';

/** Pulsing outlines that stand where cards will be once they have loaded. */
export function GhostCards({ count = 3, label = 'Loading' }) {
    const styles = useStyles();
    const opacity = useSwing(1, 0.45, motion.pulse);

    return (
        <View accessible role="progressbar" aria-label={label} aria-busy style={styles.stack}>
            {Array.from({ length: count }, (_, place) => (
                <Card key={place}>
                    <Animated.View style={[styles.row, { opacity }]}>
                        <View style={styles.disc} />
                        <View style={styles.lines}>
                            <View style={[styles.line, styles.long]} />
                            <View style={styles.line} />
                        </View>
                    </Animated.View>
                </Card>
            ))}
        </View>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        stack: { gap: space.md },
        row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
        disc: {
            width: size.disc,
            height: size.disc,
            borderRadius: radius.pill,
            backgroundColor: colors.sunken,
        },
        lines: { flex: 1, gap: space.sm },
        line: { width: '45%', height: space.md, borderRadius: radius.sm, backgroundColor: colors.sunken },
        long: { width: '75%', height: space.lg },
    }),
);
