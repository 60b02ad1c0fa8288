import { useEffect, useEffectEvent } from 'react';
import { Animated, BackHandler, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useEntrance } from '../../hooks/useEntrance.js';
import { themed } from '../../utils/themed.js';
import { useShielded } from '../buttons/index.js';

/** Dims the app behind a sheet or dialog. A tap outside, Android's Back and VoiceOver's escape dismiss it. */
export function Cover({ onDismiss, children }) {
    const styles = useStyles();
    const { fade } = useEntrance();
    const goBack = useEffectEvent(() => onDismiss());
    const tapOutside = useShielded(onDismiss);

    useEffect(() => {
        if (Platform.OS !== 'android') return;
        const listener = BackHandler.addEventListener('hardwareBackPress', () => {
            goBack();
            return true;
        });
        return () => listener.remove();
    }, []);

    return (
        <View style={styles.cover} onAccessibilityEscape={() => onDismiss()}>
            <Animated.View aria-hidden style={[styles.scrim, fade]}>
                <Pressable tabIndex={-1} onPress={tapOutside} style={styles.cover} />
            </Animated.View>
            {children}
        </View>
    );
}

/** Wraps what a `Cover` may lie over, and hides it from screen readers while it is `covered`. */
export function Beneath({ covered, children }) {
    // Were the view flattened away when uncovered, its children would be moved natively and lose the focus.
    return (
        <View aria-hidden={covered} collapsable={false} style={StyleSheet.absoluteFill}>
            {children}
        </View>
    );
}

const useStyles = themed((colors) =>
    StyleSheet.create({
        cover: { position: 'absolute', inset: 0, overflow: 'hidden' },
        scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
    }),
);
