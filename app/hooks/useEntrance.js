import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { motion } from '../utils/tokens.js';

/** Styles that bring a view in when it mounts: `fade`, and `slide` from `distance` points below. */
export function useEntrance(distance = 0) {
    const [styles] = useState(() => {
        const progress = new Animated.Value(0);
        const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
        return { fade: { opacity: progress }, slide: { transform: [{ translateY }] } };
    });

    useEffect(() => {
        const entrance = Animated.timing(styles.fade.opacity, {
            toValue: 1,
            duration: motion.settle,
            easing: Easing.out(Easing.cubic),
            useNativeDriver: true,
        });
        entrance.start();
        return () => entrance.stop();
    }, [styles]);

    return styles;
}
