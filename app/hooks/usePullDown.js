import { useEffect, useRef, useState } from 'react';
import { Animated, PanResponder } from 'react-native';

const STARTS_AT = 8;
const LETS_GO_AT = 90;

/** Lets a finger drag a view down by `distance`, and calls `onPulled` when it lets go far enough. */
export function usePullDown(onPulled) {
    const latest = useRef(onPulled);
    useEffect(() => {
        latest.current = onPulled;
    });

    const [pull] = useState(() => {
        const distance = new Animated.Value(0);
        const springBack = () =>
            Animated.spring(distance, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();
        const { panHandlers } = PanResponder.create({
            onMoveShouldSetPanResponder: (_event, { dy }) => dy > STARTS_AT,
            onPanResponderMove: (_event, { dy }) => distance.setValue(Math.max(dy, 0)),
            onPanResponderTerminate: springBack,
            onPanResponderRelease: (_event, { dy }) => {
                springBack();
                if (dy > LETS_GO_AT) latest.current();
            },
        });
        return { distance, handlers: panHandlers };
    });
    return pull;
}
