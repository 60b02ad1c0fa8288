import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

/** An animated value that goes back and forth between `from` and `to`, taking `duration` each way. */
export function useSwing(from, to, duration) {
    const [value] = useState(() => new Animated.Value(from));

    useEffect(() => {
        const moveTo = (toValue) =>
            Animated.timing(value, { toValue, duration, useNativeDriver: true, isInteraction: false });
        const swing = Animated.loop(Animated.sequence([moveTo(to), moveTo(from)]));
        swing.start();
        return () => swing.stop();
    }, [value, from, to, duration]);

    return value;
}
