import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { themed } from '../../utils/themed.js';
import { growth, motion, radius, size, space } from '../../utils/tokens.js';
import { BayText, IconDisc } from '../common/index.js';

const CORNERS = [
    { top: 0, left: 0 },
    { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
    { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
    { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];
const LARGEST_FRAME = 280;

/** Corner brackets and a `hint` over a camera picture. A green disc shows whenever `successes` rises. */
export function AimMarks({ hint, successes }) {
    const styles = useStyles();
    const [opacity] = useState(() => new Animated.Value(0));

    useEffect(() => {
        if (!successes) return;
        opacity.setValue(1);
        const timing = {
            toValue: 0,
            delay: motion.settle * 2,
            duration: motion.settle,
            useNativeDriver: true,
        };
        const fade = Animated.timing(opacity, timing);
        fade.start();
        return () => fade.stop();
    }, [successes, opacity]);

    return (
        <View style={styles.marks}>
            <View style={styles.frame}>
                {CORNERS.map((corner, place) => (
                    <View key={place} style={[styles.bracket, corner]} />
                ))}
                <Animated.View style={{ opacity }}>
                    <IconDisc icon="checkmark" tone="success" size={size.button} solid />
                </Animated.View>
            </View>
            <View style={styles.pill}>
                <BayText variant="caption" tone="onBrand" centred maxFontSizeMultiplier={growth.bar}>
                    {hint}
                </BayText>
            </View>
        </View>
    );
}

const useStyles = themed(({ camera }) =>
    StyleSheet.create({
        marks: {
            position: 'absolute',
            inset: 0,
            alignItems: 'center',
            justifyContent: 'center',
            gap: space.sm,
            padding: space.sm,
            paddingTop: space.lg,
            pointerEvents: 'none',
        },
        frame: {
            flex: 1,
            width: '62%',
            maxWidth: LARGEST_FRAME,
            maxHeight: LARGEST_FRAME - size.target,
            alignItems: 'center',
            justifyContent: 'center',
        },
        bracket: {
            position: 'absolute',
            width: size.iconLarge,
            height: size.iconLarge,
            borderTopWidth: space.xs,
            borderLeftWidth: space.xs,
            borderTopLeftRadius: radius.md,
            borderColor: camera.bracket,
        },
        pill: {
            paddingVertical: space.xs,
            paddingHorizontal: space.md,
            borderRadius: radius.lg,
            backgroundColor: camera.pill,
        },
    }),
);
